import { shallow } from 'zustand/vanilla/shallow';

import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController } from '../../../utils/abortSignals.js';

/** From the end of one read to the start of the next, which leaves 5 s of the badge's 15 s. */
const POLL_INTERVAL_MS = 10_000;
const UNSUPPORTED_POLL_INTERVAL_MS = 60_000;

/** Keeps the object of each unchanged alarm, so that its row does not render again. */
function reuseUnchangedAlarms(previousAlarms, alarms) {
    const previousById = new Map(previousAlarms?.map((alarm) => [alarm.id, alarm]));
    const mergedAlarms = alarms.map((alarm) => {
        const previousAlarm = previousById.get(alarm.id);
        return shallow(previousAlarm, alarm) ? previousAlarm : alarm;
    });
    return shallow(previousAlarms, mergedAlarms) ? previousAlarms : mergedAlarms;
}

/** Keeps `alarmsStore` current for as long as the signal of a connection lasts. */
export function createAlarmPoller({ alarmsStore, getNote, reportError }) {
    let connection = null;
    let currentRead = null;
    let pollTimer = null;

    function cancelRead() {
        clearTimeout(pollTimer);
        currentRead?.abort();
    }

    /** Resolves to the next state of the store. */
    async function readAlarms({ client, controllerId }, signal) {
        try {
            const alarms = (await client.listAlarms({ signal })).map((alarm) => ({
                ...alarm,
                ackNote: alarm.ackNote ?? getNote(controllerId, alarm.id),
            }));
            const previousAlarms = alarmsStore.getState().alarms;
            return { alarms: reuseUnchangedAlarms(previousAlarms, alarms), error: null };
        } catch (error) {
            return error.code === ErrorCode.NOT_SUPPORTED ? { alarms: null, error } : { error };
        }
    }

    /** Reads now, in place of any read in progress. Never rejects: the store gets the error. */
    async function refreshAlarms() {
        if (connection === null || connection.signal.aborted) {
            return;
        }
        cancelRead();
        const read = createLinkedAbortController(connection.signal);
        currentRead = read;
        const nextState = await readAlarms(connection, read.signal);
        if (read.signal.aborted) {
            return;
        }
        read.abort();

        const isUnsupported = nextState.error?.code === ErrorCode.NOT_SUPPORTED;
        const intervalMs = isUnsupported ? UNSUPPORTED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
        pollTimer = setTimeout(refreshAlarms, intervalMs);
        if (nextState.error && !isUnsupported) {
            reportError(nextState.error);
        }
        alarmsStore.setState(nextState);
    }

    return {
        refreshAlarms,

        /** @param {{client: object, controllerId: string, signal: AbortSignal}} nextConnection */
        startPolling(nextConnection) {
            connection = nextConnection;
            connection.signal.addEventListener('abort', cancelRead);
            refreshAlarms();
        },
    };
}
