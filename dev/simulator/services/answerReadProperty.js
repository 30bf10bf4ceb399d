import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { assertEndOfRequest } from '../refusals.js';
import {
    encodePropertyValue,
    readPropertyAndIndex,
    resolveWildcardRef,
    writePropertyAndIndex,
} from './propertyAccess.js';

export function answerReadProperty(device, { reader, source }) {
    const ref = resolveWildcardRef(device, reader.readObjectRef(0));
    const reference = readPropertyAndIndex(reader, 1);
    assertEndOfRequest(reader);

    const writer = new TagWriter().writeObjectRef(ref, 0);
    writePropertyAndIndex(writer, reference, 1);
    return writer
        .writeEnclosedBytes(encodePropertyValue(device, ref, reference, source), 3)
        .toBytes();
}
