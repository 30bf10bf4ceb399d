import { Buffer } from 'buffer';

import { ApplicationTag, CharacterSet } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { parseObjectRef } from './objectRef.js';
import { BASE_YEAR, UNSPECIFIED_FIELD } from './primitives.js';

const CONTEXT_CLASS_BIT = 0x08;
const EXTENDED_LENGTH = 5;
const OPENING_TAG = 6;
const CLOSING_TAG = 7;
const EXTENDED_TAG_NUMBER = 15;

const floatView = new DataView(new ArrayBuffer(8));
const floatBytes = new Uint8Array(floatView.buffer);

function assertInteger(typeName, value, min, max) {
    if (!Number.isInteger(value) || value < min || value > max) {
        const message = `${typeName} value ${value} is not an integer from ${min} to ${max}`;
        throw new PlenumError(ErrorCode.INVALID_ARGUMENT, message);
    }
}

/** Returns the `length` low bytes of `value`, most significant first. */
function splitInteger(value, length) {
    const content = [];
    for (let shift = (length - 1) * 8; shift >= 0; shift -= 8) {
        content.push((value >> shift) & 0xff);
    }
    return content;
}

function encodeUnsigned(value) {
    assertInteger('Unsigned', value, 0, 0xffffffff);
    return splitInteger(value, Math.max(1, Math.ceil((32 - Math.clz32(value)) / 8)));
}

function encodeSigned(value) {
    assertInteger('Signed', value, -0x80000000, 0x7fffffff);
    const magnitudeBitCount = 32 - Math.clz32(value < 0 ? ~value : value);
    return splitInteger(value, Math.ceil((magnitudeBitCount + 1) / 8));
}

function encodeReal(value) {
    floatView.setFloat32(0, value);
    return floatBytes.subarray(0, 4);
}

function encodeDouble(value) {
    floatView.setFloat64(0, value);
    return floatBytes;
}

function encodeBitString(bits) {
    const byteCount = Math.ceil(bits.length / 8);
    const content = new Uint8Array(1 + byteCount);
    content[0] = byteCount * 8 - bits.length;
    bits.forEach((isSet, index) => {
        content[1 + (index >> 3)] |= isSet ? 0x80 >> (index & 7) : 0;
    });
    return content;
}

function encodeField(field) {
    if (field === null) {
        return UNSPECIFIED_FIELD;
    }
    assertInteger('Date or Time field', field, 0, UNSPECIFIED_FIELD - 1);
    return field;
}

const CONTENT_ENCODERS = {
    [ApplicationTag.NULL]: () => [],
    [ApplicationTag.BOOLEAN]: (value) => [value ? 1 : 0],
    [ApplicationTag.UNSIGNED]: encodeUnsigned,
    [ApplicationTag.SIGNED]: encodeSigned,
    [ApplicationTag.REAL]: encodeReal,
    [ApplicationTag.DOUBLE]: encodeDouble,
    [ApplicationTag.OCTET_STRING]: (bytes) => bytes,
    [ApplicationTag.CHARACTER_STRING]: (text) => [CharacterSet.UTF_8, ...Buffer.from(text, 'utf8')],
    [ApplicationTag.BIT_STRING]: encodeBitString,
    [ApplicationTag.ENUMERATED]: encodeUnsigned,
    [ApplicationTag.DATE]: ({ year, month, day, weekday }) =>
        [year === null ? null : year - BASE_YEAR, month, day, weekday].map(encodeField),
    [ApplicationTag.TIME]: ({ hour, minute, second, hundredths }) =>
        [hour, minute, second, hundredths].map(encodeField),
    [ApplicationTag.OBJECT_IDENTIFIER]: (ref) => splitInteger(parseObjectRef(ref), 4),
};

/**
 * Writes tagged values in sequence, in the shapes that TagReader returns. A `writeXxx` method
 * writes an application tag, or a context tag when given `contextTag`, and returns the writer.
 * A value that its datatype cannot hold throws INVALID_ARGUMENT.
 */
export class TagWriter {
    constructor() {
        this.output = [];
    }

    /** The number of bytes written so far. */
    get length() {
        return this.output.length;
    }

    toBytes() {
        return new Uint8Array(this.output);
    }

    /** Appends bytes that are already encoded. */
    writeRawBytes(bytes) {
        for (let index = 0; index < bytes.length; index++) {
            this.output.push(bytes[index]);
        }
        return this;
    }

    writeTagHeader(tagNumber, lowBits) {
        if (tagNumber < EXTENDED_TAG_NUMBER) {
            this.output.push((tagNumber << 4) | lowBits);
        } else {
            this.output.push((EXTENDED_TAG_NUMBER << 4) | lowBits, tagNumber);
        }
        return this;
    }

    writeOpeningTag(contextTag) {
        return this.writeTagHeader(contextTag, CONTEXT_CLASS_BIT | OPENING_TAG);
    }

    writeClosingTag(contextTag) {
        return this.writeTagHeader(contextTag, CONTEXT_CLASS_BIT | CLOSING_TAG);
    }

    /** Writes encoded `bytes` between the opening and closing tag `contextTag`. */
    writeEnclosedBytes(bytes, contextTag) {
        return this.writeOpeningTag(contextTag).writeRawBytes(bytes).writeClosingTag(contextTag);
    }

    /** Writes `value` as the datatype `applicationTag`. */
    writeValue(applicationTag, value, contextTag) {
        if (applicationTag === ApplicationTag.BOOLEAN && contextTag === undefined) {
            return this.writeTagHeader(applicationTag, value ? 1 : 0);
        }
        const content = CONTENT_ENCODERS[applicationTag](value);
        const { length } = content;
        const classBit = contextTag === undefined ? 0 : CONTEXT_CLASS_BIT;
        this.writeTagHeader(
            contextTag ?? applicationTag,
            classBit | Math.min(length, EXTENDED_LENGTH),
        );
        if (length > 0xffff) {
            this.output.push(255, ...splitInteger(length, 4));
        } else if (length >= 254) {
            this.output.push(254, ...splitInteger(length, 2));
        } else if (length >= EXTENDED_LENGTH) {
            this.output.push(length);
        }
        return this.writeRawBytes(content);
    }

    writeBoolean(value, contextTag) {
        return this.writeValue(ApplicationTag.BOOLEAN, value, contextTag);
    }

    writeUnsigned(value, contextTag) {
        return this.writeValue(ApplicationTag.UNSIGNED, value, contextTag);
    }

    writeSigned(value, contextTag) {
        return this.writeValue(ApplicationTag.SIGNED, value, contextTag);
    }

    writeReal(value, contextTag) {
        return this.writeValue(ApplicationTag.REAL, value, contextTag);
    }

    writeEnumerated(value, contextTag) {
        return this.writeValue(ApplicationTag.ENUMERATED, value, contextTag);
    }

    writeOctetString(bytes, contextTag) {
        return this.writeValue(ApplicationTag.OCTET_STRING, bytes, contextTag);
    }

    writeCharacterString(text, contextTag) {
        return this.writeValue(ApplicationTag.CHARACTER_STRING, text, contextTag);
    }

    writeBitString(bits, contextTag) {
        return this.writeValue(ApplicationTag.BIT_STRING, bits, contextTag);
    }

    writeDate(date, contextTag) {
        return this.writeValue(ApplicationTag.DATE, date, contextTag);
    }

    writeTime(time, contextTag) {
        return this.writeValue(ApplicationTag.TIME, time, contextTag);
    }

    writeObjectRef(ref, contextTag) {
        return this.writeValue(ApplicationTag.OBJECT_IDENTIFIER, ref, contextTag);
    }
}
