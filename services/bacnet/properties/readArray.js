import { Fallback } from '../../../constants/bacnetFallbacks.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import {
    hasDeviceReason,
    isRefusal,
    isTransientFailure,
    isUnknownObject,
    isUnknownProperty,
} from '../codec/deviceErrors.js';

const DEFAULT_LIMIT = { subject: 'entries in one list', limit: 20_000 };
/** The Complex-ACK header, the object and property identifiers, and the tags around the value. */
const READ_PROPERTY_ACK_OVERHEAD = 13;
const READ_AHEAD_TIMEOUT_MS = 2000;

function assertWithinLimit(ref, propertyId, elementCount, { subject, limit }) {
    if (elementCount > limit) {
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `Property ${propertyId} of ${ref} has ${elementCount} elements; the limit is ${limit}`,
            { details: { subject, limit } },
        );
    }
}

/**
 * Reads every element of a BACnetARRAY: whole when it can, and otherwise by index. Index 0 is
 * read too, because some devices cut a whole-array reply short without saying so.
 *
 * @param {object} options
 * @param {(reader: TagReader) => unknown} [options.decodeElement] Consumes one element.
 * @param {number} [options.elementLength] Expected size of one encoded element in bytes.
 * @param {number} [options.knownLength] That many elements are read by index at once.
 * @param {number} [options.readAheadCount] That many elements are read beside index 0, where the
 *     whole array is not. It saves a round trip.
 * @param {{subject: string, limit: number}} [options.elementLimit] Details of LIMIT_EXCEEDED.
 * @param {(progress: {loadedCount: number, totalCount: number}) => void} [options.onProgress]
 * @returns {Promise<unknown[]>} Rejects with the device's error when the property is absent.
 */
export async function readArray(connection, ref, propertyId, options = {}) {
    const {
        decodeElement = (reader) => reader.readAnyValue(),
        elementLength,
        knownLength,
        readAheadCount = 0,
        elementLimit = DEFAULT_LIMIT,
        onProgress,
        signal,
        isUserAction,
    } = options;
    const requestOptions = { signal, isUserAction };

    async function readOne(read, extraOptions) {
        const [result] = await connection.readProperties([{ ref, propertyId, ...read }], {
            ...requestOptions,
            ...extraOptions,
        });
        return result;
    }

    const readLength = () => readOne({ arrayIndex: 0, decode: (reader) => reader.readUnsigned() });

    /** Some devices never answer a read whose reply would be too long, so a timeout is a result. */
    async function readWhole(hasUnsegmentedAlternative) {
        const decode = (reader) => reader.readList(decodeElement);
        try {
            return await readOne({ decode }, { hasUnsegmentedAlternative });
        } catch (error) {
            if (error.code !== ErrorCode.TIMEOUT) {
                throw error;
            }
            return { error };
        }
    }

    function createIndexReads(skippedCount, lastIndex) {
        return Array.from({ length: lastIndex - skippedCount }, (_, offset) => ({
            ref,
            propertyId,
            arrayIndex: skippedCount + offset + 1,
            decode: decodeElement,
            valueLength: elementLength,
        }));
    }

    /** Returns the elements before the first that fails. The array may be shorter than the read. */
    async function readAhead() {
        try {
            const results = await connection.readBatch(createIndexReads(0, readAheadCount), {
                ...requestOptions,
                timeoutMs: READ_AHEAD_TIMEOUT_MS,
            });
            const failureIndex = results.findIndex((result) => result.error);
            const leadingResults = failureIndex === -1 ? results : results.slice(0, failureIndex);
            return leadingResults.map((result) => result.value);
        } catch (error) {
            if (!isRefusal(error) && error.code !== ErrorCode.TIMEOUT) {
                throw error;
            }
            return [];
        }
    }

    async function readByIndex(firstElements, totalCount) {
        const reads = createIndexReads(firstElements.length, totalCount);
        let loadedCount = firstElements.length;
        const results = await connection.readProperties(reads, {
            ...requestOptions,
            onResults(newResults) {
                loadedCount += newResults.length;
                onProgress?.({ loadedCount, totalCount });
            },
        });
        // An array that shrank during the read ends at the first index that no longer exists.
        while (hasDeviceReason(results.at(-1)?.error, 'invalid-array-index')) {
            results.pop();
        }
        const failure = results.find((result) => result.error);
        if (failure) {
            throw failure.error;
        }
        return [...firstElements, ...results.map((result) => result.value)];
    }

    if (knownLength !== undefined) {
        return readByIndex([], knownLength);
    }

    // With segmentation the whole array is likely to arrive, so it does not wait for the length.
    const isBatchingUsed = !connection.hasFallback(Fallback.SINGLE_READS);
    const isConcurrent = connection.getStatus().maxInFlight > 1;
    const isWholeReadFirst =
        connection.maxReplyLength > connection.maxUnsegmentedReplyLength &&
        !connection.hasFallback(Fallback.ARRAYS_BY_INDEX) &&
        isConcurrent;
    const isReadingAhead =
        readAheadCount > 0 && isBatchingUsed && isConcurrent && !isWholeReadFirst;
    const [length, earlyWhole, earlyElements] = await Promise.all([
        readLength(),
        isWholeReadFirst ? readWhole(isBatchingUsed) : null,
        isReadingAhead ? readAhead() : [],
    ]);
    if (
        isUnknownObject(length.error) ||
        isUnknownProperty(length.error) ||
        isTransientFailure(length.error)
    ) {
        throw length.error;
    }
    if (length.error) {
        const { value, error } = earlyWhole?.value ? earlyWhole : await readWhole(false);
        if (error) {
            throw error;
        }
        assertWithinLimit(ref, propertyId, value.length, elementLimit);
        return value;
    }

    const totalCount = length.value;
    assertWithinLimit(ref, propertyId, totalCount, elementLimit);
    const wholeLength = READ_PROPERTY_ACK_OVERHEAD + totalCount * (elementLength ?? 0);
    const wholeLimit = connection.hasFallback(Fallback.ARRAYS_BY_INDEX)
        ? connection.maxUnsegmentedReplyLength
        : connection.maxReplyLength;
    const isWholeWorthReading = totalCount > earlyElements.length && wholeLength <= wholeLimit;
    const whole = earlyWhole ?? (isWholeWorthReading ? await readWhole(isBatchingUsed) : null);
    const elements = whole?.value ?? earlyElements.slice(0, totalCount);
    if (elements.length >= totalCount) {
        assertWithinLimit(ref, propertyId, elements.length, elementLimit);
        return elements;
    }
    connection.addFallback(Fallback.ARRAYS_BY_INDEX);
    return readByIndex(elements, totalCount);
}
