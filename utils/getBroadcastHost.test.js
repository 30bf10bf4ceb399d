import { getBroadcastHost } from './getBroadcastHost.js';

test.each([
    ['10.0.0.57', '255.255.255.0', '10.0.0.255'],
    ['10.0.4.57', '255.255.252.0', '10.0.7.255'],
    ['192.168.1.70', '255.255.255.192', '192.168.1.127'],
    ['169.254.3.9', '255.255.0.0', '169.254.255.255'],
])('%s with mask %s broadcasts to %s', (ipAddress, subnetMask, expectedHost) => {
    expect(getBroadcastHost(ipAddress, subnetMask)).toBe(expectedHost);
});

test.each([
    [undefined, undefined],
    ['10.0.0.57', null],
    ['0.0.0.0', '255.255.255.0'],
    ['10.0.0.57', '0.0.0.0'],
    ['10.0.0.57', '255.255.255.255'],
    ['fe80::1', '255.255.255.0'],
])('%s with mask %s has no broadcast address', (ipAddress, subnetMask) => {
    expect(getBroadcastHost(ipAddress, subnetMask)).toBeNull();
});
