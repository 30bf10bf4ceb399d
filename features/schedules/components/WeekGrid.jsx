import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, sizes, spacing, withAlpha } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useStores.js';
import { listIntervals } from '../../../services/controller/schedules/evaluateSchedule.js';
import { getDayIndex } from '../../../services/controller/schedules/scheduleModel.js';
import { listValues } from '../valueColors.js';
import { DAY_NAMES } from '../wording/describePeriod.js';
import { describeIntervals } from '../wording/describeTimes.js';
import DayBar from './DayBar';
import TimeAxis from './TimeAxis';
import ValueSwatch from './ValueSwatch';

const MAX_DAY_FONT_SCALE = 1.2;
const DAY_LABEL_WIDTH_PT = 46;
const MAX_LEGEND_VALUES = 8;

function Legend({ schedule, display }) {
    const { weekly, defaultValue } = schedule;
    const otherValues = listValues(weekly).filter((value) => value !== defaultValue);
    return (
        <View aria-hidden style={styles.legend}>
            {[...otherValues.slice(0, MAX_LEGEND_VALUES), defaultValue].map((value) => (
                <View key={String(value)} style={styles.legendItem}>
                    <ValueSwatch color={display.getColor(value)} />
                    <AppText variant="caption" tone="neutral" style={styles.legendText}>
                        {display.formatValue(value)}
                        {value === defaultValue && ' (default)'}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

/** Monday to Sunday as rows of coloured periods. A row selects its day. */
export default function WeekGrid({
    schedule,
    display,
    nowWallClockMs,
    selectedDay,
    changedDays,
    invalidDays,
    onSelectDay,
}) {
    const { haptics } = useServices();

    function renderDay({ day, entries }) {
        const intervals = listIntervals([entries], schedule.defaultValue);
        const isToday = day === getDayIndex(nowWallClockMs);
        const isInvalid = invalidDays.includes(day);
        const isChanged = changedDays.includes(day);
        const notes = [
            isToday && 'today',
            isChanged && 'changed',
            isInvalid && 'needs a correction',
        ];
        return (
            <Touchable
                key={day}
                role="tab"
                label={[
                    DAY_NAMES[day],
                    ...notes.filter(Boolean),
                    describeIntervals(intervals, display.formatValue),
                ].join(', ')}
                aria-selected={day === selectedDay}
                onPress={() => {
                    haptics.playSelection();
                    onSelectDay(day);
                }}
                style={[styles.row, day === selectedDay && styles.selectedRow]}
            >
                <View style={styles.dayLabel}>
                    <AppText
                        variant="captionStrong"
                        tone={day === selectedDay ? 'primary' : 'neutral'}
                        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                    >
                        {DAY_NAMES[day].slice(0, 3)}
                    </AppText>
                    {isInvalid && <Icon name="alert-circle" tone="alarm" size={sizes.tinyIcon} />}
                    {isChanged && !isInvalid && (
                        <Icon name="pencil" tone="accent" size={sizes.tinyIcon} />
                    )}
                </View>
                <DayBar
                    intervals={intervals}
                    display={display}
                    markerMs={isToday ? nowWallClockMs % millisecondsInDay : undefined}
                    style={styles.bar}
                />
            </Touchable>
        );
    }

    return (
        <Card style={styles.card}>
            <TimeAxis style={styles.axis} />
            <View role="tablist">{schedule.weekly.map(renderDay)}</View>
            <Legend schedule={schedule} display={display} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, gap: spacing.xs },
    axis: { marginLeft: DAY_LABEL_WIDTH_PT + spacing.sm, marginRight: spacing.sm },
    row: {
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.row,
        borderWidth: 1,
        borderColor: colors.transparent,
    },
    selectedRow: {
        backgroundColor: colors.accentSurface,
        borderColor: withAlpha(colors.accentText, 0.4),
    },
    dayLabel: {
        width: DAY_LABEL_WIDTH_PT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xxs,
    },
    bar: { flex: 1 },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.lg,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
    },
    legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    legendText: { flexShrink: 1 },
});
