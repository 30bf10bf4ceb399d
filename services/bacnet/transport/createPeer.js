import { PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { isIpv4Address } from '../../../utils/addresses.js';
import { encodeFrame } from '../codec/frame.js';
import { canMatchHost, getRoutedAddressKey } from '../link/deviceAddress.js';

/** The address of one device: where its frames go, and which frames come from it. */
export function createPeer(link, { host, port, routedAddress = null }) {
    const routedAddressKey = getRoutedAddressKey(routedAddress);
    let currentHost = host;
    let lastReplyHost = null;
    let lastSendError = null;

    /**
     * Resolves with null, or with the error when sending again cannot help. An ordinary send
     * failure is handled as a lost datagram, because Wi-Fi roaming causes it for a moment.
     */
    async function sendApdu(apdu) {
        const bytes = encodeFrame(apdu, {
            destination: routedAddress,
            isReplyExpected: apdu.pduType === PduType.CONFIRMED_REQUEST,
        });
        try {
            await link.sendDatagram(bytes, { host: currentHost, port });
            lastSendError = null;
            return null;
        } catch (error) {
            lastSendError = error;
            return error.code === ErrorCode.SEND_FAILED ? null : error;
        }
    }

    return {
        sendApdu,
        routedAddress,
        isRouted: routedAddress !== null,
        getAddress: () => ({ host: currentHost, port, routedAddress }),
        getLastSendError: () => lastSendError ?? undefined,

        /** The source port is not compared, because some devices answer from another one. */
        isSource: (source) =>
            canMatchHost(currentHost, source.host) &&
            getRoutedAddressKey(source.routedAddress) === routedAddressKey,

        /** Like isSource, for a frame without an invoke ID, which any device could have sent. */
        isKnownSource: (source) =>
            canMatchHost(lastReplyHost ?? currentHost, source.host) &&
            getRoutedAddressKey(source.routedAddress) === routedAddressKey,

        recordReply(source) {
            lastReplyHost = source.host;
        },

        /** Replaces a hostname with the address of the latest reply. */
        pinReplyHost() {
            if (!isIpv4Address(currentHost) && lastReplyHost !== null) {
                currentHost = lastReplyHost;
            }
        },
    };
}
