import { ErrorCode } from '../../constants/errorCodes.js';
import { createLinkedAbortController, waitForDelay } from '../../utils/abortSignals.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { assertSameIdentity } from './identity.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const PROBE_INTERVAL_MS = 5000;
const RECONNECT_TIMEOUT_MS = 60_000;

/** Checks the identity every 5 s. Resolves when a read fails; rejects on IDENTITY_MISMATCH. */
export async function runHeartbeat({ client, identity, signal }) {
    for (;;) {
        await waitForDelay(HEARTBEAT_INTERVAL_MS, signal);
        const [read] = await Promise.allSettled([client.readIdentity({ signal })]);
        if (read.status === 'rejected') {
            return;
        }
        assertSameIdentity(identity, read.value);
    }
}

/** Reads the identity once. Without an answer it resolves with null, after the probe interval. */
async function probeIdentity(client, signal) {
    const probe = createLinkedAbortController(signal);
    const intervalEnd = waitForDelay(PROBE_INTERVAL_MS, probe.signal).then(() => null);
    const answer = client.readIdentity({ signal: probe.signal }).catch(() => intervalEnd);
    try {
        return await Promise.race([answer, intervalEnd]);
    } finally {
        probe.abort();
    }
}

/**
 * Probes every 5 s until the known device answers and `restoreLogin()` resolves with true.
 * Rejects with UNREACHABLE after 60 s, and with IDENTITY_MISMATCH when another device answers.
 */
export async function waitForReconnection({ client, identity, restoreLogin, signal }) {
    // A timer, not a deadline from Date.now(), because the phone's clock can be set meanwhile.
    let hasExpired = false;
    const timer = setTimeout(() => (hasExpired = true), RECONNECT_TIMEOUT_MS);
    try {
        while (!hasExpired) {
            const actual = await probeIdentity(client, signal);
            if (actual) {
                assertSameIdentity(identity, actual);
                if (await restoreLogin()) {
                    return;
                }
                await waitForDelay(PROBE_INTERVAL_MS, signal);
            }
        }
    } finally {
        clearTimeout(timer);
    }
    throw new PlenumError(ErrorCode.UNREACHABLE, `No answer for ${RECONNECT_TIMEOUT_MS} ms`);
}
