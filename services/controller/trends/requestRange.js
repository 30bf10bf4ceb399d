import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { decodeReadRangeAck, encodeReadRange } from '../../bacnet/codec/readRange.js';

/** Returns undefined, which the connection ignores, for a reply about another object. */
function decodeReply(reader, ref) {
    const reply = decodeReadRangeAck(reader);
    if (reply.ref !== ref || reply.propertyId !== PropertyId.LOG_BUFFER) {
        return undefined;
    }
    if (reply.records.length > 0 && reply.firstSequenceNumber === null) {
        throw createMalformedError(`ReadRange reply for ${ref} has no firstSequenceNumber`);
    }
    return reply;
}

/** Sends one ReadRange request, by time or by sequence number, and returns the decoded reply. */
export function requestRange({ connection, ref, signal }, range) {
    return connection.sendRequest({
        serviceChoice: ConfirmedService.READ_RANGE,
        payload: encodeReadRange(ref, range),
        decodeReply: (reader) => decodeReply(reader, ref),
        signal,
    });
}
