import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import {
    decodeDay,
    decodeException,
    encodeDay,
    encodeException,
} from '../../../services/bacnet/codec/schedule.js';
import { DAYS_PER_WEEK } from '../../../services/controller/schedules/scheduleModel.js';
import { readWrittenValue } from '../objects/properties.js';
import { createErrorReply } from '../refusals.js';
import { buildException } from './scheduleBuilders.js';

/** What a larger array is filled with: any date, no entries, and the lowest priority. */
const EMPTY_EXCEPTION = buildException({}, {}, 16);

function assertAllowed(isAllowed, reasonName) {
    if (!isAllowed) {
        throw createErrorReply('property', reasonName);
    }
}

/** Applies a write of one element, or of all of them, to a copy of `elements`. */
function applyWrite(elements, { reader, arrayIndex }, decodeElement) {
    const writtenElements = reader.readList(decodeElement);
    if (arrayIndex === undefined) {
        return writtenElements;
    }
    assertAllowed(arrayIndex <= elements.length, 'invalid-array-index');
    assertAllowed(writtenElements.length === 1, 'invalid-data-type');
    return elements.map((element, index) =>
        index === arrayIndex - 1 ? writtenElements[0] : element,
    );
}

/** Like real controllers, this checks neither the order of times nor the range of values. */
function checkEntries(entries, { datatype, maxEntryCount }) {
    const hasDatatype = entries.every(
        ({ source }) => !source?.datatype || source.datatype === datatype,
    );
    assertAllowed(hasDatatype, 'invalid-data-type');
    assertAllowed(entries.length <= maxEntryCount, 'value-out-of-range');
}

function defineWeeklySchedule(schedule) {
    const listDays = () => schedule.weekly.map(({ entries }) => entries);
    return {
        isOptional: true,
        getElements: listDays,
        encodeElement: (writer, entries) => encodeDay(writer, entries, schedule.datatype),
        write(request) {
            assertAllowed(request.arrayIndex !== 0, 'write-access-denied');
            const days = applyWrite(listDays(), request, decodeDay);
            assertAllowed(days.length === DAYS_PER_WEEK, 'value-out-of-range');
            days.forEach((entries) => checkEntries(entries, schedule));
            schedule.weekly = days.map((entries, day) => ({ day, entries }));
        },
    };
}

function defineExceptionSchedule(schedule) {
    function resizeArray({ reader }) {
        const length = readWrittenValue(reader, ApplicationTag.UNSIGNED);
        assertAllowed(schedule.isResizableByIndex, 'write-access-denied');
        assertAllowed(length <= schedule.maxExceptionCount, 'value-out-of-range');
        return Array.from({ length }, (_, index) => schedule.exceptions[index] ?? EMPTY_EXCEPTION);
    }

    return {
        isOptional: true,
        getElements: () => schedule.exceptions,
        encodeElement: (writer, exception) => encodeException(writer, exception, schedule.datatype),
        write(request) {
            const exceptions =
                request.arrayIndex === 0
                    ? resizeArray(request)
                    : applyWrite(schedule.exceptions, request, decodeException);
            assertAllowed(exceptions.length <= schedule.maxExceptionCount, 'value-out-of-range');
            exceptions.forEach(({ entries }) => checkEntries(entries, schedule));
            schedule.exceptions = exceptions;
        },
    };
}

/** Defines the two writable arrays of `schedule`. One that is null is an absent property. */
export function defineScheduleArrays(schedule) {
    return {
        [PropertyId.WEEKLY_SCHEDULE]: schedule.weekly ? defineWeeklySchedule(schedule) : undefined,
        [PropertyId.EXCEPTION_SCHEDULE]: schedule.exceptions
            ? defineExceptionSchedule(schedule)
            : undefined,
    };
}
