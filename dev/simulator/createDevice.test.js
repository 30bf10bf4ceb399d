import fc from 'fast-check';

import { TagReader } from '../../services/bacnet/codec/TagReader.js';
import { formatHex, parseHex } from '../hex.js';
import { createDevice } from './createDevice.js';
import { addFile } from './objects/addFile.js';
import { createDatagramHandler } from './transport/createDatagramHandler.js';

const SENDER = { host: '10.0.0.57', port: 47808 };
const APDU_HEX_OFFSET = 12;

/** Whole UDP payloads, recorded from the demo server of bacnet-stack 1.9: [kind, request, reply]. */
const RECORDED_EXCHANGES = [
    ['Who-Is', '810a000801001008', '810a001501001000c4020004d22205c49103220104'],
    [
        'ReadProperty',
        '810a001101040265010c0c000000011955',
        '810a0017010030010c0c0000000119553e44000000003f',
    ],
    [
        'the wildcard device instance',
        '810a001101040265020c0c023fffff194b',
        '810a0017010030020c0c020004d2194b3ec4020004d23f',
    ],
    [
        'an unknown object in a batch',
        '810a001301040265040e0c0000270f1e09551f',
        '810a0018010030040e0c0000270f1e29555e9101911f5f1f',
    ],
    [
        'a write to a read-only property',
        '810a001501040265050f0c00000001194f3e91023f',
        '810a000d010050050f91029128',
    ],
    [
        'a write of the wrong datatype',
        '810a001701040265060f0c0040000119553e21053f4908',
        '810a000d010050060f91029109',
    ],
    [
        'a write to an input in service',
        '810a001801040265070f0c0000000119553e44428e00003f',
        '810a000d010050070f91029128',
    ],
    [
        'a write above the maximum',
        '810a001a01040265090f0c0040000119553e4442b400003f4908',
        '810a000d010050090f91029125',
    ],
    [
        'a write at priority 6',
        '810a001a010402650a0f0c0040000119553e44428e00003f4906',
        '810a000d0100500a0f91029128',
    ],
    [
        'a write at priority 8',
        '810a001a010402650c0f0c0040000119553e44429000003f4908',
        '810a00090100200c0f',
    ],
    [
        'SubscribeCOV',
        '810a0015010402650e0509071c004000012900393c',
        '810a00280100100209071c020004d22c00400001393c4e09552e44429000002f096f2e8204002f4f',
    ],
    [
        'the cancellation of a subscription',
        '810a001101040265110509071c00400001',
        '810a00090100201105',
    ],
    [
        'a read past the end of a file',
        '810a0016010400052f06c4028000010e324e2021400f',
        '810a000d0100502f069105910b',
    ],
    [
        'a read of an unknown file',
        '810a0015010402653106c4028000630e310021400f',
        '810a000d01005031069101911f',
    ],
    [
        'a file read above one APDU',
        '810a0017010400053006c4028000010e320000220fa00f',
        '810a00090100713004',
    ],
    ['an unknown service', '810a000c0104026532040900', '810a00090100603209'],
];

let device;
let replies;
let onDatagram;

/** Returns the datagrams that the device sends in response, as hex. */
function sendDatagram(hex) {
    replies = [];
    onDatagram(parseHex(hex), SENDER);
    return replies;
}

function sendApdu(spacedHex) {
    const hex = spacedHex.replaceAll(' ', '');
    const lengthHex = (6 + hex.length / 2).toString(16).padStart(4, '0');
    return sendDatagram(`810a${lengthHex}0104${hex}`).map((reply) => reply.slice(APDU_HEX_OFFSET));
}

function listReturnedPropertyIds(apduHex) {
    const reader = new TagReader(parseHex(apduHex), 3);
    reader.readObjectRef(0);
    return reader.readList(() => {
        const propertyId = reader.readEnumerated(2);
        reader.readEnclosedBytes(4);
        return propertyId;
    }, 1);
}

beforeEach(() => {
    jest.useFakeTimers();
    device = createDevice({ instance: 1234, vendorId: 260, options: { segmentation: 'none' } });
    device.addPoint({ ref: 'analog-input:1', name: 'Input', value: 0 });
    device.addPoint({ ref: 'analog-output:1', name: 'Output', value: 72, max: 85 });
    addFile(device, { ref: 'file:1', name: 'File', getBytes: () => new Uint8Array(6301) });
    onDatagram = createDatagramHandler(device, {
        sendDatagram: (bytes) => replies.push(formatHex(bytes)),
    });
});

afterEach(() => device.stop());

test.each(RECORDED_EXCHANGES)('answers %s as bacnet-stack does', (_, request, reply) => {
    expect(sendDatagram(request)).toContain(reply);
});

test.each([
    ['a missing parameter', '0005 01 0c 0c00000001', '600105'],
    ['a surplus parameter', '0005 01 0c 0c00000001 1955 4908', '600107'],
    ['priority 17', '0005 01 0f 0c00400001 1955 3e 4442900000 3f 4911', '600106'],
    ['an index on a scalar', '0005 01 0c 0c00000001 1955 2901', '50010c91029132'],
    ['index 17 of a priority array', '0005 01 0c 0c00400001 1957 2911', '50010c9102912a'],
    ['a segmented request', '0c05 01 00 04 0c 0c00000001', '710104'],
])('refuses %s', (_, request, reply) => {
    expect(sendApdu(request)).toEqual([reply]);
});

test('ignores a confirmed request that is broadcast', () => {
    expect(sendDatagram('810b001101040265010c0c000000011955')).toEqual([]);
});

test('survives any corruption of a request', () => {
    const requests = RECORDED_EXCHANGES.map(([, request]) => request);
    const corruption = fc.record({ offset: fc.nat(30), byte: fc.nat(255) });

    fc.assert(
        fc.property(
            fc.constantFrom(...requests),
            fc.array(corruption, { maxLength: 3 }),
            (request, corruptions) => {
                const bytes = parseHex(request);
                corruptions.forEach(({ offset, byte }) => bytes.set([byte], offset % bytes.length));
                expect(() => sendDatagram(formatHex(bytes))).not.toThrow();
            },
        ),
        { seed: 1, numRuns: 500 },
    );
});

test('splits the properties of an object into REQUIRED and OPTIONAL', () => {
    const [all, required, optional] = ['08', '69', '50'].map((groupHex) =>
        listReturnedPropertyIds(sendApdu(`0005 01 0e 0c00000001 1e 09${groupHex} 1f`)[0]),
    );

    expect(required).toEqual([75, 77, 79, 36, 81, 85, 111, 117]);
    expect(optional).toEqual([22]);
    expect(new Set(all)).toEqual(new Set([...required, ...optional]));
});

describe('a segmented reply', () => {
    const READ_4000_BYTES = '0265 07 06 c402800001 0e 3100 220fa0 0f';
    const getHeaders = (apdus) => apdus.map((apdu) => apdu.slice(0, 6));

    beforeEach(() => device.setOptions({ segmentation: 'supported' }));

    test('sends one segment, then the window that the client acknowledges', () => {
        expect(getHeaders(sendApdu(READ_4000_BYTES))).toEqual(['3c0700']);
        expect(getHeaders(sendApdu('40 07 00 04'))).toEqual(['3c0701', '380702']);
    });

    test('is retransmitted three times without an acknowledgement', () => {
        sendApdu(READ_4000_BYTES);
        jest.runAllTimers();

        expect(replies).toHaveLength(4);
    });
});
