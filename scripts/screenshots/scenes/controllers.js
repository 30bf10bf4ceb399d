import assert from 'node:assert/strict';

import {
    AHU_PANEL,
    BOILER_ROOM,
    CHILLER_PLANT,
    ROOFTOP_UNIT,
    VAV_BOX,
} from '../../../e2e/support/sampleControllers.js';

const SAVED = {
    controllers: [
        { ...AHU_PANEL, lastResult: 'ok', lastConnectedAt: Date.UTC(2027, 0, 11, 9, 29) },
        { ...CHILLER_PLANT, lastResult: 'ok', lastConnectedAt: Date.UTC(2027, 0, 10, 15) },
        { ...BOILER_ROOM, lastResult: 'noViewFile', lastConnectedAt: Date.UTC(2027, 0, 6, 8) },
        { ...ROOFTOP_UNIT, lastResult: 'unreachable', lastConnectedAt: Date.UTC(2026, 11, 18, 8) },
    ],
};
const MANY = {
    controllers: Array.from({ length: 30 }, (_, index) => ({
        ...VAV_BOX,
        name: `North tower level ${index} perimeter VAV box`,
        isViewOnly: index % 2 === 0,
        lastResult: index % 3 === 0 ? 'authFailed' : null,
    })),
};

async function discoverControllers(app) {
    await app.pressControl('Discover');
    await app.advanceTime(4000);
}

export const scenes = [
    { name: 'empty' },
    { name: 'list', options: SAVED },
    { name: 'many-long-names', options: MANY },
    { name: 'menu', options: SAVED, run: (app) => app.pressControl('More for AHU Panel') },
    {
        name: 'delete',
        options: SAVED,
        async run(app) {
            await app.pressControl('More for AHU Panel');
            await app.pressControl('Delete');
        },
    },
    { name: 'form', run: (app) => app.pressControl('Add controller') },
    {
        name: 'form-errors',
        async run(app) {
            await app.pressControl('Add controller');
            await app.typeText('Port', '70000');
            await app.pressControl('Save');
        },
    },
    { name: 'discover', run: discoverControllers },
    {
        name: 'discover-empty',
        options: { switches: { isOffline: true } },
        run: discoverControllers,
    },
    {
        name: 'discover-denied',
        async run(app) {
            await app.setNetworkStatus({ isPermissionDenied: true });
            await discoverControllers(app);
        },
    },
    {
        name: 'crash',
        async run(app) {
            // An object without a prototype cannot be converted to text, so rendering it throws.
            await app.page.evaluate(() =>
                globalThis.plenum.network.setStatus({ ipAddress: Object.create(null) }),
            );
            await app.findControl('Restart Plenum').waitFor();
            // React logs the error that the boundary caught.
            assert.match(app.consoleProblems.pop(), /Cannot convert object to primitive value/);
        },
    },
    { name: 'settings', run: (app) => app.pressControl('Settings') },
    {
        name: 'settings-priority',
        async run(app) {
            await app.pressControl('Settings');
            await app.pressControl(/^Write priority/);
        },
    },
];
