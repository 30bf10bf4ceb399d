import { prepareTrend } from './prepareTrend.js';
import { findLongestState } from './summarizeSeries.js';
import {
    CHANGE_OF_VALUE_LOG,
    createRecords,
    createTrend,
    MINUTE_MS,
    POLLED_LOG,
} from './trendFixtures.js';

function listMinutes(spans) {
    return spans.map(({ startMs, endMs }) => [startMs / MINUTE_MS, endMs / MINUTE_MS]);
}

describe('gaps', () => {
    test('a null value is a gap between the samples around it', () => {
        const trend = createTrend([0, 70], [1, 71], [2, null], [3, 72], [4, 73]);

        const { series } = prepareTrend(trend, POLLED_LOG);

        expect(listMinutes(series.segments)).toEqual([
            [0, 1],
            [3, 4],
        ]);
        expect(listMinutes(series.gaps)).toEqual([[1, 3]]);
    });

    test('a pause in a polled log is a gap', () => {
        const trend = createTrend([0, 70], [1, 71], [30, 72], [31, 73]);

        expect(listMinutes(prepareTrend(trend, POLLED_LOG).series.gaps)).toEqual([[1, 30]]);
    });

    test('records made at an earlier, longer interval stay joined', () => {
        const trend = createTrend([0, 70], [15, 71], [30, 72], [45, 73]);

        expect(prepareTrend(trend, POLLED_LOG).series.gaps).toEqual([]);
    });

    test('the time before the first record is a gap only once every page is read', () => {
        const trend = createTrend([30, 70], [31, 71]);

        const partial = prepareTrend({ ...trend, isComplete: false }, POLLED_LOG);
        const complete = prepareTrend(trend, POLLED_LOG);

        expect(partial.series.gaps).toEqual([]);
        expect(listMinutes(complete.series.gaps)).toEqual([[0, 30]]);
    });

    test('a polled log that stopped has a gap up to the end of the range', () => {
        const trend = createTrend([0, 70], [1, 71]);
        trend.range.endWallClockMs = 60 * MINUTE_MS;

        expect(listMinutes(prepareTrend(trend, POLLED_LOG).series.gaps)).toEqual([[1, 60]]);
    });

    test('a clock that was set back starts an overlapping segment, with no gap', () => {
        const trend = createTrend([0, 70], [1, 70], [2, 70], [1, 60], [2, 60], [3, 60]);

        const { series } = prepareTrend(trend, POLLED_LOG);

        expect(listMinutes(series.segments)).toEqual([
            [0, 2],
            [1, 3],
        ]);
        expect(series.gaps).toEqual([]);
    });
});

describe('a change-of-value log', () => {
    test('holds the record before the range, and its last record until the end', () => {
        const trend = createTrend([45, 1]);
        trend.previousRecord = createRecords([-500, 0])[0];
        trend.range.endWallClockMs = 60 * MINUTE_MS;

        const { series, summary } = prepareTrend(trend, CHANGE_OF_VALUE_LOG);

        expect(listMinutes(series.segments)).toEqual([[0, 60]]);
        expect(summary).toMatchObject({ average: 0.25, recordCount: 1 });
    });

    test('holds its value until logging stops', () => {
        const trend = createTrend([0, 1], [20, null], [50, 0]);

        const { series } = prepareTrend(trend, CHANGE_OF_VALUE_LOG);

        expect(listMinutes(series.gaps)).toEqual([[20, 50]]);
    });

    test('does not hold its last value while it is disabled', () => {
        const trend = createTrend([0, 1], [20, 0]);
        trend.range.endWallClockMs = 60 * MINUTE_MS;

        const { series } = prepareTrend(trend, { ...CHANGE_OF_VALUE_LOG, isEnabled: false });

        expect(listMinutes(series.gaps)).toEqual([[20, 60]]);
    });

    test('reports the state that it held longest', () => {
        const trend = createTrend([0, 2], [10, 3], [70, 2], [80, 1]);

        const { series } = prepareTrend(trend, CHANGE_OF_VALUE_LOG);

        expect(findLongestState(series)).toEqual({ value: 3, share: 0.75 });
    });
});

describe('summary', () => {
    test('names the records that hold the minimum and the maximum', () => {
        const { summary } = prepareTrend(createTrend([0, 70], [1, -4], [2, 95]), POLLED_LOG);

        expect(summary.minimum).toMatchObject({ t: MINUTE_MS, v: -4 });
        expect(summary.maximum).toMatchObject({ t: 2 * MINUTE_MS, v: 95 });
    });

    test('weights the average by time, not by record', () => {
        const trend = createTrend([0, 10], [1, 10], [2, 10], [10, 20]);

        const { summary } = prepareTrend(trend, { ...POLLED_LOG, intervalMs: null });

        expect(summary.average).toBe((10 * 2 + 15 * 8) / 10);
    });

    test('leaves gaps out of the average', () => {
        const trend = createTrend([0, 10], [1, 10], [2, null], [50, 30], [53, 30]);

        expect(prepareTrend(trend, POLLED_LOG).summary.average).toBe(25);
    });

    test('of one sample is that sample', () => {
        expect(prepareTrend(createTrend([5, 72]), POLLED_LOG).summary.average).toBe(72);
    });

    test('is null when no record has a value', () => {
        expect(prepareTrend(createTrend([5, null]), POLLED_LOG).summary).toBeNull();
    });
});
