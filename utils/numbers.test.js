import { formatDecimal, parseDecimal, shortenFloat32 } from './numbers.js';

describe('parseDecimal', () => {
    test.each([
        ['72', 72],
        [' 72.5 ', 72.5],
        ['72,5', 72.5],
        [',5', 0.5],
        ['72.', 72],
        ['+5', 5],
        ['−4,5', -4.5],
        ['- 4', -4],
        ['1 250', 1250],
        ['0,125', 0.125],
        ['７２', 72],
    ])('reads %j as %d', (text, expected) => {
        expect(parseDecimal(text)).toEqual({ value: expected });
    });

    test.each(['', '-', '.', 'abc', '7 2', '1e3', '0x10', '1.2.3', '1,250.5', 'Infinity'])(
        'rejects %j',
        (text) => {
            expect(parseDecimal(text).error).toMatch(/^Enter a number/);
        },
    );

    test.each([
        ['1,250', '.', '“1,250” can be read two ways. Type 1250 or 1.250.'],
        ['1.250', ',', '“1.250” can be read two ways. Type 1250 or 1,250.'],
    ])('reports %j as ambiguous where the decimal separator is %j', (text, separator, error) => {
        expect(parseDecimal(text, separator)).toEqual({ error });
    });

    test('reads three decimals after the locale’s own separator', () => {
        expect(parseDecimal('1,250', ',')).toEqual({ value: 1.25 });
    });
});

test('formatDecimal never prints a negative zero', () => {
    expect(Number(formatDecimal(-0.04, 1).replace(',', '.'))).toBe(0);
});

test('shortenFloat32 removes the digits that float32 adds', () => {
    expect(shortenFloat32(Math.fround(72.3))).toBe(72.3);
});
