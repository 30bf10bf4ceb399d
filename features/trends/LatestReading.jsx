import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ValueReading from '../../components/ValueReading';
import { spacing } from '../../constants/theme.js';
import { formatTimeNear } from './chart/chartLabels.js';
import { findLatestSample } from './trendLogs.js';

/** The newest value of a trend, with the time at which it was recorded. */
export default function LatestReading({ trend, label, format, variant, tone }) {
    const sample = findLatestSample(trend);
    if (sample === null) {
        return null;
    }
    const nowWallClockMs = trend.range.endWallClockMs;
    const time = formatTimeNear(sample.t, nowWallClockMs, nowWallClockMs);
    return (
        <View
            accessible
            aria-label={`${label}, ${format.formatValue(sample.v)}, ${time}`}
            style={styles.row}
        >
            <ValueReading value={sample.v} format={format} variant={variant} tone={tone} />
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
