import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createConnection } from '../../bacnet/createConnection.js';
import { readText } from '../device/readText.js';

const MAX_ACTIVE_COUNT = 8;
const IP_TIMEOUT_MS = 1200;
const ROUTED_TIMEOUT_MS = 2500;

/** Devices with the same key share a field bus or a host, so their names are read in turn. */
function getBusKey({ host, routedAddress }) {
    return routedAddress ? routedAddress.networkNumber : host;
}

/**
 * Reads the names of discovered devices, which I-Am does not carry, until `signal` aborts.
 * Calls `onName(device, { name, port })` for each device that answers.
 */
export function createNameReader(network, { requestPort, onName, signal }) {
    const queue = [];
    const activeBusKeys = new Set();

    /** Resolves with undefined when the device does not answer at `port`. */
    async function readNameAt(device, port) {
        const connection = createConnection(network, { ...device, port });
        const ref = `device:${device.deviceInstance}`;
        try {
            const [{ value }] = await connection.readProperties(
                [{ ref, propertyId: PropertyId.OBJECT_NAME, decode: readText }],
                { signal, timeoutMs: device.routedAddress ? ROUTED_TIMEOUT_MS : IP_TIMEOUT_MS },
            );
            return { name: value ?? null, port };
        } catch (error) {
            if (error.code !== ErrorCode.TIMEOUT) {
                throw error;
            }
            return undefined;
        } finally {
            connection.close();
        }
    }

    async function readName(device) {
        // A device that answers from another port still listens on the one that was asked.
        const answer =
            (await readNameAt(device, device.port)) ?? (await readNameAt(device, requestPort));
        if (answer) {
            onName(device, answer);
        }
    }

    function startReads() {
        while (activeBusKeys.size < MAX_ACTIVE_COUNT && !signal.aborted && network.link.isOpen()) {
            const index = queue.findIndex((device) => !activeBusKeys.has(getBusKey(device)));
            if (index === -1) {
                return;
            }
            const [device] = queue.splice(index, 1);
            activeBusKeys.add(getBusKey(device));
            // A device whose name cannot be read is still listed, by its instance.
            Promise.allSettled([readName(device)]).then(() => {
                activeBusKeys.delete(getBusKey(device));
                startReads();
            });
        }
    }

    return {
        requestName(device) {
            queue.push(device);
            startReads();
        },
    };
}
