import { getPhoneWallClockMs } from '../../utils/wallClock.js';

export const TICK_INTERVAL_MS = 1000;

/** After a long idle period only the latest ticks run, which bounds the delay of a reply. */
const MAX_CATCH_UP_TICK_COUNT = 300;

/** A device's wall clock and its ticks. Ticks run on demand, so an idle device needs no timer. */
export function createClock(options) {
    const tickListeners = [];
    let lastTickAt = Date.now();
    let tickCount = 0;

    function getWallClockMsAt(epochMs) {
        return getPhoneWallClockMs(epochMs) + options.clockOffsetMs;
    }

    return {
        getWallClockMs: () => getWallClockMsAt(Date.now()),

        addTickListener(listener) {
            tickListeners.push(listener);
        },

        runDueTicks() {
            const now = Date.now();
            const earliestTickAt = now - MAX_CATCH_UP_TICK_COUNT * TICK_INTERVAL_MS;
            lastTickAt = Math.min(now, Math.max(lastTickAt, earliestTickAt));
            while (lastTickAt + TICK_INTERVAL_MS <= now) {
                lastTickAt += TICK_INTERVAL_MS;
                tickCount++;
                const tick = { tickCount, wallClockMs: getWallClockMsAt(lastTickAt) };
                tickListeners.forEach((listener) => listener(tick));
            }
        },
    };
}
