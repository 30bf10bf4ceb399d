import { colors } from '../../constants/theme.js';

const STATE_COLORS = [
    colors.accentText,
    colors.normal,
    colors.information,
    colors.warning,
    colors.cooling,
    colors.heating,
];
const LOW_TO_HIGH_COLORS = [
    colors.cooling,
    colors.information,
    colors.accentText,
    colors.warning,
    colors.heating,
];

/** Returns the distinct values of some `{ entries }` objects, in increasing order, without null. */
export function listValues(entryHolders) {
    const values = entryHolders.flatMap(({ entries }) => entries.map(({ value }) => value));
    return [...new Set(values)]
        .filter((value) => value !== null)
        .sort((first, second) => first - second);
}

/**
 * Returns `getColor(value)` for a schedule. It gives null for the inactive value (off, or the
 * default), which is drawn as an empty track so that the active periods stand out.
 */
export function createColorScale({ weekly, exceptions, defaultValue, valueFormat }) {
    const inactiveValue = valueFormat.type === 'binary' ? 0 : defaultValue;
    const activeValues = listValues([...(weekly ?? []), ...(exceptions ?? [])]).filter(
        (value) => value !== inactiveValue,
    );
    return function getColor(value) {
        if (value === null || value === inactiveValue) {
            return null;
        }
        if (valueFormat.type === 'binary') {
            return colors.normal;
        }
        if (valueFormat.type === 'multistate') {
            return STATE_COLORS.at((value - 1) % STATE_COLORS.length);
        }
        const rank = Math.max(0, activeValues.indexOf(value));
        const spread = Math.min(
            2,
            (LOW_TO_HIGH_COLORS.length - 1) / Math.max(1, activeValues.length - 1),
        );
        return LOW_TO_HIGH_COLORS[Math.round(rank * spread)];
    };
}
