import { parseHex } from '../../../dev/hex.js';
import { readLogRecord } from '../../bacnet/codec/logRecord.js';
import { TagReader } from '../../bacnet/codec/TagReader.js';
import { toTrendRecord } from './toTrendRecord.js';

const TIMESTAMP = '0E A4 7F 01 0B 01 B4 08 00 00 00 0F';

function decodeRecord(hex) {
    const bytes = parseHex(hex);
    return toTrendRecord(readLogRecord(new TagReader(bytes)), 7);
}

test('a sample has its sequence number, time, value and status', () => {
    expect(decodeRecord(`${TIMESTAMP} 1E 2C 42 90 00 00 1F 2A 04 00`)).toEqual({
        sequenceNumber: 7,
        t: Date.UTC(2027, 0, 11, 8),
        v: 72,
        status: 'ok',
    });
});

test.each([
    ['Boolean', '19 01', 1],
    ['Enumerated', '39 00', 0],
    ['Unsigned', '4A 01 00', 256],
    ['Signed', '59 FB', -5],
    ['Double', 'AE 55 08 40 52 20 00 00 00 00 00 AF', 72.5],
])('a %s datum is a value', (_, datum, v) => {
    expect(decodeRecord(`${TIMESTAMP} 1E ${datum} 1F`)).toMatchObject({ v, status: 'ok' });
});

test.each([
    ['buffer-purged status', '0A 05 40', 'buffer-purged'],
    ['log-disabled status', '0A 05 80', 'log-disabled'],
    ['status with no bit set', '0A 05 00', 'log-enabled'],
    ['failure', '8E 91 07 91 1E 8F', 'failure'],
    ['Null', '78', 'no-value'],
    ['NaN', '2C 7F C0 00 00', 'no-value'],
    ['infinite Real', '2C 7F 80 00 00', 'no-value'],
    ['bit string', '6A 04 80', 'no-value'],
    ['character string', 'AE 72 00 35 AF', 'no-value'],
    ['constructed value', 'AE 0E 21 05 0F AF', 'no-value'],
])('a %s is a gap', (_, datum, status) => {
    expect(decodeRecord(`${TIMESTAMP} 1E ${datum} 1F`)).toMatchObject({ v: null, status });
});

test('a sample in alarm and in fault has the status "fault"', () => {
    expect(decodeRecord(`${TIMESTAMP} 1E 2C 42 90 00 00 1F 2A 04 C0`).status).toBe('fault');
});

test('a clock change is not a sample', () => {
    expect(decodeRecord(`${TIMESTAMP} 1E 9C C5 61 00 00 1F`)).toBeNull();
});

test('a record with a wildcard timestamp is not a sample', () => {
    expect(decodeRecord('0E A4 FF FF FF FF B4 FF FF FF FF 0F 1E 2C 42 90 00 00 1F')).toBeNull();
});
