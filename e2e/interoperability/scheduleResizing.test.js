import { ConfirmedService, PduType } from '../../constants/bacnetProtocol.js';
import { formatHex } from '../../dev/hex.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { addSchedule } from '../../dev/simulator/schedules/addSchedule.js';
import { buildYearlyExceptions } from '../../dev/simulator/schedules/scheduleBuilders.js';
import { createTestBench, getApdu, isFromPhone, runUntilSettled } from '../protocol/testBench.js';

const REF = 'schedule:1';
/** Three segments at an APDU of 206 bytes. */
const EXCEPTIONS = buildYearlyExceptions(19);
const WITH_ONE_MORE = buildYearlyExceptions(20);
const WITHOUT_FIRST = EXCEPTIONS.slice(1);
const APDU_OFFSET = 6;

let bench;
let held;
let device;
let original;

/** Like BACpypes3, the device refuses a write to element 0 and accepts the array only whole. */
async function connectToSchedule(segmentation, definition = { isResizableByIndex: false }) {
    bench = createTestBench();
    device = createDevice({ options: { maxApduLength: 206, segmentation } });
    held = addSchedule(device, {
        ref: REF,
        name: 'Schedule',
        defaultValue: 60,
        exceptions: EXCEPTIONS,
        ...definition,
    });
    await bench.connect(device);
    original = await runUntilSettled(bench.client.readSchedule(REF));
}

function saveExceptions(exceptions, options) {
    return runUntilSettled(
        bench.client.writeSchedule({ ...original, exceptions }, original, options),
    );
}

function isRequestSegment(apdu) {
    return apdu?.pduType === PduType.CONFIRMED_REQUEST && apdu.segment !== null;
}

const listSentSegments = () =>
    bench.datagrams.filter(isFromPhone).filter((datagram) => isRequestSegment(getApdu(datagram)));

describe('a device that receives segments', () => {
    beforeEach(() => connectToSchedule('both'));

    test.each([
        ['adds', WITH_ONE_MORE],
        ['deletes', WITHOUT_FIRST],
    ])('%s an exception', async (_, exceptions) => {
        const { writeStatus } = await saveExceptions(exceptions);
        expect([writeStatus, held.exceptions]).toMatchObject(['applied', exceptions]);
    });

    test('gets the segment headers that BACpypes3 accepted', async () => {
        await saveExceptions(WITH_ONE_MORE);
        const apdus = listSentSegments().map(({ bytes }) => formatHex(bytes.slice(APDU_OFFSET)));
        expect(apdus).toEqual([
            expect.stringMatching(/^0e65..00010f0c0440000119263e/),
            expect.stringMatching(/^0e65..01010f/),
            expect.stringMatching(/^0a65..02010f.*3f$/),
        ]);
    });

    test.each([
        ['a segment', isRequestSegment],
        ["a segment's acknowledgement", ({ isFromServer }) => isFromServer],
    ])('is written when %s is lost', async (_, isMatch) => {
        bench.dropDatagrams(isMatch);
        expect((await saveExceptions(WITH_ONE_MORE)).writeStatus).toBe('applied');
    });

    test('never gets the last segment twice', async () => {
        bench.dropDatagrams((apdu) => isRequestSegment(apdu) && !apdu.segment.hasMore);
        const { writeStatus } = await saveExceptions(WITH_ONE_MORE);
        expect([writeStatus, listSentSegments().length]).toEqual(['unknown', 3]);
    });

    test('gets no further segment after Cancel', async () => {
        const abortController = new AbortController();
        bench.network.addFilter((datagram) => {
            if (isRequestSegment(getApdu(datagram))) {
                abortController.abort();
            }
        });
        await saveExceptions(WITH_ONE_MORE, { signal: abortController.signal });
        await jest.advanceTimersByTimeAsync(10_000);
        expect(listSentSegments()).toHaveLength(1);
    });
});

describe('a device that receives no segments', () => {
    beforeEach(() => connectToSchedule('none'));

    test('refuses a deletion before any exception has moved', async () => {
        const { writeStatus } = await saveExceptions(WITHOUT_FIRST);
        expect([writeStatus, held.exceptions]).toMatchObject(['refused', EXCEPTIONS]);
    });

    test('is asked to resize to its current length, and nothing else', async () => {
        await saveExceptions(WITHOUT_FIRST);
        const writes = device.requests.filter(
            ({ serviceChoice }) => serviceChoice === ConfirmedService.WRITE_PROPERTY,
        );
        expect(writes.map(({ payload }) => formatHex(payload))).toEqual([
            '0c04400001192629003e21133f',
        ]);
    });
});

test('a full device that advertises segments and aborts them keeps its own reason', async () => {
    await connectToSchedule('advertised', { maxExceptionCount: EXCEPTIONS.length });
    expect(await saveExceptions(WITH_ONE_MORE)).toMatchObject({
        writeStatus: 'refused',
        error: { details: { reason: 'value-out-of-range' } },
    });
});
