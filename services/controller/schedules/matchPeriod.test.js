import { parseIsoDate } from '../../../utils/wallClock.js';
import { getDateFields, matchesPeriod } from './matchPeriod.js';

const ANY_DATE = { type: 'date', year: null, month: null, day: null, dayOfWeek: null };
const ANY_WEEK = { type: 'weekAndDay', month: null, week: null, dayOfWeek: null };
const SUMMER = {
    type: 'dateRange',
    from: { year: null, month: 6, day: 1 },
    to: { year: null, month: 8, day: 31 },
};

function includesDate(period, isoDate, calendars) {
    return matchesPeriod(period, getDateFields(parseIsoDate(isoDate)), calendars);
}

test.each([
    ['25 December', { ...ANY_DATE, month: 12, day: 25 }, '2031-12-25', '2031-12-24'],
    ['odd months', { ...ANY_DATE, month: 13 }, '2027-03-02', '2027-04-02'],
    ['even months', { ...ANY_DATE, month: 14 }, '2027-04-02', '2027-03-02'],
    ['the last day of a month', { ...ANY_DATE, day: 32 }, '2028-02-29', '2028-02-28'],
    ['odd days', { ...ANY_DATE, day: 33 }, '2027-01-31', '2027-01-30'],
    ['even days', { ...ANY_DATE, day: 34 }, '2027-01-30', '2027-01-31'],
    ['Fridays in 2027', { ...ANY_DATE, year: 2027, dayOfWeek: 5 }, '2027-01-01', '2028-01-07'],
    ['a fourth Thursday', { ...ANY_WEEK, week: 4, dayOfWeek: 4 }, '2029-11-22', '2029-11-29'],
    ['a last Monday', { ...ANY_WEEK, week: 6, dayOfWeek: 1 }, '2027-05-31', '2027-05-24'],
    ['a second-last Monday', { ...ANY_WEEK, week: 7, dayOfWeek: 1 }, '2027-05-24', '2027-05-31'],
    ['a yearly range', SUMMER, '2040-08-31', '2040-09-01'],
])('a recurrence matches only %s', (_, recurrence, includedDate, excludedDate) => {
    expect(includesDate({ recurrence }, includedDate)).toBe(true);
    expect(includesDate({ recurrence }, excludedDate)).toBe(false);
});

test.each(['2027-12-15', '2028-01-15'])(
    'a yearly range across the new year excludes %s',
    (date) => {
        const from = { year: null, month: 11, day: 1 };
        const to = { year: null, month: 2, day: 28 };

        expect(includesDate({ recurrence: { type: 'dateRange', from, to } }, date)).toBe(false);
    },
);

test('a date range includes both bounds and nothing beyond them', () => {
    const period = { start: '2027-08-01', end: '2027-08-14' };
    const dates = ['2027-07-31', '2027-08-01', '2027-08-14', '2027-08-15'];
    expect(dates.map((date) => includesDate(period, date))).toEqual([false, true, true, false]);
});

test('a null bound leaves a date range open', () => {
    expect(includesDate({ start: '2027-08-01', end: null }, '2100-01-01')).toBe(true);
});

test('a calendar reference matches the dates of the calendar', () => {
    const calendars = { 'calendar:1': { periods: [{ start: '2027-12-25', end: '2027-12-25' }] } };
    expect(includesDate({ calendarRef: 'calendar:1' }, '2027-12-25', calendars)).toBe(true);
});

test('an unreadable calendar matches no date', () => {
    const period = { start: null, end: null, calendarRef: 'calendar:1' };
    expect(includesDate(period, '2027-12-25', { 'calendar:1': null })).toBe(false);
});
