import { useState } from 'react';

import Placeholder from '../../components/Placeholder';
import LiveTrendScreen from './LiveTrendScreen';
import { useTrendLogs } from './loading/useTrendLogs.js';
import LogTrend from './LogTrend';
import TrendFrame from './TrendFrame';
import { findPointLog } from './trendLogs.js';
import TrendLogsPlaceholder from './TrendLogsPlaceholder';
import { DEFAULT_DURATION_MS } from './trendRanges.js';

/** The chart of the log `logRef`, or of the point `pointRef`. */
export default function TrendScreen({ logRef, pointRef }) {
    const query = useTrendLogs();
    const [durationMs, setDurationMs] = useState(DEFAULT_DURATION_MS);
    const logs = query.data;
    if (!logs) {
        return (
            <TrendFrame>
                <TrendLogsPlaceholder query={query} />
            </TrendFrame>
        );
    }

    const log = pointRef ? findPointLog(logs, pointRef) : logs.find(({ ref }) => ref === logRef);
    if (!log && pointRef) {
        return <LiveTrendScreen pointRef={pointRef} />;
    }
    return (
        <TrendFrame title={log?.title}>
            {log ? (
                <LogTrend log={log} durationMs={durationMs} onChangeDuration={setDurationMs} />
            ) : (
                <Placeholder
                    icon="help-circle-outline"
                    title="Trend log not found"
                    message="The controller no longer has this log. Go back and choose another."
                />
            )}
        </TrendFrame>
    );
}
