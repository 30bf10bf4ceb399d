import { Fallback } from '../../../constants/bacnetFallbacks.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { throwIfAborted } from '../../../utils/abortSignals.js';
import {
    isRefusal,
    isUnknownObject,
    isUnknownProperty,
    isUnsupportedService,
} from '../codec/deviceErrors.js';
import { getObjectTypeName } from '../codec/objectRef.js';
import {
    decodeReadPropertyAck,
    decodeReadPropertyMultipleAck,
    EMBEDDED_ERROR_LENGTH,
    encodeReadProperty,
    encodeReadPropertyMultiple,
} from '../codec/readProperty.js';

/** The largest APDU that crosses every data link, MS/TP included. */
const SAFE_APDU_LENGTH = 480;
const PROBE_TIMEOUT_MS = 2000;

function createRefusedOutcome(error) {
    return { error, byteLength: EMBEDDED_ERROR_LENGTH, isRefusedAlone: true };
}

/** Objects of one type usually lack the same optional properties. */
const getPropertyKey = ({ ref, propertyId }) => `${getObjectTypeName(ref)}/${propertyId}`;

/** Returns the object boundary nearest to the middle, or the middle for a single object. */
function findSplitIndex(reads) {
    const middle = reads.length >> 1;
    for (let distance = 0; distance < middle + 1; distance++) {
        const boundary = [middle - distance, middle + distance].find(
            (index) =>
                index > 0 && index < reads.length && reads[index].ref !== reads[index - 1].ref,
        );
        if (boundary !== undefined) {
            return boundary;
        }
    }
    return middle;
}

/**
 * Reads properties in as few requests as the device allows, and remembers each fallback that it
 * needed in `fallbacks`. The `options` of every call are passed on to `transport.sendRequest`.
 */
export function createPropertyReader({ transport, planner, fallbacks }) {
    /** Refs and property keys that are missing and fail a whole batch, so they are read apart. */
    const isolatedKeys = new Set();

    async function readSingle(read, options) {
        try {
            const outcome = await transport.sendRequest({
                ...options,
                serviceChoice: ConfirmedService.READ_PROPERTY,
                payload: encodeReadProperty(read),
                decodeReply: (reader) => decodeReadPropertyAck(reader, read),
            });
            planner.recordReply([read], [outcome]);
            return outcome;
        } catch (error) {
            if (!isRefusal(error)) {
                throw error;
            }
            return createRefusedOutcome(error);
        }
    }

    /** Sends one ReadPropertyMultiple, and rejects when the device refuses it as a whole. */
    async function readBatch(reads, options) {
        let outcomes;
        try {
            outcomes = await transport.sendRequest({
                ...options,
                serviceChoice: ConfirmedService.READ_PROPERTY_MULTIPLE,
                payload: encodeReadPropertyMultiple(reads),
                decodeReply: (reader) => decodeReadPropertyMultipleAck(reader, reads),
            });
        } catch (error) {
            if (isUnsupportedService(error)) {
                fallbacks.add(Fallback.SINGLE_READS);
            }
            throw error;
        }
        if (!outcomes.includes(null)) {
            planner.recordReply(reads, outcomes);
        }
        for (let index = 0; index < reads.length; index++) {
            outcomes[index] ??= await readSingle(reads[index], options);
        }
        return outcomes;
    }

    /** Some devices and routers drop a long message silently, while they answer a short one. */
    async function isDroppedForLength(reads, options) {
        const provenLength = Math.max(SAFE_APDU_LENGTH, planner.getLongestEstimate());
        if (planner.estimateReplyLength(reads) <= provenLength) {
            return false;
        }
        await readSingle(reads[0], { ...options, timeoutMs: PROBE_TIMEOUT_MS });
        planner.reduceLimit(provenLength);
        return true;
    }

    async function readAfterFailure(reads, error, options) {
        if (error.code === ErrorCode.TIMEOUT && (await isDroppedForLength(reads, options))) {
            return readInBatches(reads, options);
        }
        if (!isRefusal(error)) {
            throw error;
        }
        if (isUnknownObject(error) && reads.every(({ ref }) => ref === reads[0].ref)) {
            return reads.map(() => createRefusedOutcome(error));
        }
        const splitIndex = findSplitIndex(reads);
        const outcomes = [
            ...(await readInBatches(reads.slice(0, splitIndex), options)),
            ...(await readInBatches(reads.slice(splitIndex), options)),
        ];
        const isExplained =
            fallbacks.has(Fallback.SINGLE_READS) ||
            error.details.errorClass === 'object' ||
            error.details.errorClass === 'property' ||
            outcomes.some((outcome) => outcome.isRefusedAlone);
        if (!isExplained) {
            planner.recordRefusal(reads, outcomes);
        }
        return outcomes;
    }

    async function readWithFallback(reads, options) {
        if (reads.length === 1) {
            return [await readSingle(reads[0], options)];
        }
        try {
            return await readBatch(reads, options);
        } catch (error) {
            const outcomes = await readAfterFailure(reads, error, options);
            reads.forEach((read, index) => {
                if (isUnknownObject(outcomes[index].error)) {
                    isolatedKeys.add(read.ref);
                } else if (isUnknownProperty(error) && isUnknownProperty(outcomes[index].error)) {
                    isolatedKeys.add(getPropertyKey(read));
                }
            });
            return outcomes;
        }
    }

    /** Returns a key that is equal for reads that may share a request. */
    function getGroupKey(read, index) {
        if (isolatedKeys.has(read.ref)) {
            return read.ref;
        }
        return isolatedKeys.has(getPropertyKey(read)) ? index : '';
    }

    async function readAroundIsolatedKeys(reads, options) {
        if (isolatedKeys.size === 0) {
            return readWithFallback(reads, options);
        }
        const indexGroups = new Map();
        reads.forEach((read, index) => {
            const key = getGroupKey(read, index);
            indexGroups.set(key, [...(indexGroups.get(key) ?? []), index]);
        });
        const outcomes = new Array(reads.length);
        for (const [key, indexes] of indexGroups) {
            const groupReads = indexes.map((index) => reads[index]);
            (await readWithFallback(groupReads, options)).forEach((outcome, groupIndex) => {
                outcomes[indexes[groupIndex]] = outcome;
            });
            const { error } = outcomes[indexes[0]];
            if (!isUnknownObject(error)) {
                isolatedKeys.delete(key);
            }
            if (!error) {
                isolatedKeys.delete(getPropertyKey(groupReads[0]));
            }
        }
        return outcomes;
    }

    /** Each batch is sized just before it is sent, with all that the earlier ones have shown. */
    async function readInBatches(
        reads,
        options,
        { workerCount = 1, retriesTimeout, onProgress } = {},
    ) {
        const outcomes = new Array(reads.length).fill(null);
        let nextIndex = 0;
        let reportedCount = 0;
        let hasFailed = false;

        function reportProgress() {
            const start = reportedCount;
            while (outcomes[reportedCount]) {
                reportedCount++;
            }
            if (reportedCount > start && !hasFailed) {
                onProgress?.(outcomes.slice(start, reportedCount));
            }
        }

        /** Once part of a long read has arrived, one lost request does not discard it. */
        async function readBatchWithRetry(batch) {
            try {
                return await readAroundIsolatedKeys(batch, options);
            } catch (error) {
                const isWorthRetrying = retriesTimeout && !hasFailed && outcomes.some(Boolean);
                if (error.code !== ErrorCode.TIMEOUT || !isWorthRetrying) {
                    throw error;
                }
                return readAroundIsolatedKeys(batch, options);
            }
        }

        async function runWorker() {
            while (nextIndex < reads.length && !hasFailed) {
                const start = nextIndex;
                nextIndex = fallbacks.has(Fallback.SINGLE_READS)
                    ? start + 1
                    : planner.findBatchEnd(reads, start);
                const batch = reads.slice(start, nextIndex);
                (await readBatchWithRetry(batch)).forEach((outcome, index) => {
                    outcomes[start + index] = outcome;
                });
                throwIfAborted(options.signal);
                reportProgress();
            }
        }

        try {
            await Promise.all(Array.from({ length: workerCount }, runWorker));
        } catch (error) {
            hasFailed = true;
            throw error;
        }
        return outcomes;
    }

    const toResult = ({ value, error }) => (error ? { error } : { value });

    return {
        readBatch: async (reads, options) => (await readBatch(reads, options)).map(toResult),

        /**
         * @param {PropertyRead[]} reads See codec/readProperty.js.
         * @param {{onResults?: (results: object[]) => void}} [options] `onResults` receives the
         *     results that are new, in order.
         * @returns {Promise<({value: unknown} | {error: Error})[]>} In the order of `reads`. The
         *     device's refusal of a read is its `error`; a timeout or cancellation rejects.
         */
        async readProperties(reads, { onResults, ...options } = {}) {
            const outcomes = await readInBatches(reads, options, {
                workerCount: transport.getMaxBackgroundCount(),
                retriesTimeout: true,
                onProgress: onResults && ((newOutcomes) => onResults(newOutcomes.map(toResult))),
            });
            return outcomes.map(toResult);
        },
    };
}
