import {
    BACNET_PORT,
    BvlcFunction,
    BvlcResult,
    WHO_IS_INTERVAL_MS,
} from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { encodeFrame } from '../../bacnet/codec/frame.js';
import { decodeIAm, WHO_IS_APDU } from '../../bacnet/codec/whoIs.js';
import { createConnection } from '../../bacnet/createConnection.js';
import {
    ALL_NETWORKS,
    canMatchHost,
    getRoutedAddressKey,
} from '../../bacnet/link/deviceAddress.js';
import {
    createBbmdRefusedError,
    getBbmdResult,
    registerForeignDevice,
} from '../../bacnet/link/foreignDevice.js';
import { waitForFrame } from '../../bacnet/link/waitForFrame.js';
import { readWildcardIdentity } from '../device/identifyDevice.js';
import { createNameReader } from './createNameReader.js';

const LIMITED_BROADCAST_HOST = '255.255.255.255';
const MAX_DEVICE_COUNT = 5000;

/**
 * Returns the frames that carry the Who-Is, and the destination of each transmission in turn.
 * Every device answers each Who-Is, so it is repeated only once, against loss.
 */
function planWhoIs({ address, bbmd, broadcastHost }) {
    const encodeGlobal = (bvlcFunction) =>
        encodeFrame(WHO_IS_APDU, { destination: ALL_NETWORKS, bvlcFunction });
    if (address) {
        // The second frame makes a router at the address ask the devices behind it.
        const frames = [encodeFrame(WHO_IS_APDU), encodeGlobal(BvlcFunction.UNICAST_NPDU)];
        const destination = { host: address.host, port: address.port ?? BACNET_PORT };
        return { destinations: [destination, destination], frames };
    }
    if (bbmd) {
        return {
            destinations: [bbmd, bbmd],
            frames: [encodeGlobal(BvlcFunction.DISTRIBUTE_BROADCAST)],
        };
    }
    // Many devices listen only on their subnet's broadcast address. One whose mask is wrong
    // receives only the limited broadcast.
    const hosts = broadcastHost
        ? [broadcastHost, broadcastHost, LIMITED_BROADCAST_HOST]
        : [LIMITED_BROADCAST_HOST, LIMITED_BROADCAST_HOST];
    return {
        destinations: hosts.map((host) => ({ host, port: BACNET_PORT })),
        frames: [encodeGlobal(BvlcFunction.BROADCAST_NPDU)],
    };
}

/** Keeps one entry for each device, and reports every new or changed entry to `onDevice`. */
function createDeviceList(onDevice) {
    const devicesByInstance = new Map();
    let deviceCount = 0;

    const getAddressKey = ({ host, routedAddress }) => getRoutedAddressKey(routedAddress) || host;

    function updateDevice(device, changes) {
        Object.assign(device, changes);
        onDevice?.({ ...device });
    }

    return {
        updateDevice,
        getDeviceCount: () => deviceCount,
        listDevices: () =>
            [...devicesByInstance.values()]
                .flat()
                .sort((first, second) => first.deviceInstance - second.deviceInstance),

        /** Returns the new entry, or null when the device is already listed. */
        addDevice(fields) {
            const others = devicesByInstance.get(fields.deviceInstance) ?? [];
            if (others.some((other) => getAddressKey(other) === getAddressKey(fields))) {
                return null;
            }
            const device = { name: null, ...fields };
            devicesByInstance.set(device.deviceInstance, [...others, device]);
            deviceCount++;
            if (others.length === 1) {
                updateDevice(others[0], { hasDuplicateInstance: true });
            }
            updateDevice(device, { hasDuplicateInstance: others.length > 0 });
            return device;
        },
    };
}

/** A device may broadcast its I-Am, which does not cross subnets, so it is also read directly. */
async function readDeviceAt(network, address, deviceList, signal) {
    const connection = createConnection(network, address);
    try {
        const identity = await readWildcardIdentity(connection, { signal });
        if (identity !== null) {
            connection.peer.pinReplyHost();
            deviceList.addDevice({ ...identity, ...connection.peer.getAddress() });
        }
    } finally {
        connection.close();
    }
}

/**
 * Lists the devices that answer Who-Is within `timeoutMs`, in order of instance.
 *
 * @param {object} options
 * @param {{host, port}} [options.address] Asks only this host, and the devices behind it.
 * @param {{host, port}} [options.bbmd] Registers with this BBMD, and broadcasts through it.
 * @param {?string} [options.broadcastHost] The subnet's broadcast address.
 * @param {(device: object) => void} [options.onDevice] Called again when an entry changes.
 * @returns {Promise<{deviceInstance, name, vendorId, host, port, routedAddress,
 *     hasDuplicateInstance}[]>} `name` is null when it could not be read in time.
 */
export async function discoverDevices(network, timeoutMs, options) {
    const { link } = network;
    const { address, bbmd, onDevice } = options;
    const { destinations, frames } = planWhoIs(options);
    await link.open();
    if (bbmd) {
        await registerForeignDevice(link, bbmd, { signal: options.signal });
    }

    const abortController = createLinkedAbortController(options.signal);
    const { signal } = abortController;
    const deviceList = createDeviceList(onDevice);
    const nameReader = createNameReader(network, {
        requestPort: destinations[0].port,
        onName: deviceList.updateDevice,
        signal,
    });
    let sendCount = 0;

    async function sendWhoIs() {
        const destination = destinations[sendCount];
        if (destination) {
            await Promise.all(frames.map((bytes) => link.sendDatagram(bytes, destination)));
            sendCount++;
        }
    }

    /** Returns the error that ends the discovery, or null to keep listening. */
    function handleFrame(frame) {
        const { source, apdu } = frame;
        if (bbmd && getBbmdResult(frame, bbmd) === BvlcResult.DISTRIBUTE_BROADCAST_NAK) {
            return createBbmdRefusedError(bbmd, frame.bvlcResult);
        }
        const iAm = decodeIAm(apdu);
        if (iAm === null || (address && !canMatchHost(address.host, source.host))) {
            return null;
        }
        const device = deviceList.addDevice({ ...iAm, ...source });
        if (deviceList.getDeviceCount() > MAX_DEVICE_COUNT) {
            const details = { subject: 'controllers', limit: MAX_DEVICE_COUNT };
            const message = `More than ${MAX_DEVICE_COUNT} devices answered Who-Is`;
            return new PlenumError(ErrorCode.LIMIT_EXCEEDED, message, { details });
        }
        if (device !== null) {
            nameReader.requestName(device);
        }
        return null;
    }

    const listening = waitForFrame(link, {
        timeoutMs,
        resendIntervalMs: WHO_IS_INTERVAL_MS,
        send: sendWhoIs,
        matchFrame: handleFrame,
        signal,
    }).finally(() => abortController.abort());
    await Promise.allSettled([
        listening,
        address && readDeviceAt(network, destinations[0], deviceList, signal),
    ]);
    const error = await listening;
    if (error !== null) {
        throw error;
    }
    return deviceList.listDevices();
}
