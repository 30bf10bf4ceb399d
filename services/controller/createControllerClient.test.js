import { ConfirmedService } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { createGeneratedDevice } from '../../dev/simulator/createGeneratedDevice.js';
import { createTestBench, isFromPhone, runUntilSettled } from '../../e2e/protocol/testBench.js';
import { createControllerClient } from './createControllerClient.js';

const HOST = '10.0.0.20';
const REF = 'analog-value:5';

let bench;
let client;
let device;

const countSent = () => bench.datagrams.filter(isFromPhone).length;
const expectRejection = (promise, code) =>
    expect(runUntilSettled(promise)).rejects.toMatchObject({ code });

beforeEach(() => {
    bench = createTestBench();
    client = bench.client;
    device = createGeneratedDevice({ pointCount: 100 });
});

test('refuses a read before reach', () =>
    expectRejection(client.readPoints([REF]), ErrorCode.NOT_CONNECTED));

test('times out on a silent address after 8 s, and frees its socket', async () => {
    const startedAt = Date.now();

    await expectRejection(client.reach(HOST, 47808), ErrorCode.UNREACHABLE);

    expect(Date.now() - startedAt).toBe(8000);
    expect(bench.network.countSockets(PHONE_HOST)).toBe(0);
});

test.each([
    ['', 47808, null],
    [HOST, 70_000, null],
    [HOST, 47808, { networkNumber: 2001, macAddress: new Uint8Array(0) }],
    [HOST, 47808, { networkNumber: 0xffff, macAddress: Uint8Array.of(1) }],
])('refuses the address %p, %p, %j', (host, port, routedAddress) =>
    expectRejection(client.reach(host, port, { routedAddress }), ErrorCode.INVALID_ARGUMENT),
);

test('reports that no port could be bound', async () => {
    client = createControllerClient({
        openSocket: () => Promise.reject(new Error('EACCES')),
        getRandomBytes: (length) => new Uint8Array(length),
    });

    await expectRejection(client.reach(HOST, 47808), ErrorCode.SOCKET_UNAVAILABLE);
});

test('opens a new socket after the first one fails', async () => {
    const openSocket = jest.fn(bench.network.createSocketOpener('10.0.0.99'));
    await bench.connect(device);
    client = createControllerClient({ openSocket, getRandomBytes: () => Uint8Array.of(0) });
    await runUntilSettled(client.reach(HOST, 47808));

    openSocket.mock.calls[0][0].onError(new Error('ENOTCONN'));

    expect(await runUntilSettled(client.readIdentity())).toMatchObject({ deviceInstance: 1000 });
});

test('closes a socket that finishes opening after closeConnection', async () => {
    const reaching = client.reach(HOST, 47808);

    client.closeConnection();

    await expectRejection(reaching, ErrorCode.CANCELLED);
    expect(bench.network.countSockets(PHONE_HOST)).toBe(0);
    expect(countSent()).toBe(0);
});

test('leaves no timer or socket when it is closed in the middle of its work', async () => {
    await bench.connect(device, { bbmd: { host: '10.0.0.77', port: 47808 } });
    device.setOptions({ isOffline: true });
    client.subscribe([REF], jest.fn());
    const calls = Promise.allSettled([client.listPoints(), client.discover(3000)]);
    await jest.advanceTimersByTimeAsync(100);

    client.closeConnection();

    expect(await calls).toMatchObject(Array(2).fill({ reason: { code: ErrorCode.CANCELLED } }));
    expect(jest.getTimerCount()).toBe(0);
    expect(bench.network.countSockets(PHONE_HOST)).toBe(0);
});

test('stops a scan when its signal aborts', async () => {
    device.setOptions({ maxApduLength: 206 });
    await bench.connect(device);
    const abortController = new AbortController();
    const onProgress = jest.fn(() => abortController.abort());

    const scan = client.listPoints({ onProgress, signal: abortController.signal });

    await expectRejection(scan, ErrorCode.CANCELLED);
    expect(onProgress).toHaveBeenCalledTimes(1);
});

describe('with a subscription', () => {
    let onPoints;
    let unsubscribe;

    beforeEach(async () => {
        await bench.connect(device);
        onPoints = jest.fn();
        unsubscribe = client.subscribe([REF], onPoints);
        await jest.advanceTimersByTimeAsync(100);
    });

    test('reports a change as a whole Point', async () => {
        device.getPoint(REF).writeSlot(8, 60);

        await jest.advanceTimersByTimeAsync(2000);

        expect(onPoints).toHaveBeenLastCalledWith([
            expect.objectContaining({ ref: REF, value: 60, units: 'degrees-fahrenheit' }),
        ]);
    });

    test('cancels it when its last subscriber leaves', async () => {
        const unsubscribeOther = client.subscribe([REF], jest.fn());
        unsubscribe();
        await jest.advanceTimersByTimeAsync(100);
        expect(device.countSubscriptions()).toBe(1);

        unsubscribeOther();
        await jest.advanceTimersByTimeAsync(100);

        expect(device.countSubscriptions()).toBe(0);
    });

    test('sends nothing while suspended', async () => {
        const sentCount = countSent();

        client.suspendConnection();
        await expectRejection(client.writePoint(REF, 60, 8), ErrorCode.CANCELLED);
        await jest.advanceTimersByTimeAsync(200_000);

        expect(countSent()).toBe(sentCount);
    });

    test('renews it on resuming', async () => {
        client.suspendConnection();

        await client.resumeConnection();
        await jest.advanceTimersByTimeAsync(100);

        expect(device.countRequests(ConfirmedService.SUBSCRIBE_COV)).toBe(2);
    });
});
