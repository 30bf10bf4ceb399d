import {
    millisecondsInDay,
    millisecondsInHour,
    millisecondsInMinute,
    millisecondsInSecond,
} from 'date-fns/constants';

import { countDaysBetween, getPhoneWallClockMs } from './wallClock.js';

// Every function takes wall-clock times. Convert a phone time with getPhoneWallClockMs first.
const MAX_DURATION_IN_HOURS_MS = 2 * millisecondsInDay;
const formatters = new Map();

/** Formats a wall-clock time in the phone's locale, with Intl.DateTimeFormat `options`. */
export function formatWallClock(wallClockMs, options) {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) {
        formatters.set(key, new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
    }
    return formatters.get(key).format(wallClockMs);
}

/** "9:37 AM" */
export function formatTimeOfDay(wallClockMs) {
    return formatWallClock(wallClockMs, { hour: 'numeric', minute: '2-digit' });
}

/** "Jan 6", with the year when it is not that of `nowWallClockMs`. */
export function formatDate(wallClockMs, nowWallClockMs) {
    const isSameYear =
        new Date(wallClockMs).getUTCFullYear() === new Date(nowWallClockMs).getUTCFullYear();
    return formatWallClock(wallClockMs, {
        year: isSameYear ? undefined : 'numeric',
        month: 'short',
        day: 'numeric',
    });
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(wallClockMs, nowWallClockMs) {
    const dayNames = { [-1]: 'Tomorrow', 0: 'Today', 1: 'Yesterday' };
    return (
        dayNames[countDaysBetween(wallClockMs, nowWallClockMs)] ??
        formatDate(wallClockMs, nowWallClockMs)
    );
}

/** "Yesterday 8:40 PM" */
export function formatDayAndTime(wallClockMs, nowWallClockMs) {
    return `${formatDay(wallClockMs, nowWallClockMs)} ${formatTimeOfDay(wallClockMs)}`;
}

/** "22 s", "12 min", "3 h" or "5 days", rounded down. */
export function formatDuration(durationMs) {
    if (durationMs < millisecondsInMinute) {
        return `${Math.floor(Math.max(0, durationMs) / millisecondsInSecond)} s`;
    }
    if (durationMs < millisecondsInHour) {
        return `${Math.floor(durationMs / millisecondsInMinute)} min`;
    }
    if (durationMs < MAX_DURATION_IN_HOURS_MS) {
        return `${Math.floor(durationMs / millisecondsInHour)} h`;
    }
    return `${Math.floor(durationMs / millisecondsInDay)} days`;
}

/** "47 min", "1 h 30 min" or "5 days": as formatDuration, but to the nearest minute below 2 days. */
export function formatClockDrift(driftMs) {
    const durationMs = Math.round(Math.abs(driftMs) / millisecondsInMinute) * millisecondsInMinute;
    const minutesMs = durationMs % millisecondsInHour;
    const isInHours = durationMs > millisecondsInHour && durationMs < MAX_DURATION_IN_HOURS_MS;
    return isInHours && minutesMs > 0
        ? `${formatDuration(durationMs)} ${formatDuration(minutesMs)}`
        : formatDuration(durationMs);
}

/** "just now", "12 min ago", "yesterday" or "Jan 6". Both arguments are epoch times. */
export function formatPastTime(epochMs, nowEpochMs) {
    const wallClockMs = getPhoneWallClockMs(epochMs);
    const nowWallClockMs = getPhoneWallClockMs(nowEpochMs);
    const ageMs = nowEpochMs - epochMs;
    const dayCount = countDaysBetween(wallClockMs, nowWallClockMs);
    if (ageMs < millisecondsInMinute) {
        return 'just now';
    }
    if (ageMs < millisecondsInHour || dayCount === 0) {
        return `${formatDuration(ageMs)} ago`;
    }
    return dayCount === 1 ? 'yesterday' : formatDate(wallClockMs, nowWallClockMs);
}
