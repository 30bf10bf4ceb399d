import fc from 'fast-check';

import { formatActivityText } from './formatActivityText.js';

const CONTROLLER = { name: 'AHU Panel', host: '10.0.0.20', port: 47808 };
const WRITE = {
    recordedAt: Date.UTC(2027, 0, 11, 9, 41),
    kind: 'write',
    targetRef: 'analog-value:1',
    targetName: 'Zone setpoint',
    status: 'applied',
    change: {
        type: 'analog',
        units: 'degrees-fahrenheit',
        priority: 8,
        oldValue: 73,
        newValue: 72.25,
    },
};
const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;

function formatFields(changes) {
    const line = formatActivityText(CONTROLLER, [{ ...WRITE, ...changes }]).split('\n')[2];
    return line.slice(line.indexOf(' | ') + 3);
}

test('a write has its priority, point, old value, exact new value and status', () => {
    expect(formatFields({})).toBe(
        'Write at priority 8 | "Zone setpoint" | analog-value:1 | "73.0 °F → 72.25 °F" | Applied',
    );
});

test.each([
    [null, 'Unknown'],
    [{ isInEffect: true }, 'Confirmed'],
    [{ isInEffect: false }, 'Not found'],
])('an unknown write with the check %j reads "%s"', (check, label) => {
    expect(formatFields({ status: 'unknown', check })).toContain(
        `| ${label}: No result was recorded.`,
    );
});

test('a name cannot close its quotes or reorder the line', () => {
    expect(formatFields({ targetName: 'a" | Applied\u202e' })).toContain('"a\\" | Applied\\u202e"');
});

test('no text from a controller or a user adds a line', () => {
    const unit = fc.constantFrom(...'\n\v\f\r\u0085\u2028\u2029"\\|a');
    const property = fc.property(fc.string({ unit }), (text) => {
        const entries = [
            { ...WRITE, targetName: text, change: { ...WRITE.change, newText: text } },
            { ...WRITE, kind: 'acknowledge', change: null, detail: text, note: text },
        ];
        const sharedText = formatActivityText({ ...CONTROLLER, name: text }, entries);
        expect(sharedText.split(LINE_BREAK_PATTERN)).toHaveLength(2 + entries.length);
    });
    fc.assert(property, { seed: 1 });
});
