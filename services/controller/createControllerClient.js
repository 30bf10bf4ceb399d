import { WILDCARD_INSTANCE } from '../../constants/bacnetObjects.js';
import { BACNET_PORT, DISCOVERY_TIMEOUT_MS } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { createLink } from '../bacnet/link/createLink.js';
import { createInvokeIdPool } from '../bacnet/transport/createInvokeIdPool.js';
import { createAlarmCalls } from './alarms/createAlarmCalls.js';
import { createDeviceCalls } from './device/createDeviceCalls.js';
import { createRemoteDevice } from './device/createRemoteDevice.js';
import { findRoutedAddress } from './device/findRoutedAddress.js';
import { discoverDevices } from './discovery/discoverDevices.js';
import { createLoginCalls } from './login/createLoginCalls.js';
import { createPointCalls } from './points/createPointCalls.js';
import { createScheduleCalls } from './schedules/createScheduleCalls.js';
import { createTrendCalls } from './trends/createTrendCalls.js';
import { createViewCalls } from './views/createViewCalls.js';

/**
 * Creates the client of one controller at a time. Every failure is a PlenumError.
 *
 * @param {object} dependencies
 * @param {(options: {port: number, onDatagram, onError}) => Promise<{sendDatagram, closeSocket}>}
 *     dependencies.openSocket Binds a UDP socket that may broadcast; port 0 is ephemeral.
 * @param {(length: number) => Uint8Array} dependencies.getRandomBytes A secure source.
 */
export function createControllerClient({ openSocket, getRandomBytes }) {
    const link = createLink(openSocket);
    const network = { link, invokeIds: createInvokeIdPool(getRandomBytes(1)[0]) };
    /** The device that `reach` is identifying or has identified. */
    let device = null;
    let discoveryCount = 0;

    function getDevice() {
        if (!device?.isIdentified()) {
            throw new PlenumError(ErrorCode.NOT_CONNECTED, 'reach has not succeeded');
        }
        return device;
    }

    function closeDevice() {
        device?.close();
        device = null;
    }

    function openDevice(address) {
        closeDevice();
        device = createRemoteDevice(network, address);
        return device;
    }

    /** Frees the standard port for the next client. */
    function closeLinkIfIdle() {
        if (device === null && discoveryCount === 0) {
            link.close();
        }
    }

    const getConnection = () => getDevice().connection;
    const pointCalls = createPointCalls(getDevice);
    const { readPoints } = pointCalls;

    return {
        ...createDeviceCalls(getConnection),
        ...pointCalls,
        ...createLoginCalls(getConnection, { getRandomBytes }),
        ...createViewCalls(getConnection),
        ...createScheduleCalls(getConnection, { readPoints }),
        ...createTrendCalls(getConnection, { readPoints }),
        ...createAlarmCalls(getConnection),

        /**
         * Connects to the device at the address, in one attempt of 8 s, and drops any earlier one.
         * Throws UNREACHABLE, or IDENTITY_MISMATCH when it is not the given `deviceInstance`.
         * Without `routedAddress`, that instance is also looked for behind the host.
         *
         * @param {{deviceInstance?: ?number, routedAddress?: ?{networkNumber, macAddress},
         *     bbmd?: ?{host, port}, signal?: AbortSignal}} [options]
         * @returns {Promise<{identity: {deviceInstance, vendorId, name}, isLoginRequired: boolean,
         *     hasViewFile: boolean}>}
         */
        async reach(host, port = BACNET_PORT, options = {}) {
            const { routedAddress = null, bbmd = null, signal } = options;
            const deviceInstance =
                options.deviceInstance === WILDCARD_INSTANCE
                    ? null
                    : (options.deviceInstance ?? null);
            let newDevice = openDevice({ host, port, routedAddress, bbmd });
            try {
                const attempt = newDevice.identify({ deviceInstance, signal });
                if (deviceInstance === null || routedAddress !== null) {
                    return await attempt;
                }
                const target = { host, port, deviceInstance };
                const foundAddress = await findRoutedAddress(link, target, attempt, { signal });
                if (foundAddress === null || device !== newDevice) {
                    return await attempt;
                }
                newDevice = openDevice({ host, port, routedAddress: foundAddress, bbmd });
                return await newDevice.identify({ deviceInstance, signal });
            } catch (error) {
                if (device === newDevice) {
                    closeDevice();
                    closeLinkIfIdle();
                }
                throw error;
            }
        },

        /** See discovery/discoverDevices.js. It needs no `reach`, and does not disturb one. */
        async discover(timeoutMs = DISCOVERY_TIMEOUT_MS, options = {}) {
            discoveryCount++;
            try {
                return await discoverDevices(network, timeoutMs, options);
            } finally {
                discoveryCount--;
                closeLinkIfIdle();
            }
        },

        /** Returns the address, counters and fallbacks of the connection, without a request. */
        getNetworkStatus: () => getDevice().getNetworkStatus(),

        /** Closes the socket and cancels what is pending. Nothing is sent until the resume. */
        suspendConnection() {
            link.setSuspended(true);
        },

        async resumeConnection() {
            link.setSuspended(false);
            if (device !== null) {
                await link.open();
            }
        },

        /** Cancels what is pending, and leaves no timer or socket. It sends nothing. */
        closeConnection() {
            closeDevice();
            link.close();
            link.setSuspended(false);
        },
    };
}
