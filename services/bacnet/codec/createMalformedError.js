import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';

/** Returns the error that every decoder throws for bytes that break the encoding rules. */
export function createMalformedError(message) {
    return new PlenumError(ErrorCode.MALFORMED_MESSAGE, message);
}
