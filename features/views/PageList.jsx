import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import VirtualList from '../../components/VirtualList';
import { sizes, spacing } from '../../constants/theme.js';
import { useLivePoints } from '../../hooks/useLivePoints.js';
import ActionElement from './elements/ActionElement';
import LabelElement from './elements/LabelElement';
import PointElement from './elements/PointElement';
import { listElementRefs } from './layout/listElementRefs.js';
import { listPageRows } from './layout/listPageRows.js';

const INITIAL_ROW_COUNT = 12;
/** Rows this far outside the viewport are polled, so they scroll in with values. */
const MARGIN_ROW_COUNT = 6;

function PageRow({ element, onOpenPage }) {
    if (element.kind === 'value') {
        return <PointElement element={element} styleName="list" />;
    }
    if (element.kind === 'label') {
        return <LabelElement element={element} />;
    }
    return <ActionElement element={element} onOpenPage={onOpenPage} style={styles.action} />;
}

const MemoizedRow = memo(PageRow);

/** A page as a list of its readings and actions: for large text, screen readers and dense pages. */
export default function PageList({ page, onOpenPage }) {
    const rows = useMemo(() => listPageRows(page), [page]);
    const [[start, end], setPolledRange] = useState([0, INITIAL_ROW_COUNT]);
    useLivePoints(useMemo(() => listElementRefs(rows.slice(start, end)), [rows, start, end]));

    const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
        const indexes = viewableItems.map(({ index }) => index);
        if (indexes.length > 0) {
            setPolledRange([
                Math.max(0, Math.min(...indexes) - MARGIN_ROW_COUNT),
                Math.max(...indexes) + 1 + MARGIN_ROW_COUNT,
            ]);
        }
    }, []);

    return (
        <VirtualList
            data={rows}
            initialNumToRender={INITIAL_ROW_COUNT}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MemoizedRow element={item} onOpenPage={onOpenPage} />}
            onViewableItemsChanged={handleViewableItemsChanged}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { width: '100%', maxWidth: sizes.readableWidth, gap: spacing.sm },
    action: { minHeight: sizes.largeTouchTarget, paddingVertical: spacing.sm },
});
