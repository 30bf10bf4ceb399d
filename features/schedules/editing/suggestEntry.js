import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { parseEntryTime } from '../../../services/controller/schedules/scheduleModel.js';
import { LAST_STEP_MINUTES, toEntryTime } from './timeFields.js';

const FIRST_ENTRY_MINUTES = 8 * minutesInHour;

/** Returns the first number among `candidates`, or else the lowest allowed value. */
export function suggestValue(valueFormat, ...candidates) {
    return candidates.find(Number.isFinite) ?? valueFormat.min ?? Math.min(0, valueFormat.max ?? 0);
}

/** Returns the starting point of a new last entry: an hour later, and switched if it is binary. */
export function suggestEntry(entries, { valueFormat, defaultValue }) {
    const lastEntry = entries.at(-1);
    const lastMinutes = lastEntry
        ? Math.floor(parseEntryTime(lastEntry.time) / millisecondsInMinute)
        : 0;
    const minutes = lastMinutes === 0 ? FIRST_ENTRY_MINUTES : lastMinutes + minutesInHour;
    const lastValue = suggestValue(valueFormat, lastEntry?.value, defaultValue);
    return {
        time: toEntryTime(Math.min(LAST_STEP_MINUTES, minutes)),
        value: valueFormat.type === 'binary' ? Number(!lastValue) : lastValue,
    };
}
