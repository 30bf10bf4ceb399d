import { getUnitSymbol } from '../constants/engineeringUnits.js';
import { countDecimals, formatDecimal, roundToDecimals, shortenFloat32 } from './numbers.js';
import { getTemperatureConversion, isTemperatureUnit } from './temperature.js';

export const NO_READING_TEXT = 'No reading';

const DEFAULT_BINARY_STATES = ['Off', 'On'];
const TEMPERATURE_DECIMAL_COUNT = 1;
const MAX_OPTION_COUNT = 256;
const MAX_SETTING_DIGIT_COUNT = 5;
const WHOLE_NUMBER_UNITS = new Set([
    'percent',
    'percent-relative-humidity',
    'parts-per-million',
    'cubic-feet-per-minute',
    'revolutions-per-minute',
]);

/** Returns the decimals of a reading at a glance. A small value never rounds to a plain 0. */
function getDecimalCount(units, value) {
    const magnitude = Math.abs(value);
    if (isTemperatureUnit(units)) {
        return TEMPERATURE_DECIMAL_COUNT;
    }
    if (WHOLE_NUMBER_UNITS.has(units)) {
        return magnitude > 0 && magnitude < 1 ? 1 : 0;
    }
    if (magnitude >= 100 || (Number.isInteger(value) && !getUnitSymbol(units))) {
        return 0;
    }
    if (magnitude > 0 && magnitude < 0.1) {
        return 3;
    }
    return magnitude < 10 ? 2 : 1;
}

function hasFewDigits(value) {
    return Number(value.toPrecision(MAX_SETTING_DIGIT_COUNT)) === shortenFloat32(value);
}

/** Returns the text of a binary (0 or 1) or multi-state (1..N) value. */
export function getStateText({ type, states }, value) {
    if (type === 'binary') {
        return states?.[value] || (DEFAULT_BINARY_STATES[value] ?? `State ${value}`);
    }
    return states?.[value - 1] || `State ${value}`;
}

/** Returns the `{ value, label }` options of a binary or multi-state point: none above 256. */
export function listStateOptions(point) {
    const reportedCount = point.max ?? point.states?.length ?? 0;
    const stateCount = reportedCount <= MAX_OPTION_COUNT ? reportedCount : 0;
    const values =
        point.type === 'binary'
            ? [0, 1]
            : Array.from({ length: stateCount }, (_, index) => index + 1);
    return values.map((value) => ({ value, label: getStateText(point, value) }));
}

/**
 * Creates the display rules of one point. Arguments are in the controller's units, except that of
 * `toController`.
 * @param {{type: string, units: ?string, states: ?string[]}} point
 * @param {{tempUnits?: 'controller'|'fahrenheit'|'celsius', isDifference?: boolean}} [options]
 * @returns {{
 *     unitSymbol: string,
 *     isConverted: boolean,
 *     toDisplay: (value: number) => number,
 *     toController: (displayValue: number) => number,
 *     formatReading: (value: ?number) => string,
 *     formatValue: (value: ?number) => string,
 *     formatSettingReading: (value: ?number) => string,
 *     formatSetting: (value: ?number) => string,
 *     formatExactReading: (value: ?number) => string,
 *     formatExactValue: (value: ?number) => string,
 * }} A reading is the number or state text alone; a value has the unit too. The exact forms keep
 *     every digit of an unconverted value, for what is written. A setting is exact when a person
 *     could have typed it (72.25), and a reading when a control loop computed it (64.38291).
 */
export function createValueFormat(point, { tempUnits = 'controller', isDifference = false } = {}) {
    const isAnalog = point.type === 'analog';
    const conversion = isAnalog
        ? getTemperatureConversion(point.units, { tempUnits, isDifference })
        : null;
    const displayUnits = conversion?.displayUnits ?? point.units;
    const unitSymbol = isAnalog ? getUnitSymbol(displayUnits) : '';

    function toDisplay(value) {
        return conversion ? conversion.toDisplay(value) : value;
    }

    function toController(displayValue) {
        return conversion
            ? roundToDecimals(conversion.toController(displayValue), TEMPERATURE_DECIMAL_COUNT)
            : displayValue;
    }

    function formatReading(value) {
        if (!Number.isFinite(value)) {
            return NO_READING_TEXT;
        }
        if (!isAnalog) {
            return getStateText(point, value);
        }
        const displayValue = toDisplay(value);
        return formatDecimal(displayValue, getDecimalCount(displayUnits, displayValue));
    }

    function formatExactReading(value) {
        if (!isAnalog || conversion || !Number.isFinite(value)) {
            return formatReading(value);
        }
        const shortValue = shortenFloat32(value);
        const minDecimalCount = isTemperatureUnit(displayUnits) ? TEMPERATURE_DECIMAL_COUNT : 0;
        return formatDecimal(shortValue, Math.max(minDecimalCount, countDecimals(shortValue)));
    }

    function formatSettingReading(value) {
        const isComputed = isAnalog && Number.isFinite(value) && !hasFewDigits(value);
        return isComputed ? formatReading(value) : formatExactReading(value);
    }

    function appendUnit(reading) {
        return unitSymbol && reading !== NO_READING_TEXT ? `${reading} ${unitSymbol}` : reading;
    }

    return {
        unitSymbol,
        isConverted: conversion !== null,
        toDisplay,
        toController,
        formatReading,
        formatValue: (value) => appendUnit(formatReading(value)),
        formatSettingReading,
        formatSetting: (value) => appendUnit(formatSettingReading(value)),
        formatExactReading,
        formatExactValue: (value) => appendUnit(formatExactReading(value)),
    };
}
