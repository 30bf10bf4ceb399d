import { decodeUint16, encodeUint16 } from './bvlc.js';
import { concatBytes } from './concatBytes.js';
import { createMalformedError } from './createMalformedError.js';

const PROTOCOL_VERSION = 1;
const NETWORK_MESSAGE_BIT = 0x80;
const DESTINATION_BIT = 0x20;
const SOURCE_BIT = 0x08;
const REPLY_EXPECTED_BIT = 0x04;
const INITIAL_HOP_COUNT = 255;

/** @typedef {{networkNumber: number, macAddress: Uint8Array}} RoutedAddress Empty MAC: broadcast. */

function encodeAddress(address) {
    return address
        ? [...encodeUint16(address.networkNumber), address.macAddress.length, ...address.macAddress]
        : [];
}

/**
 * @param {{payload: Uint8Array, destination?: ?RoutedAddress, source?: ?RoutedAddress,
 *     isReplyExpected?: boolean, isNetworkMessage?: boolean}} npdu
 *     `payload` is an APDU, or a network-layer message starting with its type.
 */
export function encodeNpdu({ payload, destination, source, isReplyExpected, isNetworkMessage }) {
    const control =
        (isNetworkMessage ? NETWORK_MESSAGE_BIT : 0) |
        (destination ? DESTINATION_BIT : 0) |
        (source ? SOURCE_BIT : 0) |
        (isReplyExpected ? REPLY_EXPECTED_BIT : 0);
    return concatBytes([
        [PROTOCOL_VERSION, control],
        encodeAddress(destination),
        encodeAddress(source),
        destination ? [INITIAL_HOP_COUNT] : [],
        payload,
    ]);
}

/** The inverse of encodeNpdu; an absent address is null. */
export function decodeNpdu(bytes) {
    if (bytes[0] !== PROTOCOL_VERSION) {
        throw createMalformedError(`NPDU has protocol version ${bytes[0]}`);
    }
    const control = bytes[1];
    let offset = 2;

    function readAddress() {
        const networkNumber = decodeUint16(bytes, offset);
        const macStart = offset + 3;
        offset = macStart + (bytes[offset + 2] ?? 0);
        return { networkNumber, macAddress: new Uint8Array(bytes.subarray(macStart, offset)) };
    }

    const destination = control & DESTINATION_BIT ? readAddress() : null;
    const source = control & SOURCE_BIT ? readAddress() : null;
    const payloadStart = destination ? offset + 1 : offset;
    if (payloadStart >= bytes.length) {
        throw createMalformedError(`NPDU of ${bytes.length} bytes has no payload`);
    }
    return {
        destination,
        source,
        isReplyExpected: (control & REPLY_EXPECTED_BIT) !== 0,
        isNetworkMessage: (control & NETWORK_MESSAGE_BIT) !== 0,
        payload: bytes.subarray(payloadStart),
    };
}
