import { AHU_PANEL, CHILLER_PLANT } from '../../../e2e/support/sampleControllers.js';
import { LARGE_VIEW, MINIMAL_VIEW, NAMED_VIEW } from '../../../e2e/support/sampleViews.js';
import { encodeViewFile, VIEW_FILE_REF } from '../../../services/controller/views/viewFile.js';

const LONG_NAME_PANEL = { ...AHU_PANEL, name: 'North Tower Level 12 Air Handler Panel B' };

function replaceView(app, view) {
    return app.page.evaluate(
        ({ host, ref, bytes }) => {
            const file = globalThis.plenum.fakeController.getDevice(host).getObject(ref);
            file.getBytes = () => Uint8Array.from(bytes);
        },
        { host: AHU_PANEL.host, ref: VIEW_FILE_REF, bytes: [...encodeViewFile(view)] },
    );
}

function setAbnormalStatuses(app) {
    return app.page.evaluate((host) => {
        const device = globalThis.plenum.fakeController.getDevice(host);
        device.getPoint('analog-value:1').writeSlot(8, 70);
        device.getPoint('analog-output:1').writeSlot(8, 100);
        device.getPoint('binary-value:1').writeSlot(8, 1);
        device.getPoint('analog-input:6').statusFlags.isOutOfService = true;
        device.getPoint('analog-input:8').statusFlags.isFault = true;
        device.removeObject('analog-input:2');
    }, AHU_PANEL.host);
}

async function loseConnection(app, durationMs) {
    await app.setSwitches({ isOffline: true });
    await app.advanceTime(durationMs);
}

function createScene(name, { controller = AHU_PANEL, view, pageTitle, prepare, finish } = {}) {
    return {
        name,
        options: { controllers: [controller] },
        async run(app) {
            if (view) {
                await replaceView(app, view);
            }
            await prepare?.(app);
            await app.connectTo(controller);
            if (pageTitle) {
                await app.pressControl(pageTitle, 'tab');
            }
            await app.advanceTime(1000);
            await finish?.(app);
        },
    };
}

export const scenes = [
    createScene('air-handler'),
    createScene('zones', { pageTitle: 'Zones' }),
    createScene('economizer', { pageTitle: 'Economizer' }),
    createScene('fans', { pageTitle: 'Fans' }),
    createScene('chiller', {
        controller: CHILLER_PLANT,
        prepare: (app) => app.setSwitches({ isLoginRequired: false }, CHILLER_PLANT.host),
    }),
    createScene('statuses', { prepare: setAbnormalStatuses }),
    createScene('loading', {
        async finish(app) {
            await app.setSwitches({ latencyMs: 6000 });
            await app.pressControl('Zones', 'tab');
        },
    }),
    createScene('reconnecting', { finish: (app) => loseConnection(app, 20_000) }),
    createScene('failed', { finish: (app) => loseConnection(app, 80_000) }),
    createScene('view-only-long-name', {
        controller: { ...LONG_NAME_PANEL, isViewOnly: true },
        pageTitle: 'Economizer',
    }),
    createScene('menu', { finish: (app) => app.pressControl('More') }),
    createScene('list', {
        prepare: setAbnormalStatuses,
        async finish(app) {
            await app.pressControl('More');
            await app.pressControl('Show as list');
        },
    }),
    createScene('named-fan-coil', { view: NAMED_VIEW }),
    createScene('named-vav-box', { view: NAMED_VIEW, pageTitle: 'VAV box' }),
    createScene('named-boiler', { view: NAMED_VIEW, pageTitle: 'Boiler' }),
    createScene('minimal', { view: MINIMAL_VIEW }),
    createScene('empty-page', {
        view: MINIMAL_VIEW,
        finish: (app) => app.pressControl('Spare', 'link'),
    }),
    createScene('many-pages', { view: LARGE_VIEW }),
    createScene('page-picker', {
        view: LARGE_VIEW,
        finish: (app) => app.pressControl('All pages'),
    }),
];
