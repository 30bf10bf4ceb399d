import { BACNET_PORT, UnconfirmedService } from '../../constants/bacnetProtocol.js';
import { formatHex } from '../../dev/hex.js';
import { attachDevice } from '../../dev/simulator/attachDevice.js';
import { DEVICE_HOST } from '../../dev/simulator/connectToDevice.js';
import { createGeneratedDevice } from '../../dev/simulator/createGeneratedDevice.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import {
    createTestBench,
    expectCompleteList,
    getApdu,
    isFromPhone,
    runUntilSettled,
} from './testBench.js';

let bench;

function createSmallDevice(options, instance = 77) {
    return createGeneratedDevice({ pointCount: 10, instance, options });
}

async function readFirstValue() {
    const [point] = await runUntilSettled(bench.client.readPoints(['analog-input:1']));
    return point.value;
}

beforeEach(() => {
    bench = createTestBench();
});

test.each([false, true])(
    'sends a unicast Who-Is when the wildcard instance is refused (broadcast I-Am: %s)',
    async (broadcastsIAm) => {
        const { identity } = await bench.connect(
            createSmallDevice({ acceptsWildcardInstance: false, broadcastsIAm }),
        );

        const whoIs = bench.datagrams.find(
            (datagram) => getApdu(datagram).serviceChoice === UnconfirmedService.WHO_IS,
        );
        expect(whoIs.destination.host).toBe(DEVICE_HOST);
        expect(identity.deviceInstance).toBe(77);
    },
);

describe('a device behind a router', () => {
    test('is addressed by its network and MAC', async () => {
        await bench.connectThroughRouter(createSmallDevice());

        const [request, reply] = bench.datagrams.map(({ bytes }) => formatHex(bytes.subarray(4)));
        expect(request).toMatch(/^012407d1010cff/);
        expect(reply).toMatch(/^010807d1010c/);
    });

    test('is identified by its own instance, without the wildcard too', async () => {
        const options = { acceptsWildcardInstance: false, broadcastsIAm: true };

        const { identity } = await bench.connectThroughRouter(
            createSmallDevice(options, 12),
            createSmallDevice(options, 13),
        );

        expect(identity.deviceInstance).toBe(12);
    });

    test('is found by its instance alone', async () => {
        bench.attachRouter([createSmallDevice({}, 12), createSmallDevice({}, 13)]);

        await runUntilSettled(bench.client.reach(DEVICE_HOST, BACNET_PORT, { deviceInstance: 13 }));

        expect(bench.client.getNetworkStatus().routedAddress.macAddress).toEqual(Uint8Array.of(13));
    });

    test('gets one request at a time', async () => {
        const device = createGeneratedDevice({
            pointCount: 60,
            options: { maxApduLength: 480, segmentation: 'none', processingMs: 150 },
        });
        await bench.connectThroughRouter(device);

        await expectCompleteList(bench.client, device);

        expect(bench.getMaxInFlightCount()).toBe(1);
    });

    test('is not confused with a neighbour that answers with the same invoke ID', async () => {
        const neighbour = createSmallDevice({}, 13);
        neighbour.getPoint('analog-input:1').setValue(999);
        await bench.connectThroughRouter(createSmallDevice({ processingMs: 50 }, 12), neighbour);
        bench.network.addFilter((datagram) => {
            if (isFromPhone(datagram)) {
                const MAC_OFFSET = 9;
                bench.network.injectDatagram({
                    ...datagram,
                    bytes: datagram.bytes.with(MAC_OFFSET, 13),
                });
            }
        });

        expect(await readFirstValue()).toBe(1.5);
        expect(neighbour.requests).not.toHaveLength(0);
    });

    test('is unreachable when its MAC is unused, although the router answers', async () => {
        await expect(bench.connectThroughRouter()).rejects.toMatchObject({ code: 'unreachable' });
    });
});

test('receives replies that always go to port 47808', async () => {
    await bench.connect(createSmallDevice({ repliesToStandardPort: true }));

    expect(await readFirstValue()).toBe(1.5);
});

test('uses another local port when 47808 is taken', async () => {
    bench.network.bindSocket({ host: PHONE_HOST, port: BACNET_PORT, onDatagram: jest.fn() });
    await bench.connect(createSmallDevice());

    expect(await readFirstValue()).toBe(1.5);
});

test('accepts replies from another UDP port', async () => {
    await bench.connect(createSmallDevice({ repliesFromAnotherPort: true }));

    expect(await readFirstValue()).toBe(1.5);
});

test('ignores a reply from another host', async () => {
    const otherDevice = createSmallDevice();
    otherDevice.getPoint('analog-input:1').setValue(999);
    attachDevice(bench.network, otherDevice, { host: '10.0.0.99' });
    await bench.connect(createSmallDevice());
    bench.network.addFilter((datagram) => {
        if (isFromPhone(datagram)) {
            bench.network.injectDatagram({
                ...datagram,
                destination: { host: '10.0.0.99', port: BACNET_PORT },
            });
        }
    });

    expect(await readFirstValue()).toBe(1.5);
    expect(otherDevice.requests).not.toHaveLength(0);
});

test('keeps the address that a hostname had at the identity check', async () => {
    attachDevice(bench.network, createSmallDevice(), { host: DEVICE_HOST });
    bench.network.addHostname('ahu.local', DEVICE_HOST);
    await runUntilSettled(bench.client.reach('ahu.local', BACNET_PORT));

    bench.network.addHostname('ahu.local', '10.0.0.99');

    expect(await readFirstValue()).toBe(1.5);
});
