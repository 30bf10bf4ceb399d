import { useMemo, useReducer, useRef } from 'react';

import { useControllerClock } from '../../../hooks/useControllerClock.js';
import { useIsConnected, useServices, useSessionStore } from '../../../hooks/useStores.js';
import { useToast } from '../../../hooks/useToast.js';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges.js';
import { listScheduleProblems } from '../../../services/controller/schedules/validateSchedule.js';
import { throwIfAborted } from '../../../utils/abortSignals.js';
import {
    FailureType,
    hasUnsavedChanges,
    INITIAL_EDITOR_STATE,
    isSaveIncomplete,
    reduceEditorState,
} from '../editing/editorState.js';
import { describeChanges } from '../wording/describeChanges.js';
import { useScheduleQuery } from './useScheduleQuery.js';

const INCOMPLETE_SAVE_MESSAGE =
    'The last save did not finish. The controller may keep a part of them.';

/**
 * Reads the schedule `ref` and holds its draft. `ref` may be null, and may change only after
 * `confirmDiscard()` and `close()`.
 */
export function useScheduleEditor(ref) {
    const { session, haptics } = useServices();
    const showToast = useToast();
    const clock = useControllerClock();
    const isConnected = useIsConnected();
    const canWrite = useSessionStore((sessionState) => sessionState.canWrite);
    const [state, dispatch] = useReducer(reduceEditorState, INITIAL_EDITOR_STATE);
    const isSendingRef = useRef(false);
    const { original, draft, failure, isSaving } = state;
    const hasChanges = hasUnsavedChanges(state);
    const { confirmDiscard } = useUnsavedChanges(
        hasChanges,
        isSaving || isSaveIncomplete(state) ? INCOMPLETE_SAVE_MESSAGE : undefined,
    );
    const problems = useMemo(
        () => (draft ? listScheduleProblems(draft, original) : []),
        [draft, original],
    );

    const query = useScheduleQuery(
        async (client, { signal }) => {
            if (ref !== null) {
                const schedule = await client.readSchedule(ref, { signal });
                throwIfAborted(signal);
                dispatch({ type: 'read', schedule });
            }
            return null;
        },
        [ref],
    );

    async function runSaveCommand(target) {
        const expected = failure?.held ?? original;
        try {
            return await session.runCommand({
                kind: 'scheduleSave',
                targetRef: original.ref,
                targetName: original.name,
                detail:
                    target === original
                        ? 'Restored after a failed save'
                        : describeChanges(original, target, clock.getWallClockMs()),
                send: (client, { signal }) =>
                    client.writeSchedule(target, original, { expected, signal }),
            });
        } catch (error) {
            // writeSchedule reports every failure in its result, so this one preceded it.
            return { writeStatus: 'notSent', schedule: null, error };
        }
    }

    async function sendSchedule(target) {
        // Two taps can arrive before the render that disables the button.
        if (isSendingRef.current) {
            return null;
        }
        const isRestore = target === original;
        isSendingRef.current = true;
        dispatch({ type: 'saveStarted' });
        const result = await runSaveCommand(target);
        isSendingRef.current = false;
        dispatch({ type: 'saveEnded', result, isRestore });
        if (result.writeStatus === 'applied') {
            haptics.playSuccess();
            showToast({
                message: isRestore ? 'Previous schedule restored' : 'Schedule saved',
            });
        } else {
            haptics.playError();
        }
        // This checks an unanswered save, and cancels any read that began before the save ended.
        query.reload();
        return result;
    }

    /** Reads again too, because after a conflict the original is out of date. */
    function discard() {
        dispatch({ type: 'discarded' });
        query.reload();
    }

    function reload() {
        dispatch({ type: 'closed' });
        query.reload();
    }

    const isUnverified = failure?.type === FailureType.UNVERIFIED;
    return {
        ...state,
        query,
        problems,
        hasChanges,
        canWrite,
        isConnected,
        /** Whether the editing controls are shown, and whether they are disabled for now. */
        isEditable: canWrite && Boolean(original?.datatype),
        isLocked: isSaving || isUnverified,
        canSave:
            isConnected && !isSaving && !isUnverified && failure?.type !== FailureType.CONFLICT,
        setDraft: (edited) => dispatch({ type: 'edited', draft: edited }),
        save: () => sendSchedule(draft),
        restore: () => sendSchedule(original),
        discard,
        close: () => dispatch({ type: 'closed' }),
        reload,
        confirmDiscard,
    };
}
