import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { attachDevice } from './attachDevice.js';
import { createSimulatedClient } from './createSimulatedClient.js';
import { createNetwork } from './network/createNetwork.js';

export const DEVICE_HOST = '10.0.0.20';

/**
 * Puts `device` on a new in-memory network and reaches it with the production client. The network
 * has no delay until `network.setConditions`, so replies arrive without advancing fake timers.
 */
export async function connectToDevice(device, { seed } = {}) {
    const network = createNetwork({ seed });
    const detachDevice = attachDevice(network, device, { host: DEVICE_HOST });
    const client = createSimulatedClient(network);
    const reachResult = await client.reach(DEVICE_HOST, BACNET_PORT);

    function stop() {
        client.closeConnection();
        detachDevice();
        network.stop();
    }

    return { client, network, reachResult, stop };
}
