import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../constants/errorCodes.js';
import { createDiagnostics } from '../services/diagnostics.js';
import { createAlarmMonitor } from '../services/session/alarms/createAlarmMonitor.js';
import { createSession } from '../services/session/createSession.js';
import { INITIAL_SESSION } from '../services/session/sessionState.js';
import { createStorage } from '../services/storage/createStorage.js';
import { createAlarmsStore } from './alarmsStore.js';
import { createControllersStore } from './createControllersStore.js';
import { createPreferencesStore } from './createPreferencesStore.js';

/**
 * Builds the app's state and services on the injected `platform` adapters.
 * @returns `platform` with `{ stores, storage, session, alarmMonitor, diagnostics,
 *     loadStoredData, dispose }`.
 */
export function createStores(platform) {
    const storage = createStorage({
        fileSystem: platform.fileSystem,
        onInvalidDocument: reportStorageError,
    });
    const stores = {
        controllers: createControllersStore({ ...platform, storage }),
        preferences: createPreferencesStore(storage),
        network: createStore(() => ({
            connectionType: 'none',
            ipAddress: null,
            isPermissionDenied: false,
        })),
        session: createStore(() => INITIAL_SESSION),
        points: createStore(() => ({ pointsByRef: {} })),
        alarms: createAlarmsStore(),
    };
    const diagnostics = createDiagnostics({
        sender: platform.diagnosticsSender,
        appVersion: platform.appVersion,
        isEnabled: () => stores.preferences.getState().diagnosticsOn,
    });
    const session = createSession({ platform, stores, storage, reportError, reportStorageError });
    const alarmMonitor = createAlarmMonitor({
        session,
        stores,
        storage,
        reportError,
        reportStorageError,
    });

    function reportError(error) {
        if (error.code !== ErrorCode.CANCELLED) {
            diagnostics.send({ errorCode: error.code ?? ErrorCode.UNEXPECTED });
        }
    }

    function reportStorageError(error) {
        stores.controllers.getState().addStorageError(error);
        reportError(error);
    }

    /** Never rejects: a document that cannot be read is listed in `storageErrors`. */
    async function loadStoredData() {
        await stores.preferences.getState().loadPreferences().catch(reportStorageError);
        await stores.controllers.getState().loadControllers().catch(reportStorageError);
        stores.controllers.setState({ isLoaded: true });
    }

    return {
        ...platform,
        stores,
        storage,
        session,
        alarmMonitor,
        diagnostics,
        loadStoredData,
        dispose: session.dispose,
    };
}
