import { useState } from 'react';

import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import SessionScreen from '../../components/SessionScreen';
import LiveTrendScreen from './LiveTrendScreen';
import { useTrendLogs } from './loading/useTrendLogs.js';
import LogTrend from './LogTrend';
import { findPointLog } from './trendLogs.js';
import { DEFAULT_DURATION_MS } from './trendRanges.js';

/** The chart of the log `logRef`, or of the point `pointRef`. */
export default function TrendScreen({ logRef, pointRef }) {
    const query = useTrendLogs();
    const [durationMs, setDurationMs] = useState(DEFAULT_DURATION_MS);
    const logs = query.data;
    if (!logs) {
        return (
            <SessionScreen title="Trend" isWide>
                <QueryPlaceholder
                    subject="the trend logs"
                    error={query.error}
                    onRetry={query.reload}
                />
            </SessionScreen>
        );
    }

    const log = pointRef ? findPointLog(logs, pointRef) : logs.find(({ ref }) => ref === logRef);
    if (!log && pointRef) {
        return <LiveTrendScreen pointRef={pointRef} />;
    }
    return (
        <SessionScreen title={log?.title ?? 'Trend'} isWide>
            {log ? (
                <LogTrend log={log} durationMs={durationMs} onChangeDuration={setDurationMs} />
            ) : (
                <Placeholder
                    icon="help-circle-outline"
                    title="Trend log not found"
                    message="The controller no longer has this log. Go back and choose another."
                />
            )}
        </SessionScreen>
    );
}
