import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Reading from '../../components/Reading';
import { spacing } from '../../constants/theme.js';
import { formatDayAndTime, formatTimeOfDay } from '../../utils/formatTime.js';
import { isSameDay } from './chart/chartLabels.js';
import { findLatestSample } from './trendLogs.js';

/** The newest value of a trend, with the time at which it was recorded. */
export default function LatestReading({ trend, label, format, variant, tone }) {
    const sample = findLatestSample(trend);
    if (sample === null) {
        return null;
    }
    const nowWallClockMs = trend.range.endWallClockMs;
    const time = isSameDay(sample.t, nowWallClockMs)
        ? formatTimeOfDay(sample.t)
        : formatDayAndTime(sample.t, nowWallClockMs);
    return (
        <View
            accessible
            aria-label={`${label}, ${format.formatValue(sample.v)}, ${time}`}
            style={styles.row}
        >
            <Reading
                text={format.formatReading(sample.v)}
                unitSymbol={format.unitSymbol}
                variant={variant}
                tone={tone}
            />
            <AppText variant="caption" tone="neutral" style={styles.time}>
                {label}, {time}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
    time: { flexShrink: 1 },
});
