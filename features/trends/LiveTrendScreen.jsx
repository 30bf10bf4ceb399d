import Banner from '../../components/Banner';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import ScrollArea from '../../components/ScrollArea';
import SessionScreen from '../../components/SessionScreen';
import { useLiveTrend } from './loading/useLiveTrend.js';
import TrendPanel from './TrendPanel';

/** Charts the readings of a point that has no log, for as long as the screen is open. */
export default function LiveTrendScreen({ pointRef }) {
    const { data, error, refresh } = useLiveTrend(pointRef);
    if (!data) {
        return (
            <SessionScreen title="Trend" isWide>
                <QueryPlaceholder subject="the point" error={error} onRetry={refresh} />
            </SessionScreen>
        );
    }
    return (
        <SessionScreen title={data.log.title} isWide>
            <ScrollArea>
                <Banner
                    icon="access-point"
                    title="Live readings"
                    message="The controller keeps no log of this point. The chart fills while this screen is open."
                />
                <ClockDriftBanner />
                <RefreshErrorBanner error={error} />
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
        </SessionScreen>
    );
}
