import { DEVICE_HOST } from '../../dev/simulator/connectToDevice.js';
import { createGeneratedDevice } from '../../dev/simulator/createGeneratedDevice.js';
import { createSite } from '../../dev/site/createSite.js';
import { ROUND_TRIP_MS, createTestBench, runUntilSettled } from './testBench.js';

const SMALL_APDU = { maxApduLength: 480, segmentation: 'none' };

let bench;

/** The clock is fake and the device answers at once, so elapsed time counts round trips. */
async function countRoundTrips(runWork) {
    const startedAt = Date.now();
    await runUntilSettled(runWork());
    return (Date.now() - startedAt) / ROUND_TRIP_MS;
}

beforeEach(() => {
    bench = createTestBench();
});

test.each([
    [28, {}],
    [28, { segmentation: 'none' }],
    [80, SMALL_APDU],
])(
    'reaches and lists 500 points in at most %i requests with %j',
    async (maxRequestCount, options) => {
        const device = createGeneratedDevice({ pointCount: 500, options });

        await bench.connect(device);
        const points = await runUntilSettled(bench.client.listPoints());

        expect(points).toHaveLength(500);
        expect(device.requests.length).toBeLessThanOrEqual(maxRequestCount);
        expect(bench.getMaxInFlightCount()).toBeLessThanOrEqual(4);
    },
);

test.each([
    [1, {}],
    [1, { segmentation: 'none' }],
    [3, SMALL_APDU],
])('refreshes 40 values in at most %i requests with %j', async (maxRequestCount, options) => {
    const device = createGeneratedDevice({ pointCount: 40, options });
    const refs = device.listPoints().map((point) => point.ref);
    await bench.connect(device);
    await runUntilSettled(bench.client.readPoints(refs));
    device.requests.length = 0;

    await runUntilSettled(bench.client.readPoints(refs));

    expect(device.requests.length).toBeLessThanOrEqual(maxRequestCount);
});

test('shows the first values 3 round trips after connecting with a cached view', async () => {
    const { device } = createSite().ahuPanel;
    await bench.connect(device);
    const { checksum } = await runUntilSettled(bench.client.loadViewFile(jest.fn()));
    const refs = device
        .listPoints()
        .slice(0, 20)
        .map((point) => point.ref);
    bench.client.closeConnection();

    const roundTripCount = await countRoundTrips(async () => {
        await bench.client.reach(DEVICE_HOST);
        await bench.client.loadViewFile(jest.fn(), { cachedChecksum: checksum });
        await bench.client.readPoints(refs);
    });

    expect(roundTripCount).toBeLessThanOrEqual(3);
});

test.each([false, true])(
    'writes and confirms in 2 round trips (during a scan: %s)',
    async (isScanning) => {
        await bench.connect(createGeneratedDevice({ pointCount: 300, options: SMALL_APDU }));
        await runUntilSettled(bench.client.readPoint('analog-value:5'));
        const scan = isScanning ? bench.client.listPoints() : Promise.resolve();
        await jest.advanceTimersByTimeAsync(5.5 * ROUND_TRIP_MS);

        const roundTripCount = await countRoundTrips(() =>
            bench.client.writePoint('analog-value:5', 72, 8),
        );
        await runUntilSettled(scan);

        expect(roundTripCount).toBe(2);
    },
);
