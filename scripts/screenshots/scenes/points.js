import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';
import { createConnectedScene } from '../createConnectedScene.js';

async function openFind(app) {
    await app.pressControl('More');
    await app.pressControl(/^Find a point/);
    await app.waitForText(/\d+ points/);
}

function createPointScene(name, pointName, run, controller) {
    async function openPoint(app) {
        await openFind(app);
        await app.typeText('Search points', pointName);
        await app.pressControl(new RegExp(`^${pointName},`));
        await app.findControl('View trend').waitFor();
        await run?.(app);
    }
    return createConnectedScene(name, openPoint, { controller });
}

async function writeSetpoint(app, expectedText) {
    await app.typeText('New value', '70');
    await app.pressControl('Write 70.0 °F');
    await app.waitForText(expectedText);
}

function writeSlot(app, priority, value) {
    return app.runOnDevice(
        AHU_PANEL,
        (device, args) => device.getPoint('analog-value:1').writeSlot(...args),
        [priority, value],
    );
}

export const scenes = [
    createConnectedScene('find', openFind),
    createConnectedScene('setpoint', async (app) => {
        await app.pressControl(/^Zone setpoint,/);
        await writeSetpoint(app, 'Confirmed');
        await app.pressControl('Increase new value');
    }),
    createPointScene('confirmed', 'Zone setpoint', (app) => writeSetpoint(app, 'Confirmed')),
    createPointScene('out-of-range', 'Zone setpoint', (app) => app.typeText('New value', '90')),
    createPointScene('preempted', 'Zone setpoint', async (app) => {
        await writeSlot(app, 5, 60);
        await writeSetpoint(app, 'Stored, but not in effect');
    }),
    createPointScene('refused', 'Zone setpoint', async (app) => {
        await app.setSwitches({ isRefusingWrites: true });
        await writeSetpoint(app, 'Refused');
    }),
    createPointScene('replace', 'Zone setpoint', async (app) => {
        await writeSlot(app, 8, 66);
        await app.advanceTime(6000);
        await writeSetpoint(app, 'Replace someone else’s value?');
    }),
    createPointScene('reconnecting', 'Zone setpoint', (app) => app.loseConnection()),
    createPointScene('view-only', 'Zone setpoint', undefined, { ...AHU_PANEL, isViewOnly: true }),
    createPointScene('input', 'Zone temp'),
    createPointScene('binary', 'Supply fan command'),
    createPointScene('multi-state', 'Unit mode'),
    createPointScene('reminder', 'Zone setpoint', async (app) => {
        await writeSetpoint(app, 'Confirmed');
        await app.pressControl('Close');
        await app.pressControl('Back');
        await app.pressControl('Disconnect');
    }),
];
