import { PropertyId } from '../../../constants/bacnetProperties.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import {
    isRefusal,
    isTransientFailure,
    isUnknownObject,
    isUnknownProperty,
} from '../../bacnet/codec/deviceErrors.js';
import { readPropertyReference } from '../../bacnet/codec/propertyReference.js';
import { decodeDay, decodeException, decodeScheduleValue } from '../../bacnet/codec/schedule.js';
import { decodeDateRange } from '../../bacnet/codec/schedulePeriod.js';
import { readNamedProperties } from '../device/readNamedProperties.js';
import { readText } from '../device/readText.js';
import { DAYS_PER_WEEK } from './scheduleModel.js';

/** `valueLength` is a typical encoded length in bytes, for sizing batches. */
const SCHEDULE_READS = {
    name: { propertyId: PropertyId.OBJECT_NAME, decode: readText },
    presentValue: { propertyId: PropertyId.PRESENT_VALUE, decode: decodeScheduleValue },
    scheduleDefault: { propertyId: PropertyId.SCHEDULE_DEFAULT, decode: decodeScheduleValue },
    outOfService: { propertyId: PropertyId.OUT_OF_SERVICE },
    effectivePeriod: { propertyId: PropertyId.EFFECTIVE_PERIOD, decode: decodeDateRange },
    references: {
        propertyId: PropertyId.LIST_OF_OBJECT_PROPERTY_REFERENCES,
        decode: (reader) => reader.readList(readPropertyReference),
    },
    weekly: {
        propertyId: PropertyId.WEEKLY_SCHEDULE,
        decode: (reader) => reader.readList(decodeDay),
        valueLength: 160,
    },
    exceptionCount: { propertyId: PropertyId.EXCEPTION_SCHEDULE, arrayIndex: 0 },
    exceptions: {
        propertyId: PropertyId.EXCEPTION_SCHEDULE,
        decode: (reader) => reader.readList(decodeException),
        valueLength: 160,
    },
};

/** Returns null for an absent property. Any other failure throws, so nothing is guessed. */
function getOptionalValue(result) {
    if (result.error && !isUnknownProperty(result.error)) {
        throw result.error;
    }
    return result.value ?? null;
}

/** Reads an array again, by index, when the batch could not carry it or returned part of it. */
async function completeArray(result, expectedLength, readArray) {
    if (isUnknownProperty(result.error)) {
        return null;
    }
    const isComplete = !result.error && result.value.length >= expectedLength;
    return isComplete ? result.value : readArray();
}

function listTargetRefs(references, deviceRef) {
    return references
        .filter((reference) => reference.deviceRef === null || reference.deviceRef === deviceRef)
        .filter(({ propertyId }) => propertyId === PropertyId.PRESENT_VALUE)
        .map(({ ref }) => ref);
}

async function assembleProperties(connection, ref, results, options) {
    if (isUnknownObject(results.name.error)) {
        throw results.name.error;
    }
    const days = await completeArray(results.weekly, DAYS_PER_WEEK, () =>
        connection.readArray(ref, PropertyId.WEEKLY_SCHEDULE, {
            ...options,
            decodeElement: decodeDay,
            elementLength: 62,
        }),
    );
    if (days && days.length !== DAYS_PER_WEEK) {
        throw createMalformedError(`Weekly_Schedule of ${ref} has ${days.length} elements`);
    }
    // Without the count, a list that the device cut short would be saved as the whole list.
    if (isTransientFailure(results.exceptionCount.error)) {
        throw results.exceptionCount.error;
    }
    const exceptions = await completeArray(
        results.exceptions,
        results.exceptionCount.value ?? 0,
        () =>
            connection.readArray(ref, PropertyId.EXCEPTION_SCHEDULE, {
                ...options,
                decodeElement: decodeException,
                elementLength: 50,
            }),
    );
    const scheduleDefault = getOptionalValue(results.scheduleDefault);
    return {
        ref,
        name: results.name.value ?? ref,
        weekly: days?.map((entries, day) => ({ day, entries })) ?? null,
        exceptions,
        defaultValue: scheduleDefault?.value ?? null,
        defaultDatatype: scheduleDefault?.datatype ?? null,
        presentValue: results.presentValue.value?.value,
        isOutOfService: results.outOfService.value === true,
        effectivePeriod: getOptionalValue(results.effectivePeriod) ?? { start: null, end: null },
        targetRefs: listTargetRefs(
            getOptionalValue(results.references) ?? [],
            connection.deviceRef,
        ),
    };
}

/**
 * Reads the properties of Schedule objects, without their calendars and targets.
 * @returns {Promise<object[]>} In the order of `refs`. A schedule that the controller refuses or
 *     garbles is `{ref, name, error}`; a timeout rejects.
 */
export async function readScheduleProperties(connection, refs, options) {
    const objects = refs.map((ref) => ({ ref, reads: SCHEDULE_READS }));
    const allResults = await readNamedProperties(connection, objects, options);
    const schedules = allResults.map(async (results, index) => {
        const ref = refs[index];
        try {
            return await assembleProperties(connection, ref, results, options);
        } catch (error) {
            if (!isRefusal(error)) {
                throw error;
            }
            return { ref, name: results.name.value ?? ref, error };
        }
    });
    return Promise.all(schedules);
}

/** Reads the Present_Value of Schedule objects. An unreadable one is undefined. */
export async function readPresentValues(connection, refs, options) {
    const reads = refs.map((ref) => ({ ref, ...SCHEDULE_READS.presentValue }));
    const results = await connection.readProperties(reads, options);
    return results.map((result) => result.value?.value);
}
