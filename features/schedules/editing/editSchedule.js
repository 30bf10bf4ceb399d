import { millisecondsInDay } from 'date-fns/constants';

import { listExceptionsOn } from '../../../services/controller/schedules/evaluateSchedule.js';
import {
    hasFixedDates,
    MAX_ENTRIES_PER_DAY,
    parseEntryTime,
} from '../../../services/controller/schedules/scheduleModel.js';
import { parseIsoDate } from '../../../utils/wallClock.js';

/** Edits return a new schedule, and share whatever they do not change with the old one. */

const MAX_SEARCHED_DAYS = 366;

/** Replaces the element at `index`, appends at `array.length`, or deletes when `element` is null. */
export function setElement(array, index, element) {
    return [...array.slice(0, index), ...(element ? [element] : []), ...array.slice(index + 1)];
}

export function setDayEntries(schedule, days, entries) {
    const weekly = schedule.weekly.map((each) =>
        days.includes(each.day) ? { ...each, entries } : each,
    );
    return { ...schedule, weekly };
}

/** See setElement for `index` and `exception`. */
export function setException(schedule, index, exception) {
    return { ...schedule, exceptions: setElement(schedule.exceptions, index, exception) };
}

export function sortEntries(entries) {
    return [...entries].sort(
        (first, second) => parseEntryTime(first.time) - parseEntryTime(second.time),
    );
}

/** A copy is an addition, so it may not take a day beyond the limit. */
export function canCopyTo(entries, targetEntries) {
    return entries.length <= Math.max(MAX_ENTRIES_PER_DAY, targetEntries.length);
}

/**
 * Finds the first date, from today, on which another exception outranks the one at `index`.
 * @returns {{exception: object, wallClockMs: number}|null} Always null for a recurring exception.
 */
export function findPrevailingException(schedule, index, todayIsoDate) {
    const exception = schedule.exceptions[index];
    if (!hasFixedDates(exception)) {
        return null;
    }
    const firstMs = Math.max(parseIsoDate(exception.start), parseIsoDate(todayIsoDate));
    const lastMs = Math.min(
        parseIsoDate(exception.end),
        firstMs + MAX_SEARCHED_DAYS * millisecondsInDay,
    );
    for (let wallClockMs = firstMs; wallClockMs <= lastMs; wallClockMs += millisecondsInDay) {
        const prevailing = listExceptionsOn(schedule, wallClockMs).find(
            (other) => other === exception || other.entries.some(({ value }) => value !== null),
        );
        if (prevailing !== exception) {
            return { exception: prevailing, wallClockMs };
        }
    }
    return null;
}
