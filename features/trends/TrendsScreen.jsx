import { router } from 'expo-router';
import { useState } from 'react';

import Button from '../../components/Button';
import ListDetail from '../../components/ListDetail';
import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import SessionScreen from '../../components/SessionScreen';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useTrendLogs } from './loading/useTrendLogs.js';
import LogTrend from './LogTrend';
import PendingAlarmsButton from './PendingAlarmsButton';
import TrendLogList from './TrendLogList';
import { DEFAULT_DURATION_MS } from './trendRanges.js';

function openLog(ref) {
    router.push({ pathname: '/site/trend', params: { ref } });
}

function TrendLogs({ query }) {
    const isTablet = useIsTablet();
    const [selectedRef, setSelectedRef] = useState(null);
    const [durationMs, setDurationMs] = useState(DEFAULT_DURATION_MS);
    const logs = query.data;

    if (!logs) {
        return (
            <QueryPlaceholder subject="the trend logs" error={query.error} onRetry={query.reload} />
        );
    }
    if (logs.length === 0) {
        return (
            <Placeholder
                icon="chart-timeline-variant"
                title="No trend logs"
                message="This controller keeps no history. Open a point and choose View trend to chart it live."
            >
                <Button
                    label="Find a point"
                    icon="magnify"
                    variant="secondary"
                    onPress={() => router.push('/site/find')}
                />
            </Placeholder>
        );
    }

    const selectedLog = logs.find(({ ref }) => ref === selectedRef) ?? logs[0];
    return (
        <ListDetail
            list={
                <TrendLogList
                    logs={logs}
                    selectedRef={isTablet ? selectedLog.ref : null}
                    onSelect={isTablet ? setSelectedRef : openLog}
                    isRefreshing={query.isRefreshing}
                    onRefresh={query.reload}
                />
            }
            detail={
                <LogTrend
                    showsTitle
                    log={selectedLog}
                    durationMs={durationMs}
                    onChangeDuration={setDurationMs}
                />
            }
        />
    );
}

export default function TrendsScreen() {
    const isTablet = useIsTablet();
    const query = useTrendLogs();
    return (
        <SessionScreen title="Trends" isTab isWide actions={isTablet && <PendingAlarmsButton />}>
            {query.data && <RefreshErrorBanner error={query.error} />}
            <TrendLogs query={query} />
        </SessionScreen>
    );
}
