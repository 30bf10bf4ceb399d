import { screen } from '@testing-library/react-native';

import { PropertyId } from '../constants/bacnetProperties.js';
import { createErrorReply } from '../dev/simulator/refusals.js';
import { addSchedule } from '../dev/simulator/schedules/addSchedule.js';
import {
    buildEntries,
    buildHourlyValues,
    buildWeek,
    buildYearlyExceptions,
} from '../dev/simulator/schedules/scheduleBuilders.js';
import {
    advanceTime,
    getButton,
    loseConnection,
    LOSS_DETECTION_MS,
    openRoute,
    pressControl,
    renderConnectedApp,
    TABLET_WINDOW,
    typeText,
} from './support/renderApp';
import { AHU_PANEL } from './support/sampleControllers.js';
import { addScheduleEntry } from './support/scheduleSteps.js';

const OFFICE_HOURS = 'schedule:1';
const LOBBY_COMFORT = 'schedule:2';
const RECONNECTION_MS = 10_000;

/** Opens the editor of `ref`, or the list. `heldFields` replace those in the controller first. */
async function openSchedules(ref, { heldFields, ...options } = {}) {
    const { fakeController, device } = await renderConnectedApp(options);
    const held = Object.assign(device.getObject(ref ?? OFFICE_HOURS).schedule, heldFields);
    await openRoute(ref ? `/site/schedule?ref=${ref}` : '/site/schedules');
    return { fakeController, device, held };
}

async function openEditedSchedule(options) {
    const opened = await openSchedules(OFFICE_HOURS, options);
    await addScheduleEntry('8:00 PM');
    return opened;
}

function listTimes({ entries }) {
    return entries.map(({ time }) => time);
}

async function addException(dateLabel) {
    await pressControl(/^Exceptions/, 'radio');
    await pressControl('Add exception');
    await pressControl(dateLabel);
    await pressControl('Done');
}

describe('the list', () => {
    test('shows the value now and the next change', async () => {
        await openSchedules();
        expect(getButton(/^Office hours, Occupied, Unoccupied at 6:00.PM$/)).toBeOnTheScreen();
    });

    test('says when a schedule is outside its effective period', async () => {
        await openSchedules();

        expect(getButton(/^Free cooling season, .*Outside its effective period/)).toBeOnTheScreen();
    });

    test('finds a schedule that was added since it was read', async () => {
        const { fakeController } = await renderConnectedApp();
        const device = fakeController.getDevice(AHU_PANEL.host);
        [1, 2, 3, 4].forEach((instance) => device.removeObject(`schedule:${instance}`));
        await openRoute('/site/schedules');
        addSchedule(device, { ref: 'schedule:9', name: 'Night setback' });
        await pressControl('Check again');
        expect(getButton(/^Night setback/)).toBeOnTheScreen();
    });

    test('on a tablet, asks before another schedule replaces a draft', async () => {
        await openSchedules(undefined, { window: TABLET_WINDOW });
        await addScheduleEntry('8:00 PM');
        await pressControl(/^Lobby comfort/);
        await pressControl('Discard');
        expect(screen.getByRole('heading', { name: 'Lobby comfort' })).toBeOnTheScreen();
    });
});

describe('editing', () => {
    test('saves an entry and its copy on another day', async () => {
        const { held } = await openEditedSchedule();
        await pressControl('Copy to…');
        await pressControl('Sunday', 'checkbox');
        await pressControl('Copy to 1 day');
        await pressControl('Save');
        const expected = ['06:00', '18:00', '20:00'];
        expect([held.weekly[0], held.weekly[6]].map(listTimes)).toEqual([expected, expected]);
    });

    test('saves times that were out of order once they are sorted', async () => {
        const { held } = await openSchedules(OFFICE_HOURS);
        await addScheduleEntry('5:00 AM');

        await pressControl('Sort by time');
        await pressControl('Save');
        expect(listTimes(held.weekly[0])).toEqual(['05:00', '06:00', '18:00']);
    });

    test('converts a value that is typed in °C', async () => {
        const { held } = await openSchedules(LOBBY_COMFORT, {
            preferences: { tempUnits: 'celsius' },
        });
        await pressControl(/^Edit 8:00.AM/);
        typeText('Value', '21');
        await pressControl('Done');
        await pressControl('Save');
        expect(held.weekly[0].entries[1].value).toBe(Math.fround(69.8));
    });

    test('keeps the value in °F when only the time is edited in °C', async () => {
        const heldFields = { weekly: buildWeek({ '08:00': 71 }) };
        const { held } = await openSchedules(LOBBY_COMFORT, {
            heldFields,
            preferences: { tempUnits: 'celsius' },
        });
        await pressControl(/^Edit 8:00.AM/);
        await pressControl('Increase time');
        await pressControl('Done');
        await pressControl('Save');
        expect(held.weekly[0].entries).toMatchObject([{ time: '08:15', value: 71 }]);
    });

    test('blocks a value outside the range of the point', async () => {
        await openSchedules(LOBBY_COMFORT);
        await pressControl(/^Edit 8:00.AM/);
        typeText('Value', '90');
        expect(getButton('Done')).toBeDisabled();
    });

    test('stops additions at 6 entries a day', async () => {
        await openSchedules(LOBBY_COMFORT, {
            heldFields: { weekly: buildWeek(buildHourlyValues(6, 70)) },
        });

        expect(getButton('Add entry')).toBeDisabled();
    });

    test('stops additions at 20 exceptions', async () => {
        await openSchedules(LOBBY_COMFORT, {
            heldFields: { exceptions: buildYearlyExceptions(20) },
        });

        await pressControl(/^Exceptions/, 'radio');
        expect(getButton('Add exception')).toBeDisabled();
    });

    test('saves an all-day range whose last day was tapped first', async () => {
        const { held } = await openSchedules(OFFICE_HOURS);
        await pressControl(/^Exceptions/, 'radio');
        await pressControl('Add exception');
        await pressControl('Date range', 'radio');
        await pressControl('Friday, January 15, 2027');
        await pressControl('Wednesday, January 13, 2027');
        await pressControl('Done');
        await pressControl('Save');
        expect(held.exceptions.at(-1)).toMatchObject({
            start: '2027-01-13',
            end: '2027-01-15',
            priority: 8,
            entries: buildEntries({ '00:00': 0 }),
        });
    });

    test('says when another exception wins on the date of a new one', async () => {
        await openSchedules(OFFICE_HOURS);
        await addException('Thursday, January 21, 2027');
        expect(screen.getByText(/^Another exception wins on Jan 21/)).toBeOnTheScreen();
    });

    test('changes the dates of an exception when the default is outside the range', async () => {
        await openSchedules(LOBBY_COMFORT, { heldFields: { defaultValue: 0 } });
        await pressControl(/^Exceptions/, 'radio');
        await pressControl('Add exception');
        typeText('Value', '70');
        await pressControl('Done');

        await pressControl('Change dates');

        expect(getButton('Done')).toBeEnabled();
    });

    test('asks before leaving with unsaved changes', async () => {
        await openEditedSchedule();
        await pressControl('Back');
        await pressControl('Keep editing');
        expect(getButton(/^Edit 8:00.PM/)).toBeOnTheScreen();
    });

    test('accepting another controller drops the draft made for the earlier one', async () => {
        const { device } = await openEditedSchedule();
        device.getObject(device.ref).name = 'AHU-7';
        await advanceTime(6000);

        await pressControl('Use this controller');
        await advanceTime();

        expect(screen).toHavePathname('/site/equipment');
        expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
    });

    test('a draft is marked as unsaved once the session cannot write', async () => {
        const { fakeController } = await openEditedSchedule();
        await loseConnection({ fakeController }, 75_000);
        fakeController.setSwitches({ isOffline: false, isLoginRequired: true });

        await pressControl('Reconnect');

        expect(screen.getByText(/shows changes that are not saved/)).toBeOnTheScreen();
    });

    test('a view-only session has no editing control', async () => {
        await openSchedules(OFFICE_HOURS, { controller: { ...AHU_PANEL, isViewOnly: true } });
        expect(screen.getByText(/^6:00.PM$/)).toBeOnTheScreen();
        expect(screen.queryAllByRole('button', { name: /^(Add|Edit|Copy|Save)/ })).toEqual([]);
    });
});

describe('a save that fails', () => {
    async function saveInPart() {
        const opened = await openEditedSchedule();
        await addException('Friday, January 15, 2027');
        opened.device.addWriteGuard(({ propertyId }) => {
            if (propertyId === PropertyId.WEEKLY_SCHEDULE && opened.device.writes.length === 2) {
                throw createErrorReply('resources', 'no-space-to-write-property');
            }
        });
        await pressControl('Save');
        return opened;
    }

    test('shows the reason for a refusal and keeps the draft', async () => {
        await openEditedSchedule({ switches: { isRefusingWrites: true } });
        await pressControl('Save');
        expect(screen.getByText(/The controller refused: write access denied/)).toBeOnTheScreen();
        expect(getButton(/^Edit 8:00.PM/)).toBeOnTheScreen();
    });

    test('writes nothing over another person’s change, and offers to reload', async () => {
        const { device, held } = await openEditedSchedule();
        held.weekly = buildWeek({ '05:15': 1 });
        await pressControl('Save');
        await pressControl('Reload');
        expect(device.writes).toEqual([]);
        expect(getButton(/^Edit 5:15.AM/)).toBeOnTheScreen();
    });

    test('part-way says what the controller holds, and Retry completes it', async () => {
        const { held } = await saveInPart();
        expect(
            screen.getByText(/Saved: new exception Fri, Jan 15\.\s+Not saved: Monday\./),
        ).toBeOnTheScreen();
        await pressControl('Retry');
        expect(listTimes(held.weekly[0])).toContain('20:00');
    });

    test('part-way is undone by Restore', async () => {
        const { held } = await saveInPart();
        await pressControl('Restore');
        expect(held.exceptions.map(({ start }) => start)).not.toContain('2027-01-15');
    });

    test('is blocked while the connection is lost, and the draft can be saved afterwards', async () => {
        const { fakeController, held } = await openEditedSchedule();
        await loseConnection({ fakeController });
        expect(getButton('Save')).toBeDisabled();
        fakeController.setSwitches({ isOffline: false });
        await advanceTime(RECONNECTION_MS);
        await pressControl('Save');
        expect(listTimes(held.weekly[0])).toContain('20:00');
    });

    test('without an answer is checked on reconnection, and is not sent again', async () => {
        const { fakeController, device } = await openEditedSchedule();
        device.addWriteGuard(() => fakeController.network.setConditions({ lossRate: 1 }));
        await pressControl('Save');
        await advanceTime(LOSS_DETECTION_MS);
        expect(screen.getByText('Save not confirmed')).toBeOnTheScreen();
        fakeController.network.setConditions({ lossRate: 0 });
        await advanceTime(RECONNECTION_MS);
        expect(screen.queryByText('Save not confirmed')).not.toBeOnTheScreen();
        expect(device.writes).toHaveLength(1);
    });
});
