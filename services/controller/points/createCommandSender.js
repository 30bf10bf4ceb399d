import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { assertCommandable, assertWritableValue } from './commandChecks.js';
import { sendCommand } from './sendCommand.js';

/** Checks and sends the commands of one connection, one at a time for each point. */
export function createCommandSender(connection, pointReader) {
    const busyRefs = new Set();

    /** Returns `{ point, detail }` from the last read, and reads the point first if need be. */
    async function getEarlierState(ref, { isDetailRequired, signal }) {
        const cached = pointReader.getCachedPoint(ref);
        if (cached !== null && !(isDetailRequired && cached.detail === null)) {
            return { ...cached };
        }
        const detail = await pointReader.readPoint(ref, { signal });
        return { point: detail, detail };
    }

    async function runCommand(ref, priority, { isRelease, value, signal }) {
        assertCommandable(ref, priority);
        if (busyRefs.has(ref)) {
            throw new PlenumError(
                ErrorCode.COMMAND_IN_PROGRESS,
                `${ref} has a command in progress`,
            );
        }
        busyRefs.add(ref);
        try {
            const earlierState = await getEarlierState(ref, {
                isDetailRequired: isRelease,
                signal,
            });
            const { type } = earlierState.point;
            const command = { ref, type, priority, earlierState, value: null };
            if (!isRelease) {
                assertWritableValue(earlierState.point, value);
                command.value = type === 'analog' ? Math.fround(value) : value;
            } else if (!earlierState.detail?.priorityArray) {
                throw new PlenumError(
                    ErrorCode.RELEASE_NOT_ALLOWED,
                    `${ref} has no Priority_Array`,
                );
            }
            return await sendCommand({ connection, pointReader }, command, { signal });
        } finally {
            busyRefs.delete(ref);
        }
    }

    return {
        writePoint: (ref, value, priority, { signal } = {}) =>
            runCommand(ref, priority, { isRelease: false, value, signal }),
        release: (ref, priority, { signal } = {}) =>
            runCommand(ref, priority, { isRelease: true, signal }),
    };
}
