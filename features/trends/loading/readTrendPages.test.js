import { connectToTrendLog, LOG_REF } from '../../../dev/simulator/trends/connectToTrendLog.js';
import { createRange } from '../trendRanges.js';
import { readPreviews } from './readPreviews.js';
import { readNewestRecords } from './readTrendPages.js';

const MINUTE_MS = 60_000;

let site;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 8) }));
afterEach(() => {
    site.stop();
    jest.useRealTimers();
});

function getLastMinutes(minuteCount) {
    return createRange(site.device.getWallClockMs(), minuteCount * MINUTE_MS);
}

function readLastMinutes(minuteCount, trend) {
    return readNewestRecords(
        { client: site.client, ref: LOG_REF },
        trend,
        getLastMinutes(minuteCount),
    );
}

function readDayPreviews(refs, previews = {}) {
    return readPreviews(site.client, {
        refs,
        previews,
        range: getLastMinutes(1440),
        onProgress: () => {},
    });
}

test('an update appends the new records and drops those that left the range', async () => {
    site = await connectToTrendLog({ recordCount: 10 });
    const trend = await readLastMinutes(3);
    jest.advanceTimersByTime(2 * MINUTE_MS);

    const { records, previousRecord } = await readLastMinutes(3, trend);

    expect(records.map(({ v }) => v)).toEqual([8, 9, 72, 72]);
    expect(previousRecord.v).toBe(7);
});

test('an update does not read the old records again', async () => {
    site = await connectToTrendLog({ recordCount: 190 });
    const trend = await readLastMinutes(600);
    const requestCount = site.countRangeRequests();
    jest.advanceTimersByTime(MINUTE_MS);

    await readLastMinutes(600, trend);

    expect(site.countRangeRequests() - requestCount).toBe(2);
});

test('an update starts again when the log no longer holds the last record read', async () => {
    site = await connectToTrendLog({ recordCount: 3, definition: { bufferSize: 3 } });
    const trend = await readLastMinutes(60);
    jest.advanceTimersByTime(10 * MINUTE_MS);

    const { records } = await readLastMinutes(60, trend);

    expect(records.map(({ sequenceNumber }) => sequenceNumber)).toEqual([11, 12, 13]);
});

test('a log that cannot be read does not stop the previews of the others', async () => {
    site = await connectToTrendLog({ recordCount: 500 });

    const previews = await readDayPreviews(['trend-log:9', LOG_REF]);

    expect(previews['trend-log:9'].error.details.reason).toBe('unknown-object');
    expect(previews[LOG_REF].trend.records).toHaveLength(500);
});

test('a row that scrolls back into view is not read again at once', async () => {
    site = await connectToTrendLog({ recordCount: 500 });
    const previews = await readDayPreviews([LOG_REF]);
    const requestCount = site.countRangeRequests();

    await readDayPreviews([LOG_REF], previews);

    expect(site.countRangeRequests()).toBe(requestCount);
});
