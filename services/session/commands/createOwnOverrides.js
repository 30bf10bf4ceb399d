import { ErrorCode } from '../../../constants/errorCodes.js';
import { OWN_OVERRIDES_DOCUMENT } from '../../storage/documents.js';
import { isOwnSlot } from '../commandRules.js';

function isSameRecord(first, second) {
    return ['ref', 'priority', 'value', 'writtenAt'].every((key) => first[key] === second[key]);
}

/**
 * The persisted record of the slots that this phone wrote. While a write's result is unknown, its
 * slot has two records, the earlier value and the new one, until a read shows which it holds.
 */
export function createOwnOverrides(storage) {
    function updateOverrides(controllerId, getNextOverrides) {
        return storage.updateDocument(OWN_OVERRIDES_DOCUMENT, controllerId, getNextOverrides);
    }

    function removeOverrides(controllerId, removed) {
        const isKept = (override) => !removed.some((other) => isSameRecord(override, other));
        return updateOverrides(controllerId, (overrides) =>
            overrides.every(isKept) ? overrides : overrides.filter(isKept),
        );
    }

    return {
        removeOverrides,

        listOverrides: (controllerId) => storage.readDocument(OWN_OVERRIDES_DOCUMENT, controllerId),

        addOverride: (controllerId, override) =>
            updateOverrides(controllerId, (overrides) => [...overrides, override]),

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
