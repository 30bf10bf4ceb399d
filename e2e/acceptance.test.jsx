import { fireEvent, screen } from '@testing-library/react-native';

import { colors } from '../constants/theme.js';
import {
    advanceTime,
    connectTo,
    getButton,
    loseConnection,
    pressControl,
    renderApp,
    renderConnectedApp,
    typeText,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';
import { addScheduleEntry } from './support/scheduleSteps.js';

const ZONE_SETPOINT_REF = 'analog-value:1';

const listStoredPaths = (app) => [...app.fileSystem.files.keys()];

test('acceptance 1: add a controller', async () => {
    await renderApp();
    expect(screen.getByText('No controllers yet')).toBeOnTheScreen();

    await pressControl('Add controller');
    typeText('Name', 'AHU Panel');
    typeText('Address', '10.0.0.20');
    typeText('Port', '47808');
    await pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^Connect to/ })).toHaveLength(1);
    expect(screen.getByText('10.0.0.20:47808')).toBeOnTheScreen();
});

test('acceptance 2: reject a bad port', async () => {
    const app = await renderApp();
    await pressControl('Add controller');
    typeText('Name', 'AHU Panel');
    typeText('Address', '10.0.0.20');

    typeText('Port', '70000');
    await pressControl('Save');

    expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
    expect(listStoredPaths(app)).toEqual([]);
});

test('acceptance 3: load custom screens', async () => {
    const app = await renderApp({ controllers: [AHU_PANEL] });
    fireEvent.press(getButton(/^Connect to AHU Panel/));

    expect(await screen.findByText('100%')).toBeOnTheScreen();
    await advanceTime();
    expect(screen.getByRole('tab', { name: 'Air handler' })).toBeSelected();

    app.fakeController.getDevice(AHU_PANEL.host).getPoint(ZONE_SETPOINT_REF).writeSlot(12, 69);
    await advanceTime(5000);
    expect(getButton(/^Zone setpoint, 69.0 °F/)).toBeOnTheScreen();
});

test('acceptance 4: fall back to system screens', async () => {
    await renderConnectedApp({ switches: { viewFile: 'absent' } });
    expect(
        screen.getByText('Limited access: no custom screens in this controller.'),
    ).toBeOnTheScreen();

    await pressControl(/^Point List/);
    typeText('Search points', 'Zone setpoint');

    expect(screen.getByLabelText('Zone setpoint, 73.0 °F')).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
        'Back',
        'Clear search',
    ]);
});

test('acceptance 5: write in range', async () => {
    const app = await renderConnectedApp();
    await pressControl(/^Zone setpoint/);

    typeText('New value', '72');
    await pressControl('Write 72.0 °F');

    expect(screen.getByText('The controller holds 72.0 °F at priority 8.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Priority 8, 72.0 °F, in effect')).toBeOnTheScreen();
    expect(app.device.getPoint(ZONE_SETPOINT_REF).priorityArray[7]).toBe(72);
});

test('acceptance 6: write out of range', async () => {
    await renderConnectedApp();
    await pressControl(/^Zone setpoint/);

    typeText('New value', '90');

    expect(getButton('Write')).toBeDisabled();
    expect(screen.getByText('Enter a value from 55 to 85 °F.')).toBeOnTheScreen();
});

test('acceptance 7: unit conversion', async () => {
    const app = await renderApp({ controllers: [AHU_PANEL] });
    app.fakeController.getDevice(AHU_PANEL.host).getPoint(ZONE_SETPOINT_REF).writeSlot(12, 68);
    await pressControl('Settings');
    await pressControl('°C', 'radio');
    await pressControl('Back');
    await connectTo(AHU_PANEL);

    await pressControl(/^Zone setpoint/);

    expect(screen.getByText(/^Now 20.0 °C/)).toBeOnTheScreen();
});

test('acceptance 8: connection loss', async () => {
    const app = await renderConnectedApp();

    await loseConnection(app);
    expect(screen.getByText('73.0')).toHaveStyle({ color: colors.mutedText });
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await pressControl(/^Zone setpoint/);
    expect(screen.queryByRole('button', { name: /^Write/, disabled: false })).toBeNull();
    await pressControl('Close');

    await advanceTime(60_000);
    expect(app.stores.session.getState().state).toBe('failed');
    expect(screen.getByText('Connection failed')).toBeOnTheScreen();
});

test('acceptance 9: acknowledge an alarm', async () => {
    const app = await renderConnectedApp();
    await pressControl('Alarms, 3 to acknowledge', 'tab');

    await pressControl('Acknowledge Zone above 76 °F');
    typeText('Note (optional)', 'Checked damper');
    await pressControl('Acknowledge 1 alarm');

    expect(screen.getByLabelText(/^Zone above 76 °F.*Active, acknowledged/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Alarms, 2 to acknowledge' })).toBeOnTheScreen();
    expect(app.device.alarms.acknowledgements).toMatchObject([{ source: 'Checked damper' }]);
});

test('acceptance 10: schedule time order', async () => {
    const app = await renderConnectedApp();
    await pressControl('Schedules', 'tab');
    await pressControl(/^Office hours/);
    await pressControl(/^Monday/, 'tab');
    for (const entryName of [/^Edit 6:00.AM/, /^Edit 6:00.PM/]) {
        await pressControl(entryName);
        await pressControl('Delete entry');
    }

    await addScheduleEntry('8:00 AM');
    await addScheduleEntry('7:00 AM');
    await pressControl('Save');

    expect(
        screen.getByText('Monday: Times must be in increasing order. Nothing was written.'),
    ).toBeOnTheScreen();
    expect(app.device.writes).toEqual([]);
});

test('acceptance 11: empty trend range', async () => {
    await renderConnectedApp();
    await pressControl('Trends', 'tab');
    await pressControl(/^Supply fan status, /);
    expect(screen.queryByText('No records in this range')).toBeNull();

    await pressControl('1 h', 'radio');

    expect(screen.getByText('No records in this range')).toBeOnTheScreen();
});

test('acceptance 12: delete a controller', async () => {
    const app = await renderConnectedApp();
    await pressControl('Disconnect');
    await pressControl('Disconnect');
    expect(listStoredPaths(app)).toContainEqual(expect.stringContaining('view-cache'));

    await pressControl('More for AHU Panel');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.getByText('No controllers yet')).toBeOnTheScreen();
    expect(listStoredPaths(app)).toEqual(['controllers.json']);
});
