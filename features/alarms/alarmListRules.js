import { AlarmState, UNACKNOWLEDGED_STATES } from '../../constants/alarms.js';
import { getDayStartMs } from '../../utils/wallClock.js';

export const ALL_FILTER = 'all';

const FILTERS = [
    { value: ALL_FILTER, label: 'All' },
    { value: AlarmState.ACTIVE_UNACKED, label: 'Active' },
    { value: AlarmState.ACTIVE_ACKED, label: 'Acked' },
    { value: AlarmState.RETURNED_UNACKED, label: 'Returned' },
];

/** `filter` is ALL_FILTER or a value of AlarmState. */
export function filterAlarms(alarms, filter) {
    return filter === ALL_FILTER ? alarms : alarms.filter((alarm) => alarm.state === filter);
}

/** Lists the filter chips. A device that gives no timestamps also lists no returned alarms. */
export function listFilterOptions(alarms) {
    const listsReturnedAlarms = alarms.every((alarm) => alarm.canAcknowledge);
    return FILTERS.filter(
        ({ value }) => listsReturnedAlarms || value !== AlarmState.RETURNED_UNACKED,
    ).map((option) => ({ ...option, count: filterAlarms(alarms, option.value).length }));
}

export function isAcknowledgeable(alarm) {
    return alarm.canAcknowledge && UNACKNOWLEDGED_STATES.includes(alarm.state);
}

function getDayWallClockMs({ occurredWallClockMs }) {
    return occurredWallClockMs === null ? null : getDayStartMs(occurredWallClockMs);
}

/**
 * Inserts a heading before each day of `alarms`, which are sorted newest first. Alarms without a
 * date get a heading, with a null day, only below dated ones.
 *
 * @returns {({key: string, dayWallClockMs: ?number} | {key: string, alarm: object})[]}
 */
export function groupAlarmsByDay(alarms) {
    const items = [];
    let previousDayWallClockMs = null;
    for (const alarm of alarms) {
        const dayWallClockMs = getDayWallClockMs(alarm);
        if (dayWallClockMs !== previousDayWallClockMs) {
            items.push({ key: `day:${dayWallClockMs}`, dayWallClockMs });
            previousDayWallClockMs = dayWallClockMs;
        }
        items.push({ key: alarm.id, alarm });
    }
    return items;
}
