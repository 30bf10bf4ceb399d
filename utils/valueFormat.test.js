import { createValueFormat, listStateOptions } from './valueFormat.js';

const FAHRENHEIT_POINT = { type: 'analog', units: 'degrees-fahrenheit' };
const IN_CELSIUS = { tempUnits: 'celsius' };

test.each([
    ['degrees-fahrenheit', 68, IN_CELSIUS, '20.0 °C'],
    ['degrees-celsius', -40, { tempUnits: 'fahrenheit' }, '-40.0 °F'],
    ['degrees-kelvin', 293.15, IN_CELSIUS, '20.0 °C'],
    ['delta-degrees-fahrenheit', 9, IN_CELSIUS, '5.0 ΔK'],
    ['degrees-fahrenheit', 1.8, { ...IN_CELSIUS, isDifference: true }, '1.0 °C'],
    ['degrees-fahrenheit', 68, {}, '68.0 °F'],
    ['percent', 64.4, IN_CELSIUS, '64 %'],
    ['inches-of-water', 0.045, {}, '0.045 in w.c.'],
    ['unit 256', 12.34, {}, '12.3 unit 256'],
    ['percent', null, {}, 'No reading'],
])('shows %s %d with %j as %j', (units, value, options, expected) => {
    expect(createValueFormat({ type: 'analog', units }, options).formatValue(value)).toBe(expected);
});

test('an exact value keeps the digits that a reading rounds away', () => {
    expect(createValueFormat(FAHRENHEIT_POINT).formatExactValue(Math.fround(72.25))).toBe(
        '72.25 °F',
    );
});

test('an entered temperature converts to the controller’s units, rounded to 0.1', () => {
    expect(createValueFormat(FAHRENHEIT_POINT, IN_CELSIUS).toController(22.1)).toBe(71.8);
});

test('an entered difference converts without the offset', () => {
    const format = createValueFormat(FAHRENHEIT_POINT, { ...IN_CELSIUS, isDifference: true });
    expect(format.toController(2)).toBe(3.6);
});

test.each([
    [{ type: 'multistate', states: ['Heat', 'Cool'] }, 1, 'Heat'],
    [{ type: 'multistate', states: ['Heat', 'Cool'] }, 3, 'State 3'],
    [{ type: 'binary', states: ['Stopped', 'Running'] }, 0, 'Stopped'],
    [{ type: 'binary', states: null }, 1, 'On'],
])('shows the state of %j at %d as %j', (point, value, expected) => {
    expect(createValueFormat(point).formatValue(value)).toBe(expected);
});

test.each([
    [72.25, '72.25 °F'],
    [64.38291, '64.4 °F'],
])('the setting %d shows as %j', (value, expected) => {
    expect(createValueFormat(FAHRENHEIT_POINT).formatSetting(Math.fround(value))).toBe(expected);
});

test('offers every state of a point that has fewer texts than states', () => {
    const options = listStateOptions({ type: 'multistate', max: 3, states: ['Heat', 'Cool'] });

    expect(options.map(({ label }) => label)).toEqual(['Heat', 'Cool', 'State 3']);
});
