import { BOILER_ROOM, ROOFTOP_UNIT, VAV_BOX } from '../../../e2e/support/sampleControllers.js';
import { createConnectedScene } from '../createConnectedScene.js';

function createSystemScene(name, controller, run) {
    return createConnectedScene(name, run, { controller });
}

async function openPointList(app) {
    await app.pressControl(/^Point List/);
    await app.waitForText(/\d+ points/);
}

export const scenes = [
    createSystemScene('menu', BOILER_ROOM),
    createSystemScene('corrupt-view', ROOFTOP_UNIT),
    createSystemScene('device-info', BOILER_ROOM, (app) => app.pressControl(/^Device Info/)),
    createSystemScene('network', VAV_BOX, (app) => app.pressControl(/^Network Status/)),
    createSystemScene('points', BOILER_ROOM, openPointList),
    createSystemScene('points-no-match', BOILER_ROOM, async (app) => {
        await openPointList(app);
        await app.typeText('Search points', 'chiller');
    }),
    createSystemScene('points-reconnecting', BOILER_ROOM, async (app) => {
        await openPointList(app);
        await app.loseConnection();
    }),
    createSystemScene('disconnect', BOILER_ROOM, (app) => app.pressControl('Disconnect')),
];
