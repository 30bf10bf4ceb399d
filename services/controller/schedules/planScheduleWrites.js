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

function planWeeklyWrites(target, current, maxApduLength) {
    const changedDays = listChangedDays(target, current);
    if (changedDays.length === 0) {
        return [];
    }
    const propertyId = PropertyId.WEEKLY_SCHEDULE;
    const entryLists = target.weekly.map(({ entries }) => entries);
    const elements = encodeElements(entryLists, encodeDay, target.datatype);
    const wholeWrite = { propertyId, valueBytes: concatBytes(elements) };
    return fitsInApdu(wholeWrite, maxApduLength)
        ? [wholeWrite]
        : createElementWrites(propertyId, elements, changedDays);
}

function planExceptionWrites(target, current, maxApduLength) {
    if (areExceptionsEqual(target, current)) {
        return [];
    }
    const propertyId = PropertyId.EXCEPTION_SCHEDULE;
    const elements = encodeElements(target.exceptions, encodeException, target.datatype);
    const wholeWrite = { propertyId, valueBytes: concatBytes(elements) };
    if (fitsInApdu(wholeWrite, maxApduLength)) {
        return [wholeWrite];
    }
    const lengthBytes = new TagWriter().writeUnsigned(elements.length).toBytes();
    const resizeWrite = { propertyId, arrayIndex: 0, valueBytes: lengthBytes };
    const indexes = orderExceptionWrites(current.exceptions, target.exceptions);
    return [
        ...(elements.length > current.exceptions.length ? [resizeWrite] : []),
        ...createElementWrites(propertyId, elements, indexes),
        ...(elements.length < current.exceptions.length ? [resizeWrite] : []),
    ];
}

/**
 * Lists the writes that turn `current` into `target`. A changed property is written whole, which
 * is atomic, unless it exceeds one APDU. Exceptions go first: a full array is the most common
 * refusal, and then nothing has changed yet.
 * @returns {{propertyId: number, arrayIndex?: number, valueBytes: Uint8Array}[]}
 * @throws LIMIT_EXCEEDED when one day or exception alone exceeds `maxApduLength` (bytes).
 */
export function planScheduleWrites(target, current, maxApduLength) {
    const writes = [
        ...planExceptionWrites(target, current, maxApduLength),
        ...planWeeklyWrites(target, current, maxApduLength),
    ];
    const oversizedWrite = writes.find((write) => !fitsInApdu(write, maxApduLength));
    if (oversizedWrite) {
        const { propertyId, arrayIndex } = oversizedWrite;
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `Element ${arrayIndex} of property ${propertyId} exceeds maxApduLength ${maxApduLength}`,
            { details: { subject: 'bytes in one day or exception', limit: maxApduLength } },
        );
    }
    return writes;
}
