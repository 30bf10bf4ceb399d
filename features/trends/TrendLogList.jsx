import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Card from '../../components/Card';
import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { spacing } from '../../constants/theme.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useTrendPreviews } from './loading/useTrendPreviews.js';
import TrendLogRow from './TrendLogRow';

const COMPACT_WIDTH_PT = 280;
/** The rows that are read before the list reports which ones are on screen. */
const INITIAL_VISIBLE_ROW_COUNT = 6;
/** A row that scrolls past faster than `minimumViewTime` ms is not read. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 150 };

/** The list of logs. Only the rows on screen read their records. */
export default function TrendLogList({ logs, selectedRef, onSelect, isRefreshing, onRefresh }) {
    const isTablet = useIsTablet();
    const { fontScale } = useWindowDimensions();
    const [{ width }, onLayout] = useLayoutSize();
    const [visibleRefs, setVisibleRefs] = useState(() =>
        logs.slice(0, INITIAL_VISIBLE_ROW_COUNT).map(({ ref }) => ref),
    );
    const { previewsByRef, error, reload } = useTrendPreviews(visibleRefs);
    const updateVisibleRefs = useCallback(
        ({ viewableItems }) => setVisibleRefs(viewableItems.map(({ key }) => key)),
        [],
    );

    function refreshList() {
        onRefresh();
        reload();
    }

    const list = (
        <VirtualList
            data={logs}
            onLayout={onLayout}
            keyExtractor={({ ref }) => ref}
            renderItem={({ item: log }) => (
                <TrendLogRow
                    log={log}
                    trend={previewsByRef[log.ref]?.trend}
                    error={previewsByRef[log.ref]?.error ?? error}
                    isSelected={log.ref === selectedRef}
                    isCompact={width < COMPACT_WIDTH_PT * fontScale}
                    onSelect={onSelect}
                />
            )}
            ListHeaderComponent={
                <SectionLabel
                    title="Trend logs"
                    note="Last 24 h"
                    style={isTablet ? styles.paneLabel : styles.label}
                />
            }
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={updateVisibleRefs}
            isRefreshing={isRefreshing}
            onRefresh={refreshList}
            contentContainerStyle={isTablet ? styles.paneContent : styles.content}
        />
    );
    return isTablet ? <Card style={styles.pane}>{list}</Card> : list;
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm },
    label: { paddingBottom: spacing.xs },
    pane: { flex: 1, marginBottom: spacing.xl, padding: 0, overflow: 'hidden' },
    paneContent: { gap: 0, padding: spacing.sm, paddingBottom: spacing.sm },
    paneLabel: { padding: spacing.md, paddingTop: spacing.lg },
});
