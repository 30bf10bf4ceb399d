import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController, throwIfAborted } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isDeviceFailure } from '../../bacnet/codec/deviceErrors.js';

/** Keeps what `describeError` needs. Other details can hold a whole schedule. */
function summarizeError(error) {
    if (!error) {
        return null;
    }
    const { reason, subject, limit } = error.details ?? {};
    return { code: error.code ?? ErrorCode.UNEXPECTED, details: { reason, subject, limit } };
}

/** The one path of every command: check, record, send, and record the result. It has no queue. */
export function createCommandRunner(dependencies) {
    const { sessionStore, getConnection, onRefusal, auditLog, reportStorageError } = dependencies;
    const busyTargets = new Set();

    /**
     * Runs `operation({ client, controllerId, signal })` as the only command on `targetRef`.
     * Its signal aborts with `callerSignal`, and as soon as the session stops being connected.
     */
    async function runExclusively(targetRef, callerSignal, operation) {
        const connection = getConnection();
        if (!sessionStore.getState().canWrite) {
            throw new PlenumError(ErrorCode.VIEW_ONLY, `canWrite is false for ${targetRef}`);
        }
        if (busyTargets.has(targetRef)) {
            throw new PlenumError(ErrorCode.COMMAND_IN_PROGRESS, `${targetRef} has a command`);
        }

        const command = createLinkedAbortController(connection.signal, callerSignal);
        const unsubscribe = sessionStore.subscribe(({ canWrite }) => canWrite || command.abort());
        busyTargets.add(targetRef);
        try {
            throwIfAborted(command.signal);
            return await operation({ ...connection, signal: command.signal });
        } finally {
            busyTargets.delete(targetRef);
            unsubscribe();
            command.abort();
        }
    }

    /**
     * Saves `entry` as unknown, which is what a crash leaves, then calls `send` and saves its result.
     * Nothing is sent when the first save fails.
     */
    async function recordAndSend({ controllerId, signal }, { entry, send, getErrorStatus }) {
        throwIfAborted(signal);
        const entryId = await auditLog.addEntry(controllerId, { ...entry, status: 'unknown' });
        const recordResult = (status, error) =>
            auditLog
                .updateEntry(controllerId, entryId, { status, error: summarizeError(error) })
                .catch(reportStorageError);

        let wasStarted = false;
        try {
            throwIfAborted(signal);
            wasStarted = true;
            const result = await send();
            await recordResult(result.writeStatus, result.error);
            if (result.writeStatus === 'refused' && !signal.aborted) {
                onRefusal();
            }
            return result;
        } catch (error) {
            await recordResult(wasStarted ? getErrorStatus(error) : 'notSent', error);
            throw error;
        }
    }

    return {
        runExclusively,
        recordAndSend,
        listBusyTargets: () => [...busyTargets],

        /**
         * Runs a schedule save or an acknowledgement. `send(client, { signal })` resolves with a
         * result that has `writeStatus`. `detail` and `note` are text for the audit log.
         * System Screens allow acknowledgements only.
         */
        runCommand({ kind, targetRef, targetName, detail, note, signal, send }) {
            return runExclusively(targetRef, signal, (connection) => {
                if (kind !== 'acknowledge' && !sessionStore.getState().view) {
                    throw new PlenumError(ErrorCode.VIEW_ONLY, `${kind} needs a view`);
                }
                return recordAndSend(connection, {
                    entry: { kind, targetRef, targetName, detail, note },
                    send: () => send(connection.client, { signal: connection.signal }),
                    getErrorStatus: (error) => (isDeviceFailure(error) ? 'refused' : 'unknown'),
                });
            });
        },
    };
}
