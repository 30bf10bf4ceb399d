/**
 * A controller's date and time have no time zone. Plenum holds them as `Date.UTC(...fields)`,
 * named `...WallClockMs`, so that the phone's zone and daylight-saving rules never shift them.
 */

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** BACnet counts fractions of a second, and log intervals, in hundredths. */
export const MS_PER_HUNDREDTH = 10;
const SUNDAY = 7;

/**
 * @param {{year: ?number, month: ?number, day: ?number}} date Month 1-12; null is a wildcard.
 * @param {{hour: ?number, minute: ?number, second: ?number, hundredths: ?number}} [time]
 *     Midnight when omitted. Unspecified seconds and hundredths count as 0.
 * @returns {?number} null unless the fields name one real instant.
 */
export function toWallClockMs(date, time = { hour: 0, minute: 0 }) {
    const { year, month, day } = date;
    const { hour, minute } = time;
    const second = time.second ?? 0;
    const hundredths = time.hundredths ?? 0;
    if (year === null || month === null || day === null || hour === null || minute === null) {
        return null;
    }
    if (month < 1 || month > 12 || day < 1 || hour > 23 || minute > 59) {
        return null;
    }
    if (second > 59 || hundredths > 99) {
        return null;
    }
    const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
    const isDayInMonth = day <= 28 || wallClockMs < Date.UTC(year, month, 1);
    return isDayInMonth ? wallClockMs + hundredths * MS_PER_HUNDREDTH : null;
}

/**
 * @returns {{date: {year, month, day, weekday}, time: {hour, minute, second, hundredths}}}
 *     `weekday` is 1 for Monday to 7 for Sunday.
 */
export function splitWallClockMs(wallClockMs) {
    const instant = new Date(wallClockMs);
    return {
        date: {
            year: instant.getUTCFullYear(),
            month: instant.getUTCMonth() + 1,
            day: instant.getUTCDate(),
            weekday: instant.getUTCDay() || SUNDAY,
        },
        time: {
            hour: instant.getUTCHours(),
            minute: instant.getUTCMinutes(),
            second: instant.getUTCSeconds(),
            hundredths: Math.floor(instant.getUTCMilliseconds() / MS_PER_HUNDREDTH),
        },
    };
}

/** Returns the midnight at which the day of `wallClockMs` starts. */
export function getDayStartMs(wallClockMs) {
    return Math.floor(wallClockMs / millisecondsInDay) * millisecondsInDay;
}

/** Returns the number of midnights between two wall-clock times, which is 0 on the same day. */
export function countDaysBetween(earlierWallClockMs, laterWallClockMs) {
    return (
        (getDayStartMs(laterWallClockMs) - getDayStartMs(earlierWallClockMs)) / millisecondsInDay
    );
}

/** Returns how far the phone's own clock is ahead of UTC at `epochMs`. */
export function getPhoneOffsetMs(epochMs = Date.now()) {
    return -new Date(epochMs).getTimezoneOffset() * millisecondsInMinute;
}

/** Returns what the phone's own clock shows at `epochMs`, as a wall-clock time. */
export function getPhoneWallClockMs(epochMs) {
    return epochMs + getPhoneOffsetMs(epochMs);
}

/** Returns 'YYYY-MM-DD' for a wall-clock time. */
export function toIsoDate(wallClockMs) {
    return new Date(wallClockMs).toISOString().slice(0, 10);
}

/** Returns the wall-clock time of midnight on a 'YYYY-MM-DD' date. */
export function parseIsoDate(isoDate) {
    return Date.parse(`${isoDate}T00:00:00Z`);
}
