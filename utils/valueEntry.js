import {
    countDecimals,
    formatDecimal,
    parseDecimal,
    roundToDecimals,
    shortenFloat32,
} from './numbers.js';
import { isTemperatureUnit } from './temperature.js';

const MAX_FLOAT32 = 3.4e38;
const TEMPERATURE_STEP = 0.5;
// Absorbs the binary error of a quotient, so that 0.3 / 0.1 counts as 3 steps.
const QUOTIENT_DECIMAL_COUNT = 6;

function roundLimit(limit, format, roundTenths) {
    if (limit === null || limit === undefined) {
        return null;
    }
    if (!format.isConverted) {
        return shortenFloat32(limit);
    }
    const tenths = roundToDecimals(
        format.toDisplay(shortenFloat32(limit)) * 10,
        QUOTIENT_DECIMAL_COUNT,
    );
    return roundTenths(tenths) / 10;
}

function getStep(units, min, max) {
    if (isTemperatureUnit(units)) {
        return TEMPERATURE_STEP;
    }
    if (min === null || max === null || max <= min) {
        return units === 'inches-of-water' ? 0.05 : 1;
    }
    // The power of ten that gives 20 to 200 steps.
    return Number(`1e${Math.floor(Math.log10((max - min) / 20))}`);
}

/**
 * Creates the rules for entering an analog value in display units.
 * @param {{units: ?string, min: ?number, max: ?number}} point Limits in the controller's units.
 * @param {object} format The point's ValueFormat.
 * @returns {{
 *     min: ?number,
 *     max: ?number,
 *     step: number,
 *     rangeText: ?string,
 *     formatLimit: (displayValue: number) => string,
 *     formatText: (displayValue: number) => string,
 *     clampText: (text: string) => number,
 *     getSteppedText: (text: string, direction: -1|1) => string,
 *     parseText: (text: string) => {value: number, displayValue: number} | {error: string},
 * }} Converted limits are rounded inward. `value` is in the controller's units.
 */
export function createValueEntry(point, format) {
    const min = roundLimit(point.min, format, Math.ceil);
    const max = roundLimit(point.max, format, Math.floor);
    const step = getStep(point.units, min, max);
    const unitSuffix = format.unitSymbol ? ` ${format.unitSymbol}` : '';

    function formatLimit(displayValue) {
        return `${formatDecimal(displayValue, countDecimals(displayValue))}${unitSuffix}`;
    }

    function describeRange() {
        if (min !== null && max !== null) {
            return `from ${formatDecimal(min, countDecimals(min))} to ${formatLimit(max)}`;
        }
        if (min !== null) {
            return `of at least ${formatLimit(min)}`;
        }
        return max === null ? null : `of at most ${formatLimit(max)}`;
    }

    function clampToRange(displayValue) {
        return Math.min(max ?? Infinity, Math.max(min ?? -Infinity, displayValue));
    }

    function formatText(displayValue) {
        const value = clampToRange(roundToDecimals(displayValue, countDecimals(step)));
        return formatDecimal(value, Math.max(countDecimals(step), countDecimals(value)));
    }

    function clampText(text) {
        return clampToRange(parseDecimal(text).value ?? 0);
    }

    function getSteppedText(text, direction) {
        const stepCount = roundToDecimals(
            (parseDecimal(text).value ?? 0) / step,
            QUOTIENT_DECIMAL_COUNT,
        );
        const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
        return formatText(nextStepCount * step);
    }

    function parseText(text) {
        const { value: displayValue, error } = parseDecimal(text);
        if (error) {
            return { error };
        }
        if (Math.abs(displayValue) > MAX_FLOAT32) {
            return { error: 'That number is too large.' };
        }
        if (clampToRange(displayValue) !== displayValue) {
            return { error: `Enter a value ${describeRange()}.` };
        }
        // Rounding to 0.1 in the controller's units can step over a limit that has more decimals.
        const value = Math.min(
            point.max ?? Infinity,
            Math.max(point.min ?? -Infinity, format.toController(displayValue)),
        );
        return { value, displayValue };
    }

    return {
        min,
        max,
        step,
        rangeText: describeRange(),
        formatLimit,
        formatText,
        clampText,
        getSteppedText,
        parseText,
    };
}
