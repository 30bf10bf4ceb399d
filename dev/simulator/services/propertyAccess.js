import { WILDCARD_DEVICE_REF } from '../../../services/bacnet/codec/readProperty.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { createErrorReply } from '../refusals.js';

/** Reads a property identifier at `contextTag` and the optional array index that follows it. */
export function readPropertyAndIndex(reader, contextTag) {
    const propertyId = reader.readEnumerated(contextTag);
    const indexTag = contextTag + 1;
    return {
        propertyId,
        arrayIndex: reader.hasContextTag(indexTag) ? reader.readUnsigned(indexTag) : undefined,
    };
}

export function writePropertyAndIndex(writer, { propertyId, arrayIndex }, contextTag) {
    writer.writeEnumerated(propertyId, contextTag);
    if (arrayIndex !== undefined) {
        writer.writeUnsigned(arrayIndex, contextTag + 1);
    }
}

export function resolveWildcardRef(device, ref) {
    return ref === WILDCARD_DEVICE_REF && device.options.acceptsWildcardInstance ? device.ref : ref;
}

export function getExistingObject(device, ref) {
    const object = device.getObject(ref);
    if (object === undefined) {
        throw createErrorReply('object', 'unknown-object');
    }
    return object;
}

export function getExistingProperty(device, ref, { propertyId, arrayIndex }) {
    const property = getExistingObject(device, ref).properties.get(propertyId);
    if (property === undefined || device.options.absentPropertyIds.includes(propertyId)) {
        throw createErrorReply('property', 'unknown-property');
    }
    if (arrayIndex !== undefined && !property.getElements) {
        throw createErrorReply('property', 'property-is-not-an-array');
    }
    if (arrayIndex !== undefined && arrayIndex > property.getElements().length) {
        throw createErrorReply('property', 'invalid-array-index');
    }
    return property;
}

/** Returns the encoded value of a property, or throws a Refusal. */
export function encodePropertyValue(device, ref, reference, source) {
    const property = getExistingProperty(device, ref, reference);
    const { arrayIndex } = reference;
    const writer = new TagWriter();
    if (!property.getElements) {
        property.encode(writer, { source });
    } else if (arrayIndex === undefined) {
        const elements = property.getElements().slice(0, device.options.maxWholeArrayLength);
        elements.forEach((element) => property.encodeElement(writer, element));
    } else if (arrayIndex === 0) {
        writer.writeUnsigned(property.getElements().length);
    } else {
        property.encodeElement(writer, property.getElements()[arrayIndex - 1]);
    }
    return writer.toBytes();
}
