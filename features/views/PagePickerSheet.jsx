import { useState } from 'react';

import ListRow from '../../components/ListRow';
import Placeholder from '../../components/Placeholder';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import VirtualList from '../../components/VirtualList';

export default function PagePickerSheet({ pages, pageId, onSelect, onClose }) {
    const [query, setQuery] = useState('');
    const searchText = query.trim().toLowerCase();

    function renderPage({ item: page }) {
        return (
            <ListRow
                icon="file-outline"
                title={page.title}
                isSelected={page.id === pageId}
                onPress={() => {
                    onClose();
                    onSelect(page.id);
                }}
            />
        );
    }

    return (
        <Sheet
            title="All pages"
            subtitle={`${pages.length} pages`}
            isScrollable={false}
            onClose={onClose}
        >
            <SearchField label="Search pages" value={query} onChangeText={setQuery} />
            <VirtualList
                data={pages.filter(({ title }) => title.toLowerCase().includes(searchText))}
                keyExtractor={({ id }) => id}
                renderItem={renderPage}
                contentContainerStyle={{ gap: 0 }}
                ListEmptyComponent={
                    <Placeholder
                        icon="magnify"
                        title="No matching pages"
                        message="Try fewer letters."
                    />
                }
            />
        </Sheet>
    );
}
