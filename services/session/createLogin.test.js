import { Buffer } from 'buffer';

import { setUpSessionTests, SITE_HOSTS, startConnectedApp } from '../../dev/sessionHarness.js';
import { installLogin, removeLogin } from '../../dev/simulator/login/installLogin.js';
import { TEST_LOGINS } from '../../dev/site/testLogins.js';

setUpSessionTests();

const { operator, viewer } = TEST_LOGINS;

function startAtLoginPrompt() {
    return startConnectedApp(SITE_HOSTS.chiller, { fields: { remembersUsername: true } });
}

function replaceLogin(app, options) {
    removeLogin(app.getDevice());
    installLogin(app.getDevice(), { accounts: [operator], ...options });
}

async function writeSetpoint(app) {
    const point = await app.readPoint('analog-value:1');
    return (await app.session.writePoint({ point, value: 45 })).writeStatus;
}

test('a wrong password asks again, and the right one connects', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin({ ...operator, password: 'wrong' });
    expect(app.getSession().loginPrompt).toMatchObject({ error: { code: 'loginRejected' } });
    expect(app.getController().lastResult).toBe('authFailed');
    await app.submitLogin(operator);
    expect(app.getSession()).toMatchObject({ state: 'ready', canWrite: true });
});

test('a viewer cannot write', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin(viewer);
    await expect(writeSetpoint(app)).rejects.toMatchObject({ code: 'viewOnly' });
});

test('the next connection offers the username, and asks for the password again', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin(operator);
    await app.connect();
    expect(app.getSession().loginPrompt).toEqual({ username: 'operator', error: null });
});

test('the prompt survives a visit to a password manager', async () => {
    const app = await startAtLoginPrompt();
    const { loginPrompt } = app.getSession();
    app.appState.setState('background');
    app.appState.setState('active');
    await app.advanceTime();
    expect(app.getSession().loginPrompt).toBe(loginPrompt);
    await app.submitLogin(operator);
    expect(app.getSession().state).toBe('ready');
});

test('logs in again before the login expires', async () => {
    const app = await startAtLoginPrompt();
    replaceLogin(app, { lifetimeSec: 60 });
    await app.submitLogin(operator);
    await app.advanceTime(70_000);
    expect(await writeSetpoint(app)).toBe('applied');
});

test('logs in again after a reconnection', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin(operator);
    app.fakeController.setSwitches({ isOffline: true });
    await app.advanceTime(15_000);
    app.getDevice().restart();
    app.fakeController.setSwitches({ isOffline: false });
    await app.advanceTime(6000);
    expect(await writeSetpoint(app)).toBe('applied');
});

test('logs in again when a restart between heartbeats dropped the login', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin(operator);
    app.getDevice().restart();
    expect(await writeSetpoint(app)).toBe('refused');
    await app.advanceTime();
    expect(await writeSetpoint(app)).toBe('applied');
});

test('fails when the password is no longer accepted', async () => {
    const app = await startAtLoginPrompt();
    await app.submitLogin(operator);
    replaceLogin(app, { accounts: [{ ...operator, password: 'changed' }] });
    app.appState.setState('background');
    app.appState.setState('active');
    await app.advanceTime();
    expect(app.getSession()).toMatchObject({ state: 'failed', error: { code: 'loginRejected' } });
});

test('no password reaches storage, a store, a log, diagnostics or a datagram', async () => {
    const logs = ['log', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
    const app = await startAtLoginPrompt();
    await app.stores.preferences.getState().updatePreferences({ diagnosticsOn: true });
    const datagrams = app.recordDatagrams();
    const sessions = [];
    app.stores.session.subscribe((session) => {
        sessions.push([session, session.loginPrompt?.error?.message]);
    });

    await app.submitLogin({ ...operator, password: `${operator.password}!` });
    await app.submitLogin(operator);
    await writeSetpoint(app);

    const everything = JSON.stringify([
        [...app.fileSystem.files],
        [...app.secureStore.items],
        sessions,
        app.recorded,
        logs.map((log) => log.mock.calls),
        datagrams.map(({ bytes }) => Buffer.from(bytes).toString('latin1')),
    ]);
    expect(everything).toContain('n=operator');
    expect(everything).not.toContain(operator.password);
    expect(everything).not.toContain(Buffer.from(operator.password).toString('base64'));
});
