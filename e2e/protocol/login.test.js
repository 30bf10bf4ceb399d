import { PropertyId } from '../../constants/bacnetProperties.js';
import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { addZoneAlarms } from '../../dev/simulator/alarms/addZoneAlarms.js';
import { installAlarms } from '../../dev/simulator/alarms/installAlarms.js';
import { DEVICE_HOST } from '../../dev/simulator/connectToDevice.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createSimulatedClient, PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { installLogin } from '../../dev/simulator/login/installLogin.js';
import { TEST_LOGINS } from '../../dev/site/testLogins.js';
import { LOGIN_OBJECT_REF } from '../../services/controller/login/loginObject.js';
import { createTestBench, getApdu, isWriteRequest, runUntilSettled } from './testBench.js';

const { operator, viewer } = TEST_LOGINS;
const SETPOINT_REF = 'analog-value:1';
const LIFETIME_SEC = 120;

let bench;
let device;

beforeEach(() => {
    bench = createTestBench({ seed: 1 });
    device = createDevice();
    device.addPoint({ ref: SETPOINT_REF, name: 'Setpoint', value: 70 });
    installLogin(device, { accounts: [operator, viewer], lifetimeSec: LIFETIME_SEC });
});

function logIn({ username, password }, client = bench.client) {
    return runUntilSettled(client.authenticate(username, password));
}

async function connectAndLogIn(login) {
    await bench.connect(device);
    return logIn(login);
}

async function connectSecondPhone(host) {
    const client = createSimulatedClient(bench.network, host);
    await runUntilSettled(client.reach(DEVICE_HOST, BACNET_PORT));
    return client;
}

async function getWriteStatus(client = bench.client) {
    return (await runUntilSettled(client.writePoint(SETPOINT_REF, 72, 8))).writeStatus;
}

/** Changes the text that the device gives as the login object's Present_Value. */
function alterServerMessages(searchText, replacement) {
    const property = device.getObject(LOGIN_OBJECT_REF).properties.get(PropertyId.PRESENT_VALUE);
    const { encode } = property;
    property.encode = (writer, context) => {
        const writeCharacterString = (message) =>
            writer.writeCharacterString(message.replace(searchText, replacement));
        encode({ writeCharacterString }, context);
    };
}

describe('the controller', () => {
    test.each([operator, viewer])('grants $username its role and lifetime', async (login) => {
        expect(await connectAndLogIn(login)).toEqual({ role: login.role, lifetimeMs: 120_000 });
    });

    test('accepts a username as a phone keyboard types it', async () => {
        const login = { ...operator, username: 'Operator ' };

        expect(await connectAndLogIn(login)).toMatchObject({ role: 'operator' });
    });

    test.each([
        ['a wrong password', { ...operator, password: 'wrong' }],
        ['an unknown username', { ...operator, username: 'nobody' }],
    ])('rejects %s', async (_, login) => {
        await expect(connectAndLogIn(login)).rejects.toMatchObject({
            code: ErrorCode.LOGIN_REJECTED,
        });
        expect(await getWriteStatus()).toBe('refused');
    });

    test.each([
        ['applied', operator],
        ['refused', viewer],
    ])('has %s a write, a release and an acknowledgement of %j', async (writeStatus, login) => {
        installAlarms(device, []);
        addZoneAlarms(device, 1);
        await connectAndLogIn(login);
        const [alarm] = await runUntilSettled(bench.client.listAlarms());

        expect(await getWriteStatus()).toBe(writeStatus);
        device.getPoint(SETPOINT_REF).writeSlot(8, 72);
        expect(await runUntilSettled(bench.client.release(SETPOINT_REF, 8))).toMatchObject({
            writeStatus,
        });
        expect(await runUntilSettled(bench.client.ack(alarm.id))).toMatchObject({ writeStatus });
    });

    test('refuses a write after the lifetime, until the next login', async () => {
        await connectAndLogIn(operator);
        await jest.advanceTimersByTimeAsync(LIFETIME_SEC * 1000);

        expect(await getWriteStatus()).toBe('refused');
        await logIn(operator);
        expect(await getWriteStatus()).toBe('applied');
    });

    test('ends every login when it restarts', async () => {
        await connectAndLogIn(operator);
        device.restart();

        expect(await getWriteStatus()).toBe('refused');
    });

    test.each([
        ['two addresses', '10.0.0.58'],
        ['two ports of one address', PHONE_HOST],
    ])('keeps simultaneous logins from %s apart', async (_, secondHost) => {
        await bench.connect(device);
        const secondClient = await connectSecondPhone(secondHost);

        const grants = await runUntilSettled(
            Promise.all([
                bench.client.authenticate(operator.username, operator.password),
                secondClient.authenticate(viewer.username, viewer.password),
            ]),
        );

        expect(grants).toMatchObject([{ role: 'operator' }, { role: 'viewer' }]);
        expect(await getWriteStatus(secondClient)).toBe('refused');
        expect(await getWriteStatus()).toBe('applied');
    });
});

describe('the client', () => {
    test('gets no role from a server-first-message that was altered', async () => {
        alterServerMessages('o=viewer', 'o=operator');

        await expect(connectAndLogIn(viewer)).rejects.toMatchObject({
            code: ErrorCode.LOGIN_REJECTED,
        });
    });

    test('gets no role from a wrong server signature', async () => {
        alterServerMessages(/^v=.*/, 'v=AAAA');

        await expect(connectAndLogIn(operator)).rejects.toMatchObject({
            code: ErrorCode.LOGIN_PROTOCOL_FAILED,
        });
    });

    test('writes nothing to an object with another name', async () => {
        device.getObject(LOGIN_OBJECT_REF).name = 'Lobby sign';

        await expect(connectAndLogIn(operator)).rejects.toMatchObject({
            code: ErrorCode.LOGIN_PROTOCOL_FAILED,
        });
        expect(device.writes).toEqual([]);
    });

    test('never sends the password', async () => {
        await connectAndLogIn(operator);

        const traffic = Buffer.concat(bench.datagrams.map(({ bytes }) => bytes)).toString();
        expect(traffic).toContain(operator.username);
        expect(traffic).not.toContain(operator.password);
    });

    test('sends no proof after a cancellation during the key derivation', async () => {
        await bench.connect(device);
        const abortController = new AbortController();
        // The derivation starts by normalizing the password.
        const password = {
            normalize() {
                abortController.abort();
                return operator.password;
            },
        };

        const login = bench.client.authenticate(operator.username, password, {
            signal: abortController.signal,
        });

        await expect(runUntilSettled(login)).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
        expect(device.writes).toHaveLength(1);
    });

    test('logs in at an APDU of 128 without segmentation', async () => {
        device.setOptions({ maxApduLength: 128, segmentation: 'none' });

        expect(await connectAndLogIn(operator)).toMatchObject({ role: 'operator' });
    });

    test.each([2, 3, 4, 5, 6, 7, 8, 9])(
        'logs in well before the timeout when datagram %i is lost',
        async (lostIndex) => {
            await bench.connect(device);
            let datagramIndex = 0;
            bench.dropDatagrams(() => datagramIndex++ === lostIndex);
            const startedAt = Date.now();

            expect(await logIn(operator)).toMatchObject({ role: 'operator' });
            expect(Date.now() - startedAt).toBeLessThan(2000);
        },
    );

    test('starts again when the controller restarts during the exchange', async () => {
        await bench.connect(device);
        let writeCount = 0;
        bench.network.addFilter((datagram) => {
            if (isWriteRequest(getApdu(datagram)) && ++writeCount === 2) {
                device.restart();
            }
        });

        expect(await logIn(operator)).toMatchObject({ role: 'operator' });
    });
});
