import { Buffer } from 'buffer';

import { ApplicationTag, CharacterSet } from '../../../constants/bacnetProtocol.js';
import { createMalformedError } from './createMalformedError.js';
import { formatObjectRef } from './objectRef.js';

export const UNSPECIFIED_FIELD = 0xff;
export const BASE_YEAR = 1900;
const MAX_INTEGER_LENGTH = 8;

const floatView = new DataView(new ArrayBuffer(8));

function assertLength(typeName, length, minLength, maxLength = minLength) {
    if (length < minLength || length > maxLength) {
        throw createMalformedError(`${typeName} has an invalid length of ${length} bytes`);
    }
}

function decodeUnsigned(bytes, start, length) {
    assertLength('Unsigned', length, 1, MAX_INTEGER_LENGTH);
    let value = 0;
    for (let index = start; index < start + length; index++) {
        value = value * 256 + bytes[index];
    }
    return value;
}

function decodeSigned(bytes, start, length) {
    assertLength('Signed', length, 1, MAX_INTEGER_LENGTH);
    let value = (bytes[start] << 24) >> 24;
    for (let index = start + 1; index < start + length; index++) {
        value = value * 256 + bytes[index];
    }
    return value;
}

function readInt32(bytes, start) {
    return (
        (bytes[start] << 24) | (bytes[start + 1] << 16) | (bytes[start + 2] << 8) | bytes[start + 3]
    );
}

function decodeReal(bytes, start, length) {
    assertLength('Real', length, 4);
    floatView.setInt32(0, readInt32(bytes, start));
    return floatView.getFloat32(0);
}

function decodeDouble(bytes, start, length) {
    assertLength('Double', length, 8);
    floatView.setInt32(0, readInt32(bytes, start));
    floatView.setInt32(4, readInt32(bytes, start + 4));
    return floatView.getFloat64(0);
}

function decodeCharacterString(bytes, start, length) {
    // Some devices omit the character set byte from an empty string.
    if (length === 0) {
        return '';
    }
    const text = Buffer.from(bytes.buffer, bytes.byteOffset + start + 1, length - 1);
    switch (bytes[start]) {
        case CharacterSet.UTF_8:
            return text.toString('utf8');
        case CharacterSet.ISO_8859_1:
            return text.toString('latin1');
        case CharacterSet.UCS_2:
            // swap16 works in place, so it gets a copy.
            return text.length % 2 === 0 ? Buffer.from(text).swap16().toString('utf16le') : null;
        default:
            return null;
    }
}

function decodeBitString(bytes, start, length) {
    assertLength('BitString', length, 1, Infinity);
    const unusedBitCount = bytes[start];
    if (unusedBitCount > 7) {
        throw createMalformedError(`BitString declares ${unusedBitCount} unused bits`);
    }
    const bits = [];
    const bitCount = (length - 1) * 8 - unusedBitCount;
    for (let index = 0; index < bitCount; index++) {
        bits.push((bytes[start + 1 + (index >> 3)] & (0x80 >> (index & 7))) !== 0);
    }
    return bits;
}

/** Returns null for the byte that means "any" in a date or time. */
export function decodeField(byte) {
    return byte === UNSPECIFIED_FIELD ? null : byte;
}

function decodeDate(bytes, start, length) {
    assertLength('Date', length, 4);
    return {
        year: bytes[start] === UNSPECIFIED_FIELD ? null : BASE_YEAR + bytes[start],
        month: decodeField(bytes[start + 1]),
        day: decodeField(bytes[start + 2]),
        weekday: decodeField(bytes[start + 3]),
    };
}

function decodeTime(bytes, start, length) {
    assertLength('Time', length, 4);
    return {
        hour: decodeField(bytes[start]),
        minute: decodeField(bytes[start + 1]),
        second: decodeField(bytes[start + 2]),
        hundredths: decodeField(bytes[start + 3]),
    };
}

function decodeObjectRef(bytes, start, length) {
    assertLength('ObjectIdentifier', length, 4);
    return formatObjectRef(readInt32(bytes, start));
}

/** `(bytes, start, length) => value` for the content of each datatype, keyed by ApplicationTag. */
export const CONTENT_DECODERS = {
    [ApplicationTag.NULL]: () => null,
    [ApplicationTag.BOOLEAN]: (bytes, start, length) => decodeUnsigned(bytes, start, length) !== 0,
    [ApplicationTag.UNSIGNED]: decodeUnsigned,
    [ApplicationTag.SIGNED]: decodeSigned,
    [ApplicationTag.REAL]: decodeReal,
    [ApplicationTag.DOUBLE]: decodeDouble,
    [ApplicationTag.OCTET_STRING]: (bytes, start, length) => bytes.subarray(start, start + length),
    [ApplicationTag.CHARACTER_STRING]: decodeCharacterString,
    [ApplicationTag.BIT_STRING]: decodeBitString,
    [ApplicationTag.ENUMERATED]: decodeUnsigned,
    [ApplicationTag.DATE]: decodeDate,
    [ApplicationTag.TIME]: decodeTime,
    [ApplicationTag.OBJECT_IDENTIFIER]: decodeObjectRef,
};
