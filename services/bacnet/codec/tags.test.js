import fc from 'fast-check';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { formatHex, parseHex } from '../../../dev/hex.js';
import { formatObjectRef, isObjectRef, parseObjectRef } from './objectRef.js';
import { TagReader } from './TagReader.js';
import { TagWriter } from './TagWriter.js';

const SEED = 47808;
const MALFORMED = expect.objectContaining({ code: ErrorCode.MALFORMED_MESSAGE });

const createReader = (hex) => new TagReader(parseHex(hex));

describe.each([
    ['NULL', null, '00'],
    ['BOOLEAN', true, '11'],
    ['BOOLEAN', false, '10'],
    ['UNSIGNED', 0, '2100'],
    ['UNSIGNED', 1476, '2205c4'],
    ['UNSIGNED', 0xffffffff, '24ffffffff'],
    ['SIGNED', -128, '3180'],
    ['SIGNED', 128, '320080'],
    ['REAL', 72, '4442900000'],
    ['DOUBLE', 72, '55084052000000000000'],
    ['CHARACTER_STRING', '°F', '7400c2b046'],
    ['BIT_STRING', [false, true, false, false], '820440'],
    ['ENUMERATED', 98, '9162'],
    ['DATE', { year: 2027, month: 1, day: 11, weekday: 1 }, 'a47f010b01'],
    ['DATE', { year: null, month: 12, day: 25, weekday: null }, 'a4ff0c19ff'],
    ['TIME', { hour: 8, minute: 0, second: null, hundredths: null }, 'b40800ffff'],
    ['OBJECT_IDENTIFIER', 'device:1234', 'c4020004d2'],
    ['OBJECT_IDENTIFIER', '256:1', 'c440000001'],
])('%s %j', (tagName, value, hex) => {
    const applicationTag = ApplicationTag[tagName];

    test(`is written as ${hex}`, () => {
        expect(formatHex(new TagWriter().writeValue(applicationTag, value).toBytes())).toBe(hex);
    });

    test(`is read from ${hex}`, () => {
        expect(createReader(hex).readTypedValue()).toEqual({ applicationTag, value });
    });
});

test.each([
    ['UCS-2', '75 07 04 005a 004e 0054', 'ZNT'],
    ['ISO 8859-1', '73 05 b0 46', '°F'],
    ['UCS-2 of odd length', '74 04 005a 00', null],
    ['an unsupported character set', '73 02 41 42', null],
])('decodes text in %s', (_, hex, expectedText) => {
    expect(createReader(hex).readCharacterString()).toBe(expectedText);
});

test('leaves the bytes of a UCS-2 string unchanged', () => {
    const bytes = parseHex('7304005a');

    new TagReader(bytes).readCharacterString();

    expect(formatHex(bytes)).toBe('7304005a');
});

test('writes a context-tagged Boolean with a content byte', () => {
    expect(formatHex(new TagWriter().writeBoolean(true, 2).toBytes())).toBe('2901');
});

test.each([4, 5, 253, 254, 65_535, 65_536])('reads back an OctetString of %i bytes', (length) => {
    const bytes = new TagWriter().writeOctetString(new Uint8Array(length), 20).toBytes();

    expect(new TagReader(bytes).readOctetString(20)).toHaveLength(length);
});

test('reads back any integer under any context tag', () => {
    const property = fc.property(fc.integer(), fc.nat(254), (value, contextTag) => {
        const writer = new TagWriter().writeSigned(value, contextTag);
        const reader = new TagReader(writer.writeUnsigned(value >>> 0, contextTag).toBytes());

        expect(reader.readSigned(contextTag)).toBe(value);
        expect(reader.readUnsigned(contextTag)).toBe(value >>> 0);
    });

    fc.assert(property, { seed: SEED });
});

test('returns the bytes of a nested value, and continues after it', () => {
    const reader = createReader('0e 1e 11 1f 2901 0f 2105');

    expect(formatHex(reader.readEnclosedBytes(0))).toBe('1e111f2901');
    expect(reader.readUnsigned()).toBe(5);
});

test.each([
    ['content that is cut short', '44 4290'],
    ['a length that is cut short', '65 fe 01'],
    ['a length of 4 GiB', '65 ff ffffffff'],
    ['a Real of 3 bytes', '43 429000'],
    ['a reserved application tag', 'd1 00'],
    ['a context tag', '09 01'],
    ['no data', ''],
])('refuses to read a value from %s', (_, hex) => {
    expect(() => createReader(hex).readAnyValue()).toThrow(MALFORMED);
});

test('refuses to skip a constructed value that is never closed', () => {
    expect(() => createReader('0e'.repeat(5000)).skipValue()).toThrow(MALFORMED);
});

test.each([-1, 1.5, 2 ** 32, NaN, '3'])('refuses to write %p as Unsigned', (value) => {
    expect(() => new TagWriter().writeUnsigned(value)).toThrow(
        expect.objectContaining({ code: ErrorCode.INVALID_ARGUMENT }),
    );
});

test('converts any object identifier to a ref and back', () => {
    const property = fc.property(fc.nat(0xffffffff), (objectId) => {
        expect(parseObjectRef(formatObjectRef(objectId))).toBe(objectId);
    });

    fc.assert(property, { seed: SEED });
});

test.each([
    'analog-value',
    'analog-value:4194304',
    'analog-value:03',
    '2:3',
    '1024:1',
    'pump:1',
    null,
])('does not take %p for a ref', (ref) => {
    expect(isObjectRef(ref)).toBe(false);
});
