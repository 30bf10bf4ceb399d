import { PropertyId } from '../../../constants/bacnetProperties.js';
import { parseHex } from '../../../dev/hex.js';
import { createErrorReply } from '../../../dev/simulator/refusals.js';
import { addCalendar } from '../../../dev/simulator/schedules/addCalendar.js';
import { addSchedule } from '../../../dev/simulator/schedules/addSchedule.js';
import {
    buildException,
    buildWeek,
    buildYearlyExceptions,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import {
    SCHEDULE_REF,
    setUpScheduleTests,
} from '../../../dev/simulator/schedules/setUpScheduleTests.js';

const connectToSchedule = setUpScheduleTests();

test('takes the units and range from the commanded point', async () => {
    const { original } = await connectToSchedule({ targetRefs: ['analog-value:1'] });
    expect(original).toMatchObject({
        targetNames: ['Setpoint'],
        valueFormat: { type: 'analog', units: 'degrees-fahrenheit', min: 55, max: 85 },
    });
});

test('keeps the range of a commanded point that has no reading', async () => {
    const { client, device } = await connectToSchedule({ targetRefs: ['analog-value:1'] });
    device.setProperty('analog-value:1', PropertyId.PRESENT_VALUE, {
        encode() {
            throw createErrorReply('property', 'read-access-denied');
        },
    });
    const { valueFormat } = await client.readSchedule(SCHEDULE_REF);
    expect(valueFormat).toMatchObject({ units: 'degrees-fahrenheit', min: 55, max: 85 });
});

test('limits a multi-state schedule to the states of its point', async () => {
    const { original } = await connectToSchedule({
        targetRefs: ['multi-state-value:1'],
        datatype: 'unsigned',
    });
    expect(original).toMatchObject({
        datatype: 'unsigned',
        valueFormat: { type: 'multistate', states: ['Heat', 'Cool'], min: 1, max: 2 },
    });
});

test('has no datatype when nothing in the controller shows one', async () => {
    const { original } = await connectToSchedule();
    expect(original.datatype).toBeNull();
});

test.each(['weekly', 'exceptions'])('returns null for an absent %s property', async (key) => {
    const { original } = await connectToSchedule({ [key]: null });
    expect(original[key]).toBeNull();
});

test('returns the name and dates of a referenced calendar', async () => {
    const { client, device, held } = await connectToSchedule();
    const periods = [{ start: '2027-12-25', end: '2027-12-25' }];
    addCalendar(device, { ref: 'calendar:1', name: 'Holidays', periods });
    held.exceptions = [buildException({ calendarRef: 'calendar:1' }, { '00:00': 60 })];
    const { calendars } = await client.readSchedule(SCHEDULE_REF);
    expect(calendars).toEqual({ 'calendar:1': { name: 'Holidays', periods } });
});

test('opens a schedule whose calendar does not exist', async () => {
    const exceptions = [buildException({ calendarRef: 'calendar:9' }, { '00:00': 60 })];
    const { original } = await connectToSchedule({ exceptions });
    expect(original.calendars).toEqual({ 'calendar:9': null });
});

test.each([
    ['cannot segment', { maxApduLength: 206, segmentation: 'none' }],
    ['has no ReadPropertyMultiple', { hasReadPropertyMultiple: false }],
    ['cuts a whole array short', { maxWholeArrayLength: 5 }],
])('reads every element from a controller that %s', async (_, options) => {
    const weekly = buildWeek(...Array(7).fill({ '06:00': 70, '12:00': 71, '18:00': 72 }));
    const exceptions = buildYearlyExceptions(25);
    const { original } = await connectToSchedule({ weekly, exceptions }, options);
    expect(original).toMatchObject({ weekly, exceptions });
});

test('fails when exceptions exist but cannot be read', async () => {
    const { client, device } = await connectToSchedule();
    device.setProperty(SCHEDULE_REF, PropertyId.EXCEPTION_SCHEDULE, {
        getElements() {
            throw createErrorReply('property', 'read-access-denied');
        },
    });
    await expect(client.readSchedule(SCHEDULE_REF)).rejects.toMatchObject({
        details: { reason: 'read-access-denied' },
    });
});

test('lists the other schedules beside one that is garbled', async () => {
    const { client, device } = await connectToSchedule();
    addSchedule(device, { ref: 'schedule:2', name: 'Garbled' });
    device.setProperty('schedule:2', PropertyId.WEEKLY_SCHEDULE, {
        getElements: () => Array(7).fill(parseHex('0e21010f')),
        encodeElement: (writer, bytes) => writer.writeRawBytes(bytes),
    });
    const schedules = await client.listSchedules();
    expect(schedules.map(({ name, error }) => [name, error?.code])).toEqual([
        ['Test schedule', undefined],
        ['Garbled', 'malformedMessage'],
    ]);
});

test('the simulator commands its point when an entry comes due', async () => {
    const weekly = buildWeek({ '09:01': 68 });
    const { client } = await connectToSchedule({ weekly, targetRefs: ['analog-value:1'] });
    await jest.advanceTimersByTimeAsync(61_000);
    expect(await client.readPoint('analog-value:1')).toMatchObject({
        value: 68,
        activePriority: 15,
    });
});

test('returns the present value of each schedule', async () => {
    const { client } = await connectToSchedule({ weekly: buildWeek({ '08:00': 68 }) });
    expect(await client.readScheduleValues([SCHEDULE_REF, 'schedule:9'])).toEqual([68, undefined]);
});
