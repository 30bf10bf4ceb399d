import { createControllerClient } from '../../services/controller/createControllerClient.js';

/** The phone's address on the in-memory network. */
export const PHONE_HOST = '10.0.0.57';

/** Predictable bytes are harmless here: they only seed logins to simulated devices. */
function getRandomBytes(length) {
    return Uint8Array.from({ length }, () => Math.floor(Math.random() * 256));
}

/** Creates the production client on the in-memory `network`, at the address `host`. */
export function createSimulatedClient(network, host = PHONE_HOST) {
    return createControllerClient({ openSocket: network.createSocketOpener(host), getRandomBytes });
}
