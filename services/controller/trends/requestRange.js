import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { decodeReadRangeAck, encodeReadRange } from '../../bacnet/codec/readRange.js';

/** Returns undefined, which the connection ignores, for a reply about another object. */
function decodeReply(reader, ref) {
    const reply = decodeReadRangeAck(reader);
    return reply.ref === ref && reply.propertyId === PropertyId.LOG_BUFFER ? reply : undefined;
}

/** Sends one ReadRange request and returns the decoded reply. */
export function requestRange({ connection, ref, signal }, range) {
    return connection.sendRequest({
        serviceChoice: ConfirmedService.READ_RANGE,
        payload: encodeReadRange(ref, range),
        decodeReply: (reader) => decodeReply(reader, ref),
        signal,
    });
}
