import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { createDatagramHandler } from './transport/createDatagramHandler.js';

/**
 * Puts `device` on the in-memory `network`. With `routedNetwork`
 * (`{ networkNumber, stations: [{ macAddress: number[], device }] }`) it is also a router.
 * Returns a function that stops the devices and frees the address.
 */
export function attachDevice(network, device, { host, port = BACNET_PORT, routedNetwork }) {
    const onDatagram = createDatagramHandler(device, {
        sendDatagram,
        broadcastAddress: { host: '255.255.255.255', port },
        routedNetwork,
    });
    const socket = network.bindSocket({ host, port, onDatagram });
    const ephemeralSocket = network.bindSocket({ host, port: 0, onDatagram });

    function sendDatagram(bytes, address) {
        const { repliesFromAnotherPort } = device.options;
        (repliesFromAnotherPort ? ephemeralSocket : socket).sendDatagram(bytes, address);
    }

    return function detachDevice() {
        socket.closeSocket();
        ephemeralSocket.closeSocket();
        device.stop();
        routedNetwork?.stations.forEach((station) => station.device.stop());
    };
}
