import { useMemo } from 'react';

import { usePointSettings } from '../../../hooks/usePointSettings.js';
import { useValueFormat } from '../../../hooks/useValueFormat.js';
import { getWritableRange } from '../../../services/session/commandRules.js';
import { createValueFormat } from '../../../utils/valueFormat.js';
import { createColorScale } from '../valueColors.js';

/** What a schedule outputs when neither an entry nor its default has a value. */
const NO_VALUE_TEXT = 'Released';

/**
 * Returns how a schedule's values are shown and entered.
 * @returns {{
 *     point: object,
 *     format: object,
 *     formatValue: (value: *) => string,
 *     formatControllerValue: (value: number) => string,
 *     getColor: (value: *) => ?string,
 * }} `point` is the value format with the range narrowed by the view; `format` is its ValueFormat.
 */
export function useScheduleDisplay(schedule) {
    const [ref] = schedule.targetRefs;
    const format = useValueFormat({ ref, ...schedule.valueFormat });
    const settings = usePointSettings(ref);
    return useMemo(() => {
        const { valueFormat } = schedule;
        return {
            point: { ...valueFormat, ...getWritableRange(valueFormat, settings) },
            format,
            formatValue: (value) =>
                typeof value === 'number'
                    ? format.formatExactValue(value)
                    : (value ?? NO_VALUE_TEXT),
            formatControllerValue: createValueFormat(valueFormat).formatExactValue,
            getColor: createColorScale(schedule),
        };
    }, [schedule, format, settings]);
}
