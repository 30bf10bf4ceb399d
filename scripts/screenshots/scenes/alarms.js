import { EventState } from '../../../constants/bacnetEvents.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import {
    AHU_PANEL,
    BOILER_ROOM,
    ROOFTOP_UNIT,
    VAV_BOX,
} from '../../../e2e/support/sampleControllers.js';
import { createConnectedScene } from '../createConnectedScene.js';

const ACKNOWLEDGE_ZONE = 'Acknowledge Zone above 76 °F';
const ACKNOWLEDGE_ALL = 'Acknowledge all visible';
const NOTE_LABEL = 'Note (optional)';

function addLongAlarms(device, eventState) {
    for (let zone = 1; zone <= 496; zone += 1) {
        const ref = `analog-input:${1000 + zone}`;
        const name = `NORTH-TOWER.LEVEL-12.VAV-${zone}.ZONE-TEMPERATURE`;
        device.addPoint({ ref, name, value: 81.2, units: 'degrees-fahrenheit' });
        device.alarms.addAlarm({
            ref,
            message: `Zone ${zone} has been above its occupied cooling setpoint for more than 30 minutes`,
            history: [{ eventState, ageMinutes: zone * 3 }],
        });
    }
}

/** `prepare(app)` runs before connecting, and `run(app)` on the Alarms screen. */
function createAlarmsScene(name, { run, ...options } = {}) {
    async function openAlarms(app) {
        await app.pressControl(/^Alarms/, app.page.url().includes('/site') ? 'tab' : 'button');
        await app.waitForTransition();
        await run?.(app);
    }
    return createConnectedScene(name, openAlarms, options);
}

const prepareManyAlarms = (app) => app.runOnDevice(AHU_PANEL, addLongAlarms, EventState.HIGH_LIMIT);

async function openSheet(app, buttonName) {
    await app.pressControl(buttonName);
    await app.waitForTransition();
}

async function writeNote(app) {
    await openSheet(app, ACKNOWLEDGE_ZONE);
    await app.typeText(NOTE_LABEL, 'Checked damper');
}

export const scenes = [
    createAlarmsScene('list'),
    createAlarmsScene('note', { run: writeNote }),
    createAlarmsScene('acknowledged', {
        async run(app) {
            await writeNote(app);
            await app.pressControl('Acknowledge 1 alarm');
            await app.waitForText('Alarm acknowledged');
        },
    }),
    createAlarmsScene('acknowledge-all', { run: (app) => openSheet(app, ACKNOWLEDGE_ALL) }),
    createAlarmsScene('failures', {
        async run(app) {
            await openSheet(app, ACKNOWLEDGE_ALL);
            await app.setSwitches({ isRefusingWrites: true });
            await app.runOnDevice(
                AHU_PANEL,
                (device, eventState) => device.alarms.setEventState('analog-input:5', eventState),
                EventState.HIGH_LIMIT,
            );
            await app.pressControl('Acknowledge 3 alarms');
            await app.waitForText('0 of 3 acknowledged');
        },
    }),
    createAlarmsScene('many-long', { prepare: prepareManyAlarms }),
    createAlarmsScene('many-progress', {
        prepare: prepareManyAlarms,
        async run(app) {
            await openSheet(app, ACKNOWLEDGE_ALL);
            await app.setSwitches({ latencyMs: 20 });
            await app.pressControl('Acknowledge 499 alarms');
            await app.waitForText(/Stop \(\d\d/);
        },
    }),
    createAlarmsScene('empty-filter', {
        controller: BOILER_ROOM,
        run: (app) => app.pressControl('Acked, 0', 'tab'),
    }),
    createAlarmsScene('system', { controller: BOILER_ROOM }),
    createAlarmsScene('empty', { controller: ROOFTOP_UNIT }),
    createAlarmsScene('not-supported', { controller: VAV_BOX }),
    createAlarmsScene('summary-only', {
        prepare: (app) =>
            app.runOnDevice(AHU_PANEL, (device) =>
                device.alarms.setOptions({ hasEventInformation: false }),
            ),
    }),
    createAlarmsScene('clock-off', {
        prepare: (app) =>
            app.runOnDevice(AHU_PANEL, (device) => device.setOptions({ clockOffsetMs: 3_600_000 })),
    }),
    createAlarmsScene('view-only', { controller: { ...AHU_PANEL, isViewOnly: true } }),
    createAlarmsScene('reconnecting', {
        run: (app) => app.loseConnection(),
    }),
    createAlarmsScene('loading', {
        async prepare(app) {
            await prepareManyAlarms(app);
            await app.setSwitches({ latencyMs: 500 });
        },
    }),
    createAlarmsScene('error', {
        prepare: (app) =>
            app.runOnDevice(
                AHU_PANEL,
                (device, serviceChoice) => device.addService(serviceChoice, () => Uint8Array.of(0)),
                ConfirmedService.GET_EVENT_INFORMATION,
            ),
        run: (app) => app.waitForText('Could not read the alarms'),
    }),
];
