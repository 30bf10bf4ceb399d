import { act, screen } from '@testing-library/react-native';

import {
    connectTo,
    getButton,
    loseConnection,
    openRoute,
    pressControl,
    queryButton,
    renderApp,
    renderConnectedApp,
    restartApp,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';

const SETPOINT = 'analog-value:1';
const DAMPER = 'analog-output:3';

function writePoint({ session }, ref, value) {
    return act(async () => {
        const point = await session.runQuery((client) => client.readPoint(ref));
        await session.writePoint({ point, value });
    });
}

async function openWithOwnOverrides() {
    const app = await renderConnectedApp();
    await writePoint(app, SETPOINT, 70);
    await writePoint(app, DAMPER, 100);
    await openRoute('/site/overrides');
    return app;
}

async function openWithOtherOverrides(controller = AHU_PANEL) {
    const app = await renderConnectedApp({ controller });
    app.device.getPoint(SETPOINT).writeSlot(8, 66);
    app.device.getPoint(DAMPER).writeSlot(2, 0);
    app.device.getPoint('analog-input:4').statusFlags.isOutOfService = true;
    await openRoute('/site/overrides');
    return app;
}

describe('Overrides', () => {
    test('lists held and out-of-service points, with no Release at a safety level', async () => {
        await openWithOtherOverrides();
        expect(screen.getByText('66.0 °F at priority 8')).toBeVisible();
        expect(screen.getByText('0 % at priority 2')).toBeVisible();
        expect(screen.getByText('Out of service')).toBeVisible();
        expect(screen.getAllByRole('button', { name: /^Release/ })).toHaveLength(1);
    });

    test('asks before releasing a value that this phone did not write', async () => {
        const app = await openWithOtherOverrides();
        await pressControl('Release Zone setpoint at priority 8');
        expect(screen.getByText(/not made from this phone/)).toBeVisible();
        await pressControl('Cancel');
        expect(app.device.writes).toEqual([]);
    });

    test('has no Release for a view-only controller', async () => {
        await openWithOtherOverrides({ ...AHU_PANEL, isViewOnly: true });
        expect(screen.getByText('66.0 °F at priority 8')).toBeVisible();
        expect(queryButton(/^Release/)).toBeNull();
    });

    test('"Release mine" says what each point returns to, and releases them', async () => {
        const app = await openWithOwnOverrides();
        await pressControl('Release mine (2)');
        expect(screen.getByText('Returns to 73.0 °F')).toBeVisible();
        await pressControl('Release now');
        expect(app.device.getPoint(SETPOINT).priorityArray[7]).toBeNull();
        expect(screen.getByText('No overrides')).toBeVisible();
    });

    test('"Release mine" skips a slot that changed while it asked', async () => {
        const app = await openWithOwnOverrides();
        await pressControl('Release mine (2)');
        app.device.getPoint(SETPOINT).writeSlot(8, 66);
        await pressControl('Release now');
        expect(app.device.getPoint(SETPOINT).priorityArray[7]).toBe(66);
        expect(app.device.getPoint(DAMPER).priorityArray[7]).toBeNull();
        expect(screen.getByText(/Zone setpoint \(priority 8\): Skipped/)).toBeVisible();
        expect(queryButton(/^Release mine/)).toBeNull();
    });

    test('"Release mine" is disabled while reconnecting', async () => {
        const app = await openWithOwnOverrides();
        await loseConnection(app);
        expect(getButton('Release mine (2)')).toBeDisabled();
    });

    test('this phone’s overrides are counted and marked after a restart', async () => {
        await writePoint(await renderConnectedApp(), SETPOINT, 70);
        await restartApp();
        expect(screen.getByText('1 override')).toBeVisible();
        await connectTo(AHU_PANEL);
        await openRoute('/site/overrides');
        expect(screen.getByText('From this phone')).toBeVisible();
    });
});

describe('Activity', () => {
    test('says what will appear when it is empty', async () => {
        await renderApp({ controllers: [AHU_PANEL] });
        await openRoute('/activity?controllerId=controller-1');
        expect(screen.getByText('No activity yet')).toBeVisible();
    });

    async function openActivityOfWrite() {
        await writePoint(await renderConnectedApp(), SETPOINT, 70);
        const app = await restartApp();
        await openRoute('/activity?controllerId=controller-1');
        return app;
    }

    test('shows a write without a connection, above its size limit', async () => {
        await openActivityOfWrite();

        expect(screen.getByText('73.0 °F → 70.0 °F')).toBeVisible();
        expect(screen.getByText(/latest 500 entries/)).toBeVisible();
    });

    test('is shared as text', async () => {
        const { recorded } = await openActivityOfWrite();

        await pressControl('Share activity');
        expect(recorded.sharedTexts).toEqual([expect.stringContaining('"Zone setpoint"')]);
    });

    test('lands on the list for a controller that does not exist', async () => {
        await renderApp();
        await openRoute('/activity?controllerId=missing');
        expect(screen).toHavePathname('/');
    });
});
