import { setUpSessionTests, startConnectedApp } from '../../dev/sessionHarness.js';

setUpSessionTests();

const SETPOINT = 'analog-value:1';
const DEADBAND = 'analog-value:6';

async function startWatching(refs, deviceOptions = { hasCov: false }) {
    const app = await startConnectedApp();
    app.getDevice().setOptions(deviceOptions);
    const stopWatching = app.session.watchPoints(refs);
    await app.advanceTime();
    const setSetpoint = (value) => app.getDevice().getPoint(SETPOINT).writeSlot(8, value);
    return { ...app, stopWatching, setSetpoint };
}

test('polls at the refresh interval', async () => {
    const app = await startWatching([SETPOINT]);
    app.setSetpoint(68);
    await app.advanceTime(5000);
    expect(app.getPoint(SETPOINT).value).toBe(68);
});

test('a subscription shows a change before the next poll', async () => {
    const app = await startWatching([SETPOINT], { hasCov: true });
    app.setSetpoint(68);
    await app.advanceTime(2000);
    expect(app.getPoint(SETPOINT).value).toBe(68);
});

test('a poll is one store update, in which an unchanged point keeps its object', async () => {
    const app = await startWatching([SETPOINT, DEADBAND, 'analog-input:1', 'analog-input:2']);
    const deadband = app.getPoint(DEADBAND);
    const listener = jest.fn();
    app.stores.points.subscribe(listener);
    app.setSetpoint(68);
    await app.advanceTime(5000);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(app.getPoint(DEADBAND)).toBe(deadband);
});

test('the first read of a long page shows each batch as it arrives', async () => {
    const app = await startConnectedApp();
    const refs = app
        .getDevice()
        .listPoints()
        .map(({ ref }) => ref);
    const listener = jest.fn();
    app.stores.points.subscribe(listener);
    app.session.watchPoints(refs);
    await app.advanceTime();
    const [{ pointsByRef: firstPoints }] = listener.mock.calls[0];
    expect(Object.keys(firstPoints).length).toBeLessThan(refs.length);
    expect(firstPoints[refs[0]]).toEqual(app.getPoint(refs[0]));
});

test('a value is stale 15 s after its last read, whatever the refresh interval', async () => {
    const app = await startWatching([DEADBAND]);
    await app.stores.preferences.getState().updatePreferences({ refreshSec: 30 });
    await app.advanceTime(14_900);
    expect(app.getPoint(DEADBAND).isStale).toBe(false);
    await app.advanceTime(100);
    expect(app.getPoint(DEADBAND).isStale).toBe(true);
});

test('a lost connection keeps the last value, as stale', async () => {
    const app = await startWatching([SETPOINT]);
    const { value } = app.getPoint(SETPOINT);
    app.fakeController.setSwitches({ isOffline: true });
    await app.advanceTime(13_000);
    expect(app.getPoint(SETPOINT)).toMatchObject({ value, isStale: true });
});

test('a missing point is marked, and the others still read', async () => {
    const app = await startWatching(['analog-input:999', SETPOINT]);
    expect(app.getPoint('analog-input:999').errorCode).toBe('pointNotFound');
    expect(app.getPoint(SETPOINT).errorCode).toBeNull();
});

test('points that are no longer watched are not read', async () => {
    const app = await startWatching([SETPOINT]);
    app.stopWatching();
    app.setSetpoint(68);
    await app.advanceTime(10_000);
    expect(app.getPoint(SETPOINT).value).not.toBe(68);
});

test('no value outlives its session', async () => {
    const app = await startWatching([SETPOINT]);
    app.session.disconnect();
    expect(app.stores.points.getState().pointsByRef).toEqual({});
});
