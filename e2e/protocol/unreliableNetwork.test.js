import { ConfirmedService, PduType } from '../../constants/bacnetProtocol.js';
import { createGeneratedDevice } from '../../dev/simulator/createGeneratedDevice.js';
import {
    createTestBench,
    expectCompleteList,
    getApdu,
    isFromPhone,
    runUntilSettled,
} from './testBench.js';

const UNRELIABLE = { lossRate: 0.1, duplicationRate: 0.2, jitterMs: 300 };

async function connectToPoints(pointCount, options, seed) {
    const bench = createTestBench({ seed });
    const device = createGeneratedDevice({ pointCount, options });
    await bench.connect(device);
    return { ...bench, device };
}

test('keeps one request in flight to a device that drops concurrent requests', async () => {
    const bench = await connectToPoints(100, {
        dropsConcurrentRequests: true,
        processingMs: 15,
        maxApduLength: 480,
        segmentation: 'none',
    });
    await expectCompleteList(bench.client, bench.device);
    const startIndex = bench.datagrams.length;

    await runUntilSettled(
        bench.client.readPoints(bench.device.listPoints().map((point) => point.ref)),
    );

    expect(bench.getMaxInFlightCount(startIndex)).toBe(1);
});

test.each([
    { processingMs: 400, maxApduLength: 1024 },
    { processingMs: 50, hasReadPropertyMultiple: false },
])('lists a device that drops concurrent requests over a slow link, with %j', async (options) => {
    const bench = createTestBench();
    const device = createGeneratedDevice({
        pointCount: 90,
        options: { ...options, dropsConcurrentRequests: true },
    });
    bench.network.setConditions({ latencyMs: 600 });

    await bench.connect(device);

    await expectCompleteList(bench.client, device);
});

test.each([1, 2, 3])('keeps concurrent requests under random loss (seed %i)', async (seed) => {
    const bench = await connectToPoints(200, { maxApduLength: 480, segmentation: 'none' }, seed);
    bench.network.setConditions({ lossRate: 0.05 });

    await expectCompleteList(bench.client, bench.device);

    expect(bench.client.getNetworkStatus().maxInFlight).toBeGreaterThan(1);
});

describe.each(['supported', 'none'])('with segmentation "%s"', (segmentation) => {
    test.each([1, 2, 3])(
        'puts each value on its own point despite loss, duplicates and reordering (seed %i)',
        async (seed) => {
            const bench = await connectToPoints(80, { segmentation, maxApduLength: 206 }, seed);
            bench.network.setConditions(UNRELIABLE);

            await expectCompleteList(bench.client, bench.device);
        },
    );
});

test.each([0, 1, 2])('completes a reply whose segment %i is lost', async (sequenceNumber) => {
    const bench = await connectToPoints(100, { maxApduLength: 206 });
    bench.dropDatagrams((apdu) => apdu.segment?.sequenceNumber === sequenceNumber);

    await expectCompleteList(bench.client, bench.device);

    const segments = bench.datagrams.map((datagram) => getApdu(datagram).segment);
    expect(segments).toContainEqual(expect.objectContaining({ sequenceNumber }));
});

test('completes a reply whose Segment-ACK is lost', async () => {
    const bench = await connectToPoints(100, { maxApduLength: 206 });
    bench.dropDatagrams((apdu) => apdu.pduType === PduType.SEGMENT_ACK);

    await expectCompleteList(bench.client, bench.device);
});

test('retransmits a read with the same invoke ID', async () => {
    const { client, device, dropDatagrams } = await connectToPoints(1);
    device.requests.length = 0;
    dropDatagrams((apdu) => apdu.pduType === PduType.COMPLEX_ACK);

    await runUntilSettled(client.readPoints(['analog-input:1']));

    expect(device.requests[1].invokeId).toBe(device.requests[0].invokeId);
});

test('never takes a late reply for the reply to a later read of the same point', async () => {
    const { client, device, network, dropDatagrams } = await connectToPoints(1);
    await runUntilSettled(client.readPoints(['analog-input:1']));
    let lateReply;
    dropDatagrams((apdu, datagram) => {
        lateReply ??= isFromPhone(datagram) ? undefined : datagram;
        return datagram === lateReply;
    });
    await runUntilSettled(client.readPoints(['analog-input:1']));
    device.getPoint('analog-input:1').setValue(50);
    network.setConditions({ latencyMs: 0 });

    const values = new Set();
    network.addFilter((datagram) => {
        if (isFromPhone(datagram)) {
            Promise.resolve(lateReply).then(network.injectDatagram);
        }
    });
    // More reads than there are invoke IDs.
    for (let count = 0; count < 300; count++) {
        const [point] = await client.readPoints(['analog-input:1']);
        values.add(point.value);
    }

    expect(values).toEqual(new Set([50]));
});

test('drops malformed datagrams', async () => {
    const bench = await connectToPoints(10);
    bench.network.addFilter((datagram) => {
        if (!isFromPhone(datagram)) {
            for (const length of [0, 3, 5, 8, datagram.bytes.length - 1]) {
                bench.network.injectDatagram({
                    ...datagram,
                    bytes: datagram.bytes.slice(0, length),
                });
            }
        }
    });

    await expectCompleteList(bench.client, bench.device);
});

describe('subscriptions', () => {
    const REFS = ['analog-input:1', 'analog-input:2'];

    async function subscribeToPoints(options) {
        const bench = await connectToPoints(2, options);
        const onPoints = jest.fn();
        await runUntilSettled(bench.client.readPoints(REFS));
        bench.client.subscribe(REFS, onPoints);
        await jest.advanceTimersByTimeAsync(1000);
        return { ...bench, onPoints };
    }

    test.each([{ maxSubscriptionCount: 0 }, { maxSubscriptionCount: 1 }, { hasCov: false }])(
        'leave reads working, and are not retried in a loop, with %j',
        async (options) => {
            const { client, device } = await subscribeToPoints(options);

            device.getPoint(REFS[1]).setValue(60);
            await jest.advanceTimersByTimeAsync(10_000);
            const points = await runUntilSettled(client.readPoints(REFS));

            expect(points).toMatchObject([{ errorCode: null }, { value: 60, errorCode: null }]);
            expect(device.countRequests(ConfirmedService.SUBSCRIBE_COV)).toBeLessThanOrEqual(
                REFS.length,
            );
        },
    );

    test('are restored within a minute after a restart drops them', async () => {
        const { device, onPoints } = await subscribeToPoints();

        device.restart();
        device.getPoint(REFS[0]).setValue(60);
        await jest.advanceTimersByTimeAsync(60_000);

        expect(onPoints.mock.calls.flat(2)).toContainEqual(
            expect.objectContaining({ ref: REFS[0], value: 60 }),
        );
    });
});
