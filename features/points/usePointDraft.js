import { useState } from 'react';

import { getWritableRange } from '../../services/session/commandRules.js';
import { createValueEntry } from '../../utils/valueEntry.js';
import { listStateOptions } from '../../utils/valueFormat.js';

/**
 * The new value that the user is choosing. It starts at `initialValue`, and later readings never
 * change it. `value` is in the controller's units, and undefined while the input is not valid.
 */
export function usePointDraft({ point, settings, format, initialValue }) {
    const isAnalog = point.type === 'analog';
    const options = listStateOptions(point);
    const isTyped = isAnalog || options.length === 0;
    const [input, setInput] = useState(() => {
        if (!isTyped) {
            return initialValue;
        }
        if (initialValue === null) {
            return '';
        }
        return isAnalog ? format.formatSettingReading(initialValue) : String(initialValue);
    });

    if (!isTyped) {
        const value = options.find((option) => option.value === input)?.value;
        return { options, input, setInput, value };
    }
    // A multi-state point without a list of options takes a state number.
    const range = getWritableRange(point, settings);
    const entry = createValueEntry({ units: point.units, ...range }, format);
    return { entry, input, setInput, value: entry.parseText(input).value };
}
