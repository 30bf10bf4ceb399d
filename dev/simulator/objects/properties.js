import { Buffer } from 'buffer';

import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag, CharacterSet } from '../../../constants/bacnetProtocol.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { createErrorReply } from '../refusals.js';

/**
 * @typedef {object} Property A BACnetARRAY has `getElements` and `encodeElement`; any other
 *     property has `encode`. Without `write` it is read-only.
 * @property {(writer, { source }) => void} [encode]
 * @property {() => Array} [getElements]
 * @property {(writer, element) => void} [encodeElement]
 * @property {({ reader, valueBytes, arrayIndex, priority, source }) => void} [write]
 * @property {boolean} [isOptional] Whether ReadPropertyMultiple lists it under OPTIONAL.
 */

/** The app's property identifiers, and those that only a device needs. */
export const DevicePropertyId = Object.freeze({
    ...PropertyId,
    ALL: 8,
    APDU_SEGMENT_TIMEOUT: 10,
    APDU_TIMEOUT: 11,
    ARCHIVE: 13,
    BUFFER_SIZE: 126,
    COV_INCREMENT: 22,
    DATABASE_REVISION: 155,
    DEVICE_ADDRESS_BINDING: 30,
    FILE_ACCESS_METHOD: 41,
    FILE_TYPE: 43,
    MODIFICATION_DATE: 71,
    NODE_TYPE: 208,
    NUMBER_OF_APDU_RETRIES: 73,
    OBJECT_TYPE: 79,
    OPTIONAL: 80,
    POLARITY: 84,
    PRIORITY_FOR_WRITING: 88,
    PROPERTY_LIST: 371,
    PROTOCOL_OBJECT_TYPES_SUPPORTED: 96,
    PROTOCOL_VERSION: 98,
    READ_ONLY: 99,
    RELIABILITY: 103,
    REQUIRED: 105,
});

const TEXT_ENCODERS = {
    'utf-8': (text) => [CharacterSet.UTF_8, ...Buffer.from(text, 'utf8')],
    'ucs-2': (text) => [CharacterSet.UCS_2, ...Buffer.from(text, 'utf16le').swap16()],
    'iso-8859-1': (text) => [CharacterSet.ISO_8859_1, ...Buffer.from(text, 'latin1')],
};

/** TagWriter writes only UTF-8, so this writes an OctetString and changes its tag number. */
export function writeText(writer, text, characterSet) {
    const bytes = new TagWriter().writeOctetString(TEXT_ENCODERS[characterSet](text)).toBytes();
    bytes[0] = (ApplicationTag.CHARACTER_STRING << 4) | (bytes[0] & 0x0f);
    writer.writeRawBytes(bytes);
}

/** A read-only property of one datatype. `value` is a constant, or a function that returns it. */
export function defineValue(applicationTag, value) {
    const getValue = typeof value === 'function' ? value : () => value;
    return { encode: (writer) => writer.writeValue(applicationTag, getValue()) };
}

/** A read-only CharacterString in the character set of the device's `options`. */
export function defineText(options, text) {
    return { encode: (writer) => writeText(writer, text, options.characterSet) };
}

/** A read-only BACnetARRAY of CharacterString. */
export function defineTextArray(options, texts) {
    return {
        getElements: () => texts,
        encodeElement: (writer, text) => writeText(writer, text, options.characterSet),
    };
}

export function markOptional(property) {
    return { ...property, isOptional: true };
}

/** Reads the only value of a write, and refuses any datatype but `applicationTag`. */
export function readWrittenValue(reader, applicationTag) {
    if (!reader.hasApplicationTag(applicationTag)) {
        throw createErrorReply('property', 'invalid-data-type');
    }
    const value = reader.readValue(applicationTag);
    if (!reader.isAtEnd()) {
        throw createErrorReply('property', 'invalid-data-type');
    }
    return value;
}
