import { formatHex, parseHex } from '../../../dev/hex.js';
import { assertDecodesAnyBytes } from '../../../e2e/protocol/assertDecodesAnyBytes.js';
import { LogDatumKind } from './logRecord.js';
import { decodeReadRangeAck, encodeReadRange, RangeKind } from './readRange.js';
import { TagReader } from './TagReader.js';

const { BY_POSITION, BY_SEQUENCE_NUMBER, BY_TIME } = RangeKind;
const LOG_REF = 'trend-log:1';
const REFERENCE_TIME_MS = Date.UTC(2009, 1, 2, 1);

// Service payloads recorded from bacnet-stack 1.9.
const STACK_BY_POSITION = {
    request: '0c0500000119833e2203e831fb3f',
    reply: '0c0500000119833a054049055e0ea46d020b03b4091e00000f1e2c44f9c0001f0ea46d020b03b4092d00000f1e2c44f9e0001f0ea47f010b01b405082b000f1e0a05001f0ea47f010b01b405082b000f1e0a05801f0ea47f010b01b405082b000f1e0a05001f5f',
};
const STACK_BY_SEQUENCE = {
    request: '0c0500000119836e22251c31036f',
    reply: '0c0500000119833a050049035e0ea46d020605b4042d00000f1e2c44bb60001f0ea46d020605b4050000000f1e2c44bb80001f0ea46d020605b4050f00000f1e2c44bba0001f5f6a251c',
};
const STACK_BY_TIME = {
    request: '0c0500000119837ea46d020201b40100000031037f',
    reply: '0c0500000119833a050049035e0ea46d020201b4010f00000f1e2c4489a0001f0ea46d020201b4011e00000f1e2c4489c0001f0ea46d020201b4012d00000f1e2c4489e0001f5f6a238e',
};
const STACK_BY_TIME_BACKWARDS = {
    request: '0c0500000119837ea46d020201b40100000031fd7f',
    reply: '0c0500000119833a050049035e0ea46d020201b4000f00000f1e2c448920001f0ea46d020201b4001e00000f1e2c448940001f0ea46d020201b4002d00000f1e2c448960001f5f6a238a',
};
const STACK_EMPTY = {
    request: '0c0500000119837ea482010102b40100000031037f',
    reply: '0c0500000119833a050049005e5f',
};

// Service payloads recorded from BACpypes3.
const BACPYPES_BY_POSITION = {
    request: '0c0500000119833e210131053f',
    reply: '0c0500000119833a058049055e0ea47f010a07b4000000000f1e2c428800001f2a04000ea47f010a07b4000100000f1e2c428900001f2a04000ea47f010a07b4000200000f1e0a05201f0ea47f010a07b4000300000f1e8e9107911e8f1f0ea47f010a07b4000400000f1e2c428c00001f2a04005f',
};
const BACPYPES_TRUNCATED = {
    request: '0c0500000119833e210a3200c83f',
    reply: [
        '0c0500000119833a052049155e',
        '0ea47f010a07b4000900000f1e2c428900001f2a0400',
        '0ea47f010a07b4000a00000f1e2c428a00001f2a0400',
        '0ea47f010a07b4000b00000f1e2c428b00001f2a0400',
        '0ea47f010a07b4000c00000f1e2c428c00001f2a0400',
        '0ea47f010a07b4000d00000f1e2c428d00001f2a0400',
        '0ea47f010a07b4000e00000f1e2c428e00001f2a0400',
        '0ea47f010a07b4000f00000f1e2c428f00001f2a0400',
        '0ea47f010a07b4001000000f1e2c428800001f2a0400',
        '0ea47f010a07b4001100000f1e2c428900001f2a0400',
        '0ea47f010a07b4001200000f1e2c428a00001f2a0400',
        '0ea47f010a07b4001300000f1e2c428b00001f2a0400',
        '0ea47f010a07b4001400000f1e2c428c00001f2a0400',
        '0ea47f010a07b4001500000f1e2c428d00001f2a0400',
        '0ea47f010a07b4001600000f1e2c428e00001f2a0400',
        '0ea47f010a07b4001700000f1e2c428f00001f2a0400',
        '0ea47f010a07b4001800000f1e2c428800001f2a0400',
        '0ea47f010a07b4001900000f1e2c428900001f2a0400',
        '0ea47f010a07b4001a00000f1e2c428a00001f2a0400',
        '0ea47f010a07b4001b00000f1e2c428b00001f2a0400',
        '0ea47f010a07b4001c00000f1e2c428c00001f2a0400',
        '0ea47f010a07b4001d00000f1e2c428d00001f2a04005f',
    ].join(''),
};

function decodeHex(hex) {
    return decodeReadRangeAck(new TagReader(parseHex(hex)));
}

function listValues({ records }) {
    return records.map(({ value }) => value);
}

test.each([
    ['position, backwards', STACK_BY_POSITION, BY_POSITION, 1000, -5],
    ['position, 200 records', BACPYPES_TRUNCATED, BY_POSITION, 10, 200],
    ['sequence number', STACK_BY_SEQUENCE, BY_SEQUENCE_NUMBER, 9500, 3],
    ['time', STACK_BY_TIME, BY_TIME, REFERENCE_TIME_MS, 3],
    ['time, backwards', STACK_BY_TIME_BACKWARDS, BY_TIME, REFERENCE_TIME_MS, -3],
])('encodes a request by %s as recorded', (name, { request }, kind, reference, count) => {
    const payload = encodeReadRange(LOG_REF, { kind, reference, count });

    expect(formatHex(payload)).toBe(request);
});

test.each([
    ['sequence number', STACK_BY_SEQUENCE, 9500, [1499, 1500, 1501], Date.UTC(2009, 1, 6, 4, 45)],
    ['time', STACK_BY_TIME, 9102, [1101, 1102, 1103], Date.UTC(2009, 1, 2, 1, 15)],
    [
        'time, backwards',
        STACK_BY_TIME_BACKWARDS,
        9098,
        [1097, 1098, 1099],
        Date.UTC(2009, 1, 2, 0, 15),
    ],
])('decodes a reply by %s', (name, { reply }, firstSequenceNumber, values, wallClockMs) => {
    const ack = decodeHex(reply);

    expect(ack).toMatchObject({ ref: LOG_REF, firstSequenceNumber, hasMoreItems: false });
    expect(listValues(ack)).toEqual(values);
    expect(ack.records[0].wallClockMs).toBe(wallClockMs);
});

test('decodes log-status records at the end of a log', () => {
    const ack = decodeHex(STACK_BY_POSITION.reply);

    expect(ack).toMatchObject({
        hasFirstItem: false,
        hasLastItem: true,
        firstSequenceNumber: null,
    });
    expect(listValues(ack)).toEqual([1998, 1999, [], ['log-disabled'], []]);
});

test('keeps the samples after a log-status record and a failure', () => {
    const ack = decodeHex(BACPYPES_BY_POSITION.reply);

    expect(ack.hasFirstItem).toBe(true);
    expect(listValues(ack)).toEqual([
        68,
        68.5,
        ['log-interrupted'],
        { errorClass: 'communication', reason: 'timeout' },
        70,
    ]);
});

test('decodes a reply that the device cut to fit 480 bytes', () => {
    const ack = decodeHex(BACPYPES_TRUNCATED.reply);

    expect(ack.hasMoreItems).toBe(true);
    expect(ack.records).toHaveLength(21);
    expect(ack.records[20]).toMatchObject({
        wallClockMs: Date.UTC(2027, 0, 10, 0, 29),
        kind: LogDatumKind.REAL,
        value: 70.5,
    });
});

test('decodes an empty reply', () => {
    expect(decodeHex(STACK_EMPTY.reply)).toMatchObject({ records: [], firstSequenceNumber: null });
});

test('refuses a reply whose itemCount differs from its records', () => {
    expect(() => decodeHex(STACK_BY_SEQUENCE.reply.replace('4903', '4904'))).toThrow(
        'itemCount is 4',
    );
});

test('any corruption of a reply gives a value or MALFORMED_MESSAGE', () => {
    assertDecodesAnyBytes(decodeReadRangeAck, BACPYPES_BY_POSITION.reply);
});
