import { EventState, TRANSITIONS } from '../../../constants/bacnetEvents.js';
import { ApduHeaderLength } from '../../../constants/bacnetProtocol.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { createErrorReply, createRejectReply } from '../refusals.js';

const NOTIFY_TYPE_ALARM = 0;

/** The closing tag of the list and the moreEvents flag. */
const PAGE_TRAILER_LENGTH = 3;

function isListed(event) {
    return event.eventState !== EventState.NORMAL || event.getAckedTransitions().includes(false);
}

function encodeEventSummary(event) {
    const writer = new TagWriter()
        .writeObjectRef(event.ref, 0)
        .writeEnumerated(event.eventState, 1)
        .writeBitString(event.getAckedTransitions(), 2)
        .writeOpeningTag(3);
    event.getTimestamps().forEach((timestampBytes) => writer.writeRawBytes(timestampBytes));
    writer
        .writeClosingTag(3)
        .writeEnumerated(NOTIFY_TYPE_ALARM, 4)
        .writeBitString([true, true, true], 5)
        .writeOpeningTag(6);
    TRANSITIONS.forEach(() => writer.writeUnsigned(event.priority));
    return writer.writeClosingTag(6).toBytes();
}

function listEventsAfter(events, lastReceivedRef, options) {
    const index = events.findIndex((event) => event.ref === lastReceivedRef);
    if (index === -1) {
        throw createErrorReply('object', 'unknown-object');
    }
    return options.losesPagePosition && !isListed(events[index]) ? [] : events.slice(index + 1);
}

/** Answers GetEventInformation with as many events as one APDU holds. */
export function getEventInformation({ device, events, options }, { reader, maxUnsegmentedLength }) {
    if (!options.hasEventInformation) {
        throw createRejectReply('unrecognized-service');
    }
    const remainingEvents = reader.isAtEnd()
        ? events
        : listEventsAfter(events, reader.readObjectRef(0), options);

    const writer = new TagWriter().writeOpeningTag(0);
    let hasMoreEvents = false;
    for (const event of remainingEvents.filter(isListed)) {
        const summary = encodeEventSummary(event);
        hasMoreEvents = writer.length + summary.length + PAGE_TRAILER_LENGTH > maxUnsegmentedLength;
        if (hasMoreEvents) {
            break;
        }
        writer.writeRawBytes(summary);
    }
    const isFullPage =
        maxUnsegmentedLength + ApduHeaderLength.COMPLEX_ACK === device.options.maxApduLength;
    if (options.overflowsFullPage && hasMoreEvents && isFullPage) {
        throw createErrorReply('object', 'unknown-object');
    }
    return writer.writeClosingTag(0).writeBoolean(hasMoreEvents, 1).toBytes();
}

/** Answers GetAlarmSummary, which omits the alarms that have returned to normal. */
export function getAlarmSummary({ events, options }) {
    if (!options.hasAlarmSummary) {
        throw createRejectReply('unrecognized-service');
    }
    const writer = new TagWriter();
    for (const event of events.filter(({ eventState }) => eventState !== EventState.NORMAL)) {
        writer
            .writeObjectRef(event.ref)
            .writeEnumerated(event.eventState)
            .writeBitString(event.getAckedTransitions());
    }
    return writer.toBytes();
}
