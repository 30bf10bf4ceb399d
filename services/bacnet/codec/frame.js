import { BvlcFunction, GLOBAL_BROADCAST_NETWORK } from '../../../constants/bacnetProtocol.js';
import { decodeApdu, encodeApdu } from './apdu.js';
import { decodeBvlc, decodeUint16, encodeBvlc } from './bvlc.js';
import { decodeNpdu, encodeNpdu } from './npdu.js';

const NPDU_FUNCTIONS = [
    BvlcFunction.UNICAST_NPDU,
    BvlcFunction.BROADCAST_NPDU,
    BvlcFunction.FORWARDED_NPDU,
];

/** Wraps `apdu` (see apdu.js) in an NPDU and a BVLC header. Returns one UDP payload. */
export function encodeFrame(
    apdu,
    { destination, isReplyExpected, bvlcFunction = BvlcFunction.UNICAST_NPDU } = {},
) {
    const payload = encodeNpdu({ payload: encodeApdu(apdu), destination, isReplyExpected });
    return encodeBvlc({ bvlcFunction, payload });
}

/**
 * Decodes one UDP payload that arrived from `sender`.
 *
 * @returns {?{source: {host, port, routedAddress}, apdu?, networkMessage?, bvlcResult?}} One of
 *     the last three is set. `source` is the original sender of a forwarded frame. The result is
 *     null for a valid frame that is meant for a BBMD or a router.
 */
export function decodeFrame(bytes, sender) {
    const { bvlcFunction, origin, payload } = decodeBvlc(bytes);
    const { host, port } = origin ?? sender;
    if (bvlcFunction === BvlcFunction.RESULT) {
        return { source: { host, port, routedAddress: null }, bvlcResult: decodeUint16(payload) };
    }
    if (!NPDU_FUNCTIONS.includes(bvlcFunction)) {
        return null;
    }
    const npdu = decodeNpdu(payload);
    if (npdu.destination !== null && npdu.destination.networkNumber !== GLOBAL_BROADCAST_NETWORK) {
        return null;
    }
    const source = { host, port, routedAddress: npdu.source };
    return npdu.isNetworkMessage
        ? { source, networkMessage: npdu.payload }
        : { source, apdu: decodeApdu(npdu.payload) };
}
