import { screen } from '@testing-library/react-native';

import {
    advanceTime,
    connectTo,
    getButton,
    openRoute,
    pressControl,
    queryButton,
    renderConnectedApp,
    restartApp,
    TABLET_WINDOW,
    typeText,
} from './support/renderApp';
import { ROOFTOP_UNIT } from './support/sampleControllers.js';

const SETPOINT = 'analog-value:1';
const UNIT_CARD = /^Air handler, \d+ roles/;

function getCreatedScreens({ stores }) {
    return stores.session.getState().createdScreens;
}

async function openReview(options) {
    const app = await renderConnectedApp({ controller: ROOFTOP_UNIT, ...options });
    await pressControl(/^Create screens/);
    return app;
}

async function createScreens() {
    const app = await openReview();
    await pressControl('Save screens');
    return app;
}

async function reviewAgain() {
    await pressControl('More');
    await pressControl(/^Review screens/);
}

async function clearSupplyAirRole() {
    await pressControl(UNIT_CARD);
    await pressControl('Supply air, SA-T');
    await pressControl('Clear role');
    await pressControl('Back');
}

describe('Create screens', () => {
    test("saving opens View Host, which shows each point's own name", async () => {
        await createScreens();
        expect(screen).toHavePathname('/site/equipment');
        expect(screen.getAllByText('SA-T').length).toBeGreaterThan(0);
    });

    test('Cancel stops the scan', async () => {
        const app = await renderConnectedApp({ controller: ROOFTOP_UNIT });
        app.fakeController.setSwitches({ latencyMs: 3000 });
        await pressControl(/^Create screens/);
        expect(screen.getByRole('progressbar', { name: 'Scan progress' })).toBeVisible();
        await pressControl('Cancel');
        await advanceTime(3000);
        expect(screen).toHavePathname('/system');
        expect(getCreatedScreens(app)).toBeNull();
    });

    test('a role takes a point found by search', async () => {
        await openReview({ window: TABLET_WINDOW });
        await pressControl('Return damper, not assigned');
        typeText('Search points', 'minpos');
        await pressControl(/^OAD-MINPOS/);
        expect(getButton('Return damper, OAD-MINPOS')).toBeVisible();
    });

    test("changing a unit's type offers that type's roles", async () => {
        await openReview();
        await pressControl(UNIT_CARD);
        await pressControl(/^Equipment type/);
        await pressControl('Fan coil or heat pump');
        expect(getButton('Reversing valve, not assigned')).toBeVisible();
    });

    test('a marked temperature difference converts without the offset', async () => {
        const app = await openReview({ preferences: { tempUnits: 'celsius' } });
        app.device.getPoint(SETPOINT).writeSlot(8, 72);
        await pressControl(/^Temperature differences/);
        typeText('Search temperatures', 'zn t sp');
        await pressControl('ZN-T-SP', 'switch');
        await pressControl('Back');
        await pressControl(UNIT_CARD);
        expect(screen.getByText('40.0')).toBeVisible();
    });

    test('leaving with unsaved changes asks first', async () => {
        await openReview();
        await clearSupplyAirRole();
        await pressControl('Back');
        await pressControl('Keep editing');
        expect(screen).toHavePathname('/create-screens');
    });

    test('a failed save says so and keeps the changes', async () => {
        const app = await openReview();
        await clearSupplyAirRole();
        app.fileSystem.failAfterSteps(0);
        await pressControl('Save screens');
        expect(screen.getByText('Not saved')).toBeVisible();
        await pressControl(UNIT_CARD);
        expect(getButton('Supply air, not assigned')).toBeVisible();
    });

    test('a review after a restart keeps the earlier choices', async () => {
        await openReview();
        await clearSupplyAirRole();
        await pressControl('Save screens');
        await restartApp();
        await connectTo(ROOFTOP_UNIT);
        await pressControl(/^My screens/);
        await reviewAgain();
        await pressControl(UNIT_CARD);
        expect(getButton('Supply air, not assigned')).toBeVisible();
    });

    test('accepting another controller sends the screens back for review', async () => {
        const app = await createScreens();
        app.device.getObject(app.device.ref).name = 'Rooftop Unit 9';
        await advanceTime(6000);
        await pressControl('Use this controller');
        await pressControl(/^Review my screens/);
        expect(screen.getByText('Made for another controller')).toBeVisible();
    });
});

describe('a renamed point', () => {
    async function renameAndReview() {
        const app = await createScreens();
        app.device.getPoint(SETPOINT).name = 'SA-T-SP';
        await reviewAgain();
    }

    async function saveAndOpenPoint() {
        await pressControl('Save screens');
        await openRoute(`/site/point?ref=${SETPOINT}`);
    }

    test('is not writable after a save that skips its review', async () => {
        await renameAndReview();
        await saveAndOpenPoint();
        expect(screen.getByText(/name has changed/)).toBeVisible();
        expect(queryButton(/^Write/)).toBeNull();
    });

    test('is writable once it is reviewed', async () => {
        await renameAndReview();
        await pressControl(/^Renamed points/);
        await pressControl('Clear role of SA-T-SP');
        await pressControl('Back');
        await saveAndOpenPoint();
        expect(getButton(/^Write/)).toBeVisible();
    });
});
