import {
    buildException,
    buildHourlyValues,
    buildSchedule,
    buildWeek,
    buildYearlyExceptions,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { listScheduleProblems } from './validateSchedule.js';

function listProblems(editedFields, originalFields = {}) {
    const original = buildSchedule(originalFields);
    return listScheduleProblems({ ...original, ...editedFields }, original);
}

test.each([
    ['decreasing times', { '08:00': 70, '07:00': 70 }, 'timeOrder'],
    ['equal times', { '08:00': 70, '08:00:00': 70 }, 'timeOrder'],
    ['an impossible time', { '08:00': 70, '24:00': 70 }, 'invalidTime'],
    ['a value above the range', { '08:00': 70, '09:00': 90 }, 'invalidValue'],
    ['NaN', { '08:00': 70, '09:00': NaN }, 'invalidValue'],
    ['text as a value', { '08:00': 70, '09:00': '70' }, 'invalidValue'],
])('reports the entry with %s', (_, monday, type) => {
    expect(listProblems({ weekly: buildWeek(monday) })).toEqual([{ type, day: 0, entryIndex: 1 }]);
});

test('reports a fraction in an integer schedule', () => {
    const valueFormat = { min: 1, max: 3, isInteger: true };
    const problems = listProblems({ weekly: buildWeek({ '08:00': 1.5 }) }, { valueFormat });
    expect(problems).toMatchObject([{ type: 'invalidValue' }]);
});

test('accepts a value that equals a float32 limit', () => {
    const valueFormat = { min: Math.fround(0.1), max: null };
    expect(listProblems({ weekly: buildWeek({ '08:00': 0.1 }) }, { valueFormat })).toEqual([]);
});

test('ignores a disordered day that was not edited', () => {
    const monday = { '08:00': 70, '07:00': 70 };
    const edited = { weekly: buildWeek(monday, { '06:00': 70 }) };
    expect(listProblems(edited, { weekly: buildWeek(monday) })).toEqual([]);
});

test('reports a seventh entry', () => {
    const problems = listProblems({ weekly: buildWeek(buildHourlyValues(7, 70)) });
    expect(problems).toEqual([{ type: 'tooManyEntries', day: 0 }]);
});

test('accepts an edit to a day that already exceeds 6 entries', () => {
    const original = { weekly: buildWeek(buildHourlyValues(9, 70)) };
    expect(listProblems({ weekly: buildWeek(buildHourlyValues(9, 71)) }, original)).toEqual([]);
});

test('reports a twenty-first exception', () => {
    const problems = listProblems({ exceptions: buildYearlyExceptions(21) });
    expect(problems).toEqual([{ type: 'tooManyExceptions' }]);
});

test('accepts a deletion from a schedule that already exceeds 20 exceptions', () => {
    const original = { exceptions: buildYearlyExceptions(25) };
    expect(listProblems({ exceptions: buildYearlyExceptions(24) }, original)).toEqual([]);
});

test.each([
    ['dateOrder', buildException({ start: '2027-03-02', end: '2027-03-01' }, { '00:00': 60 })],
    ['invalidDate', buildException('2027-02-30', { '00:00': 60 })],
    ['invalidDate', buildException({ start: null, end: null }, { '00:00': 60 })],
    ['invalidPriority', buildException('2027-03-01', { '00:00': 60 }, 17)],
    ['noEntries', buildException('2027-03-01', {})],
])('reports %s for a new exception', (type, exception) => {
    expect(listProblems({ exceptions: [exception] })).toEqual([{ type, exceptionIndex: 0 }]);
});

test('accepts new entries for a calendar exception', () => {
    const period = { calendarRef: 'calendar:1' };
    const original = { exceptions: [buildException(period, { '00:00': 60 })] };
    const edited = { exceptions: [buildException(period, { '00:00': 62 })] };
    expect(listProblems(edited, original)).toEqual([]);
});
