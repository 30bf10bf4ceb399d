import { isOwnSlot, listReleasablePriorities } from '../../services/session/commandRules.js';
import { getPointTitle } from '../../utils/pointStatus.js';
import { isOverridePriority, listOccupiedSlots } from '../../utils/priorities.js';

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
    return listOccupiedSlots(point)
        .map(({ priority, value }) => ({
            priority,
            value,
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
                second.isOwn - first.isOwn ||
                getPointTitle(first.point).localeCompare(getPointTitle(second.point)),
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
