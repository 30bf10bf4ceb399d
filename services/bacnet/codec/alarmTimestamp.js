import { splitWallClockMs, toWallClockMs } from '../../../utils/wallClock.js';
import { TagWriter } from './TagWriter.js';

const TimestampTag = { TIME: 0, SEQUENCE_NUMBER: 1, DATE_TIME: 2 };
const EPOCH_DATE = { year: 1970, month: 1, day: 1 };

/**
 * A BACnetTimeStamp. One of the three numbers is set, or none when the timestamp is unused.
 *
 * @typedef {object} Timestamp
 * @property {Uint8Array} bytes The encoding as received, which an acknowledgement must echo.
 * @property {?number} wallClockMs
 * @property {?number} timeOfDayMs Since midnight, from a device that stamps no date.
 * @property {?number} sequenceNumber From a device without a clock.
 */

/** @returns {Timestamp} */
export function readTimestamp(reader) {
    const start = reader.offset;
    let wallClockMs = null;
    let timeOfDayMs = null;
    let sequenceNumber = null;

    if (reader.hasContextTag(TimestampTag.TIME)) {
        timeOfDayMs = toWallClockMs(EPOCH_DATE, reader.readTime(TimestampTag.TIME));
    } else if (reader.hasContextTag(TimestampTag.SEQUENCE_NUMBER)) {
        // Sequence number 0 marks a transition that has not occurred.
        sequenceNumber = reader.readUnsigned(TimestampTag.SEQUENCE_NUMBER) || null;
    } else {
        reader.readOpeningTag(TimestampTag.DATE_TIME);
        wallClockMs = toWallClockMs(reader.readDate(), reader.readTime());
        reader.readClosingTag(TimestampTag.DATE_TIME);
    }
    return { bytes: reader.getBytesSince(start), wallClockMs, timeOfDayMs, sequenceNumber };
}

/** Encodes `wallClockMs` as a BACnetTimeStamp of the date-time kind. */
export function encodeDateTimeTimestamp(wallClockMs) {
    const { date, time } = splitWallClockMs(wallClockMs);
    return new TagWriter()
        .writeOpeningTag(TimestampTag.DATE_TIME)
        .writeDate(date)
        .writeTime(time)
        .writeClosingTag(TimestampTag.DATE_TIME)
        .toBytes();
}
