import { ErrorCode } from '../../../constants/errorCodes.js';
import { createCancelledError } from '../../../utils/abortSignals.js';

/**
 * Listens on an open link until `matchFrame(frame)` returns something other than null.
 *
 * @param {object} options
 * @param {number} options.timeoutMs
 * @param {(frame: object) => unknown} [options.matchFrame] Omit it to wait out the timeout.
 * @param {() => Promise} [options.send] Called at once, then every `resendIntervalMs`.
 * @returns {Promise<unknown>} The match, or null after the timeout. Rejects when the link closes,
 *     when `signal` aborts, and when every send has failed.
 */
export function waitForFrame(link, { timeoutMs, matchFrame, send, resendIntervalMs, signal }) {
    if (signal?.aborted || !link.isOpen()) {
        return Promise.reject(createCancelledError('before waiting for a frame'));
    }
    return new Promise((resolve, reject) => {
        let hasSent = false;
        let sendError = null;
        const timeoutTimer = setTimeout(
            () => (sendError && !hasSent ? fail(sendError) : succeed(null)),
            timeoutMs,
        );
        const resendTimer = send ? setInterval(transmit, resendIntervalMs) : undefined;
        const removeListener = link.addListener({
            onClose: fail,
            onFrame(frame) {
                const match = matchFrame?.(frame) ?? null;
                if (match !== null) {
                    succeed(match);
                }
            },
        });

        function stopListening() {
            clearTimeout(timeoutTimer);
            clearInterval(resendTimer);
            removeListener();
            signal?.removeEventListener('abort', handleAbort);
        }

        function succeed(match) {
            stopListening();
            resolve(match);
        }

        function fail(error) {
            stopListening();
            reject(error);
        }

        function handleAbort() {
            fail(createCancelledError());
        }

        async function transmit() {
            try {
                await send();
                hasSent = true;
            } catch (error) {
                sendError = error;
                if (error.code !== ErrorCode.SEND_FAILED) {
                    fail(error);
                }
            }
        }

        signal?.addEventListener('abort', handleAbort);
        if (send) {
            transmit();
        }
    });
}
