import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { findNextChange } from '../../../services/controller/schedules/evaluateSchedule.js';
import {
    getDayIndex,
    parseEntryTime,
} from '../../../services/controller/schedules/scheduleModel.js';
import { formatDate, formatTimeOfDay, formatWallClock } from '../../../utils/formatTime.js';
import { countDaysBetween } from '../../../utils/wallClock.js';
import { DAY_NAMES } from './describePeriod.js';

export const USES_12_HOUR_CLOCK = !formatTimeOfDay(13 * millisecondsInHour).includes('13');

/** "6:00 AM", with seconds when the entry has them. */
export function formatEntryTime(time) {
    const timeMs = parseEntryTime(time);
    return timeMs % millisecondsInMinute === 0
        ? formatTimeOfDay(timeMs)
        : formatWallClock(timeMs, { hour: 'numeric', minute: '2-digit', second: '2-digit' });
}

/** "6 AM" on the hour of a 12-hour clock, else as formatTimeOfDay. `timeMs` counts from midnight. */
export function formatShortTime(timeMs) {
    return USES_12_HOUR_CLOCK && timeMs % millisecondsInHour === 0
        ? formatWallClock(timeMs, { hour: 'numeric' })
        : formatTimeOfDay(timeMs);
}

/** Returns a day's intervals as one sentence, for screen readers. */
export function describeIntervals(intervals, formatValue) {
    if (intervals.length === 1) {
        return `${formatValue(intervals[0].value)} all day`;
    }
    return intervals
        .map(({ startMs, value }) => `${formatValue(value)} from ${formatTimeOfDay(startMs)}`)
        .join(', ');
}

function describeFutureTime(wallClockMs, nowWallClockMs) {
    const dayCount = countDaysBetween(nowWallClockMs, wallClockMs);
    const timeText = `at ${formatTimeOfDay(wallClockMs)}`;
    if (dayCount <= 1) {
        return dayCount === 0 ? timeText : `tomorrow ${timeText}`;
    }
    const dayText =
        dayCount < DAY_NAMES.length
            ? DAY_NAMES[getDayIndex(wallClockMs)]
            : formatDate(wallClockMs, nowWallClockMs);
    return `on ${dayText} ${timeText}`;
}

/** "Unoccupied at 6:00 PM", or when the effective period starts or ends. */
export function describeNextChange(schedule, isInEffect, nowWallClockMs, formatValue) {
    const change = findNextChange(schedule, nowWallClockMs);
    if (!change) {
        return 'No change in the next year';
    }
    if (change.isInEffect !== isInEffect) {
        return `${isInEffect ? 'Stops' : 'Starts'} on ${formatDate(change.wallClockMs, nowWallClockMs)}`;
    }
    return `${formatValue(change.value)} ${describeFutureTime(change.wallClockMs, nowWallClockMs)}`;
}
