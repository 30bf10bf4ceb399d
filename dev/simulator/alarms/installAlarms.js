import { millisecondsInMinute } from 'date-fns/constants';

import { EventState } from '../../../constants/bacnetEvents.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { createErrorReply } from '../refusals.js';
import { applyAcknowledgement, readAcknowledgement } from './acknowledgeService.js';
import { createEvent } from './createEvent.js';
import { evaluateEventState } from './evaluateEventState.js';
import { getAlarmSummary, getEventInformation } from './listingServices.js';

const DEFAULT_ALARM_OPTIONS = Object.freeze({
    /** Or 'time', 'sequenceNumber' or 'unused' (all FF). */
    timestampKind: 'dateTime',
    hasEventInformation: true,
    hasAlarmSummary: true,
    /** The page after an alarm that has just cleared is empty. */
    losesPagePosition: false,
    /** Answers unknown-object when the list exceeds a page of the device's own APDU length. */
    overflowsFullPage: false,
    refusesRepeatedAcknowledgement: false,
    /** OFFNORMAL does not match a transition to HIGH_LIMIT or LOW_LIMIT. */
    requiresExactEventState: false,
    /** An old timestamp acknowledges the latest occurrence. */
    acceptsAnyTimestamp: false,
    /** Answers with a Simple-ACK and changes nothing. */
    discardsAcknowledgements: false,
});

/**
 * An event on an existing object.
 *
 * @typedef {object} AlarmDefinition
 * @property {string} ref
 * @property {string} [message] Without it, the object has no Event_Message_Texts.
 * @property {number} [priority]
 * @property {number} [highLimit]
 * @property {number} [lowLimit]
 * @property {number} [deadband]
 * @property {(value: number) => boolean} [isOffnormal] The condition, in place of limits.
 * @property {number} [timeDelaySec] How long a condition must last before the state changes.
 * @property {{eventState: number, ageMinutes: number, isAcknowledged?: boolean}[]} [history]
 *     Past transitions, oldest first.
 */

function addEventProperties(device, event) {
    const { ref } = event;
    device.setProperty(ref, PropertyId.EVENT_STATE, {
        encode: (writer) => writer.writeEnumerated(event.eventState),
    });
    device.setProperty(ref, PropertyId.ACKED_TRANSITIONS, {
        encode: (writer) => writer.writeBitString(event.getAckedTransitions()),
    });
    device.setProperty(ref, PropertyId.EVENT_TIME_STAMPS, {
        getElements: event.getTimestamps,
        encodeElement: (writer, timestampBytes) => writer.writeRawBytes(timestampBytes),
    });
    if (event.definition.message) {
        device.setProperty(ref, PropertyId.EVENT_MESSAGE_TEXTS, {
            getElements: event.getMessageTexts,
            encodeElement: (writer, text) => writer.writeCharacterString(text),
        });
    }
}

/**
 * Adds the alarm services, and puts their controls in `device.alarms`, whose `acknowledgements`
 * holds every AcknowledgeAlarm received.
 *
 * @param {AlarmDefinition[]} definitions
 */
export function installAlarms(device, definitions) {
    const options = Object.seal({ ...DEFAULT_ALARM_OPTIONS });
    const events = [];
    const acknowledgements = [];
    const conditionSecondsByRef = new Map();
    let sequenceNumber = 0;

    function findEvent(ref) {
        return events.find((event) => event.ref === ref);
    }

    function recordTransition(event, { eventState, wallClockMs, isAcknowledged = false }) {
        sequenceNumber += 1;
        event.recordTransition({ eventState, wallClockMs, sequenceNumber, isAcknowledged });
    }

    function addAlarm(definition) {
        const event = createEvent(device, definition, options);
        events.push(event);
        addEventProperties(device, event);
        for (const { ageMinutes, ...transition } of definition.history ?? []) {
            const wallClockMs = device.getWallClockMs() - ageMinutes * millisecondsInMinute;
            recordTransition(event, { ...transition, wallClockMs });
        }
    }

    function setEventState(ref, eventState) {
        recordTransition(findEvent(ref), { eventState, wallClockMs: device.getWallClockMs() });
    }

    /** Acknowledges every transition, as another workstation would. */
    function acknowledgeLocally(ref) {
        for (const occurrence of findEvent(ref).occurrences.filter(Boolean)) {
            occurrence.isAcknowledged = true;
        }
    }

    function clearAlarm(ref) {
        setEventState(ref, EventState.NORMAL);
        acknowledgeLocally(ref);
    }

    device.addTickListener(({ wallClockMs }) => {
        for (const event of events) {
            const eventState = evaluateEventState(device.getPoint(event.ref), event);
            const previousSeconds = conditionSecondsByRef.get(event.ref) ?? 0;
            const conditionSeconds = eventState === event.eventState ? 0 : previousSeconds + 1;
            conditionSecondsByRef.set(event.ref, conditionSeconds);
            if (conditionSeconds > (event.definition.timeDelaySec ?? 0)) {
                recordTransition(event, { eventState, wallClockMs });
            }
        }
    });
    device.addService(ConfirmedService.GET_EVENT_INFORMATION, (request) =>
        getEventInformation({ device, events, options }, request),
    );
    device.addService(ConfirmedService.GET_ALARM_SUMMARY, () =>
        getAlarmSummary({ events, options }),
    );
    device.addService(ConfirmedService.ACKNOWLEDGE_ALARM, ({ reader, source }) => {
        const acknowledgement = readAcknowledgement(reader);
        const { ref } = acknowledgement;
        acknowledgements.push(acknowledgement);
        device.checkWriteAccess({ source, serviceChoice: ConfirmedService.ACKNOWLEDGE_ALARM, ref });
        if (device.options.writeHandling === 'deny') {
            throw createErrorReply('services', 'service-request-denied');
        }
        applyAcknowledgement(findEvent(ref), acknowledgement, options);
    });

    definitions.forEach(addAlarm);
    device.alarms = {
        addAlarm,
        setEventState,
        acknowledgeLocally,
        clearAlarm,
        setOptions: (patch) => Object.assign(options, patch),
        acknowledgements,
    };
}
