import { ABORT_REASON_NAMES } from '../../../constants/bacnetErrors.js';
import { MAX_APDU_LENGTH, PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { createMalformedError } from '../codec/createMalformedError.js';
import { decodeFailure, hasDeviceReason } from '../codec/deviceErrors.js';
import { TagReader } from '../codec/TagReader.js';
import { createReassembler } from './createReassembler.js';

export const MAX_SEGMENT_COUNT = 64;
const MAX_MALFORMED_SEND_COUNT = 2;
const MAX_BUSY_SEND_COUNT = 3;
const MAX_RESTART_COUNT = 2;
/** Longer than the 2 to 5 s after which a device retransmits a segment by itself. */
const SEGMENT_TIMEOUT_MS = 6000;

const BUSY_REASONS = ['device-busy', 'busy', 'preempted-by-higher-priority-task'];
/** The device has lost track of the transaction, typically after a segment was lost. */
const LOST_STATE_REASONS = ['invalid-apdu-in-this-state', 'tsm-timeout'];

/** Returns the Abort PDU with which a client ends the transaction `invokeId`. */
export function createAbortApdu(invokeId, reasonName) {
    return { pduType: PduType.ABORT, invokeId, reason: ABORT_REASON_NAMES.indexOf(reasonName) };
}

/**
 * One confirmed request in flight: it retransmits, reassembles and decodes. The transport owns
 * the queue and the deadline, and supplies `context` and the callbacks in `handlers`.
 */
export class Transaction {
    /**
     * @param {object} request See `sendRequest` in createTransport.js.
     * @param {{link, peer, invokeIds, roundTrip, inFlightLimit, counters, countInFlight}} context
     * @param {{onResult, onError, onAnswer, onProgress, onRequeue}} handlers
     */
    constructor(request, context, handlers) {
        this.request = request;
        this.context = context;
        this.handlers = handlers;
        this.restartCount = 0;
        this.hasLostOverlap = false;
        this.isStopped = false;
    }

    start() {
        this.invokeId = this.context.invokeIds.acquireId();
        this.sendCount = 0;
        this.reassembler = null;
        this.isAnswered = false;
        this.malformedSendNumbers = new Set();
        this.startedAt = Date.now();
        this.context.counters.requestCount++;
        this.transmit();
    }

    /** Stops the timer and frees the invoke ID. */
    stop() {
        clearTimeout(this.timer);
        this.isStopped = true;
        const isReplyPossible = !this.isAnswered || this.sendCount > 1 || this.reassembler !== null;
        this.context.invokeIds.releaseId(this.invokeId, { isReplyPossible });
    }

    /** Sends the request again as a new transaction, unless that has already failed to help. */
    restartOrFail(error) {
        if (this.request.isCommand || this.restartCount >= MAX_RESTART_COUNT) {
            this.handlers.onError(error);
            return;
        }
        this.restartCount++;
        this.stop();
        this.isStopped = false;
        this.start();
    }

    getRequestPart() {
        return { segment: null, payload: this.request.payload };
    }

    canRetransmit() {
        return !this.request.isCommand;
    }

    async transmit() {
        const { peer, roundTrip, counters, countInFlight } = this.context;
        this.sendCount++;
        this.sentAt = Date.now();
        this.sendOrder = counters.requestCount + counters.retransmissionCount;
        this.isConcurrent = countInFlight() > 1;
        this.overlap = null;
        if (this.canRetransmit()) {
            this.timer = setTimeout(() => this.retransmit(), roundTrip.getDelayMs(this.sendCount));
        }
        const fatalError = await peer.sendApdu({
            pduType: PduType.CONFIRMED_REQUEST,
            invokeId: this.invokeId,
            maxApduLength: this.request.acceptedApduLength ?? MAX_APDU_LENGTH,
            maxSegmentCount: MAX_SEGMENT_COUNT,
            serviceChoice: this.request.serviceChoice,
            ...this.getRequestPart(),
        });
        if (fatalError !== null && !this.isStopped) {
            this.handlers.onError(fatalError);
        }
    }

    retransmit() {
        if (this.malformedSendNumbers.size >= MAX_MALFORMED_SEND_COUNT) {
            this.handlers.onError(this.malformedError);
            return;
        }
        const { inFlightLimit, counters, countInFlight } = this.context;
        if (this.overlap?.isSentLater) {
            this.hasLostOverlap = true;
            inFlightLimit.recordOverlapLoss();
        }
        if (countInFlight() > inFlightLimit.getMaxInFlight()) {
            // The limit has fallen since this request was sent, so it would only collide again.
            this.handlers.onRequeue();
            return;
        }
        counters.retransmissionCount++;
        this.transmit();
    }

    /** Notes that this transmission was in flight together with one that the device answered. */
    recordOverlap(answered) {
        if (!this.isAnswered && !this.overlap?.isSentLater) {
            const gapMs = Math.abs(this.sentAt - answered.sentAt);
            this.overlap = { gapMs, isSentLater: this.sendOrder > answered.sendOrder };
        }
    }

    recordAnswer(source) {
        const { peer, roundTrip, inFlightLimit } = this.context;
        peer.recordReply(source);
        if (this.isAnswered) {
            return;
        }
        this.isAnswered = true;
        if (this.sendCount === 1) {
            roundTrip.addSample(Date.now() - this.sentAt);
        } else {
            roundTrip.addAmbiguousSample({
                sinceFirstSendMs: Date.now() - this.startedAt,
                sinceLastSendMs: Date.now() - this.sentAt,
            });
        }
        if (this.overlap !== null) {
            inFlightLimit.recordOverlapReply(this.overlap.gapMs);
        }
        this.handlers.onAnswer();
    }

    /** Handles a reply from the peer that carries this transaction's invoke ID. */
    handleReply(apdu, source) {
        const isOtherService =
            'serviceChoice' in apdu && apdu.serviceChoice !== this.request.serviceChoice;
        if (isOtherService || apdu.pduType === PduType.SEGMENT_ACK) {
            return;
        }
        try {
            if (apdu.pduType === PduType.SIMPLE_ACK) {
                this.handleSimpleAck(source);
            } else if (apdu.pduType !== PduType.COMPLEX_ACK) {
                this.handleFailure(decodeFailure(apdu), source);
            } else if (apdu.segment === null) {
                this.handlePayload(apdu.payload, source);
            } else {
                this.handleSegment(apdu, source);
            }
        } catch (error) {
            this.handleDecodeError(error);
        }
    }

    handleDecodeError(error) {
        if (error.code !== ErrorCode.MALFORMED_MESSAGE) {
            if (this.reassembler !== null) {
                this.context.peer.sendApdu(createAbortApdu(this.invokeId, 'buffer-overflow'));
            }
            this.handlers.onError(error);
            return;
        }
        this.context.link.countMalformed();
        if (this.reassembler?.getPayload()) {
            this.restartOrFail(error);
        } else {
            // The datagram may be damaged or stray, so the request fails only if this recurs.
            this.malformedError = error;
            this.malformedSendNumbers.add(this.sendCount);
        }
    }

    handleSimpleAck(source) {
        if (!this.request.decodeReply) {
            this.recordAnswer(source);
            this.handlers.onResult(undefined);
        }
    }

    handlePayload(payload, source) {
        const result = this.request.decodeReply?.(new TagReader(payload));
        if (result === undefined) {
            throw createMalformedError(`Reply ${this.invokeId} does not answer its request`);
        }
        this.recordAnswer(source);
        this.handlers.onResult(result);
    }

    handleFailure(error, source) {
        const isOverloaded = this.isConcurrent && hasDeviceReason(error, 'out-of-resources');
        if (isOverloaded || hasDeviceReason(error, ...BUSY_REASONS)) {
            if (this.isConcurrent) {
                this.context.inFlightLimit.recordBusyReply();
            }
            const canRetry = this.isConcurrent || this.sendCount < MAX_BUSY_SEND_COUNT;
            if (canRetry && !this.request.isCommand && this.reassembler === null) {
                return;
            }
        }
        this.recordAnswer(source);
        if (hasDeviceReason(error, ...LOST_STATE_REASONS)) {
            this.restartOrFail(error);
        } else {
            this.handlers.onError(error);
        }
    }

    handleSegment(apdu, source) {
        const { peer } = this.context;
        const { invokeId } = this;
        if (this.reassembler === null) {
            if (apdu.segment.sequenceNumber !== 0) {
                return;
            }
            this.recordAnswer(source);
            this.reassembler = createReassembler(apdu.segment.windowSize, (ack) =>
                peer.sendApdu({ pduType: PduType.SEGMENT_ACK, invokeId, ...ack }),
            );
        }
        const status = this.reassembler.addSegment(apdu);
        if (status === 'conflict') {
            this.abandonSegments(ErrorCode.MALFORMED_MESSAGE, 'A repeated segment has changed');
        } else if (status === 'progress' && !this.isStopped) {
            this.handlers.onProgress();
            this.watchForStall();
            const payload = this.reassembler.getPayload();
            if (payload !== null) {
                this.handlePayload(payload, source);
            }
        }
    }

    /**
     * Only one negative acknowledgement is sent for a gap, because each one restarts the sender's
     * own retransmission timer, which is what recovers the first segment of a window.
     */
    watchForStall() {
        const delayMs = this.context.roundTrip.getDelayMs(1);
        clearTimeout(this.timer);
        this.timer = setTimeout(() => {
            this.timer = setTimeout(
                () => this.abandonSegments(ErrorCode.DEVICE_ABORTED, 'The segmented reply stalled'),
                this.request.hasUnsegmentedAlternative ? delayMs : SEGMENT_TIMEOUT_MS - delayMs,
            );
            this.reassembler.requestMissingSegments();
        }, delayMs);
    }

    abandonSegments(code, message) {
        this.context.peer.sendApdu(createAbortApdu(this.invokeId, 'other'));
        const error = new PlenumError(code, message, { details: { reason: 'tsm-timeout' } });
        if (this.request.hasUnsegmentedAlternative) {
            this.handlers.onError(error);
        } else {
            this.restartOrFail(error);
        }
    }
}
