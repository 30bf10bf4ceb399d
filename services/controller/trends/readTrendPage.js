import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { RangeKind } from '../../bacnet/codec/readRange.js';
import { readRecordSpan } from './readRecordSpan.js';
import { requestRange } from './requestRange.js';
import { addToSequenceNumber, getSequenceDistance } from './sequenceNumbers.js';

const PAGE_RECORD_COUNT = 200;
/** Pages after the first read ahead, to keep the connection's background requests in flight. */
const CONCURRENT_REQUEST_COUNT = 3;
/** Seven days at one record every 15 s are 40,320. */
const MAX_RANGE_RECORD_COUNT = 50_000;
/** Records read from before the range. The nearest may be clock changes, which have no value. */
const LOOKBACK_RECORD_COUNT = 3;
/** A read by time returns records after its reference, and timestamps count hundredths. */
const TIMESTAMP_RESOLUTION_MS = 10;

async function readNewestSequenceNumber({ connection, ref, signal }) {
    const [{ value, error }] = await connection.readProperties(
        [{ ref, propertyId: PropertyId.TOTAL_RECORD_COUNT }],
        { signal },
    );
    if (error) {
        throw error;
    }
    if (!Number.isInteger(value) || value < 0) {
        throw createMalformedError(`Total_Record_Count of ${ref} is ${value}, not an Unsigned`);
    }
    return value;
}

/**
 * Fixes the sequence numbers to read: from the newest record back to just before the range.
 * Unlike positions and timestamps, they do not move when the log wraps or the clock changes.
 */
async function locateRange(source, { startWallClockMs }) {
    const [totalRecordCount, { firstSequenceNumber, records }] = await Promise.all([
        readNewestSequenceNumber(source),
        requestRange(source, {
            kind: RangeKind.BY_TIME,
            reference: startWallClockMs - TIMESTAMP_RESOLUTION_MS,
            count: 1,
        }),
    ]);
    if (records.length === 0) {
        return {
            lastSequenceNumber: totalRecordCount,
            count: Math.min(LOOKBACK_RECORD_COUNT, totalRecordCount),
        };
    }
    // The distance is negative when the range's first record was logged between the two reads.
    const distance = Math.max(0, getSequenceDistance(firstSequenceNumber, totalRecordCount));
    if (distance >= MAX_RANGE_RECORD_COUNT) {
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `The range of ${source.ref} has ${distance + 1} records; the limit is ${MAX_RANGE_RECORD_COUNT}`,
            { details: { subject: 'records in one range', limit: MAX_RANGE_RECORD_COUNT } },
        );
    }
    return {
        lastSequenceNumber: addToSequenceNumber(firstSequenceNumber, distance),
        count: distance + 1 + LOOKBACK_RECORD_COUNT,
    };
}

async function createFirstPage(source, range) {
    const unreadSpan = await locateRange(source, range);
    return {
        unreadSpan,
        totalCount: unreadSpan.count,
        recordsPerRequest: PAGE_RECORD_COUNT,
        bufferedRecords: [],
        previousRecord: null,
    };
}

/** Reads enough to fill the page, in full requests. What is left over starts the next page. */
async function readMoreRecords(
    location,
    { startWallClockMs, endWallClockMs },
    page,
    minRequestCount,
) {
    const { unreadSpan, recordsPerRequest, bufferedRecords } = page;
    const requestCount = Math.ceil(
        (PAGE_RECORD_COUNT - bufferedRecords.length) / recordsPerRequest,
    );
    const count = Math.min(
        unreadSpan.count,
        Math.max(minRequestCount, requestCount) * recordsPerRequest,
    );
    const source = { ...location, recordsPerRequest };
    const records = await readRecordSpan(source, { ...unreadSpan, count });

    const isInRange = (record) =>
        record !== null && record.t >= startWallClockMs && record.t <= endWallClockMs;
    const oldestInRangeIndex = records.findLastIndex(isInRange);
    const earlierRecord = records
        .slice(oldestInRangeIndex + 1)
        .find((record) => record !== null && record.t < startWallClockMs);
    const knownRecord = oldestInRangeIndex === -1 ? page.previousRecord : null;
    return {
        ...page,
        unreadSpan: {
            lastSequenceNumber: addToSequenceNumber(unreadSpan.lastSequenceNumber, -count),
            count: records.length < count ? 0 : unreadSpan.count - count,
        },
        recordsPerRequest: source.recordsPerRequest,
        bufferedRecords: [...bufferedRecords, ...records.filter(isInRange)],
        previousRecord: knownRecord ?? earlierRecord ?? null,
    };
}

/** Implements `readTrend` (see createTrendCalls.js) for `{ connection, ref, signal }`. */
export async function readTrendPage(location, range, requestedPage) {
    let page = requestedPage || (await createFirstPage(location, range));
    const minRequestCount = requestedPage ? CONCURRENT_REQUEST_COUNT : 1;
    while (page.bufferedRecords.length < PAGE_RECORD_COUNT && page.unreadSpan.count > 0) {
        page = await readMoreRecords(location, range, page, minRequestCount);
    }
    const bufferedRecords = page.bufferedRecords.slice(PAGE_RECORD_COUNT);
    const pendingCount = page.unreadSpan.count + bufferedRecords.length;
    return {
        records: page.bufferedRecords.slice(0, PAGE_RECORD_COUNT).reverse(),
        previousRecord: pendingCount === 0 ? page.previousRecord : null,
        progress: pendingCount === 0 ? 1 : 1 - pendingCount / page.totalCount,
        nextPage: pendingCount === 0 ? null : { ...page, bufferedRecords },
    };
}
