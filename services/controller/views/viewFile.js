import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import { createViewError, MAX_VIEW_BYTES, parseView } from './viewSchema.js';

export const VIEW_FILE_REF = 'file:4194300';
export const VIEW_FILE_NAME = 'plenum.view';
/** A read of this many bytes covers any valid header line. */
export const MAX_HEADER_BYTES = 96;

const FORMAT_VERSION = 1;
const HEADER_PATTERN = /^PLENUM-VIEW (\d+) ([0-9a-fA-F]{64}) (\d+)\r?\n/;

function checkBodyLength(bodyLength) {
    if (bodyLength > MAX_VIEW_BYTES) {
        throw createViewError([`The view is ${bodyLength} bytes; the limit is ${MAX_VIEW_BYTES}`]);
    }
}

/**
 * Validates a view and returns the bytes of its file: the header line, then compact JSON.
 * @throws {PlenumError} VIEW_FILE_INVALID
 */
export function encodeViewFile(view) {
    const body = Buffer.from(JSON.stringify(parseView(view), (key, value) => value ?? undefined));
    checkBodyLength(body.length);
    const header = `PLENUM-VIEW ${FORMAT_VERSION} ${bytesToHex(sha256(body))} ${body.length}\n`;
    return new Uint8Array(Buffer.concat([Buffer.from(header), body]));
}

/**
 * Decodes the header line from the first bytes of a file. Lengths are in bytes.
 * @returns {{checksum: string, headerLength: number, fileLength: number}}
 * @throws {PlenumError} VIEW_FILE_INVALID
 */
export function decodeViewHeader(bytes) {
    const firstBytes = Buffer.from(bytes.subarray(0, MAX_HEADER_BYTES));
    const match = HEADER_PATTERN.exec(firstBytes.toString('latin1'));
    if (!match) {
        throw createViewError(['Line 1 is not "PLENUM-VIEW 1 <sha256> <length>"']);
    }
    const [line, formatVersion, checksum, bodyLength] = match;
    if (Number(formatVersion) !== FORMAT_VERSION) {
        throw createViewError([`Format version ${formatVersion} is not supported`]);
    }
    checkBodyLength(Number(bodyLength));
    return {
        checksum: checksum.toLowerCase(),
        headerLength: line.length,
        fileLength: line.length + Number(bodyLength),
    };
}

/**
 * Verifies and decodes a whole file. Bytes after the declared length are ignored, because an
 * upload over a longer file does not truncate it.
 * @returns {{checksum: string, view: object}}
 * @throws {PlenumError} VIEW_FILE_INVALID
 */
export function decodeViewFile(bytes) {
    const { checksum, headerLength, fileLength } = decodeViewHeader(bytes);
    if (bytes.length < fileLength) {
        throw createViewError([`The file ends at byte ${bytes.length} of ${fileLength}`]);
    }
    const body = bytes.subarray(headerLength, fileLength);
    if (bytesToHex(sha256(body)) !== checksum) {
        throw createViewError(['The body does not match the checksum in line 1']);
    }
    return { checksum, view: parseView(parseViewJson(Buffer.from(body).toString('utf8'))) };
}

/** JSON.parse that throws VIEW_FILE_INVALID. */
export function parseViewJson(text) {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw createViewError([`The view is not valid JSON: ${error.message}`], error);
    }
}
