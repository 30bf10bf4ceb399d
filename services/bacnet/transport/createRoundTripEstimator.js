const IP_TIMING = { initialDelayMs: 500, minDelayMs: 150, maxBackoffDelayMs: 1000 };
/** A field bus is slow, and a needless retransmission delays every device on it. */
const ROUTED_TIMING = { initialDelayMs: 1500, minDelayMs: 1000, maxBackoffDelayMs: 1500 };
const SLOW_DEVICE_DELAY_MS = 2000;
const MIN_MARGIN_MS = 10;
const MAX_DELAY_MS = 4000;

/** Derives the retransmission delay from measured round trips, as TCP does (RFC 6298). */
export function createRoundTripEstimator({ isRouted }) {
    const { initialDelayMs, minDelayMs, maxBackoffDelayMs } = isRouted ? ROUTED_TIMING : IP_TIMING;
    let smoothedMs = null;
    let variationMs = 0;
    let baseDelayMs = initialDelayMs;

    const getMarginMs = () => Math.max(4 * variationMs, smoothedMs / 2, MIN_MARGIN_MS);

    return {
        /** Records the round trip of a request that was sent only once. */
        addSample(roundTripMs) {
            // The phone's clock may have been set while the request was in flight.
            const sampleMs = Math.min(Math.max(0, roundTripMs), 2 * MAX_DELAY_MS);
            if (smoothedMs === null) {
                smoothedMs = sampleMs;
                variationMs = sampleMs / 2;
            } else {
                variationMs += (Math.abs(sampleMs - smoothedMs) - variationMs) / 4;
                smoothedMs += (sampleMs - smoothedMs) / 8;
            }
            const estimateMs = smoothedMs + getMarginMs();
            baseDelayMs = Math.min(Math.max(estimateMs, minDelayMs), MAX_DELAY_MS);
        },

        /**
         * Records a reply that came after a retransmission. If it does not look like the answer to
         * the last send, the device has slowed down, and the delay rises until the next real
         * sample; otherwise every request would be sent twice, and none could be timed.
         */
        addAmbiguousSample({ sinceFirstSendMs, sinceLastSendMs }) {
            if (smoothedMs === null || Math.abs(sinceLastSendMs - smoothedMs) > getMarginMs()) {
                baseDelayMs = Math.min(Math.max(baseDelayMs, 1.5 * sinceFirstSendMs), MAX_DELAY_MS);
            }
        },

        /** Requests that queue inside a device this slow would reach their timeout there. */
        isDeviceSlow: () => baseDelayMs > SLOW_DEVICE_DELAY_MS,

        /** Returns how long to wait after transmission number `sendCount`, counted from 1. */
        getDelayMs(sendCount) {
            const backoffDelayMs = baseDelayMs * 2 ** (sendCount - 1);
            // Until a round trip has been measured, the device may be a slow one.
            const limitMs = smoothedMs === null ? SLOW_DEVICE_DELAY_MS : maxBackoffDelayMs;
            return Math.max(baseDelayMs, Math.min(backoffDelayMs, limitMs));
        },

        getRoundTripMs: () => (smoothedMs === null ? null : Math.round(smoothedMs)),
    };
}
