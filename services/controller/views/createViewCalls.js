import { isDeviceFailure, hasDeviceReason } from '../../bacnet/codec/deviceErrors.js';
import { decodeViewFile, decodeViewHeader, MAX_HEADER_BYTES, VIEW_FILE_REF } from './viewFile.js';
import { createViewError } from './viewSchema.js';

/** Upper bound of the bytes around the file data in an AtomicReadFile acknowledgement. */
const REPLY_OVERHEAD_BYTES = 16;
const PARALLEL_READ_COUNT = 4;
/** Answers to a read at position 0 that mean there is no file, or that it is empty. */
const ABSENT_FILE_REASONS = [
    'unknown-object',
    'unsupported-object-type',
    'unrecognized-service',
    'invalid-file-start-position',
];

/**
 * Reads `length` bytes from `start`, or fewer at the end of the file. A device may return less than
 * a request asks for, so this repeats until it has `minLength` bytes.
 */
async function readFileRange(connection, { start, length, minLength = length, signal }) {
    const buffer = new Uint8Array(length);
    let readLength = 0;
    while (readLength < minLength) {
        const remainingLength = length - readLength;
        const { bytes, isEndOfFile } = await connection.readFile(VIEW_FILE_REF, {
            start: start + readLength,
            length: Math.min(remainingLength, getChunkLength(connection)),
            signal,
        });
        const chunk = bytes.subarray(0, remainingLength);
        buffer.set(chunk, readLength);
        readLength += chunk.length;
        if (isEndOfFile || chunk.length === 0) {
            break;
        }
    }
    return buffer.subarray(0, readLength);
}

function getChunkLength(connection) {
    return connection.maxApduLength - REPLY_OVERHEAD_BYTES;
}

/** Reads the header, and without a cache as much of the body as fits in the same reply. */
async function readFirstBytes(connection, { cachedChecksum, signal }) {
    const length = Math.max(MAX_HEADER_BYTES, cachedChecksum ? 0 : getChunkLength(connection));
    try {
        return await readFileRange(connection, {
            start: 0,
            length,
            minLength: MAX_HEADER_BYTES,
            signal,
        });
    } catch (error) {
        if (hasDeviceReason(error, ...ABSENT_FILE_REASONS)) {
            return new Uint8Array(0);
        }
        throw error;
    }
}

async function readRemainingBytes(connection, firstBytes, { fileLength, onProgress, signal }) {
    const file = new Uint8Array(Math.max(fileLength, firstBytes.length));
    file.set(firstBytes);
    const chunkLength = getChunkLength(connection);
    let nextStart = firstBytes.length;
    let loadedLength = firstBytes.length;
    let hasFailed = false;

    async function readChunks() {
        while (nextStart < fileLength && !hasFailed) {
            const start = nextStart;
            const length = Math.min(chunkLength, fileLength - start);
            nextStart += length;
            onProgress(loadedLength / fileLength);
            const chunk = await readFileRange(connection, { start, length, signal });
            if (chunk.length < length) {
                throw createViewError([
                    `The file is shorter than its declared ${fileLength} bytes`,
                ]);
            }
            file.set(chunk, start);
            loadedLength += length;
        }
    }

    try {
        await Promise.all(Array.from({ length: PARALLEL_READ_COUNT }, readChunks));
    } catch (error) {
        hasFailed = true;
        throw error;
    }
    return file;
}

async function readViewFile(connection, { cachedChecksum, onProgress, signal }) {
    const firstBytes = connection.hasViewFile
        ? await readFirstBytes(connection, { cachedChecksum, signal })
        : [];
    if (firstBytes.length === 0) {
        return { status: 'absent' };
    }
    const { checksum, fileLength } = decodeViewHeader(firstBytes);
    if (checksum === cachedChecksum) {
        onProgress(1);
        return { status: 'unchanged' };
    }
    const file = await readRemainingBytes(connection, firstBytes, {
        fileLength,
        onProgress,
        signal,
    });
    onProgress(1);
    return { status: 'loaded', ...decodeViewFile(file) };
}

/** The client's call for the view file. */
export function createViewCalls(getConnection) {
    /**
     * Loads the controller's view file. Only the controller's answer means 'absent', never a timeout.
     * @param {(fraction: number) => void} [onProgress] Receives 0 to 1.
     * @returns {Promise<{status: 'absent'|'unchanged'} | {status: 'loaded', checksum, view}>}
     * @throws {PlenumError} VIEW_FILE_INVALID for a corrupt, oversized or unreadable file.
     */
    async function loadViewFile(onProgress = () => {}, { cachedChecksum, signal } = {}) {
        try {
            return await readViewFile(getConnection(), { cachedChecksum, onProgress, signal });
        } catch (error) {
            if (isDeviceFailure(error)) {
                throw createViewError(
                    [`The controller refused the read: ${error.details.reason}`],
                    error,
                );
            }
            throw error;
        }
    }

    return { loadViewFile };
}
