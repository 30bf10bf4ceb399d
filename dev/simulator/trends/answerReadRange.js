import { PropertyId } from '../../../constants/bacnetProperties.js';
import { RangeKind, ReadRangeTag } from '../../../services/bacnet/codec/readRange.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { toWallClockMs } from '../../../utils/wallClock.js';
import { assertEndOfRequest, createErrorReply, createRejectReply } from '../refusals.js';
import { writeLogRecord } from './writeLogRecord.js';

/** The longest encoding of a ReadRange-ACK without its records. */
const ACK_OVERHEAD_BYTES = 20;
/** The standard's INTEGER16. */
const MAX_COUNT = 32_767;

function readRequestedRange(reader) {
    if (reader.isAtEnd()) {
        return { kind: RangeKind.BY_POSITION, reference: 1, count: MAX_COUNT };
    }
    const kind = reader.tagNumber;
    if (!Object.values(RangeKind).includes(kind)) {
        throw createRejectReply('invalid-tag');
    }
    reader.readOpeningTag(kind);
    const reference =
        kind === RangeKind.BY_TIME
            ? toWallClockMs(reader.readDate(), reader.readTime())
            : reader.readUnsigned();
    const count = reader.readSigned();
    reader.readClosingTag(kind);
    if (reference === null || count === 0 || Math.abs(count) > MAX_COUNT) {
        throw createRejectReply('parameter-out-of-range');
    }
    return { kind, reference, count };
}

function findReferenceIndex(buffer, { kind, reference, count }) {
    if (kind === RangeKind.BY_POSITION) {
        return reference - 1;
    }
    if (kind === RangeKind.BY_SEQUENCE_NUMBER) {
        return reference === 0 ? -1 : buffer.getIndex(reference);
    }
    return count > 0
        ? buffer.records.findIndex((record) => record.wallClockMs > reference)
        : buffer.records.findLastIndex((record) => record.wallClockMs < reference);
}

/** Indexes of the matching records, ascending. A reference that is not in the log matches none. */
function listMatchingIndexes(buffer, range) {
    const referenceIndex = findReferenceIndex(buffer, range);
    if (referenceIndex < 0 || referenceIndex >= buffer.records.length) {
        return [];
    }
    const start = range.count > 0 ? referenceIndex : Math.max(0, referenceIndex + range.count + 1);
    const end = Math.min(buffer.records.length, referenceIndex + Math.max(1, range.count));
    return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Encodes records in the order of `indexes`, until the reply is full. */
function encodeFittingRecords(buffer, indexes, maxLength, options) {
    const items = [];
    let length = ACK_OVERHEAD_BYTES;
    for (const index of indexes.slice(0, options.maxRecordsPerReply)) {
        const record = buffer.records[index];
        const statusFlags = options.omitsStatusFlags ? undefined : record.statusFlags;
        const bytes = writeLogRecord(new TagWriter(), { ...record, statusFlags }).toBytes();
        length += bytes.length;
        if (length > maxLength) {
            break;
        }
        items.push({ index, bytes });
    }
    return items.sort((first, second) => first.index - second.index);
}

function findLogBuffer(device, logsByRef, ref, propertyId) {
    if (device.getObject(ref) === undefined) {
        throw createErrorReply('object', 'unknown-object');
    }
    if (!logsByRef.has(ref) || propertyId !== PropertyId.LOG_BUFFER) {
        throw createErrorReply('services', 'property-is-not-a-list');
    }
    return logsByRef.get(ref).getBuffer();
}

/** The device side of ReadRange, for the Log_Buffer of the logs in `logsByRef`. */
export function answerReadRange({ device, logsByRef, options }, { reader, maxUnsegmentedLength }) {
    const ref = reader.readObjectRef(ReadRangeTag.OBJECT);
    const propertyId = reader.readEnumerated(ReadRangeTag.PROPERTY);
    const range = readRequestedRange(reader);
    assertEndOfRequest(reader);
    if (options.readsOnlyByPosition && range.kind !== RangeKind.BY_POSITION) {
        throw createRejectReply('invalid-tag');
    }
    const buffer = findLogBuffer(device, logsByRef, ref, propertyId);

    const indexes = listMatchingIndexes(buffer, range);
    if (range.count < 0 && !options.keepsOldestOfLongRange) {
        indexes.reverse();
    }
    const maxLength = options.returnsWholeRange ? Infinity : maxUnsegmentedLength;
    const items = encodeFittingRecords(buffer, indexes, maxLength, options);
    const resultFlags = [
        items.some(({ index }) => index === 0),
        items.some(({ index }) => index === buffer.records.length - 1),
        items.length < indexes.length,
    ];

    const writer = new TagWriter()
        .writeObjectRef(ref, ReadRangeTag.OBJECT)
        .writeEnumerated(propertyId, ReadRangeTag.PROPERTY)
        .writeBitString(resultFlags, ReadRangeTag.RESULT_FLAGS)
        .writeUnsigned(items.length, ReadRangeTag.ITEM_COUNT)
        .writeOpeningTag(ReadRangeTag.ITEM_DATA);
    items.forEach(({ bytes }) => writer.writeRawBytes(bytes));
    writer.writeClosingTag(ReadRangeTag.ITEM_DATA);
    if (items.length > 0 && range.kind !== RangeKind.BY_POSITION) {
        writer.writeUnsigned(
            buffer.getSequenceNumber(items[0].index),
            ReadRangeTag.FIRST_SEQUENCE_NUMBER,
        );
    }
    return writer.toBytes();
}
