import { AlarmState } from '../../../constants/alarms.js';
import { EventState, Transition } from '../../../constants/bacnetEvents.js';
import { ApduHeaderLength, ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { getPhoneWallClockMs } from '../../../utils/wallClock.js';
import { encodeAcknowledgeAlarm } from '../../bacnet/codec/alarmServices.js';
import { hasDeviceReason, isDeviceFailure } from '../../bacnet/codec/deviceErrors.js';
import { hasRecurred, listPendingTransitions, parseAlarmId } from './alarmId.js';
import { getAlarmState, getTransition } from './eventRules.js';
import { readEventSummary } from './readEventSummaries.js';

const MAX_SEND_COUNT = 3;
const READ_BACK_TIMEOUT_MS = 2000;
const READ_BACK_INTERVAL_MS = 500;
const DEFAULT_SOURCE = 'Plenum';

/**
 * Lists the values of 'Event State Acknowledged' to try. A device does not report which off-normal
 * state an object has left. OFFNORMAL matches any of them, except on a device that requires the
 * exact state; the timestamp confines each attempt to the same transition.
 */
function listEventStates(summary, transition) {
    if (getTransition(summary.eventState) === transition) {
        return [summary.eventState];
    }
    if (transition === Transition.TO_OFFNORMAL) {
        const { OFFNORMAL, HIGH_LIMIT, LOW_LIMIT, LIFE_SAFETY_ALARM } = EventState;
        return [OFFNORMAL, HIGH_LIMIT, LOW_LIMIT, LIFE_SAFETY_ALARM];
    }
    return [transition === Transition.TO_FAULT ? EventState.FAULT : EventState.NORMAL];
}

/** Resolves to the error of the request, or to null after a Simple-ACK. */
async function sendTransition(connection, { summary, transition, note }, options) {
    let lastError = null;
    for (const eventState of listEventStates(summary, transition)) {
        const request = {
            ref: summary.ref,
            eventState,
            timestampBytes: summary.timestamps[transition].bytes,
            source: note || DEFAULT_SOURCE,
            acknowledgedWallClockMs: getPhoneWallClockMs(Date.now()),
        };
        const maxLength = connection.maxApduLength - ApduHeaderLength.REQUEST;
        try {
            await connection.sendRequest({
                serviceChoice: ConfirmedService.ACKNOWLEDGE_ALARM,
                payload: encodeAcknowledgeAlarm(request, maxLength),
                isCommand: true,
                ...options,
            });
            return null;
        } catch (error) {
            if (!hasDeviceReason(error, 'invalid-event-state')) {
                return error;
            }
            lastError = error;
        }
    }
    return lastError;
}

/**
 * Sends each transition, and resolves to the error that decides the result, or null. A refusal
 * does not stop the others, because another operator may have just acknowledged that transition.
 */
async function sendTransitions(connection, { summary, pendingTransitions, note }, options) {
    let refusal = null;
    for (const transition of pendingTransitions) {
        const error = await sendTransition(connection, { summary, transition, note }, options);
        if (error && !isDeviceFailure(error)) {
            return error;
        }
        refusal ??= error;
    }
    return refusal;
}

async function readStatus(connection, listedAlarm, options) {
    const summary = await readEventSummary(connection, listedAlarm.ref, options);
    if (summary === null) {
        return { state: AlarmState.CLEARED, isRecurrence: false, pendingTransitions: [] };
    }
    return {
        summary,
        state: getAlarmState(summary),
        isRecurrence: hasRecurred(listedAlarm, summary),
        pendingTransitions: listPendingTransitions(listedAlarm, summary),
    };
}

function isPending(status) {
    return !status.isRecurrence && status.pendingTransitions.length > 0;
}

/** A device may update Acked_Transitions some time after its Simple-ACK. */
async function waitUntilAcknowledged(connection, listedAlarm, options) {
    let waitedMs = 0;
    let status = await readStatus(connection, listedAlarm, options);
    while (isPending(status) && waitedMs < READ_BACK_TIMEOUT_MS) {
        waitedMs += READ_BACK_INTERVAL_MS;
        await connection.waitForDelay(READ_BACK_INTERVAL_MS, options);
        status = await readStatus(connection, listedAlarm, options);
    }
    return status;
}

/**
 * Acknowledges the transitions that alarm `id` had when it was listed, and no later one. It reads
 * the object first, because some devices accept a timestamp other than their own. It rejects only
 * when it has sent no acknowledgement.
 *
 * @returns {Promise<{writeStatus: 'applied'|'mismatch'|'refused'|'unknown', state?: string,
 *     error?: PlenumError}>} `state` is the alarm's state as read back, with 'applied'.
 */
export async function acknowledgeAlarm(connection, { id, note }, { signal }) {
    const options = { isUserAction: true, signal };
    const listedAlarm = parseAlarmId(id);
    let status = await readStatus(connection, listedAlarm, options);

    for (let sendCount = 1; isPending(status); sendCount += 1) {
        const error = await sendTransitions(connection, { ...status, note }, options);
        const readBack = error ? readStatus : waitUntilAcknowledged;
        try {
            status = await readBack(connection, listedAlarm, options);
        } catch (readError) {
            return { writeStatus: 'unknown', error: readError };
        }
        if (!error) {
            return isPending(status)
                ? { writeStatus: 'mismatch' }
                : { writeStatus: 'applied', state: status.state };
        }
        const canResend = error.code === ErrorCode.TIMEOUT && sendCount < MAX_SEND_COUNT;
        if (isPending(status) && !canResend) {
            return { writeStatus: isDeviceFailure(error) ? 'refused' : 'unknown', error };
        }
    }

    if (status.isRecurrence) {
        const error = new PlenumError(ErrorCode.ALARM_CHANGED, `Alarm ${id} has occurred again`);
        return { writeStatus: 'refused', error };
    }
    return { writeStatus: 'applied', state: status.state };
}
