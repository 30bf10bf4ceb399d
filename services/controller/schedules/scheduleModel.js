/**
 * The schedule model. Dates and times are the controller's wall clock, with no time zone.
 *
 * @typedef {object} Entry
 * @property {string} time 'HH:mm', or 'HH:mm:ss' or 'HH:mm:ss.SS' when the controller holds more
 *     precision. Times order correctly as strings.
 * @property {number|string|null} value In the controller's units. Null returns a weekly day to the
 *     default, and an exception to whatever ranks below it.
 *
 * @typedef {object} Period A date range, unless `recurrence` or `calendarRef` is set.
 * @property {string|null} start 'YYYY-MM-DD', inclusive; null is unbounded.
 * @property {string|null} end
 * @property {object} [recurrence] A pattern whose null fields match any date:
 *     `{type: 'date', year, month, day, dayOfWeek}`, `{type: 'weekAndDay', month, week, dayOfWeek}`
 *     or `{type: 'dateRange', from: {year, month, day}, to: {year, month, day}}`.
 * @property {string} [calendarRef]
 *
 * @typedef {Period & {entries: Entry[], priority: number}} Exception
 *
 * @typedef {object} Schedule
 * @property {string} ref
 * @property {string} name
 * @property {{day: number, entries: Entry[]}[]|null} weekly Day 0 is Monday. Null when absent.
 * @property {Exception[]|null} exceptions Null when absent.
 * @property {number|string|null} defaultValue
 * @property {number|string|null|undefined} presentValue Undefined when it cannot be read.
 * @property {boolean} isOutOfService
 * @property {Period} effectivePeriod
 * @property {Object<string, {name: string, periods: Period[]}|null>} calendars By ref; null when
 *     the Calendar object cannot be read.
 * @property {string[]} targetRefs The points of this controller that the schedule commands.
 * @property {string[]} targetNames
 * @property {string|null} datatype The datatype of its values; null when Plenum cannot edit them.
 * @property {{type, units, states, min, max, isInteger}} valueFormat The fields of a Point.
 */

export const DAYS_PER_WEEK = 7;
export const MAX_ENTRIES_PER_DAY = 6;
export const MAX_EXCEPTIONS = 20;
export const NEW_EXCEPTION_PRIORITY = 8;
export const MIDNIGHT = '00:00';

/** Returns the milliseconds from midnight to an entry's time. */
export function parseEntryTime(time) {
    const [hours, minutes, seconds = 0] = time.split(':').map(Number);
    return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

/** Removes zero seconds and hundredths, so that equal times are equal strings. */
export function normalizeEntryTime(time) {
    return time.replace(/\.00$/, '').replace(/^(\d\d:\d\d):00$/, '$1');
}

/** Returns the day of the week of a wall-clock time, from 0 (Monday) to 6 (Sunday). */
export function getDayIndex(wallClockMs) {
    return (new Date(wallClockMs).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns true for a date range with both bounds, which is the kind that Plenum creates. */
export function hasFixedDates(period) {
    return Boolean(period.start && period.end);
}
