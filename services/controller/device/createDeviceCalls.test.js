import { PropertyId } from '../../../constants/bacnetProperties.js';
import { createDevice } from '../../../dev/simulator/createDevice.js';
import { addStructuredView } from '../../../dev/simulator/objects/addStructuredView.js';
import {
    createTestBench,
    defineRawValue,
    runUntilSettled,
} from '../../../e2e/protocol/testBench.js';

const VIEW_REF = 'structured-view:1';

let bench;
let device;

beforeEach(async () => {
    bench = createTestBench();
    device = createDevice({
        location: 'Roof',
        options: { absentPropertyIds: [PropertyId.DESCRIPTION] },
    });
    await bench.connect(device);
});

test('reads the device information, with null for what is absent', async () => {
    expect(await runUntilSettled(bench.client.readDeviceInfo())).toMatchObject({
        name: 'Test device',
        deviceInstance: 1000,
        location: 'Roof',
        description: null,
        systemStatus: 'operational',
        objectCount: 1,
    });
});

test.each([
    ['a47c030a07', Date.UTC(2024, 2, 10, 2, 30)],
    ['a4ffffffff', null],
])('reads the clock with the date %s as %p', async (dateHex, expectedWallClockMs) => {
    device.setProperty(device.ref, PropertyId.LOCAL_DATE, defineRawValue(dateHex));
    device.setProperty(device.ref, PropertyId.LOCAL_TIME, defineRawValue('b4021e0000'));

    expect(await runUntilSettled(bench.client.readClock())).toBe(expectedWallClockMs);
});

test('reads a changed identity', async () => {
    device.setProperty(device.ref, PropertyId.OBJECT_NAME, defineRawValue('75 05 00 414855 00'));

    expect((await runUntilSettled(bench.client.readIdentity())).name).toBe('AHU');
});

test('lists only the members of a structured view that are in this device', async () => {
    addStructuredView(device, {
        ref: VIEW_REF,
        name: 'AHU-1',
        memberRefs: [],
        annotations: ['A', 'B', 'C'],
    });
    device.setProperty(VIEW_REF, PropertyId.SUBORDINATE_LIST, {
        getElements: () => ['1c00000001', '0c020004d2 1c00000002', '0c020003e8 1c00800003'],
        encodeElement: (writer, hex) => defineRawValue(hex).encode(writer),
    });

    expect(await runUntilSettled(bench.client.listStructuredViews())).toEqual([
        {
            ref: VIEW_REF,
            name: 'AHU-1',
            memberRefs: ['analog-input:1', 'analog-value:3'],
            annotations: ['A', 'C'],
        },
    ]);
});
