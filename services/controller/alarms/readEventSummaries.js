import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import {
    decodeGetAlarmSummaryAck,
    decodeGetEventInformationAck,
    encodeGetEventInformation,
    readAckedTransitions,
    readEventTimestamps,
} from '../../bacnet/codec/alarmServices.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { isUnknownObject } from '../../bacnet/codec/deviceErrors.js';

const MAX_ALARM_COUNT = 2000;
const MAX_LISTING_ATTEMPTS = 3;
const REDUCED_APDU_LENGTHS = [1024, 480, 206, 128];
const EVENT_TIMESTAMPS_LENGTH_BYTES = 36;

function assertAlarmCount(alarmCount) {
    if (alarmCount > MAX_ALARM_COUNT) {
        throw new PlenumError(
            ErrorCode.LIMIT_EXCEEDED,
            `The device lists more than ${MAX_ALARM_COUNT} alarms`,
            { details: { subject: 'alarms', limit: MAX_ALARM_COUNT } },
        );
    }
}

/** `unansweredRef` is set when the list ended with an empty page after that ref. */
async function readPages(connection, options) {
    const summariesByRef = new Map();
    let lastReceivedRef = null;
    let page;
    do {
        page = await connection.sendRequest({
            serviceChoice: ConfirmedService.GET_EVENT_INFORMATION,
            payload: encodeGetEventInformation(lastReceivedRef),
            decodeReply: decodeGetEventInformationAck,
            ...options,
        });
        const previousCount = summariesByRef.size;
        page.summaries.forEach((summary) => summariesByRef.set(summary.ref, summary));
        assertAlarmCount(summariesByRef.size);
        if (page.hasMoreEvents && summariesByRef.size === previousCount) {
            throw createMalformedError(`The page after ${lastReceivedRef} has no new event`);
        }
        lastReceivedRef = page.summaries.at(-1)?.ref ?? lastReceivedRef;
    } while (page.hasMoreEvents);

    return {
        summaries: [...summariesByRef.values()],
        unansweredRef: page.summaries.length === 0 ? lastReceivedRef : null,
    };
}

/**
 * Reads every page of GetEventInformation.
 *
 * When the last alarm of a page clears before the next request, a device may lose its position and
 * answer with an empty page, which would hide the remaining alarms. So such an end counts only when
 * a second listing ends at the same alarm.
 *
 * unknown-object means that the alarm's object was deleted or, from bacnet-stack 1.9, that a full
 * page overflowed the device's buffer. A new listing with shorter pages recovers from both.
 */
export async function readEventInformation(connection, options) {
    let acceptedApduLength;
    let previousUnansweredRef = null;
    let lastError;
    for (let attempt = 0; attempt < MAX_LISTING_ATTEMPTS; attempt += 1) {
        try {
            const { summaries, unansweredRef } = await readPages(connection, {
                ...options,
                acceptedApduLength,
            });
            if (unansweredRef === null || unansweredRef === previousUnansweredRef) {
                return summaries;
            }
            previousUnansweredRef = unansweredRef;
            lastError = createMalformedError(`The event list was cut short after ${unansweredRef}`);
        } catch (error) {
            if (!isUnknownObject(error)) {
                throw error;
            }
            acceptedApduLength = REDUCED_APDU_LENGTHS.find(
                (length) => length < connection.maxApduLength,
            );
            lastError = error;
        }
    }
    throw lastError;
}

/** Reads the active alarms with GetAlarmSummary, which gives no timestamps or priorities. */
export async function readAlarmSummary(connection, options) {
    const summaries = await connection.sendRequest({
        serviceChoice: ConfirmedService.GET_ALARM_SUMMARY,
        payload: new Uint8Array(0),
        decodeReply: decodeGetAlarmSummaryAck,
        ...options,
    });
    assertAlarmCount(summaries.length);
    return [...new Map(summaries.map((summary) => [summary.ref, summary])).values()];
}

/**
 * Reads the event status of one object from its properties, or from the event list when the device
 * does not give them. Returns null for an object that is absent from that list: it has cleared.
 */
export async function readEventSummary(connection, ref, options) {
    const results = await connection.readProperties(
        [
            { ref, propertyId: PropertyId.EVENT_STATE },
            { ref, propertyId: PropertyId.ACKED_TRANSITIONS, decode: readAckedTransitions },
            {
                ref,
                propertyId: PropertyId.EVENT_TIME_STAMPS,
                decode: readEventTimestamps,
                valueLength: EVENT_TIMESTAMPS_LENGTH_BYTES,
            },
        ],
        options,
    );
    if (results.some((result) => result.error)) {
        const summaries = await readEventInformation(connection, options);
        return summaries.find((summary) => summary.ref === ref) ?? null;
    }
    const [eventState, ackedTransitions, timestamps] = results.map((result) => result.value);
    return { ref, eventState, ackedTransitions, timestamps, priorities: null };
}
