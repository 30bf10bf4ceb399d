import { PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createCancelledError } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { decodeUint16 } from '../codec/bvlc.js';
import { canMatchHost } from '../link/deviceAddress.js';
import { createInFlightLimit } from './createInFlightLimit.js';
import { createRoundTripEstimator } from './createRoundTripEstimator.js';
import { SegmentedCommand } from './SegmentedCommand.js';
import { createAbortApdu, Transaction } from './Transaction.js';

export const REQUEST_TIMEOUT_MS = 8000;
const USER_ACTION_SLOT_COUNT = 1;
const REJECT_MESSAGE_TO_NETWORK = 0x03;
const MESSAGE_TOO_LONG = 4;
const REPLY_TYPES = [
    PduType.SIMPLE_ACK,
    PduType.COMPLEX_ACK,
    PduType.SEGMENT_ACK,
    PduType.ERROR,
    PduType.REJECT,
    PduType.ABORT,
];

/** Runs the confirmed requests to one peer: queues them, limits those in flight, times them out. */
export function createTransport({ link, peer, invokeIds }) {
    const roundTrip = createRoundTripEstimator(peer);
    const inFlightLimit = createInFlightLimit(peer);
    const counters = { requestCount: 0, retransmissionCount: 0, timeoutCount: 0 };
    const userQueue = new Set();
    const backgroundQueue = new Set();
    const inFlight = new Set();
    const countInFlight = () => inFlight.size;
    const context = { link, peer, invokeIds, roundTrip, inFlightLimit, counters, countInFlight };
    /** Rises with each sign that the queue is moving, and not waiting on a silent device. */
    let progressCount = 0;
    let isClosed = false;

    function removeCall(call) {
        clearTimeout(call.deadlineTimer);
        call.request.signal?.removeEventListener('abort', call.handleAbort);
        call.transaction?.stop();
        userQueue.delete(call);
        backgroundQueue.delete(call);
        inFlight.delete(call);
    }

    function resolveCall(call, result) {
        removeCall(call);
        call.resolve(result);
        startQueuedCalls();
    }

    function rejectCall(call, error) {
        removeCall(call);
        call.reject(error);
        startQueuedCalls();
    }

    function enqueueCall(call) {
        const { isUserAction, isCommand } = call.request;
        (isUserAction || isCommand ? userQueue : backgroundQueue).add(call);
        startQueuedCalls();
    }

    function requeueCall(call) {
        call.transaction.stop();
        call.transaction = null;
        inFlight.delete(call);
        enqueueCall(call);
    }

    function rejectAllCalls(error) {
        for (const call of [...inFlight, ...userQueue, ...backgroundQueue]) {
            removeCall(call);
            call.reject(error);
        }
    }

    function expireCall(call, timeoutMs) {
        const message = `Service ${call.request.serviceChoice} got no reply in ${timeoutMs} ms`;
        const error = new PlenumError(ErrorCode.TIMEOUT, message, {
            cause: peer.getLastSendError(),
        });
        counters.timeoutCount++;
        if (call.request.isCommand) {
            // A command is sent only once, so one lost datagram explains this silence.
            progressCount++;
        } else {
            // The device is unreachable. A command must not wait in the queue for it to come back.
            for (const command of [...userQueue].filter(({ request }) => request.isCommand)) {
                removeCall(command);
                command.reject(error);
            }
        }
        rejectCall(call, error);
    }

    function restartDeadline(call) {
        const { timeoutMs = REQUEST_TIMEOUT_MS } = call.request;
        clearTimeout(call.deadlineTimer);
        call.progressCount = progressCount;
        call.deadlineTimer = setTimeout(() => {
            const hasProgress = call.progressCount !== progressCount;
            if (hasProgress && call.transaction === null) {
                // Time in the queue counts only while the device is silent.
                restartDeadline(call);
            } else if (hasProgress && call.transaction.hasLostOverlap && !call.isSecondAttempt) {
                // The device was serving other requests, and may have dropped this one for them.
                call.isSecondAttempt = true;
                restartDeadline(call);
                requeueCall(call);
            } else {
                expireCall(call, timeoutMs);
            }
        }, timeoutMs);
    }

    function startCall(call, queue) {
        queue.delete(call);
        // One signal aborts its calls one by one, and each of them frees a slot for the next.
        if (call.request.signal?.aborted) {
            removeCall(call);
            call.reject(createCancelledError());
            return;
        }
        inFlight.add(call);
        if (call.progressCount !== progressCount) {
            restartDeadline(call);
        }
        const TransactionClass = call.request.segmentLength ? SegmentedCommand : Transaction;
        call.transaction = new TransactionClass(call.request, context, {
            onResult: (result) => resolveCall(call, result),
            onError: (error) => rejectCall(call, error),
            onRequeue: () => requeueCall(call),
            onProgress: () => restartDeadline(call),
            onAnswer() {
                progressCount++;
                inFlight.forEach((other) => other.transaction.recordOverlap(call.transaction));
            },
        });
        call.request.onSend?.();
        call.transaction.start();
    }

    function getMaxBackgroundCount() {
        return Math.max(1, inFlightLimit.getMaxInFlight() - USER_ACTION_SLOT_COUNT);
    }

    function startQueuedCalls() {
        for (const call of userQueue) {
            if (inFlight.size >= inFlightLimit.getMaxInFlight()) {
                return;
            }
            startCall(call, userQueue);
        }
        for (const call of backgroundQueue) {
            if (inFlight.size >= (roundTrip.isDeviceSlow() ? 1 : getMaxBackgroundCount())) {
                return;
            }
            startCall(call, backgroundQueue);
        }
    }

    function handleReply(apdu, source) {
        const call = [...inFlight].find(
            ({ transaction }) => transaction.invokeId === apdu.invokeId,
        );
        if (call) {
            call.transaction.handleReply(apdu, source);
        } else if (apdu.segment && !invokeIds.isInUse(apdu.invokeId)) {
            // The device holds a buffer for this abandoned reply until it is told to stop.
            peer.sendApdu(createAbortApdu(apdu.invokeId, 'invalid-apdu-in-this-state'));
        }
    }

    function handleNetworkMessage(message, source) {
        const isTooLong =
            peer.isRouted &&
            canMatchHost(peer.getAddress().host, source.host) &&
            message[0] === REJECT_MESSAGE_TO_NETWORK &&
            message[1] === MESSAGE_TOO_LONG &&
            decodeUint16(message, 2) === peer.routedAddress.networkNumber;
        const [call] = inFlight;
        if (isTooLong && call) {
            const details = { reason: 'apdu-too-long' };
            const text = `Router rejected a request of ${call.request.payload.length} bytes`;
            rejectCall(call, new PlenumError(ErrorCode.DEVICE_ABORTED, text, { details }));
        }
    }

    const removeListener = link.addListener({
        onClose: rejectAllCalls,
        onFrame({ source, apdu, networkMessage }) {
            if (networkMessage) {
                handleNetworkMessage(networkMessage, source);
            } else if (REPLY_TYPES.includes(apdu?.pduType) && peer.isSource(source)) {
                handleReply(apdu, source);
            }
        },
    });

    /**
     * Sends one confirmed request and resolves with its decoded reply.
     *
     * @param {object} request
     * @param {number} request.serviceChoice
     * @param {Uint8Array} request.payload
     * @param {(reader: TagReader) => unknown} [request.decodeReply] Omitted for a Simple-ACK.
     *     It returns undefined for a reply that belongs to another request, which is dropped
     *     like a malformed one: a read fails only when two of its transmissions get such replies.
     * @param {boolean} [request.isCommand] Changes the device, so it is sent only once.
     * @param {number} [request.segmentLength] Sends a command in segments of this many bytes.
     * @param {boolean} [request.isUserAction] Goes first, and may use the reserved slot.
     * @param {boolean} [request.hasUnsegmentedAlternative] Fails soon when segments stall.
     * @param {number} [request.acceptedApduLength] A standard length that the reply must fit.
     * @param {number} [request.timeoutMs]
     * @param {() => void} [request.onSend] Called when the request leaves the queue for the socket.
     * @param {AbortSignal} [request.signal]
     */
    async function sendRequest(request) {
        if (!isClosed && !request.signal?.aborted && !link.isOpen()) {
            await link.open();
        }
        if (isClosed || request.signal?.aborted || !link.isOpen()) {
            throw createCancelledError('before the request was sent');
        }
        return new Promise((resolve, reject) => {
            const call = { request, resolve, reject, transaction: null, isSecondAttempt: false };
            call.handleAbort = () => rejectCall(call, createCancelledError());
            request.signal?.addEventListener('abort', call.handleAbort);
            restartDeadline(call);
            enqueueCall(call);
        });
    }

    return {
        sendRequest,
        getMaxBackgroundCount,
        isSerialDevice: inFlightLimit.isSerialDevice,
        getStatus: () => ({
            ...counters,
            roundTripMs: roundTrip.getRoundTripMs(),
            maxInFlight: inFlightLimit.getMaxInFlight(),
        }),
        close() {
            isClosed = true;
            removeListener();
            rejectAllCalls(createCancelledError('the connection was closed'));
        },
    };
}
