/** Context tags of BACnetDeviceObjectPropertyReference. */
export const PropertyReferenceTag = Object.freeze({
    OBJECT: 0,
    PROPERTY: 1,
    ARRAY_INDEX: 2,
    DEVICE: 3,
});

/** Reads a reference as `{ ref, propertyId, deviceRef }`; `deviceRef` may be null. */
export function readPropertyReference(reader) {
    const ref = reader.readObjectRef(PropertyReferenceTag.OBJECT);
    const propertyId = reader.readEnumerated(PropertyReferenceTag.PROPERTY);
    if (reader.hasContextTag(PropertyReferenceTag.ARRAY_INDEX)) {
        reader.skipValue();
    }
    const deviceRef = reader.hasContextTag(PropertyReferenceTag.DEVICE)
        ? reader.readObjectRef(PropertyReferenceTag.DEVICE)
        : null;
    return { ref, propertyId, deviceRef };
}
