import { useMemo } from 'react';

import ListRow from '../../components/ListRow';
import SearchableList from '../../components/SearchableList';
import Sheet from '../../components/Sheet';
import { formatCount } from '../../utils/numbers.js';
import { indexItems } from '../../utils/search.js';

export default function PagePickerSheet({ pages, pageId, onSelect, onClose }) {
    const searchEntries = useMemo(() => indexItems(pages, ({ title }) => title), [pages]);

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
            subtitle={formatCount(pages.length, 'page')}
            isScrollable={false}
            onClose={onClose}
        >
            <SearchableList subject="pages" entries={searchEntries} renderItem={renderPage} />
        </Sheet>
    );
}
