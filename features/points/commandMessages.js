import {
    getSlotValue,
    getValueAfterRelease,
    isSameValue,
} from '../../services/session/commandRules.js';
import { describeError } from '../../utils/describeError.js';
import { getPriorityName } from '../../utils/priorities.js';

function describeLevel(priority) {
    const name = getPriorityName(priority);
    return name ? `priority ${priority} (${name.toLowerCase()})` : `priority ${priority}`;
}

/** Says what releasing `priority` does to the point. */
export function describeRelease(point, priority, format) {
    const value = getValueAfterRelease(point, priority);
    if (point.activePriority !== null && point.activePriority < priority) {
        return `After a release it stays at ${format.formatSetting(value)}.`;
    }
    return value === null
        ? 'Release returns it to the controller’s default.'
        : `Release returns it to ${format.formatSetting(value)}.`;
}

/** Says what a write at `priority` does, before it is sent. */
export function describeWrite(point, priority) {
    if (!point.priorityArray) {
        return 'This point has no priorities: a write replaces its value, and cannot be released.';
    }
    if (point.activePriority !== null && point.activePriority < priority) {
        return `Writes at priority ${priority}, but ${describeLevel(point.activePriority)} stays in effect.`;
    }
    return `Writes at priority ${priority}.`;
}

function describeApplied({ kind, priority, point }, format) {
    const value = format.formatSetting(point.value);
    if (kind === 'release') {
        return { title: 'Override released', message: `The controller now reads ${value}.` };
    }
    const level = point.priorityArray ? ` at priority ${priority}` : '';
    const heldValue = format.formatExactValue(getSlotValue(point, priority) ?? point.value);
    return { title: 'Confirmed', message: `The controller holds ${heldValue}${level}.` };
}

function describeMismatch({ priority, value, point }, format) {
    const slotValue = getSlotValue(point, priority);
    if (point.priorityArray && slotValue === null && isSameValue(point.value, value)) {
        return `It reads ${format.formatSetting(value)}, but holds nothing at priority ${priority}.`;
    }
    return isSameValue(slotValue, value)
        ? `It stored your value at priority ${priority}, but still reads ${format.formatSetting(point.value)}.`
        : `It accepted the change, but holds ${format.formatExactValue(slotValue ?? point.value)}.`;
}

function describeUnknown({ check }) {
    if (!check) {
        return 'The change may or may not have been made. Plenum reads the point again once the controller answers.';
    }
    return check.isHeld
        ? 'Plenum has read the point again, and the change is in the controller.'
        : 'Plenum has read the point again, and the change is not in the controller.';
}

/**
 * @param {{kind: 'write'|'release', priority: number, value: ?number, writeStatus: string, point: ?object, error: ?Error, check?: {isHeld: boolean}}} outcome
 * @returns {{tone: string, title: string, message: string}} The props of a Banner.
 */
export function describeOutcome(outcome, format) {
    const { writeStatus, point, error } = outcome;
    switch (writeStatus) {
        case 'applied':
            return { tone: 'normal', ...describeApplied(outcome, format) };
        case 'preempted':
            return {
                tone: 'warning',
                title: 'Stored, but not in effect',
                message: `The point is held by ${describeLevel(point.activePriority)}. Your value takes effect when that clears, so release it unless you want that.`,
            };
        case 'mismatch':
            return {
                tone: 'warning',
                title: 'The controller holds another value',
                message: describeMismatch(outcome, format),
            };
        case 'refused':
            return {
                tone: 'alarm',
                title: 'Refused',
                message: `${describeError(error)} The old value stays.`,
            };
        case 'unknown':
            return { tone: 'warning', title: 'No answer', message: describeUnknown(outcome) };
        default:
            return { tone: 'alarm', title: 'Nothing was sent', message: describeError(error) };
    }
}
