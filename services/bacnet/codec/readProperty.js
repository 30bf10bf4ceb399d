import { WILDCARD_INSTANCE } from '../../../constants/bacnetObjects.js';
import { readDeviceError } from './deviceErrors.js';
import { TagReader } from './TagReader.js';
import { TagWriter } from './TagWriter.js';

/**
 * @typedef {object} PropertyRead
 * @property {string} ref
 * @property {number} propertyId
 * @property {number} [arrayIndex] 0 is the length of an array; omit it for the whole property.
 * @property {(reader: TagReader) => unknown} [decode] Parses the value. The default takes the
 *     first application-tagged value.
 * @property {number} [valueLength] Expected size of the encoded value in bytes, to size batches.
 *
 * @typedef {{value: unknown, byteLength: number} | {error: Error, byteLength: number}} ReadOutcome
 */

export const WILDCARD_DEVICE_REF = `device:${WILDCARD_INSTANCE}`;
export const EMBEDDED_ERROR_LENGTH = 4;

function decodeFirstValue(reader) {
    return reader.isAtEnd() ? null : reader.readAnyValue();
}

/** A value of the wrong datatype fails its own read, and leaves the rest of the reply usable. */
function readOutcome(reader, contextTag, decode = decodeFirstValue) {
    reader.readOpeningTag(contextTag);
    const start = reader.offset;
    while (!reader.hasClosingTag(contextTag)) {
        reader.skipValue();
    }
    const end = reader.offset;
    reader.readClosingTag(contextTag);
    try {
        return { value: decode(new TagReader(reader.bytes, start, end)), byteLength: end - start };
    } catch (error) {
        return { error, byteLength: end - start };
    }
}

function readErrorOutcome(reader) {
    reader.readOpeningTag(5);
    const error = readDeviceError(reader);
    reader.readClosingTag(5);
    return { error, byteLength: EMBEDDED_ERROR_LENGTH };
}

function isSameProperty(read, ref, propertyId, arrayIndex) {
    return (
        read.propertyId === propertyId &&
        (read.arrayIndex ?? null) === arrayIndex &&
        (read.ref === ref || (read.ref === WILDCARD_DEVICE_REF && ref.startsWith('device:')))
    );
}

/** Writes the object, property and index with which ReadProperty and WriteProperty start. */
export function writePropertyReference(writer, { ref, propertyId, arrayIndex }) {
    writer.writeObjectRef(ref, 0).writeEnumerated(propertyId, 1);
    return Number.isInteger(arrayIndex) ? writer.writeUnsigned(arrayIndex, 2) : writer;
}

/** @param {PropertyRead} read */
export function encodeReadProperty(read) {
    return writePropertyReference(new TagWriter(), read).toBytes();
}

/** @returns {ReadOutcome | undefined} undefined when the reply is about another property. */
export function decodeReadPropertyAck(reader, read) {
    const ref = reader.readObjectRef(0);
    const propertyId = reader.readEnumerated(1);
    const arrayIndex = reader.hasContextTag(2) ? reader.readUnsigned(2) : null;
    return isSameProperty(read, ref, propertyId, arrayIndex)
        ? readOutcome(reader, 3, read.decode)
        : undefined;
}

/** @param {PropertyRead[]} reads Adjacent reads of one object share an access specification. */
export function encodeReadPropertyMultiple(reads) {
    const writer = new TagWriter();
    reads.forEach(({ ref, propertyId, arrayIndex }, index) => {
        if (ref !== reads[index - 1]?.ref) {
            writer.writeObjectRef(ref, 0).writeOpeningTag(1);
        }
        writer.writeEnumerated(propertyId, 0);
        if (Number.isInteger(arrayIndex)) {
            writer.writeUnsigned(arrayIndex, 1);
        }
        if (ref !== reads[index + 1]?.ref) {
            writer.writeClosingTag(1);
        }
    });
    return writer.toBytes();
}

/**
 * Assigns each result to the read with the same object, property and index, in any order.
 *
 * @returns {(?ReadOutcome)[] | undefined} In the order of `reads`, with null for a read that the
 *     device left out; undefined when the reply holds other properties in place of the requested ones.
 */
export function decodeReadPropertyMultipleAck(reader, reads) {
    const outcomes = new Array(reads.length).fill(null);
    let index = -1;
    let hasUnrequestedResult = false;

    function findUnansweredIndex(ref, propertyId, arrayIndex) {
        // The search starts after the previous match, so results in order take one step each.
        for (let step = 1; step <= reads.length; step++) {
            const candidate = (index + step) % reads.length;
            if (
                outcomes[candidate] === null &&
                isSameProperty(reads[candidate], ref, propertyId, arrayIndex)
            ) {
                return candidate;
            }
        }
        return -1;
    }

    while (!reader.isAtEnd()) {
        const ref = reader.readObjectRef(0);
        if (!reader.hasOpeningTag(1)) {
            continue;
        }
        reader.readOpeningTag(1);
        while (!reader.hasClosingTag(1)) {
            const propertyId = reader.readEnumerated(2);
            const arrayIndex = reader.hasContextTag(3) ? reader.readUnsigned(3) : null;
            const readIndex = findUnansweredIndex(ref, propertyId, arrayIndex);
            if (readIndex === -1) {
                hasUnrequestedResult = true;
                reader.skipValue();
            } else {
                index = readIndex;
                outcomes[index] = reader.hasOpeningTag(4)
                    ? readOutcome(reader, 4, reads[index].decode)
                    : readErrorOutcome(reader);
            }
        }
        reader.readClosingTag(1);
    }
    return hasUnrequestedResult && outcomes.includes(null) ? undefined : outcomes;
}
