import { BvlcFunction, PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { formatHex, parseHex } from '../../../dev/hex.js';
import { decodeFailure } from './deviceErrors.js';
import { decodeFrame, encodeFrame } from './frame.js';
import { decodeIAm, WHO_IS_APDU } from './whoIs.js';

// Frames with a named stack were recorded from bacnet-stack 1.9 or BACpypes3.
const SENDER = { host: '10.0.0.20', port: 47808 };
const ROUTED_ADDRESS = { networkNumber: 2001, macAddress: Uint8Array.of(12) };

const decodeHex = (hex) => decodeFrame(parseHex(hex), SENDER);

test('encodes Who-Is', () => {
    expect(formatHex(encodeFrame(WHO_IS_APDU))).toBe('810a000801001008');
});

test('encodes a Who-Is that a BBMD distributes to every network', () => {
    const bytes = encodeFrame(WHO_IS_APDU, {
        destination: { networkNumber: 0xffff, macAddress: new Uint8Array(0) },
        bvlcFunction: BvlcFunction.DISTRIBUTE_BROADCAST,
    });

    expect(formatHex(bytes)).toBe('8109000c0120ffff00ff1008');
});

test('addresses a request to a device behind a router', () => {
    const apdu = {
        pduType: PduType.CONFIRMED_REQUEST,
        invokeId: 1,
        serviceChoice: 12,
        maxSegmentCount: 64,
    };

    const bytes = encodeFrame(apdu, { destination: ROUTED_ADDRESS, isReplyExpected: true });

    expect(bytes).toEqual(parseHex('810a000f 012407d1010cff 0265010c'));
});

test('encodes the Segment-ACK that BACpypes3 accepted', () => {
    const apdu = { pduType: PduType.SEGMENT_ACK, invokeId: 0x7a, sequenceNumber: 1, windowSize: 2 };

    expect(formatHex(encodeFrame(apdu))).toBe('810a000a0100407a0102');
});

test.each([
    ['bacnet-stack', '810a001501001000c4020004d22205c49103220104', 1234, 260],
    ['BACpypes3', '810a001501001000c4020007d12205c491002203e7', 2001, 999],
])('decodes the I-Am of %s', (_, hex, deviceInstance, vendorId) => {
    expect(decodeIAm(decodeHex(hex).apdu)).toEqual({ deviceInstance, vendorId });
});

test('takes the source of a forwarded frame from its header', () => {
    const frame = decodeHex('8104001b 0a000105bac1 0100 1000c4020004d22205c49103220104');

    expect(frame.source).toEqual({ host: '10.0.1.5', port: 47809, routedAddress: null });
});

test('decodes the routed address of a reply', () => {
    const frame = decodeHex('810a000d 010807d1010c 200c0f');

    expect(frame.source).toEqual({ ...SENDER, routedAddress: ROUTED_ADDRESS });
});

test('decodes the header of a segment', () => {
    const { apdu } = decodeHex('810a000c 0100 3c7a00020c 0c');

    expect(apdu.segment).toEqual({ sequenceNumber: 0, windowSize: 2, hasMore: true });
});

test('decodes a BVLC-Result', () => {
    expect(decodeHex('810000060030').bvlcResult).toBe(0x30);
});

test('ignores padding after the stated length', () => {
    expect(decodeHex('810a00080100 1008 0000').apdu.payload).toHaveLength(0);
});

test('skips a frame that is addressed to another network', () => {
    expect(decodeHex('810a000e 012007d1010cff 200c0f')).toBeNull();
});

test.each([
    ['810a000d010050050f91029128', ErrorCode.DEVICE_ERROR, 'write-access-denied'],
    ['810a000d010050350c9101911f', ErrorCode.DEVICE_ERROR, 'unknown-object'],
    ['810a000f010050350c0e9101911f0f', ErrorCode.DEVICE_ERROR, 'unknown-object'],
    ['810a000e010050050f9102920200', ErrorCode.DEVICE_ERROR, 'error 512'],
    ['810a000d01005067009105910e', ErrorCode.DEVICE_ERROR, 'invalid-time-stamp'],
    ['810a00090100603209', ErrorCode.DEVICE_REJECTED, 'unrecognized-service'],
    ['810a00090100603904', ErrorCode.DEVICE_REJECTED, 'invalid-tag'],
    ['810a00090100713004', ErrorCode.DEVICE_ABORTED, 'segmentation-not-supported'],
])('decodes %s as %s, %s', (hex, code, reason) => {
    expect(decodeFailure(decodeHex(hex).apdu)).toMatchObject({ code, details: { reason } });
});

test.each([
    ['no bytes', ''],
    ['another BVLC type', '820a000801001008'],
    ['a length beyond the datagram', '810a000901001008'],
    ['another NPDU version', '810a000802001008'],
    ['a routed address that is cut short', '810a000a010807d1060c'],
    ['no APDU', '810a00060100'],
    ['a reserved PDU type', '810a0009010080010c'],
])('refuses a frame with %s', (_, hex) => {
    expect(() => decodeHex(hex)).toThrow(
        expect.objectContaining({ code: ErrorCode.MALFORMED_MESSAGE }),
    );
});
