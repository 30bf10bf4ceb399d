import {
    parseIsoDate,
    splitWallClockMs,
    toIsoDate,
    toWallClockMs,
} from '../../../utils/wallClock.js';
import { createMalformedError } from './createMalformedError.js';
import { decodeField, UNSPECIFIED_FIELD } from './primitives.js';

/** BACnetDateRange and BACnetCalendarEntry, as the Period of the schedule model. */

const CalendarEntryTag = { DATE: 0, DATE_RANGE: 1, WEEK_AND_DAY: 2 };
const WEEK_AND_DAY_LENGTH = 3;
const UNSPECIFIED_DATE = { year: null, month: null, day: null, weekday: null };

/** Returns 'YYYY-MM-DD', or null unless the fields name one real date. */
function formatIsoDate(date) {
    const wallClockMs = toWallClockMs(date);
    return wallClockMs === null ? null : toIsoDate(wallClockMs);
}

function parseDate(isoDate) {
    return isoDate === null ? UNSPECIFIED_DATE : splitWallClockMs(parseIsoDate(isoDate)).date;
}

function isRangeBound(date) {
    const isUnspecified = date.year === null && date.month === null && date.day === null;
    return isUnspecified || formatIsoDate(date) !== null;
}

function createRecurringPeriod(recurrence) {
    return { start: null, end: null, recurrence };
}

/** Returns a string that is equal for equal periods. */
export function getPeriodKey({ start, end, recurrence, calendarRef }) {
    return JSON.stringify([start, end, recurrence, calendarRef]);
}

/** Reads a BACnetDateRange. The weekday of a bound has no meaning, so it is dropped. */
export function decodeDateRange(reader) {
    const bounds = [reader.readDate(), reader.readDate()];
    if (bounds.every(isRangeBound)) {
        return { start: formatIsoDate(bounds[0]), end: formatIsoDate(bounds[1]) };
    }
    const [from, to] = bounds.map(({ year, month, day }) => ({ year, month, day }));
    return createRecurringPeriod({ type: 'dateRange', from, to });
}

/** Writes a BACnetDateRange. */
export function encodeDateRange(writer, { start, end, recurrence }) {
    const bounds = recurrence ? [recurrence.from, recurrence.to] : [start, end].map(parseDate);
    bounds.forEach((bound) => writer.writeDate({ weekday: null, ...bound }));
}

function decodeDatePattern(reader) {
    const { weekday, ...date } = reader.readDate(CalendarEntryTag.DATE);
    const isoDate = formatIsoDate(date);
    // A weekday that contradicts its date matches no day, so that date remains a pattern.
    if (isoDate !== null && (weekday === null || weekday === parseDate(isoDate).weekday)) {
        return { start: isoDate, end: isoDate };
    }
    return createRecurringPeriod({ type: 'date', ...date, dayOfWeek: weekday });
}

function decodeWeekAndDay(reader) {
    const octets = reader.readOctetString(CalendarEntryTag.WEEK_AND_DAY);
    if (octets.length !== WEEK_AND_DAY_LENGTH) {
        throw createMalformedError(`BACnetWeekNDay has ${octets.length} octets`);
    }
    const [month, week, dayOfWeek] = Array.from(octets, decodeField);
    return createRecurringPeriod({ type: 'weekAndDay', month, week, dayOfWeek });
}

/** Reads a BACnetCalendarEntry. */
export function decodeCalendarEntry(reader) {
    if (reader.hasContextTag(CalendarEntryTag.DATE)) {
        return decodeDatePattern(reader);
    }
    if (reader.hasContextTag(CalendarEntryTag.WEEK_AND_DAY)) {
        return decodeWeekAndDay(reader);
    }
    reader.readOpeningTag(CalendarEntryTag.DATE_RANGE);
    const period = decodeDateRange(reader);
    reader.readClosingTag(CalendarEntryTag.DATE_RANGE);
    return period;
}

/** Writes a BACnetCalendarEntry. A range of one day becomes a single date. */
export function encodeCalendarEntry(writer, period) {
    const { start, end, recurrence } = period;
    if (recurrence?.type === 'date') {
        writer.writeDate({ ...recurrence, weekday: recurrence.dayOfWeek }, CalendarEntryTag.DATE);
    } else if (recurrence?.type === 'weekAndDay') {
        const fields = [recurrence.month, recurrence.week, recurrence.dayOfWeek];
        const octets = fields.map((field) => field ?? UNSPECIFIED_FIELD);
        writer.writeOctetString(octets, CalendarEntryTag.WEEK_AND_DAY);
    } else if (start && start === end) {
        writer.writeDate(parseDate(start), CalendarEntryTag.DATE);
    } else {
        writer.writeOpeningTag(CalendarEntryTag.DATE_RANGE);
        encodeDateRange(writer, period);
        writer.writeClosingTag(CalendarEntryTag.DATE_RANGE);
    }
}
