import { connectToDevice } from '../connectToDevice.js';
import { createDevice } from '../createDevice.js';
import { addSchedule } from './addSchedule.js';

export const SCHEDULE_REF = 'schedule:1';
const MONDAY_MORNING = new Date(2027, 0, 11, 9);

/**
 * Registers Jest hooks for a fake clock at 09:00 on a Monday. Returns
 * `connectToSchedule(definition, deviceOptions)`, which resolves to `{ client, network, device,
 * held, original }`: `held` is the simulator's live state, and `original` is what the client read.
 */
export function setUpScheduleTests() {
    let connection;
    beforeEach(() => jest.useFakeTimers({ now: MONDAY_MORNING }));
    afterEach(() => {
        connection.stop();
        jest.useRealTimers();
    });

    return async function connectToSchedule(definition, options) {
        const device = createDevice({ options });
        device.addPoint({
            ref: 'analog-value:1',
            name: 'Setpoint',
            value: 75,
            units: 'degrees-fahrenheit',
            min: 55,
            max: 85,
        });
        device.addPoint({
            ref: 'multi-state-value:1',
            name: 'Mode',
            value: 1,
            states: ['Heat', 'Cool'],
        });
        const held = addSchedule(device, {
            ref: SCHEDULE_REF,
            name: 'Test schedule',
            ...definition,
        });
        connection = await connectToDevice(device);
        const original = await connection.client.readSchedule(SCHEDULE_REF);
        return { ...connection, device, held, original };
    };
}
