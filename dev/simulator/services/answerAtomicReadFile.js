import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { assertEndOfRequest, createErrorReply } from '../refusals.js';
import { getExistingObject } from './propertyAccess.js';

const STREAM_ACCESS_TAG = 0;
const RECORD_ACCESS_TAG = 1;

export function answerAtomicReadFile(device, { reader }) {
    const file = getExistingObject(device, reader.readObjectRef());
    if (file.getBytes === undefined) {
        throw createErrorReply('services', 'inconsistent-object-type');
    }
    if (reader.hasOpeningTag(RECORD_ACCESS_TAG)) {
        throw createErrorReply('services', 'invalid-file-access-method');
    }
    reader.readOpeningTag(STREAM_ACCESS_TAG);
    const start = reader.readSigned();
    const length = reader.readUnsigned();
    reader.readClosingTag(STREAM_ACCESS_TAG);
    assertEndOfRequest(reader);

    const bytes = file.getBytes();
    if (start < 0 || start > bytes.length) {
        throw createErrorReply('services', 'invalid-file-start-position');
    }
    return new TagWriter()
        .writeBoolean(start + length >= bytes.length)
        .writeOpeningTag(STREAM_ACCESS_TAG)
        .writeSigned(start)
        .writeOctetString(bytes.subarray(start, start + length))
        .writeClosingTag(STREAM_ACCESS_TAG)
        .toBytes();
}
