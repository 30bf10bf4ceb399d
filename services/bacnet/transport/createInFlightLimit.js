const IP_MAX_IN_FLIGHT = 4;
/** Requests sent this close together reach the device while it serves the first of them. */
const BURST_WINDOW_MS = 2;

const LOSS_SCORE = 2;
const BURST_REPLY_SCORE = -4;
const STAGGERED_REPLY_SCORE = -1;
const MIN_SCORE = -24;
const SERIAL_DEVICE_SCORE = 10;

/**
 * Decides how many requests may be in flight, from the outcome of overlapping transmissions: those
 * sent while the device was serving another request. A device that serves one request at a time
 * loses nearly all of them, so its score climbs. Random loss takes a minority, so the score falls.
 */
export function createInFlightLimit({ isRouted }) {
    let score = 0;
    let isSerialDevice = false;

    function addScore(points) {
        score = Math.max(MIN_SCORE, score + points);
        isSerialDevice ||= score >= SERIAL_DEVICE_SCORE;
    }

    return {
        getMaxInFlight: () => (isRouted || isSerialDevice ? 1 : IP_MAX_IN_FLIGHT),
        isSerialDevice: () => isSerialDevice,
        recordOverlapLoss: () => addScore(LOSS_SCORE),

        /** @param {number} gapMs Time between sending the earlier request and this one. */
        recordOverlapReply(gapMs) {
            addScore(gapMs <= BURST_WINDOW_MS ? BURST_REPLY_SCORE : STAGGERED_REPLY_SCORE);
        },

        /** Records that the device answered a concurrent request with "busy". */
        recordBusyReply() {
            isSerialDevice = true;
        },
    };
}
