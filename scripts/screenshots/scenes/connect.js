import { AHU_PANEL, CHILLER_PLANT } from '../../../e2e/support/sampleControllers.js';

const controllers = [AHU_PANEL, CHILLER_PLANT];

function createNetworkScene(name, status) {
    return {
        name,
        options: { controllers },
        async run(app) {
            await app.setNetworkStatus(status);
            await app.pressControl(/^Connect to AHU Panel/);
            await app.findControl('Try again').waitFor();
        },
    };
}

export const scenes = [
    {
        name: 'loading-view',
        options: { controllers, switches: { latencyMs: 3000 } },
        async run(app) {
            await app.pressControl(/^Connect to AHU Panel/);
            await app.waitForText(/^[1-9]\d?%$/);
        },
    },
    {
        name: 'unreachable',
        options: { controllers, switches: { isOffline: true } },
        async run(app) {
            await app.pressControl(/^Connect to AHU Panel/);
            await app.advanceTime(25_000);
        },
    },
    createNetworkScene('no-network', { connectionType: 'none' }),
    createNetworkScene('permission-denied', { isPermissionDenied: true }),
    {
        name: 'wrong-password',
        options: { controllers },
        async run(app) {
            await app.pressControl(/^Connect to Chiller Plant/);
            await app.typeText('Username', 'operator');
            await app.page.getByLabel('Password').fill('not the password');
            await app.pressControl('Sign in');
            await app.waitForText('Wrong username or password.');
        },
    },
    {
        name: 'another-controller',
        options: {
            controllers: [
                { ...AHU_PANEL, identity: { deviceInstance: 7, vendorId: 555, name: 'AHU-7' } },
            ],
        },
        async run(app) {
            await app.pressControl(/^Connect to AHU Panel/);
            await app.findControl('Use this controller').waitFor();
        },
    },
];
