import { curveLinear, curveStepAfter, line } from 'd3-shape';

import { downsampleSamples } from './downsampleSamples.js';

const BUCKET_WIDTH_PT = 2;
const PATH_FRACTION_DIGITS = 1;

function listVertices({ samples, endMs }, bucketMs) {
    const vertices = downsampleSamples(samples, bucketMs);
    const lastSample = samples[samples.length - 1];
    return endMs > lastSample.t ? [...vertices, { t: endMs, v: lastSample.v }] : vertices;
}

/**
 * SVG paths of a series: its line, and the area between the line and `baselineY`. A segment of one
 * sample is a closed path of no length, which a round line cap draws as a dot.
 *
 * @param {{getX: Function, getY: Function, msPerPt: number, baselineY: number}} projection
 */
export function createSeriesPaths({ segments, isStepped }, { getX, getY, msPerPt, baselineY }) {
    const createLinePath = line()
        .x((sample) => getX(sample.t))
        .y((sample) => getY(sample.v))
        .curve(isStepped ? curveStepAfter : curveLinear)
        .digits(PATH_FRACTION_DIGITS);
    let linePath = '';
    let areaPath = '';
    for (const segment of segments) {
        const segmentPath = createLinePath(listVertices(segment, msPerPt * BUCKET_WIDTH_PT));
        linePath += segmentPath;
        if (segment.endMs > segment.startMs) {
            const startX = getX(segment.startMs).toFixed(PATH_FRACTION_DIGITS);
            areaPath += `${segmentPath}V${baselineY}H${startX}Z`;
        }
    }
    return { linePath, areaPath };
}
