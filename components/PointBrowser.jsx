import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useLivePoints } from '../hooks/useLivePoints.js';
import { usePointScan } from '../hooks/usePointScan.js';
import { useIsConnected } from '../hooks/useStores.js';
import { isStaleAge } from '../services/session/createPointCache.js';
import { formatCount } from '../utils/numbers.js';
import { searchItems } from '../utils/search.js';
import NoMatchesPlaceholder from './NoMatchesPlaceholder';
import Placeholder from './Placeholder';
import PointRow from './PointRow';
import PointScanStatus from './PointScanStatus';
import QueryPlaceholder from './QueryPlaceholder';
import SearchField from './SearchField';
import SectionLabel from './SectionLabel';
import VirtualList from './VirtualList';

// Rows that only scroll past are not polled.
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 300 };

function EmptyList({ scan, filterQuery }) {
    const failedQuery = [scan, filterQuery].find((query) => query?.error && !query.data);
    if (failedQuery || scan.isLoading || filterQuery?.isLoading) {
        return (
            <QueryPlaceholder
                subject="the points"
                error={failedQuery?.error}
                onRetry={failedQuery?.reload}
            />
        );
    }
    if (scan.data.isComplete && scan.data.totalCount === 0) {
        return (
            <Placeholder
                icon="format-list-bulleted"
                title="No points"
                message="This controller has no analog, binary or multi-state objects."
            />
        );
    }
    return <NoMatchesPlaceholder subject="points" />;
}

/**
 * A searchable list of every point, with live values for the visible rows. `isMatch` filters it,
 * with the data of an optional `filterQuery`. Rows are buttons only with `onOpenPoint`.
 */
export default function PointBrowser({ isMatch, filterQuery, onOpenPoint, children }) {
    const scan = usePointScan();
    const isConnected = useIsConnected();
    const nowMs = useCurrentTime();
    const [query, setQuery] = useState('');
    const [visibleRefs, setVisibleRefs] = useState([]);
    useLivePoints(visibleRefs);

    const entries = scan.data?.entries;
    const isFilterReady = !filterQuery || filterQuery.data !== undefined;
    const points = useMemo(() => {
        const matches = entries && isFilterReady ? searchItems(entries, query) : [];
        return isMatch ? matches.filter(isMatch) : matches;
    }, [entries, isFilterReady, query, isMatch]);
    const trackVisibleRows = useCallback(
        ({ viewableItems }) => setVisibleRefs(viewableItems.map(({ key }) => key)),
        [],
    );

    function refreshPoints() {
        scan.reload();
        filterQuery?.reload();
    }

    return (
        <>
            <SearchField label="Search points" value={query} onChangeText={setQuery} />
            {children}
            {scan.data && <PointScanStatus scan={scan} />}
            <VirtualList
                data={points}
                keyExtractor={(point) => point.ref}
                contentContainerStyle={styles.list}
                keyboardDismissMode="on-drag"
                isRefreshing={scan.isRefreshing}
                onRefresh={refreshPoints}
                viewabilityConfig={VIEWABILITY}
                onViewableItemsChanged={trackVisibleRows}
                ListHeaderComponent={
                    points.length > 0 ? (
                        <SectionLabel title={formatCount(points.length, 'point')} />
                    ) : null
                }
                ListEmptyComponent={<EmptyList scan={scan} filterQuery={filterQuery} />}
                renderItem={({ item }) => (
                    <PointRow
                        listedPoint={item}
                        isListedValueStale={!isConnected || isStaleAge(nowMs - item.readAt)}
                        onOpen={onOpenPoint}
                    />
                )}
            />
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});
