import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { isDeviceFailure, isTransientFailure } from '../../bacnet/codec/deviceErrors.js';
import { RangeKind } from '../../bacnet/codec/readRange.js';
import { requestRange } from './requestRange.js';
import { addToSequenceNumber, getSequenceDistance } from './sequenceNumbers.js';

/** Seven days at one record every 15 s are 40,320. */
const MAX_RANGE_RECORD_COUNT = 50_000;
/** Records read from before the range. The nearest may be clock changes, which have no value. */
const LOOKBACK_RECORD_COUNT = 3;
/** A read by time returns records after its reference, and timestamps count hundredths. */
const TIMESTAMP_RESOLUTION_MS = 10;

async function readCount({ connection, ref, signal }, propertyId) {
    const [{ value, error }] = await connection.readProperties([{ ref, propertyId }], { signal });
    if (error) {
        throw error;
    }
    if (!Number.isInteger(value) || value < 0) {
        throw createMalformedError(`Property ${propertyId} of ${ref} is ${value}, not an Unsigned`);
    }
    return value;
}

function assertWithinLimit({ ref }, recordCount) {
    if (recordCount > MAX_RANGE_RECORD_COUNT) {
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `The range of ${ref} has ${recordCount} records; the limit is ${MAX_RANGE_RECORD_COUNT}`,
            { details: { subject: 'records in one range', limit: MAX_RANGE_RECORD_COUNT } },
        );
    }
}

/** Resolves with null when the device's replies carry no sequence number. */
async function locateBySequenceNumber(source, startWallClockMs) {
    const [totalRecordCount, { firstSequenceNumber, records }] = await Promise.all([
        readCount(source, PropertyId.TOTAL_RECORD_COUNT),
        requestRange(source, {
            kind: RangeKind.BY_TIME,
            reference: startWallClockMs - TIMESTAMP_RESOLUTION_MS,
            count: 1,
        }),
    ]);
    if (records.length === 0) {
        return {
            lastSequenceNumber: totalRecordCount,
            count: Math.min(LOOKBACK_RECORD_COUNT, totalRecordCount),
        };
    }
    if (firstSequenceNumber === null) {
        return null;
    }
    // The distance is negative when the range's first record was logged between the two reads.
    const distance = Math.max(0, getSequenceDistance(firstSequenceNumber, totalRecordCount));
    assertWithinLimit(source, distance + 1);
    return {
        lastSequenceNumber: addToSequenceNumber(firstSequenceNumber, distance),
        count: distance + 1 + LOOKBACK_RECORD_COUNT,
    };
}

/** Finds the first record of the range by binary search. */
async function locateByPosition(source, startWallClockMs) {
    const recordCount = await readCount(source, PropertyId.RECORD_COUNT);
    let low = 1;
    let high = recordCount + 1;
    while (low < high) {
        const reference = Math.floor((low + high) / 2);
        const range = { kind: RangeKind.BY_POSITION, reference, count: 1 };
        const [record] = (await requestRange(source, range)).records;
        if ((record?.wallClockMs ?? Infinity) < startWallClockMs) {
            low = reference + 1;
        } else {
            high = reference;
        }
    }
    const count = recordCount + 1 - low;
    assertWithinLimit(source, count);
    return {
        lastSequenceNumber: recordCount,
        count: Math.min(recordCount, count + LOOKBACK_RECORD_COUNT),
    };
}

/**
 * Fixes the records to read: from the newest back to just before the range. It prefers sequence
 * numbers, which do not move when the log wraps or the clock changes. Older devices have only
 * positions, which move by one with each record that a full log takes during the read.
 *
 * @returns {Promise<{span: {lastSequenceNumber: number, count: number}, isByPosition: boolean}>}
 */
export async function locateRange(source, { startWallClockMs }) {
    const span = await locateBySequenceNumber(source, startWallClockMs).catch((error) => {
        if (!isDeviceFailure(error) || isTransientFailure(error)) {
            throw error;
        }
        return null;
    });
    return {
        span: span ?? (await locateByPosition(source, startWallClockMs)),
        isByPosition: span === null,
    };
}
