import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import Reading from '../../components/Reading';
import { spacing } from '../../constants/theme.js';
import { formatDayAndTime } from '../../utils/formatTime.js';
import { formatCount } from '../../utils/numbers.js';
import { findLongestState } from './series/summarizeSeries.js';

const MIN_CARD_WIDTH_PT = 88;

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

/** Minimum, average and maximum. While `isPartial` they cover only the records read so far. */
export default function TrendSummary({ chartData, pointType, format, isPartial, isWide }) {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={[styles.row, isWide && styles.wideRow]}>
            {listStatistics(chartData, pointType).map(({ label, icon, value, note }) => {
                const caption = isPartial ? 'So far' : note;
                const tone = isPartial ? 'muted' : 'primary';
                return (
                    <Card
                        key={label}
                        accessible
                        aria-label={`${label}, ${format.formatValue(value)}, ${caption}`}
                        style={[
                            styles.card,
                            isWide && styles.wideCard,
                            { flexBasis: MIN_CARD_WIDTH_PT * fontScale },
                        ]}
                    >
                        {isWide && <IconDisc icon={icon} tone="accent" />}
                        <View style={styles.text}>
                            <AppText variant="caption" tone="neutral">
                                {label}
                            </AppText>
                            {pointType === 'analog' ? (
                                <Reading
                                    text={format.formatReading(value)}
                                    unitSymbol={format.unitSymbol}
                                    variant={isWide ? 'reading' : 'headline'}
                                    tone={tone}
                                />
                            ) : (
                                <AppText variant={isWide ? 'headline' : 'bodyStrong'} tone={tone}>
                                    {format.formatReading(value)}
                                </AppText>
                            )}
                            <AppText variant={isWide ? 'caption' : 'micro'} tone="muted">
                                {caption}
                            </AppText>
                        </View>
                    </Card>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    wideRow: { gap: spacing.md },
    card: { flexGrow: 1, flexDirection: 'row', padding: spacing.md },
    wideCard: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
    text: { flex: 1, gap: 2 },
});
