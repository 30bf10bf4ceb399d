import {
    DAYS_PER_WEEK,
    NEW_EXCEPTION_PRIORITY,
} from '../../../services/controller/schedules/scheduleModel.js';

/** Builders of the schedule model, for sample data and tests. */

export const UNBOUNDED_PERIOD = Object.freeze({ start: null, end: null });

/** Turns `{ '08:00': 1, '17:00': 0 }` into entries, in the order given. */
export function buildEntries(valuesByTime = {}) {
    return Object.entries(valuesByTime).map(([time, value]) => ({ time, value }));
}

/** Builds a week from one `valuesByTime` a day, Monday first. Days that are left out are empty. */
export function buildWeek(...days) {
    return Array.from({ length: DAYS_PER_WEEK }, (_, day) => ({
        day,
        entries: buildEntries(days[day]),
    }));
}

/** Builds a week in which Monday to Friday are the same. */
export function buildWorkWeek(weekday, saturday, sunday) {
    return buildWeek(...Array(5).fill(weekday), saturday, sunday);
}

/** Builds an exception. `period` is one 'YYYY-MM-DD' date, or the fields of a Period. */
export function buildException(period, valuesByTime, priority = NEW_EXCEPTION_PRIORITY) {
    const fields = typeof period === 'string' ? { start: period, end: period } : period;
    return { ...UNBOUNDED_PERIOD, ...fields, entries: buildEntries(valuesByTime), priority };
}

/** Builds an analog schedule with a range of 55 to 85 and a default of 60. */
export function buildSchedule(fields = {}) {
    return {
        weekly: buildWeek(),
        exceptions: [],
        defaultValue: 60,
        effectivePeriod: UNBOUNDED_PERIOD,
        calendars: {},
        targetRefs: [],
        datatype: 'real',
        valueFormat: { type: 'analog', units: null, states: null, min: 55, max: 85 },
        ...fields,
    };
}

/** Builds `count` all-day exceptions, on 1 January of 2030 and the years after it. */
export function buildYearlyExceptions(count) {
    return Array.from({ length: count }, (_, index) =>
        buildException(`${2030 + index}-01-01`, { '00:00': 60 }),
    );
}

/** Builds the `valuesByTime` of `count` entries, one an hour from midnight. */
export function buildHourlyValues(count, value) {
    const times = Array.from({ length: count }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
    return Object.fromEntries(times.map((time) => [time, value]));
}
