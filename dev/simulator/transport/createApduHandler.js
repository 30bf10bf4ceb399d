import {
    ApduHeaderLength,
    PduType,
    UnconfirmedService,
} from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { decodeApdu } from '../../../services/bacnet/codec/apdu.js';
import { TagReader } from '../../../services/bacnet/codec/TagReader.js';
import { Refusal, createAbortReply, createRejectReply } from '../refusals.js';
import { answerWhoIs } from '../services/answerWhoIs.js';
import { createSegmentReceiver } from './createSegmentReceiver.js';
import { createSegmentSender } from './createSegmentSender.js';

const MAX_SEGMENT_COUNT = 256;

/**
 * @typedef {object} Peer The sender of a message, as the network layer presents it.
 * @property {string} key Equal for messages from one BACnet address.
 * @property {{host: string, port: number}} source
 * @property {boolean} isBroadcast Whether the message was a broadcast.
 * @property {(apdu: object) => void} sendApdu
 * @property {(apdu: object) => void} broadcastApdu
 */

function getReplyLimits(options, request) {
    const ownLimit = options.ignoresOwnApduLimit ? Infinity : options.maxApduLength;
    const apduLength = Math.min(request.maxApduLength, ownLimit);
    const maxUnsegmentedLength = apduLength - ApduHeaderLength.COMPLEX_ACK;
    const canSegment =
        ['supported', 'both'].includes(options.segmentation) && request.maxSegmentCount > 1;
    const segmentCount = Math.min(request.maxSegmentCount, MAX_SEGMENT_COUNT);
    const maxReplyLength = canSegment
        ? segmentCount * (apduLength - ApduHeaderLength.COMPLEX_ACK_SEGMENT)
        : maxUnsegmentedLength;
    return { apduLength, canSegment, maxUnsegmentedLength, maxReplyLength };
}

/** Returns the reply's APDU fields: an acknowledgement or a Refusal. */
function executeRequest(
    device,
    request,
    peer,
    { canSegment, maxUnsegmentedLength, maxReplyLength },
) {
    const handleService = device.getService(request.serviceChoice);
    if (request.segment) {
        return createAbortReply('segmentation-not-supported');
    }
    const apduLength = ApduHeaderLength.REQUEST + request.payload.length;
    if (!request.isReassembled && apduLength > device.options.maxApduLength) {
        return createAbortReply('buffer-overflow');
    }
    if (handleService === undefined) {
        return createRejectReply('unrecognized-service');
    }

    let reader;
    try {
        reader = new TagReader(request.payload);
        const payload = handleService({
            reader,
            payload: request.payload,
            peer,
            source: peer.source,
            maxUnsegmentedLength,
        });
        if (payload === undefined) {
            return { pduType: PduType.SIMPLE_ACK };
        }
        return payload.length > maxReplyLength
            ? createAbortReply(canSegment ? 'buffer-overflow' : 'segmentation-not-supported')
            : { pduType: PduType.COMPLEX_ACK, payload };
    } catch (thrown) {
        if (thrown instanceof Refusal) {
            return thrown;
        }
        if (thrown.code === ErrorCode.MALFORMED_MESSAGE) {
            return createRejectReply(
                reader?.isAtEnd() ? 'missing-required-parameter' : 'invalid-tag',
            );
        }
        throw thrown;
    }
}

/** Returns `handleApdu(bytes, peer)`: the application layer of `device`. */
export function createApduHandler(device, { onRequestAnswered }) {
    const { options } = device;
    const segmentSender = createSegmentSender(device);
    const receiveSegment = createSegmentReceiver(device);
    let busyUntil = 0;

    function answerRequest(request, peer) {
        if (segmentSender.isSending(peer, request.invokeId)) {
            return;
        }
        device.runDueTicks();
        const limits = getReplyLimits(options, request);
        const { invokeId, serviceChoice } = request;
        const reply = { invokeId, serviceChoice, ...executeRequest(device, request, peer, limits) };
        if (reply.payload?.length > limits.maxUnsegmentedLength) {
            segmentSender.sendSegmentedReply(peer, reply, limits.apduLength);
        } else {
            peer.sendApdu(reply);
        }
        onRequestAnswered();
    }

    function acceptRequest(request, peer) {
        const now = Date.now();
        if (options.isRecordingRequests) {
            const { serviceChoice, invokeId, payload } = request;
            device.requests.push({ serviceChoice, invokeId, payload, source: peer.source });
        }
        if (options.processingMs === 0) {
            answerRequest(request, peer);
        } else if (now >= busyUntil || !options.dropsConcurrentRequests) {
            busyUntil = Math.max(now, busyUntil) + options.processingMs;
            device.startTimer(() => answerRequest(request, peer), busyUntil - now);
        }
    }

    device.addRestartListener(() => {
        busyUntil = 0;
    });

    return function handleApdu(bytes, peer) {
        const apdu = decodeApdu(bytes);
        if (apdu.pduType === PduType.UNCONFIRMED_REQUEST) {
            if (apdu.serviceChoice === UnconfirmedService.WHO_IS) {
                answerWhoIs(device, apdu, peer);
            }
        } else if (apdu.pduType === PduType.CONFIRMED_REQUEST && !peer.isBroadcast) {
            const isReceivable = apdu.segment !== null && options.segmentation === 'both';
            const request = isReceivable ? receiveSegment(apdu, peer) : apdu;
            if (request !== null) {
                acceptRequest(request, peer);
            }
        } else if (apdu.pduType === PduType.SEGMENT_ACK || apdu.pduType === PduType.ABORT) {
            segmentSender.handleTransferControl(peer, apdu);
        }
    };
}
