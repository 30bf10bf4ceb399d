import { ApduHeaderLength, PduType } from '../../../constants/bacnetProtocol.js';

export const SEGMENT_TIMEOUT_MS = 2000;
export const RETRY_COUNT = 3;

const PROPOSED_WINDOW_SIZE = 8;
const SEQUENCE_MODULUS = 256;

/** The server's side of segmented replies (ASHRAE 135, clause 5.4.5). */
export function createSegmentSender(device) {
    const transfers = new Map();

    function getKey(peer, invokeId) {
        return `${peer.key} ${invokeId}`;
    }

    function endTransfer(transfer) {
        device.cancelTimer(transfer.timer);
        transfers.delete(transfer.key);
    }

    function sendWindow(transfer) {
        const { peer, reply, segmentLength, segmentCount, firstIndex } = transfer;
        const endIndex = Math.min(segmentCount, firstIndex + transfer.windowSize);
        for (let index = firstIndex; index < endIndex; index++) {
            peer.sendApdu({
                ...reply,
                payload: reply.payload.subarray(index * segmentLength, (index + 1) * segmentLength),
                segment: {
                    sequenceNumber: index % SEQUENCE_MODULUS,
                    windowSize: PROPOSED_WINDOW_SIZE,
                    hasMore: index < segmentCount - 1,
                },
            });
        }
        device.cancelTimer(transfer.timer);
        transfer.timer = device.startTimer(() => handleTimeout(transfer), SEGMENT_TIMEOUT_MS);
    }

    function handleTimeout(transfer) {
        if (transfer.retryCount++ < RETRY_COUNT) {
            sendWindow(transfer);
        } else {
            endTransfer(transfer);
        }
    }

    function handleSegmentAck(transfer, { sequenceNumber, windowSize }) {
        const offset = (sequenceNumber - transfer.firstIndex) & (SEQUENCE_MODULUS - 1);
        if (offset >= transfer.windowSize) {
            return;
        }
        Object.assign(transfer, {
            firstIndex: transfer.firstIndex + offset + 1,
            windowSize,
            retryCount: 0,
        });
        if (transfer.firstIndex < transfer.segmentCount) {
            sendWindow(transfer);
        } else {
            endTransfer(transfer);
        }
    }

    device.addRestartListener(() => transfers.clear());

    return {
        isSending: (peer, invokeId) => transfers.has(getKey(peer, invokeId)),

        /** Sends the Complex-ACK `reply` in APDUs of at most `apduLength` bytes. */
        sendSegmentedReply(peer, reply, apduLength) {
            const segmentLength = apduLength - ApduHeaderLength.COMPLEX_ACK_SEGMENT;
            const transfer = {
                key: getKey(peer, reply.invokeId),
                peer,
                reply,
                segmentLength,
                segmentCount: Math.ceil(reply.payload.length / segmentLength),
                firstIndex: 0,
                // The client states its window in the acknowledgement of the first segment.
                windowSize: 1,
                retryCount: 0,
            };
            transfers.set(transfer.key, transfer);
            sendWindow(transfer);
        },

        /** Handles a client's Segment-ACK or Abort. */
        handleTransferControl(peer, apdu) {
            const transfer = transfers.get(getKey(peer, apdu.invokeId));
            if (transfer === undefined || apdu.isFromServer) {
                return;
            }
            if (apdu.pduType === PduType.ABORT) {
                endTransfer(transfer);
            } else {
                handleSegmentAck(transfer, apdu);
            }
        },
    };
}
