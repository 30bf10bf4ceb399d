import { ErrorCode } from '../constants/errorCodes.js';
import { PlenumError } from './PlenumError.js';

/** Returns the error of an operation that was stopped on purpose; `trigger` says by what. */
export function createCancelledError(trigger = 'the signal aborted') {
    return new PlenumError(ErrorCode.CANCELLED, `Operation cancelled: ${trigger}`);
}

/** Throws CANCELLED when `signal` is aborted. Hermes has no `signal.throwIfAborted`. */
export function throwIfAborted(signal) {
    if (signal?.aborted) {
        throw createCancelledError();
    }
}

/**
 * Returns an AbortController that also aborts with any of `parentSignals` (undefined is skipped).
 * Abort it when its work ends, which removes its listeners from the parents.
 */
export function createLinkedAbortController(...parentSignals) {
    const abortController = new AbortController();
    const abort = () => abortController.abort();
    const signals = parentSignals.filter(Boolean);

    signals.forEach((signal) => signal.addEventListener('abort', abort));
    abortController.signal.addEventListener('abort', () => {
        signals.forEach((signal) => signal.removeEventListener('abort', abort));
    });
    if (signals.some((signal) => signal.aborted)) {
        abort();
    }
    return abortController;
}

/** Resolves after `delayMs`. Rejects with CANCELLED as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
    return new Promise((resolve, reject) => {
        throwIfAborted(signal);
        const timer = setTimeout(() => {
            signal?.removeEventListener('abort', handleAbort);
            resolve();
        }, delayMs);

        function handleAbort() {
            clearTimeout(timer);
            reject(createCancelledError());
        }
        signal?.addEventListener('abort', handleAbort);
    });
}
