/** Calls visit(value, durationMs) for each interval of the line, with the line's mean over it. */
function forEachInterval({ segments, isStepped }, visit) {
    for (const { samples, endMs } of segments) {
        const lastIndex = samples.length - 1;
        for (let index = 0; index < lastIndex; index++) {
            const sample = samples[index];
            const nextSample = samples[index + 1];
            visit(isStepped ? sample.v : (sample.v + nextSample.v) / 2, nextSample.t - sample.t);
        }
        visit(samples[lastIndex].v, endMs - samples[lastIndex].t);
    }
}

/**
 * Minimum and maximum (the samples; the latest wins a tie) and the time-weighted average, which
 * leaves gaps out. Samples that span no time have their plain mean. Null without samples.
 */
export function summarizeSeries(series) {
    if (series.segments.length === 0) {
        return null;
    }
    let minimum = series.segments[0].samples[0];
    let maximum = minimum;
    let sampleCount = 0;
    let valueSum = 0;
    for (const { samples } of series.segments) {
        sampleCount += samples.length;
        for (const sample of samples) {
            minimum = sample.v <= minimum.v ? sample : minimum;
            maximum = sample.v >= maximum.v ? sample : maximum;
            valueSum += sample.v;
        }
    }
    let weightedSum = 0;
    let totalDurationMs = 0;
    forEachInterval(series, (value, durationMs) => {
        weightedSum += value * durationMs;
        totalDurationMs += durationMs;
    });
    return {
        minimum,
        maximum,
        average: totalDurationMs > 0 ? weightedSum / totalDurationMs : valueSum / sampleCount,
        recordCount: sampleCount - (series.segments[0].samples[0].isHeldValue ? 1 : 0),
    };
}

/** The state that a stepped series held longest, and its share (0-1) of the logged time. */
export function findLongestState(series) {
    const durationMsByValue = new Map();
    let totalDurationMs = 0;
    forEachInterval(series, (value, durationMs) => {
        durationMsByValue.set(value, (durationMsByValue.get(value) ?? 0) + durationMs);
        totalDurationMs += durationMs;
    });
    const [value, durationMs] = [...durationMsByValue].reduce((longest, entry) =>
        entry[1] > longest[1] ? entry : longest,
    );
    return { value, share: totalDurationMs > 0 ? durationMs / totalDurationMs : 1 };
}
