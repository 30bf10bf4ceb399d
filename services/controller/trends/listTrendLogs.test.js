import { PropertyId } from '../../../constants/bacnetProperties.js';
import {
    connectToTrendLog,
    LOG_REF,
    POINT_REF,
} from '../../../dev/simulator/trends/connectToTrendLog.js';

async function listOnlyLog(settings) {
    const { client, stop } = await connectToTrendLog(settings);
    const [log] = await client.listTrendLogs().finally(stop);
    return log;
}

test('describes a log and the point that it records', async () => {
    expect(await listOnlyLog()).toEqual({
        ref: LOG_REF,
        name: 'Zone temp log',
        pointRef: POINT_REF,
        point: { name: 'Zone temp', type: 'analog', units: 'degrees-fahrenheit', states: null },
        intervalMs: 60_000,
        isChangeOfValue: false,
        isEnabled: true,
    });
});

test("a log of another controller's point does not take the units of a local one", async () => {
    const log = await listOnlyLog({ definition: { sourceDeviceRef: 'device:77' } });

    expect(log).toMatchObject({ pointRef: null, point: { name: null, units: null } });
});

test('a log of a deleted point is still listed', async () => {
    const log = await listOnlyLog({ definition: { pointRef: 'binary-input:9', isEnabled: false } });

    expect(log).toMatchObject({ point: { name: null, type: 'binary' }, isEnabled: false });
});

test('without Logging_Type, an interval of 0 marks a change-of-value log', async () => {
    const log = await listOnlyLog({
        definition: { intervalMs: 0 },
        deviceOptions: { absentPropertyIds: [PropertyId.LOGGING_TYPE] },
    });

    expect(log).toMatchObject({ isChangeOfValue: true, intervalMs: null });
});

test('a log with no optional property is a plain series of numbers', async () => {
    const absentPropertyIds = [
        PropertyId.LOG_DEVICE_OBJECT_PROPERTY,
        PropertyId.LOG_INTERVAL,
        PropertyId.LOGGING_TYPE,
    ];

    expect(await listOnlyLog({ deviceOptions: { absentPropertyIds } })).toMatchObject({
        pointRef: null,
        point: { type: 'analog' },
        intervalMs: null,
        isChangeOfValue: false,
    });
});
