import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** The typed state of the time picker: `{ hourText, minuteText, meridiem: 'AM'|'PM'|null }`. */

export const TIME_STEP_MINUTES = 15;
export const LAST_STEP_MINUTES = minutesInDay - TIME_STEP_MINUTES;

function padNumber(number) {
    return String(number).padStart(2, '0');
}

function parseField(text, maximum) {
    const digits = text.normalize('NFKC').trim();
    return /^\d{1,2}$/.test(digits) && Number(digits) <= maximum ? Number(digits) : null;
}

/** Returns 'HH:mm' for a count of minutes from midnight. */
export function toEntryTime(minutes) {
    return `${padNumber(Math.floor(minutes / minutesInHour))}:${padNumber(minutes % minutesInHour)}`;
}

/** Returns the fields that show an entry's time. `meridiem` is null on a 24-hour clock. */
export function toTimeFields(time, uses12HourClock) {
    const [hourText, minuteText] = time.split(':');
    if (!uses12HourClock) {
        return { hourText, minuteText, meridiem: null };
    }
    const hour = Number(hourText);
    return { hourText: String(hour % 12 || 12), minuteText, meridiem: hour < 12 ? 'AM' : 'PM' };
}

/** Returns the fields after typing an hour. One that only a 24-hour clock has sets the meridiem. */
export function setHourText(fields, hourText) {
    const hour = parseField(hourText, 23);
    if (fields.meridiem === null || hour === null || (hour >= 1 && hour <= 12)) {
        return { ...fields, hourText };
    }
    // A lone 0 may be the start of "07", which says nothing about the meridiem.
    const meridiem = hour > 12 ? 'PM' : 'AM';
    return { ...fields, hourText, meridiem: hourText.trim() === '0' ? fields.meridiem : meridiem };
}

/** @returns {{minutes: number} | {error: string}} `minutes` counts from midnight. */
export function parseTimeFields({ hourText, minuteText, meridiem }) {
    const hour = parseField(hourText, 23);
    const minute = parseField(minuteText, 59);
    const contradictsMeridiem =
        (hour > 12 && meridiem === 'AM') || (hour === 0 && meridiem === 'PM');
    if (hour === null || contradictsMeridiem) {
        return { error: `Enter an hour from ${meridiem ? '1 to 12' : '0 to 23'}.` };
    }
    if (minute === null) {
        return { error: 'Enter minutes from 00 to 59.' };
    }
    const hourOfDay = meridiem === null ? hour : (hour % 12) + (meridiem === 'PM' ? 12 : 0);
    return { minutes: hourOfDay * minutesInHour + minute };
}

/** Moves to the next quarter of an hour in `direction` (-1 or 1), within the day. */
export function stepMinutes(minutes, direction) {
    const round = direction > 0 ? Math.floor : Math.ceil;
    const stepped = (round(minutes / TIME_STEP_MINUTES) + direction) * TIME_STEP_MINUTES;
    return Math.min(LAST_STEP_MINUTES, Math.max(0, stepped));
}
