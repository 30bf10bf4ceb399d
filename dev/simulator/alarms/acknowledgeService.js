import { bytesToHex } from '@noble/hashes/utils.js';

import { EventState } from '../../../constants/bacnetEvents.js';
import { readTimestamp } from '../../../services/bacnet/codec/alarmTimestamp.js';
import { getTransition } from '../../../services/controller/alarms/eventRules.js';
import { assertEndOfRequest, createErrorReply } from '../refusals.js';

/** @returns {{ref: string, eventState: number, timestampHex: string, source: string}} */
export function readAcknowledgement(reader) {
    reader.readUnsigned(0); // acknowledgingProcessIdentifier
    const ref = reader.readObjectRef(1);
    const eventState = reader.readEnumerated(2);
    const timestampHex = bytesToHex(reader.readEnclosedBytes(3));
    const source = reader.readCharacterString(4);
    reader.readList(readTimestamp, 5); // timeOfAcknowledgment
    assertEndOfRequest(reader);
    return { ref, eventState, timestampHex, source };
}

/** Marks one transition of `event` as acknowledged, or throws the refusal. */
export function applyAcknowledgement(event, { eventState, timestampHex }, options) {
    if (!event) {
        throw createErrorReply('object', 'no-alarm-configured');
    }
    const transition = getTransition(eventState);
    const occurrence = event.occurrences[transition];
    const isWildcardState = eventState === EventState.OFFNORMAL && !options.requiresExactEventState;
    if (!occurrence || (occurrence.eventState !== eventState && !isWildcardState)) {
        throw createErrorReply('services', 'invalid-event-state');
    }
    const isOwnTimestamp = timestampHex === bytesToHex(event.getTimestamps()[transition]);
    if (!isOwnTimestamp && !options.acceptsAnyTimestamp) {
        throw createErrorReply('services', 'invalid-time-stamp');
    }
    if (occurrence.isAcknowledged && options.refusesRepeatedAcknowledgement) {
        throw createErrorReply('services', 'invalid-event-state');
    }
    occurrence.isAcknowledged ||= !options.discardsAcknowledgements;
}
