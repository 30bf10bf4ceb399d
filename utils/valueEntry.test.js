import fc from 'fast-check';

import { createValueEntry } from './valueEntry.js';
import { createValueFormat } from './valueFormat.js';

const SETPOINT = { type: 'analog', units: 'degrees-fahrenheit', min: 55, max: 85 };

function createEntry(point, options) {
    return createValueEntry(point, createValueFormat(point, options));
}

test('a value outside the range gets a message with the range', () => {
    expect(createEntry(SETPOINT).parseText('90')).toEqual({
        error: 'Enter a value from 55 to 85 °F.',
    });
});

test('converted limits are rounded inward', () => {
    expect(createEntry(SETPOINT, { tempUnits: 'celsius' })).toMatchObject({ min: 12.8, max: 29.4 });
});

test('a float32 limit accepts the decimal that it stands for', () => {
    const entry = createEntry({ ...SETPOINT, min: Math.fround(0.1), max: Math.fround(0.7) });
    expect(Math.fround(entry.parseText('0.7').value)).toBe(Math.fround(0.7));
});

test('an unknown range accepts any value', () => {
    expect(createEntry({ ...SETPOINT, min: null, max: null }).parseText('-1200').value).toBe(-1200);
});

test.each([
    ['72.0', 1, '72.5'],
    ['72.3', 1, '72.5'],
    ['72.3', -1, '72.0'],
    ['85', 1, '85.0'],
    ['900', -1, '85.0'],
])('a step from %s by %d gives %s', (text, direction, expected) => {
    expect(createEntry(SETPOINT).getSteppedText(text, direction)).toBe(expected);
});

test('an accepted converted entry is always within the controller’s range', () => {
    const limitArbitrary = fc.float({ min: -50, max: 250, noNaN: true });
    fc.assert(
        fc.property(limitArbitrary, fc.integer({ min: 1, max: 60 }), (min, width) => {
            const point = { ...SETPOINT, min, max: min + width };
            const entry = createEntry(point, { tempUnits: 'celsius' });
            for (const limit of [entry.min, entry.max]) {
                const { value } = entry.parseText(String(limit));
                expect(value).toBeGreaterThanOrEqual(point.min);
                expect(value).toBeLessThanOrEqual(point.max);
            }
        }),
        { seed: 1 },
    );
});
