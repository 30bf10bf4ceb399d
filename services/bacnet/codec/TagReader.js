import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { createMalformedError } from './createMalformedError.js';
import { CONTENT_DECODERS } from './primitives.js';

const TagKind = { END: 0, APPLICATION: 1, CONTEXT: 2, OPENING: 3, CLOSING: 4 };
const TAG_KIND_NAMES = [
    'end of data',
    'application tag',
    'context tag',
    'opening tag',
    'closing tag',
];
const { END, APPLICATION, CONTEXT, OPENING, CLOSING } = TagKind;

/**
 * Reads tagged values in sequence. A `readXxx` method reads an application-tagged value, or a
 * context-tagged one when given `contextTag`. Any other input throws MALFORMED_MESSAGE.
 *
 * The header of the next tag is parsed once and kept in fields, so a lookahead allocates nothing.
 */
export class TagReader {
    /** Reads `bytes` (a Uint8Array) from index `start` up to, not including, index `end`. */
    constructor(bytes, start = 0, end = bytes.length) {
        this.bytes = bytes;
        this.end = end;
        this.seekTo(start);
    }

    /** Moves to the tag that starts at `offset` and parses its header. */
    seekTo(offset) {
        const { bytes, end } = this;
        this.offset = offset;
        if (offset >= end) {
            this.tagKind = END;
            this.tagNumber = 0;
            this.contentStart = end;
            this.contentLength = 0;
            return;
        }
        const header = bytes[offset];
        let cursor = offset + 1;
        let tagKind = header & 0x08 ? CONTEXT : APPLICATION;
        const tagNumber = header >= 0xf0 ? bytes[cursor++] : header >> 4;
        let length = header & 0x07;
        if (tagKind === APPLICATION && tagNumber === ApplicationTag.BOOLEAN) {
            length = 0;
        } else if (length === 5) {
            length = bytes[cursor++];
            if (length >= 254) {
                const lengthEnd = cursor + (length === 254 ? 2 : 4);
                for (length = 0; cursor < lengthEnd; cursor++) {
                    length = length * 256 + bytes[cursor];
                }
            }
        } else if (length > 5) {
            if (tagKind === APPLICATION) {
                throw createMalformedError(`Application tag at offset ${offset} is constructed`);
            }
            tagKind = length === 6 ? OPENING : CLOSING;
            length = 0;
        }
        if (cursor > end || cursor + length > end) {
            throw createMalformedError(`Tag at offset ${offset} ends after the data`);
        }
        this.tagKind = tagKind;
        this.tagNumber = tagNumber;
        this.contentStart = cursor;
        this.contentLength = length;
    }

    isAtEnd() {
        return this.tagKind === END;
    }

    /** Matches any application tag when `applicationTag` is omitted. */
    hasApplicationTag(applicationTag = this.tagNumber) {
        return this.tagKind === APPLICATION && this.tagNumber === applicationTag;
    }

    hasContextTag(contextTag) {
        return this.tagKind === CONTEXT && this.tagNumber === contextTag;
    }

    hasOpeningTag(contextTag) {
        return this.tagKind === OPENING && this.tagNumber === contextTag;
    }

    hasClosingTag(contextTag) {
        return this.tagKind === CLOSING && this.tagNumber === contextTag;
    }

    createMismatchError(tagKind, tagNumber) {
        const expected = `${TAG_KIND_NAMES[tagKind]} ${tagNumber}`;
        const actual = `${TAG_KIND_NAMES[this.tagKind]} ${this.tagNumber}`;
        return createMalformedError(`Expected ${expected} at offset ${this.offset}, got ${actual}`);
    }

    readOpeningTag(contextTag) {
        if (this.tagKind !== OPENING || this.tagNumber !== contextTag) {
            throw this.createMismatchError(OPENING, contextTag);
        }
        this.seekTo(this.contentStart);
    }

    readClosingTag(contextTag) {
        if (this.tagKind !== CLOSING || this.tagNumber !== contextTag) {
            throw this.createMismatchError(CLOSING, contextTag);
        }
        this.seekTo(this.contentStart);
    }

    /** Reads a value of the datatype `applicationTag`. */
    readValue(applicationTag, contextTag) {
        const tagKind = contextTag === undefined ? APPLICATION : CONTEXT;
        const tagNumber = contextTag ?? applicationTag;
        if (this.tagKind !== tagKind || this.tagNumber !== tagNumber) {
            throw this.createMismatchError(tagKind, tagNumber);
        }
        const { bytes, contentStart, contentLength } = this;
        // An application-tagged Boolean has no content: its value is in the header.
        const value =
            tagKind === APPLICATION && tagNumber === ApplicationTag.BOOLEAN
                ? (bytes[this.offset] & 0x07) !== 0
                : CONTENT_DECODERS[applicationTag](bytes, contentStart, contentLength);
        this.seekTo(contentStart + contentLength);
        return value;
    }

    /** Reads an application-tagged value of any datatype. */
    readAnyValue() {
        if (this.tagKind !== APPLICATION || this.tagNumber > ApplicationTag.OBJECT_IDENTIFIER) {
            throw this.createMismatchError(APPLICATION, '0-12');
        }
        return this.readValue(this.tagNumber);
    }

    /** Like readAnyValue, but returns `{ applicationTag, value }`. */
    readTypedValue() {
        return { applicationTag: this.tagNumber, value: this.readAnyValue() };
    }

    readNull(contextTag) {
        return this.readValue(ApplicationTag.NULL, contextTag);
    }

    readBoolean(contextTag) {
        return this.readValue(ApplicationTag.BOOLEAN, contextTag);
    }

    readUnsigned(contextTag) {
        return this.readValue(ApplicationTag.UNSIGNED, contextTag);
    }

    readSigned(contextTag) {
        return this.readValue(ApplicationTag.SIGNED, contextTag);
    }

    readReal(contextTag) {
        return this.readValue(ApplicationTag.REAL, contextTag);
    }

    readEnumerated(contextTag) {
        return this.readValue(ApplicationTag.ENUMERATED, contextTag);
    }

    readOctetString(contextTag) {
        return this.readValue(ApplicationTag.OCTET_STRING, contextTag);
    }

    /** Returns null for a character set other than UTF-8, ISO 8859-1 and UCS-2. */
    readCharacterString(contextTag) {
        return this.readValue(ApplicationTag.CHARACTER_STRING, contextTag);
    }

    /** Returns an array of booleans, bit 0 first. */
    readBitString(contextTag) {
        return this.readValue(ApplicationTag.BIT_STRING, contextTag);
    }

    /** Returns `{ year, month, day, weekday }`, with null for an unspecified field. */
    readDate(contextTag) {
        return this.readValue(ApplicationTag.DATE, contextTag);
    }

    /** Returns `{ hour, minute, second, hundredths }`, with null for an unspecified field. */
    readTime(contextTag) {
        return this.readValue(ApplicationTag.TIME, contextTag);
    }

    /** Returns a ref such as 'analog-value:3'. */
    readObjectRef(contextTag) {
        return this.readValue(ApplicationTag.OBJECT_IDENTIFIER, contextTag);
    }

    /** Skips one primitive value, or one constructed value with everything nested in it. */
    skipValue() {
        let depth = 0;
        do {
            if (this.tagKind === OPENING) {
                depth++;
            } else if (this.tagKind === CLOSING) {
                depth--;
            }
            if (this.tagKind === END || depth < 0) {
                throw createMalformedError(`Expected a value at offset ${this.offset}`);
            }
            this.seekTo(this.contentStart + this.contentLength);
        } while (depth > 0);
    }

    /** Returns the encoded bytes from index `start`, an earlier `offset`, up to the next tag. */
    getBytesSince(start) {
        return this.bytes.subarray(start, this.offset);
    }

    /** Returns the encoded bytes between the opening and closing tag `contextTag`. */
    readEnclosedBytes(contextTag) {
        this.readOpeningTag(contextTag);
        const start = this.offset;
        while (this.tagKind !== CLOSING) {
            this.skipValue();
        }
        const enclosedBytes = this.getBytesSince(start);
        this.readClosingTag(contextTag);
        return enclosedBytes;
    }

    /**
     * Calls `readElement(reader)`, which must consume one element, until the end of the data, or
     * for everything between the opening and closing tag `contextTag`. Returns the results.
     */
    readList(readElement, contextTag) {
        if (contextTag !== undefined) {
            this.readOpeningTag(contextTag);
        }
        const elements = [];
        while (this.tagKind !== END && this.tagKind !== CLOSING) {
            elements.push(readElement(this));
        }
        if (contextTag !== undefined) {
            this.readClosingTag(contextTag);
        }
        return elements;
    }
}
