import { bytesToHex } from '@noble/hashes/utils.js';

import { EventState, Transition, TRANSITIONS } from '../../../constants/bacnetEvents.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isObjectRef } from '../../bacnet/codec/objectRef.js';

const ALARM_ID_PATTERN = /^(.+)\/(\d+)\/([0-9a-f]+)\/([0-9a-f]+)\/([0-9a-f]+)$/;

/** Joins the ref, the event state and the timestamps, so that each transition changes the id. */
export function formatAlarmId({ ref, eventState, timestamps }) {
    const timestampHexes = (timestamps ?? []).map(({ bytes }) => bytesToHex(bytes));
    return [ref, eventState, ...timestampHexes].join('/');
}

/**
 * Throws INVALID_ARGUMENT unless `id` has the timestamps that an acknowledgement needs.
 *
 * @returns {{ref: string, eventState: number, timestampHexes: string[]}}
 */
export function parseAlarmId(id) {
    const [, ref, eventState, ...timestampHexes] = ALARM_ID_PATTERN.exec(id) ?? [];
    if (!isObjectRef(ref)) {
        const message = `id "${id}" does not identify an alarm with timestamps`;
        throw new PlenumError(ErrorCode.INVALID_ARGUMENT, message);
    }
    return { ref, eventState: Number(eventState), timestampHexes };
}

function hasSameTimestamp(listedAlarm, summary, transition) {
    const timestampHex = bytesToHex(summary.timestamps[transition].bytes);
    return timestampHex === listedAlarm.timestampHexes[transition];
}

/** Returns whether the object was raised again after `listedAlarm`, a result of parseAlarmId. */
export function hasRecurred(listedAlarm, summary) {
    const isRaisedState = summary.eventState !== EventState.NORMAL;
    return (
        (isRaisedState && summary.eventState !== listedAlarm.eventState) ||
        !hasSameTimestamp(listedAlarm, summary, Transition.TO_OFFNORMAL) ||
        !hasSameTimestamp(listedAlarm, summary, Transition.TO_FAULT)
    );
}

/** Lists the unacknowledged transitions of `summary`, without a return after `listedAlarm`. */
export function listPendingTransitions(listedAlarm, summary) {
    const isReturnListed =
        summary.eventState === listedAlarm.eventState &&
        hasSameTimestamp(listedAlarm, summary, Transition.TO_NORMAL);
    return TRANSITIONS.filter(
        (transition) =>
            !summary.ackedTransitions[transition] &&
            (transition !== Transition.TO_NORMAL || isReturnListed),
    );
}
