import Button from '../../components/Button';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import ScrollArea from '../../components/ScrollArea';
import SegmentedControl from '../../components/SegmentedControl';
import { useTrend } from './loading/useTrend.js';
import TrendPanel from './TrendPanel';
import { RANGE_OPTIONS } from './trendRanges.js';

function explainEmptyRange(log, { records, previousRecord }) {
    if (!log.isEnabled) {
        return 'Logging is turned off in the controller.';
    }
    if (records.length > 0) {
        return 'The controller could not record a value in this time.';
    }
    if (previousRecord === null) {
        return 'The controller has not recorded anything in this log yet.';
    }
    return log.isChangeOfValue
        ? 'This log records only changes, and there were none.'
        : 'The latest record is older than this range.';
}

function EmptyRange({ log, trend, durationMs, onChangeDuration }) {
    const longerOption = RANGE_OPTIONS.find(({ value }) => value > durationMs);
    return (
        <Placeholder
            icon="chart-timeline-variant"
            title="No records in this range"
            message={explainEmptyRange(log, trend)}
        >
            {longerOption && trend.previousRecord !== null && (
                <Button
                    label={`Show ${longerOption.label}`}
                    variant="secondary"
                    onPress={() => onChangeDuration(longerOption.value)}
                />
            )}
        </Placeholder>
    );
}

/** The last `durationMs` of one of the controller's logs, with the choice of range. */
export default function LogTrend({ log, durationMs, onChangeDuration, showsTitle = false }) {
    const { data: trend, error, isRefreshing, refresh } = useTrend(log.ref, durationMs);

    function renderPlaceholder() {
        if (trend?.isComplete) {
            return (
                <EmptyRange
                    log={log}
                    trend={trend}
                    durationMs={durationMs}
                    onChangeDuration={onChangeDuration}
                />
            );
        }
        return (
            <QueryPlaceholder
                subject="the records"
                error={trend ? null : error}
                onRetry={refresh}
            />
        );
    }

    return (
        <ScrollArea isRefreshing={isRefreshing} onRefresh={refresh}>
            <ClockDriftBanner />
            {trend && (
                <RefreshErrorBanner
                    title="Some records could not be read"
                    error={error}
                    onRetry={refresh}
                />
            )}
            <TrendPanel
                key={log.ref}
                log={log}
                trend={trend}
                title={showsTitle && log.title}
                latestLabel="Latest record"
                rangeControl={
                    <SegmentedControl
                        label="Range"
                        options={RANGE_OPTIONS}
                        value={durationMs}
                        onChange={onChangeDuration}
                    />
                }
                placeholder={renderPlaceholder()}
            />
        </ScrollArea>
    );
}
