/**
 * Keeps the first, lowest, highest and last sample of each `bucketMs` of time, in their order.
 * With one bucket for each column of the chart the line looks the same, and no spike is lost.
 *
 * @param {{t: number, v: number}[]} samples Ascending in time.
 */
export function downsampleSamples(samples, bucketMs) {
    const keptSamples = [];
    let firstIndex = 0;
    while (firstIndex < samples.length) {
        const bucketEndMs = (Math.floor(samples[firstIndex].t / bucketMs) + 1) * bucketMs;
        let lowestIndex = firstIndex;
        let highestIndex = firstIndex;
        let lastIndex = firstIndex;
        while (lastIndex + 1 < samples.length && samples[lastIndex + 1].t < bucketEndMs) {
            lastIndex++;
            lowestIndex = samples[lastIndex].v < samples[lowestIndex].v ? lastIndex : lowestIndex;
            highestIndex =
                samples[lastIndex].v > samples[highestIndex].v ? lastIndex : highestIndex;
        }
        const keptIndexes = [
            firstIndex,
            Math.min(lowestIndex, highestIndex),
            Math.max(lowestIndex, highestIndex),
            lastIndex,
        ];
        for (const index of keptIndexes) {
            if (samples[index] !== keptSamples[keptSamples.length - 1]) {
                keptSamples.push(samples[index]);
            }
        }
        firstIndex = lastIndex + 1;
    }
    return keptSamples;
}
