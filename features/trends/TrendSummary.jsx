import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import RowGroup from '../../components/RowGroup';
import ValueReading from '../../components/ValueReading';
import { spacing } from '../../constants/theme.js';
import { formatDayAndTime } from '../../utils/formatTime.js';
import { formatCount } from '../../utils/numbers.js';
import { findLongestState } from './series/summarizeSeries.js';

const ROW_ICON_SIZE_PT = 32;

/** The mean of state numbers says nothing, so a log of states shows the one that it held longest. */
function describeAverage({ series, summary }, pointType) {
    if (pointType === 'analog') {
        return {
            label: 'Average',
            value: summary.average,
            note: formatCount(summary.recordCount, 'record'),
        };
    }
    const { value, share } = findLongestState(series);
    return { label: 'Mostly', value, note: `${Math.round(share * 100)}% of the time` };
}

function listStatistics(chartData, pointType) {
    const { summary, range } = chartData;
    const describeSample = ({ t, v }) => ({
        value: v,
        note: formatDayAndTime(t, range.endWallClockMs),
    });
    return [
        { label: 'Minimum', icon: 'arrow-collapse-down', ...describeSample(summary.minimum) },
        { icon: 'approximately-equal', ...describeAverage(chartData, pointType) },
        { label: 'Maximum', icon: 'arrow-collapse-up', ...describeSample(summary.maximum) },
    ];
}

function StatisticCard({ label, icon, note, reading, accessibilityLabel }) {
    return (
        <Card accessible aria-label={accessibilityLabel} style={[styles.statistic, styles.card]}>
            <IconDisc icon={icon} tone="accent" />
            <View style={styles.text}>
                <AppText variant="caption" tone="neutral">
                    {label}
                </AppText>
                {reading}
                <AppText variant="caption" tone="muted">
                    {note}
                </AppText>
            </View>
        </Card>
    );
}

function StatisticRow({ label, icon, note, reading, accessibilityLabel }) {
    return (
        <View accessible aria-label={accessibilityLabel} style={[styles.statistic, styles.row]}>
            <IconDisc icon={icon} tone="accent" size={ROW_ICON_SIZE_PT} />
            <View style={styles.text}>
                <AppText variant="captionStrong">{label}</AppText>
                <AppText variant="caption" tone="muted">
                    {note}
                </AppText>
            </View>
            <View style={styles.rowReading}>{reading}</View>
        </View>
    );
}

/** Minimum, average and maximum. While `isPartial` they cover only the records read so far. */
export default function TrendSummary({ chartData, pointType, format, isPartial, isWide }) {
    const statistics = listStatistics(chartData, pointType).map(
        ({ label, icon, value, note: fullNote }) => {
            const note = isPartial ? 'So far' : fullNote;
            const reading = (
                <ValueReading
                    value={value}
                    format={format}
                    variant={pointType === 'analog' ? 'reading' : 'headline'}
                    tone={isPartial ? 'muted' : 'primary'}
                />
            );
            return {
                label,
                icon,
                note,
                reading,
                accessibilityLabel: `${label}, ${format.formatValue(value)}, ${note}`,
            };
        },
    );

    if (isWide) {
        return (
            <View style={styles.cards}>
                {statistics.map((statistic) => (
                    <StatisticCard key={statistic.label} {...statistic} />
                ))}
            </View>
        );
    }
    return (
        <RowGroup>
            {statistics.map((statistic) => (
                <StatisticRow key={statistic.label} {...statistic} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    statistic: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    cards: { flexDirection: 'row', gap: spacing.md },
    card: { flex: 1, paddingVertical: spacing.md },
    row: { paddingVertical: spacing.sm },
    rowReading: { maxWidth: '50%' },
});
