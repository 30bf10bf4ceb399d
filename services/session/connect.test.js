import { ConfirmedService } from '../../constants/bacnetProtocol.js';
import {
    setUpSessionTests,
    SITE_HOSTS,
    startApp,
    startConnectedApp,
} from '../../dev/sessionHarness.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';

setUpSessionTests();

const isFileRead = ({ serviceChoice }) => serviceChoice === ConfirmedService.ATOMIC_READ_FILE;

test('passes through each step to ready, and records the result', async () => {
    const app = await startApp();
    const states = new Set();
    app.stores.session.subscribe(({ state }) => states.add(state));
    await app.connect();
    expect([...states]).toEqual(['reaching', 'authenticating', 'loadingView', 'ready']);
    expect(app.getController()).toMatchObject({ lastResult: 'ok', lastConnectedAt: Date.now() });
});

test.each([
    ['absent', null],
    ['corrupt', { code: 'viewFileInvalid' }],
])('falls back when the view file is %s', async (viewFile, viewError) => {
    const app = await startConnectedApp(SITE_HOSTS.ahu, { switches: { viewFile } });
    expect(app.getSession()).toMatchObject({ state: 'readyFallback', view: null, viewError });
    expect(app.getController().lastResult).toBe('noViewFile');
});

test('shows live values within 3 round trips when the view is cached', async () => {
    const app = await (await startConnectedApp()).restartApp();
    app.fakeController.setSwitches({ latencyMs: 100 });
    app.session.watchPoints(['analog-input:1']);
    await app.connect();
    await app.advanceTime(350);
    expect(app.getPoint('analog-input:1').value).toEqual(expect.any(Number));
});

test('connects when the view cannot be cached, and reports it', async () => {
    const app = await startApp();
    app.fileSystem.failAfterSteps(0);
    await app.connect();
    expect(app.getSession().state).toBe('ready');
    expect(app.stores.controllers.getState().storageErrors[0].code).toBe('storageFailed');
});

test('fails after 3 attempts of 8 s', async () => {
    const app = await startConnectedApp(SITE_HOSTS.ahu, { switches: { isOffline: true } });
    await app.advanceTime(23_000);
    expect(app.getSession()).toMatchObject({ state: 'reaching', attemptNumber: 3 });
    await app.advanceTime(1100);
    expect(app.getSession()).toMatchObject({ state: 'failed', error: { code: 'unreachable' } });
    expect(app.getController().lastResult).toBe('unreachable');
});

test('silence during the view file fails the connection, and never means "no view file"', async () => {
    const app = await startApp();
    app.fakeController.network.addFilter(() => !app.getDevice().requests.some(isFileRead));
    await app.connect();
    await app.advanceTime(30_000);
    expect(app.getSession().state).toBe('failed');
});

test('cancelling leaves no socket, timer or result', async () => {
    const app = await startConnectedApp(SITE_HOSTS.ahu, { switches: { isOffline: true } });
    app.session.disconnect();
    await app.advanceTime();
    expect(app.fakeController.network.countSockets(PHONE_HOST)).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    expect(app.getController().lastResult).toBeNull();
});

test('"View only" takes effect in a running session', async () => {
    const app = await startConnectedApp();
    const controller = { ...app.getController(), isViewOnly: true };
    await app.stores.controllers.getState().saveController(controller, controller.id);
    expect(app.getSession()).toMatchObject({ state: 'ready', canWrite: false });
});

test('keeps the screen awake only while connected', async () => {
    const app = await startConnectedApp();
    expect(app.recorded.isKeptAwake).toBe(true);
    app.session.disconnect();
    expect(app.recorded.isKeptAwake).toBe(false);
});

test('follows a clock that is set during the session', async () => {
    const app = await startConnectedApp();
    const { clockOffsetMs } = app.getSession();
    const device = app.getDevice();
    device.setOptions({ clockOffsetMs: device.options.clockOffsetMs + 3_600_000 });
    await app.advanceTime(60_000);
    expect(app.getSession().clockOffsetMs - clockOffsetMs).toBe(3_600_000);
});

describe('without a local network', () => {
    test.each([
        [false, { state: 'failed', error: { code: 'noLocalNetwork' } }],
        [true, { state: 'ready' }],
    ])('skipNetworkCheck %s gives %j', async (skipNetworkCheck, expectedSession) => {
        const app = await startApp();
        app.network.setStatus({ connectionType: 'other' });
        await app.connect({ skipNetworkCheck });
        expect(app.getSession()).toMatchObject(expectedSession);
    });
});

describe('the local-network permission', () => {
    async function connectWithoutPermission() {
        const app = await startApp();
        app.network.setStatus({ isPermissionDenied: true });
        await app.connect();
        return app;
    }

    test('is awaited while its prompt shows', async () => {
        const app = await connectWithoutPermission();
        app.appState.setState('inactive');
        await app.advanceTime(30_000);
        app.network.setStatus({ isPermissionDenied: false });
        app.appState.setState('active');
        await app.advanceTime(1000);
        expect(app.getSession().state).toBe('ready');
    });

    test('fails the connection when it is denied', async () => {
        const app = await connectWithoutPermission();
        await app.advanceTime(1000);
        expect(app.getSession().error.code).toBe('networkPermissionDenied');
        expect(app.stores.network.getState().isPermissionDenied).toBe(true);
    });

    test('is tried again when the app returns to the foreground', async () => {
        const app = await connectWithoutPermission();
        await app.advanceTime(1000);
        app.appState.setState('background');
        app.network.setStatus({ isPermissionDenied: false });
        app.appState.setState('active');
        await app.advanceTime(4000);
        expect(app.stores.network.getState().isPermissionDenied).toBe(false);
    });
});
