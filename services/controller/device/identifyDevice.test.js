import { Fallback } from '../../../constants/bacnetFallbacks.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createDevice } from '../../../dev/simulator/createDevice.js';
import { addFile } from '../../../dev/simulator/objects/addFile.js';
import { createErrorReply } from '../../../dev/simulator/refusals.js';
import { createTestBench } from '../../../e2e/protocol/testBench.js';
import { LOGIN_OBJECT_NAME, LOGIN_OBJECT_REF } from '../login/loginObject.js';
import { VIEW_FILE_NAME, VIEW_FILE_REF } from '../views/viewFile.js';

const IDENTITY = { deviceInstance: 1000, vendorId: 555, name: 'Test device' };

let bench;
let device;

const isBatch = (apdu) => apdu.serviceChoice === ConfirmedService.READ_PROPERTY_MULTIPLE;

beforeEach(() => {
    bench = createTestBench();
    device = createDevice();
});

test('learns everything about a standard controller in one request', async () => {
    expect(await bench.connect(device)).toEqual({
        identity: IDENTITY,
        isLoginRequired: false,
        hasViewFile: false,
    });
    expect(device.requests).toHaveLength(1);
});

test.each([true, false])(
    'names the device that answers in place of the expected one (wildcard accepted: %s)',
    async (acceptsWildcardInstance) => {
        device.setOptions({ acceptsWildcardInstance });

        await expect(bench.connect(device, { deviceInstance: 7 })).rejects.toMatchObject({
            code: ErrorCode.IDENTITY_MISMATCH,
            details: { expected: { deviceInstance: 7 }, actual: IDENTITY },
        });
    },
);

test.each([
    [LOGIN_OBJECT_NAME, true],
    ['Another vendor', false],
])('takes an object named "%s" to mean that login is required: %s', async (name, expected) => {
    device.addObject(LOGIN_OBJECT_REF, { name, properties: {} });
    device.setOptions({ failsBatchOnError: true });

    expect((await bench.connect(device)).isLoginRequired).toBe(expected);
});

test('does not take "busy" to mean that no login is required', async () => {
    device.addObject(LOGIN_OBJECT_REF, { name: LOGIN_OBJECT_NAME, properties: {} });
    device.setProperty(LOGIN_OBJECT_REF, PropertyId.OBJECT_NAME, {
        encode() {
            throw createErrorReply('device', 'device-busy');
        },
    });

    await expect(bench.connect(device)).rejects.toMatchObject({
        details: { reason: 'device-busy' },
    });
});

test.each([
    [10, true],
    [0, false],
])('counts a file of %i bytes as a view file: %s', async (length, expected) => {
    const getBytes = () => new Uint8Array(length);
    addFile(device, { ref: VIEW_FILE_REF, name: VIEW_FILE_NAME, getBytes });

    expect((await bench.connect(device)).hasViewFile).toBe(expected);
});

test.each(['connect', 'connectThroughRouter'])(
    'uses single reads when the device ignores ReadPropertyMultiple (%s)',
    async (methodName) => {
        bench.dropDatagrams(isBatch, Infinity);

        expect((await bench[methodName](device)).identity).toEqual(IDENTITY);
        expect(bench.client.getNetworkStatus().fallbacks).toEqual([Fallback.SINGLE_READS]);
    },
);

test('connects to a device that ignores the wildcard instance', async () => {
    bench.network.addFilter(({ bytes }) => !Buffer.from(bytes).includes('023fffff', 0, 'hex'));

    expect((await bench.connect(device)).identity).toEqual(IDENTITY);
    expect(bench.client.getNetworkStatus().fallbacks).toEqual([]);
});

test('connects to a device that takes 5 s to answer', async () => {
    bench.network.setConditions({ latencyMs: 2500 });

    expect((await bench.connect(device)).identity).toEqual(IDENTITY);
});
