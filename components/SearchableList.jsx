import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { searchItems } from '../utils/search.js';
import NoMatchesPlaceholder from './NoMatchesPlaceholder';
import SearchField from './SearchField';
import VirtualList from './VirtualList';

/**
 * A search field above the matching items of `entries`, which come from indexItems. `subject` is a
 * plural noun. Other props go to the VirtualList, whose rows have no gap.
 */
export default function SearchableList({ subject, entries, ...listProps }) {
    const [query, setQuery] = useState('');

    return (
        <>
            <SearchField label={`Search ${subject}`} value={query} onChangeText={setQuery} />
            <VirtualList
                data={searchItems(entries, query)}
                contentContainerStyle={styles.list}
                ListEmptyComponent={<NoMatchesPlaceholder subject={subject} />}
                {...listProps}
            />
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: 0 },
});
