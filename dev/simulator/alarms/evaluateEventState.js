import { EventState } from '../../../constants/bacnetEvents.js';

/** The OUT_OF_RANGE algorithm: a limit is left only by the width of the deadband. */
function evaluateLimits(value, eventState, definition) {
    const { highLimit = Infinity, lowLimit = -Infinity, deadband = 0 } = definition;
    if (value > highLimit - (eventState === EventState.HIGH_LIMIT ? deadband : 0)) {
        return EventState.HIGH_LIMIT;
    }
    if (value < lowLimit + (eventState === EventState.LOW_LIMIT ? deadband : 0)) {
        return EventState.LOW_LIMIT;
    }
    return EventState.NORMAL;
}

/** Returns the state that the point calls for now. An event without a condition keeps its state. */
export function evaluateEventState(point, { definition, eventState }) {
    const { highLimit, lowLimit, isOffnormal } = definition;
    if (highLimit === undefined && lowLimit === undefined && !isOffnormal) {
        return eventState;
    }
    if (point.statusFlags.isFault) {
        return EventState.FAULT;
    }
    if (isOffnormal) {
        return isOffnormal(point.getValue()) ? EventState.OFFNORMAL : EventState.NORMAL;
    }
    return evaluateLimits(point.getValue(), eventState, definition);
}
