import { PduType, UnconfirmedService } from '../../../constants/bacnetProtocol.js';
import { createMalformedError } from './createMalformedError.js';
import { getObjectInstance, getObjectTypeName } from './objectRef.js';
import { WILDCARD_DEVICE_REF } from './readProperty.js';
import { TagReader } from './TagReader.js';
import { TagWriter } from './TagWriter.js';

/** A Who-Is without limits, which every device answers. */
export const WHO_IS_APDU = Object.freeze({
    pduType: PduType.UNCONFIRMED_REQUEST,
    serviceChoice: UnconfirmedService.WHO_IS,
});

/** Returns a Who-Is that only the device `deviceInstance` answers. */
export function createWhoIsApdu(deviceInstance) {
    const writer = new TagWriter()
        .writeUnsigned(deviceInstance, 0)
        .writeUnsigned(deviceInstance, 1);
    return { ...WHO_IS_APDU, payload: writer.toBytes() };
}

/** @returns {?{deviceInstance: number, vendorId: number}} null unless `apdu` is an I-Am. */
export function decodeIAm(apdu) {
    if (
        apdu?.pduType !== PduType.UNCONFIRMED_REQUEST ||
        apdu.serviceChoice !== UnconfirmedService.I_AM
    ) {
        return null;
    }
    const reader = new TagReader(apdu.payload);
    const ref = reader.readObjectRef();
    if (getObjectTypeName(ref) !== 'device' || ref === WILDCARD_DEVICE_REF) {
        throw createMalformedError(`I-Am names ${ref}, which is not a configured device`);
    }
    // The maximum APDU length and segmentation are read from the device when connecting.
    reader.skipValue();
    reader.skipValue();
    return { deviceInstance: getObjectInstance(ref), vendorId: reader.readUnsigned() };
}
