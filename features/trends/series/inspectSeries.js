function findLastIndexAtOrBefore(samples, wallClockMs) {
    let lowIndex = 0;
    let highIndex = samples.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
        if (samples[middleIndex].t <= wallClockMs) {
            lowIndex = middleIndex;
        } else {
            highIndex = middleIndex - 1;
        }
    }
    return lowIndex;
}

function findNearestSegment(segments, wallClockMs) {
    const getDistanceMs = ({ startMs, endMs }) =>
        Math.max(0, startMs - wallClockMs, wallClockMs - endMs);
    return segments.reduce((nearest, segment) =>
        getDistanceMs(segment) <= getDistanceMs(nearest) ? segment : nearest,
    );
}

/** The sample within `toleranceMs` of samples[index] that stands out most from the two ends. */
function findSpike(samples, index, toleranceMs) {
    const firstIndex = findLastIndexAtOrBefore(samples, samples[index].t - toleranceMs);
    const lastIndex = findLastIndexAtOrBefore(samples, samples[index].t + toleranceMs);
    const lowValue = Math.min(samples[firstIndex].v, samples[lastIndex].v);
    const highValue = Math.max(samples[firstIndex].v, samples[lastIndex].v);
    const getExcess = ({ v }) => Math.max(0, lowValue - v, v - highValue);
    return samples
        .slice(firstIndex + 1, lastIndex + 1)
        .reduce(
            (spike, sample) => (getExcess(sample) > getExcess(spike) ? sample : spike),
            samples[index],
        );
}

/**
 * What the series shows at a time: `{ gap }` inside a gap, otherwise `{ sample }`. That is the
 * sample in effect on a stepped series, and the nearest one on a line. A finger covers many
 * records of a long range, so a spike within `toleranceMs` is chosen before its neighbours.
 */
export function inspectSeries({ segments, gaps, isStepped }, wallClockMs, toleranceMs) {
    const gap = gaps.find(
        ({ startMs, endMs }) =>
            wallClockMs > startMs + toleranceMs && wallClockMs < endMs - toleranceMs,
    );
    if (gap) {
        return { gap };
    }
    const { samples } = findNearestSegment(segments, wallClockMs);
    const index = findLastIndexAtOrBefore(samples, wallClockMs);
    const isNextNearer =
        !isStepped &&
        index + 1 < samples.length &&
        samples[index + 1].t - wallClockMs < wallClockMs - samples[index].t;
    return { sample: findSpike(samples, isNextNearer ? index + 1 : index, toleranceMs) };
}
