import { screen } from '@testing-library/react-native';

import {
    advanceTime,
    openRoute,
    pressControl,
    renderConnectedApp,
    typeText,
} from './support/renderApp';

describe('Find a point', () => {
    test.each([
        ['In fault', (point) => Object.assign(point.statusFlags, { isFault: true })],
        ['Out of service', (point) => Object.assign(point.statusFlags, { isOutOfService: true })],
        ['Overridden', (point) => point.writeSlot(8, 1)],
    ])('the filter %s lists only such points', async (filter, changePoint) => {
        const app = await renderConnectedApp();
        changePoint(app.device.getPoint('analog-value:3'));
        await openRoute('/site/find');

        await pressControl(filter, 'tab');

        expect(screen.getByText('1 point')).toBeOnTheScreen();
        expect(screen.getByText('Duct static setpoint')).toBeOnTheScreen();
    });

    test('a search result opens Point Detail', async () => {
        await renderConnectedApp();
        await openRoute('/site/find');

        typeText('Search points', ' DEADBAND');
        await pressControl(/^Zone deadband/);

        expect(screen.getSearchParams()).toMatchObject({ ref: 'analog-value:6' });
    });

    test('a long scan shows points as they arrive, and Stop ends its requests', async () => {
        const app = await renderConnectedApp();
        for (let instance = 100; instance < 1100; instance++) {
            app.device.addPoint({
                ref: `analog-input:${instance}`,
                name: `Sensor ${instance}`,
                value: 1,
                units: 'percent',
            });
        }
        app.fakeController.setSwitches({ latencyMs: 150 });
        await openRoute('/site/find');
        await screen.findByText(/^Reading [1-9].* of 1,041 points/, {}, { timeout: 10_000 });

        await pressControl('Stop');
        await advanceTime(3000);

        expect(screen.getByText(/^Stopped after \d+ of 1,041 points/)).toBeOnTheScreen();
    });
});
