import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { createChannel } from './network/createChannel.js';
import { openNodeSocket } from './network/openNodeSocket.js';
import { createDatagramHandler } from './transport/createDatagramHandler.js';

function reportSocketError(error) {
    console.error(`Simulator socket: ${error.message}`);
}

/**
 * Serves `device` on real UDP, in Node. `conditions` (see createChannel) apply in each direction.
 * Resolves to `{ port, stop() }`; the default port 0 is ephemeral.
 */
export async function serveDevice(
    device,
    { host = '127.0.0.1', port = 0, routedNetwork, conditions } = {},
) {
    const channel = createChannel(conditions);
    const broadcastHost = host.startsWith('127.') ? '127.255.255.255' : '255.255.255.255';
    const handleDatagram = createDatagramHandler(device, {
        sendDatagram: (bytes, address) =>
            channel.transmit(() => socket.sendDatagram(bytes, address).catch(reportSocketError)),
        broadcastAddress: { host: broadcastHost, port: port || BACNET_PORT },
        routedNetwork,
    });
    const socket = await openNodeSocket({
        host,
        port,
        onDatagram: (bytes, sender) => channel.transmit(() => handleDatagram(bytes, sender)),
        onError: reportSocketError,
    });

    function stop() {
        device.stop();
        routedNetwork?.stations.forEach((station) => station.device.stop());
        channel.stop();
        socket.closeSocket();
    }

    return { port: socket.port, stop };
}
