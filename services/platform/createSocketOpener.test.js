import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createFakeAppState } from '../../dev/adapters/createFakeAppState.js';
import { createFakeNetwork } from '../../dev/adapters/createFakeNetwork.js';
import { createUdpNativeModule } from '../../dev/adapters/createUdpNativeModule.js';

// The library looks up its native module when it is first imported.
const native = createUdpNativeModule();
NativeModules.UdpSockets = native;
const { createSocketOpener } = require('./createSocketOpener.js');
const { network } = require('./network.js');

const CONTROLLER = { host: '10.0.0.20', port: 47808 };
const BYTES = Uint8Array.of(0x81, 0x0a);

function createOpener(operatingSystem = 'ios') {
    native.resetModule(operatingSystem);
    const dependencies = {
        appState: createFakeAppState(),
        network: createFakeNetwork(),
        operatingSystem,
    };
    const openSocket = createSocketOpener(dependencies);
    const handlers = { onDatagram: jest.fn(), onError: jest.fn() };
    return { ...dependencies, ...handlers, open: (port) => openSocket({ port, ...handlers }) };
}

async function getSendErrorCode(socket, destination = CONTROLLER) {
    const errorCode = socket.sendDatagram(BYTES, destination).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(2000);
    return errorCode;
}

beforeEach(() => {
    jest.useFakeTimers();
    // react-native-udp logs each call in a development build.
    jest.spyOn(console, 'log').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('sends exactly the bytes of a subarray, with broadcast enabled', async () => {
    const socket = await createOpener().open(47808);
    await socket.sendDatagram(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), CONTROLLER);
    expect(native.state.sent).toEqual([{ hex: '0203', ...CONTROLLER, canBroadcast: true }]);
});

test('delivers a datagram as a plain Uint8Array with its source', async () => {
    const { open, onDatagram } = createOpener();
    await open(47808);
    const [socketId] = native.state.sockets.keys();
    DeviceEventEmitter.emit(`udp-${socketId}-data`, {
        data: 'gQo=',
        address: '10.0.0.20',
        port: 9,
    });
    expect(onDatagram.mock.calls).toStrictEqual([[BYTES, { host: '10.0.0.20', port: 9 }]]);
});

test('rejects a port that another app holds, and frees the native socket', async () => {
    const { open } = createOpener();
    native.state.foreignPorts.push(47808);
    await expect(open(47808)).rejects.toMatchObject({ code: 'socketUnavailable' });
    expect(native.state.sockets.size).toBe(0);
});

test('rejects a port that it already holds, although Android would bind it twice', async () => {
    const { open } = createOpener('android');
    await open(47808);
    await expect(open(47808)).rejects.toMatchObject({ code: 'socketUnavailable' });
});

test('binds a port again right after closing it', async () => {
    const { open } = createOpener();
    (await open(47808)).closeSocket();
    await open(47808);
    expect(native.listBoundPorts()).toEqual([47808]);
});

test('sends nothing after it is closed', async () => {
    const socket = await createOpener().open(0);
    socket.closeSocket();
    expect(await getSendErrorCode(socket)).toBe('sendFailed');
    expect(native.state.sent).toEqual([]);
});

describe('when iOS drops a send and closes the socket', () => {
    test('reports a denied permission if no send has succeeded', async () => {
        const socket = await createOpener().open(0);
        native.state.sendError = 'No route to host';
        expect(await getSendErrorCode(socket)).toBe('networkPermissionDenied');
    });

    test('reports a send failure if an earlier send succeeded', async () => {
        const socket = await createOpener().open(0);
        await socket.sendDatagram(BYTES, CONTROLLER);
        native.state.sendError = 'Host is down';
        expect(await getSendErrorCode(socket)).toBe('sendFailed');
    });

    test('reports a permission that was withdrawn in the background', async () => {
        const { open, appState } = createOpener();
        const socket = await open(0);
        await socket.sendDatagram(BYTES, CONTROLLER);
        appState.setState('background');
        native.state.sendError = 'No route to host';
        expect(await getSendErrorCode(socket)).toBe('networkPermissionDenied');
    });

    test('reports a send failure without a local network', async () => {
        const opener = createOpener();
        const socket = await opener.open(0);
        opener.network.setStatus({ connectionType: 'none' });
        native.state.sendError = 'Network is unreachable';
        expect(await getSendErrorCode(socket)).toBe('sendFailed');
    });

    test('sends again from the same local port', async () => {
        const socket = await createOpener().open(0);
        const ports = native.listBoundPorts();
        native.state.sendError = 'No route to host';
        await getSendErrorCode(socket, { host: '255.255.255.255', port: 47808 });
        native.state.sendError = null;
        await socket.sendDatagram(BYTES, CONTROLLER);
        expect(native.state.sent).toHaveLength(1);
        expect(native.listBoundPorts()).toEqual(ports);
    });
});

test.each([
    ['sendto failed: EPERM (Operation not permitted)', 'networkPermissionDenied'],
    ['sendto failed: ENETUNREACH (Network is unreachable)', 'sendFailed'],
])('maps the Android error "%s" to %s', async (message, expectedCode) => {
    const socket = await createOpener('android').open(0);
    native.state.sendError = message;
    expect(await getSendErrorCode(socket)).toBe(expectedCode);
});

describe('the Android multicast lock', () => {
    beforeEach(() => {
        native.resetModule('android');
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    test('is held while the task runs', async () => {
        expect(await network.runWithMulticastLock(async () => native.isMulticastLocked())).toBe(
            true,
        );
    });

    test('is released when the task fails', async () => {
        const task = () => Promise.reject(new Error('failed'));
        await expect(network.runWithMulticastLock(task)).rejects.toThrow('failed');
        expect(native.isMulticastLocked()).toBe(false);
    });
});
