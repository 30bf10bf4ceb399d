import { PRIORITY_COUNT, RESERVED_PRIORITY } from '../../../constants/bacnetObjects.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { getUnitNumber } from '../../../constants/engineeringUnits.js';
import { createErrorReply } from '../refusals.js';
import {
    DevicePropertyId as Id,
    defineText,
    defineTextArray,
    defineValue,
    markOptional,
    readWrittenValue,
} from './properties.js';

const { BIT_STRING, BOOLEAN, ENUMERATED, NULL, REAL, UNSIGNED } = ApplicationTag;

const NORMAL_POLARITY = 0;
const DEFAULT_STATE_COUNT = 4;

export function getStatusBits({ statusFlags }) {
    const { isInAlarm, isFault, isOverridden, isOutOfService } = statusFlags;
    return [isInAlarm, isFault, isOverridden, isOutOfService];
}

function getStateCount(point) {
    return point.states?.length ?? DEFAULT_STATE_COUNT;
}

function getValidRange(point) {
    const rangesByTag = {
        [REAL]: [point.min ?? -Infinity, point.max ?? Infinity],
        [ENUMERATED]: [0, 1],
        [UNSIGNED]: [1, getStateCount(point)],
    };
    return rangesByTag[point.valueTag];
}

function readPresentValue(device, point, reader) {
    if (point.priorityArray && reader.hasApplicationTag(NULL)) {
        return readWrittenValue(reader, NULL);
    }
    const value = readWrittenValue(reader, point.valueTag);
    const [min, max] = getValidRange(point).map(Math.fround);
    if (device.options.enforcesRange && !(value >= min && value <= max)) {
        throw createErrorReply('property', 'value-out-of-range');
    }
    return value;
}

function writePresentValue(device, point, { reader, priority = PRIORITY_COUNT }) {
    const isInputInService = point.isInput && !point.statusFlags.isOutOfService;
    if (isInputInService || (point.priorityArray && priority === RESERVED_PRIORITY)) {
        throw createErrorReply('property', 'write-access-denied');
    }
    const value = readPresentValue(device, point, reader);
    const storeValue = () =>
        point.priorityArray ? point.writeSlot(priority, value) : point.setValue(value);
    if (device.options.writeDelayMs > 0) {
        device.startTimer(storeValue, device.options.writeDelayMs);
    } else {
        storeValue();
    }
}

function writeNullable(writer, applicationTag, value) {
    writer.writeValue(value === null ? NULL : applicationTag, value);
}

function defineCommandProperties(point) {
    const getActivePriority = () =>
        point.priorityArray.findIndex((slot) => slot !== null) + 1 || null;
    const isOptional = point.ref.includes('-value:');
    return {
        [Id.PRIORITY_ARRAY]: {
            getElements: () => point.priorityArray,
            encodeElement: (writer, slot) => writeNullable(writer, point.valueTag, slot),
            isOptional,
        },
        [Id.RELINQUISH_DEFAULT]: { ...defineValue(point.valueTag, point.getBaseValue), isOptional },
        [Id.CURRENT_COMMAND_PRIORITY]: {
            encode: (writer) => writeNullable(writer, UNSIGNED, getActivePriority()),
            isOptional,
        },
    };
}

function defineAnalogProperties(point) {
    const defineLimit = (limit) =>
        limit === undefined ? undefined : markOptional(defineValue(REAL, limit));
    return {
        [Id.UNITS]: defineValue(ENUMERATED, () => getUnitNumber(point.units ?? 'no-units')),
        [Id.MIN_PRES_VALUE]: defineLimit(point.min),
        [Id.MAX_PRES_VALUE]: defineLimit(point.max),
        [Id.COV_INCREMENT]: markOptional(defineValue(REAL, point.covIncrement)),
    };
}

function defineBinaryProperties({ ref, states }, options) {
    return {
        [Id.POLARITY]: ref.includes('-value:')
            ? undefined
            : defineValue(ENUMERATED, NORMAL_POLARITY),
        [Id.INACTIVE_TEXT]: states && markOptional(defineText(options, states[0])),
        [Id.ACTIVE_TEXT]: states && markOptional(defineText(options, states[1])),
    };
}

function defineMultiStateProperties(point, options) {
    return {
        [Id.NUMBER_OF_STATES]: defineValue(UNSIGNED, getStateCount(point)),
        [Id.STATE_TEXT]: point.states && markOptional(defineTextArray(options, point.states)),
    };
}

const TYPE_PROPERTY_DEFINERS = {
    [REAL]: defineAnalogProperties,
    [ENUMERATED]: defineBinaryProperties,
    [UNSIGNED]: defineMultiStateProperties,
};

export function definePointProperties(device, point) {
    return {
        [Id.PRESENT_VALUE]: {
            ...defineValue(point.valueTag, point.getValue),
            write: (request) => writePresentValue(device, point, request),
        },
        [Id.STATUS_FLAGS]: defineValue(BIT_STRING, () => getStatusBits(point)),
        [Id.EVENT_STATE]: defineValue(ENUMERATED, () => point.eventState),
        [Id.OUT_OF_SERVICE]: {
            ...defineValue(BOOLEAN, () => point.statusFlags.isOutOfService),
            write({ reader }) {
                point.statusFlags.isOutOfService = readWrittenValue(reader, BOOLEAN);
            },
        },
        ...TYPE_PROPERTY_DEFINERS[point.valueTag](point, device.options),
        ...(point.priorityArray && defineCommandProperties(point)),
    };
}
