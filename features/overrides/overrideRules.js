import {
    getSlotValue,
    isOwnSlot,
    listReleasablePriorities,
} from '../../services/session/commandRules.js';
import { isOverridePriority } from '../../utils/priorities.js';

/** Merges two lists of PointDetail, keeping the later reading of each point. */
export function mergeLatestPoints(earlierPoints, laterPoints) {
    const pointsByRef = new Map(earlierPoints.map((point) => [point.ref, point]));
    for (const point of laterPoints) {
        if (!(pointsByRef.get(point.ref)?.readAt > point.readAt)) {
            pointsByRef.set(point.ref, point);
        }
    }
    return [...pointsByRef.values()];
}

function listOverrideSlots(point, writePriority, ownOverrides) {
    const releasablePriorities = listReleasablePriorities(point, writePriority, ownOverrides);
    return (point.priorityArray ?? [])
        .map((value, index) => index + 1)
        .filter((priority) => getSlotValue(point, priority) !== null)
        .map((priority) => ({
            priority,
            value: getSlotValue(point, priority),
            isOwn: isOwnSlot(point, priority, ownOverrides),
            isReleasable: releasablePriorities.includes(priority),
            isInEffect: priority === point.activePriority,
        }))
        .filter(({ priority, isOwn }) => isOwn || isOverridePriority(priority, writePriority));
}

/**
 * Lists the points that are held at priority 1-8, at `writePriority` or by this phone, or are out
 * of service, as `{ point, slots, isOwn, isOutOfService }`. This phone's come first, then by name.
 */
export function listOverriddenPoints(points, writePriority, ownOverrides) {
    const getName = ({ point }) => point.name ?? point.ref;
    return points
        .map((point) => {
            const slots = listOverrideSlots(point, writePriority, ownOverrides);
            return {
                point,
                slots,
                isOwn: slots.some(({ isOwn }) => isOwn),
                isOutOfService: point.statusFlags.includes('out-of-service'),
            };
        })
        .filter(({ slots, isOutOfService }) => slots.length > 0 || isOutOfService)
        .sort(
            (first, second) =>
                second.isOwn - first.isOwn || getName(first).localeCompare(getName(second)),
        );
}

/** Lists `{ point, priorities }` for each of `points` that still holds a value from this phone. */
export function listOwnReleases(points, ownOverrides) {
    return points
        .map((point) => ({
            point,
            priorities: listReleasablePriorities(point, null, ownOverrides),
        }))
        .filter(({ priorities }) => priorities.length > 0);
}
