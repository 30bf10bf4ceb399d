import { PropertyId } from '../../constants/bacnetProperties.js';
import { ApduHeaderLength, ConfirmedService, PduType } from '../../constants/bacnetProtocol.js';
import { createGeneratedDevice } from '../../dev/simulator/createGeneratedDevice.js';
import { createTestBench, expectCompleteList, getApdu, runUntilSettled } from './testBench.js';

let bench;

async function connectToPoints(pointCount, options) {
    const device = createGeneratedDevice({ pointCount, options });
    await bench.connect(device);
    return device;
}

function getRefs(device) {
    return device.listPoints().map((point) => point.ref);
}

function countAborts() {
    return bench.datagrams.filter((datagram) => getApdu(datagram).pduType === PduType.ABORT).length;
}

beforeEach(() => {
    bench = createTestBench();
});

test('uses only ReadProperty once ReadPropertyMultiple is rejected', async () => {
    const device = await connectToPoints(10, { hasReadPropertyMultiple: false });
    await expectCompleteList(bench.client, device);
    device.requests.length = 0;

    await runUntilSettled(bench.client.readPoints(getRefs(device)));

    const serviceChoices = new Set(device.requests.map((request) => request.serviceChoice));
    expect(serviceChoices).toEqual(new Set([ConfirmedService.READ_PROPERTY]));
});

test.each(['none', 'advertised'])(
    'lists more objects than one APDU holds when segmentation is "%s"',
    async (segmentation) => {
        await expectCompleteList(
            bench.client,
            await connectToPoints(120, { segmentation, maxApduLength: 480 }),
        );
    },
);

test('keeps the smaller batch after an abort', async () => {
    const device = await connectToPoints(60, { segmentation: 'advertised', maxApduLength: 480 });
    device.listPoints().forEach((point) => (point.name = point.name.repeat(4)));
    await expectCompleteList(bench.client, device);
    const refs = getRefs(device);
    await runUntilSettled(bench.client.readPoints(refs));
    const abortCount = countAborts();

    await runUntilSettled(bench.client.readPoints(refs));

    expect(abortCount).toBeGreaterThan(0);
    expect(countAborts()).toBe(abortCount);
});

test('reads a point whose name alone exceeds the APDU', async () => {
    const device = await connectToPoints(10, { segmentation: 'none', maxApduLength: 206 });
    device.getPoint('analog-input:2').name = 'N'.repeat(250);

    const points = await runUntilSettled(bench.client.listPoints());

    expect(points.map((point) => point.value)).toEqual(
        device.listPoints().map((point) => point.getValue()),
    );
});

test.each([50, 128, 206, 480, 1024])(
    'sizes requests by a maximum APDU of %i',
    async (maxApduLength) => {
        const device = await connectToPoints(30, { maxApduLength, segmentation: 'none' });
        device.requests.length = 0;

        await expectCompleteList(bench.client, device);

        const lengths = device.requests.map(
            ({ payload }) => ApduHeaderLength.REQUEST + payload.length,
        );
        expect(Math.max(...lengths)).toBeLessThanOrEqual(maxApduLength);
    },
);

test("accepts a reply above the device's own limit", async () => {
    const device = await connectToPoints(60, {
        maxApduLength: 206,
        segmentation: 'none',
        ignoresOwnApduLimit: true,
    });
    device.listPoints().forEach((point) => (point.name = point.name.repeat(4)));

    await expectCompleteList(bench.client, device);

    expect(Math.max(...bench.datagrams.map(({ bytes }) => bytes.length))).toBeGreaterThan(300);
});

test.each([[0], [7], [20], [3, 4, 15]])(
    'isolates unknown objects that fail a batch (case %#)',
    async (...indexes) => {
        const device = await connectToPoints(20, { failsBatchOnError: true });
        const refs = getRefs(device);
        indexes.forEach((index) => refs.splice(index, 0, `analog-value:${900 + index}`));

        const points = await runUntilSettled(bench.client.readPoints(refs));

        expect(points.map(({ value, errorCode }) => errorCode ?? value)).toEqual(
            refs.map((ref) => device.getPoint(ref)?.getValue() ?? 'pointNotFound'),
        );
    },
);

test('refreshes in one request after it isolated an unknown object', async () => {
    const device = await connectToPoints(20, { failsBatchOnError: true });
    const refs = [...getRefs(device), 'analog-value:900'];
    await runUntilSettled(bench.client.readPoints(refs));
    device.requests.length = 0;

    await runUntilSettled(bench.client.readPoints(refs));

    // One for the points that exist, and at most one to see whether the other has appeared.
    expect(device.requests.length).toBeLessThanOrEqual(2);
});

test('does not search for a missing optional property again in each object', async () => {
    const device = await connectToPoints(100, {
        failsBatchOnError: true,
        absentPropertyIds: [PropertyId.CURRENT_COMMAND_PRIORITY],
    });
    device.requests.length = 0;

    await runUntilSettled(bench.client.readPoints(getRefs(device)));

    expect(device.requests.length).toBeLessThan(300);
});

test('lists a point that was created after the last list', async () => {
    const device = await connectToPoints(10);
    await expectCompleteList(bench.client, device);

    device.addPoint({ ref: 'analog-value:900', name: 'New point', value: 1 });

    await expectCompleteList(bench.client, device);
});

test.each([0, 1, 25])(
    'reads the rest of an array that is cut to %i entries',
    async (maxWholeArrayLength) => {
        await expectCompleteList(bench.client, await connectToPoints(40, { maxWholeArrayLength }));
    },
);

test('reads the rest of a priority array that is cut short', async () => {
    const device = await connectToPoints(10, { maxWholeArrayLength: 8 });
    device.getPoint('analog-value:5').writeSlot(12, 40);

    const point = await runUntilSettled(bench.client.readPoint('analog-value:5'));

    expect(point.priorityArray).toEqual(device.getPoint('analog-value:5').priorityArray);
});

test('reads the rest of the state texts that are cut short', async () => {
    await connectToPoints(10, { maxWholeArrayLength: 2 });

    const point = await runUntilSettled(bench.client.readPoint('multi-state-value:10'));

    expect(point.states).toEqual(['Off', 'Heat', 'Cool']);
});

test.each([
    {
        hasReadPropertyMultiple: false,
        segmentation: 'none',
        maxApduLength: 206,
        acceptsWildcardInstance: false,
    },
    {
        failsBatchOnError: true,
        segmentation: 'advertised',
        maxApduLength: 206,
        characterSet: 'ucs-2',
    },
    { dropsConcurrentRequests: true, processingMs: 30, maxApduLength: 206, maxWholeArrayLength: 9 },
    {
        repliesFromAnotherPort: true,
        repliesToStandardPort: true,
        maxApduLength: 128,
        failsBatchOnError: true,
    },
    { acceptsWildcardInstance: false, broadcastsIAm: true, iAmCount: 3, failsBatchOnError: true },
])('lists every point of a device with %j', async (options) => {
    await expectCompleteList(bench.client, await connectToPoints(45, options));
});
