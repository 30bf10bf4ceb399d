import fc from 'fast-check';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { formatHex, parseHex } from '../../../dev/hex.js';
import { decodeAtomicReadFileAck, encodeAtomicReadFile } from './atomicReadFile.js';
import { decodeCovNotification, encodeSubscribeCov } from './cov.js';
import { decodeFailure } from './deviceErrors.js';
import { decodeFrame } from './frame.js';
import { readPropertyReference } from './propertyReference.js';
import {
    decodeReadPropertyAck,
    decodeReadPropertyMultipleAck,
    encodeReadProperty,
    encodeReadPropertyMultiple,
    WILDCARD_DEVICE_REF,
} from './readProperty.js';
import { TagReader } from './TagReader.js';
import { decodeIAm } from './whoIs.js';
import { encodeWriteProperty } from './writeProperty.js';

/** Whole UDP payloads, recorded from bacnet-stack 1.9 and BACpypes3. */
const RECORDED = {
    readRequest: '810a001101040265010c0c000000011955',
    readReply: '810a0017010030340c0c0000000119553e44428c00003f',
    wildcardReply: '810a0017010030020c0c020004d2194b3ec4020004d23f',
    batchRequest:
        '810a003101040265030e0c000000011e094d09550975096f1f0c00c000011e094d09550975096f1f0c0000270f1e09551f',
    batchReply:
        '810a007b010030030e0c000000011e294d4e750f00414e414c4f472d494e5055542d314f29554e44000000004f29754e91624f296f4e8204004f1f0c00c000011e294d4e750f0042494e4152592d494e5055542d314f29554e91004f29755e910291205f296f4e8204004f1f0c0000270f1e29555e9101911f5f1f',
    priorityArrayReply:
        '810a00410100303f0e0c004000011e29554e44429000004f29574e00000000000000444290000000000000000000004f29684e44428c00004f2a01af4e21084f1f',
    writeRequest: '810a001a010402650c0f0c0040000119553e44429000003f4908',
    releaseRequest: '810a0016010402650f0f0c0040000119553e003f4908',
    subscribeRequest: '810a0015010402650e0509071c004000012900393c',
    cancelRequest: '810a001101040265110509071c00400001',
    notification:
        '810a00280100100209071c020004d22c00400001393c4e09552e44429000002f096f2e8204002f4f',
    fileRequest: '810a0016010400052e06c4028000010e32189221400f',
    fileReply: '810a001c0100302e06110e321892650b223a2022414855227d5d7d0f',
    firstChunkReply:
        '810a00500100302d06100e310065407b227061676573223a205b7b226964223a20227030222c20227469746c65223a2022414855227d2c207b226964223a20227031222c20227469746c65223a20220f',
    dayWriteRequest: '810a002101040265200f0c04400001197b29073e0eb40600000044428c00000f3f',
    lengthRequest: '810a001301040265230c0c0440000119262900',
    lengthReply: '810a0016010030230c0c04400001192629003e21083f',
    iAm: '810a001501001000c4020004d22205c49103220104',
    error: '810a000d010050050f91029128',
};

const { OBJECT_NAME, PRESENT_VALUE, UNITS, STATUS_FLAGS } = PropertyId;
const VALUE_READ = { ref: 'analog-input:1', propertyId: PRESENT_VALUE };
const LENGTH_READ = { ref: 'schedule:1', propertyId: PropertyId.EXCEPTION_SCHEDULE, arrayIndex: 0 };
const SUNDAY_WRITE = {
    ref: 'schedule:1',
    propertyId: PropertyId.WEEKLY_SCHEDULE,
    arrayIndex: 7,
    valueBytes: parseHex('0eb40600000044428c00000f'),
};
const BATCH_READS = [
    ...['analog-input:1', 'binary-input:1'].flatMap((ref) =>
        [OBJECT_NAME, PRESENT_VALUE, UNITS, STATUS_FLAGS].map((propertyId) => ({
            ref,
            propertyId,
        })),
    ),
    { ref: 'analog-input:9999', propertyId: PRESENT_VALUE },
];
const NO_FLAGS = [false, false, false, false];
const BATCH_RESULTS = [
    ...['ANALOG-INPUT-1', 0, 98, NO_FLAGS],
    ...['BINARY-INPUT-1', 0, 'unknown-property', NO_FLAGS],
    'unknown-object',
];

const decodeDatagramApdu = (bytes) => decodeFrame(bytes, { host: '10.0.0.20', port: 47808 })?.apdu;
const getPayload = (name) => decodeDatagramApdu(parseHex(RECORDED[name])).payload;
const createReader = (name) => new TagReader(getPayload(name));

function decodeBatch(reads, name = 'batchReply') {
    return decodeReadPropertyMultipleAck(createReader(name), reads)?.map(
        (outcome) => outcome && (outcome.error?.details.reason ?? outcome.value),
    );
}

function encodeCommand(valueHex) {
    const valueBytes = parseHex(valueHex);
    return encodeWriteProperty({ ...VALUE_READ, ref: 'analog-output:1', valueBytes, priority: 8 });
}

test.each([
    ['readRequest', encodeReadProperty(VALUE_READ)],
    ['lengthRequest', encodeReadProperty(LENGTH_READ)],
    ['dayWriteRequest', encodeWriteProperty(SUNDAY_WRITE)],
    ['batchRequest', encodeReadPropertyMultiple(BATCH_READS)],
    ['writeRequest', encodeCommand('4442900000')],
    ['releaseRequest', encodeCommand('00')],
    [
        'subscribeRequest',
        encodeSubscribeCov({ processId: 7, ref: 'analog-output:1', lifetimeSec: 60 }),
    ],
    [
        'cancelRequest',
        encodeSubscribeCov({ processId: 7, ref: 'analog-output:1', lifetimeSec: null }),
    ],
    ['fileRequest', encodeAtomicReadFile('file:1', { start: 6290, length: 64 })],
])('encodes the recorded %s', (name, payload) => {
    expect(formatHex(payload)).toBe(formatHex(getPayload(name)));
});

describe('ReadProperty reply', () => {
    test('gives the value', () => {
        expect(decodeReadPropertyAck(createReader('readReply'), VALUE_READ).value).toBe(70);
    });

    test('gives the length of an array', () => {
        expect(decodeReadPropertyAck(createReader('lengthReply'), LENGTH_READ).value).toBe(8);
    });

    test('answers the wildcard instance with the real one', () => {
        const read = { ref: WILDCARD_DEVICE_REF, propertyId: PropertyId.OBJECT_IDENTIFIER };

        expect(decodeReadPropertyAck(createReader('wildcardReply'), read).value).toBe(
            'device:1234',
        );
    });

    test.each([{ ref: 'analog-input:2' }, { propertyId: UNITS }, { arrayIndex: 1 }])(
        'does not answer a read that differs in %j',
        (difference) => {
            const read = { ...VALUE_READ, ...difference };

            expect(decodeReadPropertyAck(createReader('readReply'), read)).toBeUndefined();
        },
    );
});

describe('ReadPropertyMultiple reply', () => {
    test('gives values and embedded errors', () => {
        expect(decodeBatch(BATCH_READS)).toEqual(BATCH_RESULTS);
    });

    test('is matched by object and property, not by position', () => {
        expect(decodeBatch([...BATCH_READS].reverse())).toEqual([...BATCH_RESULTS].reverse());
    });

    test('marks a read that it leaves out', () => {
        const reads = [{ ...VALUE_READ, ref: 'analog-input:2' }, ...BATCH_READS];

        expect(decodeBatch(reads)).toEqual([null, ...BATCH_RESULTS]);
    });

    test('may hold properties beyond the requested ones', () => {
        expect(decodeBatch([VALUE_READ])).toEqual([0]);
    });

    test('does not answer a request for other objects', () => {
        expect(decodeBatch([VALUE_READ, { ...VALUE_READ, ref: 'analog-input:2' }])).toBeUndefined();
    });

    test('fails only the read whose value has the wrong datatype', () => {
        const reads = [{ ...BATCH_READS[0], decode: (reader) => reader.readReal() }, VALUE_READ];

        expect(decodeReadPropertyMultipleAck(createReader('batchReply'), reads)).toMatchObject([
            { error: { code: ErrorCode.MALFORMED_MESSAGE } },
            { value: 0 },
        ]);
    });

    test('gives a custom decoder only its own value', () => {
        const decode = (reader) => reader.readList(() => reader.readAnyValue());
        const read = { ref: 'analog-output:1', propertyId: PropertyId.PRIORITY_ARRAY, decode };

        const [slots] = decodeBatch([read], 'priorityArrayReply');

        expect(slots).toEqual([...Array(7).fill(null), 72, ...Array(8).fill(null)]);
    });
});

test('decodes a COV notification', () => {
    expect(decodeCovNotification(createReader('notification'))).toEqual({
        processId: 7,
        deviceRef: 'device:1234',
        ref: 'analog-output:1',
        values: new Map([
            [PRESENT_VALUE, 72],
            [STATUS_FLAGS, NO_FLAGS],
        ]),
    });
});

test('decodes the first chunk of a file', () => {
    const { bytes, isEndOfFile } = decodeAtomicReadFileAck(createReader('firstChunkReply'), 0);

    expect([bytes.length, isEndOfFile]).toEqual([64, false]);
});

test('decodes the last chunk of a file', () => {
    expect(decodeAtomicReadFileAck(createReader('fileReply'), 6290)).toEqual({
        bytes: parseHex('223a2022414855227d5d7d'),
        isEndOfFile: true,
    });
});

test('does not take a file chunk for the one at another offset', () => {
    expect(decodeAtomicReadFileAck(createReader('fileReply'), 0)).toBeUndefined();
});

describe('any bytes give a value or MALFORMED_MESSAGE', () => {
    const decoders = [
        (apdu) => decodeReadPropertyAck(new TagReader(apdu.payload), VALUE_READ),
        (apdu) => decodeReadPropertyMultipleAck(new TagReader(apdu.payload), BATCH_READS),
        (apdu) => decodeCovNotification(new TagReader(apdu.payload)),
        (apdu) => decodeAtomicReadFileAck(new TagReader(apdu.payload), 6290),
        (apdu) => decodeFailure({ ...apdu, pduType: PduType.ERROR }),
        (apdu) => readPropertyReference(new TagReader(apdu.payload)),
        decodeIAm,
    ];

    function hasOnlyCodedErrors(bytes) {
        return decoders.every((decode) => {
            try {
                const apdu = decodeDatagramApdu(bytes);
                const errors = [apdu?.payload && decode(apdu)].flat().map((each) => each?.error);
                return errors.every((error) => !error || typeof error.code === 'string');
            } catch (error) {
                return error.code === ErrorCode.MALFORMED_MESSAGE;
            }
        });
    }

    function setStatedLength(bytes) {
        return Uint8Array.from([0x81, bytes[1], 0, bytes.length, ...bytes.slice(4)]);
    }

    test('for random bytes', () => {
        const datagrams = fc.uint8Array({ minLength: 4, maxLength: 200 });
        const property = fc.property(datagrams, (bytes) =>
            [bytes, setStatedLength([0, 0x0a, 0, 0, 1, ...bytes])].every(hasOnlyCodedErrors),
        );

        fc.assert(property, { seed: 47808, numRuns: 200 });
    });

    test('for recorded frames that are changed and cut short', () => {
        const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
        const frames = fc.constantFrom(...Object.values(RECORDED));
        const property = fc.property(frames, edits, fc.nat(4), (hex, byteEdits, cutLength) => {
            const bytes = parseHex(hex);
            byteEdits.forEach(([index, byte]) => bytes.set([byte], index % bytes.length));
            return hasOnlyCodedErrors(setStatedLength(bytes.slice(0, bytes.length - cutLength)));
        });

        fc.assert(property, { seed: 47808, numRuns: 800 });
    });
});
