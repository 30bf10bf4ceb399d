import { Buffer } from 'buffer';

const FIRST_EPHEMERAL_PORT = 50_000;

/**
 * A stand-in for react-native-udp's native module, written from its Objective-C and Java sources.
 * Tests set `state.sendError` and `state.foreignPorts`, and read `state.sent`.
 */
export function createUdpNativeModule() {
    const state = {};
    const runAsynchronously = (task) => Promise.resolve().then(task);
    const listOpenSockets = () => [...state.sockets.values()].filter(({ isOpen }) => isOpen);
    const listBoundPorts = () => listOpenSockets().map(({ port }) => port);

    return {
        state,
        listBoundPorts,
        isMulticastLocked: () => listOpenSockets().some(({ isMulticast }) => isMulticast),

        resetModule(operatingSystem) {
            Object.assign(state, {
                isAndroid: operatingSystem === 'android',
                sockets: new Map(),
                sent: [],
                foreignPorts: [],
                sendError: null,
            });
        },

        createSocket(id) {
            state.sockets.set(id, { isOpen: false });
        },

        bind(id, requestedPort, address, options, callback) {
            const port = requestedPort || FIRST_EPHEMERAL_PORT + id;
            // Android's MulticastSocket sets SO_REUSEADDR, and reports the requested port.
            const isOwnPortBusy = !state.isAndroid && listBoundPorts().includes(port);
            if (isOwnPortBusy || state.foreignPorts.includes(port)) {
                runAsynchronously(() => callback('Address already in use'));
                return;
            }
            Object.assign(state.sockets.get(id), { isOpen: true, port });
            const reportedPort = state.isAndroid ? requestedPort : port;
            runAsynchronously(() => callback(null, { address, port: reportedPort }));
        },

        setBroadcast(id, canBroadcast, callback) {
            state.sockets.get(id).canBroadcast = canBroadcast;
            runAsynchronously(callback);
        },

        addMembership(id) {
            state.sockets.get(id).isMulticast = true;
        },

        send(id, base64, port, host, callback) {
            const socket = state.sockets.get(id);
            if (state.sendError && state.isAndroid) {
                runAsynchronously(() => callback({ key: 'sendError', message: state.sendError }));
            } else if (state.sendError) {
                socket.isOpen = false;
            } else if (socket.isOpen) {
                const hex = Buffer.from(base64, 'base64').toString('hex');
                state.sent.push({ hex, host, port, canBroadcast: socket.canBroadcast });
                runAsynchronously(callback);
            }
        },

        close(id, callback) {
            runAsynchronously(() => {
                state.sockets.delete(id);
                callback();
            });
        },
    };
}
