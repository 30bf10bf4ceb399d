import { AlarmState, MAX_NOTE_LENGTH } from '../../../constants/alarms.js';
import { EventState, Transition } from '../../../constants/bacnetEvents.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isUnsupportedService } from '../../bacnet/codec/deviceErrors.js';
import { acknowledgeAlarm } from './acknowledgeAlarm.js';
import { formatAlarmId } from './alarmId.js';
import { compareTimestamps, getAlarmState, getRaisingTransition } from './eventRules.js';
import { readAlarmDetails } from './readAlarmDetails.js';
import { readAlarmSummary, readEventInformation } from './readEventSummaries.js';

const LISTING_SERVICES = [readEventInformation, readAlarmSummary];

/**
 * @typedef {object} Alarm
 * @property {string} id Changes with each transition, and not with an acknowledgement.
 * @property {string} sourceRef
 * @property {string} sourceName
 * @property {?string} pointRef The analog, binary or multi-state point behind the alarm.
 * @property {?string} units Of an analog source.
 * @property {string} message
 * @property {?number} priority 0-255; a lower number is more urgent.
 * @property {string} state A value of AlarmState other than CLEARED.
 * @property {boolean} isFault The source reports a fault, such as a failed sensor.
 * @property {?number} occurredWallClockMs
 * @property {?number} occurredTimeOfDayMs Set only when the device stamps a time without a date.
 * @property {?number} returnedWallClockMs
 * @property {boolean} canAcknowledge False when the device gives no timestamps.
 * @property {?string} ackNote The whole note that this client sent.
 */

function getRaisingTimestamp(summary) {
    return summary.timestamps?.[getRaisingTransition(summary)];
}

function createAlarm(id, summary, details) {
    const transition = getRaisingTransition(summary);
    const timestamp = getRaisingTimestamp(summary);
    const isReturned = summary.eventState === EventState.NORMAL;
    const returnTimestamp = isReturned ? summary.timestamps?.[Transition.TO_NORMAL] : null;
    return {
        id,
        sourceRef: summary.ref,
        priority: summary.priorities?.[transition] ?? null,
        state: getAlarmState(summary),
        isFault: transition === Transition.TO_FAULT,
        occurredWallClockMs: timestamp?.wallClockMs ?? null,
        occurredTimeOfDayMs: timestamp?.timeOfDayMs ?? null,
        returnedWallClockMs: returnTimestamp?.wallClockMs ?? null,
        canAcknowledge: summary.timestamps !== null,
        ackNote: null,
        ...details,
    };
}

/** Tries each service that the device has not yet refused as unsupported. */
async function readSummaries(connection, cache, options) {
    for (const readService of cache.services) {
        try {
            return await readService(connection, options);
        } catch (error) {
            if (!isUnsupportedService(error)) {
                throw error;
            }
            cache.services = cache.services.filter((service) => service !== readService);
        }
    }
    // The next call asks again, because a device that is starting up may deny every service.
    cache.services = LISTING_SERVICES;
    throw new PlenumError(
        ErrorCode.NOT_SUPPORTED,
        'The device supports neither GetEventInformation nor GetAlarmSummary',
    );
}

/** The client's calls for alarms. */
export function createAlarmCalls(getConnection) {
    const cachesByConnection = new WeakMap();

    function getCache(connection) {
        if (!cachesByConnection.has(connection)) {
            cachesByConnection.set(connection, {
                services: LISTING_SERVICES,
                detailsById: new Map(),
            });
        }
        return cachesByConnection.get(connection);
    }

    /**
     * Lists the active and the unacknowledged alarms, newest first. Texts are read once per alarm,
     * so an unchanged list costs one request per page. Throws NOT_SUPPORTED or LIMIT_EXCEEDED.
     *
     * @returns {Promise<Alarm[]>}
     */
    async function listAlarms({ signal } = {}) {
        const connection = getConnection();
        const cache = getCache(connection);
        const entries = (await readSummaries(connection, cache, { signal }))
            .filter((summary) => getAlarmState(summary) !== AlarmState.CLEARED)
            .sort((a, b) => compareTimestamps(getRaisingTimestamp(a), getRaisingTimestamp(b)))
            .map((summary) => {
                const id = formatAlarmId(summary);
                return { id, summary, details: cache.detailsById.get(id), isComplete: true };
            });

        const newEntries = entries.filter((entry) => !entry.details);
        const newSummaries = newEntries.map((entry) => entry.summary);
        const newDetails = await readAlarmDetails(connection, newSummaries, { signal });
        newEntries.forEach((entry, index) => Object.assign(entry, newDetails[index]));
        cache.detailsById = new Map(
            entries.filter((entry) => entry.isComplete).map(({ id, details }) => [id, details]),
        );
        return entries.map(({ id, summary, details }) => createAlarm(id, summary, details));
    }

    /**
     * Acknowledges a listed alarm. An alarm that is already acknowledged gives 'applied', and one
     * that has occurred again gives 'refused' with ALARM_CHANGED; neither sends an acknowledgement.
     *
     * @param {string} id
     * @param {?string} [note] At most MAX_NOTE_LENGTH characters.
     * @returns {ReturnType<typeof acknowledgeAlarm>}
     */
    async function ack(id, note, { signal } = {}) {
        const trimmedNote = note?.trim() ?? '';
        const noteLength = Array.from(trimmedNote).length;
        if (noteLength > MAX_NOTE_LENGTH) {
            const message = `note has ${noteLength} characters, the limit is ${MAX_NOTE_LENGTH}`;
            throw new PlenumError(ErrorCode.INVALID_ARGUMENT, message);
        }
        const connection = getConnection();
        const result = await acknowledgeAlarm(connection, { id, note: trimmedNote }, { signal });
        const details = getCache(connection).detailsById.get(id);
        if (result.writeStatus === 'applied' && trimmedNote && details) {
            details.ackNote = trimmedNote;
        }
        return result;
    }

    return { listAlarms, ack };
}
