import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import {
    connectToTrendLog,
    createCountingHistory,
    LOG_REF,
    POINT_REF,
} from '../../../dev/simulator/trends/connectToTrendLog.js';
import { createSample } from '../../../dev/simulator/trends/createTrendLog.js';
import { LogDatumKind } from '../../bacnet/codec/logRecord.js';

const MINUTE_MS = 60_000;
const WEEK_MINUTES = 10_080;
const FIELD_DEVICE = { maxApduLength: 480, segmentation: 'none' };

let connection;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 8) }));
afterEach(() => {
    connection.stop();
    jest.useRealTimers();
});

function getLastMinutes(minuteCount) {
    const endWallClockMs = connection.device.getWallClockMs();
    return { startWallClockMs: endWallClockMs - minuteCount * MINUTE_MS, endWallClockMs };
}

async function readPages(range, onPage = () => {}) {
    const pages = [];
    do {
        pages.push(await connection.client.readTrend(LOG_REF, range, pages.at(-1)?.nextPage));
        onPage();
    } while (pages.at(-1).nextPage);
    return pages;
}

async function readRecords(range = getLastMinutes(WEEK_MINUTES), onPage) {
    return (await readPages(range, onPage)).reverse().flatMap(({ records }) => records);
}

async function readValues(range, onPage) {
    return (await readRecords(range, onPage)).map(({ v }) => v);
}

function listIntegers(first, last) {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('pages', () => {
    test('hold 200 records each, newest page first', async () => {
        connection = await connectToTrendLog({ recordCount: 450 });

        const pages = await readPages(getLastMinutes(WEEK_MINUTES));

        expect(pages.map(({ records }) => records.map(({ v }) => v))).toEqual([
            listIntegers(250, 449),
            listIntegers(50, 249),
            listIntegers(0, 49),
        ]);
    });

    test('include both ends of the range, and name the record before it', async () => {
        connection = await connectToTrendLog({ recordCount: 100 });

        const [page] = await readPages(getLastMinutes(60));

        expect(page.records.map(({ v }) => v)).toEqual(listIntegers(39, 99));
        expect(page.previousRecord.v).toBe(38);
    });

    test('an empty log has one empty page', async () => {
        connection = await connectToTrendLog();

        expect(await readPages(getLastMinutes(60))).toEqual([
            { records: [], previousRecord: null, progress: 1, nextPage: null },
        ]);
    });

    test('a range after the last record is empty, and names that record', async () => {
        const createHistory = (nowMs) => createCountingHistory(5, nowMs - 90 * MINUTE_MS);
        connection = await connectToTrendLog({ definition: { createHistory } });

        expect(await readPages(getLastMinutes(60))).toMatchObject([
            { records: [], previousRecord: { v: 4 } },
        ]);
    });

    test('a range of more than 50,000 records is refused after one ReadRange', async () => {
        connection = await connectToTrendLog({
            recordCount: 50_001,
            definition: { bufferSize: 60_000 },
        });

        await expect(readPages(getLastMinutes(60_000))).rejects.toMatchObject({
            code: ErrorCode.LIMIT_EXCEEDED,
        });
        expect(connection.countRangeRequests()).toBe(1);
    });

    test('a device without ReadRange gives its reason', async () => {
        connection = await connectToTrendLog({ recordCount: 5 });
        connection.device.removeService(ConfirmedService.READ_RANGE);

        await expect(readValues()).rejects.toMatchObject({
            details: { reason: 'unrecognized-service' },
        });
    });
});

describe('a device that returns fewer records than requested', () => {
    test.each([
        ['fills an APDU of 1476 bytes', {}, {}, 66],
        ['omits status flags', {}, { omitsStatusFlags: true }, 76],
        ['fills an APDU of 480 bytes', FIELD_DEVICE, {}, 20],
        ['has a limit of its own', {}, { maxRecordsPerReply: 21 }, 21],
        ['keeps the oldest records of a long range', {}, { keepsOldestOfLongRange: true }, 66],
        ['aborts a long reply', FIELD_DEVICE, { returnsWholeRange: true }, 20],
        ['segments a long reply', {}, { returnsWholeRange: true }, 200],
    ])(
        'and %s is read whole, in few requests',
        async (_, deviceOptions, rangeOptions, recordsPerReply) => {
            connection = await connectToTrendLog({
                recordCount: 2000,
                deviceOptions,
                rangeOptions,
            });

            expect(await readValues()).toEqual(listIntegers(0, 1999));
            expect(connection.countRangeRequests()).toBeLessThanOrEqual(
                Math.ceil(2000 / recordsPerReply) + 3,
            );
        },
    );

    test('gives the first page of seven days after five requests', async () => {
        connection = await connectToTrendLog({ recordCount: WEEK_MINUTES });

        const { records } = await connection.client.readTrend(
            LOG_REF,
            getLastMinutes(WEEK_MINUTES),
        );

        expect(records).toHaveLength(200);
        expect(connection.countRangeRequests()).toBe(5);
    });
});

describe('wrapping', () => {
    test.each([1, 37, 150, 450])(
        '%i new records a page lose nothing that is still held',
        async (appendedCount) => {
            connection = await connectToTrendLog({
                recordCount: 1000,
                definition: { bufferSize: 1000 },
            });
            let oldestHeldValue;

            const values = await readValues(undefined, () => {
                oldestHeldValue = connection.buffer.records[0].value;
                listIntegers(1, appendedCount).forEach(() =>
                    connection.buffer.appendRecord(
                        createSample(POINT_REF, connection.device.getWallClockMs(), 5000),
                    ),
                );
            });

            expect(values).toEqual(listIntegers(values[0], 999));
            expect(values[0]).toBeLessThanOrEqual(oldestHeldValue);
        },
    );

    test('sequence numbers continue from 2^32 - 1 to 1', async () => {
        connection = await connectToTrendLog({
            recordCount: 500,
            definition: { firstSequenceNumber: 2 ** 32 - 230 },
        });

        const records = await readRecords();

        expect(records.map(({ v }) => v)).toEqual(listIntegers(0, 499));
        expect(records.slice(229, 231).map(({ sequenceNumber }) => sequenceNumber)).toEqual([
            2 ** 32 - 1,
            1,
        ]);
    });
});

describe('records that are not samples', () => {
    function connectWithMiddleRecord(record) {
        const createHistory = (nowMs) =>
            createCountingHistory(5, nowMs).map((sample, index) =>
                index === 2 ? { wallClockMs: sample.wallClockMs, ...record } : sample,
            );
        return connectToTrendLog({ definition: { createHistory } });
    }

    test('a log status is a gap, and later records are kept', async () => {
        connection = await connectWithMiddleRecord({
            kind: LogDatumKind.LOG_STATUS,
            value: ['buffer-purged'],
        });

        expect(await readValues()).toEqual([0, 1, null, 3, 4]);
    });

    test('a clock change just before the range does not hide the record before it', async () => {
        connection = await connectWithMiddleRecord({ kind: LogDatumKind.TIME_CHANGE, value: 2 });

        const [page] = await readPages(getLastMinutes(1));

        expect(page.previousRecord.v).toBe(1);
    });

    test('a clock change is left out', async () => {
        connection = await connectWithMiddleRecord({
            kind: LogDatumKind.TIME_CHANGE,
            value: -3600,
        });

        expect(await readValues()).toEqual([0, 1, 3, 4]);
    });
});

describe("the controller's clock", () => {
    test("keeps its own times when it is years off, in the phone's daylight-saving gap", async () => {
        const wallClockMs = Date.UTC(2024, 2, 10, 2, 30);
        const deviceOptions = { clockOffsetMs: wallClockMs - Date.UTC(2027, 0, 11, 8) };
        connection = await connectToTrendLog({ recordCount: 5, deviceOptions });

        expect((await readRecords()).at(-1).t).toBe(wallClockMs);
    });

    test('set back by an hour, gives both copies of that hour in logging order', async () => {
        connection = await connectToTrendLog({ recordCount: 300 });
        connection.device.setOptions({ clockOffsetMs: -60 * MINUTE_MS });
        jest.advanceTimersByTime(1000);
        connection.device.runDueTicks();
        jest.advanceTimersByTime(70 * MINUTE_MS);

        expect(await readValues()).toEqual([...listIntegers(0, 299), ...Array(70).fill(72)]);
    });

    test('reset to another year for a while, does not hide the records before that', async () => {
        const createHistory = (nowMs) =>
            createCountingHistory(900, nowMs).map((sample, index) =>
                index >= 100 && index < 800
                    ? { ...sample, wallClockMs: Date.UTC(2000, 0, 1, 0, index) }
                    : sample,
            );
        connection = await connectToTrendLog({ definition: { createHistory } });

        expect(await readValues()).toEqual([...listIntegers(0, 99), ...listIntegers(800, 899)]);
    });
});

test('every record arrives once over a network that loses a tenth of the datagrams', async () => {
    connection = await connectToTrendLog({ recordCount: 1000, definition: { isEnabled: false } });
    connection.network.setConditions({ latencyMs: 20, lossRate: 0.1 });

    const values = readValues();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(await values).toEqual(listIntegers(0, 999));
});

test.each([30, 700, WEEK_MINUTES])(
    'reads the last %i minutes by position from a log without sequence numbers',
    async (minuteCount) => {
        connection = await connectToTrendLog({
            recordCount: 1000,
            deviceOptions: FIELD_DEVICE,
            rangeOptions: { readsOnlyByPosition: true },
        });

        expect(await readValues(getLastMinutes(minuteCount))).toEqual(
            listIntegers(Math.max(0, 999 - minuteCount), 999),
        );
    },
);
