import { EventState } from '../../constants/bacnetEvents.js';
import { PropertyId } from '../../constants/bacnetProperties.js';
import { ConfirmedService, PduType } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { addZoneAlarms } from '../../dev/simulator/alarms/addZoneAlarms.js';
import { installAlarms } from '../../dev/simulator/alarms/installAlarms.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createErrorReply } from '../../dev/simulator/refusals.js';
import { createTestBench, defineRawValue, getApdu, runUntilSettled } from './testBench.js';

const REF = 'analog-input:1';
const { GET_EVENT_INFORMATION } = ConfirmedService;

let bench;
let device;

beforeEach(() => {
    bench = createTestBench();
    device = createDevice();
    device.addPoint({ ref: REF, name: 'Zone temp', value: 72, units: 'degrees-fahrenheit' });
    installAlarms(device, []);
});

function addActiveAlarm(definition) {
    const history = [{ eventState: EventState.HIGH_LIMIT, ageMinutes: 5 }];
    device.alarms.addAlarm({ ref: REF, history, ...definition });
}

const listAgain = () => runUntilSettled(bench.client.listAlarms());

async function connectAndList() {
    await bench.connect(device);
    return listAgain();
}

async function listAfterReading(value) {
    device.getPoint(REF).setValue(value);
    await jest.advanceTimersByTimeAsync(2000);
    return listAgain();
}

describe('an alarm', () => {
    test('has its source, message, priority and time', async () => {
        const occurredWallClockMs = device.getWallClockMs() - 5 * 60_000;
        addActiveAlarm({ message: 'Zone above 76 °F', priority: 40 });

        expect(await connectAndList()).toMatchObject([
            {
                sourceRef: REF,
                pointRef: REF,
                sourceName: 'Zone temp',
                message: 'Zone above 76 °F',
                priority: 40,
                state: 'activeUnacked',
                occurredWallClockMs: occurredWallClockMs - (occurredWallClockMs % 10),
                canAcknowledge: true,
            },
        ]);
    });

    test('without a message text is described by its name and state', async () => {
        addActiveAlarm();

        expect(await connectAndList()).toMatchObject([{ message: 'Zone temp: above high limit' }]);
    });

    test('without a message text prefers the description to the name', async () => {
        device.addPoint({ ref: 'analog-input:2', name: 'ZN-T', description: 'Lobby', value: 60 });
        const history = [{ eventState: EventState.LOW_LIMIT, ageMinutes: 1 }];
        device.alarms.addAlarm({ ref: 'analog-input:2', history });

        expect(await connectAndList()).toMatchObject([{ message: 'Lobby: below low limit' }]);
    });

    test('gets its name on the next refresh when the device was busy', async () => {
        addActiveAlarm();
        const nameProperty = device.getObject(REF).properties.get(PropertyId.OBJECT_NAME);
        jest.spyOn(nameProperty, 'encode').mockImplementationOnce(() => {
            throw createErrorReply('device', 'device-busy');
        });

        expect(await connectAndList()).toMatchObject([{ sourceName: REF }]);
        expect(await listAgain()).toMatchObject([{ sourceName: 'Zone temp' }]);
    });

    test('is raised by a limit, and returns only beyond the deadband', async () => {
        device.alarms.addAlarm({ ref: REF, highLimit: 76, deadband: 1 });

        expect(await connectAndList()).toEqual([]);
        expect(await listAfterReading(77)).toMatchObject([{ state: 'activeUnacked' }]);
        expect(await listAfterReading(75.5)).toMatchObject([{ state: 'activeUnacked' }]);
        expect(await listAfterReading(74)).toMatchObject([{ state: 'returnedUnacked' }]);
    });

    test('keeps the message and time of its cause after it returns', async () => {
        addActiveAlarm({ message: 'Zone above 76 °F' });
        const [{ message, occurredWallClockMs }] = await connectAndList();

        device.alarms.setEventState(REF, EventState.NORMAL);

        expect(await listAgain()).toMatchObject([{ message, occurredWallClockMs }]);
    });

    test('reports a fault as a fault', async () => {
        device.alarms.addAlarm({ ref: REF, highLimit: 76 });
        await bench.connect(device);
        device.getPoint(REF).statusFlags.isFault = true;

        expect(await listAfterReading(72)).toMatchObject([
            { isFault: true, message: 'Zone temp: fault' },
        ]);
    });

    test('has no time when its timestamps are all FF', async () => {
        device.alarms.setOptions({ timestampKind: 'unused' });
        addActiveAlarm();

        expect(await connectAndList()).toMatchObject([
            { occurredWallClockMs: null, occurredTimeOfDayMs: null },
        ]);
    });

    test.each([
        ['this device', '0c 00 00 00 01 19 55', REF],
        ['another device', '0c 00 00 00 01 19 55 3c 02 00 00 07', null],
    ])('of an Event Enrollment that monitors %s', async (_, referenceHex, pointRef) => {
        const properties = { [PropertyId.OBJECT_PROPERTY_REFERENCE]: defineRawValue(referenceHex) };
        device.addObject('event-enrollment:1', { name: 'Zone monitor', properties });
        addActiveAlarm({ ref: 'event-enrollment:1' });

        expect(await connectAndList()).toMatchObject([{ pointRef }]);
    });
});

describe('the list', () => {
    test('is sorted newest first', async () => {
        addActiveAlarm({ history: [{ eventState: EventState.HIGH_LIMIT, ageMinutes: 10 }] });
        const [newerRef, olderRef] = addZoneAlarms(device, 2);

        const alarms = await connectAndList();

        expect(alarms.map((alarm) => alarm.sourceRef)).toEqual([newerRef, REF, olderRef]);
    });

    test.each([1476, 206])('has all of 500 alarms at an APDU of %i', async (maxApduLength) => {
        device.setOptions({ maxApduLength, segmentation: 'none' });
        addZoneAlarms(device, 500);

        const alarms = await connectAndList();

        expect(alarms.map((alarm) => alarm.message)).toEqual(
            Array.from({ length: 500 }, (_, index) => `Zone ${index + 1} too warm`),
        );
    });

    test('refreshes in one request while its 20 alarms do not change', async () => {
        addZoneAlarms(device, 20);
        await connectAndList();
        const requestCount = device.requests.length;

        await listAgain();

        expect(device.requests).toHaveLength(requestCount + 1);
    });

    test('is complete when the last alarm of a page clears during the read', async () => {
        device.setOptions({ maxApduLength: 206, segmentation: 'none' });
        device.alarms.setOptions({ losesPagePosition: true });
        const refs = addZoneAlarms(device, 6);
        await bench.connect(device);
        const removeFilter = bench.network.addFilter((datagram) => {
            const { pduType, serviceChoice } = getApdu(datagram);
            if (pduType === PduType.COMPLEX_ACK && serviceChoice === GET_EVENT_INFORMATION) {
                device.alarms.clearAlarm(refs[2]);
                removeFilter();
            }
        });

        const alarms = await listAgain();

        expect(alarms.map((alarm) => alarm.sourceRef)).toEqual(refs.toSpliced(2, 1));
    });

    test.each([1476, 480])(
        'is complete when a full page of %i bytes overflows',
        async (maxApduLength) => {
            device.setOptions({ maxApduLength, segmentation: 'none' });
            device.alarms.setOptions({ overflowsFullPage: true });
            addZoneAlarms(device, 60);

            expect(await connectAndList()).toHaveLength(60);
        },
    );

    test('fails when the device promises more events and sends none', async () => {
        device.addService(GET_EVENT_INFORMATION, () => Uint8Array.of(0x0e, 0x0f, 0x19, 0x01));

        await expect(connectAndList()).rejects.toMatchObject({ code: ErrorCode.MALFORMED_MESSAGE });
    });

    test('refuses more than 2,000 alarms', async () => {
        addZoneAlarms(device, 2001);

        await expect(connectAndList()).rejects.toMatchObject({
            code: ErrorCode.LIMIT_EXCEEDED,
            details: { limit: 2000 },
        });
    });
});

describe('without GetEventInformation', () => {
    beforeEach(() => {
        device.alarms.setOptions({ hasEventInformation: false });
        addActiveAlarm();
    });

    test('GetAlarmSummary gives rows with no time that cannot be acknowledged', async () => {
        expect(await connectAndList()).toMatchObject([
            { sourceRef: REF, occurredWallClockMs: null, priority: null, canAcknowledge: false },
        ]);
    });

    test('the rejected service is not tried again', async () => {
        await connectAndList();
        await listAgain();

        expect(device.countRequests(GET_EVENT_INFORMATION)).toBe(1);
    });

    test('and without GetAlarmSummary, alarms are not supported', async () => {
        device.alarms.setOptions({ hasAlarmSummary: false });

        await expect(connectAndList()).rejects.toMatchObject({ code: ErrorCode.NOT_SUPPORTED });
    });
});
