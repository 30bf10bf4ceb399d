import UdpSockets from 'react-native-udp';

import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';

/** Resolves once the port is free. The library reports a failure to close as an event. */
export function closeNativeSocket(socket) {
    return new Promise((resolve) => {
        socket.once('error', resolve);
        socket.close(resolve);
    });
}

/** Binds a react-native-udp socket to `port` (0 is ephemeral), with broadcast enabled. */
export async function openNativeSocket(port) {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    try {
        await new Promise((resolve, reject) => {
            // This listener stays: an 'error' event without one throws.
            socket.on('error', reject);
            socket.once('listening', resolve);
            socket.bind(port);
        });
    } catch (cause) {
        await closeNativeSocket(socket);
        throw new PlenumError(ErrorCode.SOCKET_UNAVAILABLE, `Could not bind port ${port}`, {
            cause,
        });
    }
    socket.setBroadcast(true);
    return socket;
}
