import { ErrorCode } from '../../constants/errorCodes.js';
import { throwIfAborted } from '../../utils/abortSignals.js';
import { PlenumError } from '../../utils/PlenumError.js';

const CONNECT_ATTEMPT_COUNT = 3;
const NO_ANSWER_CODES = [ErrorCode.TIMEOUT, ErrorCode.UNREACHABLE, ErrorCode.SEND_FAILED];

/** Returns whether `error` means that the controller did not answer. */
export function isNoAnswerError(error) {
    return NO_ANSWER_CODES.includes(error.code);
}

/** Runs `attempt(attemptNumber)` until the controller answers. Then throws UNREACHABLE. */
export async function runAttempts(attempt, signal) {
    let lastError;
    for (let attemptNumber = 1; attemptNumber <= CONNECT_ATTEMPT_COUNT; attemptNumber += 1) {
        throwIfAborted(signal);
        try {
            return await attempt(attemptNumber);
        } catch (error) {
            if (!isNoAnswerError(error)) {
                throw error;
            }
            lastError = error;
        }
    }
    throw new PlenumError(ErrorCode.UNREACHABLE, `No answer in ${CONNECT_ATTEMPT_COUNT} attempts`, {
        cause: lastError,
    });
}
