import fc from 'fast-check';

import { setUpSessionTests, startConnectedApp } from '../../dev/sessionHarness.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { getApdu, isWriteRequest } from '../../e2e/protocol/testBench.js';
import { OWN_OVERRIDES_DOCUMENT } from '../storage/documents.js';
import { isOwnSlot } from './commandRules.js';
import { isSessionConnected } from './sessionState.js';

setUpSessionTests();

const SETPOINT = 'analog-value:1';
const STEP_COUNT = 250;

async function runCommand(app, command) {
    await Promise.allSettled([app.readPoint(SETPOINT).then(command)]);
}

const ACTIONS = {
    write: (app, value) => runCommand(app, (point) => app.session.writePoint({ point, value })),
    release: (app) => runCommand(app, (point) => app.session.releasePoint({ point, priority: 8 })),
    background: (app) => app.appState.setState('background'),
    foreground: (app) => app.appState.setState('active'),
    offline: (app) => app.fakeController.setSwitches({ isOffline: true }),
    online: (app) => app.fakeController.setSwitches({ isOffline: false }),
    connect: (app) => app.session.connect(app.getController()),
};
const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'write', 'write', 'foreground', 'online'),
    value: fc.integer({ min: 60, max: 80 }),
    durationMs: fc.constantFrom(0, 25, 45, 500, 2000, 9000),
});

/** Runs seeded random steps over a link with 10% loss, and lists what the phone sent. */
async function runRandomSteps(seed) {
    const app = await startConnectedApp();
    const sends = [];
    app.session.watchPoints([SETPOINT]);
    app.fakeController.network.setConditions({ latencyMs: 10, lossRate: 0.1 });
    app.fakeController.network.addFilter((datagram) => {
        if (datagram.source.host === PHONE_HOST) {
            sends.push({
                isWrite: isWriteRequest(getApdu(datagram)),
                isConnected: isSessionConnected(app.getSession()),
                appState: app.appState.getState(),
            });
        }
    });
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
        ACTIONS[step.action](app, step.value);
        await app.advanceTime(step.durationMs);
    }
    return { app, sends };
}

describe('under loss, outages, backgrounding and replaced sessions', () => {
    test('writes leave only a connected session, and nothing leaves the background', async () => {
        const { sends } = await runRandomSteps(1);
        const writes = sends.filter(({ isWrite }) => isWrite);
        expect(writes.length).toBeGreaterThan(5);
        expect(writes.filter(({ isConnected }) => !isConnected)).toEqual([]);
        expect(sends.filter(({ appState }) => appState === 'background')).toEqual([]);
    });

    test('the record of overrides ends up matching the controller', async () => {
        const { app } = await runRandomSteps(2);
        app.fakeController.network.setConditions({ latencyMs: 0, lossRate: 0 });
        ACTIONS.online(app);
        ACTIONS.foreground(app);
        await app.advanceTime(1000);
        await app.connect();
        const point = await app.readPoint(SETPOINT);
        const overrides = await app.readDocument(OWN_OVERRIDES_DOCUMENT);
        expect(isOwnSlot(point, 8, overrides)).toBe(point.priorityArray[7] !== null);
    });

    test('disconnecting leaves no socket or timer', async () => {
        const { app } = await runRandomSteps(3);
        app.session.disconnect();
        await app.advanceTime(100);
        app.getDevice().stop();
        expect(app.fakeController.network.countSockets(PHONE_HOST)).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
    });
});
