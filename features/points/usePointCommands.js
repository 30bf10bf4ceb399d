import { useEffect, useRef, useState } from 'react';

import { useConfirm } from '../../hooks/useConfirm.js';
import { useOwnOverrides } from '../../hooks/useOwnOverrides.js';
import { usePreferencesStore, useServices, useSessionStore } from '../../hooks/useStores.js';
import { useToast } from '../../hooks/useToast.js';
import {
    getSlotValue,
    isOwnSlot,
    isSameValue,
    listReleasablePriorities,
} from '../../services/session/commandRules.js';
import { describeOutcome, describeRelease } from './commandMessages.js';

/**
 * Returns `outcome` as the latest reading bears on it: null once a confirmed command has been
 * replaced, and with `check` once an unanswered command has been followed by a read.
 */
function getCurrentOutcome(outcome, point) {
    const { writeStatus, priority, value, endedAt } = outcome;
    const heldValue = point.priorityArray ? getSlotValue(point, priority) : point.value;
    const isHeld = isSameValue(heldValue, value);
    if (writeStatus === 'unknown' && point.readAt > endedAt && !point.errorCode) {
        return { ...outcome, check: { isHeld } };
    }
    return ['applied', 'preempted'].includes(writeStatus) && !isHeld ? null : outcome;
}

/**
 * Write and Release for the PointDetail on screen, with their confirmations. Unmounting cancels a
 * command that is under way, and its outcome then shows as a toast.
 */
export function usePointCommands({ point, format, onPointRead }) {
    const { session, haptics } = useServices();
    const confirm = useConfirm();
    const showToast = useToast();
    const writePriority = usePreferencesStore((preferences) => preferences.writePriority);
    const ownOverrides = useOwnOverrides(useSessionStore(({ controllerId }) => controllerId));
    const [pendingKind, setPendingKind] = useState(null);
    const [outcome, setOutcome] = useState(null);
    const lifetimeRef = useRef(null);
    const isRunningRef = useRef(false);
    const releasePriority = listReleasablePriorities(point, writePriority, ownOverrides)[0] ?? null;

    useEffect(() => {
        lifetimeRef.current = new AbortController();
        return () => lifetimeRef.current.abort();
    }, []);

    async function confirmSlotChange(priority, { verb, consequence }) {
        const slotValue = getSlotValue(point, priority);
        if (slotValue === null || isOwnSlot(point, priority, ownOverrides)) {
            return true;
        }
        return confirm({
            title: `${verb} someone else’s value?`,
            message: `Priority ${priority} of ${point.name} holds ${format.formatExactValue(slotValue)}, which this phone did not write. ${consequence}`,
            confirmLabel: verb,
            isDestructive: true,
        });
    }

    async function runCommand(command, sendCommand) {
        // A second tap can arrive before the render that disables the buttons.
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        const { signal } = lifetimeRef.current;
        setPendingKind(command.kind);
        setOutcome(null);
        const result = await sendCommand(signal).catch((error) => ({
            writeStatus: 'notSent',
            point: error.details?.point,
            error,
        }));
        isRunningRef.current = false;
        const nextOutcome = { ...result, ...command, endedAt: Date.now() };
        if (result.writeStatus === 'applied') {
            haptics.playSuccess();
        } else {
            haptics.playError();
        }
        if (signal.aborted) {
            const { tone, title, message } = describeOutcome(nextOutcome, format);
            showToast({ tone, message: `${point.name}: ${title}. ${message}` });
            return;
        }
        onPointRead(result.point);
        setOutcome(nextOutcome);
        setPendingKind(null);
    }

    async function writeValue(value) {
        const consequence = `It becomes ${format.formatExactValue(value)}.`;
        if (await confirmSlotChange(writePriority, { verb: 'Replace', consequence })) {
            await runCommand({ kind: 'write', priority: writePriority, value }, (signal) =>
                session.writePoint({ point, value, signal }),
            );
        }
    }

    async function releaseOverride() {
        const priority = releasePriority;
        const consequence = describeRelease(point, priority, format);
        if (await confirmSlotChange(priority, { verb: 'Release', consequence })) {
            await runCommand({ kind: 'release', priority, value: null }, (signal) =>
                session.releasePoint({ point, priority, signal }),
            );
        }
    }

    return {
        writePriority,
        releasePriority,
        pendingKind,
        outcome: outcome && getCurrentOutcome(outcome, point),
        clearOutcome: () => setOutcome(null),
        writeValue,
        releaseOverride,
    };
}
