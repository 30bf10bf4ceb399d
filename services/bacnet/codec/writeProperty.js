import { writePropertyReference } from './readProperty.js';
import { TagWriter } from './TagWriter.js';

/**
 * @param {{ref: string, propertyId: number, arrayIndex?: number, valueBytes: Uint8Array,
 *     priority?: number}} write `valueBytes` is the value, already tagged.
 */
export function encodeWriteProperty(write) {
    const writer = writePropertyReference(new TagWriter(), write);
    writer.writeEnclosedBytes(write.valueBytes, 3);
    if (Number.isInteger(write.priority)) {
        writer.writeUnsigned(write.priority, 4);
    }
    return writer.toBytes();
}
