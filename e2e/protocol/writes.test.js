import { PropertyId } from '../../constants/bacnetProperties.js';
import { PduType } from '../../constants/bacnetProtocol.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createTestBench, isWriteRequest, runUntilSettled } from './testBench.js';

const REF = 'analog-value:1';

let bench;
let device;
let setpoint;

function writePoint(value, { ref = REF, priority = 8, signal } = {}) {
    return runUntilSettled(bench.client.writePoint(ref, value, priority, { signal }));
}

function releasePoint() {
    return runUntilSettled(bench.client.release(REF, 8));
}

function isWriteAck({ pduType }) {
    return pduType === PduType.SIMPLE_ACK;
}

/** Loses the first WriteProperty and calls `onSent` when it leaves the phone. */
function loseFirstWrite(onSent) {
    let isSent = false;
    bench.dropDatagrams((apdu) => {
        if (isWriteRequest(apdu) && !isSent) {
            isSent = true;
            setTimeout(onSent, 1);
        }
        return isWriteRequest(apdu);
    });
}

beforeEach(async () => {
    bench = createTestBench();
    device = createDevice();
    setpoint = device.addPoint({ ref: REF, name: 'Setpoint', value: 75, min: 55, max: 85 });
    device.addPoint({ ref: 'binary-value:1', name: 'Enable', value: 1 });
    device.addPoint({
        ref: 'multi-state-value:1',
        name: 'Mode',
        value: 1,
        states: ['Heat', 'Cool'],
    });
    device.addPoint({ ref: 'analog-input:1', name: 'Sensor', value: 70 });
    await bench.connect(device);
});

test.each([72, 72.3, 55, 85, 84.99999])(
    'reports %d as applied, although the read-back is float32',
    async (value) => {
        expect(await writePoint(value)).toMatchObject({
            writeStatus: 'applied',
            point: { activePriority: 8 },
        });
        expect(setpoint.getValue()).toBe(Math.fround(value));
    },
);

test.each([60, 72])('reports preempted when priority 5 holds %d', async (heldValue) => {
    setpoint.writeSlot(5, heldValue);

    expect(await writePoint(72)).toMatchObject({
        writeStatus: 'preempted',
        point: { value: heldValue, activePriority: 5 },
    });
});

test('reports preempted when a higher priority holds inactive', async () => {
    device.getPoint('binary-value:1').writeSlot(1, 0);

    expect(await writePoint(1, { ref: 'binary-value:1' })).toMatchObject({
        writeStatus: 'preempted',
    });
});

test.each([
    ['deny', 'write-access-denied'],
    ['reject', 'invalid-tag'],
])(
    'reports refused, with the reason, when writeHandling is "%s"',
    async (writeHandling, reason) => {
        device.setOptions({ writeHandling });

        expect(await writePoint(72)).toMatchObject({
            writeStatus: 'refused',
            error: { details: { reason } },
        });
        expect(device.writes).toHaveLength(1);
    },
);

test.each([72, 75])(
    'reports a mismatch when a write of %d is acknowledged but not stored',
    async (value) => {
        device.setOptions({ writeHandling: 'ignore' });

        expect(await writePoint(value)).toMatchObject({
            writeStatus: 'mismatch',
            point: { value: 75 },
        });
    },
);

test('waits for a device that stores a write after acknowledging it', async () => {
    device.setOptions({ writeDelayMs: 1200 });

    expect(await writePoint(72)).toMatchObject({ writeStatus: 'applied' });
});

test('confirms a write to a point without a priority array by its value', async () => {
    device.addPoint({ ref: 'analog-value:2', name: 'Limit', value: 1, isCommandable: false });

    expect(await writePoint(2, { ref: 'analog-value:2' })).toMatchObject({
        writeStatus: 'applied',
        point: { value: 2, priorityArray: null },
    });
});

test.each([
    [90, {}, 'outOfRange'],
    [54.9, {}, 'outOfRange'],
    [NaN, {}, 'invalidValue'],
    ['72', {}, 'invalidValue'],
    [null, {}, 'invalidValue'],
    [2, { ref: 'binary-value:1' }, 'invalidValue'],
    [0, { ref: 'multi-state-value:1' }, 'invalidValue'],
    [3, { ref: 'multi-state-value:1' }, 'invalidValue'],
    [1.5, { ref: 'multi-state-value:1' }, 'invalidValue'],
    [72, { ref: 'analog-input:1' }, 'pointNotWritable'],
    [72, { priority: 6 }, 'invalidPriority'],
    [72, { priority: 17 }, 'invalidPriority'],
])(
    'refuses %p with %j before sending, even if the device would accept it',
    async (value, target, code) => {
        device.setOptions({ enforcesRange: false });

        await expect(writePoint(value, target)).rejects.toMatchObject({ code });
        expect(device.writes).toEqual([]);
    },
);

test('releases only the given priority', async () => {
    setpoint.writeSlot(8, 70);
    setpoint.writeSlot(12, 73);

    expect(await releasePoint()).toMatchObject({
        writeStatus: 'applied',
        point: { value: 73, activePriority: 12 },
    });
});

test('does not report a release as applied when the priority array cannot be read', async () => {
    setpoint.writeSlot(8, 70);
    await runUntilSettled(bench.client.readPoint(REF));
    device.setOptions({ writeHandling: 'ignore', absentPropertyIds: [PropertyId.PRIORITY_ARRAY] });

    expect((await releasePoint()).writeStatus).not.toBe('applied');
});

describe('when the answer to a write is lost', () => {
    test('confirms by reading back, without a second write', async () => {
        bench.dropDatagrams(isWriteAck);

        expect(await writePoint(72)).toMatchObject({ writeStatus: 'applied' });
        expect(device.writes).toHaveLength(1);
    });

    test('does not wait for the timeout before it reads back', async () => {
        bench.dropDatagrams(isWriteAck);

        await writePoint(72);

        expect(bench.client.getNetworkStatus().timeoutCount).toBe(0);
    });

    test('confirms a release in the same way', async () => {
        setpoint.writeSlot(8, 70);
        bench.dropDatagrams(isWriteAck);

        expect(await releasePoint()).toMatchObject({ writeStatus: 'applied' });
        expect(device.writes).toHaveLength(1);
    });

    test('reports unknown if the device stays silent', async () => {
        loseFirstWrite(() => device.setOptions({ isOffline: true }));

        expect(await writePoint(72)).toMatchObject({ writeStatus: 'unknown' });
    });
});

describe('when the write itself is lost', () => {
    test('sends it again', async () => {
        bench.dropDatagrams(isWriteRequest);

        expect(await writePoint(72)).toMatchObject({ writeStatus: 'applied' });
    });

    test('sends it again at most twice', async () => {
        let sentCount = 0;
        bench.dropDatagrams((apdu) => isWriteRequest(apdu) && ++sentCount, Infinity);

        expect(await writePoint(72)).toMatchObject({ writeStatus: 'unknown' });
        expect(sentCount).toBe(3);
    });

    test('does not replace a value that another operator wrote meanwhile', async () => {
        loseFirstWrite(() => setpoint.writeSlot(8, 60));

        expect((await writePoint(72)).writeStatus).not.toBe('applied');
        expect(setpoint.getValue()).toBe(60);
    });

    test.each(['cancellation', 'backgrounding'])(
        'does not send it again after %s',
        async (cause) => {
            const abortController = new AbortController();
            loseFirstWrite(() => {
                if (cause === 'cancellation') {
                    abortController.abort();
                } else {
                    bench.client.suspendConnection();
                    bench.client.resumeConnection();
                }
            });

            const { writeStatus } = await writePoint(72, { signal: abortController.signal });
            await jest.advanceTimersByTimeAsync(60_000);

            expect(writeStatus).toBe('unknown');
            expect(device.writes).toEqual([]);
        },
    );
});
