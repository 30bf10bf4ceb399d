import {
    createSingleValueView,
    setUpSessionTests,
    SITE_HOSTS,
    startApp,
    startConnectedApp,
} from '../dev/sessionHarness.js';
import { CREATED_SCREENS_DOCUMENT, VIEW_CACHE_DOCUMENT } from '../services/storage/documents.js';

setUpSessionTests();

const BOILER_FIELDS = { name: 'Boiler', host: SITE_HOSTS.boiler, port: 47808 };
const CREATED_SCREENS = {
    view: createSingleValueView({ pointRef: 'analog-value:1' }),
    assignments: [],
};
const getControllers = (app) => app.stores.controllers.getState();

test('a saved controller survives a restart', async () => {
    const app = await startApp();
    await getControllers(app).saveController(BOILER_FIELDS);

    const restarted = await app.restartApp();

    expect(getControllers(restarted).controllers[1]).toMatchObject(BOILER_FIELDS);
});

test('a preference survives a restart', async () => {
    const app = await startApp();
    await app.stores.preferences.getState().updatePreferences({ writePriority: 10 });

    const restarted = await app.restartApp();

    expect(restarted.stores.preferences.getState().writePriority).toBe(10);
});

test('a failed save rejects and leaves the list unchanged', async () => {
    const app = await startApp();
    app.fileSystem.failAfterSteps(1);
    await expect(getControllers(app).saveController(BOILER_FIELDS)).rejects.toMatchObject({
        code: 'storageFailed',
    });
    expect(getControllers(app).controllers).toHaveLength(1);
});

test('an invalid list is reported, and the app still starts', async () => {
    const app = await startApp();
    app.fileSystem.files.set('controllers.json', '{');
    expect(getControllers(await app.restartApp())).toMatchObject({
        isLoaded: true,
        controllers: [],
        storageErrors: [{ code: 'documentInvalid' }],
    });
});

test('deleting a controller ends its session and deletes all of its data', async () => {
    const app = await startConnectedApp(SITE_HOSTS.ahu, { fields: { remembersUsername: true } });
    const { id } = app.getController();
    await getControllers(app).rememberUsername(id, 'operator');
    await app.session.saveCreatedScreens(CREATED_SCREENS);
    await app.session.writePoint({ point: await app.readPoint('analog-value:1'), value: 70 });

    await getControllers(app).deleteController(id);
    await app.advanceTime(20_000);

    expect([...app.fileSystem.files.keys()]).toEqual(['controllers.json']);
    expect(app.secureStore.items.size).toBe(0);
    expect(app.getSession().state).toBe('idle');
});

test('clearing cached view files keeps created screens', async () => {
    const app = await startConnectedApp();
    await app.session.saveCreatedScreens(CREATED_SCREENS);
    await getControllers(app).clearViewCache();
    const restarted = await app.restartApp();
    expect(await restarted.readDocument(VIEW_CACHE_DOCUMENT)).toBeNull();
    expect(await restarted.readDocument(CREATED_SCREENS_DOCUMENT)).not.toBeNull();
});

test('turning off "remember username" deletes the username', async () => {
    const app = await startApp(SITE_HOSTS.chiller, { fields: { remembersUsername: true } });
    const controller = app.getController();
    await getControllers(app).rememberUsername(controller.id, 'operator');
    await getControllers(app).saveController(
        { ...controller, remembersUsername: false },
        controller.id,
    );
    expect(app.secureStore.items.size).toBe(0);
});

test('editing the address ends the session and clears the last result', async () => {
    const app = await startConnectedApp();
    await getControllers(app).saveController(BOILER_FIELDS, app.getController().id);
    expect(app.getSession().state).toBe('idle');
    expect(app.getController()).toMatchObject({ lastResult: null, lastConnectedAt: null });
});
