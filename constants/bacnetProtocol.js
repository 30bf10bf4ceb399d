/** The standard UDP port of BACnet/IP (0xBAC0). */
export const BACNET_PORT = 47808;

export const MAX_PORT = 65_535;

/** The largest APDU that BACnet/IP carries, in bytes. */
export const MAX_APDU_LENGTH = 1476;

/** The network number that addresses every network behind every router. */
export const GLOBAL_BROADCAST_NETWORK = 0xffff;

/** The highest number of one network. */
export const MAX_NETWORK_NUMBER = GLOBAL_BROADCAST_NETWORK - 1;

/** How often an unanswered Who-Is is repeated, and how long a discovery listens. */
export const WHO_IS_INTERVAL_MS = 1000;
export const DISCOVERY_TIMEOUT_MS = 3000;

export const BvlcFunction = Object.freeze({
    RESULT: 0x00,
    FORWARDED_NPDU: 0x04,
    REGISTER_FOREIGN_DEVICE: 0x05,
    DISTRIBUTE_BROADCAST: 0x09,
    UNICAST_NPDU: 0x0a,
    BROADCAST_NPDU: 0x0b,
});

export const BvlcResult = Object.freeze({
    SUCCESS: 0x0000,
    REGISTER_FOREIGN_DEVICE_NAK: 0x0030,
    DISTRIBUTE_BROADCAST_NAK: 0x0060,
});

export const PduType = Object.freeze({
    CONFIRMED_REQUEST: 0,
    UNCONFIRMED_REQUEST: 1,
    SIMPLE_ACK: 2,
    COMPLEX_ACK: 3,
    SEGMENT_ACK: 4,
    ERROR: 5,
    REJECT: 6,
    ABORT: 7,
});

/** The bytes of an APDU before its service parameters. */
export const ApduHeaderLength = Object.freeze({
    REQUEST: 4,
    REQUEST_SEGMENT: 6,
    COMPLEX_ACK: 3,
    COMPLEX_ACK_SEGMENT: 5,
});

export const ConfirmedService = Object.freeze({
    ACKNOWLEDGE_ALARM: 0,
    COV_NOTIFICATION: 1,
    GET_ALARM_SUMMARY: 3,
    SUBSCRIBE_COV: 5,
    ATOMIC_READ_FILE: 6,
    READ_PROPERTY: 12,
    READ_PROPERTY_MULTIPLE: 14,
    WRITE_PROPERTY: 15,
    READ_RANGE: 26,
    GET_EVENT_INFORMATION: 29,
});

export const UnconfirmedService = Object.freeze({
    I_AM: 0,
    COV_NOTIFICATION: 2,
    WHO_IS: 8,
});

export const Segmentation = Object.freeze({ BOTH: 0, TRANSMIT: 1, RECEIVE: 2, NONE: 3 });

export const ApplicationTag = Object.freeze({
    NULL: 0,
    BOOLEAN: 1,
    UNSIGNED: 2,
    SIGNED: 3,
    REAL: 4,
    DOUBLE: 5,
    OCTET_STRING: 6,
    CHARACTER_STRING: 7,
    BIT_STRING: 8,
    ENUMERATED: 9,
    DATE: 10,
    TIME: 11,
    OBJECT_IDENTIFIER: 12,
});

export const CharacterSet = Object.freeze({ UTF_8: 0, UCS_2: 4, ISO_8859_1: 5 });
