import { PRIORITY_COUNT, STATUS_FLAG_NAMES } from '../../../constants/bacnetObjects.js';
import { getUnitName } from '../../../constants/engineeringUnits.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { isUnknownObject } from '../../bacnet/codec/deviceErrors.js';
import { getPointType } from './pointTypes.js';

/**
 * @typedef {object} Point
 * @property {string} ref
 * @property {string} name The ref when the device gives no readable name.
 * @property {'analog'|'binary'|'multistate'} type
 * @property {?number} value Binary 0 or 1; multi-state 1..N; null without a valid reading.
 * @property {?string} units See constants/engineeringUnits.js.
 * @property {boolean} writable
 * @property {?number} min null when unknown. A multi-state point has 1 and its number of states.
 * @property {?number} max
 * @property {?string[]} states Binary: inactive, active. Multi-state value N is `states[N - 1]`.
 * @property {string[]} statusFlags The names of the flags that are set.
 * @property {?number} activePriority
 * @property {?number} readAt Epoch ms; null when the value could not be read.
 * @property {?string} errorCode The ErrorCode that says why it could not.
 *
 * @typedef {Point & {description: string, priorityArray: ?(?number)[], relinquishDefault: ?number}}
 *     PointDetail `priorityArray` has 16 slots; only null is an empty slot.
 */

/** Devices use the extremes of float32, or numbers close to them, to mean "no limit". */
const UNBOUNDED_MAGNITUDE = 1e37;

function toLimit(value) {
    return Number.isFinite(value) && Math.abs(value) < UNBOUNDED_MAGNITUDE ? value : null;
}

function toAnalogConfiguration({ units, min, max }) {
    const range = { min: toLimit(min?.value), max: toLimit(max?.value) };
    // Limits that were never configured read as 0 and 0, or in the wrong order.
    const isUnconfigured =
        range.min !== null &&
        range.max !== null &&
        (range.min > range.max || (range.min === 0 && range.max === 0));
    return {
        units: Number.isInteger(units?.value) ? getUnitName(units.value) : null,
        ...(isUnconfigured ? {} : range),
    };
}

function toBinaryConfiguration({ inactiveText, activeText }) {
    const states = [inactiveText?.value ?? '', activeText?.value ?? ''];
    return states.some(Boolean) ? { states } : {};
}

function toMultistateConfiguration({ stateCount, stateTexts }) {
    const texts = stateTexts?.value ?? [];
    const count = stateCount?.value || texts.length;
    return count > 0
        ? { min: 1, max: count, states: texts.length > 0 ? texts.slice(0, count) : null }
        : {};
}

const CONFIGURATION_PARSERS = {
    analog: toAnalogConfiguration,
    binary: toBinaryConfiguration,
    multistate: toMultistateConfiguration,
};

/** Returns a Point without a reading, from the fields that change only when it is reprogrammed. */
export function createPoint(ref, fields) {
    const { type, writable } = getPointType(ref) ?? { type: 'analog', writable: false };
    return {
        ref,
        name: fields.name?.value ?? ref,
        type,
        value: null,
        units: null,
        writable,
        min: null,
        max: null,
        states: null,
        statusFlags: [],
        activePriority: null,
        readAt: null,
        errorCode: null,
        ...CONFIGURATION_PARSERS[type](fields),
    };
}

/** Returns whether `value` is a reading or a command that a point of this type can hold. */
export function isValidValue({ type, max }, value) {
    switch (type) {
        case 'binary':
            return value === 0 || value === 1;
        case 'multistate':
            return Number.isInteger(value) && value >= 1 && value <= (max ?? 0xffffffff);
        default:
            return Number.isFinite(value) && Number.isFinite(Math.fround(value));
    }
}

/** Returns the names of the flags that are set in `bits`, a decoded Status_Flags. */
export function toStatusFlags(bits) {
    return STATUS_FLAG_NAMES.filter((_, index) => bits[index]);
}

/** Returns the 16 slots, or null when the point has no readable Priority_Array. */
export function toPriorityArray(result) {
    return result?.value?.length >= PRIORITY_COUNT ? result.value.slice(0, PRIORITY_COUNT) : null;
}

function getActivePriority({ commandPriority, priorityArray }) {
    const slots = toPriorityArray(priorityArray);
    const priority = slots ? slots.findIndex((slot) => slot !== null) + 1 : commandPriority?.value;
    return priority >= 1 && priority <= PRIORITY_COUNT ? priority : null;
}

/** Returns `point` with the reading in `record`, a result of readPointFields. */
export function applyReading(point, { fields, readAt }) {
    const { value, error } = fields.value;
    const failureCode = isUnknownObject(error) ? ErrorCode.POINT_NOT_FOUND : error?.code;
    return {
        ...point,
        value: isValidValue(point, value) ? value : null,
        statusFlags: toStatusFlags(fields.statusFlags?.value ?? []),
        activePriority: getActivePriority(fields),
        readAt: error ? null : readAt,
        errorCode: failureCode ?? null,
    };
}

/** Returns the PointDetail of `point`, with the further fields of the same read. */
export function addDetail(point, { description, priorityArray, relinquishDefault }) {
    return {
        ...point,
        description: description?.value ?? '',
        priorityArray: toPriorityArray(priorityArray),
        relinquishDefault: isValidValue(point, relinquishDefault?.value)
            ? relinquishDefault.value
            : null,
    };
}
