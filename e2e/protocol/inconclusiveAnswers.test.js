import { PropertyId } from '../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../constants/bacnetProtocol.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createAbortReply, createErrorReply } from '../../dev/simulator/refusals.js';
import { addSchedule } from '../../dev/simulator/schedules/addSchedule.js';
import { buildEntries } from '../../dev/simulator/schedules/scheduleBuilders.js';
import { createTestBench, defineRawValue, runUntilSettled } from './testBench.js';

const REF = 'analog-value:1';

let bench;
let device;
let setpoint;

const writePoint = (value) => runUntilSettled(bench.client.writePoint(REF, value, 8));

function refuseReads(propertyId, refusal) {
    device.setProperty(REF, propertyId, {
        encode() {
            throw refusal;
        },
    });
}

function refuseAfterExecuting(refusal) {
    const executeWrite = device.getService(ConfirmedService.WRITE_PROPERTY);
    device.addService(ConfirmedService.WRITE_PROPERTY, (request) => {
        executeWrite(request);
        throw refusal;
    });
}

beforeEach(async () => {
    bench = createTestBench();
    device = createDevice();
    setpoint = device.addPoint({ ref: REF, name: 'Setpoint', value: 75, min: 55, max: 85 });
    await bench.connect(device);
});

test('reports a write as applied when a gateway times out after executing it', async () => {
    refuseAfterExecuting(createErrorReply('device', 'timeout'));

    expect(await writePoint(72)).toMatchObject({ writeStatus: 'applied' });
});

test('reports a write as applied when it takes effect after an Abort', async () => {
    device.setOptions({ writeDelayMs: 700 });
    refuseAfterExecuting(createAbortReply('application-exceeded-reply-time'));

    expect(await writePoint(72)).toMatchObject({ writeStatus: 'applied' });
});

test('reports a schedule as saved when it takes effect after an Abort', async () => {
    addSchedule(device, { ref: 'schedule:1', name: 'Hours', targetRefs: [REF] });
    const original = await runUntilSettled(bench.client.readSchedule('schedule:1'));
    const monday = { day: 0, entries: buildEntries({ '08:00': 72 }) };
    const edited = { ...original, weekly: original.weekly.with(0, monday) };
    const executeWrite = device.getService(ConfirmedService.WRITE_PROPERTY);
    device.addService(ConfirmedService.WRITE_PROPERTY, (request) => {
        setTimeout(() => executeWrite(request), 700);
        throw createAbortReply('application-exceeded-reply-time');
    });

    const { writeStatus } = await runUntilSettled(bench.client.writeSchedule(edited, original));

    expect(writeStatus).toBe('applied');
});

test('does not show a point without its priority array because the device is busy', async () => {
    refuseReads(PropertyId.PRIORITY_ARRAY, createErrorReply('property', 'busy'));

    await expect(runUntilSettled(bench.client.readPoint(REF))).rejects.toMatchObject({
        details: { reason: 'busy' },
    });
});

test.each([
    ['an Abort', createAbortReply('out-of-resources'), 'deviceAborted'],
    ['"busy"', createErrorReply('device', 'device-busy'), 'deviceError'],
])('does not write when the read of the maximum gets %s', async (_, refusal, code) => {
    refuseReads(PropertyId.MAX_PRES_VALUE, refusal);

    await expect(writePoint(90)).rejects.toMatchObject({ code });
    expect(device.writes).toEqual([]);
});

test('accepts a value equal to a limit that is a Double', async () => {
    device.setProperty(REF, PropertyId.MAX_PRES_VALUE, defineRawValue('55 08 4052133333333333'));

    expect(await writePoint(72.3)).toMatchObject({ writeStatus: 'applied' });
});

test('reads a priority array that the device gives only by index', async () => {
    setpoint.writeSlot(5, 60);
    const readProperty = device.getService(ConfirmedService.READ_PROPERTY);
    device.setOptions({ hasReadPropertyMultiple: false });
    device.addService(ConfirmedService.READ_PROPERTY, (request) => {
        if (request.payload.at(-1) === PropertyId.PRIORITY_ARRAY) {
            throw createErrorReply('property', 'invalid-array-index');
        }
        return readProperty(request);
    });

    expect(await writePoint(72)).toMatchObject({ writeStatus: 'preempted' });
});
