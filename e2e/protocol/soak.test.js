import { createDevice } from '../../dev/simulator/createDevice.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { createRandom } from '../../dev/simulator/network/createRandom.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { createTestBench, getApdu, isWriteRequest, runUntilSettled } from './testBench.js';

const SEED = 7;
const OPERATION_COUNT = 10_000;
const POINT_COUNT = 8;
const PRIORITY = 8;
/** Each point's values stay in a band of this width, so a value identifies its point. */
const BAND_WIDTH = 100_000;

const getRandom = createRandom(SEED);
const getRandomInteger = (count) => Math.floor(getRandom() * count);
const getRandomRef = () => `analog-value:${getRandomInteger(POINT_COUNT)}`;
const getBandStart = (ref) => Number(ref.split(':')[1]) * BAND_WIDTH;

const receivedPoints = [];
const commands = [];
const forbiddenDatagrams = [];
const errors = [];
let bench;
let device;
let activeCommand = null;
let isSuspended = false;

function createSoakDevice() {
    const soakDevice = createDevice({
        options: { maxApduLength: 128, isRecordingRequests: false },
    });
    for (let instance = 0; instance < POINT_COUNT; instance++) {
        const ref = `analog-value:${instance}`;
        const point = soakDevice.addPoint({ ref, name: ref.repeat(4), value: getBandStart(ref) });
        const { writeSlot } = point;
        point.writeSlot = (priority, value) => {
            writeSlot(priority, value);
            if (activeCommand?.ref === ref) {
                activeCommand.heldValues.push(value);
            }
        };
    }
    return soakDevice;
}

function recordForbiddenDatagram(datagram) {
    if (datagram.source.host !== PHONE_HOST) {
        return;
    }
    const isWrite = isWriteRequest(getApdu(datagram));
    if (isSuspended || (isWrite && (activeCommand === null || activeCommand.isInterrupted))) {
        forbiddenDatagrams.push(datagram);
    }
}

async function readPoints() {
    const refs = Array.from({ length: 1 + getRandomInteger(3) }, getRandomRef);
    const points = await bench.client.readPoints(refs);
    receivedPoints.push(...points.map((point, index) => ({ ...point, ref: refs[index] })));
}

async function readPointDetail() {
    const ref = getRandomRef();
    receivedPoints.push({ ...(await bench.client.readPoint(ref)), ref });
}

async function sendCommand(operationIndex, signal) {
    const ref = getRandomRef();
    const value = getRandom() < 0.3 ? null : getBandStart(ref) + operationIndex;
    const heldValues = [device.getPoint(ref).priorityArray[PRIORITY - 1]];
    activeCommand = { ref, value, heldValues, isInterrupted: false };
    commands.push(activeCommand);
    const result = await (value === null
        ? bench.client.release(ref, PRIORITY, { signal })
        : bench.client.writePoint(ref, value, PRIORITY, { signal }));
    activeCommand.writeStatus = result.writeStatus;
}

/** Cancels, backgrounds or restarts, at a random time, in about one round of ten. */
async function interruptSometimes(abortController) {
    const kind = ['cancel', 'background', 'restart'][getRandomInteger(30)];
    if (kind === undefined) {
        return;
    }
    await new Promise((resolve) => setTimeout(resolve, getRandom() ** 4 * 10_000));
    if (kind === 'restart') {
        device.restart();
        return;
    }
    activeCommand.isInterrupted = true;
    if (kind === 'cancel') {
        abortController.abort();
        return;
    }
    isSuspended = true;
    bench.client.suspendConnection();
    await new Promise((resolve) => setTimeout(resolve, getRandomInteger(500)));
    isSuspended = false;
    await bench.client.resumeConnection();
}

beforeAll(async () => {
    bench = createTestBench({ seed: SEED });
    device = createSoakDevice();
    await bench.connect(device);
    bench.network.addFilter(recordForbiddenDatagram);
    bench.network.setConditions({ lossRate: 0.1, duplicationRate: 0.1, jitterMs: 60 });
    bench.client.subscribe([getRandomRef(), getRandomRef()], (points) =>
        receivedPoints.push(...points),
    );

    // Each round is one command and four reads at once.
    for (let operationIndex = 0; operationIndex < OPERATION_COUNT; operationIndex += 5) {
        const abortController = new AbortController();
        const outcomes = await runUntilSettled(
            Promise.allSettled([
                sendCommand(operationIndex, abortController.signal),
                readPoints(),
                readPoints(),
                readPoints(),
                readPointDetail(),
                interruptSometimes(abortController),
            ]),
        );
        errors.push(...outcomes.flatMap((outcome) => outcome.reason ?? []));
        activeCommand = null;
    }
});

describe('10,000 operations with loss, duplicates, reordering, restarts and backgrounding', () => {
    test('put no value or name on the wrong point', () => {
        const wrongPoints = receivedPoints.filter(
            ({ ref, name, value }) =>
                !name.startsWith(ref) || value - (value % BAND_WIDTH) !== getBandStart(ref),
        );

        expect(receivedPoints.length).toBeGreaterThan(OPERATION_COUNT);
        expect(wrongPoints).toEqual([]);
    });

    test('report a command as applied only if the device held its value', () => {
        const appliedCommands = commands.filter(({ writeStatus }) => writeStatus === 'applied');

        expect(appliedCommands.length).toBeGreaterThan(0.9 * commands.length);
        expect(
            appliedCommands.filter(({ value, heldValues }) => !heldValues.includes(value)),
        ).toEqual([]);
    });

    test('send nothing in the background, and no write after an interruption', () => {
        expect(commands.filter(({ isInterrupted }) => isInterrupted).length).toBeGreaterThan(50);
        expect(forbiddenDatagrams).toEqual([]);
    });

    test('fail only with coded errors', () => {
        expect(errors.filter((error) => !(error instanceof PlenumError))).toEqual([]);
    });

    test('leave no timer or socket', () => {
        bench.client.closeConnection();
        expect(bench.network.countSockets(PHONE_HOST)).toBe(0);

        device.stop();
        bench.network.stop();
        expect(jest.getTimerCount()).toBe(0);
    });
});
