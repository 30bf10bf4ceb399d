import { createChannel } from './createChannel.js';

const FIRST_EPHEMERAL_PORT = 49152;

function getSubnet(host) {
    return host.slice(0, host.lastIndexOf('.'));
}

function isAddressedTo(socket, { source, destination }) {
    if (socket.port !== destination.port) {
        return false;
    }
    const isLocalBroadcast =
        destination.host === '255.255.255.255' ||
        destination.host === `${getSubnet(source.host)}.255`;
    return isLocalBroadcast
        ? getSubnet(socket.host) === getSubnet(source.host)
        : socket.host === destination.host;
}

/**
 * Creates an in-memory UDP network of /24 subnets. Unicast crosses subnets; a broadcast stays in
 * the subnet of its sender, who receives it too. `conditions` are those of createChannel.
 */
export function createNetwork(conditions) {
    const channel = createChannel(conditions);
    const sockets = new Set();
    const filters = new Set();
    const hostsByName = new Map();
    let nextEphemeralPort = FIRST_EPHEMERAL_PORT;

    function deliverDatagram(socket, { bytes, source }) {
        if (sockets.has(socket)) {
            socket.onDatagram(bytes.slice(), { ...source });
        }
    }

    function routeDatagram(datagram) {
        const verdicts = [...filters].map((filter) => filter(datagram));
        if (verdicts.includes(false)) {
            return;
        }
        for (const socket of sockets) {
            if (isAddressedTo(socket, datagram)) {
                channel.transmit(() => deliverDatagram(socket, datagram));
            }
        }
    }

    /** The synchronous form of `openSocket`. Port 0 is ephemeral. */
    function bindSocket({ host, port, onDatagram }) {
        if ([...sockets].some((socket) => socket.host === host && socket.port === port)) {
            throw new Error(`Address ${host}:${port} is in use`);
        }
        const socket = { host, port: port || nextEphemeralPort++, onDatagram };
        sockets.add(socket);
        return {
            async sendDatagram(bytes, destination) {
                if (!sockets.has(socket)) {
                    throw new Error(`Socket ${host}:${socket.port} is closed`);
                }
                routeDatagram({
                    bytes: Uint8Array.from(bytes),
                    source: { host, port: socket.port },
                    destination: {
                        host: hostsByName.get(destination.host) ?? destination.host,
                        port: destination.port,
                    },
                });
            },
            closeSocket() {
                sockets.delete(socket);
            },
        };
    }

    return {
        bindSocket,
        setConditions: channel.setConditions,

        /** Returns the `openSocket` function of a machine with the IPv4 address `host`. */
        createSocketOpener(host) {
            return async ({ port, onDatagram }) => bindSocket({ host, port, onDatagram });
        },

        /**
         * Calls `filter({ bytes, source, destination })` for each datagram sent, and drops the
         * datagram if it returns false. Returns a function that removes the filter.
         */
        addFilter(filter) {
            filters.add(filter);
            return () => filters.delete(filter);
        },

        /** Delivers `{ bytes, source, destination }` at once, past the filters and the channel. */
        injectDatagram(datagram) {
            [...sockets]
                .filter((socket) => isAddressedTo(socket, datagram))
                .forEach((socket) => deliverDatagram(socket, datagram));
        },

        addHostname(hostname, host) {
            hostsByName.set(hostname, host);
        },

        countSockets(host) {
            return [...sockets].filter((socket) => socket.host === host).length;
        },

        stop() {
            channel.stop();
            sockets.clear();
        },
    };
}
