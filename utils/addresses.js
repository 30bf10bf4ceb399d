import { Buffer } from 'buffer';

const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;

/** Returns whether `host` has the form of an IPv4 address, and is not a hostname. */
export function isIpv4Address(host) {
    return IPV4_PATTERN.test(host);
}

/** A one-byte (MS/TP) MAC address prints in decimal, a longer one as "0A:00:00:14". */
export function formatMacAddress(macAddress) {
    if (macAddress.length === 1) {
        return String(macAddress[0]);
    }
    return Buffer.from(macAddress).toString('hex').toUpperCase().match(/../g).join(':');
}

export function formatRoutedAddress({ networkNumber, macAddress }) {
    // No-break spaces keep each number on the line of its label.
    return `network\u00a0${networkNumber}, MAC\u00a0${formatMacAddress(macAddress)}`;
}

export function formatHostAndPort({ host, port }) {
    return `${host}:${port}`;
}

/** "10.0.0.50:47808 · network 2001, MAC 12" */
export function formatControllerAddress(controller) {
    const address = formatHostAndPort(controller);
    return controller.routedAddress
        ? `${address} · ${formatRoutedAddress(controller.routedAddress)}`
        : address;
}
