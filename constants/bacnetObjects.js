/** The standard's object type names, indexed by object type number. */
export const OBJECT_TYPE_NAMES = Object.freeze([
    'analog-input',
    'analog-output',
    'analog-value',
    'binary-input',
    'binary-output',
    'binary-value',
    'calendar',
    'command',
    'device',
    'event-enrollment',
    'file',
    'group',
    'loop',
    'multi-state-input',
    'multi-state-output',
    'notification-class',
    'program',
    'schedule',
    'averaging',
    'multi-state-value',
    'trend-log',
    'life-safety-point',
    'life-safety-zone',
    'accumulator',
    'pulse-converter',
    'event-log',
    'global-group',
    'trend-log-multiple',
    'load-control',
    'structured-view',
    'access-door',
    'timer',
    'access-credential',
    'access-point',
    'access-rights',
    'access-user',
    'access-zone',
    'credential-data-input',
    'network-security',
    'bitstring-value',
    'characterstring-value',
    'datepattern-value',
    'date-value',
    'datetimepattern-value',
    'datetime-value',
    'integer-value',
    'large-analog-value',
    'octetstring-value',
    'positive-integer-value',
    'timepattern-value',
    'time-value',
    'notification-forwarder',
    'alert-enrollment',
    'channel',
    'lighting-output',
    'binary-lighting-output',
    'network-port',
    'elevator-group',
    'escalator',
    'lift',
    'staging',
    'audit-log',
    'audit-reporter',
    'color',
    'color-temperature',
]);

/** The Device object instance that means "the device that receives this request". */
export const WILDCARD_INSTANCE = 4194303;

/** The highest instance of an object. */
export const MAX_INSTANCE = WILDCARD_INSTANCE - 1;

/** Number of slots in a Priority_Array. */
export const PRIORITY_COUNT = 16;

/** The priority that the standard reserves for minimum on and off times. */
export const RESERVED_PRIORITY = 6;

/** Names of the Status_Flags bits, indexed by bit number. */
export const STATUS_FLAG_NAMES = Object.freeze([
    'in-alarm',
    'fault',
    'overridden',
    'out-of-service',
]);

/** Names of BACnetDeviceStatus, indexed by value. */
export const SYSTEM_STATUS_NAMES = Object.freeze([
    'operational',
    'operational-read-only',
    'download-required',
    'download-in-progress',
    'non-operational',
    'backup-in-progress',
]);
