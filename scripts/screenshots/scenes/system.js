import { BOILER_ROOM, ROOFTOP_UNIT, VAV_BOX } from '../../../e2e/support/sampleControllers.js';

function createScene(name, controller, run) {
    return {
        name,
        options: { controllers: [controller] },
        async run(app) {
            await app.connectTo(controller);
            await run?.(app);
        },
    };
}

async function openPointList(app) {
    await app.pressControl(/^Point List/);
    await app.waitForText(/\d+ points/);
}

export const scenes = [
    createScene('menu', BOILER_ROOM),
    createScene('corrupt-view', ROOFTOP_UNIT),
    createScene('device-info', BOILER_ROOM, (app) => app.pressControl(/^Device Info/)),
    createScene('network', VAV_BOX, (app) => app.pressControl(/^Network Status/)),
    createScene('points', BOILER_ROOM, openPointList),
    createScene('points-no-match', BOILER_ROOM, async (app) => {
        await openPointList(app);
        await app.typeText('Search points', 'chiller');
    }),
    createScene('points-reconnecting', BOILER_ROOM, async (app) => {
        await openPointList(app);
        await app.setSwitches({ isOffline: true });
        await app.advanceTime(16_000);
    }),
    createScene('disconnect', BOILER_ROOM, (app) => app.pressControl('Disconnect')),
];
