import { buildSeries } from './buildSeries.js';
import { summarizeSeries } from './summarizeSeries.js';

/** The part of a chart's data that does not depend on its size. `summary` is null without samples. */
export function prepareTrend(trend, log) {
    const series = buildSeries(trend, log);
    return { series, summary: summarizeSeries(series), range: trend.range };
}
