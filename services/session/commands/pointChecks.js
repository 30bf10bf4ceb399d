import { RESERVED_PRIORITY } from '../../../constants/bacnetObjects.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import {
    getSlotValue,
    getViewSettings,
    getWritableRange,
    isOwnSlot,
    isPointRenamed,
    isSameValue,
    listReleasablePriorities,
} from '../commandRules.js';

/** Throws unless the session has screens that may command, and `priority` may be sent. */
export function assertCommandAllowed({ view, priority }) {
    if (!view) {
        throw new PlenumError(ErrorCode.VIEW_ONLY, 'System Screens cannot command points');
    }
    if (priority === RESERVED_PRIORITY) {
        throw new PlenumError(ErrorCode.INVALID_PRIORITY, `priority ${priority} is reserved`);
    }
}

function assertReadable(point) {
    if (point.errorCode) {
        throw new PlenumError(point.errorCode, `${point.ref} could not be read before the command`);
    }
}

function assertSameName(point, shownPoint, view) {
    const isRenamed = isPointRenamed(point, getViewSettings(view, point.ref));
    const serializeMeaning = ({ name, units, states }) => JSON.stringify([name, units, states]);
    if (isRenamed || serializeMeaning(point) !== serializeMeaning(shownPoint)) {
        throw new PlenumError(
            ErrorCode.POINT_RENAMED,
            `${point.ref} has another name, units or states`,
        );
    }
}

function assertSameSlot(point, shownPoint, priority) {
    const slotValue = getSlotValue(point, priority);
    const shownValue = getSlotValue(shownPoint, priority);
    const hasSameKind = Boolean(point.priorityArray) === Boolean(shownPoint.priorityArray);
    if (!hasSameKind || !isSameValue(slotValue, shownValue)) {
        throw new PlenumError(
            ErrorCode.SLOT_CHANGED,
            `Slot ${priority} of ${point.ref} holds ${slotValue}; the user saw ${shownValue}`,
            { details: { point } },
        );
    }
}

function assertInRange(point, value, view) {
    if (!Number.isFinite(value)) {
        throw new PlenumError(ErrorCode.INVALID_VALUE, `value ${value} is not a finite number`);
    }
    const { min, max } = getWritableRange(point, getViewSettings(view, point.ref));
    const isBelow = min !== null && Math.fround(value) < Math.fround(min);
    const isAbove = max !== null && Math.fround(value) > Math.fround(max);
    if (isBelow || isAbove) {
        throw new PlenumError(ErrorCode.OUT_OF_RANGE, `value ${value} is not in ${min}..${max}`, {
            details: { min, max },
        });
    }
}

/** Throws unless `value` may be written. `point` is fresh; `shownPoint` is what the user saw. */
export function assertWriteAllowed({ point, shownPoint, value, priority, view }) {
    assertReadable(point);
    if (!point.writable) {
        throw new PlenumError(ErrorCode.POINT_NOT_WRITABLE, `${point.ref} is not writable`);
    }
    assertSameName(point, shownPoint, view);
    assertInRange(point, value, view);
    assertSameSlot(point, shownPoint, priority);
}

/** Throws unless the slot may be released. Our own slot may be, even on a renamed point. */
export function assertReleaseAllowed(command) {
    const { point, shownPoint, priority, writePriority, overrides, view } = command;
    assertReadable(point);
    assertSameSlot(point, shownPoint, priority);
    if (!isOwnSlot(point, priority, overrides)) {
        assertSameName(point, shownPoint, view);
    }
    if (!listReleasablePriorities(point, writePriority, overrides).includes(priority)) {
        throw new PlenumError(
            ErrorCode.RELEASE_NOT_ALLOWED,
            `Slot ${priority} of ${point.ref} is empty or belongs to another writer`,
        );
    }
}
