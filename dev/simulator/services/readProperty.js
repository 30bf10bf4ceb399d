import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { assertEndOfRequest } from '../refusals.js';
import {
    encodePropertyValue,
    readPropertyReference,
    resolveWildcardRef,
    writePropertyReference,
} from './propertyAccess.js';

export function readProperty(device, { reader, source }) {
    const ref = resolveWildcardRef(device, reader.readObjectRef(0));
    const reference = readPropertyReference(reader, 1);
    assertEndOfRequest(reader);

    const writer = new TagWriter().writeObjectRef(ref, 0);
    writePropertyReference(writer, reference, 1);
    return writer
        .writeEnclosedBytes(encodePropertyValue(device, ref, reference, source), 3)
        .toBytes();
}
