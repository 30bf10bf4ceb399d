import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { concatBytes } from '../../bacnet/codec/concatBytes.js';
import { encodeDay, encodeException } from '../../bacnet/codec/schedule.js';
import { TagWriter } from '../../bacnet/codec/TagWriter.js';
import { areExceptionsEqual, listChangedDays } from './compareSchedules.js';
import { orderExceptionWrites } from './orderExceptionWrites.js';

/** A WriteProperty APDU without its value: header, object, property, opening and closing tag. */
const WRITE_OVERHEAD_BYTES = 13;
const MAX_ARRAY_INDEX_BYTES = 3;

function encodeElements(elements, encodeElement, datatype) {
    return elements.map((element) => {
        const writer = new TagWriter();
        encodeElement(writer, element, datatype);
        return writer.toBytes();
    });
}

function fitsInApdu({ arrayIndex, valueBytes }, maxApduLength) {
    const indexLength = arrayIndex === undefined ? 0 : MAX_ARRAY_INDEX_BYTES;
    return WRITE_OVERHEAD_BYTES + indexLength + valueBytes.length <= maxApduLength;
}

function createElementWrites(propertyId, elements, indexes) {
    return indexes.map((index) => ({
        propertyId,
        arrayIndex: index + 1,
        valueBytes: elements[index],
    }));
}

/** Returns the plan of one property, with writes by index only when it exceeds one APDU. */
function createPlan(propertyId, elements, listIndexedWrites, maxApduLength) {
    const wholeWrite = { propertyId, valueBytes: concatBytes(elements) };
    const indexedWrites = fitsInApdu(wholeWrite, maxApduLength) ? null : listIndexedWrites();
    return { wholeWrite, indexedWrites };
}

function createResizeWrite(length) {
    const valueBytes = new TagWriter().writeUnsigned(length).toBytes();
    return { propertyId: PropertyId.EXCEPTION_SCHEDULE, arrayIndex: 0, valueBytes };
}

function listExceptionWrites(target, current, elements) {
    const indexes = orderExceptionWrites(current.exceptions, target.exceptions);
    const elementWrites = createElementWrites(PropertyId.EXCEPTION_SCHEDULE, elements, indexes);
    const currentLength = current.exceptions.length;
    if (elements.length === currentLength) {
        return elementWrites;
    }
    const resizeWrite = createResizeWrite(elements.length);
    // Writing the current length changes nothing, and shows a refusal to resize before any
    // element has moved.
    return elements.length > currentLength
        ? [resizeWrite, ...elementWrites]
        : [createResizeWrite(currentLength), ...elementWrites, resizeWrite];
}

function planWeeklyWrites(target, current, maxApduLength) {
    const changedDays = listChangedDays(target, current);
    if (changedDays.length === 0) {
        return null;
    }
    const propertyId = PropertyId.WEEKLY_SCHEDULE;
    const entryLists = target.weekly.map(({ entries }) => entries);
    const elements = encodeElements(entryLists, encodeDay, target.datatype);
    const listIndexedWrites = () => createElementWrites(propertyId, elements, changedDays);
    return createPlan(propertyId, elements, listIndexedWrites, maxApduLength);
}

function planExceptionWrites(target, current, maxApduLength) {
    if (areExceptionsEqual(target, current)) {
        return null;
    }
    const elements = encodeElements(target.exceptions, encodeException, target.datatype);
    const listIndexedWrites = () => listExceptionWrites(target, current, elements);
    return createPlan(PropertyId.EXCEPTION_SCHEDULE, elements, listIndexedWrites, maxApduLength);
}

/**
 * Plans the writes that turn `current` into `target`, one plan for each changed property. It is
 * written whole, which is atomic, unless it exceeds one APDU: then it has `indexedWrites`.
 * Exceptions go first: a full array is the most common refusal, and then nothing has changed yet.
 * @returns {{wholeWrite: Write, indexedWrites: ?Write[]}[]} A Write is
 *     `{propertyId, arrayIndex?, valueBytes}`.
 * @throws LIMIT_EXCEEDED when one day or exception alone exceeds `maxApduLength` (bytes).
 */
export function planScheduleWrites(target, current, maxApduLength) {
    const plans = [
        planExceptionWrites(target, current, maxApduLength),
        planWeeklyWrites(target, current, maxApduLength),
    ].filter((plan) => plan !== null);
    const oversizedWrite = plans
        .flatMap(({ indexedWrites }) => indexedWrites ?? [])
        .find((write) => !fitsInApdu(write, maxApduLength));
    if (oversizedWrite) {
        const { propertyId, arrayIndex } = oversizedWrite;
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `Element ${arrayIndex} of property ${propertyId} exceeds maxApduLength ${maxApduLength}`,
            { details: { subject: 'bytes in one day or exception', limit: maxApduLength } },
        );
    }
    return plans;
}
