import { Fallback } from '../../constants/bacnetFallbacks.js';
import { WILDCARD_INSTANCE } from '../../constants/bacnetObjects.js';
import { PropertyId } from '../../constants/bacnetProperties.js';
import {
    ApduHeaderLength,
    ConfirmedService,
    MAX_APDU_LENGTH,
} from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { decodeAtomicReadFileAck, encodeAtomicReadFile } from './codec/atomicReadFile.js';
import { getObjectInstance } from './codec/objectRef.js';
import { encodeWriteProperty } from './codec/writeProperty.js';
import { waitForFrame } from './link/waitForFrame.js';
import { createBatchPlanner } from './properties/createBatchPlanner.js';
import { createPropertyReader } from './properties/createPropertyReader.js';
import { readArray } from './properties/readArray.js';
import { writeInSegments } from './properties/writeInSegments.js';
import { createPeer } from './transport/createPeer.js';
import { createTransport } from './transport/createTransport.js';
import { MAX_SEGMENT_COUNT } from './transport/Transaction.js';

/** Assumed until the device states its own limit: the smallest in common use. */
const INITIAL_APDU_LENGTH = 206;
const MIN_APDU_LENGTH = 50;
const OBJECT_IDENTIFIER_LENGTH = 5;
/** The reply for this many Object_List entries, read by index, is 450 bytes. */
const OBJECT_READ_AHEAD = { count: 40, minApduLength: 480 };
const OBJECT_LIMIT = { subject: 'objects', limit: 20_000 };

/**
 * The BACnet services of one device. Feature modules send everything through it, so that the
 * in-flight limit, the timeouts and the fallbacks hold for all of them together.
 *
 * @param {{host: string, port: number, routedAddress?: ?object}} address
 */
export function createConnection({ link, invokeIds }, address) {
    const peer = createPeer(link, address);
    const transport = createTransport({ link, peer, invokeIds });
    const fallbacks = new Set();
    const planner = createBatchPlanner(INITIAL_APDU_LENGTH);
    const { readBatch, readProperties } = createPropertyReader({ transport, planner, fallbacks });
    let objectList = null;

    async function isObjectListCurrent(signal) {
        if (objectList === null) {
            return false;
        }
        const read = {
            ref: connection.deviceRef,
            propertyId: PropertyId.OBJECT_LIST,
            arrayIndex: 0,
        };
        const [length] = await readProperties([read], { signal });
        return length.value === objectList.length;
    }

    const connection = {
        link,
        peer,
        deviceRef: null,
        isCovSupported: true,
        hasViewFile: false,
        /** The longest request APDU, the longest reply APDU, and that with segments, in bytes. */
        maxApduLength: INITIAL_APDU_LENGTH,
        maxUnsegmentedReplyLength: INITIAL_APDU_LENGTH,
        maxReplyLength: INITIAL_APDU_LENGTH,

        readBatch,
        readProperties,
        readArray: (ref, propertyId, options) => readArray(connection, ref, propertyId, options),
        writeInSegments: (write, options) => writeInSegments(connection, write, options),
        addFallback: (fallback) => fallbacks.add(fallback),
        hasFallback: (fallback) => fallbacks.has(fallback),
        close: transport.close,

        /** Applies what the device says about itself. `maxApduLength` is null when it did not. */
        setCapabilities({ deviceRef, maxApduLength, canSegmentReplies, isCovSupported }) {
            const length = Math.min(
                maxApduLength >= MIN_APDU_LENGTH ? maxApduLength : INITIAL_APDU_LENGTH,
                MAX_APDU_LENGTH,
            );
            planner.setApduLength(length);
            Object.assign(connection, {
                deviceRef,
                isCovSupported,
                maxApduLength: length,
                maxUnsegmentedReplyLength: length,
                maxReplyLength: canSegmentReplies
                    ? (length - ApduHeaderLength.COMPLEX_ACK_SEGMENT) * MAX_SEGMENT_COUNT
                    : length,
            });
        },

        /** See createTransport.js. A request longer than the device accepts is never sent. */
        async sendRequest(request) {
            const limit = connection.maxApduLength;
            const length =
                ApduHeaderLength.REQUEST + (request.segmentLength ?? request.payload.length);
            if (length > limit) {
                throw new PlenumError(
                    ErrorCode.LIMIT_EXCEEDED,
                    `Request of ${length} bytes exceeds the device's maximum APDU of ${limit}`,
                    { details: { subject: 'bytes in one request', limit } },
                );
            }
            return transport.sendRequest(request);
        },

        /** Sends `write` (see codec/writeProperty.js) once. TIMEOUT leaves its effect unknown. */
        async writeProperty(write, { signal, onSend } = {}) {
            await connection.sendRequest({
                serviceChoice: ConfirmedService.WRITE_PROPERTY,
                payload: encodeWriteProperty(write),
                isCommand: true,
                signal,
                onSend,
            });
        },

        /** Reads up to `length` bytes from offset `start`. Returns `{ bytes, isEndOfFile }`. */
        async readFile(ref, { start, length, signal, isUserAction }) {
            return connection.sendRequest({
                serviceChoice: ConfirmedService.ATOMIC_READ_FILE,
                payload: encodeAtomicReadFile(ref, { start, length }),
                decodeReply: (reader) => decodeAtomicReadFileAck(reader, start),
                signal,
                isUserAction,
            });
        },

        /**
         * Returns the refs in Object_List, each once. The last list is used again while the device
         * states the same length, unless `isRefresh`.
         */
        async listObjects({ signal, onProgress, isRefresh = false } = {}) {
            if (isRefresh || !(await isObjectListCurrent(signal))) {
                objectList = await connection.readArray(
                    connection.deviceRef,
                    PropertyId.OBJECT_LIST,
                    {
                        decodeElement: (reader) => reader.readObjectRef(),
                        elementLength: OBJECT_IDENTIFIER_LENGTH,
                        elementLimit: OBJECT_LIMIT,
                        readAheadCount:
                            connection.maxApduLength >= OBJECT_READ_AHEAD.minApduLength
                                ? OBJECT_READ_AHEAD.count
                                : 0,
                        onProgress,
                        signal,
                    },
                );
            }
            // The wildcard instance marks an unused entry.
            return [...new Set(objectList)].filter(
                (ref) => getObjectInstance(ref) !== WILDCARD_INSTANCE,
            );
        },

        /** Resolves after `delayMs`. Rejects with CANCELLED when the socket closes first. */
        async waitForDelay(delayMs, { signal } = {}) {
            await waitForFrame(link, { timeoutMs: delayMs, signal });
        },

        getStatus: () => ({
            ...peer.getAddress(),
            ...link.getStatus(),
            ...transport.getStatus(),
            maxApduLength: connection.maxApduLength,
            fallbacks: [
                ...fallbacks,
                ...(planner.isLimitReduced() ? [Fallback.SMALLER_BATCHES] : []),
                ...(transport.isSerialDevice() ? [Fallback.ONE_IN_FLIGHT] : []),
            ],
        }),
    };
    return connection;
}
