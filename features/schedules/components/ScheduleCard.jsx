import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import CardHeading from '../../../components/CardHeading';
import { sizes, spacing } from '../../../constants/theme.js';
import { listIntervalsOn } from '../../../services/controller/schedules/evaluateSchedule.js';
import { useScheduleDisplay } from '../hooks/useScheduleDisplay.js';
import { useScheduleStatus } from '../hooks/useScheduleStatus.js';
import { describeTargets } from '../wording/describeTargets.js';
import DayBar from './DayBar';
import ScheduleStatus from './ScheduleStatus';

const ICON_NAMES = { binary: 'calendar-clock', multistate: 'tune-variant', analog: 'gauge' };

/** One schedule of the list, with today's periods. `reading` is `{ value, isStale }`. */
export default function ScheduleCard({ schedule, reading, nowWallClockMs, isSelected, onPress }) {
    const display = useScheduleDisplay(schedule);
    const status = useScheduleStatus(schedule, reading.value, display, nowWallClockMs);
    const intervals = listIntervalsOn(schedule, nowWallClockMs);
    const valueText = `${status.valueText} ${status.unitSymbol}`.trim();
    const labelParts = [
        schedule.name,
        valueText,
        reading.isStale && 'not live',
        status.nextChangeText,
        status.notice?.label,
    ];

    return (
        <Card
            label={labelParts.filter(Boolean).join(', ')}
            aria-selected={isSelected}
            tone={isSelected ? 'accent' : undefined}
            onPress={onPress}
            style={styles.card}
        >
            <CardHeading
                icon={ICON_NAMES[schedule.valueFormat.type]}
                size={sizes.rowDisc}
                isHighlighted={isSelected}
                title={schedule.name}
                subtitle={describeTargets(schedule)}
                numberOfLines={2}
            />
            <ScheduleStatus status={status} isStale={reading.isStale} />
            {intervals && (
                <DayBar
                    isThin
                    intervals={intervals}
                    display={display}
                    markerMs={nowWallClockMs % millisecondsInDay}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
});
