import {
    formatClockDrift,
    formatDay,
    formatDuration,
    formatPastTime,
    formatTimeOfDay,
} from './formatTime.js';

const NOW = new Date(2027, 0, 11, 9, 41).getTime();

test('a controller time in a daylight-saving gap shows as it is', () => {
    expect(formatTimeOfDay(Date.UTC(2024, 2, 10, 2, 30))).toMatch(/^0?2.30/);
});

test('a day in another year includes the year', () => {
    expect(formatDay(Date.UTC(2024, 2, 10), Date.UTC(2027, 0, 11))).toContain('2024');
});

test.each([
    [new Date(2027, 0, 11, 9, 40, 30), 'just now'],
    [new Date(2027, 0, 11, 9, 29), '12 min ago'],
    [new Date(2027, 0, 10, 23, 0), 'yesterday'],
])('the past time %s reads %j', (time, expected) => {
    expect(formatPastTime(time.getTime(), NOW)).toBe(expected);
});

test('a negative duration reads as 0 s', () => {
    expect(formatDuration(-400)).toBe('0 s');
});

test.each([
    [-47 * 60_000, '47 min'],
    [3_599_000, '1 h'],
    [119 * 60_000, '1 h 59 min'],
])('a clock drift of %i ms reads %j', (driftMs, expected) => {
    expect(formatClockDrift(driftMs)).toBe(expected);
});
