import { millisecondsInMinute } from 'date-fns/constants';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { connectToDevice } from '../connectToDevice.js';
import { createDevice } from '../createDevice.js';
import { createSample } from './createTrendLog.js';
import { installTrendLogs } from './installTrendLogs.js';

export const LOG_REF = 'trend-log:1';
export const POINT_REF = 'analog-input:1';

/** One sample a minute up to `endWallClockMs`, with the values 0, 1, 2 and so on. */
export function createCountingHistory(recordCount, endWallClockMs) {
    return Array.from({ length: recordCount }, (_, index) =>
        createSample(
            POINT_REF,
            endWallClockMs - (recordCount - 1 - index) * millisecondsInMinute,
            index,
        ),
    );
}

/**
 * Connects the production client to a device whose one log, LOG_REF, holds `recordCount` records
 * of createCountingHistory. `definition` and `rangeOptions` are those of installTrendLogs.
 */
export async function connectToTrendLog({
    recordCount = 0,
    definition,
    rangeOptions,
    deviceOptions,
} = {}) {
    const device = createDevice({ options: deviceOptions });
    device.addPoint({ ref: POINT_REF, name: 'Zone temp', value: 72, units: 'degrees-fahrenheit' });
    const logDefinition = {
        ref: LOG_REF,
        name: 'Zone temp log',
        pointRef: POINT_REF,
        intervalMs: millisecondsInMinute,
        createHistory: (wallClockMs) => createCountingHistory(recordCount, wallClockMs),
        ...definition,
    };
    const buffer = installTrendLogs(device, [logDefinition], rangeOptions).get(LOG_REF).getBuffer();
    return {
        ...(await connectToDevice(device)),
        device,
        buffer,
        countRangeRequests: () => device.countRequests(ConfirmedService.READ_RANGE),
    };
}
