import { PropertyId } from '../../constants/bacnetProperties.js';
import { formatHex } from '../../dev/hex.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createTestBench, defineRawValue, runUntilSettled } from './testBench.js';

const SETPOINT = {
    ref: 'analog-value:1',
    name: 'Setpoint',
    value: 75,
    units: 'degrees-fahrenheit',
    min: 55,
    max: 85,
};
const FAN = { ref: 'binary-output:1', name: 'Fan', value: 1, states: ['Stop', 'Start'] };
const MODE = { ref: 'multi-state-value:1', name: 'Mode', value: 1, states: ['Heat', 'Cool'] };

let bench;
let device;

function readPoint(ref) {
    return runUntilSettled(bench.client.readPoint(ref));
}

function writePoint(ref, value) {
    return runUntilSettled(bench.client.writePoint(ref, value, 8));
}

function setRawValue(propertyId, hex, ref = SETPOINT.ref) {
    device.setProperty(ref, propertyId, defineRawValue(hex));
}

beforeEach(async () => {
    bench = createTestBench();
    device = createDevice();
    [SETPOINT, FAN, MODE].forEach((definition) => device.addPoint(definition));
    await bench.connect(device);
});

test.each([
    ['UCS-2', '75 07 04 005A 004E 0054', 'ZNT'],
    ['ISO 8859-1', '74 05 54 B0 43', 'T°C'],
    ['UTF-8', '75 05 00 54 C2B0 43', 'T°C'],
    ['an unsupported character set', '73 02 30 21', SETPOINT.ref],
])('decodes a name in %s', async (_, hex, expectedName) => {
    setRawValue(PropertyId.OBJECT_NAME, hex);

    expect((await readPoint(SETPOINT.ref)).name).toBe(expectedName);
});

test.each(['ucs-2', 'iso-8859-1'])('decodes state texts in %s', async (characterSet) => {
    device.setOptions({ characterSet });
    device.addPoint({ ...MODE, ref: 'multi-state-value:2', states: ['Été', 'Hiver'] });

    expect((await readPoint('multi-state-value:2')).states).toEqual(['Été', 'Hiver']);
});

test.each([
    ['NaN', '44 7FC00000', SETPOINT.ref],
    ['infinity', '44 FF800000', SETPOINT.ref],
    ['NULL', '00', SETPOINT.ref],
    ['text', '73 00 37 32', SETPOINT.ref],
    ['state 0', '21 00', MODE.ref],
    ['binary 2', '91 02', FAN.ref],
])('has no reading for %s', async (_, hex, ref) => {
    setRawValue(PropertyId.PRESENT_VALUE, hex, ref);

    expect((await readPoint(ref)).value).toBeNull();
});

test.each([
    ['infinite', '44 FF800000', '44 7F800000'],
    ['the largest float', '44 FF7FFFFF', '44 7F7FFFFF'],
    ['±3.4e38', '44 FF7FC99E', '44 7F7FC99E'],
    ['NaN', '44 7FC00000', '44 7FC00000'],
])('keeps a point writable, with no range, when its limits are %s', async (_, minHex, maxHex) => {
    setRawValue(PropertyId.MIN_PRES_VALUE, minHex);
    setRawValue(PropertyId.MAX_PRES_VALUE, maxHex);

    expect(await writePoint(SETPOINT.ref, 72)).toMatchObject({
        writeStatus: 'applied',
        point: { min: null, max: null, writable: true },
    });
});

test('lists the points after a proprietary object', async () => {
    device.addObject('256:1', { name: 'Vendor object' });
    device.addPoint({ ...SETPOINT, ref: 'analog-value:2' });

    const points = await runUntilSettled(bench.client.listPoints());

    expect(points.map((point) => point.ref).sort()).toEqual([
        'analog-value:1',
        'analog-value:2',
        FAN.ref,
        MODE.ref,
    ]);
});

test('keeps the number of a proprietary unit', async () => {
    setRawValue(PropertyId.UNITS, '92 0100');

    expect(await readPoint(SETPOINT.ref)).toMatchObject({ value: 75, units: 'unit 256' });
});

test('reads a point that has a proprietary property', async () => {
    setRawValue(2390, '0E 1E 09 01 1F 0F');

    expect(await readPoint(SETPOINT.ref)).toMatchObject({ value: 75, errorCode: null });
});

describe.each([{}, { failsBatchOnError: true }, { hasReadPropertyMultiple: false }])(
    'on a device with %j',
    (options) => {
        test.each([
            ['PRIORITY_ARRAY', SETPOINT, { priorityArray: null, writable: true }],
            ['MAX_PRES_VALUE', SETPOINT, { min: 55, max: null }],
            ['STATE_TEXT', MODE, { writable: true }],
            ['ACTIVE_TEXT', FAN, { writable: true }],
            ['STATUS_FLAGS', FAN, { statusFlags: [] }],
        ])('reads a point without %s', async (propertyName, { ref, value }, expectedFields) => {
            device.setOptions({ ...options, absentPropertyIds: [PropertyId[propertyName]] });

            expect(await readPoint(ref)).toMatchObject({
                value,
                errorCode: null,
                ...expectedFields,
            });
        });
    },
);

test('counts multi-state values from 1', async () => {
    const { value, states } = await readPoint(MODE.ref);

    expect(states[value - 1]).toBe('Heat');
});

test.each([
    ['an analog value as Real', SETPOINT.ref, 72, '4442900000'],
    ['a binary value as Enumerated', FAN.ref, 0, '9100'],
    ['a multi-state value as Unsigned', MODE.ref, 2, '2102'],
])('writes %s', async (_, ref, value, expectedHex) => {
    await writePoint(ref, value);

    expect(
        device.writes.map((write) => [write.ref, write.priority, formatHex(write.valueBytes)]),
    ).toEqual([[ref, 8, expectedHex]]);
});

test.each([
    [FAN.ref, 0],
    [SETPOINT.ref, 0],
    [SETPOINT.ref, NaN],
])('counts a slot of %s that holds %d as occupied', async (ref, value) => {
    device.setOptions({ absentPropertyIds: [PropertyId.CURRENT_COMMAND_PRIORITY] });
    device.getPoint(ref).writeSlot(5, value);

    expect((await readPoint(ref)).activePriority).toBe(5);
});
