import { describeCalendarDates, describePeriod } from './describePeriod.js';

const NOW = Date.UTC(2027, 0, 11);
const DATE = { type: 'date', year: null, month: null, day: null, dayOfWeek: null };
const WEEK = { type: 'weekAndDay', month: null, week: null, dayOfWeek: null };

function buildRange(from, to) {
    const anyDate = { year: null, month: null, day: null };
    return { type: 'dateRange', from: { ...anyDate, ...from }, to: { ...anyDate, ...to } };
}

test.each([
    ['Every December 25', { ...DATE, month: 12, day: 25 }],
    ['Every day', DATE],
    ['Every Friday of December in 2027', { ...DATE, year: 2027, month: 12, dayOfWeek: 5 }],
    ['Day 13 of every month, if it is a Friday', { ...DATE, day: 13, dayOfWeek: 5 }],
    ['Last day of odd months', { ...DATE, month: 13, day: 32 }],
    ['Even days of June', { ...DATE, month: 6, day: 34 }],
    ['No valid date', { ...DATE, year: 1900, month: 0, day: 0, dayOfWeek: 0 }],
    ['Fourth Thursday of November', { ...WEEK, month: 11, week: 4, dayOfWeek: 4 }],
    ['Last Monday of every month', { ...WEEK, week: 6, dayOfWeek: 1 }],
    ['Days 29–31 of May', { ...WEEK, month: 5, week: 5 }],
    ['Second-last 7 days of even months', { ...WEEK, month: 14, week: 7 }],
    ['Every Sunday', { ...WEEK, dayOfWeek: 7 }],
    [
        'From June 1 to August 31, every year',
        buildRange({ month: 6, day: 1 }, { month: 8, day: 31 }),
    ],
    ['From day 1 to day 5, every month', buildRange({ day: 1 }, { day: 5 })],
])('describes a recurrence as "%s"', (expected, recurrence) => {
    expect(describePeriod({ recurrence }, {}, NOW)).toBe(expected);
});

test.each([
    ['Thu, Jan 21', '2027-01-21', '2027-01-21'],
    ['Dec 24 – Jan 2, 2028', '2027-12-24', '2028-01-02'],
    ['From Jun 1', '2027-06-01', null],
    ['Until Jun 1', null, '2027-06-01'],
])('describes dates as "%s"', (expected, start, end) => {
    expect(describePeriod({ start, end }, {}, NOW)).toBe(expected);
});

test.each([
    ['Holidays', { name: 'Holidays', periods: [] }],
    ['Calendar 1', null],
])('describes a calendar reference as "%s"', (expected, calendar) => {
    expect(describePeriod({ calendarRef: 'calendar:1' }, { 'calendar:1': calendar }, NOW)).toBe(
        expected,
    );
});

test('lists the dates of a calendar', () => {
    const periods = [
        { start: '2027-12-25', end: '2027-12-25' },
        { recurrence: { ...DATE, month: 7, day: 4 } },
    ];
    expect(describeCalendarDates({ periods }, NOW)).toBe('Sat, Dec 25 · Every July 4');
});
