import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import { appState } from './appState.js';
import { createDiagnosticsSender } from './createDiagnosticsSender.js';
import { createSocketOpener } from './createSocketOpener.js';
import { fileSystem } from './fileSystem.js';
import { haptics } from './haptics.js';
import { network } from './network.js';

const KEEP_AWAKE_TAG = 'session';

/** The phone's adapters. The entry point joins `openSocket` and `getRandomBytes` to the client. */
export function createPlatform() {
    const operatingSystem = Platform.OS;
    return {
        appState,
        fileSystem,
        haptics,
        network,
        operatingSystem,
        openSocket: createSocketOpener({ appState, network, operatingSystem }),
        // expo-crypto's own getRandomBytes can fall back to Math.random in a development build.
        getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
        createId: randomUUID,
        appVersion: Constants.expoConfig.version,
        diagnosticsSender: createDiagnosticsSender(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
        secureStore: { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync },
        keepAwake: {
            activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
            deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
        },
        shareText: (message) => Share.share({ message }),
        openSystemSettings: openSettings,
    };
}
