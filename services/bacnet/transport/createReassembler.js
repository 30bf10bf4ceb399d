import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { concatBytes } from '../codec/concatBytes.js';

const MAX_REASSEMBLED_LENGTH = 256 * 1024;
const MAX_REASSEMBLED_SEGMENT_COUNT = 2048;
const MAX_WINDOW_SIZE = 16;
const SEQUENCE_MASK = 0xff;

function isSameBytes(first, second) {
    return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/**
 * Collects the segments of one reply. Segments that arrive early are kept, so reordering costs
 * no retransmission.
 *
 * @param {number} proposedWindowSize From segment 0.
 * @param {(ack: {sequenceNumber, windowSize, isNegative}) => void} sendAck
 */
export function createReassembler(proposedWindowSize, sendAck) {
    const windowSize = Math.min(Math.max(proposedWindowSize, 1), MAX_WINDOW_SIZE);
    /** The payloads received so far without a gap. */
    const payloads = [];
    const earlySegments = new Map();
    let byteLength = 0;
    let acknowledgedCount = 0;
    let isComplete = false;

    function acknowledge(isNegative) {
        acknowledgedCount = payloads.length;
        sendAck({ sequenceNumber: (payloads.length - 1) & SEQUENCE_MASK, windowSize, isNegative });
    }

    function appendSegments() {
        while (!isComplete && earlySegments.has(payloads.length)) {
            const { payload, segment } = earlySegments.get(payloads.length);
            earlySegments.delete(payloads.length);
            payloads.push(payload);
            byteLength += payload.length;
            isComplete = !segment.hasMore;
        }
        if (
            byteLength > MAX_REASSEMBLED_LENGTH ||
            payloads.length > MAX_REASSEMBLED_SEGMENT_COUNT
        ) {
            throw new PlenumError(
                ErrorCode.LIMIT_EXCEEDED,
                `Reply has reached ${byteLength} bytes in ${payloads.length} segments`,
                { details: { subject: 'bytes in one reply', limit: MAX_REASSEMBLED_LENGTH } },
            );
        }
    }

    return {
        /**
         * Throws LIMIT_EXCEEDED for a reply that is too long.
         *
         * @returns {'progress'|'ignored'|'conflict'} 'conflict' means that a repeated segment has
         *     other content: the device answered twice, and the two replies must not be mixed.
         */
        addSegment(apdu) {
            const distance = (apdu.segment.sequenceNumber - payloads.length) & SEQUENCE_MASK;
            const isRepeated = distance > SEQUENCE_MASK - 2 * MAX_WINDOW_SIZE;
            if (isRepeated) {
                const index = payloads.length + distance - (SEQUENCE_MASK + 1);
                if (index >= 0 && !isSameBytes(payloads[index], apdu.payload)) {
                    return 'conflict';
                }
                // The sender repeats a window when our acknowledgement of it was lost.
                if (index === payloads.length - 1) {
                    acknowledge(false);
                }
                return 'ignored';
            }
            if (distance >= MAX_WINDOW_SIZE) {
                return 'ignored';
            }
            earlySegments.set(payloads.length + distance, apdu);
            if (distance > 0) {
                return 'ignored';
            }
            appendSegments();
            const isWindowFull = payloads.length - acknowledgedCount >= windowSize;
            if (isComplete || isWindowFull || acknowledgedCount === 0) {
                acknowledge(false);
            }
            return 'progress';
        },

        /** Asks the sender to continue after the last segment that arrived in order. */
        requestMissingSegments: () => acknowledge(true),

        /** Returns the whole service payload, or null while segments are missing. */
        getPayload: () => (isComplete ? concatBytes(payloads) : null),
    };
}
