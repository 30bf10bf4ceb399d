import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '../dev/site/testLogins.js';
import {
    advanceTime,
    connectTo,
    getButton,
    pressControl,
    renderApp,
    renderConnectedApp,
    restartApp,
    typeText,
} from './support/renderApp';
import { AHU_PANEL, BOILER_ROOM, CHILLER_PLANT } from './support/sampleControllers.js';

const DISCOVERY_MS = 3000;

async function setNetworkStatus({ network }, status) {
    await act(async () => network.setStatus(status));
}

async function signIn({ username, password }) {
    typeText('Username', username);
    typeText('Password', password);
    await pressControl('Sign in');
    await advanceTime();
}

describe('Add and edit', () => {
    test('a discovered controller behind a router is saved with its routed address', async () => {
        await renderApp();
        await pressControl('Discover');
        await advanceTime(DISCOVERY_MS);

        await pressControl(/^VAV-12/);
        await pressControl('Save');

        expect(screen.getByText('10.0.0.50:47808 · network 2001, MAC 12')).toBeOnTheScreen();
    });

    test('discovery by one address lists only that controller', async () => {
        await renderApp();
        await pressControl('Discover');

        typeText('Ask one address (optional)', ' 10.0.0.40 ');
        await pressControl('Search again');
        await advanceTime(DISCOVERY_MS);

        expect(screen.getByText('1 controller found')).toBeOnTheScreen();
    });

    test('a BBMD that refuses the registration is explained', async () => {
        await renderApp();
        await pressControl('Add controller');
        typeText('BBMD address', AHU_PANEL.host);

        await pressControl('Discover');

        expect(screen.getByText(/^The BBMD refused to register this phone/)).toBeOnTheScreen();
    });

    test('Discover is disabled after the permission is denied', async () => {
        const app = await renderApp();
        await setNetworkStatus(app, { isPermissionDenied: true });
        await pressControl('Discover');

        await pressControl('Close');

        expect(getButton('Discover')).toBeDisabled();
    });

    test('an edit is still there after a restart', async () => {
        await renderApp({ controllers: [AHU_PANEL] });
        await pressControl('More for AHU Panel');
        await pressControl('Edit');
        typeText('Name', 'Roof AHU');
        await pressControl('Save');

        await restartApp();

        expect(screen.getByText('Roof AHU')).toBeOnTheScreen();
    });

    test('leaving with typed text asks first', async () => {
        await renderApp();
        await pressControl('Add controller');
        typeText('Name', 'Roof AHU');

        await pressControl('Back');
        await pressControl('Keep editing');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof AHU');
    });

    test('a failed save is shown and keeps the form', async () => {
        const app = await renderApp();
        await pressControl('Add controller');
        typeText('Name', 'Roof AHU');
        typeText('Address', '10.0.0.20');
        app.fileSystem.failAfterSteps(0);

        await pressControl('Save');

        expect(screen.getByText('Not saved')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof AHU');
    });
});

describe('Connect', () => {
    test('an unanswered controller fails after three attempts of 8 s', async () => {
        await renderConnectedApp({ switches: { isOffline: true } });
        await advanceTime(21_000);
        expect(screen.getByText('No answer yet · attempt 3')).toBeOnTheScreen();

        await advanceTime(2000);

        expect(
            screen.getByText('Controller not reachable. Check network and address.'),
        ).toBeOnTheScreen();
    });

    test('Cancel returns to the list and ends the session', async () => {
        const app = await renderConnectedApp({ switches: { isOffline: true } });

        await pressControl('Cancel');

        expect(screen).toHavePathname('/');
        expect(app.stores.session.getState().state).toBe('idle');
    });

    test('without a local network, Try anyway connects', async () => {
        await renderConnectedApp({
            prepare: (app) => setNetworkStatus(app, { connectionType: 'other' }),
        });
        expect(
            screen.getByText('Join the building network (Wi-Fi or wired adapter) first.'),
        ).toBeOnTheScreen();

        await pressControl('Try anyway');

        expect(screen).toHavePathname('/site/equipment');
    });

    test('a denied permission links to the system settings', async () => {
        const app = await renderConnectedApp({
            prepare: (services) => setNetworkStatus(services, { isPermissionDenied: true }),
        });

        await pressControl('Open settings');

        expect(app.recorded.settingsOpenCount).toBe(1);
    });

    test('a wrong password asks again', async () => {
        await renderConnectedApp({ controller: CHILLER_PLANT });

        await signIn({ ...TEST_LOGINS.operator, password: 'incorrect' });

        expect(screen.getByText('Wrong username or password.')).toBeOnTheScreen();
    });

    test('a viewer’s login gives a view-only session', async () => {
        await renderConnectedApp({ controller: CHILLER_PLANT });

        await signIn(TEST_LOGINS.viewer);

        expect(screen.getByText('Connected · view only')).toBeOnTheScreen();
    });

    test('another controller at the address connects only once it is accepted', async () => {
        const identity = { deviceInstance: 7, vendorId: 555, name: 'AHU-7' };
        await renderConnectedApp({ controller: { ...AHU_PANEL, identity } });
        // The app first looks for device 7 behind this address, in case it is a router.
        await advanceTime(2000);
        expect(screen.getByText(/Device instance: was 7, now 1020/)).toBeOnTheScreen();

        await pressControl('Use this controller');

        expect(screen).toHavePathname('/site/equipment');
    });

    test('a corrupt view file opens System Screens with a notice', async () => {
        await renderConnectedApp({ switches: { viewFile: 'corrupt' } });

        expect(screen).toHavePathname('/system');
        expect(screen.getByText('Custom screens could not be read.')).toBeOnTheScreen();
    });

    test('a second tap on a card opens one Connect screen', async () => {
        await renderApp({ controllers: [BOILER_ROOM] });
        const card = getButton(/^Connect to Boiler Room/);

        fireEvent.press(card);
        fireEvent.press(card);
        await advanceTime();

        expect(screen.getRouterState().routes[0].state.routes.map(({ name }) => name)).toEqual([
            'index',
            'system',
        ]);
    });
});

describe('Settings', () => {
    async function choosePriority(name) {
        await pressControl('Settings');
        await pressControl(/^Write priority/);
        await pressControl(name, 'radio');
    }

    test('a priority from 1 to 7 applies only after a confirmation', async () => {
        const { stores } = await renderApp();
        await choosePriority(/^Priority 5/);
        expect(stores.preferences.getState().writePriority).toBe(8);

        await pressControl('Use priority 5');

        expect(stores.preferences.getState().writePriority).toBe(5);
    });

    test('priority 6 cannot be chosen', async () => {
        await renderApp();

        await choosePriority(/^Priority 6/);

        expect(screen.getByRole('radio', { name: /^Priority 6, Reserved/ })).toBeDisabled();
    });

    test('a long refresh interval says that values will look stale', async () => {
        await renderApp({ preferences: { refreshSec: 14 } });
        await pressControl('Settings');

        await pressControl('Increase refresh interval');

        expect(screen.getByText(/will look stale between refreshes/)).toBeOnTheScreen();
    });

    test('clearing the cached view files removes them', async () => {
        const app = await renderApp({ controllers: [AHU_PANEL] });
        await connectTo(AHU_PANEL);
        await pressControl('Settings', 'tab');

        await pressControl(/^Clear cached view files/);

        expect([...app.fileSystem.files.keys()]).not.toContainEqual(
            expect.stringContaining('view-cache'),
        );
    });
});
