import { waitForDelay } from '../../utils/abortSignals.js';
import { isNoAnswerError } from './runAttempts.js';

const RENEWAL_LIFETIME_FRACTION = 0.75;
// setTimeout fires at once for a delay above 2^31 ms.
const MAX_RENEWAL_DELAY_MS = 24 * 60 * 60 * 1000;

/** One session's login. The password exists only in this closure, until `clearCredentials`. */
export function createLogin({ client, onRoleGranted }) {
    let credentials = null;
    let renewalDueAt = Infinity;

    async function authenticate(signal) {
        const { username, password } = credentials;
        const { role, lifetimeMs } = await client.authenticate(username, password, { signal });
        renewalDueAt = Date.now() + lifetimeMs * RENEWAL_LIFETIME_FRACTION;
        onRoleGranted(role);
    }

    /** Logs in again, if this session logged in. Resolves with false when there is no answer. */
    async function restoreLogin(signal) {
        try {
            if (credentials) {
                await authenticate(signal);
            }
            return true;
        } catch (error) {
            if (!isNoAnswerError(error)) {
                throw error;
            }
            return false;
        }
    }

    return {
        authenticate,
        restoreLogin,

        /** Renews the login before each expiry. Resolves when a renewal gets no answer. */
        async runRenewals(signal) {
            do {
                await waitForDelay(
                    Math.min(renewalDueAt - Date.now(), MAX_RENEWAL_DELAY_MS),
                    signal,
                );
            } while (await restoreLogin(signal));
        },

        getUsername: () => credentials?.username ?? null,

        setCredentials({ username, password }) {
            credentials = { username, password };
        },

        clearCredentials() {
            credentials = null;
        },
    };
}
