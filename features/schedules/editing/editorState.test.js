import {
    buildException,
    buildSchedule,
    buildWeek,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { hasUnsavedChanges, INITIAL_EDITOR_STATE, reduceEditorState } from './editorState.js';

const HOLIDAY = buildException('2027-03-01', { '00:00': 60 });
const original = buildSchedule({ ref: 'schedule:1' });
const draft = { ...original, weekly: buildWeek({ '08:00': 70 }), exceptions: [HOLIDAY] };
const partlySaved = { ...original, exceptions: [HOLIDAY] };
const changedByOther = { ...original, weekly: buildWeek({}, { '05:00': 65 }) };
const EDIT = [
    { type: 'read', schedule: original },
    { type: 'edited', draft },
];

function createSaveEvents(result, isRestore = false) {
    const fullResult = { schedule: null, error: { code: 'timeout' }, ...result };
    return [{ type: 'saveStarted' }, { type: 'saveEnded', result: fullResult, isRestore }];
}

function applyEvents(...events) {
    return events.flat().reduce(reduceEditorState, INITIAL_EDITOR_STATE);
}

test('a read replaces an unedited schedule', () => {
    const state = applyEvents(EDIT[0], { type: 'read', schedule: changedByOther });
    expect(state.draft).toBe(changedByOther);
});

test('a read of an unchanged schedule keeps the draft', () => {
    expect(applyEvents(EDIT, { type: 'read', schedule: { ...original } })).toMatchObject({
        draft,
        failure: null,
    });
});

test('a read of another person’s change keeps the draft and reports a conflict', () => {
    const state = applyEvents(EDIT, { type: 'read', schedule: changedByOther });
    expect(state).toMatchObject({ draft, failure: { type: 'conflict', followsSave: false } });
});

test.each([
    ['the draft', draft, null],
    ['the original', original, { type: 'unchanged' }],
    ['a part of the draft', partlySaved, { type: 'partial', held: partlySaved }],
    ['another person’s change', changedByOther, { type: 'conflict', followsSave: true }],
])('after an unanswered save, the next read finds %s', (_, schedule, failure) => {
    const state = applyEvents(EDIT, createSaveEvents({ writeStatus: 'unknown' }), {
        type: 'read',
        schedule,
    });
    expect(state).toMatchObject({ draft, failure });
});

describe('after a partial save', () => {
    const PARTIAL_SAVE = [
        ...EDIT,
        ...createSaveEvents({ writeStatus: 'mismatch', schedule: partlySaved }),
    ];

    test('a retry that is not sent keeps what the controller holds', () => {
        const state = applyEvents(PARTIAL_SAVE, createSaveEvents({ writeStatus: 'notSent' }));
        expect(state.failure).toMatchObject({ type: 'partial', held: partlySaved });
    });

    test('a restore keeps the draft', () => {
        const restore = createSaveEvents({ writeStatus: 'applied', schedule: original }, true);
        expect(applyEvents(PARTIAL_SAVE, restore)).toMatchObject({ draft, failure: null });
    });

    test('undoing the edits still leaves something to save', () => {
        expect(
            hasUnsavedChanges(applyEvents(PARTIAL_SAVE, { type: 'edited', draft: original })),
        ).toBe(true);
    });
});
