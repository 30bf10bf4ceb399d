import fc from 'fast-check';

import { downsampleSamples } from './downsampleSamples.js';

const BUCKET_MS = 10;
const samplesArbitrary = fc
    .array(fc.integer({ min: -100, max: 100 }), { minLength: 1, maxLength: 200, size: 'max' })
    .map((values) => values.map((v, t) => ({ t, v })));

function assertForAnySamples(check) {
    fc.assert(
        fc.property(samplesArbitrary, (samples) => {
            check(samples, downsampleSamples(samples, BUCKET_MS));
        }),
        { seed: 1, numRuns: 50 },
    );
}

function listBucketExtremes(samples) {
    const valuesByBucket = [];
    samples.forEach(({ t, v }) => (valuesByBucket[Math.floor(t / BUCKET_MS)] ??= []).push(v));
    return valuesByBucket.map((values) => [Math.min(...values), Math.max(...values)]);
}

test('keeps the lowest and highest value of every bucket', () => {
    assertForAnySamples((samples, keptSamples) => {
        expect(listBucketExtremes(keptSamples)).toEqual(listBucketExtremes(samples));
    });
});

test('keeps samples in order, each once', () => {
    assertForAnySamples((samples, keptSamples) => {
        expect(keptSamples).toEqual(samples.filter((sample) => keptSamples.includes(sample)));
    });
});

test('keeps at most four samples a bucket', () => {
    assertForAnySamples((samples, keptSamples) => {
        expect(keptSamples.length).toBeLessThanOrEqual(4 * Math.ceil(samples.length / BUCKET_MS));
    });
});
