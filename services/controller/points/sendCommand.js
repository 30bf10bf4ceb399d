import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { isDeviceFailure } from '../../bacnet/codec/deviceErrors.js';
import { TagWriter } from '../../bacnet/codec/TagWriter.js';

const MAX_SEND_COUNT = 3;
/** How long an acknowledged command may take to show in the read-back. */
const SETTLE_TIMEOUT_MS = 2000;
const SETTLE_INTERVAL_MS = 500;

const VALUE_TAGS = {
    analog: ApplicationTag.REAL,
    binary: ApplicationTag.ENUMERATED,
    multistate: ApplicationTag.UNSIGNED,
};

/**
 * @typedef {object} Command
 * @property {string} ref
 * @property {'analog'|'binary'|'multistate'} type
 * @property {?number} value As the device stores it (float32 for analog); null releases the slot.
 * @property {number} priority
 * @property {{point: Point, detail: ?PointDetail}} earlierState The last read before the command.
 */

/** Returns 'applied' or 'preempted' when `point` shows the command, and null when it does not. */
function getConfirmedStatus({ value, priority }, point) {
    if (point.priorityArray === null) {
        return value !== null && point.value === value ? 'applied' : null;
    }
    if (point.priorityArray[priority - 1] !== value) {
        return null;
    }
    if (value !== null && point.activePriority < priority) {
        return 'preempted';
    }
    return value === null || point.value === value ? 'applied' : null;
}

/** Returns whether sending again would replace only what the first send was meant to replace. */
function isSlotUnchanged({ priority, earlierState }, point) {
    if (point.priorityArray === null) {
        return point.value === earlierState.point.value;
    }
    // When the slot was never read, only an empty one is known to hold nobody's command.
    const earlierSlotValue = earlierState.detail?.priorityArray?.[priority - 1] ?? null;
    return Object.is(point.priorityArray[priority - 1], earlierSlotValue);
}

/**
 * Sends `command`, and derives its status from what the device then holds. It throws only when
 * nothing was sent.
 *
 * @param {Command} command
 * @returns {Promise<{writeStatus: string, point: ?PointDetail, error?: PlenumError}>}
 */
export async function sendCommand({ connection, pointReader }, command, { signal }) {
    const { ref, type, value, priority } = command;
    const valueTag = value === null ? ApplicationTag.NULL : VALUE_TAGS[type];
    const valueBytes = new TagWriter().writeValue(valueTag, value).toBytes();
    const write = { ref, propertyId: PropertyId.PRESENT_VALUE, valueBytes, priority };
    const initialTimeoutCount = connection.getStatus().timeoutCount;
    let sendCount = 0;

    /** Resolves with null for an acknowledgement, and with the error for anything else. */
    async function sendWrite() {
        try {
            await connection.writeProperty(write, { signal, onSend: () => sendCount++ });
            return null;
        } catch (error) {
            if (sendCount === 0) {
                throw error;
            }
            return error;
        }
    }

    async function readBack() {
        const options = { signal, isUserAction: true };
        const { point, error } = await pointReader.readCommandState(ref, options);
        if (error) {
            throw error;
        }
        return point;
    }

    async function confirmAcknowledged() {
        for (let waitedMs = 0; ; waitedMs += SETTLE_INTERVAL_MS) {
            const point = await readBack();
            const writeStatus = getConfirmedStatus(command, point);
            if (writeStatus !== null || waitedMs >= SETTLE_TIMEOUT_MS) {
                return { writeStatus: writeStatus ?? 'mismatch', point };
            }
            await connection.waitForDelay(SETTLE_INTERVAL_MS, { signal });
        }
    }

    async function confirmRefused(error) {
        const [read] = await Promise.allSettled([readBack()]);
        const point = read.value ?? null;
        if (error.code !== ErrorCode.DEVICE_ABORTED) {
            return { writeStatus: 'refused', point, error };
        }
        // An Abort ends the transaction, but does not say whether the write was executed.
        if (point === null) {
            return { writeStatus: 'unknown', point, error };
        }
        const writeStatus = getConfirmedStatus(command, point);
        return writeStatus ? { writeStatus, point } : { writeStatus: 'refused', point, error };
    }

    /** A timeout of any other request means that the connection was lost in the meantime. */
    function canResend(point) {
        const timeoutCount = connection.getStatus().timeoutCount - initialTimeoutCount;
        return (
            sendCount < MAX_SEND_COUNT &&
            timeoutCount === sendCount &&
            isSlotUnchanged(command, point)
        );
    }

    async function sendUntilAnswered() {
        const error = await sendWrite();
        if (error === null) {
            return confirmAcknowledged();
        }
        if (isDeviceFailure(error)) {
            return confirmRefused(error);
        }
        if (error.code !== ErrorCode.TIMEOUT) {
            throw error;
        }
        const point = await readBack();
        const writeStatus = getConfirmedStatus(command, point);
        if (writeStatus !== null) {
            return { writeStatus, point };
        }
        return canResend(point) ? sendUntilAnswered() : { writeStatus: 'unknown', point, error };
    }

    try {
        return await sendUntilAnswered();
    } catch (error) {
        if (sendCount === 0) {
            throw error;
        }
        return { writeStatus: 'unknown', point: null, error };
    }
}
