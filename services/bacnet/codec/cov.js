import { TagWriter } from './TagWriter.js';

/** Subscribes to unconfirmed notifications for `lifetimeSec`, or cancels when that is null. */
export function encodeSubscribeCov({ processId, ref, lifetimeSec }) {
    const writer = new TagWriter().writeUnsigned(processId, 0).writeObjectRef(ref, 1);
    if (lifetimeSec !== null) {
        writer.writeBoolean(false, 2).writeUnsigned(lifetimeSec, 3);
    }
    return writer.toBytes();
}

/**
 * Decodes a confirmed or unconfirmed COV notification.
 *
 * @returns {{processId: number, deviceRef: string, ref: string, values: Map<number, unknown>}}
 *     `values` is keyed by property ID. Array elements and constructed values are left out.
 */
export function decodeCovNotification(reader) {
    const processId = reader.readUnsigned(0);
    const deviceRef = reader.readObjectRef(1);
    const ref = reader.readObjectRef(2);
    const values = new Map();
    reader.readUnsigned(3);
    reader.readOpeningTag(4);
    while (!reader.hasClosingTag(4)) {
        const propertyId = reader.readEnumerated(0);
        const arrayIndex = reader.hasContextTag(1) ? reader.readUnsigned(1) : null;
        reader.readOpeningTag(2);
        if (arrayIndex === null && reader.hasApplicationTag()) {
            values.set(propertyId, reader.readAnyValue());
        }
        while (!reader.hasClosingTag(2)) {
            reader.skipValue();
        }
        reader.readClosingTag(2);
        if (reader.hasContextTag(3)) {
            reader.skipValue();
        }
    }
    return { processId, deviceRef, ref, values };
}
