import { buildSeries } from './buildSeries.js';
import { inspectSeries } from './inspectSeries.js';
import { CHANGE_OF_VALUE_LOG, createTrend, MINUTE_MS, POLLED_LOG } from './trendFixtures.js';

test('a line gives the nearest sample', () => {
    const series = buildSeries(createTrend([0, 70], [1, 71], [2, 72]), POLLED_LOG);

    expect(inspectSeries(series, 0.6 * MINUTE_MS, 0).sample.v).toBe(71);
});

test('steps give the sample in effect', () => {
    const series = buildSeries(createTrend([0, 0], [10, 1]), CHANGE_OF_VALUE_LOG);

    expect(inspectSeries(series, 9 * MINUTE_MS, 0).sample.v).toBe(0);
});

test('a time inside a gap gives the gap', () => {
    const series = buildSeries(createTrend([0, 70], [1, null], [30, 72]), POLLED_LOG);

    expect(inspectSeries(series, 10 * MINUTE_MS, 0)).toEqual({
        gap: { startMs: 0, endMs: 30 * MINUTE_MS },
    });
});

test('a spike within the tolerance is chosen before its neighbours', () => {
    const pairs = Array.from({ length: 20 }, (_, minute) => [minute, minute === 12 ? 99 : 70]);
    const series = buildSeries(createTrend(...pairs), POLLED_LOG);

    expect(inspectSeries(series, 10 * MINUTE_MS, 5 * MINUTE_MS).sample.v).toBe(99);
});
