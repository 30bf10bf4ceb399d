import { listOccupiedSlots } from '../../utils/priorities.js';
import { intersectRanges } from '../../utils/ranges.js';
import { collectPointSettings } from '../controller/views/collectPointSettings.js';

const NO_SETTINGS = Object.freeze({ min: null, max: null, isDifference: false, pointName: null });
const settingsByView = new WeakMap();

/** Returns what `view` (or null) says about a point: `{ min, max, isDifference, pointName }`. */
export function getViewSettings(view, ref) {
    if (!view) {
        return NO_SETTINGS;
    }
    if (!settingsByView.has(view)) {
        settingsByView.set(view, collectPointSettings(view));
    }
    return settingsByView.get(view).get(ref) ?? NO_SETTINGS;
}

/** Returns whether the point's name differs from the one that its screen was made for. */
export function isPointRenamed(point, { pointName }) {
    return Boolean(pointName && point?.name) && point.name !== pointName;
}

/** Returns the controller's limits, narrowed by the view's. An unknown limit is null. */
export function getWritableRange(point, settings) {
    return intersectRanges([point, settings]);
}

/** Compares two values, or nulls, as the controller stores them: as float32. */
export function isSameValue(first, second) {
    return first === null || second === null
        ? first === second
        : Object.is(Math.fround(first) + 0, Math.fround(second) + 0);
}

/** Returns the value at `priority` (1-16), or null for an empty slot or no priority array. */
export function getSlotValue(point, priority) {
    return point.priorityArray?.[priority - 1] ?? null;
}

/** Returns whether the slot still holds a value that this phone wrote there. */
export function isOwnSlot(point, priority, ownOverrides) {
    return ownOverrides.some(
        (override) =>
            override.ref === point.ref &&
            override.priority === priority &&
            isSameValue(override.value, getSlotValue(point, priority)),
    );
}

/** Returns the occupied levels that may be released, in order: the configured one and our own. */
export function listReleasablePriorities(point, writePriority, ownOverrides) {
    return listOccupiedSlots(point)
        .map(({ priority }) => priority)
        .filter(
            (priority) => priority === writePriority || isOwnSlot(point, priority, ownOverrides),
        );
}

/**
 * Returns the value in effect once `priorities` (one level or a list) are released.
 * It is null when no other slot is occupied and the default is unknown.
 */
export function getValueAfterRelease(point, priorities) {
    const releasedPriorities = [priorities].flat();
    const remainingValue = point.priorityArray?.find(
        (value, index) => value !== null && !releasedPriorities.includes(index + 1),
    );
    return remainingValue ?? point.relinquishDefault ?? null;
}
