import { PropertyId } from '../../../constants/bacnetProperties.js';
import { splitWallClockMs } from '../../../utils/wallClock.js';
import { createMalformedError } from './createMalformedError.js';
import { readLogRecord } from './logRecord.js';
import { TagWriter } from './TagWriter.js';

/** Context tags of the choices of a request's range. */
export const RangeKind = Object.freeze({ BY_POSITION: 3, BY_SEQUENCE_NUMBER: 6, BY_TIME: 7 });

/** Context tags of ReadRange-ACK. A request starts with the same first three. */
export const ReadRangeTag = Object.freeze({
    OBJECT: 0,
    PROPERTY: 1,
    ARRAY_INDEX: 2,
    RESULT_FLAGS: 3,
    ITEM_COUNT: 4,
    ITEM_DATA: 5,
    FIRST_SEQUENCE_NUMBER: 6,
});

/**
 * Encodes a ReadRange request for the Log_Buffer of `ref`.
 *
 * @param {{kind: number, reference: number, count: number}} range `reference` is an index, a
 *     sequence number or wall-clock ms, by `kind`. A negative `count` reads towards older records.
 */
export function encodeReadRange(ref, { kind, reference, count }) {
    const writer = new TagWriter()
        .writeObjectRef(ref, ReadRangeTag.OBJECT)
        .writeEnumerated(PropertyId.LOG_BUFFER, ReadRangeTag.PROPERTY)
        .writeOpeningTag(kind);
    if (kind === RangeKind.BY_TIME) {
        const { date, time } = splitWallClockMs(reference);
        writer.writeDate(date).writeTime(time);
    } else {
        writer.writeUnsigned(reference);
    }
    return writer.writeSigned(count).writeClosingTag(kind).toBytes();
}

/**
 * Decodes the ReadRange-ACK for a Log_Buffer. `records` are oldest first (see readLogRecord).
 * `firstSequenceNumber` is null in an empty reply, and in a reply to a read by position.
 */
export function decodeReadRangeAck(reader) {
    const ref = reader.readObjectRef(ReadRangeTag.OBJECT);
    const propertyId = reader.readEnumerated(ReadRangeTag.PROPERTY);
    if (reader.hasContextTag(ReadRangeTag.ARRAY_INDEX)) {
        reader.skipValue();
    }
    const [hasFirstItem = false, hasLastItem = false, hasMoreItems = false] = reader.readBitString(
        ReadRangeTag.RESULT_FLAGS,
    );
    const itemCount = reader.readUnsigned(ReadRangeTag.ITEM_COUNT);
    const records = reader.hasOpeningTag(ReadRangeTag.ITEM_DATA)
        ? reader.readList(readLogRecord, ReadRangeTag.ITEM_DATA)
        : [];
    if (records.length !== itemCount) {
        throw createMalformedError(
            `itemCount is ${itemCount}, but ${records.length} records follow`,
        );
    }
    const firstSequenceNumber = reader.hasContextTag(ReadRangeTag.FIRST_SEQUENCE_NUMBER)
        ? reader.readUnsigned(ReadRangeTag.FIRST_SEQUENCE_NUMBER)
        : null;
    return {
        ref,
        propertyId,
        hasFirstItem,
        hasLastItem,
        hasMoreItems,
        records,
        firstSequenceNumber,
    };
}
