import { BOILER_ROOM, ROOFTOP_UNIT, VAV_BOX } from '../../../e2e/support/sampleControllers.js';
import { createConnectedScene } from '../createConnectedScene.js';

const ROUTER = { name: 'Router', host: VAV_BOX.host };
const VAV_COUNT = 90;

function addVavBoxes(device, vavCount) {
    const templates = [
        { suffix: 'ZN-T', units: 'degrees-fahrenheit', value: 72.4 },
        { suffix: 'SA-F', units: 'cubic-feet-per-minute', value: 410 },
        { suffix: 'DPR-POS', units: 'percent', value: 38 },
        { suffix: 'WC-ADJ', units: 'degrees-fahrenheit', value: 1 },
    ];
    for (let index = 0; index < vavCount * templates.length; index += 1) {
        const { suffix, ...fields } = templates[index % templates.length];
        const boxNumber = 101 + Math.floor(index / templates.length);
        const name = `Science Building East Wing/Field Bus 1.VAV-${boxNumber}.${suffix}`;
        device.addPoint({ ref: `analog-value:${1000 + index}`, name, ...fields });
    }
}

function obscureNames(device) {
    device.listPoints().forEach((point, index) => Object.assign(point, { name: `X${index}` }));
}

async function openReview(app, entryName = /^Create screens/) {
    await app.pressControl(entryName);
    await app.waitForText('Other points');
}

async function saveScreens(app) {
    await app.pressControl('Save screens');
    await app.page.waitForURL(/equipment/);
    await app.advanceTime(2000);
}

function createRooftopScene(name, run, options) {
    return createConnectedScene(name, run, { controller: ROOFTOP_UNIT, ...options });
}

function createReviewScene(name, run, options) {
    return createRooftopScene(
        name,
        async (app) => {
            await openReview(app);
            await run?.(app);
        },
        options,
    );
}

const openUnit = (app) => app.pressControl(/^Air handler, \d+ roles/);
const withVavBoxes = { prepare: (app) => app.runOnDevice(ROOFTOP_UNIT, addVavBoxes, VAV_COUNT) };

async function reviewAfterRenaming(app) {
    await saveScreens(app);
    await app.runOnDevice(ROOFTOP_UNIT, (device) => {
        device.getPoint('analog-input:1').name = 'PH-T';
    });
    await app.pressControl('More');
    await openReview(app, /^Review screens/);
}

export const scenes = [
    createRooftopScene('scanning', async (app) => {
        await app.setSwitches({ latencyMs: 1500 });
        await app.pressControl(/^Create screens/);
        await app.waitForText(/^Reading descriptions/);
    }),
    createRooftopScene('scan-reconnecting', async (app) => {
        await app.setSwitches({ isOffline: true });
        await app.pressControl(/^Create screens/);
        await app.advanceTime(16_000);
    }),
    createRooftopScene('no-points', (app) => app.pressControl(/^Create screens/), {
        controller: ROUTER,
    }),
    createReviewScene('review'),
    createReviewScene('review-no-equipment', undefined, {
        prepare: (app) => app.runOnDevice(ROOFTOP_UNIT, obscureNames),
    }),
    createReviewScene('review-many', undefined, withVavBoxes),
    createReviewScene('too-large', (app) => app.pressControl('Save screens'), withVavBoxes),
    createReviewScene('unit', openUnit),
    createReviewScene('unit-reconnecting', async (app) => {
        await openUnit(app);
        await app.loseConnection();
    }),
    createReviewScene('kinds', (app) => app.pressControl('Add equipment')),
    createReviewScene('picker', async (app) => {
        await openUnit(app);
        await app.pressControl('Supply air, SA-T');
    }),
    createReviewScene(
        'differences',
        (app) => app.pressControl(/^Temperature differences/),
        withVavBoxes,
    ),
    createReviewScene('review-renamed', reviewAfterRenaming),
    createReviewScene('renamed', async (app) => {
        await reviewAfterRenaming(app);
        await app.pressControl(/^Renamed points/);
    }),
    createReviewScene('saved-rooftop', saveScreens),
    createReviewScene('saved-boiler', saveScreens, { controller: BOILER_ROOM }),
    createReviewScene('saved-vav', saveScreens, { controller: VAV_BOX }),
];
