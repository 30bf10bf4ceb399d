/** BACnetEventState. Every value except NORMAL and FAULT, proprietary ones too, is off-normal. */
export const EventState = Object.freeze({
    NORMAL: 0,
    FAULT: 1,
    OFFNORMAL: 2,
    HIGH_LIMIT: 3,
    LOW_LIMIT: 4,
    LIFE_SAFETY_ALARM: 5,
});

/** Indexes into Acked_Transitions, Event_Time_Stamps, Event_Message_Texts and the priorities. */
export const Transition = Object.freeze({ TO_OFFNORMAL: 0, TO_FAULT: 1, TO_NORMAL: 2 });

export const TRANSITIONS = Object.freeze(Object.values(Transition));
