import { PduType } from '../../../constants/bacnetProtocol.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { DevicePropertyId } from '../objects/properties.js';
import { Refusal, assertEndOfRequest, createRejectReply } from '../refusals.js';
import {
    encodePropertyValue,
    readPropertyAndIndex,
    resolveWildcardRef,
    writePropertyAndIndex,
} from './propertyAccess.js';

const PROPERTY_GROUP_FILTERS = {
    [DevicePropertyId.ALL]: () => true,
    [DevicePropertyId.REQUIRED]: (property) => !property.isOptional,
    [DevicePropertyId.OPTIONAL]: (property) => property.isOptional,
};

function readSpecification(reader) {
    const ref = reader.readObjectRef(0);
    return { ref, references: reader.readList(() => readPropertyAndIndex(reader, 0), 1) };
}

/** Replaces ALL, REQUIRED or OPTIONAL with its properties, which never include Property_List. */
function expandReference(device, ref, reference) {
    const isInGroup = PROPERTY_GROUP_FILTERS[reference.propertyId];
    const object = device.getObject(ref);
    if (isInGroup === undefined || object === undefined) {
        return [reference];
    }
    return device
        .listPropertyIds(object)
        .filter(
            (id) => id !== DevicePropertyId.PROPERTY_LIST && isInGroup(object.properties.get(id)),
        )
        .map((propertyId) => ({ propertyId }));
}

function writeResult(writer, device, ref, reference, source) {
    writePropertyAndIndex(writer, reference, 2);
    try {
        writer.writeEnclosedBytes(encodePropertyValue(device, ref, reference, source), 4);
    } catch (thrown) {
        const isErrorReply = thrown instanceof Refusal && thrown.pduType === PduType.ERROR;
        if (!isErrorReply || device.options.failsBatchOnError) {
            throw thrown;
        }
        writer.writeEnclosedBytes(thrown.payload, 5);
    }
}

export function answerReadPropertyMultiple(device, { reader, source }) {
    const specifications = reader.readList(readSpecification);
    assertEndOfRequest(reader);
    if (
        specifications.length === 0 ||
        specifications.some(({ references }) => references.length === 0)
    ) {
        throw createRejectReply('missing-required-parameter');
    }

    const writer = new TagWriter();
    for (const specification of specifications) {
        const ref = resolveWildcardRef(device, specification.ref);
        writer.writeObjectRef(ref, 0).writeOpeningTag(1);
        specification.references
            .flatMap((reference) => expandReference(device, ref, reference))
            .forEach((reference) => writeResult(writer, device, ref, reference, source));
        writer.writeClosingTag(1);
    }
    return writer.toBytes();
}
