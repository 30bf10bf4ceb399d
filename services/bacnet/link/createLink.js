import { BACNET_PORT } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createCancelledError } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { decodeFrame } from '../codec/frame.js';

const EPHEMERAL_PORT = 0;

function toPlenumError(error, code, message) {
    return error instanceof PlenumError ? error : new PlenumError(code, message, { cause: error });
}

/**
 * Owns the UDP socket, which it opens on demand, and passes each decoded frame to its listeners.
 * A listener is `{ onFrame(frame), onOpen(), onClose(error) }`, each optional.
 */
export function createLink(openSocket) {
    const listeners = new Set();
    /** The current socket: `{ ready: Promise, socket, localPort }`, or null when closed. */
    let binding = null;
    let isSuspended = false;
    let malformedCount = 0;

    function notifyListeners(eventName, argument) {
        for (const listener of [...listeners]) {
            listener[eventName]?.(argument);
        }
    }

    function handleDatagram(bytes, sender) {
        try {
            // Segments and schedule entries outlive this call, and a socket may reuse its buffer.
            const frame = decodeFrame(new Uint8Array(bytes), sender);
            if (frame !== null) {
                notifyListeners('onFrame', frame);
            }
        } catch (error) {
            if (error.code !== ErrorCode.MALFORMED_MESSAGE) {
                throw error;
            }
            malformedCount++;
        }
    }

    function close(error = createCancelledError('the socket was closed')) {
        const socket = binding?.socket;
        binding = null;
        notifyListeners('onClose', error);
        socket?.closeSocket();
    }

    async function bindPort(newBinding, port) {
        const socket = await openSocket({
            port,
            onDatagram(bytes, sender) {
                if (binding === newBinding) {
                    handleDatagram(bytes, sender);
                }
            },
            onError(error) {
                if (binding === newBinding && newBinding.socket !== null) {
                    close(toPlenumError(error, ErrorCode.SOCKET_UNAVAILABLE, 'The socket failed'));
                }
            },
        });
        return { socket, localPort: port };
    }

    async function bindSocket(newBinding) {
        let bound;
        try {
            // Some devices answer only to the standard port, and broadcasts arrive only there.
            bound = await bindPort(newBinding, BACNET_PORT).catch(() =>
                bindPort(newBinding, EPHEMERAL_PORT),
            );
        } catch (error) {
            if (binding === newBinding) {
                binding = null;
            }
            throw toPlenumError(error, ErrorCode.SOCKET_UNAVAILABLE, 'No UDP port could be bound');
        }
        if (binding !== newBinding) {
            bound.socket.closeSocket();
            throw createCancelledError('the socket was closed while it opened');
        }
        Object.assign(newBinding, bound);
        notifyListeners('onOpen');
    }

    return {
        close,
        isOpen: () => Boolean(binding?.socket),

        async open() {
            if (isSuspended) {
                throw createCancelledError('the connection is suspended');
            }
            if (binding === null) {
                binding = { socket: null, localPort: null };
                binding.ready = bindSocket(binding);
            }
            await binding.ready;
        },

        /** While suspended, the socket is closed and `open` rejects with CANCELLED. */
        setSuspended(shouldSuspend) {
            isSuspended = shouldSuspend;
            if (shouldSuspend) {
                close();
            }
        },

        /** Hands `bytes` to the socket before returning; it never sends them later. */
        async sendDatagram(bytes, { host, port }) {
            if (!binding?.socket) {
                throw createCancelledError('the socket is closed');
            }
            try {
                await binding.socket.sendDatagram(bytes, { host, port });
            } catch (error) {
                throw toPlenumError(error, ErrorCode.SEND_FAILED, `Send to ${host}:${port} failed`);
            }
        },

        /** Returns the function that removes `listener`. */
        addListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Counts a datagram whose headers decoded, and whose service parameters did not. */
        countMalformed() {
            malformedCount++;
        },

        /** `localPort` is 0 for an ephemeral port and null while closed. */
        getStatus: () => ({ localPort: binding?.localPort ?? null, malformedCount }),
    };
}
