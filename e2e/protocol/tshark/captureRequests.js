import { millisecondsInMinute } from 'date-fns/constants';
import { EventState } from '../../../constants/bacnetEvents.js';
import { BACNET_PORT } from '../../../constants/bacnetProtocol.js';
import { installAlarms } from '../../../dev/simulator/alarms/installAlarms.js';
import { attachDevice } from '../../../dev/simulator/attachDevice.js';
import { DEVICE_HOST } from '../../../dev/simulator/connectToDevice.js';
import { createDevice } from '../../../dev/simulator/createDevice.js';
import { PHONE_HOST, createSimulatedClient } from '../../../dev/simulator/createSimulatedClient.js';
import { createNetwork } from '../../../dev/simulator/network/createNetwork.js';
import { addSchedule } from '../../../dev/simulator/schedules/addSchedule.js';
import { buildWeek } from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { createCountingHistory } from '../../../dev/simulator/trends/connectToTrendLog.js';
import { installTrendLogs } from '../../../dev/simulator/trends/installTrendLogs.js';
import { setViewFile } from '../../../dev/site/setViewFile.js';
import { ahuPanelView } from '../../../dev/site/views/ahuPanelView.js';

const RECORD_COUNT = 600;

/** Has one object of each kind. It is not the sample site, whose data may change freely. */
function createCheckedDevice({ options, scheduleDefinition, rangeOptions }) {
    const device = createDevice({ instance: 1234, options: { isBbmd: true, ...options } });
    device.addPoint({ ref: 'analog-input:1', name: 'Zone temp', value: 80 });
    device.addPoint({ ref: 'analog-value:3', name: 'Setpoint', value: 75 });
    device.addPoint({ ref: 'binary-output:300', name: 'Fan', value: 1 });
    device.addPoint({ ref: 'multi-state-value:70000', name: 'Mode', value: 1 });
    setViewFile(device, ahuPanelView, 'present');
    addSchedule(device, {
        ref: 'schedule:1',
        name: 'Comfort',
        targetRefs: ['analog-value:3'],
        defaultValue: 78,
        weekly: buildWeek(),
        exceptions: [],
        ...scheduleDefinition,
    });
    installTrendLogs(
        device,
        [
            {
                ref: 'trend-log:1',
                name: 'Log',
                pointRef: 'analog-input:1',
                intervalMs: millisecondsInMinute,
                createHistory: (wallClockMs) => createCountingHistory(RECORD_COUNT, wallClockMs),
            },
        ],
        rangeOptions,
    );
    installAlarms(device, [
        {
            ref: 'analog-input:1',
            highLimit: 76,
            history: [{ eventState: EventState.HIGH_LIMIT, ageMinutes: 4 }],
        },
    ]);
    return device;
}

/** Runs one of REQUEST_CASES, and returns the UDP payloads that the client sent. */
export async function captureRequests({ reachOptions, run, ...deviceSettings }) {
    const network = createNetwork();
    const device = createCheckedDevice(deviceSettings);
    const station = { macAddress: [12], device: createDevice({ instance: 12 }) };
    const detachDevice = attachDevice(network, device, {
        host: DEVICE_HOST,
        routedNetwork: { networkNumber: 2001, stations: [station] },
    });
    const payloads = [];
    network.addFilter(({ source, bytes }) => {
        if (source.host === PHONE_HOST) {
            payloads.push(bytes);
        }
    });

    const client = createSimulatedClient(network);
    try {
        await client.reach(DEVICE_HOST, BACNET_PORT, reachOptions);
        await run?.(client, device, network);
    } finally {
        client.closeConnection();
        detachDevice();
    }
    return payloads;
}
