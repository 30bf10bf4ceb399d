import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';

/** Returns the error of an operation that was stopped on purpose; `trigger` says by what. */
export function createCancelledError(trigger) {
    return new PlenumError(ErrorCode.CANCELLED, `Operation cancelled: ${trigger}`);
}
