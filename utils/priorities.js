import { PRIORITY_COUNT, RESERVED_PRIORITY } from '../constants/bacnetObjects.js';

export const MANUAL_OPERATOR_PRIORITY = 8;

/** The levels to which the standard assigns a use. */
const PRIORITY_NAMES = {
    1: 'Manual life safety',
    2: 'Automatic life safety',
    5: 'Critical equipment',
    [RESERVED_PRIORITY]: 'Minimum on/off',
    [MANUAL_OPERATOR_PRIORITY]: 'Manual operator',
    [PRIORITY_COUNT]: 'Lowest priority',
};

/** Returns the name of a priority level, or null when the standard leaves it free. */
export function getPriorityName(priority) {
    return PRIORITY_NAMES[priority] ?? null;
}

/** True for a level at which a person holds a point: 1-8, or the configured write priority. */
export function isOverridePriority(priority, writePriority) {
    return (
        priority !== null && (priority <= MANUAL_OPERATOR_PRIORITY || priority === writePriority)
    );
}

/** Returns `{ priority, value }` for each slot that holds a value, highest priority first. */
export function listOccupiedSlots({ priorityArray }) {
    return (priorityArray ?? [])
        .map((value, index) => ({ priority: index + 1, value }))
        .filter(({ value }) => value !== null);
}
