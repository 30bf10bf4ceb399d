import { DISCOVERY_TIMEOUT_MS } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import {
    createLinkedAbortController,
    throwIfAborted,
    waitForDelay,
} from '../../utils/abortSignals.js';
import { PlenumError } from '../../utils/PlenumError.js';

const PERMISSION_PROMPT_POLL_MS = 500;
const LOCAL_CONNECTION_TYPES = ['wifi', 'ethernet'];

/** The phone's side of the building network: its status, the permission to use it, and discovery. */
export function createLocalNetwork({ platform, networkStore }) {
    const { network, appState } = platform;
    const discoveries = new Set();

    async function refreshStatus() {
        const status = await network.readStatus();
        networkStore.setState(status);
        return status;
    }

    async function runAndRecordPermission(send) {
        try {
            const result = await send();
            networkStore.setState({ isPermissionDenied: false });
            return result;
        } catch (error) {
            if (error.code === ErrorCode.NETWORK_PERMISSION_DENIED) {
                networkStore.setState({ isPermissionDenied: true });
            } else if (error.code === ErrorCode.UNREACHABLE) {
                networkStore.setState({ isPermissionDenied: false });
            }
            throw error;
        }
    }

    /** iOS fails sends while its permission prompt shows, during which the app is inactive. */
    async function sendAfterPrompt(send, signal) {
        throwIfAborted(signal);
        try {
            return await send();
        } catch (error) {
            if (error.code !== ErrorCode.NETWORK_PERMISSION_DENIED) {
                throw error;
            }
        }
        do {
            await waitForDelay(PERMISSION_PROMPT_POLL_MS, signal);
        } while (appState.getState() === 'inactive');
        return send();
    }

    /** Runs a first exchange with the network, whose answer (I-Am) can be a broadcast. */
    function runWithPermission(send, signal) {
        return network.runWithMulticastLock(() =>
            runAndRecordPermission(() => sendAfterPrompt(send, signal)),
        );
    }

    /**
     * Lists the devices that answer within 3 s: of the local network, of a `bbmd`'s networks, or at
     * one `address`. Rejects with CANCELLED when the app goes to the background.
     */
    async function discoverControllers({ signal: callerSignal, ...options } = {}) {
        const discovery = createLinkedAbortController(callerSignal);
        const { signal } = discovery;
        const client = platform.createControllerClient();
        discoveries.add(discovery);
        try {
            const broadcastHost = await network.readBroadcastHost();
            const devices = await runWithPermission(
                () => client.discover(DISCOVERY_TIMEOUT_MS, { ...options, broadcastHost, signal }),
                signal,
            );
            throwIfAborted(signal);
            return devices;
        } finally {
            discoveries.delete(discovery);
            discovery.abort();
            client.closeConnection();
        }
    }

    return {
        refreshStatus,
        runWithPermission,
        discoverControllers,

        /** Throws NO_LOCAL_NETWORK unless the phone is on Wi-Fi or a wired adapter. */
        async assertJoined() {
            const { connectionType } = await refreshStatus();
            if (!LOCAL_CONNECTION_TYPES.includes(connectionType)) {
                throw new PlenumError(
                    ErrorCode.NO_LOCAL_NETWORK,
                    `connectionType is ${connectionType}`,
                );
            }
        },

        cancelDiscoveries() {
            discoveries.forEach((discovery) => discovery.abort());
        },

        /** The permission cannot be queried, so after a denial only another send reveals it. */
        async recheckPermission() {
            if (networkStore.getState().isPermissionDenied) {
                await discoverControllers();
            }
        },
    };
}
