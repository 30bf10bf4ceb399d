import {
    createSingleValueView,
    setUpSessionTests,
    SITE_HOSTS,
    startConnectedApp,
} from '../../dev/sessionHarness.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { AUDIT_LOG_DOCUMENT, OWN_OVERRIDES_DOCUMENT } from '../storage/documents.js';

setUpSessionTests();

const LOSS_DETECTION_MS = 13_000;
const ROUTER_SEARCH_MS = 2000;
const HOUR_MS = 3_600_000;

async function startReconnectingApp() {
    const app = await startConnectedApp();
    app.fakeController.setSwitches({ isOffline: true });
    await app.advanceTime(LOSS_DETECTION_MS);
    return app;
}

describe('connection loss', () => {
    test('an unanswered heartbeat starts reconnecting, which fails 60 s later', async () => {
        const app = await startReconnectingApp();
        await app.advanceTime(59_000);
        expect(app.getSession().state).toBe('reconnecting');
        await app.advanceTime(1000);
        expect(app.getSession()).toMatchObject({ state: 'failed', error: { code: 'unreachable' } });
    });

    test('a controller that returns is ready within one probe interval', async () => {
        const app = await startReconnectingApp();
        await app.advanceTime(31_000);
        app.fakeController.setSwitches({ isOffline: false });
        await app.advanceTime(5000);
        expect(app.getSession().state).toBe('ready');
    });

    test('reconnecting lasts 60 s when the phone’s clock is set back', async () => {
        const app = await startReconnectingApp();
        jest.setSystemTime(Date.now() - HOUR_MS);
        await app.advanceTime(60_000);
        expect(app.getSession().state).toBe('failed');
    });

    test('a point that was reprogrammed during the loss shows its new name', async () => {
        const app = await startConnectedApp();
        app.session.watchPoints(['analog-value:1']);
        await app.advanceTime();
        app.appState.setState('background');
        app.getDevice().getObject('analog-value:1').name = 'Freeze limit';
        app.appState.setState('active');
        await app.advanceTime();
        expect(app.getPoint('analog-value:1').name).toBe('Freeze limit');
    });

    test('a failed session leaves no socket or timer', async () => {
        const app = await startReconnectingApp();
        app.getDevice().stop();
        await app.advanceTime(60_000);
        expect(app.fakeController.network.countSockets(PHONE_HOST)).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('a worker stops on a loss and starts again on reconnection', async () => {
        const app = await startConnectedApp();
        const signals = [];
        app.session.addWorker({ onConnected: ({ signal }) => signals.push(signal) });
        await app.connect();
        app.appState.setState('background');
        app.appState.setState('active');
        await app.advanceTime();
        expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
    });
});

describe('the background', () => {
    test('nothing is sent, and the session resumes afterwards', async () => {
        const app = await startConnectedApp();
        app.session.watchPoints(['analog-input:1']);
        await app.advanceTime();
        const datagrams = app.recordDatagrams();
        app.appState.setState('background');
        await app.advanceTime(120_000);
        expect(datagrams.filter(({ source }) => source.host === PHONE_HOST)).toEqual([]);

        app.appState.setState('active');
        await app.advanceTime();
        expect(app.getSession().state).toBe('ready');
        expect(app.getPoint('analog-input:1').isStale).toBe(false);
    });

    test('the reconnection timeout does not run', async () => {
        const app = await startReconnectingApp();
        app.appState.setState('background');
        await app.advanceTime(120_000);
        app.appState.setState('active');
        await app.advanceTime(1000);
        expect(app.getSession().state).toBe('reconnecting');
    });

    test('a connection in progress continues on return', async () => {
        const app = await startConnectedApp(SITE_HOSTS.ahu, { switches: { latencyMs: 100 } });
        app.appState.setState('background');
        await app.advanceTime(60_000);
        app.appState.setState('active');
        await app.advanceTime(10_000);
        expect(app.getSession().state).toBe('ready');
    });

    test('a system prompt over the app does not interrupt the session', async () => {
        const app = await startConnectedApp();
        app.appState.setState('inactive');
        expect(app.getSession().state).toBe('ready');
    });
});

describe('identity', () => {
    async function moveToAnotherDevice() {
        const app = await startConnectedApp();
        const view = createSingleValueView({ pointRef: 'analog-value:1' });
        await app.session.saveCreatedScreens({ view, assignments: [] });
        await app.session.writePoint({ point: await app.readPoint('analog-value:1'), value: 70 });
        const controller = { ...app.getController(), host: SITE_HOSTS.boiler };
        await app.stores.controllers.getState().saveController(controller, controller.id);
        await app.connect();
        await app.advanceTime(ROUTER_SEARCH_MS);
        return app;
    }

    test('the heartbeat notices a changed name', async () => {
        const app = await startConnectedApp();
        app.getDevice().getObject(app.getDevice().ref).name = 'AHU 2';
        await app.advanceTime(5000);
        expect(app.getSession()).toMatchObject({
            state: 'failed',
            identityMismatch: { expected: { name: 'AHU Panel' }, actual: { name: 'AHU 2' } },
        });
    });

    test('another device at an edited address is not connected', async () => {
        const app = await moveToAnotherDevice();
        expect(app.getSession()).toMatchObject({
            state: 'failed',
            view: null,
            identityMismatch: { expected: { name: 'AHU Panel' }, actual: { name: 'Boiler Room' } },
        });
    });

    test('accepting it attaches none of the earlier device’s data', async () => {
        const app = await moveToAnotherDevice();
        await app.session.acceptIdentity();
        await app.advanceTime();
        expect(app.getSession()).toMatchObject({
            state: 'readyFallback',
            view: null,
            createdScreens: { needsReview: true },
        });
        expect(await app.readDocument(OWN_OVERRIDES_DOCUMENT)).toEqual([]);
        expect([...app.fileSystem.files.keys()].join()).not.toContain('view-cache');
        expect((await app.readDocument(AUDIT_LOG_DOCUMENT))[0].kind).toBe('deviceChange');
    });

    test('accepting a device corrects a wrongly typed instance', async () => {
        const app = await startConnectedApp(SITE_HOSTS.ahu, { fields: { deviceInstance: 7 } });
        await app.advanceTime(ROUTER_SEARCH_MS);
        await app.session.acceptIdentity();
        await app.advanceTime();
        expect(app.getSession().state).toBe('ready');
        expect(app.getController().deviceInstance).toBe(app.getDevice().instance);
    });
});
