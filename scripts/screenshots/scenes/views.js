import { AHU_PANEL, CHILLER_PLANT } from '../../../e2e/support/sampleControllers.js';
import { LARGE_VIEW, MINIMAL_VIEW, NAMED_VIEW } from '../../../e2e/support/sampleViews.js';
import { encodeViewFile, VIEW_FILE_REF } from '../../../services/controller/views/viewFile.js';
import { createConnectedScene } from '../createConnectedScene.js';

const LONG_NAME_PANEL = { ...AHU_PANEL, name: 'North Tower Level 12 Air Handler Panel B' };

function replaceView(app, view) {
    return app.runOnDevice(
        AHU_PANEL,
        (device, { ref, bytes }) => {
            device.getObject(ref).getBytes = () => Uint8Array.from(bytes);
        },
        { ref: VIEW_FILE_REF, bytes: [...encodeViewFile(view)] },
    );
}

function setAbnormalStatuses(app) {
    return app.runOnDevice(AHU_PANEL, (device) => {
        device.getPoint('analog-value:1').writeSlot(8, 70);
        device.getPoint('analog-output:1').writeSlot(8, 100);
        device.getPoint('binary-value:1').writeSlot(8, 1);
        device.getPoint('analog-input:6').statusFlags.isOutOfService = true;
        device.getPoint('analog-input:8').statusFlags.isFault = true;
        device.removeObject('analog-input:2');
    });
}

function createViewScene(name, { view, pageTitle, run, ...options } = {}) {
    async function openPage(app) {
        if (pageTitle) {
            await app.pressControl(pageTitle, 'tab');
        }
        await app.advanceTime(1000);
        await run?.(app);
    }
    const prepare = view && ((app) => replaceView(app, view));
    return createConnectedScene(name, openPage, { prepare, ...options });
}

export const scenes = [
    createViewScene('air-handler'),
    createViewScene('zones', { pageTitle: 'Zones' }),
    createViewScene('economizer', { pageTitle: 'Economizer' }),
    createViewScene('fans', { pageTitle: 'Fans' }),
    createViewScene('chiller', {
        controller: CHILLER_PLANT,
        prepare: (app) => app.setSwitches({ isLoginRequired: false }, CHILLER_PLANT.host),
    }),
    createViewScene('statuses', { prepare: setAbnormalStatuses }),
    createViewScene('loading', {
        async run(app) {
            await app.setSwitches({ latencyMs: 6000 });
            await app.pressControl('Zones', 'tab');
        },
    }),
    createViewScene('reconnecting', { run: (app) => app.loseConnection(20_000) }),
    createViewScene('failed', { run: (app) => app.loseConnection(80_000) }),
    createViewScene('view-only-long-name', {
        controller: { ...LONG_NAME_PANEL, isViewOnly: true },
        pageTitle: 'Economizer',
    }),
    createViewScene('menu', { run: (app) => app.pressControl('More') }),
    createViewScene('list', {
        prepare: setAbnormalStatuses,
        async run(app) {
            await app.pressControl('More');
            await app.pressControl('Show as list');
        },
    }),
    createViewScene('named-fan-coil', { view: NAMED_VIEW }),
    createViewScene('named-vav-box', { view: NAMED_VIEW, pageTitle: 'VAV box' }),
    createViewScene('named-boiler', { view: NAMED_VIEW, pageTitle: 'Boiler' }),
    createViewScene('minimal', { view: MINIMAL_VIEW }),
    createViewScene('empty-page', {
        view: MINIMAL_VIEW,
        run: (app) => app.pressControl('Spare', 'link'),
    }),
    createViewScene('many-pages', { view: LARGE_VIEW }),
    createViewScene('page-picker', {
        view: LARGE_VIEW,
        run: (app) => app.pressControl('All pages'),
    }),
];
