import { createChartGeometry } from './createChartGeometry.js';
import { prepareTrend } from './prepareTrend.js';
import { CHANGE_OF_VALUE_LOG, createTrend, MINUTE_MS, POLLED_LOG } from './trendFixtures.js';

function createGeometry(trend, log, plotOverrides) {
    return createChartGeometry(prepareTrend(trend, log), {
        width: 400,
        height: 140,
        minValueSpan: 2,
        pointType: log.point.type,
        toDisplayValue: (value) => value,
        getMinTickSpacingPt: () => 90,
        ...plotOverrides,
    });
}

test('the line breaks at a gap', () => {
    const trend = createTrend([0, 0], [1, 30], [2, null], [3, 30], [4, 0]);

    const { linePath, gaps } = createGeometry(trend, POLLED_LOG);

    expect(linePath).toBe('M0,140L100,0M300,0L400,140');
    expect(gaps).toEqual([{ x: 100, width: 200 }]);
});

test('a binary log draws as steps between its two states', () => {
    const trend = createTrend([0, 0], [1, 1], [4, 1]);

    const { linePath, valueTicks } = createGeometry(trend, CHANGE_OF_VALUE_LOG);

    expect(linePath).toMatch(/^M0,120L100,120L100,20L400,20/);
    expect(valueTicks.map(({ value }) => value)).toEqual([0, 1]);
});

test('value ticks are round numbers in display units', () => {
    const toDisplayValue = (fahrenheit) => ((fahrenheit - 32) * 5) / 9;

    const { valueTicks } = createGeometry(createTrend([0, 51], [1, 76]), POLLED_LOG, {
        toDisplayValue,
    });

    expect(valueTicks.map(({ value }) => value)).toEqual([10, 15, 20, 25]);
});

test('a flat line has an axis around it', () => {
    const { getY, valueTicks } = createGeometry(createTrend([0, 0], [1, 0]), POLLED_LOG);

    expect(getY(0)).toBe(70);
    expect(valueTicks.length).toBeGreaterThan(1);
});

test('time ticks fall on round times, far enough apart for their labels', () => {
    const { timeTicks } = createGeometry(createTrend([0, 1], [60, 2]), POLLED_LOG);

    expect(timeTicks.map(({ wallClockMs }) => wallClockMs / MINUTE_MS)).toEqual([
        0, 15, 30, 45, 60,
    ]);
});

test('a one-record spike in 10,080 records reaches the top of the plot', () => {
    const pairs = Array.from({ length: 10_080 }, (_, minute) => [minute, minute === 5000 ? 30 : 0]);

    const { linePath } = createGeometry(createTrend(...pairs), POLLED_LOG);

    expect(linePath).toContain('L198.4,0L');
    expect(linePath.split('L').length).toBeLessThan(500);
});
