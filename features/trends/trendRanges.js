import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

/** The chart's ranges. `value` is the duration in ms. */
export const RANGE_OPTIONS = [
    { value: millisecondsInHour, label: '1 h' },
    { value: millisecondsInDay, label: '24 h' },
    { value: millisecondsInWeek, label: '7 days' },
];

export const DEFAULT_DURATION_MS = millisecondsInDay;

/** How often an open chart or list reads new records. */
export const UPDATE_INTERVAL_MS = 60_000;

export function createRange(endWallClockMs, durationMs) {
    return { startWallClockMs: endWallClockMs - durationMs, endWallClockMs };
}
