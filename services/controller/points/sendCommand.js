import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController } from '../../../utils/abortSignals.js';
import { isDeviceFailure, isInconclusiveFailure } from '../../bacnet/codec/deviceErrors.js';
import { TagWriter } from '../../bacnet/codec/TagWriter.js';

const MAX_SEND_COUNT = 3;
/** How long an acknowledged command may take to show in the read-back. */
const SETTLE_TIMEOUT_MS = 2000;
const SETTLE_INTERVAL_MS = 500;
/** How often the point is read while its write has no answer. */
const UNANSWERED_INTERVAL_MS = 1000;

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

    /** Resolves with `{ error }`, which is null for an acknowledgement. */
    async function sendWrite(attemptSignal) {
        try {
            const onSend = () => sendCount++;
            await connection.writeProperty(write, { signal: attemptSignal, onSend });
            return { error: null };
        } catch (error) {
            if (sendCount === 0) {
                throw error;
            }
            return { error };
        }
    }

    /** Resolves with `{ writeStatus, point }`; the status is null unless it shows the command. */
    async function readBack(readSignal = signal) {
        const options = { signal: readSignal, isUserAction: true };
        const { point, error } = await pointReader.readCommandState(ref, options);
        if (error) {
            throw error;
        }
        return { writeStatus: getConfirmedStatus(command, point), point };
    }

    async function readBackUntilSettled() {
        for (let waitedMs = 0; ; waitedMs += SETTLE_INTERVAL_MS) {
            const result = await readBack();
            if (result.writeStatus !== null || waitedMs >= SETTLE_TIMEOUT_MS) {
                return result;
            }
            await connection.waitForDelay(SETTLE_INTERVAL_MS, { signal });
        }
    }

    async function readBackUntilConfirmed(attemptSignal) {
        for (;;) {
            await connection.waitForDelay(UNANSWERED_INTERVAL_MS, { signal: attemptSignal });
            const result = await readBack(attemptSignal);
            if (result.writeStatus !== null) {
                return result;
            }
        }
    }

    /** Resolves as `sendWrite` does, or with a confirming read-back if that arrives first. */
    async function sendAndWatch() {
        if (connection.getStatus().maxInFlight === 1) {
            return sendWrite(signal);
        }
        const attempt = createLinkedAbortController(signal);
        const answer = sendWrite(attempt.signal);
        const confirmation = readBackUntilConfirmed(attempt.signal).catch(() => answer);
        try {
            return await Promise.race([answer, confirmation]);
        } finally {
            attempt.abort();
        }
    }

    async function confirmRefused(error) {
        // The refusal of a second send says nothing about the first.
        if (isInconclusiveFailure(error) || sendCount > 1) {
            const result = await readBackUntilSettled();
            return result.writeStatus ? result : { ...result, writeStatus: 'refused', error };
        }
        const [read] = await Promise.allSettled([readBack()]);
        return { writeStatus: 'refused', point: read.value?.point ?? null, error };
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
        const outcome = await sendAndWatch();
        const { error } = outcome;
        if (outcome.writeStatus) {
            return outcome;
        }
        if (error === null) {
            const { writeStatus, point } = await readBackUntilSettled();
            return { writeStatus: writeStatus ?? 'mismatch', point };
        }
        if (isDeviceFailure(error)) {
            return confirmRefused(error);
        }
        if (error.code !== ErrorCode.TIMEOUT) {
            throw error;
        }
        const { writeStatus, point } = await readBack();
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
