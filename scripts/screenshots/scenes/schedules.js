import {
    buildHourlyValues,
    buildWeek,
    buildYearlyExceptions,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';

const OPTIONS = { controllers: [AHU_PANEL] };
const LONG_NAME = 'North tower lobby and mezzanine comfort setpoint, heating season';
const LOSS_DETECTION_MS = 15_000;

function setHeldFields(app, ref, fields) {
    return app.runOnDevice(
        AHU_PANEL,
        (device, args) => void Object.assign(device.getObject(args.ref).schedule, args.fields),
        { ref, fields },
    );
}

async function openList(app, prepare) {
    await app.connectTo(AHU_PANEL);
    await prepare?.();
    await app.pressControl('Schedules', 'tab');
}

async function openEditor(app, name = 'Office hours', prepare = undefined) {
    await openList(app, prepare);
    await app.pressControl(new RegExp(`^${name}`));
    await app.findControl('Week', 'radio').waitFor();
}

async function openExceptions(app, name) {
    await openEditor(app, name);
    await app.pressControl(/^Exceptions/, 'radio');
}

async function addEntry(app, hour = '8') {
    await app.pressControl('Add entry');
    await app.typeText('Hour', hour);
    await app.pressControl('Done');
}

async function saveEdit(app, prepare) {
    await openEditor(app);
    await addEntry(app);
    await prepare();
    await app.pressControl('Save');
}

async function chooseExceptionDate(app) {
    await app.pressControl('Add exception');
    await app.pressControl('Date range', 'radio');
    await app.pressControl('Tuesday, January 19, 2027');
    await app.pressControl('Friday, January 22, 2027');
}

const SCENE_STEPS = {
    async list(app) {
        await openList(app);
        await app.waitForText('Office hours');
    },
    loading: (app) => openList(app, () => app.setSwitches({ latencyMs: 4000 })),
    async empty(app) {
        await openList(app, () =>
            app.runOnDevice(AHU_PANEL, (device) =>
                [1, 2, 3, 4].forEach((instance) => device.removeObject(`schedule:${instance}`)),
            ),
        );
        await app.waitForText('No schedules');
    },
    async error(app) {
        await openList(app, () => app.setSwitches({ isOffline: true }));
        await app.advanceTime(LOSS_DETECTION_MS);
    },
    async reconnecting(app) {
        await SCENE_STEPS.list(app);
        await app.loseConnection();
    },
    week: (app) => openEditor(app),
    async 'week-analog'(app) {
        await openEditor(app, 'Lobby comfort');
        await app.pressControl(/^Tuesday/, 'tab');
    },
    'week-multi-state': (app) => openEditor(app, 'Morning purge'),
    'week-not-in-effect': (app) => openEditor(app, 'Free cooling'),
    'week-long-name-many-entries': (app) =>
        openEditor(app, 'North tower', async () => {
            await app.runOnDevice(
                AHU_PANEL,
                (device, name) => (device.getObject('schedule:2').name = name),
                LONG_NAME,
            );
            const weekly = buildWeek(buildHourlyValues(12, 70), { '06:00': 68, '09:00': 72 });
            await setHeldFields(app, 'schedule:2', {
                weekly,
                exceptions: buildYearlyExceptions(25),
            });
        }),
    async entry(app) {
        await openEditor(app);
        await app.pressControl(/^Edit 6:00.PM/);
    },
    async 'exceptions-analog'(app) {
        await openExceptions(app, 'Lobby comfort');
        await app.pressControl('Add exception');
        await app.pressControl('All day', 'switch');
        await app.pressControl('Next: add times');
        await app.typeText('Value', '70');
        await app.pressControl('Done');
    },
    async 'save-unconfirmed'(app) {
        await saveEdit(app, () =>
            app.runOnDevice(AHU_PANEL, (device) =>
                device.addWriteGuard(() =>
                    globalThis.plenum.fakeController.network.setConditions({ lossRate: 1 }),
                ),
            ),
        );
        await app.advanceTime(LOSS_DETECTION_MS);
        await app.waitForText('Save not confirmed');
    },
    async 'copy-day'(app) {
        await openEditor(app);
        await app.pressControl('Copy to…');
        await app.pressControl('Weekdays', 'checkbox');
    },
    async 'order-error'(app) {
        await openEditor(app);
        await addEntry(app, '5');
        await app.pressControl('Save');
    },
    exceptions: (app) => openExceptions(app),
    'exceptions-empty': (app) => openExceptions(app, 'Lobby comfort'),
    async 'exceptions-calendar'(app) {
        await openExceptions(app);
        await app.pressControl(/^Company holidays/);
    },
    async 'exceptions-new'(app) {
        await openExceptions(app);
        await chooseExceptionDate(app);
    },
    async 'save-refused'(app) {
        await saveEdit(app, () => app.setSwitches({ isRefusingWrites: true }));
        await app.waitForText('Not saved');
    },
    async 'save-conflict'(app) {
        await saveEdit(app, () => setHeldFields(app, 'schedule:1', { exceptions: [] }));
        await app.waitForText('Changed by someone else');
    },
    async 'save-partial'(app) {
        await saveEdit(app, async () => {
            await app.pressControl(/^Exceptions/, 'radio');
            await chooseExceptionDate(app);
            await app.pressControl('Done');
            await app.runOnDevice(AHU_PANEL, (device) =>
                device.addWriteGuard(() => device.setOptions({ writeHandling: 'ignore' })),
            );
        });
        await app.waitForText('Saved only in part');
    },
};

export const scenes = [
    ...Object.entries(SCENE_STEPS).map(([name, run]) => ({ name, options: OPTIONS, run })),
    {
        name: 'view-only',
        options: { controllers: [{ ...AHU_PANEL, isViewOnly: true }] },
        run: (app) => openEditor(app),
    },
    {
        name: 'entry-celsius',
        options: OPTIONS,
        async run(app) {
            await app.pressControl('Settings');
            await app.pressControl('°C', 'radio');
            await app.pressControl('Back');
            await openEditor(app, 'Lobby comfort');
            await app.pressControl(/^Edit 8:00.AM/);
        },
    },
];
