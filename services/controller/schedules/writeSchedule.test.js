import { PropertyId } from '../../../constants/bacnetProperties.js';
import { PduType } from '../../../constants/bacnetProtocol.js';
import { formatHex, parseHex } from '../../../dev/hex.js';
import { createErrorReply } from '../../../dev/simulator/refusals.js';
import {
    buildEntries,
    buildException,
    buildHourlyValues,
    buildWeek,
    buildYearlyExceptions,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { setUpScheduleTests } from '../../../dev/simulator/schedules/setUpScheduleTests.js';
import { runUntilSettled, getApdu } from '../../../e2e/protocol/testBench.js';
import { decodeDay, decodeException } from '../../bacnet/codec/schedule.js';
import { TagReader } from '../../bacnet/codec/TagReader.js';

const { EXCEPTION_SCHEDULE, WEEKLY_SCHEDULE } = PropertyId;
const SMALL_APDU = { maxApduLength: 206, segmentation: 'none' };
const SETPOINT = { targetRefs: ['analog-value:1'], defaultValue: 60 };
const NEW_EXCEPTION = buildException('2027-03-01', { '00:00': 62 });

const connectToSchedule = setUpScheduleTests();

function setMonday(schedule, valuesByTime) {
    const monday = { day: 0, entries: buildEntries(valuesByTime) };
    return { ...schedule, weekly: schedule.weekly.with(0, monday) };
}

function appendException(schedule, exception = NEW_EXCEPTION) {
    return { ...schedule, exceptions: [...schedule.exceptions, exception] };
}

function listWrittenHex(device) {
    return device.writes.map(({ valueBytes }) => formatHex(valueBytes));
}

function listWrittenIndexes(device) {
    return device.writes.map(({ arrayIndex }) => arrayIndex);
}

/** Runs `handleWrite` as the controller receives its write number `writeNumber`, from 1. */
function interceptWrite(device, writeNumber, handleWrite) {
    device.addWriteGuard(() => device.writes.length === writeNumber && handleWrite());
}

function refuseWrite() {
    throw createErrorReply('resources', 'no-space-to-write-property');
}

describe('a successful save', () => {
    test('writes only the changed property, whole', async () => {
        const { client, device, original } = await connectToSchedule(SETPOINT);
        await client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect(device.writes).toMatchObject([
            { propertyId: WEEKLY_SCHEDULE, arrayIndex: undefined },
        ]);
    });

    test('accepts the float32 read-back of 72.3', async () => {
        const { client, original } = await connectToSchedule(SETPOINT);
        const result = await client.writeSchedule(setMonday(original, { '08:00': 72.3 }), original);
        expect(result.writeStatus).toBe('applied');
    });

    test.each([
        ['boolean', '11'],
        ['enumerated', '9101'],
        ['unsigned', '2101'],
        ['real', '443f800000'],
    ])('keeps the datatype %s', async (datatype, valueHex) => {
        const { client, device, original } = await connectToSchedule({ datatype, defaultValue: 0 });
        await client.writeSchedule(setMonday(original, { '08:00': 1 }), original);
        expect(listWrittenHex(device)).toEqual([`0eb408000000${valueHex}0f${'0e0f'.repeat(6)}`]);
    });

    test('keeps a NULL entry and a wildcard time on another day', async () => {
        const tuesdayHex = '0eb40c00000000b40d00ffff44429000000f';
        const entries = decodeDay(new TagReader(parseHex(tuesdayHex)));
        const weekly = buildWeek().with(1, { day: 1, entries });
        const { client, device, original } = await connectToSchedule({ weekly });
        await client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect(listWrittenHex(device)[0]).toContain(tuesdayHex);
    });

    test.each([
        ['every 25 December', '0e0cff0c19ff0f2eb40000000091002f3910'],
        ['the fourth Thursday of November', '0e2b0b04040f2eb40000000091002f3910'],
        ['a calendar reference', '1c018000012eb40000000091002f3910'],
    ])('keeps the bytes of %s', async (_, hex) => {
        const exceptions = [decodeException(new TagReader(parseHex(hex)))];
        const { client, device, original } = await connectToSchedule({
            exceptions,
            datatype: 'enumerated',
        });
        await client.writeSchedule(
            appendException(original, buildException('2027-03-01', { '00:00': 1 })),
            original,
        );
        expect(listWrittenHex(device)).toEqual([`${hex}0e0c7f0301010f2eb40000000091012f3908`]);
    });

    test('keeps all of a schedule that exceeds both limits', async () => {
        const weekly = buildWeek({}, buildHourlyValues(24, 70));
        const exceptions = buildYearlyExceptions(25);
        const { client, held, original } = await connectToSchedule({ weekly, exceptions });
        const edited = setMonday(
            { ...original, exceptions: original.exceptions.slice(1) },
            { '08:00': 72 },
        );
        await client.writeSchedule(edited, original);
        expect(held).toMatchObject({
            weekly: edited.weekly.with(1, weekly[1]),
            exceptions: exceptions.slice(1),
        });
    });

    test('is applied when only the acknowledgement is lost', async () => {
        const { client, device, network, original } = await connectToSchedule(SETPOINT);
        network.addFilter((datagram) => getApdu(datagram).pduType !== PduType.SIMPLE_ACK);
        const save = client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect((await runUntilSettled(save)).writeStatus).toBe('applied');
        expect(device.writes).toHaveLength(1);
    });
});

describe('a save that does not start', () => {
    test.each([
        ['times out of order', { '08:00': 72, '07:00': 70 }],
        ['a value beyond the range of the point', { '08:00': 90 }],
    ])('has %s', async (_, monday) => {
        const { client, device, original } = await connectToSchedule(SETPOINT);
        const result = await client.writeSchedule(setMonday(original, monday), original);
        expect(result).toMatchObject({
            writeStatus: 'notSent',
            error: { code: 'scheduleInvalid' },
        });
        expect(device.writes).toEqual([]);
    });

    test.each([
        ['a day', { weekly: buildWeek({}, { '05:00': 70 }) }],
        ['the exceptions', { exceptions: [NEW_EXCEPTION] }],
        ['the effective period', { effectivePeriod: { start: '2028-01-01', end: null } }],
    ])('follows another change to %s', async (_, change) => {
        const { client, device, held, original } = await connectToSchedule(SETPOINT);
        Object.assign(held, change);
        const result = await client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect(result).toMatchObject({
            writeStatus: 'notSent',
            error: { code: 'scheduleChanged' },
        });
        expect(device.writes).toEqual([]);
    });

    test('has one day that exceeds the APDU', async () => {
        const weekly = buildWeek(buildHourlyValues(24, 70));
        const { client, device, original } = await connectToSchedule(
            { weekly },
            { ...SMALL_APDU, segmentation: 'supported' },
        );
        const edited = appendException(setMonday(original, buildHourlyValues(24, 71)));
        expect((await client.writeSchedule(edited, original)).error.code).toBe('limitExceeded');
        expect(device.writes).toEqual([]);
    });
});

describe('a schedule larger than one APDU', () => {
    test('writes only the changed day', async () => {
        const weekly = buildWeek(...Array(7).fill(buildHourlyValues(6, 70)));
        const { client, device, original } = await connectToSchedule({ weekly }, SMALL_APDU);
        await client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect(listWrittenIndexes(device)).toEqual([1]);
    });

    test('grows the exceptions before it writes the new one', async () => {
        const exceptions = buildYearlyExceptions(12);
        const { client, device, original } = await connectToSchedule({ exceptions }, SMALL_APDU);
        const { writeStatus } = await client.writeSchedule(appendException(original), original);
        expect([writeStatus, listWrittenIndexes(device)]).toEqual(['applied', [0, 13]]);
    });

    test('shrinks the exceptions after it moves the later ones down', async () => {
        const exceptions = buildYearlyExceptions(12);
        const { client, device, original } = await connectToSchedule({ exceptions }, SMALL_APDU);
        const edited = { ...original, exceptions: original.exceptions.toSpliced(9, 1) };
        const { writeStatus } = await client.writeSchedule(edited, original);
        expect([writeStatus, listWrittenIndexes(device)]).toEqual(['applied', [0, 10, 11, 0]]);
    });
});

describe('a failed save', () => {
    test.each([
        [
            '8 exceptions at most',
            { exceptions: buildYearlyExceptions(8), maxExceptionCount: 8 },
            'value-out-of-range',
        ],
        [
            'no resizing by index',
            { exceptions: buildYearlyExceptions(12), isResizableByIndex: false },
            'write-access-denied',
        ],
    ])(
        'is refused, with nothing changed, by a controller with %s',
        async (_, definition, reason) => {
            const { client, original } = await connectToSchedule(definition, SMALL_APDU);
            const edited = appendException(setMonday(original, { '08:00': 72 }));
            expect(await client.writeSchedule(edited, original)).toMatchObject({
                writeStatus: 'refused',
                error: { details: { reason } },
                schedule: { weekly: buildWeek(), exceptions: definition.exceptions },
            });
        },
    );

    test('is refused by a controller that holds fewer entries a day', async () => {
        const { client, original } = await connectToSchedule({ ...SETPOINT, maxEntryCount: 4 });
        const result = await client.writeSchedule(
            setMonday(original, buildHourlyValues(5, 70)),
            original,
        );
        expect(result.writeStatus).toBe('refused');
    });

    test('is a mismatch when the controller acknowledges and ignores it', async () => {
        const { client, original } = await connectToSchedule(SETPOINT, { writeHandling: 'ignore' });
        const save = client.writeSchedule(setMonday(original, { '08:00': 72 }), original);
        expect((await runUntilSettled(save)).writeStatus).toBe('mismatch');
    });

    test('is unknown, and stops, when the controller goes silent', async () => {
        const { client, device, network, original } = await connectToSchedule(SETPOINT);
        interceptWrite(device, 1, () => network.setConditions({ lossRate: 1 }));
        const save = client.writeSchedule(
            appendException(setMonday(original, { '08:00': 72 })),
            original,
        );
        expect(await runUntilSettled(save)).toMatchObject({
            writeStatus: 'unknown',
            schedule: null,
        });
        expect(device.writes).toMatchObject([{ propertyId: EXCEPTION_SCHEDULE }]);
    });

    test('sends no further write after its signal aborts', async () => {
        const { client, device, original } = await connectToSchedule(SETPOINT);
        const abortController = new AbortController();
        interceptWrite(device, 1, () => abortController.abort());
        const edited = appendException(setMonday(original, { '08:00': 72 }));
        await client.writeSchedule(edited, original, { signal: abortController.signal });
        expect(device.writes).toHaveLength(1);
    });
});

describe.each([3, 4, 5])('after write %i of a save is refused', (writeNumber) => {
    async function saveInPart() {
        const connection = await connectToSchedule(
            { exceptions: buildYearlyExceptions(12) },
            SMALL_APDU,
        );
        const { client, device, original } = connection;
        const edited = setMonday(
            { ...original, exceptions: original.exceptions.toSpliced(9, 1) },
            { '08:00': 72 },
        );
        interceptWrite(device, writeNumber, refuseWrite);
        return { ...connection, edited, result: await client.writeSchedule(edited, original) };
    }

    test('the result has what the controller holds', async () => {
        const { held, result } = await saveInPart();
        const listDates = ({ exceptions }) => exceptions.map(({ start }) => start);
        expect(result.writeStatus).toBe('mismatch');
        expect(listDates(result.schedule)).toEqual(listDates(held));
    });

    test('a retry completes it', async () => {
        const { client, edited, original, result } = await saveInPart();
        const retry = await client.writeSchedule(edited, original, { expected: result.schedule });
        expect(retry.writeStatus).toBe('applied');
    });

    test('a restore undoes it', async () => {
        const { client, held, original, result } = await saveInPart();
        await client.writeSchedule(original, original, { expected: result.schedule });
        expect(held).toMatchObject({ weekly: buildWeek(), exceptions: buildYearlyExceptions(12) });
    });
});
