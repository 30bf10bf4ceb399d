import {
    buildException,
    buildSchedule,
    buildWeek,
    buildWorkWeek,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { evaluateSchedule, findNextChange } from './evaluateSchedule.js';

const MONDAY = '2027-01-11';
const weekly = buildWorkWeek({ '08:00': 72, '17:00': null });

function parseWallClock(text) {
    return Date.parse(`${text}Z`);
}

function getValueAt(fields, text) {
    return evaluateSchedule(buildSchedule({ weekly, ...fields }), parseWallClock(text)).value;
}

describe('evaluateSchedule', () => {
    test.each([
        ['the default before the first entry', '07:59:59', 60],
        ['the value of an entry from its time', '08:00:00', 72],
        ['the default after a null entry', '17:00:00', 60],
    ])('returns %s', (_, time, expected) => {
        expect(getValueAt({}, `${MONDAY}T${time}`)).toBe(expected);
    });

    test('carries nothing over midnight', () => {
        expect(getValueAt({ weekly: buildWeek({ '22:00': 70 }) }, '2027-01-12T00:00')).toBe(60);
    });

    test('uses the latest entry when the controller holds them out of order', () => {
        const unordered = buildWeek({ '08:00': 72, '07:00': 65 });
        expect(getValueAt({ weekly: unordered }, `${MONDAY}T09:00`)).toBe(72);
    });

    test('treats 0 as a value', () => {
        const exceptions = [buildException(MONDAY, { '00:00': 0 })];
        expect(getValueAt({ exceptions }, `${MONDAY}T09:00`)).toBe(0);
    });

    test('follows the week until the first entry of an exception', () => {
        const exceptions = [buildException(MONDAY, { '12:00': 65 })];
        expect(getValueAt({ exceptions }, `${MONDAY}T09:00`)).toBe(72);
    });

    test.each([
        ['the lower priority number', 5, 66],
        ['the lower index at equal priority', 8, 65],
    ])('prefers %s', (_, secondPriority, expected) => {
        const exceptions = [
            buildException(MONDAY, { '00:00': 65 }, 8),
            buildException(MONDAY, { '00:00': 66 }, secondPriority),
        ];
        expect(getValueAt({ exceptions }, `${MONDAY}T09:00`)).toBe(expected);
    });

    test('falls through a null exception entry to the next exception', () => {
        const exceptions = [
            buildException(MONDAY, { '00:00': 65, '08:30': null }, 1),
            buildException(MONDAY, { '00:00': 66 }, 16),
        ];
        expect(getValueAt({ exceptions }, `${MONDAY}T09:00`)).toBe(66);
    });

    test('has no value outside the effective period', () => {
        const schedule = buildSchedule({ effectivePeriod: { start: '2027-06-01', end: null } });
        expect(evaluateSchedule(schedule, parseWallClock(`${MONDAY}T09:00`))).toEqual({
            isInEffect: false,
            value: null,
        });
    });
});

describe('findNextChange', () => {
    function findChangeAfter(fields, text) {
        return findNextChange(buildSchedule({ weekly, ...fields }), parseWallClock(text));
    }

    test('skips a weekend and a holiday', () => {
        const exceptions = [buildException('2027-01-18', { '00:00': 60 })];
        expect(findChangeAfter({ exceptions }, '2027-01-15T17:00')).toEqual({
            wallClockMs: parseWallClock('2027-01-19T08:00'),
            isInEffect: true,
            value: 72,
        });
    });

    test('finds the return to the default at midnight', () => {
        const change = findChangeAfter({ weekly: buildWeek({ '22:00': 70 }) }, `${MONDAY}T23:00`);
        expect(change.wallClockMs).toBe(parseWallClock('2027-01-12T00:00'));
    });

    test('finds the start of the effective period', () => {
        const effectivePeriod = { start: '2027-06-01', end: null };
        expect(findChangeAfter({ effectivePeriod }, `${MONDAY}T09:00`)).toMatchObject({
            wallClockMs: parseWallClock('2027-06-01T00:00'),
            isInEffect: true,
        });
    });

    test('finds the end of the effective period', () => {
        const effectivePeriod = { start: null, end: MONDAY };
        expect(findChangeAfter({ effectivePeriod }, `${MONDAY}T18:00`).isInEffect).toBe(false);
    });

    test('returns null for a constant schedule', () => {
        expect(findChangeAfter({ weekly: buildWeek() }, `${MONDAY}T09:00`)).toBeNull();
    });
});
