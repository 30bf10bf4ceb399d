import { throwIfAborted } from '../../../utils/abortSignals.js';
import { getSlotValue, isSameValue } from '../commandRules.js';

function isEntryInEffect({ kind, change }, point) {
    const heldValue = change.priority === null ? point.value : getSlotValue(point, change.priority);
    return isSameValue(heldValue, kind === 'release' ? null : change.newValue);
}

function canCheckEntry({ change }, point) {
    return !point.errorCode && (change.priority === null || Boolean(point.priorityArray));
}

/**
 * Compares this phone's records with the controller: checks each write or release of unknown
 * status, and forgets each override that has since been released or replaced.
 */
export async function reconcileRecords(dependencies, { client, controllerId, signal }) {
    const { auditLog, ownOverrides, commandRunner } = dependencies;
    const [allEntries, allOverrides] = await Promise.all([
        auditLog.listUncheckedEntries(controllerId),
        ownOverrides.listOverrides(controllerId),
    ]);
    // A command in progress has records that the controller does not reflect yet.
    const busyRefs = commandRunner.listBusyTargets();
    const entries = allEntries.filter(({ targetRef }) => !busyRefs.includes(targetRef));
    const overrides = allOverrides.filter(({ ref }) => !busyRefs.includes(ref));
    const refs = new Set([
        ...entries.map(({ targetRef }) => targetRef),
        ...overrides.map(({ ref }) => ref),
    ]);
    if (refs.size === 0) {
        return;
    }

    const points = await client.readPointDetails([...refs], { signal });
    throwIfAborted(signal);
    await ownOverrides.removeEndedOverrides(controllerId, overrides, points);
    for (const entry of entries) {
        const point = points.find(({ ref }) => ref === entry.targetRef);
        if (canCheckEntry(entry, point)) {
            const check = { checkedAt: Date.now(), isInEffect: isEntryInEffect(entry, point) };
            await auditLog.updateEntry(controllerId, entry.id, { check });
        }
    }
}
