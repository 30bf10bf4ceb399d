import { setTimeout as waitForDelay } from 'node:timers/promises';

import { BACNET_PORT } from '../../../constants/bacnetProtocol.js';
import { parseHex } from '../../../dev/hex.js';
import { DEVICE_HOST } from '../../../dev/simulator/connectToDevice.js';
import { PHONE_HOST } from '../../../dev/simulator/createSimulatedClient.js';
import { END_OF_FRAME } from './decodeWithTshark.js';

const DISCOVERY_MS = 20;
const DEVICE_ADDRESS = { host: DEVICE_HOST, port: BACNET_PORT };
const WHO_IS = 'Unconfirmed Service Choice: who-Is (8)';

async function subscribeAndCancel(client) {
    await client.readPoints(['analog-value:3']);
    const unsubscribe = client.subscribe(['analog-value:3'], () => undefined);
    await waitForDelay(DISCOVERY_MS);
    unsubscribe();
    await waitForDelay(DISCOVERY_MS);
}

function injectFrame(network, hex) {
    const destination = { host: PHONE_HOST, port: BACNET_PORT };
    network.injectDatagram({ bytes: parseHex(hex), source: DEVICE_ADDRESS, destination });
}

function listWriteFields(objectText, valueText, priority) {
    return [
        'Service Choice: writeProperty (15)',
        `ObjectIdentifier: ${objectText}`,
        'Property Identifier: present-value (85)',
        valueText,
        `Priority: (Unsigned) ${priority}`,
        END_OF_FRAME,
    ];
}

/**
 * Each case reaches a device that has `options`, `scheduleDefinition` and `rangeOptions`, then calls
 * `run(client, device, network)`. Each list in `expected` must appear as consecutive lines in
 * tshark's decoding of one of the requests.
 */
export const REQUEST_CASES = [
    {
        name: 'ReadPropertyMultiple',
        expected: [
            ['Function: Original-Unicast-NPDU (0x0a)'],
            [
                'SA: Segmented Response accepted',
                'Max Response Segments accepted: 64 segments (6)',
                'Size of Maximum ADPU accepted: Up to 1476 octets (fits in an ISO 8802-3 frame) (5)',
                'Service Choice: readPropertyMultiple (14)',
                'ObjectIdentifier: device, 4194303',
                'listOfPropertyReferences',
                'Property Identifier: object-identifier (75)',
                'Property Identifier: vendor-identifier (120)',
                'Property Identifier: object-name (77)',
            ],
        ],
    },
    {
        name: 'a routed request',
        reachOptions: { routedAddress: { networkNumber: 2001, macAddress: Uint8Array.of(12) } },
        expected: [
            [
                'Destination Network Address: 2001',
                'Destination MAC Layer Address Length: 1',
                'DADR: 12',
                'Hop Count: 255',
            ],
        ],
    },
    {
        name: 'unicast Who-Is',
        options: { acceptsWildcardInstance: false },
        expected: [[WHO_IS, END_OF_FRAME]],
    },
    {
        name: 'Who-Is for one instance behind a router',
        reachOptions: { deviceInstance: 12 },
        expected: [
            [
                WHO_IS,
                'Device Instance Range Low Limit: 12',
                'Device Instance Range High Limit: 12',
                END_OF_FRAME,
            ],
        ],
    },
    {
        name: 'global Who-Is',
        run: (client) => client.discover(DISCOVERY_MS),
        expected: [
            ['Function: Original-Broadcast-NPDU (0x0b)'],
            ['Destination Network Address: 65535'],
            [WHO_IS, END_OF_FRAME],
        ],
    },
    {
        name: 'discovery through a BBMD',
        run: (client) => client.discover(DISCOVERY_MS, { bbmd: DEVICE_ADDRESS }),
        expected: [
            [
                'Function: Register-Foreign-Device (0x05)',
                'BVLC-Length: 6 of 6 bytes BACnet packet length',
                'TTL: 120',
            ],
            ['Function: Distribute-Broadcast-To-Network (0x09)'],
        ],
    },
    {
        name: 'ReadProperty by array index',
        options: { hasReadPropertyMultiple: false, maxWholeArrayLength: 2 },
        run: (client) => client.listPoints(),
        expected: [0, 3].map((arrayIndex) => [
            'Service Choice: readProperty (12)',
            'ObjectIdentifier: device, 1234',
            'Property Identifier: object-list (76)',
            `property Array Index (Unsigned) ${arrayIndex}`,
            END_OF_FRAME,
        ]),
    },
    {
        name: 'Segment-ACK',
        options: { maxApduLength: 206 },
        run(client, device) {
            device.getPoint('analog-value:3').name = 'N'.repeat(250);
            return client.readPoint('analog-value:3');
        },
        expected: [
            ['APDU Type: Segment-ACK (4)', 'NAK: False', 'SRV: False', 'Sequence Number: 0'],
        ],
    },
    {
        name: 'Abort of a segmented reply that matches no request',
        run: (client, device, network) => injectFrame(network, '810a000c 0100 3c7a00020c 0c'),
        expected: [
            ['APDU Type: Abort (7)', 'SRV: False', 'Abort Reason: invalid-apdu-in-this-state (2)'],
        ],
    },
    {
        name: 'Simple-ACK of a confirmed COV notification',
        run: (client, device, network) =>
            injectFrame(network, '810a001a 0104 00050101 0901 1c020004d2 2c00800003 393c 4e4f'),
        expected: [
            [
                'APDU Type: Simple-ACK (2)',
                'Service Choice: confirmedCOVNotification (1)',
                END_OF_FRAME,
            ],
        ],
    },
    {
        name: 'WriteProperty',
        async run(client) {
            await client.writePoint('analog-value:3', -72.5, 8);
            await client.writePoint('binary-output:300', 0, 1);
            await client.writePoint('multi-state-value:70000', 3, 16);
            await client.release('analog-value:3', 8);
        },
        expected: [
            listWriteFields('analog-value, 3', 'Present Value (real): -72.5', 8),
            listWriteFields('binary-output, 300', 'Present Value (enum index): 0', 1),
            listWriteFields('multi-state-value, 70000', 'Present Value (uint): 3', 16),
            listWriteFields('analog-value, 3', 'Present Value (null): NULL', 8),
        ],
    },
    {
        name: 'SubscribeCOV and its cancellation',
        run: subscribeAndCancel,
        expected: [
            [
                'Service Choice: subscribeCOV (5)',
                'subscriber Process Id: (Unsigned) 1',
                'ObjectIdentifier: analog-value, 3',
                'issue Confirmed Notifications: FALSE',
                'life time (hh.mm.ss): 0.03.00',
            ],
            [
                'subscriber Process Id: (Unsigned) 1',
                'ObjectIdentifier: analog-value, 3',
                END_OF_FRAME,
            ],
        ],
    },
    {
        name: 'AtomicReadFile',
        run: (client) => client.loadViewFile(() => undefined),
        expected: [
            [
                'Service Choice: atomicReadFile (6)',
                'ObjectIdentifier: file, 4194300',
                'stream access',
                'File Start Position: (Signed) 1460',
                'Requested Octet Count: (Unsigned) 1460',
                END_OF_FRAME,
            ],
        ],
    },
];
