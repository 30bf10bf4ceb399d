import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { hasDeviceReason } from '../../bacnet/codec/deviceErrors.js';
import { RangeKind } from '../../bacnet/codec/readRange.js';
import { requestRange } from './requestRange.js';
import { addToSequenceNumber, getSequenceDistance } from './sequenceNumbers.js';
import { toTrendRecord } from './toTrendRecord.js';

/** A Real sample with status flags, and everything in a reply besides its records. */
const TYPICAL_RECORD_LENGTH_BYTES = 22;
const REPLY_OVERHEAD_BYTES = 26;
const REPLY_TOO_LONG_REASONS = [
    'segmentation-not-supported',
    'buffer-overflow',
    'apdu-too-long',
    'abort-apdu-too-long',
];

/** Splits a span, newest first. No part crosses sequence number 1, where devices disagree. */
function splitSpan({ lastSequenceNumber, count }, recordsPerRequest) {
    const spans = [];
    for (let offset = 0; offset < count;) {
        const last = addToSequenceNumber(lastSequenceNumber, -offset);
        const partCount = Math.min(recordsPerRequest, count - offset, last);
        spans.push({ lastSequenceNumber: last, count: partCount });
        offset += partCount;
    }
    return spans;
}

function getCountAfterAbort(connection, count) {
    const fittingCount = Math.floor(
        (connection.maxUnsegmentedReplyLength - REPLY_OVERHEAD_BYTES) / TYPICAL_RECORD_LENGTH_BYTES,
    );
    return Math.max(1, count > fittingCount ? fittingCount : Math.floor(count / 2));
}

/**
 * Requests a span by its newest record, with a negative count. If the device has overwritten that
 * record meanwhile, it has overwritten the whole span, so an empty reply loses nothing it holds.
 * Returns null when the device refuses a reply of that length.
 */
async function requestSpan(source, { lastSequenceNumber, count }) {
    try {
        if (source.isByPosition) {
            // Forwards, because nothing else says where a shortened reply starts.
            const reference = lastSequenceNumber - count + 1;
            const range = { kind: RangeKind.BY_POSITION, reference, count };
            return { ...(await requestRange(source, range)), firstSequenceNumber: reference };
        }
        return await requestRange(source, {
            kind: RangeKind.BY_SEQUENCE_NUMBER,
            reference: lastSequenceNumber,
            count: -count,
        });
    } catch (error) {
        if (count > 1 && hasDeviceReason(error, ...REPLY_TOO_LONG_REASONS)) {
            return null;
        }
        throw error;
    }
}

/** Returns the parts of `span` that a reply left out. Devices cut either end of a long span. */
function findMissingSpans(span, { firstSequenceNumber, records, hasFirstItem }) {
    const newerCount =
        getSequenceDistance(firstSequenceNumber, span.lastSequenceNumber) + 1 - records.length;
    const olderCount = span.count - records.length - newerCount;
    if (firstSequenceNumber === null || newerCount < 0 || olderCount < 0) {
        throw createMalformedError(
            `ReadRange of ${span.count} records up to ${span.lastSequenceNumber} returned ` +
                `${records.length} from ${firstSequenceNumber}`,
        );
    }
    return {
        newerSpan: { lastSequenceNumber: span.lastSequenceNumber, count: newerCount },
        olderSpan: {
            lastSequenceNumber: addToSequenceNumber(firstSequenceNumber, -1),
            count: hasFirstItem ? 0 : olderCount,
        },
    };
}

async function readPart(source, span) {
    const reply = await requestSpan(source, span);
    if (reply === null) {
        const count = getCountAfterAbort(source.connection, span.count);
        source.recordsPerRequest = Math.min(source.recordsPerRequest, count);
        return readRecordSpan(source, span);
    }
    if (reply.records.length === 0) {
        return [];
    }
    const { newerSpan, olderSpan } = findMissingSpans(span, reply);
    if (newerSpan.count + olderSpan.count > 0) {
        source.recordsPerRequest = Math.min(source.recordsPerRequest, reply.records.length);
    }
    const records = reply.records.map((record, index) =>
        toTrendRecord(record, addToSequenceNumber(reply.firstSequenceNumber, index)),
    );
    const [newerRecords, olderRecords] = await Promise.all([
        readRecordSpan(source, newerSpan),
        readRecordSpan(source, olderSpan),
    ]);
    return [...newerRecords, ...records.reverse(), ...olderRecords];
}

/**
 * Reads the `count` records up to `lastSequenceNumber`, queueing all the requests at once.
 *
 * @param {{connection: object, ref: string, signal?: AbortSignal, recordsPerRequest: number}} source
 *     `recordsPerRequest` is lowered when a reply shows that the device returns fewer. With
 *     `source.isByPosition`, positions in the log stand in for sequence numbers.
 * @param {{lastSequenceNumber: number, count: number}} span
 * @returns {Promise<Array<?object>>} Results of toTrendRecord, newest first. There are fewer than `count`
 *     when the device no longer holds the oldest.
 */
export async function readRecordSpan(source, span) {
    const parts = splitSpan(span, source.recordsPerRequest);
    return (await Promise.all(parts.map((part) => readPart(source, part)))).flat();
}
