import { Fallback } from '../../../constants/bacnetFallbacks.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createGeneratedDevice } from '../../../dev/simulator/createGeneratedDevice.js';
import { createAbortReply, createErrorReply } from '../../../dev/simulator/refusals.js';
import {
    createTestBench,
    defineRawValue,
    expectCompleteList,
    getApdu,
    runUntilSettled,
} from '../../../e2e/protocol/testBench.js';

const { READ_PROPERTY_MULTIPLE } = ConfirmedService;

let bench;
let device;

/** Replaces the device's ReadPropertyMultiple; `getReply()` runs the original. */
function interceptBatches(handleRequest) {
    const readPropertyMultiple = device.getService(READ_PROPERTY_MULTIPLE);
    device.addService(READ_PROPERTY_MULTIPLE, (request) =>
        handleRequest(() => readPropertyMultiple(request), request),
    );
}

const getFallbacks = () => bench.client.getNetworkStatus().fallbacks;

beforeEach(() => {
    bench = createTestBench();
    device = createGeneratedDevice({ pointCount: 60 });
});

test.each([
    ['an Abort', createAbortReply('buffer-overflow')],
    ['an Error', createErrorReply('resources', 'other')],
])('shrinks its batches when the device refuses a long one with %s', async (_, refusal) => {
    interceptBatches((getReply, { payload }) => {
        if (payload.length > 100) {
            throw refusal;
        }
        return getReply();
    });
    await bench.connect(device);

    await expectCompleteList(bench.client, device);

    expect(getFallbacks()).toEqual([Fallback.SMALLER_BATCHES]);
});

test('shrinks its batches when the network drops long datagrams', async () => {
    bench.network.addFilter(({ bytes }) => bytes.length <= 501);
    await bench.connect(device);

    await expectCompleteList(bench.client, device);

    expect(getFallbacks()).toEqual([Fallback.SMALLER_BATCHES]);
});

test('keeps its batch size when one long value caused the abort', async () => {
    device.setOptions({ maxApduLength: 480, segmentation: 'none' });
    device.addPoint({ ref: 'analog-input:99', name: 'N'.repeat(420), value: 1 });
    await bench.connect(device);

    await expectCompleteList(bench.client, device);

    expect(getFallbacks()).toEqual([]);
});

test.each([
    [
        'aborts',
        () => {
            throw createAbortReply('other');
        },
    ],
    [
        'denies',
        () => {
            throw createErrorReply('services', 'service-request-denied');
        },
    ],
    ['truncates', (getReply) => getReply().slice(0, -3)],
    ['answers nothing to', () => new Uint8Array(0)],
])('reads every point of a device that %s each batch', async (_, handleRequest) => {
    interceptBatches(handleRequest);
    await bench.connect(device);

    await expectCompleteList(bench.client, device);
});

test('finishes a scan in which one request times out', async () => {
    device.setOptions({ maxApduLength: 480 });
    await bench.connect(device);
    let lostInvokeId;
    let batchCount = 0;
    bench.network.addFilter((datagram) => {
        const { serviceChoice, invokeId } = getApdu(datagram);
        if (serviceChoice === READ_PROPERTY_MULTIPLE && ++batchCount === 2) {
            lostInvokeId = invokeId;
        }
        return invokeId !== lostInvokeId;
    });

    await expectCompleteList(bench.client, device);
});

test('reads an array by index when the device never answers for the whole of it', async () => {
    bench.network.addFilter(({ bytes }) => !Buffer.from(bytes).includes('194c3e', 0, 'hex'));
    await bench.connect(device);

    await expectCompleteList(bench.client, device);

    expect(getFallbacks()).toEqual([Fallback.ARRAYS_BY_INDEX]);
});

test('refuses a device with too many objects without reading them by index', async () => {
    device.setProperty(device.ref, PropertyId.OBJECT_LIST, {
        getElements: () => new Array(1_000_000),
        encodeElement: defineRawValue('c400000001').encode,
    });
    device.setOptions({ segmentation: 'none' });
    await bench.connect(device);

    await expect(runUntilSettled(bench.client.listPoints())).rejects.toMatchObject({
        code: ErrorCode.LIMIT_EXCEEDED,
        details: { subject: 'objects', limit: 20_000 },
    });
    // The identity, the length, and the entries that are read beside the length.
    expect(device.requests).toHaveLength(3);
});

test.each([3, 39, 40, 200])(
    'lists %i points of a device without segmentation',
    async (pointCount) => {
        device = createGeneratedDevice({
            pointCount,
            options: { maxApduLength: 480, segmentation: 'none' },
        });
        await bench.connect(device);

        await expectCompleteList(bench.client, device);
    },
);

test('lists every point when the device refuses a read past the end of Object_List', async () => {
    device = createGeneratedDevice({
        pointCount: 5,
        options: { segmentation: 'none', failsBatchOnError: true },
    });
    await bench.connect(device);

    await expectCompleteList(bench.client, device);

    expect(getFallbacks()).toEqual([]);
});
