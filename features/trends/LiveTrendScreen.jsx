import Banner from '../../components/Banner';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import ErrorPlaceholder from '../../components/ErrorPlaceholder';
import Placeholder from '../../components/Placeholder';
import ScrollArea from '../../components/ScrollArea';
import { useLiveTrend } from './loading/useLiveTrend.js';
import TrendFrame from './TrendFrame';
import TrendPanel from './TrendPanel';

/** Charts the readings of a point that has no log, for as long as the screen is open. */
export default function LiveTrendScreen({ pointRef }) {
    const { data, error, refresh } = useLiveTrend(pointRef);
    if (!data) {
        return (
            <TrendFrame>
                {error ? (
                    <ErrorPlaceholder
                        title="The point could not be read"
                        error={error}
                        onRetry={refresh}
                    />
                ) : (
                    <Placeholder isLoading title="Reading the point" />
                )}
            </TrendFrame>
        );
    }
    return (
        <TrendFrame title={data.log.title}>
            <ScrollArea>
                <Banner
                    icon="access-point"
                    title="Live readings"
                    message="The controller keeps no log of this point. The chart fills while this screen is open."
                />
                <ClockDriftBanner />
                <TrendPanel
                    log={data.log}
                    trend={data.trend}
                    latestLabel="Latest reading"
                    placeholder={
                        <Placeholder
                            icon="chart-timeline-variant"
                            title="No reading"
                            message="The chart starts when the point has a valid value."
                        />
                    }
                />
            </ScrollArea>
        </TrendFrame>
    );
}
