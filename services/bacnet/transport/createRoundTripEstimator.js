const IP_TIMING = { initialDelayMs: 500, minDelayMs: 150 };
/** A field bus is slow, and a needless retransmission delays every device on it. */
const ROUTED_TIMING = { initialDelayMs: 2000, minDelayMs: 1000 };
const MAX_BACKOFF_DELAY_MS = 2000;
const MAX_DELAY_MS = 4000;

/** Derives the retransmission delay from measured round trips, as TCP does (RFC 6298). */
export function createRoundTripEstimator({ isRouted }) {
    const { initialDelayMs, minDelayMs } = isRouted ? ROUTED_TIMING : IP_TIMING;
    let smoothedMs = null;
    let variationMs = 0;
    let baseDelayMs = initialDelayMs;

    return {
        /** Records the round trip of a request that was sent only once. */
        addSample(roundTripMs) {
            const sampleMs = Math.max(0, roundTripMs);
            if (smoothedMs === null) {
                smoothedMs = sampleMs;
                variationMs = sampleMs / 2;
            } else {
                variationMs += (Math.abs(sampleMs - smoothedMs) - variationMs) / 4;
                smoothedMs += (sampleMs - smoothedMs) / 8;
            }
            const estimateMs = smoothedMs + Math.max(4 * variationMs, smoothedMs / 2);
            baseDelayMs = Math.min(Math.max(estimateMs, minDelayMs), MAX_DELAY_MS);
        },

        /**
         * Records a reply that came after a retransmission, `elapsedMs` after the first send. That
         * is only an upper bound on the round trip, so it holds until the next real sample; without
         * it, a device that has slowed down would be sent every request twice.
         */
        addAmbiguousSample(elapsedMs) {
            baseDelayMs = Math.min(Math.max(baseDelayMs, 1.5 * elapsedMs), MAX_DELAY_MS);
        },

        /** Requests that queue inside a device this slow would reach their timeout there. */
        isDeviceSlow: () => baseDelayMs > MAX_BACKOFF_DELAY_MS,

        /** Returns how long to wait after transmission number `sendCount`, counted from 1. */
        getDelayMs(sendCount) {
            const backoffDelayMs = baseDelayMs * 2 ** (sendCount - 1);
            return Math.max(baseDelayMs, Math.min(backoffDelayMs, MAX_BACKOFF_DELAY_MS));
        },

        getRoundTripMs: () => (smoothedMs === null ? null : Math.round(smoothedMs)),
    };
}
