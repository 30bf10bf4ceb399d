import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { openNodeSocket } from '../../dev/simulator/network/openNodeSocket.js';
import { createControllerClient } from '../../services/controller/createControllerClient.js';

const ZONE_SETPOINT = 'analog-value:1';

let simulator;
let client;

beforeAll(async () => {
    simulator = spawn(process.execPath, ['dev/simulator/serve.js', '--port', '0'], {
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [banner] = await once(simulator.stdout, 'data');
    const port = Number(/127\.0\.0\.1:(\d+)/.exec(banner)[1]);
    client = createControllerClient({ openSocket: openNodeSocket, getRandomBytes: randomBytes });
    await client.reach('127.0.0.1', port);
});

afterAll(() => {
    simulator.kill();
    client.closeConnection();
});

test('loads the view file over UDP', async () => {
    expect(await client.loadViewFile(jest.fn())).toMatchObject({ status: 'loaded' });
});

test('lists the points over UDP', async () => {
    expect(await client.listPoints()).toContainEqual(
        expect.objectContaining({ ref: ZONE_SETPOINT, name: 'Zone setpoint', value: 73 }),
    );
});

test('writes and releases over UDP', async () => {
    const written = await client.writePoint(ZONE_SETPOINT, 72, 8);
    const released = await client.release(ZONE_SETPOINT, 8);

    expect(written).toMatchObject({
        writeStatus: 'applied',
        point: { value: 72, activePriority: 8 },
    });
    expect(released).toMatchObject({
        writeStatus: 'applied',
        point: { value: 73, activePriority: 12 },
    });
});
