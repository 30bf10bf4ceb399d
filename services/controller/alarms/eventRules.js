import { AlarmState } from '../../../constants/alarms.js';
import { EventState, Transition } from '../../../constants/bacnetEvents.js';

/** Returns the transition that leads to `eventState`. */
export function getTransition(eventState) {
    if (eventState === EventState.NORMAL) {
        return Transition.TO_NORMAL;
    }
    return eventState === EventState.FAULT ? Transition.TO_FAULT : Transition.TO_OFFNORMAL;
}

/** An alarm is unacknowledged for as long as any of its transitions is. */
export function getAlarmState({ eventState, ackedTransitions }) {
    const isAcknowledged = ackedTransitions.every(Boolean);
    if (eventState === EventState.NORMAL) {
        return isAcknowledged ? AlarmState.CLEARED : AlarmState.RETURNED_UNACKED;
    }
    return isAcknowledged ? AlarmState.ACTIVE_ACKED : AlarmState.ACTIVE_UNACKED;
}

/** Sorts timestamps newest first: dates, then times of day, then sequence numbers, then unused. */
export function compareTimestamps(left, right) {
    for (const field of ['wallClockMs', 'timeOfDayMs', 'sequenceNumber']) {
        const leftValue = left?.[field] ?? -Infinity;
        const rightValue = right?.[field] ?? -Infinity;
        if (leftValue !== rightValue) {
            return leftValue > rightValue ? -1 : 1;
        }
    }
    return 0;
}

/** Returns the transition that raised the alarm, also after it has returned to normal. */
export function getRaisingTransition({ eventState, ackedTransitions, timestamps }) {
    const { TO_OFFNORMAL, TO_FAULT } = Transition;
    if (eventState !== EventState.NORMAL) {
        return getTransition(eventState);
    }
    if (ackedTransitions[TO_OFFNORMAL] !== ackedTransitions[TO_FAULT]) {
        return ackedTransitions[TO_OFFNORMAL] ? TO_FAULT : TO_OFFNORMAL;
    }
    const isFaultNewer = compareTimestamps(timestamps?.[TO_FAULT], timestamps?.[TO_OFFNORMAL]) < 0;
    return isFaultNewer ? TO_FAULT : TO_OFFNORMAL;
}
