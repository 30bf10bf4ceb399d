import { createNetwork } from './createNetwork.js';

const PORT = 47808;

function bindRecorder(network, host) {
    const received = [];
    const socket = network.bindSocket({
        host,
        port: PORT,
        onDatagram: ([byte]) => received.push(byte),
    });
    return { ...socket, received };
}

async function sendSequence(conditions) {
    const network = createNetwork(conditions);
    const sender = bindRecorder(network, '10.0.0.1');
    const receiver = bindRecorder(network, '10.0.0.2');
    for (let byte = 0; byte < 100; byte++) {
        sender.sendDatagram([byte], { host: '10.0.0.2', port: PORT });
    }
    await jest.runAllTimersAsync();
    return receiver.received;
}

beforeEach(() => jest.useFakeTimers());

test('keeps a broadcast in the subnet of its sender', async () => {
    const network = createNetwork();
    const sockets = ['10.0.0.1', '10.0.0.2', '10.0.9.1'].map((host) => bindRecorder(network, host));

    await sockets[0].sendDatagram([7], { host: '255.255.255.255', port: PORT });

    expect(sockets.map((socket) => socket.received)).toEqual([[7], [7], []]);
});

test('loses, duplicates and reorders datagrams', async () => {
    const received = await sendSequence({ lossRate: 0.2, duplicationRate: 0.2, jitterMs: 50 });

    expect(new Set(received).size).toBeLessThan(100);
    expect(received.length).toBeGreaterThan(new Set(received).size);
    expect(received).not.toEqual([...received].sort((left, right) => left - right));
});

test('repeats its faults for the same seed', async () => {
    const conditions = { seed: 5, lossRate: 0.2, jitterMs: 50 };

    expect(await sendSequence(conditions)).toEqual(await sendSequence(conditions));
});
