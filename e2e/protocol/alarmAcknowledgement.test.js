import { EventState } from '../../constants/bacnetEvents.js';
import { PropertyId } from '../../constants/bacnetProperties.js';
import { ConfirmedService, PduType } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { addZoneAlarms } from '../../dev/simulator/alarms/addZoneAlarms.js';
import { installAlarms } from '../../dev/simulator/alarms/installAlarms.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { createTestBench, getApdu, runUntilSettled } from './testBench.js';

const { HIGH_LIMIT, LOW_LIMIT, NORMAL } = EventState;

let bench;
let device;
let ref;

beforeEach(() => {
    bench = createTestBench();
    device = createDevice();
    installAlarms(device, []);
    [ref] = addZoneAlarms(device, 1);
});

const listAlarms = () => runUntilSettled(bench.client.listAlarms());
const acknowledge = (id, note, options) => runUntilSettled(bench.client.ack(id, note, options));

async function connectAndGetId() {
    await bench.connect(device);
    return (await listAlarms())[0].id;
}

function isAcknowledgementPdu(pduType) {
    return (apdu) =>
        apdu.pduType === pduType && apdu.serviceChoice === ConfirmedService.ACKNOWLEDGE_ALARM;
}
const isRequest = isAcknowledgementPdu(PduType.CONFIRMED_REQUEST);
const isReply = isAcknowledgementPdu(PduType.SIMPLE_ACK);

/** Calls `action` once, while the first AcknowledgeAlarm is on its way to the device. */
function interceptRequest(action) {
    const removeFilter = bench.network.addFilter((datagram) => {
        if (isRequest(getApdu(datagram))) {
            removeFilter();
            action();
        }
    });
}

function raiseAgain(eventState = HIGH_LIMIT) {
    device.alarms.setEventState(ref, NORMAL);
    device.alarms.setEventState(ref, eventState);
}

test.each(['dateTime', 'time', 'sequenceNumber', 'unused'])(
    'echoes a timestamp of the kind %s',
    async (timestampKind) => {
        device.alarms.setOptions({ timestampKind });
        const id = await connectAndGetId();

        expect(await acknowledge(id)).toEqual({ writeStatus: 'applied', state: 'activeAcked' });
        expect(await listAlarms()).toMatchObject([{ id, state: 'activeAcked' }]);
    },
);

test('acknowledges a device that does not give its event properties', async () => {
    device.setOptions({ absentPropertyIds: [PropertyId.ACKED_TRANSITIONS] });

    expect(await acknowledge(await connectAndGetId())).toMatchObject({ state: 'activeAcked' });
});

describe('the note', () => {
    test('is the acknowledgment source', async () => {
        await acknowledge(await connectAndGetId(), ' Checked damper ');

        expect(device.alarms.acknowledgements).toMatchObject([{ source: 'Checked damper' }]);
    });

    test('is cut to fit the APDU, and kept whole in the list', async () => {
        device.setOptions({ maxApduLength: 206, segmentation: 'none' });
        const note = '🔧'.repeat(100);

        await acknowledge(await connectAndGetId(), note);

        expect(device.alarms.acknowledgements).toMatchObject([{ source: '🔧'.repeat(40) }]);
        expect(await listAlarms()).toMatchObject([{ ackNote: note }]);
    });

    test('is refused above 100 characters', async () => {
        const result = acknowledge(await connectAndGetId(), 'x'.repeat(101));

        await expect(result).rejects.toMatchObject({ code: ErrorCode.INVALID_ARGUMENT });
        expect(device.alarms.acknowledgements).toEqual([]);
    });
});

describe('a returned alarm', () => {
    test.each([false, true])(
        'clears when requiresExactEventState is %s',
        async (requiresExactEventState) => {
            device.alarms.setOptions({ requiresExactEventState });
            device.alarms.setEventState(ref, LOW_LIMIT);
            device.alarms.setEventState(ref, NORMAL);

            await acknowledge(await connectAndGetId());

            expect(await listAlarms()).toEqual([]);
        },
    );

    test('keeps a return that came after the list unacknowledged', async () => {
        const id = await connectAndGetId();
        device.alarms.setEventState(ref, NORMAL);

        expect(await acknowledge(id)).toEqual({ writeStatus: 'applied', state: 'returnedUnacked' });
        expect(device.alarms.acknowledgements).toHaveLength(1);
    });
});

describe('a repeated acknowledgement', () => {
    test('succeeds without a second request', async () => {
        const id = await connectAndGetId();
        await acknowledge(id);

        expect(await acknowledge(id)).toMatchObject({ writeStatus: 'applied' });
        expect(device.alarms.acknowledgements).toHaveLength(1);
    });

    test('succeeds when the device refuses it because another operator was first', async () => {
        device.alarms.setOptions({ refusesRepeatedAcknowledgement: true });
        const id = await connectAndGetId();
        interceptRequest(() => device.alarms.acknowledgeLocally(ref));

        expect(await acknowledge(id)).toEqual({ writeStatus: 'applied', state: 'activeAcked' });
    });
});

describe('a recurrence', () => {
    const changedResult = { writeStatus: 'refused', error: { code: ErrorCode.ALARM_CHANGED } };

    test('gets no request, even on a device that accepts any timestamp', async () => {
        device.alarms.setOptions({ acceptsAnyTimestamp: true });
        const id = await connectAndGetId();
        raiseAgain();

        expect(await acknowledge(id)).toMatchObject(changedResult);
        expect(device.alarms.acknowledgements).toEqual([]);
    });

    test('is recognised by its state on a device without timestamps', async () => {
        device.alarms.setOptions({ timestampKind: 'unused' });
        const id = await connectAndGetId();
        raiseAgain(LOW_LIMIT);

        expect(await acknowledge(id)).toMatchObject(changedResult);
    });

    test('stays unacknowledged when it overtakes the request', async () => {
        const id = await connectAndGetId();
        interceptRequest(raiseAgain);

        expect(await acknowledge(id)).toMatchObject(changedResult);
        expect(await listAlarms()).toMatchObject([{ state: 'activeUnacked' }]);
    });
});

describe('a failure', () => {
    test('has the reason of a device that refuses', async () => {
        device.setOptions({ writeHandling: 'deny' });

        expect(await acknowledge(await connectAndGetId())).toMatchObject({
            writeStatus: 'refused',
            error: { details: { reason: 'service-request-denied' } },
        });
    });

    test('is a mismatch when the device accepts the request and changes nothing', async () => {
        device.alarms.setOptions({ discardsAcknowledgements: true });

        expect(await acknowledge(await connectAndGetId())).toEqual({ writeStatus: 'mismatch' });
    });

    test('is unknown when the device stops answering', async () => {
        const id = await connectAndGetId();
        interceptRequest(() => device.setOptions({ isOffline: true }));

        expect(await acknowledge(id)).toMatchObject({ writeStatus: 'unknown' });
    });
});

describe('a lost datagram', () => {
    test.each([
        ['request', isRequest],
        ['reply', isReply],
    ])('that is the %s leads to exactly one acknowledgement', async (_, isMatch) => {
        const id = await connectAndGetId();
        bench.dropDatagrams(isMatch);

        expect(await acknowledge(id)).toMatchObject({ writeStatus: 'applied' });
        expect(device.alarms.acknowledgements).toHaveLength(1);
    });

    test('is sent again at most twice', async () => {
        const id = await connectAndGetId();
        bench.dropDatagrams(isRequest, Infinity);

        expect(await acknowledge(id)).toMatchObject({ writeStatus: 'unknown' });
        expect(bench.datagrams.map(getApdu).filter(isRequest)).toHaveLength(3);
    });

    test('is not sent again after the signal aborts', async () => {
        const id = await connectAndGetId();
        const abortController = new AbortController();
        bench.dropDatagrams(isRequest);
        setTimeout(() => abortController.abort(), 1000);

        await acknowledge(id, null, { signal: abortController.signal });
        await jest.advanceTimersByTimeAsync(30_000);

        expect(device.alarms.acknowledgements).toEqual([]);
    });
});
