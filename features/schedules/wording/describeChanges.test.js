import {
    buildException,
    buildSchedule,
    buildWeek,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { describeChanges, describeHeldSchedule } from './describeChanges.js';

const NOW = Date.UTC(2027, 0, 11);
const [FIRST, SECOND, THIRD] = [1, 2, 3].map((day) =>
    buildException(`2027-03-0${day}`, { '00:00': 60 }),
);
const original = buildSchedule({ exceptions: [FIRST, SECOND] });

function describeHeld(draftFields, heldFields) {
    const schedules = {
        original,
        draft: { ...original, ...draftFields },
        held: { ...original, ...heldFields },
    };
    return describeHeldSchedule(schedules, NOW, String).slice(0, -1);
}

test('names each changed day and exception', () => {
    const edited = {
        weekly: buildWeek({ '08:00': 70 }),
        exceptions: [buildException('2027-03-02', { '00:00': 61 }), THIRD],
    };
    expect(describeChanges(original, edited, NOW)).toBe(
        'Monday; changed exception Tue, Mar 2; new exception Wed, Mar 3; deletion of exception Mon, Mar 1',
    );
});

test('separates the saved days from the others', () => {
    const draft = { weekly: buildWeek({ '08:00': 70 }, { '08:00': 70 }) };
    expect(describeHeld(draft, { weekly: buildWeek({ '08:00': 70 }) })).toEqual([
        'Saved: Monday.',
        'Not saved: Tuesday.',
    ]);
});

test('gives the entries of a day that the controller altered', () => {
    const lines = describeHeld(
        { weekly: buildWeek({ '08:00': 70.5 }) },
        { weekly: buildWeek({ '08:00': 70 }) },
    );
    expect(lines.at(-1)).toMatch(/^Monday holds 8:00.AM 70\.$/);
});

test('mentions the empty element of an array that was grown', () => {
    const lines = describeHeld(
        { exceptions: [FIRST, SECOND, THIRD] },
        { exceptions: [FIRST, SECOND, buildException({}, {})] },
    );
    expect(lines).toEqual([
        'Not saved: new exception Wed, Mar 3.',
        'It also holds 1 empty exception, with no effect.',
    ]);
});

test('mentions the duplicate in an array that was not shrunk', () => {
    expect(describeHeld({ exceptions: [SECOND] }, { exceptions: [SECOND, SECOND] })).toEqual([
        'Saved: deletion of exception Mon, Mar 1.',
        'It also holds 1 duplicate exception, with no effect.',
    ]);
});

test('names an exception that the controller lost', () => {
    const lines = describeHeld(
        { exceptions: [FIRST, SECOND, THIRD] },
        { exceptions: [SECOND, THIRD] },
    );
    expect(lines).toContain('Exception Mon, Mar 1 is missing.');
});

test('says so when only the order of the exceptions differs', () => {
    const lines = describeHeld(
        { exceptions: [FIRST, SECOND, THIRD] },
        { exceptions: [THIRD, FIRST, SECOND] },
    );
    expect(lines.at(-1)).toMatch(/another order/);
});
