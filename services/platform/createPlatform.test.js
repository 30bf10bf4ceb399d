import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';

import { createStorage } from '../storage/createStorage.js';
import { PREFERENCES_DOCUMENT } from '../storage/documents.js';
import { createDiagnosticsSender } from './createDiagnosticsSender.js';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
    __esModule: true,
    default: {
        showShareActionSheetWithOptions: jest.fn((options, onFail, onDone) => onDone(true)),
    },
}));

// Libraries look up their native modules on import. jest-expo supplies those not listed here.
const ExpoHaptics = { impactAsync: jest.fn(), notificationAsync: jest.fn() };
const ExpoKeepAwake = { activate: jest.fn(), deactivate: jest.fn() };
const ExpoNetwork = {
    getNetworkStateAsync: jest.fn(),
    getIpAddressAsync: jest.fn(),
    addListener: jest.fn(),
};
const ExpoSecureStore = { setValueWithKeyAsync: jest.fn() };
Object.assign(globalThis.expo.modules, {
    ExpoHaptics,
    ExpoKeepAwake,
    ExpoNetwork,
    ExpoSecureStore,
});

const platform = require('./createPlatform.js').createPlatform();

describe('fileSystem', () => {
    const { fileSystem } = platform;

    test('reads a missing file as null', async () => {
        expect(await fileSystem.readText('missing.json')).toBeNull();
    });

    test('writes into directories that do not exist yet', async () => {
        await fileSystem.writeText('controllers/a/device/notes.json', 'Kälte 72 °F');
        expect(await fileSystem.readText('controllers/a/device/notes.json')).toBe('Kälte 72 °F');
    });

    test('deletes a directory with its contents, and tolerates a missing one', async () => {
        await fileSystem.writeText('controllers/b/device/notes.json', 'text');
        await fileSystem.deleteDirectory('controllers/b/');
        await fileSystem.deleteDirectory('controllers/b/');
        expect(await fileSystem.readText('controllers/b/device/notes.json')).toBeNull();
    });

    test('keeps a document that was saved twice across a restart', async () => {
        const storage = createStorage({ fileSystem });
        for (const refreshSec of [10, 20]) {
            await storage.updateDocument(PREFERENCES_DOCUMENT, null, (preferences) => ({
                ...preferences,
                refreshSec,
            }));
        }
        const restarted = createStorage({ fileSystem });
        expect(await restarted.readDocument(PREFERENCES_DOCUMENT)).toMatchObject({
            refreshSec: 20,
        });
    });
});

test.each([
    ['WIFI', '10.0.0.57', { connectionType: 'wifi', ipAddress: '10.0.0.57' }],
    ['ETHERNET', '0.0.0.0', { connectionType: 'ethernet', ipAddress: null }],
    ['CELLULAR', '0.0.0.0', { connectionType: 'other', ipAddress: null }],
    ['NONE', '0.0.0.0', { connectionType: 'none', ipAddress: null }],
])('network maps %s at %s', async (type, ipAddress, expectedStatus) => {
    ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ type });
    ExpoNetwork.getIpAddressAsync.mockResolvedValue(ipAddress);
    expect(await platform.network.readStatus()).toEqual(expectedStatus);
});

test.each([
    ['WIFI', 'wifi'],
    ['CELLULAR', 'wifi'],
    ['ETHERNET', 'ethernet'],
])('network on %s reads the broadcast address of %s', async (type, interfaceName) => {
    ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ type });
    NetInfo.fetch.mockImplementation(async (name) => ({
        details: name === interfaceName ? { ipAddress: '10.0.4.57', subnet: '255.255.252.0' } : {},
    }));
    expect(await platform.network.readBroadcastHost()).toBe('10.0.7.255');
});

test('network turns off the internet probe of NetInfo', () => {
    const [[configuration]] = NetInfo.configure.mock.calls;
    expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('network reports changes until it is unsubscribed', () => {
    const [listener, remove] = [jest.fn(), jest.fn()];
    ExpoNetwork.addListener.mockReturnValue({ remove });
    platform.network.subscribe(listener)();
    expect(ExpoNetwork.addListener).toHaveBeenCalledWith('onNetworkStateChanged', listener);
    expect(remove).toHaveBeenCalledTimes(1);
});

test('secureStore accepts the key of a remembered username', async () => {
    const key = 'username.3b241101-e2bb-4255-8caf-4136c566a962';
    await platform.secureStore.setItem(key, 'operator');
    expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('operator', key, {});
});

test('getRandomBytes never uses Math.random, in a development build either', () => {
    const random = jest.spyOn(Math, 'random');
    expect(platform.getRandomBytes(18)).toHaveLength(18);
    expect(random).not.toHaveBeenCalled();
});

test('haptics plays a light step and an error notification', async () => {
    await platform.haptics.playStep();
    await platform.haptics.playError();
    expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
    expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('keepAwake releases the tag that it took', async () => {
    await platform.keepAwake.activate();
    await platform.keepAwake.deactivate();
    expect(ExpoKeepAwake.activate.mock.calls).toEqual([['session']]);
    expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([['session']]);
});

test('shareText opens the share sheet with the text', async () => {
    const sheet = require('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager').default;
    await platform.shareText('Activity');
    expect(sheet.showShareActionSheetWithOptions.mock.calls[0][0].message).toBe('Activity');
});

test('openSystemSettings opens the settings of the app', async () => {
    await platform.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('appState passes on a change', () => {
    const listener = jest.fn();
    platform.appState.subscribe(listener);
    const [eventName, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange('background');
    expect([eventName, listener.mock.calls]).toEqual(['change', [['background']]]);
});

test('there is no diagnostics sender without an endpoint', () => {
    expect(platform.diagnosticsSender).toBeNull();
});

test('the diagnostics sender posts the event without cookies', async () => {
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
    await createDiagnosticsSender('https://diagnostics.invalid')({ errorCode: 'timeout' });
    expect(fetchMock.mock.lastCall[1]).toMatchObject({
        body: '{"errorCode":"timeout"}',
        credentials: 'omit',
    });
});
