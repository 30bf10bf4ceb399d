import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {
    colors,
    MAX_CONSTRAINED_FONT_SCALE,
    radii,
    sizes,
    spacing,
} from '../../../constants/theme.js';
import {
    DAYS_PER_WEEK,
    getDayIndex,
} from '../../../services/controller/schedules/scheduleModel.js';
import { formatWallClock } from '../../../utils/formatTime.js';
import { parseIsoDate, toIsoDate } from '../../../utils/wallClock.js';
import { DAY_NAMES } from '../wording/describePeriod.js';

function getMonthStart(wallClockMs, monthOffset = 0) {
    const date = new Date(wallClockMs);
    return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
}

function DateCell({ wallClockMs, start, end, todayIsoDate, onSelect }) {
    const isoDate = toIsoDate(wallClockMs);
    const isSelected = start <= isoDate && isoDate <= end;
    const isBound = isoDate === start || isoDate === end;
    return (
        <Touchable
            label={formatWallClock(wallClockMs, {
                weekday: 'long',
                year: 'numeric',
                month: 'long',
                day: 'numeric',
            })}
            aria-selected={isSelected}
            onPress={() => onSelect(isoDate)}
            style={[
                styles.cell,
                isSelected && start !== end && styles.rangeCell,
                isoDate === start && styles.firstCell,
                isoDate === end && styles.lastCell,
            ]}
        >
            <View
                style={[
                    styles.disc,
                    isoDate === todayIsoDate && styles.todayDisc,
                    isBound && styles.selectedDisc,
                ]}
            >
                <AppText
                    variant={isBound ? 'bodyStrong' : 'body'}
                    tone={isoDate < todayIsoDate && !isSelected ? 'muted' : 'primary'}
                    maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                >
                    {new Date(wallClockMs).getUTCDate()}
                </AppText>
            </View>
        </Touchable>
    );
}

/** A month, Monday first, that marks the dates from `start` to `end` ('YYYY-MM-DD'). */
export default function MonthCalendar(cellProps) {
    const [monthMs, setMonthMs] = useState(() => getMonthStart(parseIsoDate(cellProps.start)));

    const dayCount = (getMonthStart(monthMs, 1) - monthMs) / millisecondsInDay;
    const weekCount = Math.ceil((getDayIndex(monthMs) + dayCount) / DAYS_PER_WEEK);

    function renderCell(weekIndex, day) {
        const dayOffset = weekIndex * DAYS_PER_WEEK + day - getDayIndex(monthMs);
        const wallClockMs = monthMs + dayOffset * millisecondsInDay;
        return getMonthStart(wallClockMs) === monthMs ? (
            <DateCell key={day} wallClockMs={wallClockMs} {...cellProps} />
        ) : (
            <View key={day} style={styles.cell} />
        );
    }

    return (
        <View>
            <View style={styles.header}>
                <AppText variant="headline" role="heading" style={styles.month}>
                    {formatWallClock(monthMs, { year: 'numeric', month: 'long' })}
                </AppText>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => setMonthMs(getMonthStart(monthMs, -1))}
                />
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    onPress={() => setMonthMs(getMonthStart(monthMs, 1))}
                />
            </View>
            <View aria-hidden style={styles.week}>
                {DAY_NAMES.map((name) => (
                    <AppText
                        key={name}
                        variant="micro"
                        tone="muted"
                        isCentered
                        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                        style={styles.dayName}
                    >
                        {name.slice(0, 3)}
                    </AppText>
                ))}
            </View>
            {Array.from({ length: weekCount }, (_, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {[...DAY_NAMES.keys()].map((day) => renderCell(weekIndex, day))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    month: { flex: 1 },
    week: { flexDirection: 'row' },
    dayName: { flex: 1, paddingVertical: spacing.xs },
    cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    rangeCell: { backgroundColor: colors.accentSurface },
    firstCell: { borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
    lastCell: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
    disc: {
        width: sizes.rowDisc,
        height: sizes.rowDisc,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    todayDisc: { borderWidth: 1, borderColor: colors.accentText },
    selectedDisc: { backgroundColor: colors.accent },
});
