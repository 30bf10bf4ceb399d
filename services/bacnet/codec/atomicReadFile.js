import { TagWriter } from './TagWriter.js';

/** Requests `length` bytes of a stream-access File object, from byte offset `start`. */
export function encodeAtomicReadFile(ref, { start, length }) {
    return new TagWriter()
        .writeObjectRef(ref)
        .writeOpeningTag(0)
        .writeSigned(start)
        .writeUnsigned(length)
        .writeClosingTag(0)
        .toBytes();
}

/** @returns {{bytes: Uint8Array, isEndOfFile: boolean} | undefined} undefined for another offset. */
export function decodeAtomicReadFileAck(reader, start) {
    const isEndOfFile = reader.readBoolean();
    reader.readOpeningTag(0);
    const replyStart = reader.readSigned();
    const bytes = reader.readOctetString();
    reader.readClosingTag(0);
    return replyStart === start ? { bytes, isEndOfFile } : undefined;
}
