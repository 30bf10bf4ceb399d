import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
    advanceTime,
    loseConnection,
    openRoute,
    pressControl,
    renderApp,
    renderConnectedApp,
    TABLET_WINDOW,
    typeText,
} from './support/renderApp';
import { AHU_PANEL, BOILER_ROOM, VAV_BOX } from './support/sampleControllers.js';
import { addScheduleEntry } from './support/scheduleSteps.js';

async function pressSystemBack() {
    act(() => router.back());
    await advanceTime();
}

test.each([
    '/no-such-page',
    '/connect',
    '/site/equipment',
    '/site/point?ref=analog-value:1&value=60',
    '/system/points',
    '/create-screens',
])('the link %s lands on the list without a session', async (initialUrl) => {
    await renderApp({ initialUrl, controllers: [AHU_PANEL] });
    await advanceTime();

    expect(screen).toHavePathname('/');
});

test('a link cannot open Point Detail from System Screens', async () => {
    await renderConnectedApp({ controller: BOILER_ROOM });

    await openRoute('/site/point?ref=analog-value:1');

    expect(screen).toHavePathname('/system');
});

test('Back closes the sheet, then the page, then asks to disconnect', async () => {
    await renderConnectedApp();
    await openRoute('/site/equipment/zones');
    await openRoute('/site/point?ref=analog-value:1');

    await pressSystemBack();
    expect(screen).toHavePathname('/site/equipment/zones');
    await pressSystemBack();
    expect(screen).toHavePathname('/site/equipment');
    await pressSystemBack();
    expect(screen.getByText('Disconnect from AHU Panel?')).toBeOnTheScreen();
});

test('staying keeps the session', async () => {
    const app = await renderConnectedApp();

    await pressControl('Disconnect');
    await pressControl('Stay');

    expect(app.stores.session.getState().state).toBe('ready');
});

test('disconnecting with an override in place shows a reminder, and the card counts it', async () => {
    await renderConnectedApp();
    await pressControl(/^Zone setpoint/);
    typeText('New value', '70');
    await pressControl('Write 70.0 °F');
    await pressControl('Close');

    await pressControl('Disconnect');
    expect(screen.getByText('1 override from this phone still in place')).toBeOnTheScreen();
    await pressControl('Disconnect');

    expect(screen.getByText('1 override')).toBeOnTheScreen();
});

test('discarding a schedule draft on a tablet goes on to ask about disconnecting', async () => {
    await renderConnectedApp({ window: TABLET_WINDOW, href: '/site/schedules' });
    await addScheduleEntry('8:00 PM');
    await pressControl('Controllers');

    await pressControl('Discard');

    expect(screen.getByText('Disconnect from AHU Panel?')).toBeOnTheScreen();
});

test('Reconnect after a failure keeps the open screen', async () => {
    const app = await renderConnectedApp();
    await openRoute('/site/find');
    typeText('Search points', 'zone');
    await loseConnection(app, 75_000);
    app.fakeController.setSwitches({ isOffline: false });

    await pressControl('Reconnect');

    expect(app.stores.session.getState().state).toBe('ready');
    expect(screen.getByLabelText('Search points')).toHaveDisplayValue('zone');
});

test('a tablet shows a system panel beside the menu', async () => {
    await renderConnectedApp({ controller: VAV_BOX, window: TABLET_WINDOW });

    await pressControl(/^Network Status/);

    expect(screen).toHavePathname('/system');
    expect(screen.getByText('network 2001, MAC 12')).toBeOnTheScreen();
});

test('Network Status names the fallbacks in use', async () => {
    await renderConnectedApp({
        controller: BOILER_ROOM,
        prepare: ({ device }) => device.setOptions({ hasReadPropertyMultiple: false }),
    });

    await pressControl(/^Network Status/);

    expect(screen.getByText('Single reads')).toBeOnTheScreen();
});

test('a crash ends the session, and Restart returns to the list', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderConnectedApp();
    act(() => app.stores.session.setState({ view: { pages: null } }));
    await advanceTime();
    logError.mockRestore();
    expect(app.stores.session.getState().state).toBe('idle');

    await pressControl('Restart Plenum');

    expect(screen.getByText('Controllers')).toBeOnTheScreen();
});
