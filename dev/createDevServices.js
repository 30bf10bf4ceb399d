import { createFakeAppState } from './adapters/createFakeAppState.js';
import { createFakeNetwork } from './adapters/createFakeNetwork.js';
import { createMemoryFileSystem } from './adapters/createMemoryFileSystem.js';
import { createMemorySecureStore } from './adapters/createMemorySecureStore.js';
import { createFakeController } from './fakeController.js';

let nextIdNumber = 1;

/**
 * Stand-ins for every platform adapter, joined to the simulated site. `recorded` collects what the
 * app sent to them. To restart the app, pass an earlier result's `fakeController`, `fileSystem`
 * and `secureStore`; any other adapter can be replaced in the same way.
 */
export function createDevServices({ switches, ...adapters } = {}) {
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
        fileSystem: createMemoryFileSystem(),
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
