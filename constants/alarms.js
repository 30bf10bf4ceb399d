export const AlarmState = Object.freeze({
    ACTIVE_UNACKED: 'activeUnacked',
    ACTIVE_ACKED: 'activeAcked',
    RETURNED_UNACKED: 'returnedUnacked',
    CLEARED: 'cleared',
});

/** The states that the badge counts. */
export const UNACKNOWLEDGED_STATES = Object.freeze([
    AlarmState.ACTIVE_UNACKED,
    AlarmState.RETURNED_UNACKED,
]);

/** The longest acknowledgement note, in characters. */
export const MAX_NOTE_LENGTH = 100;
