// Runs with Node's test runner against the exported preview: `npm run test:browser`.
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { TEST_LOGINS } from '../../dev/site/testLogins.js';
import { AHU_PANEL, CHILLER_PLANT, ROOFTOP_UNIT } from '../support/sampleControllers.js';
import { launchBrowser } from './launchBrowser.js';
import { openPreview } from './openPreview.js';

let browser;
let app;

before(async () => {
    browser = await launchBrowser();
});

afterEach(async () => {
    await app.page.close();
    assert.deepEqual(app.consoleProblems, []);
});

after(() => browser.close());

/** Returns the values that the simulated device holds at priority 8. */
function listOperatorValues(controller) {
    return app.runOnDevice(controller, (device) =>
        device
            .listPoints()
            .map((point) => point.priorityArray?.[7] ?? null)
            .filter((value) => value !== null),
    );
}

async function writeValue(text) {
    await app.typeText('New value', text);
    await app.pressControl(/^Write /);
    await app.waitForText('Confirmed');
}

test('a technician discovers a controller, overrides a setpoint and releases it', async () => {
    app = await openPreview(browser, {});
    await app.pressControl('Discover');
    await app.pressControl(/^AHU Panel/);
    await app.pressControl('Save');
    await app.connectTo(AHU_PANEL);
    await app.pressControl(/^Zone setpoint, 73.0 °F/);

    await writeValue('72,25');
    assert.deepEqual(await listOperatorValues(AHU_PANEL), [72.25]);

    await app.pressControl('Release override');
    await app.waitForText('Override released');
    assert.deepEqual(await listOperatorValues(AHU_PANEL), []);
});

test('a controller without a view file goes from created screens to an override, the reminder and the release', async () => {
    app = await openPreview(browser, { options: { controllers: [ROOFTOP_UNIT] } });
    await app.setSwitches({ viewFile: 'absent' }, ROOFTOP_UNIT.host);
    await app.connectTo(ROOFTOP_UNIT);
    await app.pressControl(/^Create screens/);
    await app.waitForText('Other points');
    await app.pressControl('Save screens');
    await app.pressControl(/ZN-T-SP/);

    await writeValue('70');
    await app.pressControl('Close');
    assert.deepEqual(await listOperatorValues(ROOFTOP_UNIT), [70]);

    await app.pressControl('Back');
    await app.pressControl('Disconnect');
    await app.waitForText('1 override from this phone still in place');
    await app.pressControl('Review overrides');
    await app.pressControl('Release mine (1)');
    await app.pressControl('Release now');
    await app.findControl('Release mine (1)').waitFor({ state: 'hidden' });
    assert.deepEqual(await listOperatorValues(ROOFTOP_UNIT), []);
});

test('the preview keeps a saved controller across a reload', async () => {
    app = await openPreview(browser, {});
    await app.pressControl('Add controller');
    await app.typeText('Name', AHU_PANEL.name);
    await app.typeText('Address', AHU_PANEL.host);
    await app.pressControl('Save');
    await app.findControl(/^Connect to AHU Panel/).waitFor();

    await app.page.reload();

    await app.waitForText('Tap to connect');
    assert.equal(await app.findControl(/^Connect to AHU Panel/).count(), 1);
});

test('an operator signs in and gets a session that can write', async () => {
    app = await openPreview(browser, { options: { controllers: [CHILLER_PLANT] } });
    await app.pressControl(/^Connect to Chiller Plant/);

    await app.typeText('Username', TEST_LOGINS.operator.username);
    await app.page.getByLabel('Password').fill(TEST_LOGINS.operator.password);
    await app.pressControl('Sign in');
    await app.page.waitForURL(/equipment/);

    assert.equal(await app.page.getByText('Connected · live').count(), 1);
});
