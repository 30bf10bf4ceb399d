import { getStateText } from '../../../utils/valueFormat.js';
import { getSlotValue, getValueAfterRelease, isSameValue } from '../commandRules.js';
import { assertCommandAllowed, assertReleaseAllowed, assertWriteAllowed } from './pointChecks.js';

function getValueText(point, value) {
    return point.type === 'analog' || value === null ? null : getStateText(point, value);
}

function createEntry(kind, point, priority, newValue) {
    return {
        kind,
        targetRef: point.ref,
        targetName: point.name,
        change: {
            type: point.type,
            units: point.units,
            priority: point.priorityArray ? priority : null,
            oldValue: point.value,
            oldText: getValueText(point, point.value),
            newValue: Number.isFinite(newValue) ? newValue : null,
            newText: getValueText(point, newValue),
        },
    };
}

/** Writes and releases. Each reads the point again first, and checks it against what was shown. */
export function createPointCommands(dependencies) {
    const { commandRunner, ownOverrides, pointCache, stores, reportStorageError } = dependencies;

    function runPointCommand({ shownPoint, priority, signal }, operation) {
        return commandRunner.runExclusively(shownPoint.ref, signal, async (connection) => {
            const { view } = stores.session.getState();
            assertCommandAllowed({ view, priority });
            const [point, overrides] = await Promise.all([
                connection.client.readPoint(shownPoint.ref, { signal: connection.signal }),
                ownOverrides.listOverrides(connection.controllerId),
            ]);
            return operation(connection, { point, shownPoint, priority, view, overrides });
        });
    }

    async function sendRecorded(connection, entry, send) {
        // The client throws only before it sends; afterwards it always resolves with a status.
        const getErrorStatus = () => 'notSent';
        const result = await commandRunner.recordAndSend(connection, {
            entry,
            send,
            getErrorStatus,
        });
        if (result.point && !connection.signal.aborted) {
            pointCache.storePoints([result.point]);
        }
        return result;
    }

    /** Leaves one record for the slot when the result is known, and both when it is not. */
    async function settleOverride(controllerId, { override, point, overrides }, result) {
        const { ref, priority } = override;
        const earlier = overrides.filter(
            (other) => other.ref === ref && other.priority === priority,
        );
        if (result.writeStatus === 'unknown') {
            return;
        }
        const heldValue = result.point ? getSlotValue(result.point, priority) : null;
        const wasAdjusted =
            result.writeStatus === 'mismatch' &&
            Number.isFinite(heldValue) &&
            !isSameValue(heldValue, getSlotValue(point, priority));
        if (wasAdjusted) {
            // The controller rounded or limited our value, and the slot is still ours to release.
            await ownOverrides.addOverride(controllerId, { ...override, value: heldValue });
        }
        const isStored = ['applied', 'preempted'].includes(result.writeStatus);
        await ownOverrides.removeOverrides(controllerId, [
            ...(isStored || wasAdjusted ? earlier : []),
            ...(isStored ? [] : [override]),
        ]);
    }

    async function sendWrite(connection, command, value) {
        const { client, controllerId, signal } = connection;
        const { point, priority } = command;
        const send = () =>
            sendRecorded(connection, createEntry('write', point, priority, value), () =>
                client.writePoint(point.ref, value, priority, { signal }),
            );
        if (!point.priorityArray) {
            return send();
        }

        const fields = { ref: point.ref, name: point.name, priority, value };
        const override = await ownOverrides.addOverride(controllerId, fields);
        let result = { writeStatus: 'notSent', point: null };
        try {
            result = await send();
            return result;
        } finally {
            await settleOverride(controllerId, { ...command, override }, result).catch(
                reportStorageError,
            );
        }
    }

    return {
        /**
         * Writes `value`, in the controller's units, at the configured priority.
         * `point` is the PointDetail that the user saw. It throws when nothing was sent.
         * @returns {Promise<{writeStatus: string, point: object|null, error?: Error}>}
         */
        writePoint({ point: shownPoint, value, signal }) {
            const priority = stores.preferences.getState().writePriority;
            return runPointCommand({ shownPoint, priority, signal }, (connection, command) => {
                assertWriteAllowed({ ...command, value });
                return sendWrite(connection, command, value);
            });
        },

        /** Empties the slot at `priority`. Its parameters and result are those of `writePoint`. */
        releasePoint({ point: shownPoint, priority, signal }) {
            const { writePriority } = stores.preferences.getState();
            return runPointCommand(
                { shownPoint, priority, signal },
                async (connection, command) => {
                    assertReleaseAllowed({ ...command, writePriority });
                    const { point, overrides } = command;
                    const newValue = getValueAfterRelease(point, priority);
                    const entry = createEntry('release', point, priority, newValue);
                    const result = await sendRecorded(connection, entry, () =>
                        connection.client.release(point.ref, priority, {
                            signal: connection.signal,
                        }),
                    );
                    const points = result.point ? [result.point] : [];
                    await ownOverrides
                        .removeEndedOverrides(connection.controllerId, overrides, points)
                        .catch(reportStorageError);
                    return result;
                },
            );
        },
    };
}
