/*
 * A trend is what has been read of one log:
 * `{ range, records, previousRecord, nextPage, progress, isComplete }`, with records oldest first.
 * `source` is `{ client, ref, signal }`. No function changes the trend that it is given.
 */

/** Reads the page before the trend's oldest record. */
export async function readOlderRecords({ client, ref, signal }, trend) {
    const page = await client.readTrend(ref, trend.range, trend.nextPage, { signal });
    return {
        ...page,
        range: trend.range,
        records: [...page.records, ...trend.records],
        previousRecord: trend.previousRecord ?? page.previousRecord,
        isComplete: page.nextPage === null,
    };
}

function readFirstPage(source, range) {
    return readOlderRecords(source, { range, records: [], nextPage: null });
}

function moveToRange(trend, newRecords, range) {
    const records = [...trend.records, ...newRecords];
    const isExpired = ({ t }) => t < range.startWallClockMs;
    return {
        ...trend,
        range,
        records: records.filter((record) => !isExpired(record)),
        previousRecord: records.findLast(isExpired) ?? trend.previousRecord,
    };
}

/**
 * Reads the newest records of `range`. With a `trend` that was read earlier, reads only what has
 * been logged since. Starts again from the first page if the two cannot be joined.
 */
export async function readNewestRecords(source, trend, range) {
    const lastRecord = trend?.records[trend.records.length - 1];
    if (lastRecord === undefined) {
        return readFirstPage(source, range);
    }
    const { records } = await readFirstPage(source, { ...range, startWallClockMs: lastRecord.t });
    const lastIndex = records.findIndex(
        ({ sequenceNumber, t }) =>
            sequenceNumber === lastRecord.sequenceNumber && t === lastRecord.t,
    );
    return lastIndex === -1
        ? readFirstPage(source, range)
        : moveToRange(trend, records.slice(lastIndex + 1), range);
}
