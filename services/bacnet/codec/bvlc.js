import { BvlcFunction } from '../../../constants/bacnetProtocol.js';
import { concatBytes } from './concatBytes.js';
import { createMalformedError } from './createMalformedError.js';

const BACNET_IP_TYPE = 0x81;
const HEADER_LENGTH = 4;
const ADDRESS_LENGTH = 6;

/** Encodes the payload of a BVLC-Result (the code) or Register-Foreign-Device (the lifetime). */
export function encodeUint16(value) {
    return Uint8Array.of(value >> 8, value & 0xff);
}

/** Reads a big-endian 16-bit integer at `offset`. */
export function decodeUint16(bytes, offset = 0) {
    if (offset + 2 > bytes.length) {
        throw createMalformedError(`16-bit field at offset ${offset} ends after the data`);
    }
    return (bytes[offset] << 8) | bytes[offset + 1];
}

/**
 * @param {{bvlcFunction: number, payload: Uint8Array, origin?: {host: string, port: number}}} message
 *     `origin` is the first sender of a Forwarded-NPDU.
 * @returns {Uint8Array} One UDP payload.
 */
export function encodeBvlc({ bvlcFunction, payload, origin }) {
    const address = origin
        ? [...origin.host.split('.').map(Number), ...encodeUint16(origin.port)]
        : [];
    const length = HEADER_LENGTH + address.length + payload.length;
    return concatBytes([[BACNET_IP_TYPE, bvlcFunction], encodeUint16(length), address, payload]);
}

/** The inverse of encodeBvlc; `origin` is null unless forwarded. Ignores padding at the end. */
export function decodeBvlc(bytes) {
    const length = decodeUint16(bytes, 2);
    const bvlcFunction = bytes[1];
    const isForwarded = bvlcFunction === BvlcFunction.FORWARDED_NPDU;
    const payloadStart = HEADER_LENGTH + (isForwarded ? ADDRESS_LENGTH : 0);
    if (bytes[0] !== BACNET_IP_TYPE || length < payloadStart || length > bytes.length) {
        throw createMalformedError(
            `BVLC header has type ${bytes[0]} and length ${length} in ${bytes.length} bytes`,
        );
    }
    const origin = isForwarded
        ? { host: bytes.subarray(4, 8).join('.'), port: decodeUint16(bytes, 8) }
        : null;
    return { bvlcFunction, origin, payload: bytes.subarray(payloadStart, length) };
}
