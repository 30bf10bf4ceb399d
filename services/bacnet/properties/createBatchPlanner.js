import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApduHeaderLength } from '../../../constants/bacnetProtocol.js';

/** The object identifier, and the opening and closing tag of its results. */
const OBJECT_OVERHEAD = 7;
/** The tag of the property identifier, and the opening and closing tag of the value. */
const PROPERTY_OVERHEAD = 3;
/** A Real, an object identifier, a date or a time; an embedded error is one byte shorter. */
const DEFAULT_VALUE_LENGTH = 5;
const SHRINK_FACTOR = 0.7;

/** Lengths in bytes that are assumed for text until the device's own have been seen. */
const INITIAL_TEXT_LENGTHS = new Map([
    [PropertyId.OBJECT_NAME, 27],
    [PropertyId.DESCRIPTION, 44],
    [PropertyId.ACTIVE_TEXT, 13],
    [PropertyId.INACTIVE_TEXT, 13],
    [PropertyId.STATE_TEXT, 64],
]);
const MIN_SAMPLE_COUNT = 4;
const SAMPLE_WINDOW = 16;

function getIntegerLength(value) {
    return value > 0xff ? 2 : 1;
}

function getReadOverhead(read, previousRead) {
    return (
        (read.ref === previousRead?.ref ? 0 : OBJECT_OVERHEAD) +
        PROPERTY_OVERHEAD +
        getIntegerLength(read.propertyId) +
        (Number.isInteger(read.arrayIndex) ? 1 + getIntegerLength(read.arrayIndex) : 0)
    );
}

function sumReplyLength(reads, getValueLength) {
    return reads.reduce(
        (length, read, index) =>
            length + getReadOverhead(read, reads[index - 1]) + getValueLength(read, index),
        ApduHeaderLength.COMPLEX_ACK,
    );
}

/**
 * Sizes ReadPropertyMultiple batches so that each reply fills one APDU: a lost segment costs far
 * more than a lost datagram. A reply is longer than its request, so the request fits too.
 */
export function createBatchPlanner(initialApduLength) {
    let apduLength = initialApduLength;
    let learnedLimit = Infinity;
    /** The largest measured and estimated length among the replies that arrived. */
    let longestReplyLength = 0;
    let longestEstimate = 0;
    /** Moving `{ count, mean, variance }` of the encoded length of each text property. */
    const textStatistics = new Map();

    const getLimit = () => Math.min(apduLength, learnedLimit);

    function estimateValueLength({ propertyId, valueLength }) {
        if (valueLength !== undefined) {
            return valueLength;
        }
        const statistics = textStatistics.get(propertyId);
        return statistics?.count >= MIN_SAMPLE_COUNT
            ? statistics.mean + Math.sqrt(statistics.variance) / 2
            : (INITIAL_TEXT_LENGTHS.get(propertyId) ?? DEFAULT_VALUE_LENGTH);
    }

    function addTextSample(propertyId, byteLength) {
        const statistics = textStatistics.get(propertyId) ?? { count: 0, mean: 0, variance: 0 };
        statistics.count++;
        const weight = 1 / Math.min(statistics.count, SAMPLE_WINDOW);
        const deviation = byteLength - statistics.mean;
        statistics.mean += weight * deviation;
        statistics.variance = (1 - weight) * (statistics.variance + weight * deviation ** 2);
        textStatistics.set(propertyId, statistics);
    }

    const estimateReplyLength = (reads) => sumReplyLength(reads, estimateValueLength);

    function measureReplyLength(reads, outcomes) {
        return sumReplyLength(reads, (_, index) => outcomes[index].byteLength);
    }

    return {
        estimateReplyLength,
        getLongestEstimate: () => longestEstimate,
        isLimitReduced: () => learnedLimit < apduLength,

        setApduLength(length) {
            apduLength = length;
        },

        reduceLimit(length) {
            learnedLimit = Math.min(learnedLimit, length);
        },

        /** Returns the index after the batch that starts at `start`. It holds at least one read. */
        findBatchEnd(reads, start) {
            const limit = getLimit();
            let length = ApduHeaderLength.COMPLEX_ACK;
            let objectStart = start;
            for (let index = start; index < reads.length; index++) {
                const previousRead = index > start ? reads[index - 1] : undefined;
                if (reads[index].ref !== previousRead?.ref) {
                    objectStart = index;
                }
                length +=
                    getReadOverhead(reads[index], previousRead) + estimateValueLength(reads[index]);
                if (length > limit) {
                    // One object's properties stay together, so they describe the same instant.
                    return objectStart > start ? objectStart : Math.max(index, start + 1);
                }
            }
            return reads.length;
        },

        /** Learns from a request that the device answered in full. */
        recordReply(reads, outcomes) {
            longestReplyLength = Math.max(longestReplyLength, measureReplyLength(reads, outcomes));
            longestEstimate = Math.max(longestEstimate, estimateReplyLength(reads));
            reads.forEach(({ ref, propertyId, arrayIndex }, index) => {
                const isText = INITIAL_TEXT_LENGTHS.has(propertyId) && arrayIndex === undefined;
                if (isText && !ref.startsWith('device:') && !outcomes[index].error) {
                    addTextSample(propertyId, outcomes[index].byteLength);
                }
            });
        },

        /** Learns from a batch that the device refused whole and then answered in parts. */
        recordRefusal(reads, outcomes) {
            const replyLength = measureReplyLength(reads, outcomes);
            if (replyLength > apduLength) {
                // The values were longer than estimated; the device kept to its stated limit.
                return;
            }
            if (replyLength <= longestReplyLength) {
                // This size has worked before, so a single refusal may be a transient fault.
                longestReplyLength = 0;
                return;
            }
            learnedLimit = Math.min(learnedLimit, replyLength * SHRINK_FACTOR);
        },
    };
}
