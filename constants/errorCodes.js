/** Stable codes of PlenumError. A comment lists the fields of `details`, where a code has any. */
export const ErrorCode = Object.freeze({
    // Network
    NO_LOCAL_NETWORK: 'noLocalNetwork',
    NETWORK_PERMISSION_DENIED: 'networkPermissionDenied',
    SOCKET_UNAVAILABLE: 'socketUnavailable',
    SEND_FAILED: 'sendFailed',
    UNREACHABLE: 'unreachable',
    TIMEOUT: 'timeout',
    CANCELLED: 'cancelled',
    NOT_CONNECTED: 'notConnected',
    BBMD_UNREACHABLE: 'bbmdUnreachable',
    BBMD_REFUSED: 'bbmdRefused',

    // Device replies
    DEVICE_ERROR: 'deviceError', // { errorClass, reason }: names from the standard
    DEVICE_REJECTED: 'deviceRejected', // { reason }
    DEVICE_ABORTED: 'deviceAborted', // { reason }
    MALFORMED_MESSAGE: 'malformedMessage',
    NOT_SUPPORTED: 'notSupported',
    LIMIT_EXCEEDED: 'limitExceeded', // { subject, limit }: subject is a plural noun, shown to users

    // Session
    IDENTITY_MISMATCH: 'identityMismatch',
    LOGIN_REJECTED: 'loginRejected',
    LOGIN_PROTOCOL_FAILED: 'loginProtocolFailed',
    VIEW_FILE_INVALID: 'viewFileInvalid', // { problems: string[] }

    // Commands
    VIEW_ONLY: 'viewOnly',
    COMMAND_IN_PROGRESS: 'commandInProgress',
    POINT_NOT_FOUND: 'pointNotFound',
    POINT_NOT_WRITABLE: 'pointNotWritable',
    POINT_RENAMED: 'pointRenamed',
    INVALID_VALUE: 'invalidValue',
    OUT_OF_RANGE: 'outOfRange', // { min, max }: in the controller's units
    INVALID_PRIORITY: 'invalidPriority',
    RELEASE_NOT_ALLOWED: 'releaseNotAllowed',
    SLOT_CHANGED: 'slotChanged',
    SCHEDULE_CHANGED: 'scheduleChanged',
    SCHEDULE_INVALID: 'scheduleInvalid', // { problems }
    ALARM_CHANGED: 'alarmChanged',

    // Phone
    STORAGE_FAILED: 'storageFailed',
    DOCUMENT_INVALID: 'documentInvalid', // { documentName }
    INVALID_ARGUMENT: 'invalidArgument',
    UNEXPECTED: 'unexpected',
});

/** The codes of a device's own answer: an Error, Reject or Abort PDU. */
export const DEVICE_FAILURE_CODES = Object.freeze([
    ErrorCode.DEVICE_ERROR,
    ErrorCode.DEVICE_REJECTED,
    ErrorCode.DEVICE_ABORTED,
]);
