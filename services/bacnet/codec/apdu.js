import { MAX_APDU_LENGTH, PduType } from '../../../constants/bacnetProtocol.js';
import { concatBytes } from './concatBytes.js';
import { createMalformedError } from './createMalformedError.js';

/**
 * @typedef {object} Apdu The fields present depend on `pduType`.
 * @property {number} pduType A PduType.
 * @property {number} [invokeId] All but UNCONFIRMED_REQUEST.
 * @property {number} [serviceChoice] Requests, SIMPLE_ACK, COMPLEX_ACK and ERROR.
 * @property {Uint8Array} [payload] Requests, COMPLEX_ACK and ERROR: the service parameters.
 * @property {?{sequenceNumber: number, windowSize: number, hasMore: boolean}} [segment]
 *     CONFIRMED_REQUEST and COMPLEX_ACK; null when not segmented.
 * @property {number} [maxApduLength] CONFIRMED_REQUEST: bytes that the sender accepts in one APDU.
 * @property {number} [maxSegmentCount] CONFIRMED_REQUEST: 1 when the sender accepts no segmented
 *     reply, Infinity when it states no limit.
 * @property {number} [sequenceNumber] SEGMENT_ACK, with `windowSize` and `isNegative`.
 * @property {boolean} [isFromServer] SEGMENT_ACK and ABORT.
 * @property {number} [reason] REJECT and ABORT.
 */

const SEGMENTED_BIT = 0x08;
const MORE_FOLLOWS_BIT = 0x04;
const SEGMENTED_REPLY_ACCEPTED_BIT = 0x02;
const NEGATIVE_ACK_BIT = 0x02;
const SERVER_BIT = 0x01;

/** Both tables are indexed by the code in the second byte of a confirmed request. */
const APDU_LENGTHS = [50, 128, 206, 480, 1024, MAX_APDU_LENGTH];
const SEGMENT_COUNTS = [Infinity, 2, 4, 8, 16, 32, 64, Infinity];

function encodeSegmentBits(segment) {
    return segment ? SEGMENTED_BIT | (segment.hasMore ? MORE_FOLLOWS_BIT : 0) : 0;
}

function encodeSegmentFields(segment) {
    return segment ? [segment.sequenceNumber, segment.windowSize] : [];
}

function encodeHeader(apdu) {
    const { pduType, invokeId, serviceChoice, segment } = apdu;
    const typeBits = pduType << 4;
    const serverBit = apdu.isFromServer ? SERVER_BIT : 0;
    switch (pduType) {
        case PduType.CONFIRMED_REQUEST: {
            const { maxApduLength = MAX_APDU_LENGTH, maxSegmentCount = 1 } = apdu;
            const acceptedBit = maxSegmentCount > 1 ? SEGMENTED_REPLY_ACCEPTED_BIT : 0;
            const segmentCountCode = Math.max(0, SEGMENT_COUNTS.indexOf(maxSegmentCount));
            return [
                typeBits | encodeSegmentBits(segment) | acceptedBit,
                (segmentCountCode << 4) | APDU_LENGTHS.indexOf(maxApduLength),
                invokeId,
                ...encodeSegmentFields(segment),
                serviceChoice,
            ];
        }
        case PduType.UNCONFIRMED_REQUEST:
            return [typeBits, serviceChoice];
        case PduType.COMPLEX_ACK:
            return [
                typeBits | encodeSegmentBits(segment),
                invokeId,
                ...encodeSegmentFields(segment),
                serviceChoice,
            ];
        case PduType.SEGMENT_ACK:
            return [
                typeBits | (apdu.isNegative ? NEGATIVE_ACK_BIT : 0) | serverBit,
                invokeId,
                apdu.sequenceNumber,
                apdu.windowSize,
            ];
        case PduType.REJECT:
        case PduType.ABORT:
            return [typeBits | serverBit, invokeId, apdu.reason];
        default:
            return [typeBits, invokeId, serviceChoice];
    }
}

/** @param {Apdu} apdu */
export function encodeApdu(apdu) {
    return concatBytes([encodeHeader(apdu), apdu.payload ?? []]);
}

/** @returns {Apdu} */
export function decodeApdu(bytes) {
    let offset = 0;

    function readByte() {
        if (offset >= bytes.length) {
            throw createMalformedError(`APDU header ends after ${bytes.length} bytes`);
        }
        return bytes[offset++];
    }

    const flags = readByte();
    const pduType = flags >> 4;
    const isFromServer = (flags & SERVER_BIT) !== 0;

    function readSegment() {
        const hasMore = (flags & MORE_FOLLOWS_BIT) !== 0;
        return flags & SEGMENTED_BIT
            ? { sequenceNumber: readByte(), windowSize: readByte(), hasMore }
            : null;
    }

    function readService() {
        return { serviceChoice: readByte(), payload: bytes.subarray(offset) };
    }

    switch (pduType) {
        case PduType.CONFIRMED_REQUEST: {
            const limits = readByte();
            const acceptsSegments = (flags & SEGMENTED_REPLY_ACCEPTED_BIT) !== 0;
            return {
                pduType,
                maxApduLength: APDU_LENGTHS[limits & 0x0f] ?? MAX_APDU_LENGTH,
                maxSegmentCount: acceptsSegments ? SEGMENT_COUNTS[(limits >> 4) & 0x07] : 1,
                invokeId: readByte(),
                segment: readSegment(),
                ...readService(),
            };
        }
        case PduType.UNCONFIRMED_REQUEST:
            return { pduType, ...readService() };
        case PduType.SIMPLE_ACK:
            return { pduType, invokeId: readByte(), serviceChoice: readByte() };
        case PduType.COMPLEX_ACK:
            return { pduType, invokeId: readByte(), segment: readSegment(), ...readService() };
        case PduType.SEGMENT_ACK:
            return {
                pduType,
                isFromServer,
                isNegative: (flags & NEGATIVE_ACK_BIT) !== 0,
                invokeId: readByte(),
                sequenceNumber: readByte(),
                windowSize: readByte(),
            };
        case PduType.ERROR:
            return { pduType, invokeId: readByte(), ...readService() };
        case PduType.REJECT:
            return { pduType, invokeId: readByte(), reason: readByte() };
        case PduType.ABORT:
            return { pduType, isFromServer, invokeId: readByte(), reason: readByte() };
        default:
            throw createMalformedError(`APDU has the reserved type ${pduType}`);
    }
}
