import { locateRange } from './locateRange.js';
import { readRecordSpan } from './readRecordSpan.js';
import { addToSequenceNumber } from './sequenceNumbers.js';

const PAGE_RECORD_COUNT = 200;
/** Pages after the first read ahead, to keep the connection's background requests in flight. */
const CONCURRENT_REQUEST_COUNT = 3;

async function createFirstPage(source, range) {
    const { span, isByPosition } = await locateRange(source, range);
    return {
        unreadSpan: span,
        isByPosition,
        totalCount: span.count,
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
    const { unreadSpan, recordsPerRequest, isByPosition, bufferedRecords } = page;
    const requestCount = Math.ceil(
        (PAGE_RECORD_COUNT - bufferedRecords.length) / recordsPerRequest,
    );
    const count = Math.min(
        unreadSpan.count,
        Math.max(minRequestCount, requestCount) * recordsPerRequest,
    );
    const source = { ...location, recordsPerRequest, isByPosition };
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
