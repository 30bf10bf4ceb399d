import { PRIORITY_COUNT } from '../../../constants/bacnetObjects.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { TagReader } from '../../../services/bacnet/codec/TagReader.js';
import { LOGIN_OBJECT_REF } from '../../../services/controller/login/loginObject.js';
import { assertEndOfRequest, createErrorReply, createRejectReply } from '../refusals.js';
import { getExistingProperty, readPropertyAndIndex } from './propertyAccess.js';

export function answerWriteProperty(device, { reader, source }) {
    const ref = reader.readObjectRef(0);
    const { propertyId, arrayIndex } = readPropertyAndIndex(reader, 1);
    const valueBytes = reader.readEnclosedBytes(3);
    const priority = reader.hasContextTag(4) ? reader.readUnsigned(4) : undefined;
    assertEndOfRequest(reader);

    const writeHandling = ref === LOGIN_OBJECT_REF ? 'apply' : device.options.writeHandling;
    if (device.options.isRecordingRequests) {
        device.writes.push({ ref, propertyId, arrayIndex, priority, valueBytes });
    }
    if (priority < 1 || priority > PRIORITY_COUNT) {
        throw createRejectReply('parameter-out-of-range');
    }
    const property = getExistingProperty(device, ref, { propertyId, arrayIndex });
    device.checkWriteAccess({
        source,
        serviceChoice: ConfirmedService.WRITE_PROPERTY,
        ref,
        propertyId,
    });
    if (property.write === undefined || writeHandling === 'deny') {
        throw createErrorReply('property', 'write-access-denied');
    }
    if (writeHandling === 'reject') {
        throw createRejectReply('invalid-tag');
    }
    if (writeHandling !== 'ignore') {
        property.write({
            reader: new TagReader(valueBytes),
            valueBytes,
            arrayIndex,
            priority,
            source,
        });
    }
}
