import { toIsoDate } from '../../../utils/wallClock.js';
import { getDayIndex } from './scheduleModel.js';

/** Special values of a BACnet date pattern (ASHRAE 135, clause 20.2.12). */
export const ODD_MONTHS = 13;
export const EVEN_MONTHS = 14;
export const LAST_DAY = 32;
export const ODD_DAYS = 33;
export const EVEN_DAYS = 34;
/** Weeks 1-5 count from the start of the month; weeks 6-9 count back from its end. */
export const LAST_WEEK = 6;

/** Splits a wall-clock time into the fields that periods are matched against. */
export function getDateFields(wallClockMs) {
    const date = new Date(wallClockMs);
    const year = date.getUTCFullYear();
    const month = date.getUTCMonth() + 1;
    return {
        isoDate: toIsoDate(wallClockMs),
        year,
        month,
        day: date.getUTCDate(),
        dayOfWeek: getDayIndex(wallClockMs) + 1,
        daysInMonth: new Date(Date.UTC(year, month, 0)).getUTCDate(),
    };
}

function matchesField(pattern, value) {
    return pattern === null || pattern === value;
}

function matchesMonth(month, date) {
    return matchesField(month, date.month) || month === (date.month % 2 ? ODD_MONTHS : EVEN_MONTHS);
}

function matchesDay(day, date) {
    return (
        matchesField(day, date.day) ||
        day === (date.day % 2 ? ODD_DAYS : EVEN_DAYS) ||
        (day === LAST_DAY && date.day === date.daysInMonth)
    );
}

function matchesWeek(week, date) {
    const weekFromStart = Math.ceil(date.day / 7);
    const weekFromEnd = LAST_WEEK + Math.floor((date.daysInMonth - date.day) / 7);
    return matchesField(week, weekFromStart) || week === weekFromEnd;
}

/**
 * Negative when `date` precedes `bound`. A null field of `bound` equals that field of `date`, so a
 * yearly range does not wrap: 1 November to 28 February matches no date, as in bacnet-stack and
 * BACpypes3.
 */
function compareToBound(date, bound) {
    return (
        date.year - (bound.year ?? date.year) ||
        date.month - (bound.month ?? date.month) ||
        date.day - (bound.day ?? date.day)
    );
}

function matchesRecurrence(recurrence, date) {
    if (recurrence.type === 'dateRange') {
        return (
            compareToBound(date, recurrence.from) >= 0 && compareToBound(date, recurrence.to) <= 0
        );
    }
    if (
        !matchesMonth(recurrence.month, date) ||
        !matchesField(recurrence.dayOfWeek, date.dayOfWeek)
    ) {
        return false;
    }
    return recurrence.type === 'weekAndDay'
        ? matchesWeek(recurrence.week, date)
        : matchesField(recurrence.year, date.year) && matchesDay(recurrence.day, date);
}

/**
 * Returns true when a period includes a date. An unreadable calendar includes no date.
 * @param {import('./scheduleModel.js').Period} period
 * @param {object} date The result of getDateFields.
 * @param {object} [calendars] The schedule's `calendars`.
 */
export function matchesPeriod(period, date, calendars = {}) {
    if (period.calendarRef) {
        const periods = calendars[period.calendarRef]?.periods ?? [];
        return periods.some((calendarPeriod) => matchesPeriod(calendarPeriod, date));
    }
    if (period.recurrence) {
        return matchesRecurrence(period.recurrence, date);
    }
    return (
        (period.start === null || period.start <= date.isoDate) &&
        (period.end === null || date.isoDate <= period.end)
    );
}
