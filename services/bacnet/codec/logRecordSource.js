/** Values of a trend log's Logging_Type. */
export const LoggingType = Object.freeze({ POLLED: 0, COV: 1, TRIGGERED: 2 });

/** Context tags of BACnetDeviceObjectPropertyReference. */
export const LogSourceTag = Object.freeze({ OBJECT: 0, PROPERTY: 1, ARRAY_INDEX: 2, DEVICE: 3 });

/** Reads Log_DeviceObjectProperty as `{ ref, propertyId, deviceRef }`; `deviceRef` may be null. */
export function readLogSource(reader) {
    const ref = reader.readObjectRef(LogSourceTag.OBJECT);
    const propertyId = reader.readEnumerated(LogSourceTag.PROPERTY);
    if (reader.hasContextTag(LogSourceTag.ARRAY_INDEX)) {
        reader.skipValue();
    }
    const deviceRef = reader.hasContextTag(LogSourceTag.DEVICE)
        ? reader.readObjectRef(LogSourceTag.DEVICE)
        : null;
    return { ref, propertyId, deviceRef };
}
