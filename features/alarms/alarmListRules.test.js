import { groupAlarmsByDay, isAcknowledgeable, listFilterOptions } from './alarmListRules.js';

function createAlarm(fields) {
    return { state: 'activeUnacked', canAcknowledge: true, occurredWallClockMs: null, ...fields };
}

const listHeadings = (alarms) =>
    groupAlarmsByDay(alarms).map((item) => item.alarm?.id ?? item.dayWallClockMs);

test('starts a group at each midnight of the controller', () => {
    const alarms = [
        createAlarm({ id: 'a', occurredWallClockMs: Date.UTC(2027, 0, 11, 9) }),
        createAlarm({ id: 'b', occurredWallClockMs: Date.UTC(2027, 0, 11, 0) }),
        createAlarm({ id: 'c', occurredWallClockMs: Date.UTC(2027, 0, 10, 23, 59) }),
        createAlarm({ id: 'd' }),
    ];

    expect(listHeadings(alarms)).toEqual([
        ...[Date.UTC(2027, 0, 11), 'a', 'b'],
        ...[Date.UTC(2027, 0, 10), 'c'],
        ...[null, 'd'],
    ]);
});

test('has no heading when no alarm has a date', () => {
    expect(listHeadings([createAlarm({ id: 'a' })])).toEqual(['a']);
});

test('offers no count of returned alarms for a device that does not list them', () => {
    const options = listFilterOptions([createAlarm({ canAcknowledge: false })]);

    expect(options.map((option) => option.label)).toEqual(['All', 'Active', 'Acked']);
});

test.each([
    [{ state: 'activeUnacked' }, true],
    [{ state: 'returnedUnacked' }, true],
    [{ state: 'activeAcked' }, false],
    [{ canAcknowledge: false }, false],
])('isAcknowledgeable(%j) is %s', (fields, expected) => {
    expect(isAcknowledgeable(createAlarm(fields))).toBe(expected);
});
