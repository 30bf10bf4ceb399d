import { BACNET_PORT, BvlcFunction } from '../../constants/bacnetProtocol.js';
import { attachDevice } from '../../dev/simulator/attachDevice.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createTestBench, runUntilSettled } from './testBench.js';

const DISCOVERY_MS = 3000;
const BBMD = { host: '10.0.9.1', port: BACNET_PORT };

let bench;

function addDevice(host, instance, options) {
    const device = createDevice({ instance, name: `Device ${instance}`, options });
    attachDevice(bench.network, device, { host });
    return device;
}

async function discoverDevices(options) {
    const devices = await runUntilSettled(bench.client.discover(DISCOVERY_MS, options));
    return devices.sort((left, right) => left.deviceInstance - right.deviceInstance);
}

function countRegistrations() {
    return bench.datagrams.filter(({ bytes }) => bytes[1] === BvlcFunction.REGISTER_FOREIGN_DEVICE)
        .length;
}

beforeEach(() => {
    bench = createTestBench();
});

test.each([
    {},
    { broadcastsIAm: true },
    { iAmCount: 3 },
    { repliesToStandardPort: true },
    { hasReadPropertyMultiple: false },
])('lists a device with %j once, with its name', async (options) => {
    addDevice('10.0.0.20', 20, options);

    expect(await discoverDevices()).toMatchObject([
        {
            deviceInstance: 20,
            name: 'Device 20',
            host: '10.0.0.20',
            port: BACNET_PORT,
            routedAddress: null,
            hasDuplicateInstance: false,
        },
    ]);
});

test('lists the devices behind a router with their routed addresses', async () => {
    bench.attachRouter(
        [12, 13].map((instance) => createDevice({ instance, options: { broadcastsIAm: true } })),
        '10.0.0.50',
    );

    const devices = await discoverDevices();

    expect(
        devices.map(({ deviceInstance, host, routedAddress }) => [
            deviceInstance,
            host,
            routedAddress?.networkNumber,
            routedAddress?.macAddress[0],
        ]),
    ).toEqual([
        [1, '10.0.0.50', undefined, undefined],
        [12, '10.0.0.50', 2001, 12],
        [13, '10.0.0.50', 2001, 13],
    ]);
});

test('flags devices that share an instance', async () => {
    addDevice('10.0.0.20', 20);
    addDevice('10.0.0.21', 20);
    addDevice('10.0.0.22', 22);

    const devices = await discoverDevices();

    expect(devices.map((device) => device.hasDuplicateInstance)).toEqual([true, true, false]);
});

test('finds a device in another subnet by its address alone', async () => {
    addDevice('10.0.0.20', 20);
    addDevice('10.0.9.30', 30);

    const devices = await discoverDevices({ address: { host: '10.0.9.30', port: BACNET_PORT } });

    expect(devices).toMatchObject([{ deviceInstance: 30 }]);
});

test('receives a broadcast I-Am while the client is connected', async () => {
    await bench.connect(createDevice({ instance: 20 }));
    addDevice('10.0.0.21', 21, { broadcastsIAm: true });

    expect(await discoverDevices()).toMatchObject([{ deviceInstance: 20 }, { deviceInstance: 21 }]);
});

test('finds a device although the first Who-Is is lost', async () => {
    addDevice('10.0.0.20', 20);
    bench.dropDatagrams(() => true);

    expect(await discoverDevices()).toHaveLength(1);
});

describe('through a BBMD', () => {
    test('lists each device once, at its original address', async () => {
        addDevice(BBMD.host, 1, { isBbmd: true, broadcastsIAm: true });
        addDevice('10.0.9.30', 30, { broadcastsIAm: true, iAmCount: 2 });

        expect(await discoverDevices({ bbmd: BBMD })).toMatchObject([
            { deviceInstance: 1, host: BBMD.host, hasDuplicateInstance: false },
            {
                deviceInstance: 30,
                host: '10.0.9.30',
                name: 'Device 30',
                hasDuplicateInstance: false,
            },
        ]);
    });

    test('reports a refused registration', async () => {
        addDevice(BBMD.host, 1, { isBbmd: false });

        await expect(discoverDevices({ bbmd: BBMD })).rejects.toMatchObject({
            code: 'bbmdRefused',
        });
    });

    test('reports a BBMD that does not answer', async () => {
        await expect(discoverDevices({ bbmd: BBMD })).rejects.toMatchObject({
            code: 'bbmdUnreachable',
        });
    });

    test('reaches a device that refuses the wildcard and broadcasts its I-Am', async () => {
        addDevice(BBMD.host, 1, { isBbmd: true });
        addDevice('10.0.9.30', 30, { broadcastsIAm: true, acceptsWildcardInstance: false });

        const { identity } = await runUntilSettled(
            bench.client.reach('10.0.9.30', BACNET_PORT, { bbmd: BBMD }),
        );

        expect(identity.deviceInstance).toBe(30);
    });

    test('renews the registration within its time-to-live', async () => {
        addDevice(BBMD.host, 1, { isBbmd: true });
        await runUntilSettled(bench.client.reach(BBMD.host, BACNET_PORT, { bbmd: BBMD }));
        const timeToLiveSec = Buffer.from(bench.datagrams[0].bytes).readUInt16BE(4);

        await jest.advanceTimersByTimeAsync(3 * timeToLiveSec * 1000);

        expect(countRegistrations()).toBeGreaterThanOrEqual(4);
    });
});
