import {
    EVEN_DAYS,
    EVEN_MONTHS,
    LAST_DAY,
    LAST_WEEK,
    ODD_DAYS,
    ODD_MONTHS,
} from '../../../services/controller/schedules/matchPeriod.js';
import { formatDate, formatWallClock } from '../../../utils/formatTime.js';
import { parseIsoDate, toWallClockMs } from '../../../utils/wallClock.js';

export const DAY_NAMES = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
];
const WEEK_NAMES = [
    'First',
    'Second',
    'Third',
    'Fourth',
    'Fifth',
    'Last',
    'Second-last',
    'Third-last',
    'Fourth-last',
];
const MONTH_GROUPS = { [ODD_MONTHS]: 'odd months', [EVEN_MONTHS]: 'even months' };
const DAY_GROUPS = { [LAST_DAY]: 'Last day', [ODD_DAYS]: 'Odd days', [EVEN_DAYS]: 'Even days' };
const FIELD_MAXIMUMS = {
    month: EVEN_MONTHS,
    day: EVEN_DAYS,
    week: WEEK_NAMES.length,
    dayOfWeek: DAY_NAMES.length,
};
const LEAP_YEAR = 2000;
const MAX_LISTED_CALENDAR_PERIODS = 12;

function describeMonth(month) {
    if (month === null) {
        return 'every month';
    }
    return (
        MONTH_GROUPS[month] ?? formatWallClock(Date.UTC(LEAP_YEAR, month - 1), { month: 'long' })
    );
}

/** "December 25", or null when the fields are not one day of the year. */
function describeDayOfYear({ month, day }) {
    const wallClockMs = toWallClockMs({ year: LEAP_YEAR, month, day });
    return wallClockMs === null
        ? null
        : formatWallClock(wallClockMs, { month: 'long', day: 'numeric' });
}

function describeDatePattern({ year = null, month, day = null, dayOfWeek }) {
    const dayName = dayOfWeek === null ? null : DAY_NAMES[dayOfWeek - 1];
    const yearText = year === null ? '' : ` in ${year}`;
    if (day === null) {
        const monthText = month === null ? '' : ` of ${describeMonth(month)}`;
        return `Every ${dayName ?? 'day'}${monthText}${yearText}`;
    }
    const dayOfYear = describeDayOfYear({ month, day });
    const dayText = dayOfYear
        ? `${year === null ? 'Every ' : ''}${dayOfYear}`
        : `${DAY_GROUPS[day] ?? `Day ${day}`} of ${describeMonth(month)}`;
    return `${dayText}${yearText}${dayName ? `, if it is a ${dayName}` : ''}`;
}

function describeWeekAndDay({ month, week, dayOfWeek }) {
    if (week === null) {
        return describeDatePattern({ month, dayOfWeek });
    }
    const monthText = describeMonth(month);
    if (dayOfWeek !== null) {
        return `${WEEK_NAMES[week - 1]} ${DAY_NAMES[dayOfWeek - 1]} of ${monthText}`;
    }
    return week < LAST_WEEK
        ? `Days ${week * 7 - 6}–${Math.min(31, week * 7)} of ${monthText}`
        : `${WEEK_NAMES[week - 1]} 7 days of ${monthText}`;
}

function describeBound({ year, month, day }) {
    const parts = [
        day === null ? null : `day ${day}`,
        month === null ? null : describeMonth(month),
    ];
    const dayText = describeDayOfYear({ month, day }) ?? parts.filter(Boolean).join(' of ');
    return [dayText, year].filter(Boolean).join(' ') || 'any date';
}

function describeRangePattern({ from, to }) {
    const repeatUnit = from.month === null && to.month === null ? 'month' : 'year';
    const repeatText = from.year === null && to.year === null ? `, every ${repeatUnit}` : '';
    return `From ${describeBound(from)} to ${describeBound(to)}${repeatText}`;
}

function hasValidFields(pattern) {
    return Object.entries(FIELD_MAXIMUMS).every(([name, maximum]) => {
        const field = pattern[name] ?? 1;
        return field >= 1 && field <= maximum;
    });
}

function describeRecurrence(recurrence) {
    const isRange = recurrence.type === 'dateRange';
    if (!(isRange ? [recurrence.from, recurrence.to] : [recurrence]).every(hasValidFields)) {
        return 'No valid date';
    }
    if (isRange) {
        return describeRangePattern(recurrence);
    }
    return recurrence.type === 'date'
        ? describeDatePattern(recurrence)
        : describeWeekAndDay(recurrence);
}

function describeDates({ start, end }, nowWallClockMs) {
    const [startText, endText] = [start, end].map(
        (isoDate) => isoDate && formatDate(parseIsoDate(isoDate), nowWallClockMs),
    );
    if (!start) {
        return end ? `Until ${endText}` : 'Every day';
    }
    if (start === end) {
        return `${formatWallClock(parseIsoDate(start), { weekday: 'short' })}, ${startText}`;
    }
    return end ? `${startText} – ${endText}` : `From ${startText}`;
}

/** Returns a period in words: "Feb 12 – Feb 15", "Fourth Thursday of November", a calendar's name. */
export function describePeriod(period, calendars, nowWallClockMs) {
    if (period.calendarRef) {
        return (
            calendars[period.calendarRef]?.name ?? `Calendar ${period.calendarRef.split(':')[1]}`
        );
    }
    return period.recurrence
        ? describeRecurrence(period.recurrence)
        : describeDates(period, nowWallClockMs);
}

/** Returns the dates of one of a schedule's `calendars` in words. */
export function describeCalendarDates(calendar, nowWallClockMs) {
    if (!calendar) {
        return 'The controller did not give this calendar’s dates.';
    }
    const texts = calendar.periods
        .slice(0, MAX_LISTED_CALENDAR_PERIODS)
        .map((period) => describePeriod(period, {}, nowWallClockMs));
    const omittedCount = calendar.periods.length - texts.length;
    const allTexts = omittedCount > 0 ? [...texts, `${omittedCount} more`] : texts;
    return allTexts.join(' · ') || 'This calendar has no dates.';
}
