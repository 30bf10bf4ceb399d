import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { promisify } from 'node:util';

/**
 * The client's `openSocket` over Node's dgram. It binds to loopback unless `host` is given, and
 * also returns the bound `port`.
 */
export async function openNodeSocket({ host = '127.0.0.1', port, onDatagram, onError }) {
    const socket = createSocket('udp4');
    socket.bind(port, host);
    try {
        await once(socket, 'listening');
    } catch (error) {
        socket.close();
        throw error;
    }
    socket.setBroadcast(true);
    socket.on('error', onError);
    socket.on('message', (message, remote) =>
        onDatagram(new Uint8Array(message), { host: remote.address, port: remote.port }),
    );
    const sendMessage = promisify(socket.send.bind(socket));

    return {
        port: socket.address().port,
        async sendDatagram(bytes, destination) {
            await sendMessage(bytes, destination.port, destination.host);
        },
        closeSocket() {
            socket.close();
        },
    };
}
