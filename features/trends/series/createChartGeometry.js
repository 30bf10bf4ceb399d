import { scaleLinear } from 'd3-scale';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createSeriesPaths } from './createSeriesPaths.js';

const TIME_TICK_STEPS_MS = [
    ...[1, 2, 5, 10, 15, 20, 30].map((minutes) => minutes * millisecondsInMinute),
    ...[1, 2, 3, 4, 6, 8, 24, 48, 72].map((hours) => hours * millisecondsInHour),
];
const VALUE_TICK_SPACING_PT = 72;
const MIN_VALUE_TICK_COUNT = 3;
const MAX_STATE_TICK_COUNT = 8;
/** Room above the highest state and below the lowest, in states. */
const STATE_MARGIN = 0.2;

/** Ticks at round times, as close together as `getMinSpacingPt(stepMs)` allows. */
function createTimeAxis({ startWallClockMs, endWallClockMs }, msPerPt, getMinSpacingPt) {
    const stepMs =
        TIME_TICK_STEPS_MS.find((step) => step / msPerPt >= getMinSpacingPt(step)) ??
        TIME_TICK_STEPS_MS[TIME_TICK_STEPS_MS.length - 1];
    const ticksMs = [];
    const firstTickMs = Math.ceil(startWallClockMs / stepMs) * stepMs;
    for (let tickMs = firstTickMs; tickMs <= endWallClockMs; tickMs += stepMs) {
        ticksMs.push(tickMs);
    }
    return { stepMs, ticksMs };
}

/** The axis spans at least `minValueSpan`, so that a steady value does not look like a swing. */
function createAnalogAxis(lowValue, highValue, { height, minValueSpan }) {
    const margin = Math.max(0, minValueSpan - (highValue - lowValue)) / 2;
    const tickCount = Math.max(MIN_VALUE_TICK_COUNT, Math.floor(height / VALUE_TICK_SPACING_PT));
    const scale = scaleLinear([lowValue - margin, highValue + margin], [height, 0]).nice(tickCount);
    return { scale, ticks: scale.ticks(tickCount) };
}

function createStateAxis(lowValue, highValue, height) {
    const scale = scaleLinear([lowValue - STATE_MARGIN, highValue + STATE_MARGIN], [height, 0]);
    const tickCount = Math.min(highValue - lowValue + 1, MAX_STATE_TICK_COUNT);
    return { scale, ticks: scale.ticks(tickCount).filter(Number.isInteger) };
}

function createValueAxis({ minimum, maximum }, plot) {
    const { pointType, toDisplayValue, height } = plot;
    if (pointType === 'analog') {
        return createAnalogAxis(toDisplayValue(minimum.v), toDisplayValue(maximum.v), plot);
    }
    return pointType === 'binary'
        ? createStateAxis(Math.min(0, minimum.v), Math.max(1, maximum.v), height)
        : createStateAxis(minimum.v, maximum.v, height);
}

/** The values of the chart's value ticks, whose labels decide how much width is left for the plot. */
export function listValueTicks(summary, plot) {
    return createValueAxis(summary, plot).ticks;
}

function createTimeProjection({ startWallClockMs, endWallClockMs }, width) {
    const msPerPt = (endWallClockMs - startWallClockMs) / width;
    return {
        msPerPt,
        getX: (wallClockMs) => (wallClockMs - startWallClockMs) / msPerPt,
        getWallClockMs: (x) => startWallClockMs + x * msPerPt,
    };
}

/**
 * Everything that the chart draws, in points from the plot's top left corner. `getY` takes a value
 * in the controller's units; value ticks are round numbers in display units.
 *
 * @param {{series: object, summary: object, range: object}} trend With at least one sample.
 * @param {{width: number, height: number, pointType: string, toDisplayValue: Function,
 *     minValueSpan: number, getMinTickSpacingPt: Function}} plot
 */
export function createChartGeometry({ series, summary, range }, plot) {
    const projection = createTimeProjection(range, plot.width);
    const { getX, msPerPt } = projection;
    const { scale, ticks } = createValueAxis(summary, plot);
    const getY = (value) => scale(plot.toDisplayValue(value));
    const { stepMs, ticksMs } = createTimeAxis(range, msPerPt, plot.getMinTickSpacingPt);
    return {
        ...projection,
        ...createSeriesPaths(series, { getX, getY, msPerPt, baselineY: plot.height }),
        getY,
        gaps: series.gaps.map(({ startMs, endMs }) => ({
            x: getX(startMs),
            width: getX(endMs) - getX(startMs),
        })),
        valueTicks: ticks.map((value) => ({ value, y: scale(value) })),
        timeTicks: ticksMs.map((wallClockMs) => ({ wallClockMs, x: getX(wallClockMs) })),
        timeTickStepMs: stepMs,
    };
}

/** The line of a series that fills a small box without axes. A flat line is centred. */
export function createSparklinePath({ series, summary, range }, { width, height }) {
    const getY = scaleLinear([summary.minimum.v, summary.maximum.v], [height, 0]);
    const projection = { ...createTimeProjection(range, width), getY, baselineY: height };
    return createSeriesPaths(series, projection).linePath;
}
