import { BACNET_PORT } from '../constants/bacnetProtocol.js';
import { createFakeController } from './fakeController.js';
import { TEST_LOGINS } from './site/testLogins.js';

let fakeController;

beforeEach(() => {
    jest.useFakeTimers();
    fakeController = createFakeController();
});

afterEach(() => fakeController.stop());

test('isRefusingWrites refuses a command, but not the login before it', async () => {
    fakeController.setSwitches({ isRefusingWrites: true });
    const client = fakeController.createClient();
    await client.reach('10.0.0.31', BACNET_PORT);

    const { role } = await client.authenticate(
        TEST_LOGINS.operator.username,
        TEST_LOGINS.operator.password,
    );
    const { writeStatus } = await client.writePoint('analog-value:1', 45, 8);

    expect([role, writeStatus]).toEqual(['operator', 'refused']);
});

test('refuses a misspelled switch', () => {
    expect(() => fakeController.setSwitches({ isOfline: true })).toThrow(
        '"isOfline" is not one of',
    );
});
