import { millisecondsInDay } from 'date-fns/constants';

import { getDayStartMs } from '../../../utils/wallClock.js';
import { getDateFields, matchesPeriod } from './matchPeriod.js';
import { parseEntryTime } from './scheduleModel.js';

/** Covers every yearly recurrence except 29 February. */
const LOOKAHEAD_DAYS = 366;

/** Returns the value of the latest entry at or before `timeMs`. Entries may be in any order. */
function getEntryValueAt(entries, timeMs) {
    let latest = { timeMs: -1, value: null };
    for (const { time, value } of entries) {
        const entryTimeMs = parseEntryTime(time);
        if (entryTimeMs <= timeMs && entryTimeMs >= latest.timeMs) {
            latest = { timeMs: entryTimeMs, value };
        }
    }
    return latest.value;
}

/**
 * Divides one day into intervals of constant value. At each time, the first list with a non-null
 * value wins (ASHRAE 135, clause 12.24.4). Nothing carries over midnight.
 * @param {import('./scheduleModel.js').Entry[][]} entryLists In order of precedence.
 * @param {number|string|null} defaultValue The value while every list is null.
 * @returns {{startMs: number, endMs: number, value: *}[]} Times count from midnight.
 */
export function listIntervals(entryLists, defaultValue) {
    const entryTimes = entryLists.flat().map(({ time }) => parseEntryTime(time));
    const startTimes = [0, ...entryTimes.filter((timeMs) => timeMs < millisecondsInDay)];
    const changes = startTimes
        .sort((first, second) => first - second)
        .map((startMs) => {
            const values = entryLists.map((entries) => getEntryValueAt(entries, startMs));
            return { startMs, value: values.find((value) => value !== null) ?? defaultValue };
        })
        .filter(({ value }, index, all) => index === 0 || !Object.is(value, all[index - 1].value));
    return changes.map((change, index) => ({
        ...change,
        endMs: changes[index + 1]?.startMs ?? millisecondsInDay,
    }));
}

/** Returns the exceptions for a date, strongest first: by priority, then by array index. */
export function listExceptionsOn(schedule, wallClockMs) {
    const date = getDateFields(wallClockMs);
    return (schedule.exceptions ?? [])
        .filter((exception) => matchesPeriod(exception, date, schedule.calendars))
        .sort((first, second) => first.priority - second.priority);
}

/** Returns listIntervals for one date, or null when it is outside the effective period. */
export function listIntervalsOn(schedule, wallClockMs) {
    const date = getDateFields(wallClockMs);
    if (!matchesPeriod(schedule.effectivePeriod, date)) {
        return null;
    }
    const exceptionLists = listExceptionsOn(schedule, wallClockMs).map(({ entries }) => entries);
    const weeklyEntries = schedule.weekly?.[date.dayOfWeek - 1].entries ?? [];
    return listIntervals([...exceptionLists, weeklyEntries], schedule.defaultValue);
}

/**
 * Evaluates a schedule at a wall-clock time.
 * @returns {{isInEffect: boolean, value: *}} Outside the effective period, `value` is null.
 */
export function evaluateSchedule(schedule, wallClockMs) {
    const timeMs = wallClockMs - getDayStartMs(wallClockMs);
    const interval = listIntervalsOn(schedule, wallClockMs)?.find(({ endMs }) => timeMs < endMs);
    return { isInEffect: Boolean(interval), value: interval?.value ?? null };
}

/**
 * Finds the next time at which the result of evaluateSchedule changes.
 * @returns {{wallClockMs: number, isInEffect: boolean, value: *}|null} Null when nothing changes
 *     within LOOKAHEAD_DAYS.
 */
export function findNextChange(schedule, fromWallClockMs) {
    const current = evaluateSchedule(schedule, fromWallClockMs);
    for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAYS; dayOffset += 1) {
        const midnight = getDayStartMs(fromWallClockMs) + dayOffset * millisecondsInDay;
        const intervals = listIntervalsOn(schedule, midnight);
        const isInEffect = intervals !== null;
        const change = (intervals ?? [{ startMs: 0, value: null }]).find(
            ({ startMs, value }) =>
                midnight + startMs > fromWallClockMs &&
                (isInEffect !== current.isInEffect || !Object.is(value, current.value)),
        );
        if (change) {
            return { wallClockMs: midnight + change.startMs, isInEffect, value: change.value };
        }
    }
    return null;
}
