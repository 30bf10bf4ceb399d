import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipRow from '../../components/ChipRow';
import IconButton from '../../components/IconButton';
import { spacing } from '../../constants/theme.js';
import PagePickerSheet from './PagePickerSheet';

const MAX_PAGE_COUNT_WITHOUT_PICKER = 6;

/** A chip for each page. Beside a long row, a button opens a searchable list of the pages. */
export default function PageChips({ pages, pageId, onSelect }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const options = pages.map(({ id, title }) => ({ value: id, label: title }));
    const chips = <ChipRow options={options} value={pageId} onChange={onSelect} />;
    if (pages.length <= MAX_PAGE_COUNT_WITHOUT_PICKER) {
        return chips;
    }
    return (
        <View style={styles.row}>
            <View style={styles.chips}>{chips}</View>
            <IconButton
                icon="view-grid-outline"
                label="All pages"
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <PagePickerSheet
                    pages={pages}
                    pageId={pageId}
                    onSelect={onSelect}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    // ChipRow extends under the gutter on both sides, which here is the gap to the button.
    chips: { flex: 1, marginRight: spacing.gutter + spacing.sm },
});
