import { act, fireEvent, screen } from '@testing-library/react-native';

import { PropertyId } from '../constants/bacnetProperties.js';
import {
    advanceTime,
    getButton,
    loseConnection,
    pressControl,
    queryButton,
    renderConnectedApp,
    typeText,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';

const SETPOINT_REF = 'analog-value:1';

/** Opens Point Detail. `prepare({ device, point })` runs before the app connects. */
async function openPoint({ ref = SETPOINT_REF, prepare, ...options } = {}) {
    const app = await renderConnectedApp({
        ...options,
        prepare: ({ device }) => prepare?.({ device, point: device.getPoint(ref) }),
        href: { pathname: '/site/point', params: { ref } },
    });
    return { ...app, point: app.device.getPoint(ref) };
}

async function writeSetpoint() {
    typeText('New value', '70');
    await pressControl('Write 70.0 °F');
}

describe('entering a value', () => {
    test('a decimal comma is written as meant', async () => {
        const { point } = await openPoint();

        typeText('New value', '72,5');
        await pressControl('Write 72.5 °F');

        expect(point.priorityArray[7]).toBe(72.5);
    });

    test('the steppers and the slider send nothing', async () => {
        const { device } = await openPoint();

        fireEvent(screen.getByLabelText('New value slider'), 'valueChange', 60.1);
        await pressControl('Increase new value');

        expect(screen.getByLabelText('New value')).toHaveDisplayValue('60.5');
        expect(device.writes).toEqual([]);
    });

    test('a new reading does not change what was typed', async () => {
        const { point } = await openPoint();
        typeText('New value', '70');

        point.writeSlot(12, 60);
        await advanceTime(5000);

        expect(screen.getByText(/^Now 60.0 °F/)).toBeOnTheScreen();
        expect(screen.getByLabelText('New value')).toHaveDisplayValue('70');
    });

    test('a converted entry is written as the controller value shown beside it', async () => {
        const { point } = await openPoint({ preferences: { tempUnits: 'celsius' } });
        typeText('New value', '22');
        expect(screen.getByText('Sent to the controller as 71.6 °F')).toBeOnTheScreen();

        await pressControl('Write 22.0 °C');

        expect(point.priorityArray[7]).toBe(Math.fround(71.6));
    });

    test.each([
        ['binary-output:1', 'Stop', 0],
        ['multi-state-value:1', 'Cool', 4],
    ])('selecting a state of %s writes %s as %d', async (ref, state, expectedValue) => {
        const { point } = await openPoint({ ref });

        await pressControl(state, 'radio');
        await pressControl(`Write ${state}`);

        expect(point.priorityArray[7]).toBe(expectedValue);
    });
});

describe('write statuses', () => {
    test('a preempted write names the level in effect and offers Release', async () => {
        await openPoint({ prepare: ({ point }) => point.writeSlot(5, 60) });

        await writeSetpoint();

        expect(screen.getByText(/^The point is held by priority 5/)).toBeOnTheScreen();
        expect(getButton('Release override')).toBeEnabled();
    });

    test('a refused write shows the reason and keeps the old value', async () => {
        await openPoint({ switches: { isRefusingWrites: true } });

        await writeSetpoint();

        expect(screen.getByText(/write access denied/)).toBeOnTheScreen();
        expect(screen.getByText(/^Now 73.0 °F/)).toBeOnTheScreen();
    });

    test('a write that is acknowledged and not applied shows what the controller holds', async () => {
        await openPoint({
            prepare: ({ device }) => device.setOptions({ writeHandling: 'ignore' }),
        });

        await writeSetpoint();
        await advanceTime(2000);

        expect(screen.getByText('It accepted the change, but holds 73.0 °F.')).toBeOnTheScreen();
    });

    test('a write that is stored while the value stays says what the point reads', async () => {
        const { device } = await openPoint();
        const property = device.getObject(SETPOINT_REF).properties.get(PropertyId.PRESENT_VALUE);
        property.encode = (writer) => writer.writeReal(73);

        await writeSetpoint();
        await advanceTime(2000);

        expect(screen.getByText(/at priority 8, but still reads 73.0 °F/)).toBeOnTheScreen();
    });

    test('a second tap on Write does not report that nothing was sent', async () => {
        const { device } = await openPoint();
        device.setOptions({ processingMs: 300 });
        const button = screen.getByRole('button', { name: 'Write 73.0 °F' });

        fireEvent.press(button);
        fireEvent.press(button);
        await advanceTime(100);

        expect(screen.queryByText('Nothing was sent')).toBeNull();
    });

    test('a confirmation ends when another writer replaces the value', async () => {
        const { point } = await openPoint();
        await writeSetpoint();
        expect(screen.getByText('Confirmed')).toBeOnTheScreen();

        point.writeSlot(8, 60);
        await advanceTime(5000);

        expect(screen.queryByText('Confirmed')).toBeNull();
    });

    test('readings replace a read-back after the phone’s clock is set back', async () => {
        const { point } = await openPoint();
        await writeSetpoint();

        jest.setSystemTime(Date.now() - 3_600_000);
        point.writeSlot(5, 60);
        await advanceTime(5000);

        expect(screen.getByText(/^Now 60.0 °F/)).toBeOnTheScreen();
    });

    test('a write without an answer is reported as unknown', async () => {
        const { device } = await openPoint();
        device.addWriteGuard(() => device.setOptions({ isOffline: true }));

        await writeSetpoint();
        await advanceTime(15_000);

        expect(screen.getByText(/may or may not have been made/)).toBeOnTheScreen();
    });

    test('a read after an unanswered write says that it was made', async () => {
        const { device, appState } = await openPoint();
        device.addWriteGuard(() => appState.setState('background'));
        await writeSetpoint();

        act(() => appState.setState('active'));
        await advanceTime();

        expect(screen.getByText(/the change is in the controller/)).toBeOnTheScreen();
    });
});

describe('Release and confirmations', () => {
    test('Release says what it returns to, and empties the slot', async () => {
        const { point } = await openPoint();
        await writeSetpoint();
        typeText('New value', '71');
        expect(screen.getByText(/Release returns it to 73.0 °F/)).toBeOnTheScreen();

        await pressControl('Release override');

        expect(point.priorityArray[7]).toBeNull();
    });

    test.each(['Write 73.0 °F', 'Release override'])(
        '%s over another writer’s value sends nothing when cancelled',
        async (name) => {
            const { device } = await openPoint({
                prepare: ({ point }) => point.writeSlot(8, 66),
            });
            typeText('New value', '73');

            await pressControl(name);
            expect(
                screen.getByText(/holds 66.0 °F, which this phone did not write/),
            ).toBeOnTheScreen();
            await pressControl('Cancel');

            expect(device.writes).toEqual([]);
        },
    );

    test('a level that another writer holds cannot be released', async () => {
        await openPoint({ prepare: ({ point }) => point.writeSlot(2, 60) });

        expect(getButton('Release override')).toBeDisabled();
    });

    test('a point without a priority array warns and has no Release', async () => {
        await openPoint({
            prepare: ({ device }) =>
                device.setOptions({ absentPropertyIds: [PropertyId.PRIORITY_ARRAY] }),
        });

        expect(screen.getByText(/a write replaces its value/)).toBeOnTheScreen();
        expect(queryButton(/^Release/)).toBeNull();
    });
});

describe('points that cannot be written', () => {
    test.each([
        ['an input', { ref: 'analog-input:1' }],
        ['a view-only session', { controller: { ...AHU_PANEL, isViewOnly: true } }],
    ])('%s has no Write or Release', async (_, options) => {
        await openPoint(options);

        expect(screen.getByText(/^Now /)).toBeOnTheScreen();
        expect(queryButton(/^(Write|Release)/)).toBeNull();
    });

    test('Write is disabled while reconnecting', async () => {
        const app = await openPoint();

        await loseConnection(app);

        expect(getButton(/^Write/)).toBeDisabled();
    });

    test('a point that does not exist says so', async () => {
        await openPoint({ ref: 'analog-value:999' });

        expect(screen.getByText('The controller has no such point.')).toBeOnTheScreen();
    });
});
