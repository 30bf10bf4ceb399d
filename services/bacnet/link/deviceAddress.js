import {
    GLOBAL_BROADCAST_NETWORK,
    MAX_NETWORK_NUMBER,
    MAX_PORT,
} from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { isIpv4Address } from '../../../utils/addresses.js';
import { PlenumError } from '../../../utils/PlenumError.js';

export const ALL_NETWORKS = {
    networkNumber: GLOBAL_BROADCAST_NETWORK,
    macAddress: new Uint8Array(0),
};

function isIntegerBetween(value, min, max) {
    return Number.isInteger(value) && value >= min && value <= max;
}

/**
 * Throws INVALID_ARGUMENT unless the address names one device. An empty MAC address or the global
 * network number would turn each request, a write included, into a broadcast.
 */
export function assertValidAddress({ host, port, routedAddress }) {
    const isRouteValid =
        routedAddress === null ||
        (isIntegerBetween(routedAddress.networkNumber, 1, MAX_NETWORK_NUMBER) &&
            routedAddress.macAddress?.length > 0);
    if (
        typeof host !== 'string' ||
        host === '' ||
        !isIntegerBetween(port, 1, MAX_PORT) ||
        !isRouteValid
    ) {
        const address = JSON.stringify({ host, port, routedAddress });
        throw new PlenumError(ErrorCode.INVALID_ARGUMENT, `${address} is not a device address`);
    }
}

/** Returns a string that is equal for equal routed addresses, and '' for null. */
export function getRoutedAddressKey(routedAddress) {
    return routedAddress
        ? `${routedAddress.networkNumber}:${routedAddress.macAddress.join('.')}`
        : '';
}

/**
 * Returns whether a datagram from `sourceHost` can come from `host`. The adapter resolves a
 * hostname without reporting the result, so any address can match one.
 */
export function canMatchHost(host, sourceHost) {
    return host === sourceHost || !isIpv4Address(host);
}
