import { DEVICE_FAILURE_CODES, ErrorCode } from '../constants/errorCodes.js';
import { formatInteger } from './numbers.js';

const MESSAGES = {
    [ErrorCode.NO_LOCAL_NETWORK]: 'Join the building network (Wi-Fi or wired adapter) first.',
    [ErrorCode.NETWORK_PERMISSION_DENIED]:
        'Plenum needs permission to use the local network, because that is where controllers are. Allow it in your phone’s settings.',
    [ErrorCode.SOCKET_UNAVAILABLE]: 'The phone could not open a network connection. Try again.',
    [ErrorCode.SEND_FAILED]: 'The phone could not send to this address. Check network and address.',
    [ErrorCode.UNREACHABLE]: 'Controller not reachable. Check network and address.',
    [ErrorCode.TIMEOUT]: 'The controller did not answer.',
    [ErrorCode.CANCELLED]: 'This was cancelled before it finished.',
    [ErrorCode.NOT_CONNECTED]: 'The controller is not connected.',
    [ErrorCode.BBMD_UNREACHABLE]: 'The BBMD did not answer. Check its address.',
    [ErrorCode.BBMD_REFUSED]:
        'The BBMD refused to register this phone. It may not accept foreign devices, or its table may be full.',
    [ErrorCode.MALFORMED_MESSAGE]: 'The controller sent an answer that could not be read.',
    [ErrorCode.NOT_SUPPORTED]: 'This controller does not support that.',
    [ErrorCode.IDENTITY_MISMATCH]: 'Another controller answers at this address.',
    [ErrorCode.LOGIN_REJECTED]: 'Wrong username or password.',
    [ErrorCode.LOGIN_PROTOCOL_FAILED]: 'The controller’s login answer could not be verified.',
    [ErrorCode.VIEW_FILE_INVALID]: 'Custom screens could not be read.',
    [ErrorCode.VIEW_ONLY]: 'This session is view only.',
    [ErrorCode.COMMAND_IN_PROGRESS]: 'Wait for the previous change to finish.',
    [ErrorCode.POINT_NOT_FOUND]: 'The controller has no such point.',
    [ErrorCode.POINT_NOT_WRITABLE]: 'This point is read only.',
    [ErrorCode.POINT_RENAMED]:
        'This point’s name has changed. Review your screens before you change it.',
    [ErrorCode.INVALID_VALUE]: 'That value is not allowed for this point.',
    [ErrorCode.OUT_OF_RANGE]: 'That value is outside the point’s range.',
    [ErrorCode.INVALID_PRIORITY]: 'That priority is reserved. Choose another in Settings.',
    [ErrorCode.RELEASE_NOT_ALLOWED]: 'This level cannot be released from this phone.',
    [ErrorCode.SLOT_CHANGED]:
        'Someone else just changed this point, so nothing was sent. Check it and try again.',
    [ErrorCode.SCHEDULE_CHANGED]:
        'Someone else changed this schedule since you opened it. Nothing was written.',
    [ErrorCode.SCHEDULE_INVALID]: 'The schedule has entries to correct. Nothing was written.',
    [ErrorCode.ALARM_CHANGED]:
        'This alarm occurred again, so it was not acknowledged. Review it and try again.',
    [ErrorCode.STORAGE_FAILED]:
        'This could not be saved on the phone. Free some space and try again.',
    [ErrorCode.DOCUMENT_INVALID]:
        'Some saved data could not be read. The file was set aside, not deleted.',
};

/** The standard's reason names that do not explain themselves. */
const REFUSAL_REASONS = {
    'invalid-tag': 'wrong data type',
    'invalid-data-type': 'wrong data type',
    'no-space-to-write-property': 'no space left',
    'unknown-object': 'no such object',
    'unknown-property': 'no such property',
    'unrecognized-service': 'not supported',
};

function describeRefusal(reason) {
    return reason
        ? `The controller refused: ${REFUSAL_REASONS[reason] ?? reason.replaceAll('-', ' ')}.`
        : 'The controller refused the request.';
}

/** Returns one or two sentences for the user about any thrown value. */
export function describeError(error) {
    if (DEVICE_FAILURE_CODES.includes(error?.code)) {
        return describeRefusal(error.details?.reason);
    }
    if (error?.code === ErrorCode.LIMIT_EXCEEDED) {
        const { subject, limit } = error.details;
        return `This is more than Plenum can handle. The limit is ${formatInteger(limit)} ${subject}.`;
    }
    return MESSAGES[error?.code] ?? 'Something went wrong. Try again.';
}
