import {
    ABORT_REASON_NAMES,
    ERROR_CLASS_NAMES,
    ERROR_REASON_NAMES,
    REJECT_REASON_NAMES,
} from '../../../constants/bacnetErrors.js';
import { PduType } from '../../../constants/bacnetProtocol.js';
import { DEVICE_FAILURE_CODES, ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { TagReader } from './TagReader.js';

/** Creating an Error captures a stack, and a scan meets the same few errors thousands of times. */
const standardErrors = new Map();

function createDeviceError(errorClass, reason) {
    return new PlenumError(ErrorCode.DEVICE_ERROR, `Device returned ${errorClass}: ${reason}`, {
        details: { errorClass, reason },
    });
}

/** Reads an error class and code. Returns a DEVICE_ERROR; an unknown code is named 'error 300'. */
export function readDeviceError(reader) {
    const classNumber = reader.readEnumerated();
    const reasonNumber = reader.readEnumerated();
    const errorClass = ERROR_CLASS_NAMES[classNumber];
    const reason = ERROR_REASON_NAMES[reasonNumber];
    if (errorClass === undefined || reason === undefined) {
        return createDeviceError(
            errorClass ?? `class ${classNumber}`,
            reason ?? `error ${reasonNumber}`,
        );
    }
    const key = `${errorClass}:${reason}`;
    if (!standardErrors.has(key)) {
        standardErrors.set(key, createDeviceError(errorClass, reason));
    }
    return standardErrors.get(key);
}

/** Converts a decoded Error, Reject or Abort PDU to a PlenumError with `details.reason`. */
export function decodeFailure(apdu) {
    if (apdu.pduType === PduType.ERROR) {
        const reader = new TagReader(apdu.payload);
        // Some services, and some devices for every service, wrap the error in context tag 0.
        if (reader.hasOpeningTag(0)) {
            reader.readOpeningTag(0);
        }
        return readDeviceError(reader);
    }
    const isReject = apdu.pduType === PduType.REJECT;
    const reasonNames = isReject ? REJECT_REASON_NAMES : ABORT_REASON_NAMES;
    const reason = reasonNames[apdu.reason] ?? `reason ${apdu.reason}`;
    return new PlenumError(
        isReject ? ErrorCode.DEVICE_REJECTED : ErrorCode.DEVICE_ABORTED,
        `Device ${isReject ? 'rejected' : 'aborted'} the request: ${reason}`,
        { details: { reason } },
    );
}

/** Returns whether `error` is the device's own answer: an Error, Reject or Abort PDU. */
export function isDeviceFailure(error) {
    return DEVICE_FAILURE_CODES.includes(error?.code);
}

/** Returns whether the device answered, so that another form of the request may succeed. */
export function isRefusal(error) {
    return isDeviceFailure(error) || error.code === ErrorCode.MALFORMED_MESSAGE;
}

/** Returns whether the device answered with one of `reasons`, such as 'unknown-object'. */
export function hasDeviceReason(error, ...reasons) {
    return isDeviceFailure(error) && reasons.includes(error.details.reason);
}

/** Returns whether the device answered that the object does not exist. */
export function isUnknownObject(error) {
    return hasDeviceReason(error, 'unknown-object', 'unsupported-object-type');
}

/** Returns whether the device answered that the object has no such property. */
export function isUnknownProperty(error) {
    return hasDeviceReason(error, 'unknown-property');
}

/** Returns whether the device answered that it does not implement the service. */
export function isUnsupportedService(error) {
    return hasDeviceReason(
        error,
        'unrecognized-service',
        'service-request-denied',
        'optional-functionality-not-supported',
    );
}

/** Returns whether the device answered "not now", which says nothing about the property read. */
export function isTransientFailure(error) {
    return hasDeviceReason(
        error,
        'busy',
        'device-busy',
        'configuration-in-progress',
        'out-of-resources',
        'preempted-by-higher-priority-task',
        'application-exceeded-reply-time',
        'tsm-timeout',
        'timeout',
    );
}

/** Returns whether the device may have executed a command, or still may, despite `error`. */
export function isInconclusiveFailure(error) {
    return error?.code === ErrorCode.DEVICE_ABORTED || isTransientFailure(error);
}
