import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';

async function openFind(app) {
    await app.pressControl('More');
    await app.pressControl(/^Find a point/);
    await app.waitForText(/\d+ points/);
}

function createScene(name, pointName, run, controller = AHU_PANEL) {
    return {
        name,
        options: { controllers: [controller] },
        async run(app) {
            await app.connectTo(controller);
            await openFind(app);
            await app.typeText('Search points', pointName);
            await app.pressControl(new RegExp(`^${pointName},`));
            await app.findControl('View trend').waitFor();
            await run?.(app);
        },
    };
}

async function writeSetpoint(app, expectedText) {
    await app.typeText('New value', '70');
    await app.pressControl('Write 70.0 °F');
    await app.waitForText(expectedText);
}

function writeSlot(app, priority, value) {
    return app.page.evaluate(
        (args) =>
            globalThis.plenum.fakeController
                .getDevice('10.0.0.20')
                .getPoint('analog-value:1')
                .writeSlot(...args),
        [priority, value],
    );
}

export const scenes = [
    {
        name: 'find',
        options: { controllers: [AHU_PANEL] },
        async run(app) {
            await app.connectTo(AHU_PANEL);
            await openFind(app);
        },
    },
    createScene('setpoint', 'Zone setpoint', async (app) => {
        await writeSetpoint(app, 'Confirmed');
        await app.typeText('New value', '72,0');
    }),
    createScene('confirmed', 'Zone setpoint', (app) => writeSetpoint(app, 'Confirmed')),
    createScene('out-of-range', 'Zone setpoint', (app) => app.typeText('New value', '90')),
    createScene('preempted', 'Zone setpoint', async (app) => {
        await writeSlot(app, 5, 60);
        await writeSetpoint(app, 'Stored, but not in effect');
    }),
    createScene('refused', 'Zone setpoint', async (app) => {
        await app.setSwitches({ isRefusingWrites: true });
        await writeSetpoint(app, 'Refused');
    }),
    createScene('replace', 'Zone setpoint', async (app) => {
        await writeSlot(app, 8, 66);
        await app.advanceTime(6000);
        await writeSetpoint(app, 'Replace someone else’s value?');
    }),
    createScene('reconnecting', 'Zone setpoint', async (app) => {
        await app.setSwitches({ isOffline: true });
        await app.advanceTime(16_000);
    }),
    createScene('view-only', 'Zone setpoint', undefined, { ...AHU_PANEL, isViewOnly: true }),
    createScene('input', 'Zone temp'),
    createScene('binary', 'Supply fan command'),
    createScene('multi-state', 'Unit mode'),
    createScene('reminder', 'Zone setpoint', async (app) => {
        await writeSetpoint(app, 'Confirmed');
        await app.pressControl('Close');
        await app.pressControl('Back');
        await app.pressControl('Disconnect');
    }),
];
