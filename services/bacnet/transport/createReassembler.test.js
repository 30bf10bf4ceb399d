import { ErrorCode } from '../../../constants/errorCodes.js';
import { createReassembler } from './createReassembler.js';

let acks;
let reassembler;

/** Adds segments of a reply that has `segmentCount` of them. Each holds its index as one byte. */
function addSegments(indexes, segmentCount, createPayload = (index) => Uint8Array.of(index)) {
    return indexes.map((index) =>
        reassembler.addSegment({
            segment: { sequenceNumber: index % 256, hasMore: index < segmentCount - 1 },
            payload: createPayload(index),
        }),
    );
}

const listIndexes = (length) => Array.from({ length }, (_, index) => index);
const listAckedNumbers = () => acks.map((ack) => ack.sequenceNumber);

beforeEach(() => {
    acks = [];
    reassembler = createReassembler(2, (ack) => acks.push(ack));
});

test('acknowledges the first segment, each full window and the last segment', () => {
    addSegments(listIndexes(6), 6);

    expect(listAckedNumbers()).toEqual([0, 2, 4, 5]);
});

test('orders segments that arrive out of order or twice', () => {
    addSegments([0, 2, 2, 1, 0, 4, 3], 5);

    expect(reassembler.getPayload()).toEqual(Uint8Array.of(0, 1, 2, 3, 4));
});

test('has no payload while a segment is missing', () => {
    addSegments([0, 2], 3);

    expect(reassembler.getPayload()).toBeNull();
});

test('acknowledges a window again when the sender repeats it', () => {
    addSegments([0, 1, 2, 1, 2], 5);

    expect(listAckedNumbers()).toEqual([0, 2, 2]);
});

test('continues after the sequence number wraps around', () => {
    addSegments(listIndexes(300), 300);

    expect(reassembler.getPayload()).toEqual(Uint8Array.from(listIndexes(300)));
});

test('reports a repeated segment with other content', () => {
    addSegments([0], 3);

    expect(addSegments([0], 3, () => Uint8Array.of(99))).toEqual(['conflict']);
});

test.each([1471, 0])('refuses an endless reply in segments of %i bytes', (length) => {
    expect(() => addSegments(listIndexes(3000), Infinity, () => new Uint8Array(length))).toThrow(
        expect.objectContaining({ code: ErrorCode.LIMIT_EXCEEDED }),
    );
});
