import { controllerSchema } from '../services/storage/controllerSchema.js';
import { CONTROLLERS_DOCUMENT } from '../services/storage/documents.js';
import { createFakeAppState } from './adapters/createFakeAppState.js';
import { createFakeNetwork } from './adapters/createFakeNetwork.js';
import { createMemoryFileSystem } from './adapters/createMemoryFileSystem.js';
import { createMemorySecureStore } from './adapters/createMemorySecureStore.js';
import { createFakeController } from './fakeController.js';

let nextIdNumber = 1;

function createControllerFiles(controllers) {
    const data = controllers.map((fields, index) =>
        controllerSchema.parse({
            id: `controller-${index + 1}`,
            port: 47808,
            identity: null,
            lastConnectedAt: null,
            lastResult: null,
            ...fields,
        }),
    );
    const { name, schemaVersion } = CONTROLLERS_DOCUMENT;
    return new Map([[`${name}.json`, JSON.stringify({ schemaVersion, data })]]);
}

/**
 * Stand-ins for every platform adapter, joined to the simulated site. `recorded` collects what the
 * app sent to them. `controllers` (each at least `{ name, host }`) are already saved.
 * To restart the app, pass an earlier result's `fakeController`, `fileSystem`
 * and `secureStore`; any other adapter can be replaced in the same way.
 */
export function createDevServices({ switches, controllers, ...adapters } = {}) {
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
        fileSystem: createMemoryFileSystem(controllers && createControllerFiles(controllers)),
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
