import { BACNET_PORT } from '../constants/bacnetProtocol.js';
import { controllerSchema } from '../services/storage/controllerSchema.js';
import { getDocumentPath } from '../services/storage/createStorage.js';
import {
    AUDIT_LOG_DOCUMENT,
    CONTROLLERS_DOCUMENT,
    OWN_OVERRIDES_DOCUMENT,
} from '../services/storage/documents.js';
import { createFakeAppState } from './adapters/createFakeAppState.js';
import { createFakeNetwork } from './adapters/createFakeNetwork.js';
import { createMemoryFileSystem } from './adapters/createMemoryFileSystem.js';
import { createMemorySecureStore } from './adapters/createMemorySecureStore.js';
import { createFakeController } from './fakeController.js';

let nextIdNumber = 1;

function createInitialFiles({ controllers = [], ownOverrides, auditEntries }) {
    const data = controllers.map((fields, index) =>
        controllerSchema.parse({
            id: `controller-${index + 1}`,
            port: BACNET_PORT,
            identity: null,
            lastConnectedAt: null,
            lastResult: null,
            ...fields,
        }),
    );
    const documents = [
        [CONTROLLERS_DOCUMENT, data.length > 0 && data],
        [OWN_OVERRIDES_DOCUMENT, ownOverrides],
        [AUDIT_LOG_DOCUMENT, auditEntries],
    ].filter(([, value]) => value);
    return new Map(
        documents.map(([definition, value]) => [
            getDocumentPath(definition, data[0].id),
            JSON.stringify({ schemaVersion: definition.schemaVersion, data: value }),
        ]),
    );
}

/**
 * Stand-ins for every platform adapter, joined to the simulated site. `recorded` collects what the
 * app sent to them. `controllers` (each at least `{ name, host }`) are already saved, the first
 * with `ownOverrides` and `auditEntries`.
 * To restart the app, pass an earlier result's `fakeController`, `fileSystem`
 * and `secureStore`; any other adapter can be replaced in the same way.
 */
export function createDevServices(options = {}) {
    const { switches, controllers, ownOverrides, auditEntries, ...adapters } = options;
    const fakeController = adapters.fakeController ?? createFakeController(switches);
    const network = createFakeNetwork();
    const recorded = {
        diagnosticsEvents: [],
        haptics: [],
        sharedTexts: [],
        settingsOpenCount: 0,
        isKeptAwake: false,
    };
    const recordHaptic = (name) => () => {
        recorded.haptics.push(name);
    };
    const recordKeepAwake = (isKeptAwake) => async () => {
        recorded.isKeptAwake = isKeptAwake;
    };

    return {
        fakeController,
        recorded,
        network,
        createControllerClient: () => network.applyPermission(fakeController.createClient()),
        fileSystem: createMemoryFileSystem(
            createInitialFiles({ controllers, ownOverrides, auditEntries }),
        ),
        secureStore: createMemorySecureStore(),
        appState: createFakeAppState(),
        createId: () => `${Date.now().toString(36)}-${nextIdNumber++}`,
        appVersion: '1.0.0',
        operatingSystem: 'ios',
        haptics: {
            playSelection: recordHaptic('selection'),
            playStep: recordHaptic('step'),
            playSuccess: recordHaptic('success'),
            playError: recordHaptic('error'),
        },
        keepAwake: { activate: recordKeepAwake(true), deactivate: recordKeepAwake(false) },
        async diagnosticsSender(event) {
            recorded.diagnosticsEvents.push(event);
        },
        async shareText(text) {
            recorded.sharedTexts.push(text);
        },
        async openSystemSettings() {
            recorded.settingsOpenCount += 1;
        },
        ...adapters,
    };
}
