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
    // The limits are float32, so a typed 0.1 must be rounded in the same way to equal one.
    const storedValue = Math.fround(value);
    if (
        type === 'analog' &&
        (storedValue < (min ?? -Infinity) || storedValue > (max ?? Infinity))
    ) {
        throw new PlenumError(
            ErrorCode.OUT_OF_RANGE,
            `${value} is outside the range ${min} to ${max} of ${ref}`,
            { details: { min, max } },
        );
    }
}

/** Throws POINT_NOT_FOUND when the device has no such object. */
export function assertPointExists({ ref, errorCode }) {
    if (errorCode === ErrorCode.POINT_NOT_FOUND) {
        throw new PlenumError(errorCode, `The device has no point ${ref}`);
    }
}
