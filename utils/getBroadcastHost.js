import { isIpv4Address } from './addresses.js';

/** An unknown mask, and the masks of /31 and /32 networks, which have no broadcast address. */
const UNUSABLE_MASKS = ['0.0.0.0', '255.255.255.254', '255.255.255.255'];
const MAX_OCTET = 255;

/** Returns the broadcast address of an IPv4 subnet, or null when it is unknown or has none. */
export function getBroadcastHost(ipAddress, subnetMask) {
    const isKnown = isIpv4Address(ipAddress) && isIpv4Address(subnetMask);
    if (!isKnown || ipAddress === '0.0.0.0' || UNUSABLE_MASKS.includes(subnetMask)) {
        return null;
    }
    const maskOctets = subnetMask.split('.').map(Number);
    return ipAddress
        .split('.')
        .map((octet, index) => Number(octet) | (MAX_OCTET - maskOctets[index]))
        .join('.');
}
