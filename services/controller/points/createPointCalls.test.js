import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createDevice } from '../../../dev/simulator/createDevice.js';
import {
    createTestBench,
    isWriteRequest,
    runUntilSettled,
} from '../../../e2e/protocol/testBench.js';

const REF = 'analog-value:1';
const SETPOINT = { ref: REF, name: 'Setpoint', value: 75, min: 0.1, max: 85 };
const MODE_REF = 'multi-state-value:1';

let bench;
let client;
let device;

beforeEach(async () => {
    bench = createTestBench();
    client = bench.client;
    device = createDevice({ options: { enforcesRange: false } });
    device.addPoint(SETPOINT);
    device.addPoint({ ref: 'analog-input:1', name: 'Sensor', value: 68 });
    device.addPoint({ ref: MODE_REF, name: 'Mode', value: 1, states: ['Heat', 'Cool'] });
    await bench.connect(device);
});

describe('reading', () => {
    test('gives one Point for each ref, repeated or invalid', async () => {
        const points = await runUntilSettled(client.readPoints([REF, 'pump', 'device:1000', REF]));

        expect(points.map((point) => point.errorCode ?? point.value)).toEqual([
            75,
            ErrorCode.POINT_NOT_FOUND,
            ErrorCode.POINT_NOT_FOUND,
            75,
        ]);
    });

    test('reads the configuration of an object that is created again', async () => {
        await runUntilSettled(client.readPoints([REF]));
        device.removeObject(REF);
        await runUntilSettled(client.readPoints([REF]));
        device.addPoint({ ref: REF, name: 'Damper', value: 10, units: 'percent' });

        expect(await runUntilSettled(client.readPoints([REF]))).toMatchObject([
            { name: 'Damper', value: 10, units: 'percent', errorCode: null },
        ]);
    });

    test('lists an object that was added since the first scan, on a refresh', async () => {
        await runUntilSettled(client.listPoints());
        device.addPoint({ ref: 'analog-input:2', name: 'New sensor', value: 1 });

        expect(await runUntilSettled(client.listPoints({ isRefresh: true }))).toHaveLength(4);
    });

    test('gives the number of states as the range when State_Text is absent', async () => {
        device.setProperty(MODE_REF, PropertyId.STATE_TEXT, undefined);

        const point = await runUntilSettled(client.readPoint(MODE_REF));

        expect(point).toMatchObject({ states: null, min: 1, max: 2 });
    });

    test.each([
        [0, 0],
        [85, 55],
    ])('takes the limits %d and %d as unknown', async (min, max) => {
        device.addPoint({ ref: 'analog-value:2', name: 'Unconfigured', value: 1, min, max });

        const point = await runUntilSettled(client.readPoint('analog-value:2'));

        expect(point).toMatchObject({ min: null, max: null });
    });

    test('lists the points that are commanded or out of service', async () => {
        device.getPoint(REF).writeSlot(16, 0);
        device.getPoint('analog-input:1').statusFlags.isOutOfService = true;

        const points = await runUntilSettled(client.listHeldPoints());

        expect(points.map((point) => point.ref)).toEqual([REF, 'analog-input:1']);
    });

    test('reads descriptions, with an empty one for a missing object', async () => {
        device.addObject('analog-input:2', {
            name: 'OAT',
            description: 'Outside air',
            properties: {},
        });

        const reading = client.readPointDescriptions(['analog-input:2', 'analog-input:3']);

        expect(await runUntilSettled(reading)).toEqual(['Outside air', '']);
    });
});

describe('commanding', () => {
    test('accepts a limit that float32 rounds upward', async () => {
        expect((await runUntilSettled(client.writePoint(REF, 0.1, 8))).writeStatus).toBe('applied');
    });

    test('refuses a second command for the same point', async () => {
        const first = client.writePoint(REF, 70, 8);

        await expect(client.release(REF, 8)).rejects.toMatchObject({
            code: ErrorCode.COMMAND_IN_PROGRESS,
        });
        await runUntilSettled(first);
        expect(device.writes).toHaveLength(1);
    });

    test('does not send a lost write again over a slot value that it never read', async () => {
        await runUntilSettled(client.readPoints([REF]));
        device.getPoint(REF).writeSlot(8, 60);
        bench.dropDatagrams(isWriteRequest);

        expect((await runUntilSettled(client.writePoint(REF, 70, 8))).writeStatus).toBe('unknown');
        expect(device.writes).toEqual([]);
    });

    test('does not send a lost write again after a heartbeat went unanswered', async () => {
        await runUntilSettled(client.readPoint(REF));
        device.setOptions({ isOffline: true });
        const writing = client.writePoint(REF, 70, 8);
        await runUntilSettled(Promise.allSettled([client.readIdentity()]));

        device.setOptions({ isOffline: false });

        expect((await runUntilSettled(writing)).writeStatus).toBe('unknown');
        expect(device.writes).toEqual([]);
    });
});
