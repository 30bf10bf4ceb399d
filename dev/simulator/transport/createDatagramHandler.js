import { BACNET_PORT, BvlcFunction } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { decodeBvlc, encodeBvlc } from '../../../services/bacnet/codec/bvlc.js';
import { createBbmd } from './createBbmd.js';
import { createNpduHandler } from './createNpduHandler.js';

/**
 * Returns `onDatagram(bytes, sender)` for the socket of `device`: its BACnet/IP link layer. It
 * answers through `sendDatagram(bytes, address)`. For `routedNetwork`, see createNpduHandler.
 */
export function createDatagramHandler(device, { sendDatagram, broadcastAddress, routedNetwork }) {
    const { options } = device;
    const handleNpdu = createNpduHandler(device, routedNetwork);
    const bbmd = createBbmd(device, { sendBvlc, broadcastAddress });

    function sendBvlc(message, address) {
        if (!options.isOffline) {
            sendDatagram(encodeBvlc(message), address);
        }
    }

    function createReplyLink(source, isBroadcast) {
        const replyAddress = options.repliesToStandardPort
            ? { ...source, port: BACNET_PORT }
            : source;
        return {
            source,
            isBroadcast,
            sendNpdu: (payload) =>
                sendBvlc({ bvlcFunction: BvlcFunction.UNICAST_NPDU, payload }, replyAddress),
            broadcastNpdu: (payload) =>
                sendBvlc({ bvlcFunction: BvlcFunction.BROADCAST_NPDU, payload }, broadcastAddress),
        };
    }

    function handleBvlc({ bvlcFunction, payload, origin }, sender) {
        switch (bvlcFunction) {
            case BvlcFunction.UNICAST_NPDU:
                handleNpdu(payload, createReplyLink(sender, false));
                break;
            case BvlcFunction.BROADCAST_NPDU:
                bbmd.forwardToForeignDevices(payload, sender);
                handleNpdu(payload, createReplyLink(sender, true));
                break;
            case BvlcFunction.FORWARDED_NPDU:
                handleNpdu(payload, createReplyLink(origin, true));
                break;
            case BvlcFunction.REGISTER_FOREIGN_DEVICE:
                bbmd.registerForeignDevice(payload, sender);
                break;
            case BvlcFunction.DISTRIBUTE_BROADCAST:
                bbmd.distributeBroadcast(payload, sender);
                break;
        }
    }

    return function onDatagram(bytes, sender) {
        if (options.isOffline) {
            return;
        }
        try {
            handleBvlc(decodeBvlc(bytes), sender);
        } catch (error) {
            // A device discards a datagram with a malformed header; it has no address to answer.
            if (error.code !== ErrorCode.MALFORMED_MESSAGE) {
                throw error;
            }
        }
    };
}
