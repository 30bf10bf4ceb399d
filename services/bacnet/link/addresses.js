const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;

export function isIpv4Address(host) {
    return IPV4_PATTERN.test(host);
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
