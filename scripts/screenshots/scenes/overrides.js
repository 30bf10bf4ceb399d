import { AHU_PANEL } from '../../../e2e/support/sampleControllers.js';

const OWN_SLOTS = [
    { ref: 'analog-value:1', name: 'Zone setpoint', priority: 8, value: 70 },
    { ref: 'analog-output:3', name: 'Outside air damper', priority: 8, value: 100 },
];
const OTHER_SLOTS = [
    { ref: 'analog-output:3', priority: 2, value: 0 },
    { ref: 'binary-output:2', priority: 8, value: 0 },
];
const WITH_OVERRIDES = {
    controllers: [AHU_PANEL],
    ownOverrides: OWN_SLOTS.map((slot) => ({ ...slot, id: slot.ref, writtenAt: 0 })),
};

function writeSlots(app, slots) {
    return app.runOnDevice(
        AHU_PANEL,
        (device, entries) => {
            for (const { ref, priority, value, name } of entries) {
                device.getPoint(ref).writeSlot(priority, value);
                device.getPoint(ref).name = name ?? device.getPoint(ref).name;
            }
        },
        slots,
    );
}

async function openOverrides(app, switches = {}) {
    await app.connectTo(AHU_PANEL);
    await app.pressControl('More');
    await app.setSwitches(switches);
    await app.pressControl('Overrides');
}

async function openWithSlots(app) {
    await writeSlots(app, [...OWN_SLOTS, ...OTHER_SLOTS]);
    await openOverrides(app);
    await app.waitForText('Made elsewhere');
}

async function askToReleaseOwn(app) {
    await openWithSlots(app);
    await app.pressControl('Release mine (2)');
    await app.waitForText('Release your overrides?');
}

export const scenes = [
    { name: 'list', options: WITH_OVERRIDES, run: openWithSlots },
    { name: 'release-mine', options: WITH_OVERRIDES, run: askToReleaseOwn },
    {
        name: 'skipped',
        options: WITH_OVERRIDES,
        async run(app) {
            await askToReleaseOwn(app);
            await writeSlots(app, [{ ...OWN_SLOTS[0], value: 66 }]);
            await app.pressControl('Release now');
            await app.waitForText('Skipped');
            await app.advanceTime(5000);
        },
    },
    {
        name: 'reconnecting',
        options: WITH_OVERRIDES,
        async run(app) {
            await openWithSlots(app);
            await app.loseConnection();
        },
    },
    {
        name: 'view-only-long-names',
        options: { controllers: [{ ...AHU_PANEL, isViewOnly: true }] },
        async run(app) {
            const name = 'NORTH-TOWER.LEVEL-12.AHU-1.OUTSIDE-AIR-DAMPER-COMMAND';
            await writeSlots(app, [{ ...OWN_SLOTS[1], name }, ...OTHER_SLOTS]);
            await app.runOnDevice(AHU_PANEL, (device) => {
                device.getPoint('analog-input:4').statusFlags.isOutOfService = true;
            });
            await openOverrides(app);
        },
    },
    { name: 'empty', options: { controllers: [AHU_PANEL] }, run: openOverrides },
    {
        name: 'loading',
        options: { controllers: [AHU_PANEL] },
        run: (app) => openOverrides(app, { latencyMs: 3000 }),
    },
    {
        name: 'error',
        options: { controllers: [AHU_PANEL] },
        async run(app) {
            await openOverrides(app, { isOffline: true });
            await app.advanceTime(15_000);
        },
    },
];
