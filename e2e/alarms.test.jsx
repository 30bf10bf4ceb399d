import { fireEvent, screen } from '@testing-library/react-native';

import { EventState } from '../constants/bacnetEvents.js';
import { addZoneAlarms } from '../dev/simulator/alarms/addZoneAlarms.js';
import {
    advanceTime,
    loseConnection,
    openRoute,
    pressControl,
    queryButton,
    renderConnectedApp,
    TABLET_WINDOW,
    typeText,
} from './support/renderApp';
import { AHU_PANEL, BOILER_ROOM, ROOFTOP_UNIT, VAV_BOX } from './support/sampleControllers.js';

const ZONE_REF = 'analog-input:5';
const DAMPER_REF = 'analog-output:3';
const ACKNOWLEDGE_ZONE = 'Acknowledge Zone above 76 °F';
const ACKNOWLEDGE_ALL = 'Acknowledge all visible';
const NOTE_LABEL = 'Note (optional)';

async function openAlarms(options) {
    const app = await renderConnectedApp(options);
    await openRoute(app.stores.session.getState().view ? '/site/alarms' : '/system/alarms');
    return app;
}

function listRowMessages() {
    const rows = screen.queryAllByLabelText(/, (Active|Returned), (un)?acknowledged$/);
    return rows.map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
}

const listAcknowledgedRefs = (device) => device.alarms.acknowledgements.map(({ ref }) => ref);

describe('the list', () => {
    test('shows the alarms newest first under their days', async () => {
        await openAlarms();

        expect(listRowMessages()).toEqual([
            'Zone above 76 °F',
            'Filter needs changing',
            'Fan failed to start',
            'Damper slow to open',
        ]);
        expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    });

    test('filters by state', async () => {
        await openAlarms();

        await pressControl('Returned, 1', 'tab');

        expect(listRowMessages()).toEqual(['Fan failed to start']);
    });

    test('opens the source point of a row', async () => {
        await openAlarms();

        await pressControl(/^Zone above 76 °F/);

        expect(screen).toHavePathname('/site/point');
        expect(screen).toHaveSearchParams(expect.objectContaining({ ref: ZONE_REF }));
    });

    test('renders only the first rows of 500 alarms', async () => {
        await openAlarms({ prepare: ({ device }) => addZoneAlarms(device, 496) });

        expect(screen.getByRole('tab', { name: 'All, 500' })).toBeOnTheScreen();
        expect(listRowMessages().length).toBeLessThan(20);
    });

    test('says when a controller has no alarms', async () => {
        await openAlarms({ controller: ROOFTOP_UNIT });

        expect(screen.getByText('No alarms')).toBeOnTheScreen();
    });

    test('says "not supported", never "no alarms", without alarm services', async () => {
        await openAlarms({ controller: VAV_BOX });

        expect(screen.getByText('Alarms not supported')).toBeOnTheScreen();
    });

    test('offers no acknowledgement for rows from GetAlarmSummary', async () => {
        await openAlarms({
            prepare: ({ device }) => device.alarms.setOptions({ hasEventInformation: false }),
        });

        expect(listRowMessages()).toHaveLength(3);
        expect(queryButton(/^Acknowledge/)).toBeNull();
    });
});

describe('one acknowledgement', () => {
    test('shows its note in the row', async () => {
        await openAlarms();

        await pressControl(ACKNOWLEDGE_ZONE);
        typeText(NOTE_LABEL, 'Checked damper');
        await pressControl('Acknowledge 1 alarm');

        expect(screen.getByText('“Checked damper”')).toBeOnTheScreen();
    });

    test('is disabled while the note has more than 100 characters', async () => {
        await openAlarms();

        await pressControl(ACKNOWLEDGE_ZONE);
        typeText(NOTE_LABEL, 'x'.repeat(101));

        expect(queryButton('Acknowledge 1 alarm')).toBeDisabled();
        expect(screen.getByText(/Use 100 characters or fewer/)).toBeOnTheScreen();
    });

    test('asks before it discards a typed note', async () => {
        await openAlarms();

        await pressControl(ACKNOWLEDGE_ZONE);
        typeText(NOTE_LABEL, 'Checked damper');
        await pressControl('Close');
        await pressControl('Keep editing');

        expect(screen.getByDisplayValue('Checked damper')).toBeOnTheScreen();
    });

    test('can be tried again, with its note, after a refusal', async () => {
        const { device, fakeController } = await openAlarms({
            switches: { isRefusingWrites: true },
        });
        await pressControl(ACKNOWLEDGE_ZONE);
        typeText(NOTE_LABEL, 'Checked damper');
        await pressControl('Acknowledge 1 alarm');
        expect(screen.getByText(/The controller refused/)).toBeOnTheScreen();

        fakeController.setSwitches({ isRefusingWrites: false });
        await pressControl('Try again');

        expect(device.alarms.acknowledgements[1]).toMatchObject({ source: 'Checked damper' });
    });
});

describe('"Acknowledge all visible"', () => {
    test('covers only the alarms of the filter', async () => {
        const { device } = await openAlarms();

        await pressControl('Active, 2', 'tab');
        await pressControl(ACKNOWLEDGE_ALL);
        await pressControl('Acknowledge 2 alarms');

        expect(listAcknowledgedRefs(device)).toEqual([ZONE_REF, 'analog-input:7']);
    });

    test('leaves out an alarm that arrives after the tap', async () => {
        const { device } = await openAlarms();

        await pressControl(ACKNOWLEDGE_ALL);
        device.alarms.setEventState(DAMPER_REF, EventState.OFFNORMAL);
        await advanceTime(11_000);
        await pressControl('Acknowledge 3 alarms');

        expect(listAcknowledgedRefs(device)).not.toContain(DAMPER_REF);
        expect(screen.getByRole('tab', { name: 'Active, 1' })).toBeOnTheScreen();
    });

    test('names the alarm that failed, and acknowledges the others', async () => {
        const { device } = await openAlarms();

        await pressControl(ACKNOWLEDGE_ALL);
        device.alarms.setEventState(ZONE_REF, EventState.HIGH_LIMIT);
        await pressControl('Acknowledge 3 alarms');

        expect(screen.getByText('2 of 3 acknowledged')).toBeOnTheScreen();
        expect(screen.getByRole('alert')).toHaveTextContent(/occurred again.*Zone above 76 °F/);
    });
});

test('a view-only session has no Acknowledge control', async () => {
    await openAlarms({ controller: { ...AHU_PANEL, isViewOnly: true } });

    expect(listRowMessages()).toHaveLength(4);
    expect(queryButton(/^Acknowledge/)).toBeNull();
});

test('a lost connection keeps the list and disables Acknowledge', async () => {
    const app = await openAlarms();

    await loseConnection(app);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(queryButton(ACKNOWLEDGE_ZONE)).toBeDisabled();
    expect(queryButton(ACKNOWLEDGE_ALL)).toBeDisabled();
});

describe('System Screens', () => {
    test('have rows that open nothing', async () => {
        await openAlarms({ controller: BOILER_ROOM });

        expect(listRowMessages()).toHaveLength(2);
        expect(queryButton(/^BLR1-FLUE-T/)).toBeNull();
    });

    test('have no "Open point" on a tablet', async () => {
        await openAlarms({ controller: BOILER_ROOM, window: TABLET_WINDOW });

        expect(screen.getByText(/^BLR1-FLUE-T · now/)).toBeOnTheScreen();
        expect(queryButton('Open point')).toBeNull();
    });

    test('acknowledge alarms', async () => {
        await openAlarms({ controller: BOILER_ROOM });

        await pressControl(ACKNOWLEDGE_ALL);
        await pressControl('Acknowledge 2 alarms');

        expect(screen.getByRole('tab', { name: 'Active, 0' })).toBeOnTheScreen();
    });
});

test('a tablet shows the selected alarm beside the list', async () => {
    await openAlarms({ window: TABLET_WINDOW });

    fireEvent.press(queryButton(/^Fan failed to start/));

    expect(screen.getByRole('heading', { name: 'Fan failed to start' })).toBeOnTheScreen();
    expect(screen.getByText('Returned to normal')).toBeOnTheScreen();
});
