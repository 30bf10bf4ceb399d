import { CREATED_SCREENS_DOCUMENT } from '../storage/documents.js';
import { createAuditLog } from './commands/createAuditLog.js';
import { createCommandRunner } from './commands/createCommandRunner.js';
import { createOwnOverrides } from './commands/createOwnOverrides.js';
import { createPointCommands } from './commands/createPointCommands.js';
import { reconcileRecords } from './commands/reconcileRecords.js';
import { createLifecycle } from './createLifecycle.js';
import { createLivePoints } from './createLivePoints.js';
import { createLocalNetwork } from './createLocalNetwork.js';
import { createPointCache } from './createPointCache.js';
import { pollClock } from './pollClock.js';
import { replaceDevice } from './replaceDevice.js';

/**
 * Composes the session: everything that the screens do with a controller.
 * `reportError` takes errors of background work; `reportStorageError` also shows them to the user.
 */
export function createSession({ platform, stores, storage, reportError, reportStorageError }) {
    const base = { platform, stores, storage, reportError, reportStorageError };
    const localNetwork = createLocalNetwork({ platform, networkStore: stores.network });
    const lifecycle = createLifecycle({ ...base, localNetwork });
    const { getConnection } = lifecycle;
    const pointCache = createPointCache(stores.points);
    const livePoints = createLivePoints({
        pointCache,
        preferencesStore: stores.preferences,
        reportError,
    });
    const auditLog = createAuditLog({ storage, createId: platform.createId });
    const ownOverrides = createOwnOverrides({ storage, createId: platform.createId });
    const commandRunner = createCommandRunner({
        sessionStore: stores.session,
        getConnection,
        onRefusal: lifecycle.renewLogin,
        auditLog,
        reportStorageError,
    });
    const records = { auditLog, ownOverrides, commandRunner };

    function getController(controllerId) {
        return stores.controllers.getState().controllers.find(({ id }) => id === controllerId);
    }

    function handleAppStateChange(appState) {
        if (appState === 'background') {
            localNetwork.cancelDiscoveries();
            lifecycle.setSuspended(true);
        } else if (appState === 'active') {
            lifecycle.setSuspended(false);
            localNetwork.refreshStatus().catch(reportError);
            localNetwork.recheckPermission().catch(reportError);
        }
    }

    lifecycle.addWorker(livePoints);
    lifecycle.addWorker({
        onConnected(connection) {
            platform.keepAwake.activate().catch(reportError);
            connection.signal.addEventListener('abort', () => {
                platform.keepAwake.deactivate().catch(reportError);
            });
            const dispatch = lifecycle.getDispatch();
            pollClock(connection, { dispatch, reportError }).catch(reportError);
            reconcileRecords(records, connection).catch(reportError);
        },
    });
    const unsubscribeFunctions = [
        platform.appState.subscribe(handleAppStateChange),
        platform.network.subscribe(() => localNetwork.refreshStatus().catch(reportError)),
    ];
    localNetwork.refreshStatus().catch(reportError);

    return {
        ...createPointCommands({ ...base, ...records, pointCache }),
        runCommand: commandRunner.runCommand,
        discoverControllers: localNetwork.discoverControllers,
        watchPoints: livePoints.watchPoints,
        submitLogin: lifecycle.submitLogin,
        disconnect: lifecycle.disconnect,
        addWorker: lifecycle.addWorker,

        /** Replaces any session with one for the saved `controller`. See the session store. */
        connect: (controller, options) => lifecycle.connect(getController(controller.id), options),

        /** Runs the reads of `query(client, { signal })`. Rejects with NOT_CONNECTED. */
        async runQuery(query) {
            const { client, signal } = getConnection();
            return query(client, { signal });
        },

        /** Brings the record of this phone's overrides and unknown writes up to date. */
        reconcileRecords: async () => reconcileRecords(records, getConnection()),

        /** "Use this controller": accepts the device of `identityMismatch` and connects to it. */
        async acceptIdentity() {
            const { sessionId, controllerId, identityMismatch } = stores.session.getState();
            if (!identityMismatch) {
                return;
            }
            const controller = getController(controllerId);
            await replaceDevice({ ...base, auditLog }, controller, identityMismatch.actual);
            if (stores.session.getState().sessionId === sessionId) {
                lifecycle.connect(getController(controllerId), { skipNetworkCheck: true });
            }
        },

        /** Saves reviewed screens for the session's controller, and makes them its view. */
        async saveCreatedScreens({ view, assignments }) {
            const dispatch = lifecycle.getDispatch();
            const createdScreens = await storage.updateDocument(
                CREATED_SCREENS_DOCUMENT,
                stores.session.getState().controllerId,
                () => ({ view, assignments, needsReview: false }),
            );
            dispatch({ type: 'createdScreensSaved', createdScreens });
        },

        dispose() {
            unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            localNetwork.cancelDiscoveries();
            lifecycle.disconnect();
        },
    };
}
