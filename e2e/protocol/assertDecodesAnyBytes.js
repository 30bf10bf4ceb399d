import fc from 'fast-check';
import { ErrorCode } from '../../constants/errorCodes.js';
import { parseHex } from '../../dev/hex.js';
import { TagReader } from '../../services/bacnet/codec/TagReader.js';

/**
 * Asserts that `decode(reader)` returns an object or throws MALFORMED_MESSAGE, for random bytes and
 * for changed and truncated copies of the valid encoding `hex`.
 */
export function assertDecodesAnyBytes(decode, hex) {
    const { length } = parseHex(hex);
    const edits = fc.array(fc.tuple(fc.nat(length - 1), fc.nat(255)), { maxLength: 4 });
    const corruptBytes = fc
        .tuple(edits, fc.oneof(fc.nat(length), fc.constant(length)))
        .map(([byteEdits, keptLength]) => {
            const bytes = parseHex(hex);
            byteEdits.forEach(([index, byte]) => bytes.set([byte], index));
            return bytes.subarray(0, keptLength);
        });
    const property = fc.property(fc.oneof(fc.uint8Array(), corruptBytes, corruptBytes), (bytes) => {
        try {
            return typeof decode(new TagReader(bytes)) === 'object';
        } catch (error) {
            return error.code === ErrorCode.MALFORMED_MESSAGE;
        }
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
}
