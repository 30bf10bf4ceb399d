import { ErrorCode } from '../../../constants/errorCodes.js';
import {
    haveEqualEntries,
    haveEqualSettings,
    listChangedDays,
    listMissingExceptions,
} from '../../../services/controller/schedules/compareSchedules.js';

/** Why the draft is not in the controller. */
export const FailureType = Object.freeze({
    /** The controller holds the original. */
    UNCHANGED: 'unchanged',
    /** It holds `failure.held`, which is neither the original nor the draft. */
    PARTIAL: 'partial',
    /** It stopped answering during a save, and has not been read since. */
    UNVERIFIED: 'unverified',
    /** Someone else changed it. `failure.followsSave` says whether this phone wrote too. */
    CONFLICT: 'conflict',
});

/** `revision` counts the times that a read replaced the draft with different content. */
export const INITIAL_EDITOR_STATE = Object.freeze({
    original: null,
    draft: null,
    failure: null,
    isSaving: false,
    revision: 0,
});

/** Returns true when a failed save may have left the controller with a part of the draft. */
export function isSaveIncomplete({ failure }) {
    return failure?.type === FailureType.PARTIAL || failure?.type === FailureType.UNVERIFIED;
}

export function hasUnsavedChanges(state) {
    const { original, draft } = state;
    return draft !== null && (isSaveIncomplete(state) || !haveEqualEntries(draft, original));
}

/** Returns true when saving `draft` over `original` can stop with the controller holding `held`. */
function isIntermediateState(held, original, draft) {
    const changedDays = listChangedDays(held, draft);
    const known = { exceptions: [original, draft].flatMap(({ exceptions }) => exceptions ?? []) };
    const deleted = listMissingExceptions(original, draft);
    return (
        listChangedDays(held, original).every((day) => !changedDays.includes(day)) &&
        listMissingExceptions(held, known).every(({ entries }) => entries.length === 0) &&
        listMissingExceptions(original, held).every((exception) => deleted.includes(exception))
    );
}

function replaceDraft(state, schedule) {
    return { ...state, original: schedule, draft: schedule, failure: null };
}

function reportConflict(state) {
    const followsSave = isSaveIncomplete(state) || Boolean(state.failure?.followsSave);
    return { ...state, failure: { type: FailureType.CONFLICT, followsSave } };
}

function applyReadBack(state, held, error) {
    if (haveEqualEntries(held, state.draft)) {
        return replaceDraft(state, held);
    }
    const type = haveEqualEntries(held, state.original)
        ? FailureType.UNCHANGED
        : FailureType.PARTIAL;
    return { ...state, failure: { type, held, error } };
}

function applyRead(state, schedule) {
    const { original, draft, failure } = state;
    const isSameObject = original?.ref === schedule.ref;
    const expected = failure?.held ?? original;
    const hasSameSettings = isSameObject && haveEqualSettings(schedule, original);
    const isExpected = hasSameSettings && haveEqualEntries(schedule, expected);
    if (!isSameObject || !hasUnsavedChanges(state)) {
        const revision = state.revision + (isExpected ? 0 : 1);
        return replaceDraft({ ...INITIAL_EDITOR_STATE, revision }, schedule);
    }
    if (failure?.type === FailureType.UNVERIFIED) {
        return hasSameSettings && isIntermediateState(schedule, original, draft)
            ? applyReadBack(state, schedule, failure.error)
            : reportConflict(state);
    }
    return isExpected ? state : reportConflict(state);
}

function applySaveResult(state, { writeStatus, schedule, error }, isRestore) {
    if (writeStatus === 'applied' && isRestore) {
        return { ...state, failure: null };
    }
    if (schedule) {
        return applyReadBack(state, schedule, error);
    }
    if (error.code === ErrorCode.SCHEDULE_CHANGED) {
        return reportConflict(state);
    }
    const failure =
        writeStatus === 'notSent'
            ? { type: FailureType.UNCHANGED, ...state.failure }
            : { type: FailureType.UNVERIFIED };
    return { ...state, failure: { ...failure, error } };
}

/** The editor's transitions. Only a successful save, `discarded` and `closed` drop an edit. */
export function reduceEditorState(state, event) {
    switch (event.type) {
        case 'read':
            return state.isSaving ? state : applyRead(state, event.schedule);
        case 'edited': {
            const isResolved = state.failure?.type === FailureType.UNCHANGED;
            return { ...state, draft: event.draft, failure: isResolved ? null : state.failure };
        }
        case 'discarded':
            return replaceDraft(state, state.original);
        case 'closed':
            return INITIAL_EDITOR_STATE;
        case 'saveStarted':
            return { ...state, isSaving: true };
        case 'saveEnded':
            return state.isSaving
                ? applySaveResult({ ...state, isSaving: false }, event.result, event.isRestore)
                : state;
        default:
            throw new Error(`Unknown editor event type "${event.type}"`);
    }
}
