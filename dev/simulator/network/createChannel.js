import { createRandom } from './createRandom.js';

const PERFECT_CONDITIONS = {
    /** One-way delay. */
    latencyMs: 0,
    /** Upper bound of a random extra delay, which reorders datagrams. */
    jitterMs: 0,
    /** Probability that a datagram is dropped. */
    lossRate: 0,
    /** Probability that a datagram arrives twice. */
    duplicationRate: 0,
};

/**
 * Models an unreliable channel. `transmit(deliver)` calls `deliver` zero, one or two times, always
 * asynchronously. Without delay it uses a microtask, so a test need not advance its fake timers.
 */
export function createChannel({ seed = 1, ...initialConditions } = {}) {
    const getRandom = createRandom(seed);
    const conditions = { ...PERFECT_CONDITIONS, ...initialConditions };
    const timers = new Set();

    function scheduleDelivery(deliver) {
        const delayMs = conditions.latencyMs + Math.round(getRandom() * conditions.jitterMs);
        if (delayMs === 0) {
            Promise.resolve().then(deliver);
            return;
        }
        const timer = setTimeout(() => {
            timers.delete(timer);
            deliver();
        }, delayMs);
        timers.add(timer);
    }

    return {
        transmit(deliver) {
            if (getRandom() < conditions.lossRate) {
                return;
            }
            scheduleDelivery(deliver);
            if (getRandom() < conditions.duplicationRate) {
                scheduleDelivery(deliver);
            }
        },
        setConditions(patch) {
            Object.assign(conditions, patch);
        },
        stop() {
            timers.forEach((timer) => clearTimeout(timer));
            timers.clear();
        },
    };
}
