import { Buffer } from 'buffer';

import { TRANSITIONS } from '../../../constants/bacnetEvents.js';
import { encodeDateTimeTimestamp, readTimestamp } from './alarmTimestamp.js';
import { createMalformedError } from './createMalformedError.js';
import { TagWriter } from './TagWriter.js';

/** Plenum is not a notification recipient, so the standard leaves this value to it. */
const ACKNOWLEDGING_PROCESS_ID = 1;

/**
 * The event status of one object. Each array has one element per transition.
 *
 * @typedef {object} EventSummary
 * @property {string} ref
 * @property {number} eventState
 * @property {boolean[]} ackedTransitions
 * @property {?import('./alarmTimestamp.js').Timestamp[]} timestamps null from GetAlarmSummary.
 * @property {?number[]} priorities null from GetAlarmSummary.
 */

function requireEachTransition(name, elements) {
    if (elements.length < TRANSITIONS.length) {
        throw createMalformedError(`${name} has ${elements.length} elements, expected 3`);
    }
    return elements.slice(0, TRANSITIONS.length);
}

/** Reads BACnetEventTransitionBits as three booleans. */
export function readAckedTransitions(reader, contextTag) {
    return requireEachTransition('ackedTransitions', reader.readBitString(contextTag));
}

/** Reads the three timestamps of Event_Time_Stamps. */
export function readEventTimestamps(reader, contextTag) {
    return requireEachTransition('timestamps', reader.readList(readTimestamp, contextTag));
}

function decodeEventSummary(reader) {
    const ref = reader.readObjectRef(0);
    const eventState = reader.readEnumerated(1);
    const ackedTransitions = readAckedTransitions(reader, 2);
    const timestamps = readEventTimestamps(reader, 3);
    reader.readEnumerated(4); // notifyType
    reader.readBitString(5); // eventEnable
    const priorities = requireEachTransition(
        'priorities',
        reader.readList(() => reader.readUnsigned(), 6),
    );
    return { ref, eventState, ackedTransitions, timestamps, priorities };
}

/** Encodes a GetEventInformation request. `lastReceivedRef` is null for the first page. */
export function encodeGetEventInformation(lastReceivedRef) {
    const writer = new TagWriter();
    if (lastReceivedRef !== null) {
        writer.writeObjectRef(lastReceivedRef, 0);
    }
    return writer.toBytes();
}

/** @returns {{summaries: EventSummary[], hasMoreEvents: boolean}} */
export function decodeGetEventInformationAck(reader) {
    const summaries = reader.readList(decodeEventSummary, 0);
    return { summaries, hasMoreEvents: reader.readBoolean(1) };
}

/** @returns {EventSummary[]} */
export function decodeGetAlarmSummaryAck(reader) {
    const summaries = [];
    while (!reader.isAtEnd()) {
        summaries.push({
            ref: reader.readObjectRef(),
            eventState: reader.readEnumerated(),
            ackedTransitions: readAckedTransitions(reader),
            timestamps: null,
            priorities: null,
        });
    }
    return summaries;
}

function writeAcknowledgeAlarm(request, source) {
    return new TagWriter()
        .writeUnsigned(ACKNOWLEDGING_PROCESS_ID, 0)
        .writeObjectRef(request.ref, 1)
        .writeEnumerated(request.eventState, 2)
        .writeEnclosedBytes(request.timestampBytes, 3)
        .writeCharacterString(source, 4)
        .writeEnclosedBytes(encodeDateTimeTimestamp(request.acknowledgedWallClockMs), 5)
        .toBytes();
}

/**
 * Encodes an AcknowledgeAlarm request, and drops whole characters from the end of `source` until
 * the request fits in `maxLength` bytes.
 *
 * @param {{ref: string, eventState: number, timestampBytes: Uint8Array, source: string,
 *     acknowledgedWallClockMs: number}} request
 */
export function encodeAcknowledgeAlarm(request, maxLength) {
    const characters = Array.from(request.source);
    let excessLength = writeAcknowledgeAlarm(request, request.source).length - maxLength;
    while (excessLength > 0 && characters.length > 0) {
        excessLength -= Buffer.byteLength(characters.pop());
    }
    return writeAcknowledgeAlarm(request, characters.join(''));
}
