import { AlarmState } from '../../../constants/alarms.js';
import { createAlarmNotes } from './createAlarmNotes.js';
import { createAlarmPoller } from './createAlarmPoller.js';

function describeNotSent(error) {
    return { writeStatus: 'notSent', error };
}

/** Polls the alarms of each connection into `stores.alarms`, and acknowledges them. */
export function createAlarmMonitor({ session, stores, storage, reportError, reportStorageError }) {
    const notes = createAlarmNotes(storage);
    const poller = createAlarmPoller({
        alarmsStore: stores.alarms,
        getNote: notes.getNote,
        reportError,
    });

    session.addWorker({
        async onConnected(connection) {
            await notes.loadNotes(connection.controllerId).catch(reportStorageError);
            if (!connection.signal.aborted) {
                poller.startPolling(connection);
            }
        },
        onClosed: () => stores.alarms.setState(stores.alarms.getInitialState()),
    });

    /** Never rejects. Both the command path and `ack` reject only before anything is sent. */
    function sendAcknowledgement(alarm, note, signal) {
        return session
            .runCommand({
                kind: 'acknowledge',
                targetRef: alarm.sourceRef,
                targetName: alarm.sourceName,
                detail: alarm.message,
                note,
                signal,
                send: (client, options) =>
                    client.ack(alarm.id, note, options).catch(describeNotSent),
            })
            .catch(describeNotSent);
    }

    /** Shows the state that `ack` read back, without waiting for every page of the list. */
    function applyReadBack(alarmId, changes) {
        stores.alarms.setState(({ alarms }) => ({
            alarms:
                alarms &&
                alarms
                    .map((alarm) => (alarm.id === alarmId ? { ...alarm, ...changes } : alarm))
                    .filter((alarm) => alarm.state !== AlarmState.CLEARED),
        }));
    }

    async function saveNote(controllerId, note, alarmIds) {
        const listedIds = new Set(stores.alarms.getState().alarms?.map((alarm) => alarm.id));
        await notes.saveNote(controllerId, { note, alarmIds, listedIds }).catch(reportStorageError);
    }

    /**
     * Acknowledges `alarms` one at a time, each with its own record in the audit log. After
     * `signal` aborts, the remaining alarms are reported as 'notSent'.
     *
     * @param {?string} note
     * @param {{signal?: AbortSignal, onProgress?: (finishedCount: number) => void}} [options]
     * @returns {Promise<{alarm: object, writeStatus: string, error?: Error}[]>} The failures.
     */
    async function acknowledgeAlarms(alarms, note, { signal, onProgress } = {}) {
        const { controllerId } = stores.session.getState();
        const failures = [];
        const notedIds = [];
        for (const [index, alarm] of alarms.entries()) {
            const { writeStatus, state, error } = await sendAcknowledgement(alarm, note, signal);
            if (writeStatus === 'applied') {
                applyReadBack(alarm.id, { state, ackNote: note });
            } else {
                failures.push({ alarm, writeStatus, error });
            }
            if (note && (writeStatus === 'applied' || writeStatus === 'unknown')) {
                notedIds.push(alarm.id);
            }
            onProgress?.(index + 1);
        }
        if (notedIds.length > 0) {
            await saveNote(controllerId, note, notedIds);
        }
        poller.refreshAlarms();
        return failures;
    }

    return { acknowledgeAlarms, refreshAlarms: poller.refreshAlarms };
}
