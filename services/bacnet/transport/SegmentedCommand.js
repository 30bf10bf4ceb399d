import { PduType } from '../../../constants/bacnetProtocol.js';
import { Transaction } from './Transaction.js';

const WINDOW_SIZE = 1;

/**
 * A command that is sent in segments of `request.segmentLength` payload bytes, one at a time.
 * The device executes it on the last segment, so that one is sent only once, like any command.
 */
export class SegmentedCommand extends Transaction {
    sequenceNumber = 0;

    getRequestPart() {
        const { payload, segmentLength } = this.request;
        const { sequenceNumber } = this;
        const start = sequenceNumber * segmentLength;
        const end = start + segmentLength;
        return {
            segment: { sequenceNumber, windowSize: WINDOW_SIZE, hasMore: end < payload.length },
            payload: payload.subarray(start, end),
        };
    }

    canRetransmit() {
        return this.getRequestPart().segment.hasMore;
    }

    retransmit() {
        this.context.counters.retransmissionCount++;
        this.transmit();
    }

    handleReply(apdu, source) {
        if (apdu.pduType !== PduType.SEGMENT_ACK) {
            super.handleReply(apdu, source);
            return;
        }
        // A negative acknowledgement also names the last segment that was received in order.
        const isReceived = apdu.isFromServer && apdu.sequenceNumber === this.sequenceNumber;
        if (isReceived && this.getRequestPart().segment.hasMore) {
            this.sendNextSegment();
        }
    }

    sendNextSegment() {
        clearTimeout(this.timer);
        this.handlers.onProgress();
        this.sequenceNumber++;
        this.sendCount = 0;
        this.transmit();
    }
}
