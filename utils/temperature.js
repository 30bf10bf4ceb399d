const FAHRENHEIT_PER_KELVIN = 9 / 5;

/** `offset` is the reading at 0 °C; `scale` is the size of 1 K in the unit. */
const TEMPERATURE_UNITS = new Map([
    ['degrees-celsius', { system: 'celsius', scale: 1, offset: 0 }],
    ['degrees-fahrenheit', { system: 'fahrenheit', scale: FAHRENHEIT_PER_KELVIN, offset: 32 }],
    ['degrees-kelvin', { system: 'kelvin', scale: 1, offset: 273.15 }],
    ['delta-degrees-kelvin', { system: 'celsius', scale: 1, isDelta: true }],
    [
        'delta-degrees-fahrenheit',
        { system: 'fahrenheit', scale: FAHRENHEIT_PER_KELVIN, isDelta: true },
    ],
]);

export function isTemperatureUnit(units) {
    return TEMPERATURE_UNITS.has(units);
}

/**
 * @param {?string} units The controller's unit name.
 * @param {{tempUnits: 'controller'|'fahrenheit'|'celsius', isDifference: boolean}} options
 * @returns {?{displayUnits: string, toDisplay: Function, toController: Function}} null when the
 *     value is shown as it is. The functions do not round.
 */
export function getTemperatureConversion(units, { tempUnits, isDifference }) {
    const source = TEMPERATURE_UNITS.get(units);
    if (source === undefined || tempUnits === 'controller' || source.system === tempUnits) {
        return null;
    }
    const [displayUnits, target] = [...TEMPERATURE_UNITS].find(
        ([, unit]) => unit.system === tempUnits && unit.isDelta === source.isDelta,
    );
    const hasOffset = !source.isDelta && !isDifference;
    const sourceOffset = hasOffset ? source.offset : 0;
    const targetOffset = hasOffset ? target.offset : 0;
    return {
        displayUnits,
        toDisplay: (value) => ((value - sourceOffset) / source.scale) * target.scale + targetOffset,
        toController: (value) =>
            ((value - targetOffset) / target.scale) * source.scale + sourceOffset,
    };
}
