import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import { colors, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useIsConnected } from '../../hooks/useStores.js';
import TrendChart from './chart/TrendChart';
import LatestReading from './LatestReading';
import { prepareTrend } from './series/prepareTrend.js';
import TrendSummary from './TrendSummary';
import { useLogFormat } from './useLogFormat.js';

const WIDE_LAYOUT_WIDTH_PT = 600;
const RANGE_CONTROL_WIDTH_PT = 220;

/**
 * The chart card and the summary of `trend`. `placeholder` takes the place of the chart while there
 * is no sample to draw. A `trend` that has a `nextPage` shows its progress.
 */
export default function TrendPanel({ log, trend, title, latestLabel, rangeControl, placeholder }) {
    const isConnected = useIsConnected();
    const { fontScale } = useWindowDimensions();
    const format = useLogFormat(log);
    const [{ width }, onLayout] = useLayoutSize();
    const chartData = useMemo(() => trend && prepareTrend(trend, log), [trend, log]);
    const isWide = width >= WIDE_LAYOUT_WIDTH_PT * fontScale;
    const isPartial = Boolean(trend?.nextPage);
    const hasSamples = Boolean(chartData?.summary);

    return (
        <View onLayout={onLayout} style={styles.panel}>
            <Card style={[styles.card, isWide && styles.wideCard]}>
                <View style={isWide ? styles.wideHeader : styles.header}>
                    {Boolean(rangeControl) && (
                        <View style={isWide && styles.wideRangeControl}>{rangeControl}</View>
                    )}
                    <View style={isWide && styles.wideTitles}>
                        {Boolean(title) && (
                            <AppText variant="title" role="heading" numberOfLines={2}>
                                {title}
                            </AppText>
                        )}
                        {trend && (
                            <LatestReading
                                trend={trend}
                                label={latestLabel}
                                format={format}
                                variant={log.point.type === 'analog' ? 'largeReading' : 'reading'}
                                tone={isConnected && hasSamples ? 'primary' : 'muted'}
                            />
                        )}
                    </View>
                </View>
                {hasSamples ? (
                    <TrendChart
                        chartData={chartData}
                        log={log}
                        format={format}
                        color={isConnected ? colors.cooling : colors.mutedText}
                    />
                ) : (
                    placeholder
                )}
                {isPartial && (
                    <View style={styles.progress}>
                        <ProgressBar label="Reading older records" fraction={trend.progress} />
                    </View>
                )}
            </Card>
            {hasSamples && (
                <TrendSummary
                    chartData={chartData}
                    pointType={log.point.type}
                    format={format}
                    isPartial={isPartial}
                    isWide={isWide}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, gap: spacing.md },
    card: { flexGrow: 1, gap: spacing.sm },
    wideCard: { padding: spacing.xl },
    header: { gap: spacing.md },
    wideHeader: { flexDirection: 'row-reverse', gap: spacing.lg },
    wideRangeControl: { width: RANGE_CONTROL_WIDTH_PT },
    wideTitles: { flex: 1 },
    progress: { position: 'absolute', left: spacing.xl, right: spacing.xl, bottom: spacing.sm },
});
