import { intersectRanges } from '../../../utils/ranges.js';
import { DATATYPE_TAGS } from '../../bacnet/codec/schedule.js';

const DATATYPE_BY_POINT_TYPE = { analog: 'real', binary: 'enumerated', multistate: 'unsigned' };
const FLOAT_DATATYPES = ['real', 'double'];
const NON_NEGATIVE_DATATYPES = ['enumerated', 'unsigned'];
const BINARY_FORMAT = { type: 'binary', units: null, min: 0, max: 1, isInteger: true };

function listEntries({ weekly, exceptions }) {
    return [...(weekly ?? []), ...(exceptions ?? [])].flatMap(({ entries }) => entries);
}

/** Entries come first, because some controllers keep a Real default in a schedule of any kind. */
function getDatatype(properties, targets) {
    const datatype =
        listEntries(properties).find(({ value }) => value !== null)?.source.datatype ??
        properties.defaultDatatype ??
        DATATYPE_BY_POINT_TYPE[targets[0]?.type];
    return datatype in DATATYPE_TAGS ? datatype : null;
}

function getTargetRange({ type, states, min, max }) {
    return type === 'multistate' ? { min: 1, max: states?.length ?? max } : { min, max };
}

function isBinary(properties, datatype, target) {
    if (target || datatype !== 'enumerated') {
        return datatype === 'boolean' || target?.type === 'binary';
    }
    const values = [properties.defaultValue, ...listEntries(properties).map(({ value }) => value)];
    return values.every((value) => value === null || value <= 1);
}

/**
 * Determines how a schedule's values are encoded, shown and limited. A Schedule object has no units,
 * state texts or range of its own, so they come from the points that it commands.
 * @param {object} properties One result of readScheduleProperties.
 * @param {object[]} targets Those points.
 * @returns {{datatype: string|null, valueFormat: object}}
 */
export function getValueFormat(properties, targets) {
    const datatype = getDatatype(properties, targets);
    const [target] = targets;
    if (isBinary(properties, datatype, target)) {
        const states = target?.type === 'binary' ? target.states : null;
        return { datatype, valueFormat: { ...BINARY_FORMAT, states } };
    }
    const isMultistate = target?.type === 'multistate';
    const datatypeRange = { min: NON_NEGATIVE_DATATYPES.includes(datatype) ? 0 : null };
    const valueFormat = {
        type: isMultistate ? 'multistate' : 'analog',
        units: target?.units ?? null,
        states: target?.states ?? null,
        ...intersectRanges([datatypeRange, ...targets.map(getTargetRange)]),
        isInteger: isMultistate || !FLOAT_DATATYPES.includes(datatype),
    };
    return { datatype, valueFormat };
}
