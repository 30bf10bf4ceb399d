import { EventState, Transition, TRANSITIONS } from '../../../constants/bacnetEvents.js';
import { encodeDateTimeTimestamp } from '../../../services/bacnet/codec/alarmTimestamp.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { getTransition } from '../../../services/controller/alarms/eventRules.js';
import { splitWallClockMs } from '../../../utils/wallClock.js';

const DEFAULT_PRIORITY = 100;
const UNUSED_FIELD = [0xff, 0xff, 0xff, 0xff];
const UNUSED_DATE_TIME = Uint8Array.of(0x2e, 0xa4, ...UNUSED_FIELD, 0xb4, ...UNUSED_FIELD, 0x2f);
const UNUSED_TIME = Uint8Array.of(0x0c, ...UNUSED_FIELD);

/** Encoders by the `timestampKind` option. `occurrence` is null before the first transition. */
const TIMESTAMP_ENCODERS = {
    dateTime: (occurrence) =>
        occurrence ? encodeDateTimeTimestamp(occurrence.wallClockMs) : UNUSED_DATE_TIME,
    time: (occurrence) =>
        occurrence
            ? new TagWriter().writeTime(splitWallClockMs(occurrence.wallClockMs).time, 0).toBytes()
            : UNUSED_TIME,
    sequenceNumber: (occurrence) =>
        new TagWriter().writeUnsigned(occurrence?.sequenceNumber ?? 0, 1).toBytes(),
    unused: () => UNUSED_DATE_TIME,
};

/** The event status of one object: its state, and the latest occurrence of each transition. */
export function createEvent(device, definition, options) {
    const occurrences = TRANSITIONS.map(() => null);
    const point = device.getPoint(definition.ref);

    const event = {
        ref: definition.ref,
        definition,
        eventState: EventState.NORMAL,
        priority: definition.priority ?? DEFAULT_PRIORITY,
        occurrences,

        getAckedTransitions() {
            return occurrences.map((occurrence) => occurrence?.isAcknowledged ?? true);
        },

        getTimestamps() {
            return occurrences.map(TIMESTAMP_ENCODERS[options.timestampKind]);
        },

        getMessageTexts() {
            const texts = [definition.message, 'Sensor fault', 'Returned to normal'];
            return texts.map((text, transition) => (occurrences[transition] ? text : ''));
        },

        /** @param {{eventState, wallClockMs, sequenceNumber, isAcknowledged}} occurrence */
        recordTransition(occurrence) {
            const transition = getTransition(occurrence.eventState);
            occurrences[transition] = occurrence;
            event.eventState = occurrence.eventState;
            if (point) {
                point.eventState = occurrence.eventState;
                point.statusFlags.isInAlarm = transition !== Transition.TO_NORMAL;
            }
        },
    };
    return event;
}
