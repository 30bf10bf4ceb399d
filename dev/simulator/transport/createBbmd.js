import { BvlcFunction, BvlcResult } from '../../../constants/bacnetProtocol.js';
import { decodeUint16, encodeUint16 } from '../../../services/bacnet/codec/bvlc.js';
import { formatHostAndPort } from '../../../utils/addresses.js';

/** The standard keeps a foreign device this long after its time-to-live. */
const GRACE_PERIOD_SEC = 30;

/** The foreign device table of `device`. Unless its option `isBbmd` is set, it refuses with a NAK. */
export function createBbmd(device, { sendBvlc, broadcastAddress }) {
    const foreignDevices = new Map();

    function isRegistered(address) {
        return (
            device.options.isBbmd &&
            foreignDevices.get(formatHostAndPort(address))?.expiresAt > Date.now()
        );
    }

    function sendResult(resultCode, address) {
        sendBvlc({ bvlcFunction: BvlcFunction.RESULT, payload: encodeUint16(resultCode) }, address);
    }

    function forwardToForeignDevices(payload, origin) {
        for (const { address } of foreignDevices.values()) {
            if (isRegistered(address) && formatHostAndPort(address) !== formatHostAndPort(origin)) {
                sendBvlc({ bvlcFunction: BvlcFunction.FORWARDED_NPDU, payload, origin }, address);
            }
        }
    }

    device.addRestartListener(() => foreignDevices.clear());

    return {
        forwardToForeignDevices,

        registerForeignDevice(payload, address) {
            if (!device.options.isBbmd) {
                sendResult(BvlcResult.REGISTER_FOREIGN_DEVICE_NAK, address);
                return;
            }
            const expiresAt = Date.now() + (decodeUint16(payload) + GRACE_PERIOD_SEC) * 1000;
            foreignDevices.set(formatHostAndPort(address), { address, expiresAt });
            sendResult(BvlcResult.SUCCESS, address);
        },

        /** The BBMD's own device receives the local broadcast like any other. */
        distributeBroadcast(payload, origin) {
            if (!isRegistered(origin)) {
                sendResult(BvlcResult.DISTRIBUTE_BROADCAST_NAK, origin);
                return;
            }
            sendBvlc(
                { bvlcFunction: BvlcFunction.FORWARDED_NPDU, payload, origin },
                broadcastAddress,
            );
            forwardToForeignDevices(payload, origin);
        },
    };
}
