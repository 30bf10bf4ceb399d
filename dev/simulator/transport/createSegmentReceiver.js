import { ApduHeaderLength, PduType } from '../../../constants/bacnetProtocol.js';
import { concatBytes } from '../../../services/bacnet/codec/concatBytes.js';
import { createAbortReply } from '../refusals.js';

export const MAX_REQUEST_SEGMENT_COUNT = 16;

/**
 * Returns `receiveSegment(apdu, peer)`, which acknowledges each segment of a request (a window of
 * 1), and returns the whole request after the last one, else null.
 */
export function createSegmentReceiver(device) {
    const payloadsByKey = new Map();
    device.addRestartListener(() => payloadsByKey.clear());

    return function receiveSegment(apdu, peer) {
        const { invokeId, payload, segment } = apdu;
        const key = `${peer.key}:${invokeId}`;
        const payloads = segment.sequenceNumber === 0 ? [] : payloadsByKey.get(key);
        const isTooLong =
            segment.sequenceNumber >= MAX_REQUEST_SEGMENT_COUNT ||
            ApduHeaderLength.REQUEST_SEGMENT + payload.length > device.options.maxApduLength;
        payloadsByKey.delete(key);
        if (payloads === undefined || isTooLong) {
            const reason = isTooLong ? 'buffer-overflow' : 'invalid-apdu-in-this-state';
            peer.sendApdu({ invokeId, ...createAbortReply(reason) });
            return null;
        }
        const isInOrder = segment.sequenceNumber === payloads.length;
        if (isInOrder) {
            payloads.push(payload);
        }
        peer.sendApdu({
            pduType: PduType.SEGMENT_ACK,
            isFromServer: true,
            isNegative: !isInOrder,
            invokeId,
            sequenceNumber: payloads.length - 1,
            windowSize: 1,
        });
        if (segment.hasMore || !isInOrder) {
            payloadsByKey.set(key, payloads);
            return null;
        }
        return { ...apdu, segment: null, payload: concatBytes(payloads), isReassembled: true };
    };
}
