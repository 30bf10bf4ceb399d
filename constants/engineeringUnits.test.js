import { getUnitName, getUnitNumber, getUnitSymbol } from './engineeringUnits.js';

test.each([
    [58, 'inches-of-water', 'in w.c.'],
    [64, 'degrees-fahrenheit', '°F'],
    [95, 'no-units', ''],
    [254, 'million-standard-cubic-feet-per-minute', 'MMscfm'],
    [256, 'unit 256', 'unit 256'],
])('unit %i is named "%s" and shown as "%s"', (unitNumber, name, symbol) => {
    expect(getUnitName(unitNumber)).toBe(name);
    expect(getUnitNumber(name)).toBe(unitNumber);
    expect(getUnitSymbol(name)).toBe(symbol);
});

test('shows no symbol for a point without units', () => {
    expect(getUnitSymbol(null)).toBe('');
});
