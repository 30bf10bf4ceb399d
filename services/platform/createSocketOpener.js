import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { createSendErrorClassifier } from './createSendErrorClassifier.js';
import { closeNativeSocket, openNativeSocket } from './nativeSocket.js';

/** On a send error iOS closes the socket and never calls back. This timeout detects that. */
const SEND_CALLBACK_TIMEOUT_MS = 2000;

/** Resolves with null once sent, else with `{ isDropped, cause }`. */
function sendNativeDatagram(socket, bytes, { host, port }) {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve({ isDropped: true }), SEND_CALLBACK_TIMEOUT_MS);
        // The library takes the third argument as an end index, so the offset must be 0.
        socket.send(bytes, 0, bytes.length, port, host, (cause) => {
            clearTimeout(timer);
            resolve(cause ? { isDropped: false, cause } : null);
        });
    });
}

/** Returns the controller client's `openSocket`, on react-native-udp. */
export function createSocketOpener(dependencies) {
    const classifier = createSendErrorClassifier(dependencies);
    // Android binds with SO_REUSEADDR, so a second socket would take the first one's datagrams.
    const claimedPorts = new Set();
    // Closing is asynchronous, and a port is free only afterwards.
    let pendingCloses = Promise.resolve();

    function queueClose(socket) {
        pendingCloses = Promise.allSettled([pendingCloses, closeNativeSocket(socket)]).then(
            () => undefined,
        );
    }

    return async function openSocket({ port, onDatagram, onError }) {
        if (port !== 0 && claimedPorts.has(port)) {
            throw new PlenumError(ErrorCode.SOCKET_UNAVAILABLE, `Port ${port} is in use`);
        }
        let socket = null;
        let reopening = null;
        let isClosed = false;

        async function bindSocket(localPort) {
            await pendingCloses;
            const boundSocket = await openNativeSocket(localPort);
            if (isClosed) {
                queueClose(boundSocket);
                return;
            }
            boundSocket.on('error', onError);
            boundSocket.on('message', (message, source) =>
                onDatagram(Uint8Array.from(message), { host: source.address, port: source.port }),
            );
            socket = boundSocket;
        }

        /** Keeps the local port, because a controller binds a login and a subscription to it. */
        function reopenSocket() {
            const localPort = socket.address().port;
            queueClose(socket);
            socket = null;
            reopening = bindSocket(localPort).catch(onError);
        }

        async function sendDatagram(bytes, destination) {
            // A datagram is never held back for later: by then its command may be cancelled.
            if (!socket) {
                throw new PlenumError(ErrorCode.SEND_FAILED, 'The socket is closed or reopening');
            }
            const usedSocket = socket;
            const failure = await sendNativeDatagram(usedSocket, bytes, destination);
            if (!failure) {
                classifier.recordSuccess();
                return;
            }
            if (failure.isDropped && socket === usedSocket) {
                reopenSocket();
            }
            await reopening;
            throw await classifier.createSendError({ ...failure, host: destination.host });
        }

        function closeSocket() {
            if (socket) {
                queueClose(socket);
                socket = null;
            }
            if (!isClosed) {
                isClosed = true;
                claimedPorts.delete(port);
            }
        }

        claimedPorts.add(port);
        try {
            await bindSocket(port);
        } catch (error) {
            closeSocket();
            throw error;
        }
        return { sendDatagram, closeSocket };
    };
}
