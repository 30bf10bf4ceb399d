import { STATUS_FLAG_NAMES } from '../../../constants/bacnetObjects.js';
import {
    LOG_STATUS_NAMES,
    LogDatumKind,
    LogRecordTag,
} from '../../../services/bacnet/codec/logRecord.js';
import { splitWallClockMs } from '../../../utils/wallClock.js';

const DATUM_WRITERS = {
    [LogDatumKind.LOG_STATUS]: (writer, value, tag) =>
        writer.writeBitString(
            LOG_STATUS_NAMES.map((name) => value.includes(name)),
            tag,
        ),
    [LogDatumKind.REAL]: (writer, value, tag) => writer.writeReal(value, tag),
    [LogDatumKind.ENUMERATED]: (writer, value, tag) => writer.writeEnumerated(value, tag),
    [LogDatumKind.UNSIGNED]: (writer, value, tag) => writer.writeUnsigned(value, tag),
    [LogDatumKind.TIME_CHANGE]: (writer, value, tag) => writer.writeReal(value, tag),
};

/** Writes a BACnetLogRecord in the shape that readLogRecord returns. `statusFlags` is optional. */
export function writeLogRecord(writer, { wallClockMs, kind, value, statusFlags }) {
    const { date, time } = splitWallClockMs(wallClockMs);
    writer.writeOpeningTag(LogRecordTag.TIMESTAMP).writeDate(date).writeTime(time);
    writer.writeClosingTag(LogRecordTag.TIMESTAMP).writeOpeningTag(LogRecordTag.DATUM);
    DATUM_WRITERS[kind](writer, value, kind);
    writer.writeClosingTag(LogRecordTag.DATUM);
    if (statusFlags !== undefined) {
        const bits = STATUS_FLAG_NAMES.map((name) => statusFlags.includes(name));
        writer.writeBitString(bits, LogRecordTag.STATUS_FLAGS);
    }
    return writer;
}
