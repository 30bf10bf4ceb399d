import { STATUS_FLAG_NAMES } from '../../../constants/bacnetObjects.js';
import { toWallClockMs } from '../../../utils/wallClock.js';
import { createMalformedError } from './createMalformedError.js';
import { readDeviceError } from './deviceErrors.js';
import { TagReader } from './TagReader.js';

/** Values of a trend log's Logging_Type. */
export const LoggingType = Object.freeze({ POLLED: 0, COV: 1, TRIGGERED: 2 });

/** Context tags of the choices of a record's log-datum. */
export const LogDatumKind = Object.freeze({
    LOG_STATUS: 0,
    BOOLEAN: 1,
    REAL: 2,
    ENUMERATED: 3,
    UNSIGNED: 4,
    SIGNED: 5,
    BIT_STRING: 6,
    NULL: 7,
    FAILURE: 8,
    TIME_CHANGE: 9,
    ANY: 10,
});

/** Context tags of BACnetLogRecord. */
export const LogRecordTag = Object.freeze({ TIMESTAMP: 0, DATUM: 1, STATUS_FLAGS: 2 });

/** Names of the BACnetLogStatus bits, indexed by bit number. */
export const LOG_STATUS_NAMES = Object.freeze(['log-disabled', 'buffer-purged', 'log-interrupted']);

function listSetBits(bits, names) {
    return names.filter((name, bitIndex) => bits[bitIndex]);
}

function readFailure(reader, contextTag) {
    reader.readOpeningTag(contextTag);
    const { details } = readDeviceError(reader);
    reader.readClosingTag(contextTag);
    return details;
}

/** Returns the value when the datum is one primitive, such as a Double, and otherwise null. */
function readAnyDatum(reader, contextTag) {
    const datumReader = new TagReader(reader.readEnclosedBytes(contextTag));
    if (!datumReader.hasApplicationTag()) {
        return null;
    }
    const value = datumReader.readAnyValue();
    return datumReader.isAtEnd() ? value : null;
}

const DATUM_READERS = {
    [LogDatumKind.LOG_STATUS]: (reader, tag) =>
        listSetBits(reader.readBitString(tag), LOG_STATUS_NAMES),
    [LogDatumKind.BOOLEAN]: (reader, tag) => reader.readBoolean(tag),
    [LogDatumKind.REAL]: (reader, tag) => reader.readReal(tag),
    [LogDatumKind.ENUMERATED]: (reader, tag) => reader.readEnumerated(tag),
    [LogDatumKind.UNSIGNED]: (reader, tag) => reader.readUnsigned(tag),
    [LogDatumKind.SIGNED]: (reader, tag) => reader.readSigned(tag),
    [LogDatumKind.BIT_STRING]: (reader, tag) => reader.readBitString(tag),
    [LogDatumKind.NULL]: (reader, tag) => reader.readNull(tag),
    [LogDatumKind.FAILURE]: readFailure,
    [LogDatumKind.TIME_CHANGE]: (reader, tag) => reader.readReal(tag),
    [LogDatumKind.ANY]: readAnyDatum,
};

/**
 * Reads one BACnetLogRecord.
 *
 * @returns {{wallClockMs: ?number, kind: number, value: *, statusFlags: string[]}} `wallClockMs` is
 *     null for a timestamp with wildcards. `value` is a list of LOG_STATUS_NAMES for a log status,
 *     `{ errorClass, reason }` for a failure, and seconds for a time change.
 */
export function readLogRecord(reader) {
    reader.readOpeningTag(LogRecordTag.TIMESTAMP);
    const wallClockMs = toWallClockMs(reader.readDate(), reader.readTime());
    reader.readClosingTag(LogRecordTag.TIMESTAMP);

    reader.readOpeningTag(LogRecordTag.DATUM);
    const kind = reader.tagNumber;
    const readDatum = DATUM_READERS[kind];
    if (readDatum === undefined) {
        throw createMalformedError(`Unknown log-datum tag ${kind} at offset ${reader.offset}`);
    }
    const value = readDatum(reader, kind);
    reader.readClosingTag(LogRecordTag.DATUM);

    const statusFlags = reader.hasContextTag(LogRecordTag.STATUS_FLAGS)
        ? listSetBits(reader.readBitString(LogRecordTag.STATUS_FLAGS), STATUS_FLAG_NAMES)
        : [];
    return { wallClockMs, kind, value, statusFlags };
}
