import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { decodeViewFile, decodeViewHeader, encodeViewFile } from './viewFile.js';
import { MAX_VIEW_BYTES, parseView } from './viewSchema.js';

const PROPERTY_OPTIONS = { seed: 47808, numRuns: 300 };
const LABEL = { id: 'a', kind: 'label', text: 'Außenluft °C 🌡', x: 0, y: 0, w: 100, h: 20 };
const VIEW = { version: '3', pages: [{ id: 'main', title: 'Main', elements: [LABEL] }] };
const INVALID_FILE_ERROR = expect.objectContaining({ code: ErrorCode.VIEW_FILE_INVALID });

/** Builds a file from the documented format alone, as an integrator's own tool would. */
function createFile(body) {
    const bodyBytes = Buffer.from(body);
    const checksum = createHash('sha256').update(bodyBytes).digest('hex');
    return Buffer.concat([
        Buffer.from(`PLENUM-VIEW 1 ${checksum} ${bodyBytes.length}\n`),
        bodyBytes,
    ]);
}

test('decodes a file that follows the documented format', () => {
    expect(decodeViewFile(createFile(JSON.stringify(VIEW))).view).toEqual(parseView(VIEW));
});

test('decodes what it encodes', () => {
    expect(decodeViewFile(encodeViewFile(VIEW)).view).toEqual(parseView(VIEW));
});

test('ignores the remainder of an earlier, longer file', () => {
    const bytes = Buffer.concat([encodeViewFile(VIEW), Buffer.from('"elements":[]}]}')]);

    expect(decodeViewFile(bytes).view).toEqual(parseView(VIEW));
});

test('refuses an oversized file from its header alone', () => {
    const header = Buffer.from(`PLENUM-VIEW 1 ${'0'.repeat(64)} ${MAX_VIEW_BYTES + 1}\n`);

    expect(() => decodeViewHeader(header)).toThrow('the limit is 1048576');
});

test('refuses a later format version', () => {
    const header = Buffer.from(`PLENUM-VIEW 2 ${'0'.repeat(64)} 10\n`);

    expect(() => decodeViewHeader(header)).toThrow('Format version 2 is not supported');
});

test('refuses to encode a view above the size limit', () => {
    const elements = Array.from({ length: 500 }, (_, index) => ({
        ...LABEL,
        id: `e${index}`,
        text: 'x'.repeat(255),
    }));
    const pages = Array.from({ length: 7 }, (_, index) => ({
        id: `p${index}`,
        title: 'Page',
        elements,
    }));

    expect(() => encodeViewFile({ pages })).toThrow('the limit is 1048576');
});

test.each([
    ['arbitrary bytes', fc.uint8Array({ maxLength: 300 })],
    ['an arbitrary body under a valid header', fc.uint8Array().map(createFile)],
    ['arbitrary JSON under a valid header', fc.json().map(createFile)],
    [
        'a truncated file',
        fc.integer({ min: 1, max: 200 }).map((length) => encodeViewFile(VIEW).slice(0, -length)),
    ],
])('refuses %s with VIEW_FILE_INVALID', (_, bytesArbitrary) => {
    fc.assert(
        fc.property(bytesArbitrary, (bytes) => {
            expect(() => decodeViewFile(bytes)).toThrow(INVALID_FILE_ERROR);
        }),
        PROPERTY_OPTIONS,
    );
});

test('refuses a file with any one bit of its body changed', () => {
    const file = encodeViewFile(VIEW);
    const indexArbitrary = fc.integer({
        min: decodeViewHeader(file).headerLength,
        max: file.length - 1,
    });

    fc.assert(
        fc.property(indexArbitrary, fc.nat(7), (index, bit) => {
            const bytes = file.with(index, file[index] ^ (1 << bit));
            expect(() => decodeViewFile(bytes)).toThrow('does not match the checksum');
        }),
        PROPERTY_OPTIONS,
    );
});
