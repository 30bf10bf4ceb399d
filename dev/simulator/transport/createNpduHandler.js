import { GLOBAL_BROADCAST_NETWORK, PduType } from '../../../constants/bacnetProtocol.js';
import { encodeApdu } from '../../../services/bacnet/codec/apdu.js';
import { decodeUint16, encodeUint16 } from '../../../services/bacnet/codec/bvlc.js';
import { decodeNpdu, encodeNpdu } from '../../../services/bacnet/codec/npdu.js';

const NetworkMessage = { WHO_IS_ROUTER: 0x00, I_AM_ROUTER: 0x01, REJECT_MESSAGE: 0x03 };
const UNKNOWN_NETWORK_REASON = 1;

/**
 * Returns `handleNpdu(bytes, link)`: the network layer of `device`, which routes to
 * `routedNetwork` if given: `{ networkNumber, stations: [{ macAddress: number[], device }] }`.
 * `link` is `{ source, isBroadcast, sendNpdu(bytes), broadcastNpdu(bytes) }`.
 */
export function createNpduHandler(device, routedNetwork) {
    /** `routedAddress` is the recipient's own address, or null for the IP device. */
    function deliverApdu(recipient, routedAddress, npdu, link) {
        const { host, port } = link.source;

        function transmitApdu(transmitNpdu, apdu, destination) {
            if (!recipient.options.isOffline) {
                const isReplyExpected =
                    apdu.pduType === PduType.CONFIRMED_REQUEST || Boolean(apdu.segment);
                transmitNpdu(
                    encodeNpdu({
                        payload: encodeApdu(apdu),
                        source: routedAddress,
                        destination,
                        isReplyExpected,
                    }),
                );
            }
        }

        if (recipient.options.isOffline) {
            return;
        }
        recipient.handleApdu(npdu.payload, {
            key: `${host}:${port} ${npdu.source?.networkNumber} ${npdu.source?.macAddress}`,
            source: link.source,
            isBroadcast: npdu.destination
                ? npdu.destination.macAddress.length === 0
                : link.isBroadcast,
            sendApdu: (apdu) => transmitApdu(link.sendNpdu, apdu, npdu.source),
            broadcastApdu: (apdu) => transmitApdu(link.broadcastNpdu, apdu, null),
        });
    }

    function sendNetworkMessage(link, payload) {
        link.sendNpdu(encodeNpdu({ payload, isNetworkMessage: true }));
    }

    function answerWhoIsRouter({ payload }, link) {
        const { networkNumber } = routedNetwork;
        if (payload.length === 1 || decodeUint16(payload, 1) === networkNumber) {
            sendNetworkMessage(link, [NetworkMessage.I_AM_ROUTER, ...encodeUint16(networkNumber)]);
        }
    }

    function routeApdu(npdu, link) {
        const { networkNumber, macAddress } = npdu.destination;
        if (
            networkNumber !== routedNetwork.networkNumber &&
            networkNumber !== GLOBAL_BROADCAST_NETWORK
        ) {
            sendNetworkMessage(link, [
                NetworkMessage.REJECT_MESSAGE,
                UNKNOWN_NETWORK_REASON,
                ...encodeUint16(networkNumber),
            ]);
            return;
        }
        for (const station of routedNetwork.stations) {
            if (macAddress.length === 0 || String(macAddress) === String(station.macAddress)) {
                const routedAddress = {
                    networkNumber: routedNetwork.networkNumber,
                    macAddress: station.macAddress,
                };
                deliverApdu(station.device, routedAddress, npdu, link);
            }
        }
    }

    return function handleNpdu(bytes, link) {
        const npdu = decodeNpdu(bytes);
        if (npdu.isNetworkMessage) {
            if (routedNetwork && npdu.payload[0] === NetworkMessage.WHO_IS_ROUTER) {
                answerWhoIsRouter(npdu, link);
            }
            return;
        }
        if (!npdu.destination || npdu.destination.networkNumber === GLOBAL_BROADCAST_NETWORK) {
            deliverApdu(device, null, npdu, link);
        }
        if (npdu.destination && routedNetwork) {
            routeApdu(npdu, link);
        }
    };
}
