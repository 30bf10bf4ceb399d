import { waitForDelay } from '../../utils/abortSignals.js';

const CLOCK_READ_INTERVAL_MS = 60_000;

/** Reports the controller's clock until `signal` aborts, because it can be set during a session. */
export async function pollClock({ client, signal }, { dispatch, reportError }) {
    async function readClock() {
        const wallClockMs = await client.readClock({ signal });
        if (wallClockMs !== null) {
            dispatch({ type: 'clockRead', clockOffsetMs: wallClockMs - Date.now() });
        }
    }

    for (;;) {
        await readClock().catch(reportError);
        await waitForDelay(CLOCK_READ_INTERVAL_MS, signal);
    }
}
