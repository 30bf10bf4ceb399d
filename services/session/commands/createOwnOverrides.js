import { ErrorCode } from '../../../constants/errorCodes.js';
import { OWN_OVERRIDES_DOCUMENT } from '../../storage/documents.js';
import { isOwnSlot } from '../commandRules.js';

/**
 * The persisted record of the slots that this phone wrote. While a write's result is unknown, its
 * slot has two records, the earlier value and the new one, until a read shows which it holds.
 */
export function createOwnOverrides({ storage, createId }) {
    function updateOverrides(controllerId, getNextOverrides) {
        return storage.updateDocument(OWN_OVERRIDES_DOCUMENT, controllerId, getNextOverrides);
    }

    function removeOverrides(controllerId, removed) {
        const isKept = (override) => !removed.some(({ id }) => id === override.id);
        return updateOverrides(controllerId, (overrides) =>
            overrides.every(isKept) ? overrides : overrides.filter(isKept),
        );
    }

    return {
        removeOverrides,

        listOverrides: (controllerId) => storage.readDocument(OWN_OVERRIDES_DOCUMENT, controllerId),

        /** Saves `{ ref, name, priority, value }` and resolves with its record. */
        async addOverride(controllerId, fields) {
            const override = { ...fields, id: createId(), writtenAt: Date.now() };
            await updateOverrides(controllerId, (overrides) => [...overrides, override]);
            return override;
        },

        /** Removes each of `candidates` whose slot, in the fresh `points`, no longer holds it. */
        removeEndedOverrides(controllerId, candidates, points) {
            const ended = candidates.filter((override) => {
                const point = points.find(({ ref }) => ref === override.ref);
                const isSlotKnown = Boolean(point?.priorityArray);
                return (
                    point?.errorCode === ErrorCode.POINT_NOT_FOUND ||
                    (isSlotKnown && !isOwnSlot(point, override.priority, [override]))
                );
            });
            return removeOverrides(controllerId, ended);
        },
    };
}
