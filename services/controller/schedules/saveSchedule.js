import { ErrorCode } from '../../../constants/errorCodes.js';
import { throwIfAborted } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isDeviceFailure, isInconclusiveFailure } from '../../bacnet/codec/deviceErrors.js';
import { haveEqualEntries, haveEqualSettings } from './compareSchedules.js';
import { planScheduleWrites } from './planScheduleWrites.js';
import { readScheduleProperties } from './readScheduleProperties.js';
import { listScheduleProblems } from './validateSchedule.js';

/** How long a controller may take to show a write that it has acknowledged. */
const READ_BACK_DELAY_MS = 2000;

async function readHeldSchedule(connection, original, options) {
    const [properties] = await readScheduleProperties(connection, [original.ref], options);
    if (properties.error) {
        throw properties.error;
    }
    return { ...original, ...properties };
}

/** Does everything that precedes the first write. It throws when the save must not start. */
async function prepareSave(connection, schedule, { original, expected }, options) {
    const problems = listScheduleProblems(schedule, original);
    if (problems.length > 0) {
        const message = `${original.ref} is invalid: ${JSON.stringify(problems)}`;
        throw new PlenumError(ErrorCode.SCHEDULE_INVALID, message, { details: { problems } });
    }
    const current = await readHeldSchedule(connection, original, options);
    const isExpected = haveEqualEntries(current, expected) || haveEqualEntries(current, schedule);
    if (!isExpected || !haveEqualSettings(current, original)) {
        const message = `${original.ref} changed after it was read`;
        throw new PlenumError(ErrorCode.SCHEDULE_CHANGED, message);
    }
    throwIfAborted(options.signal);
    return { current, plans: planScheduleWrites(schedule, current, connection.maxApduLength) };
}

/** Writes one property. A device that refuses the first write by index gets it in segments. */
async function sendPlan(connection, ref, { wholeWrite, indexedWrites }, options) {
    const [firstWrite, ...laterWrites] = indexedWrites ?? [wholeWrite];
    try {
        await connection.writeProperty({ ref, ...firstWrite }, options);
    } catch (error) {
        const isIndexRefused = indexedWrites !== null && isDeviceFailure(error);
        if (isIndexRefused && (await connection.writeInSegments({ ref, ...wholeWrite }, options))) {
            return;
        }
        throw error;
    }
    for (const write of laterWrites) {
        await connection.writeProperty({ ref, ...write }, options);
    }
}

/** Sends the plans in order, and stops at the first failure. Returns its error, if any. */
async function sendPlans(connection, ref, plans, { signal }) {
    try {
        for (const plan of plans) {
            await sendPlan(connection, ref, plan, { signal });
        }
        return undefined;
    } catch (error) {
        return error;
    }
}

async function readBack(connection, schedule, writeError, options) {
    const held = await readHeldSchedule(connection, schedule, options);
    const isRefused = isDeviceFailure(writeError) && !isInconclusiveFailure(writeError);
    if (haveEqualEntries(held, schedule) || isRefused) {
        return held;
    }
    await connection.waitForDelay(READ_BACK_DELAY_MS, options);
    return readHeldSchedule(connection, schedule, options);
}

function getFailureStatus(hasChanged, writeError) {
    if (hasChanged || !writeError) {
        return 'mismatch';
    }
    return isDeviceFailure(writeError) ? 'refused' : 'unknown';
}

/** Validates, reads again, writes and verifies. See writeSchedule in createScheduleCalls.js. */
export async function saveSchedule(connection, schedule, { original, expected, signal }) {
    const options = { isUserAction: true, signal };
    let prepared;
    try {
        prepared = await prepareSave(connection, schedule, { original, expected }, options);
    } catch (error) {
        return { writeStatus: 'notSent', schedule: null, error };
    }
    const writeError = await sendPlans(connection, original.ref, prepared.plans, options);
    let held;
    try {
        held = await readBack(connection, schedule, writeError, options);
    } catch (readError) {
        return { writeStatus: 'unknown', schedule: null, error: writeError ?? readError };
    }
    if (haveEqualEntries(held, schedule)) {
        return { writeStatus: 'applied', schedule: held };
    }
    const writeStatus = getFailureStatus(!haveEqualEntries(held, prepared.current), writeError);
    return { writeStatus, schedule: held, error: writeError };
}
