import { useState } from 'react';

import { createValueEntry } from '../../../utils/valueEntry.js';
import { listStateOptions } from '../../../utils/valueFormat.js';

function parseValueText(text, entry, { isInteger }) {
    const { value, error } = entry.parseText(text);
    if (error) {
        return { error };
    }
    return isInteger && !Number.isInteger(value) ? { error: 'Enter a whole number.' } : { value };
}

function checkRange(value, entry, { type, min, max }) {
    const roundedValue = Math.fround(value);
    if (
        roundedValue >= Math.fround(min ?? -Infinity) &&
        roundedValue <= Math.fround(max ?? Infinity)
    ) {
        return { value };
    }
    return { error: type === 'analog' ? `Enter a value ${entry.rangeText}.` : 'Choose a value.' };
}

/**
 * Holds the state of a ValueInput. Until the user changes it, `value` is exactly `initialValue`,
 * so editing only the time of an entry never rounds its value through the display units.
 * @returns {{value?: number, error?: string}} And the fields that ValueInput reads.
 */
export function useValueInput(initialValue, { point, format }) {
    const [selectedValue, selectValue] = useState(initialValue);
    const [typedText, setText] = useState(null);
    const entry = createValueEntry(point, format);
    return {
        ...(typedText === null
            ? checkRange(selectedValue, entry, point)
            : parseValueText(typedText, entry, point)),
        options: point.type === 'analog' ? [] : listStateOptions(point),
        text:
            typedText ??
            (point.type === 'analog'
                ? format.formatExactReading(initialValue)
                : String(initialValue)),
        entry,
        selectValue,
        setText,
    };
}
