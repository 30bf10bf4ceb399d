import { PRIORITY_COUNT, RESERVED_PRIORITY } from '../../../constants/bacnetObjects.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isValidValue } from './pointModel.js';
import { getPointType } from './pointTypes.js';

/** Throws unless `ref` is an output or a value, and `priority` is one that may be sent. */
export function assertCommandable(ref, priority) {
    if (!getPointType(ref)?.writable) {
        throw new PlenumError(ErrorCode.POINT_NOT_WRITABLE, `${ref} is not an output or a value`);
    }
    const isInRange = Number.isInteger(priority) && priority >= 1 && priority <= PRIORITY_COUNT;
    if (!isInRange || priority === RESERVED_PRIORITY) {
        throw new PlenumError(
            ErrorCode.INVALID_PRIORITY,
            `priority must be an integer from 1 to 16 other than 6, got ${priority}`,
        );
    }
}

/** Throws unless `point` can hold `value`. Real devices accept values outside their own limits. */
export function assertWritableValue(point, value) {
    const { ref, type, min, max } = point;
    if (!isValidValue(point, value)) {
        throw new PlenumError(ErrorCode.INVALID_VALUE, `${value} is not a ${type} value of ${ref}`);
    }
    // Compared as the float32 that is sent, so that a typed 0.1 equals a limit of 0.1.
    const storedValue = Math.fround(value);
    if (
        type === 'analog' &&
        (storedValue < Math.fround(min ?? -Infinity) || storedValue > Math.fround(max ?? Infinity))
    ) {
        throw new PlenumError(
            ErrorCode.OUT_OF_RANGE,
            `${value} is outside the range ${min} to ${max} of ${ref}`,
            { details: { min, max } },
        );
    }
}
