import { ErrorCode } from '../../constants/errorCodes.js';
import { describeError } from '../../utils/describeError.js';
import { getPointTitle } from '../../utils/pointStatus.js';

const CONNECTION_ERROR_CODES = [ErrorCode.NOT_CONNECTED, ErrorCode.CANCELLED, ErrorCode.TIMEOUT];
const NOT_TRIED_REASON = 'Not tried, because the controller stopped answering.';

function describeProblem({ writeStatus, error }) {
    if (writeStatus === 'unknown') {
        return 'No answer. It may or may not be released.';
    }
    if (writeStatus === 'mismatch') {
        return 'The controller accepted the release but still holds a value.';
    }
    if (error?.code === ErrorCode.SLOT_CHANGED) {
        return 'Skipped, because its value has changed.';
    }
    return describeError(error);
}

/**
 * Releases the slots of `releases` (`{ point, priorities }`), one at a time. It stops when the
 * controller stops answering, so that nothing is sent after a reconnection.
 * @returns {Promise<{releasedCount: number, problems: {name, priority, reason}[]}>}
 */
export async function releaseSlots(session, releases) {
    const slots = releases.flatMap(({ point, priorities }) =>
        priorities.map((priority) => ({ point, priority })),
    );
    const problems = [];
    let hasStopped = false;

    for (const { point, priority } of slots) {
        const slotLabel = { name: getPointTitle(point), priority };
        if (hasStopped) {
            problems.push({ ...slotLabel, reason: NOT_TRIED_REASON });
            continue;
        }
        const result = await session
            .releasePoint({ point, priority })
            .catch((error) => ({ error }));
        if (result.writeStatus !== 'applied') {
            problems.push({ ...slotLabel, reason: describeProblem(result) });
            hasStopped =
                result.writeStatus === 'unknown' ||
                CONNECTION_ERROR_CODES.includes(result.error?.code);
        }
    }
    return { releasedCount: slots.length - problems.length, problems };
}
