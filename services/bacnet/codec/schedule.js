import { Buffer } from 'buffer';

import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { decodeCalendarEntry, encodeCalendarEntry, getPeriodKey } from './schedulePeriod.js';

/**
 * BACnetDailySchedule and BACnetSpecialEvent, in the shapes of the schedule model.
 *
 * A decoded entry or exception has a `source`: its bytes, and what they decoded to. An encoder
 * reuses those bytes for as long as the fields still equal the source, so whatever the user did
 * not edit is written back unchanged, wildcards and unusual encodings included.
 */

const DAY_SCHEDULE_TAG = 0;
const SpecialEventTag = { CALENDAR_ENTRY: 0, CALENDAR_REFERENCE: 1, ENTRIES: 2, PRIORITY: 3 };

/** The datatypes whose values Plenum can edit. */
export const DATATYPE_TAGS = Object.freeze({
    boolean: ApplicationTag.BOOLEAN,
    enumerated: ApplicationTag.ENUMERATED,
    unsigned: ApplicationTag.UNSIGNED,
    signed: ApplicationTag.SIGNED,
    real: ApplicationTag.REAL,
    double: ApplicationTag.DOUBLE,
});

function padField(field) {
    return String(field ?? 0).padStart(2, '0');
}

function formatTime({ hour, minute, second, hundredths }) {
    const seconds = second || hundredths ? `:${padField(second)}` : '';
    const fraction = hundredths ? `.${padField(hundredths)}` : '';
    return `${padField(hour)}:${padField(minute)}${seconds}${fraction}`;
}

function parseTime(time) {
    const [hour, minute, second = 0, hundredths = 0] = time.split(/[:.]/).map(Number);
    return { hour, minute, second, hundredths };
}

/**
 * Reads a scheduled value of any primitive datatype.
 * @returns {{value: number|string|null, datatype: string|null}} A Boolean is 0 or 1. `datatype` is
 *     a key of DATATYPE_TAGS, null for NULL, or 'other', whose value is its text or its hex bytes.
 */
export function decodeScheduleValue(reader) {
    const start = reader.offset;
    const { applicationTag, value } = reader.readTypedValue();
    if (applicationTag === ApplicationTag.NULL) {
        return { value: null, datatype: null };
    }
    const datatype = Object.keys(DATATYPE_TAGS).find(
        (key) => DATATYPE_TAGS[key] === applicationTag,
    );
    if (datatype) {
        return { value: Number(value), datatype };
    }
    const hex = Buffer.from(reader.getBytesSince(start)).toString('hex');
    return { value: typeof value === 'string' ? value : hex, datatype: 'other' };
}

/** Writes a number as `datatype`, a key of DATATYPE_TAGS, or null as NULL. */
export function encodeScheduleValue(writer, value, datatype) {
    writer.writeValue(value === null ? ApplicationTag.NULL : DATATYPE_TAGS[datatype], value);
}

function decodeEntry(reader) {
    const start = reader.offset;
    const time = formatTime(reader.readTime());
    const { value, datatype } = decodeScheduleValue(reader);
    return { time, value, source: { time, value, datatype, bytes: reader.getBytesSince(start) } };
}

function encodeEntries(writer, entries, datatype, contextTag) {
    writer.writeOpeningTag(contextTag);
    for (const { time, value, source } of entries) {
        if (source && source.time === time && Object.is(source.value, value)) {
            writer.writeRawBytes(source.bytes);
        } else {
            writer.writeTime(parseTime(time));
            encodeScheduleValue(writer, value, datatype);
        }
    }
    writer.writeClosingTag(contextTag);
}

/** Reads one element of Weekly_Schedule, and returns its entries. */
export function decodeDay(reader) {
    return reader.readList(decodeEntry, DAY_SCHEDULE_TAG);
}

/** Writes one element of Weekly_Schedule. New and edited values are written as `datatype`. */
export function encodeDay(writer, entries, datatype) {
    encodeEntries(writer, entries, datatype, DAY_SCHEDULE_TAG);
}

function decodeExceptionPeriod(reader) {
    if (reader.hasContextTag(SpecialEventTag.CALENDAR_REFERENCE)) {
        const calendarRef = reader.readObjectRef(SpecialEventTag.CALENDAR_REFERENCE);
        return { start: null, end: null, calendarRef };
    }
    reader.readOpeningTag(SpecialEventTag.CALENDAR_ENTRY);
    const period = decodeCalendarEntry(reader);
    reader.readClosingTag(SpecialEventTag.CALENDAR_ENTRY);
    return period;
}

function encodeExceptionPeriod(writer, period) {
    if (period.calendarRef) {
        writer.writeObjectRef(period.calendarRef, SpecialEventTag.CALENDAR_REFERENCE);
        return;
    }
    writer.writeOpeningTag(SpecialEventTag.CALENDAR_ENTRY);
    encodeCalendarEntry(writer, period);
    writer.writeClosingTag(SpecialEventTag.CALENDAR_ENTRY);
}

/** Reads one element of Exception_Schedule. */
export function decodeException(reader) {
    const periodStart = reader.offset;
    const period = decodeExceptionPeriod(reader);
    const periodBytes = reader.getBytesSince(periodStart);
    const entries = reader.readList(decodeEntry, SpecialEventTag.ENTRIES);
    const priorityStart = reader.offset;
    const priority = reader.readUnsigned(SpecialEventTag.PRIORITY);
    const priorityBytes = reader.getBytesSince(priorityStart);
    const source = { periodKey: getPeriodKey(period), periodBytes, priority, priorityBytes };
    return { ...period, entries, priority, source };
}

/** Writes one element of Exception_Schedule. New and edited values are written as `datatype`. */
export function encodeException(writer, exception, datatype) {
    const { entries, priority, source } = exception;
    if (source?.periodKey === getPeriodKey(exception)) {
        writer.writeRawBytes(source.periodBytes);
    } else {
        encodeExceptionPeriod(writer, exception);
    }
    encodeEntries(writer, entries, datatype, SpecialEventTag.ENTRIES);
    if (source && source.priority === priority) {
        writer.writeRawBytes(source.priorityBytes);
    } else {
        writer.writeUnsigned(priority, SpecialEventTag.PRIORITY);
    }
}
