import fc from 'fast-check';

import { formatHex, parseHex } from '../../../dev/hex.js';
import { assertDecodesAnyBytes } from '../../../e2e/protocol/assertDecodesAnyBytes.js';
import { decodeDay, decodeException, encodeDay, encodeException } from './schedule.js';
import { decodeCalendarEntry } from './schedulePeriod.js';
import { TagReader } from './TagReader.js';
import { TagWriter } from './TagWriter.js';

// Property values recorded from bacnet-stack 1.9 and BACpypes3 0.3.
const WORKDAY = '0eb4080000004442900000b411000000000f';
const STACK_WEEK = `${WORKDAY.repeat(5)}0e0f0eb40600000044428c00000f`;
const STACK_EXCEPTIONS =
    '0e0c7f0304ff0f2eb40600000044427000002f39050e1ea47f080107a47f080e061f0f2eb4090000004442940000b40f000000002f3906';
const BACPYPES_EXCEPTIONS =
    '0e0c7f0704070f2eb40000000044427000002f39010e1ea47f080107a47f080e061f0f2eb4090000004442940000b40f000000002f39050e2b0b04040f2eb40000000044427400002f39081c018000012eb40000000044426800002f3910';
const BACPYPES_DATE_LIST = '0c7f0c1906';

function decodeAll(hex, decodeElement) {
    return new TagReader(parseHex(hex)).readList(decodeElement);
}

function encodeAll(elements, encodeElement, datatype = 'real') {
    const writer = new TagWriter();
    elements.forEach((element) => encodeElement(writer, element, datatype));
    return formatHex(writer.toBytes());
}

function removeSources(model) {
    return JSON.parse(
        JSON.stringify(model, (key, value) => (key === 'source' ? undefined : value)),
    );
}

describe('recorded frames', () => {
    test('decodes a week', () => {
        const workday = [
            { time: '08:00', value: 72 },
            { time: '17:00', value: null },
        ];
        expect(removeSources(decodeAll(STACK_WEEK, decodeDay))).toEqual([
            ...Array(5).fill(workday),
            [],
            [{ time: '06:00', value: 70 }],
        ]);
    });

    test('decodes a date, a range, a week-and-day and a calendar reference', () => {
        const thanksgiving = { type: 'weekAndDay', month: 11, week: 4, dayOfWeek: 4 };
        expect(decodeAll(BACPYPES_EXCEPTIONS, decodeException)).toMatchObject([
            { start: '2027-07-04', end: '2027-07-04', entries: [{ value: 60 }], priority: 1 },
            { start: '2027-08-01', end: '2027-08-14', entries: [{ value: 74 }, { value: null }] },
            { recurrence: thanksgiving, entries: [{ time: '00:00', value: 61 }], priority: 8 },
            { calendarRef: 'calendar:1', entries: [{ value: 58 }], priority: 16 },
        ]);
    });

    test('decodes a date with an unspecified weekday as that date', () => {
        expect(decodeAll(STACK_EXCEPTIONS, decodeException)[0].start).toBe('2027-03-04');
    });

    test('decodes a date list', () => {
        expect(decodeAll(BACPYPES_DATE_LIST, decodeCalendarEntry)).toEqual([
            { start: '2027-12-25', end: '2027-12-25' },
        ]);
    });

    test.each([
        ['a week', STACK_WEEK, decodeDay, encodeDay],
        ['exceptions', BACPYPES_EXCEPTIONS, decodeException, encodeException],
    ])('encodes %s from the model alone', (_, hex, decode, encode) => {
        expect(encodeAll(removeSources(decodeAll(hex, decode)), encode)).toBe(hex);
    });
});

test.each([
    ['boolean', '11'],
    ['enumerated', '9101'],
    ['unsigned', '2101'],
    ['signed', '3101'],
    ['real', '443f800000'],
    ['double', '55083ff0000000000000'],
])('encodes a new value as %s', (datatype, valueHex) => {
    const hex = encodeAll([[{ time: '08:30', value: 1 }]], encodeDay, datatype);
    expect(hex).toBe(`0eb4081e0000${valueHex}0f`);
});

test('keeps the seconds of an entry whose value is edited', () => {
    const [[entry]] = decodeAll('0eb408001e3291010f', decodeDay);
    const hex = encodeAll([[{ ...entry, value: 0 }]], encodeDay, 'enumerated');
    expect(hex).toBe('0eb408001e3291000f');
});

test('encodes the new dates of an edited exception', () => {
    const [exception] = decodeAll(STACK_EXCEPTIONS, decodeException);
    const edited = { ...exception, start: '2027-03-05', end: '2027-03-05' };
    expect(encodeAll([edited], encodeException)).toBe('0e0c7f0305050f2eb40600000044427000002f3905');
});

test('decodes a date with a contradictory weekday as a pattern', () => {
    expect(decodeAll('0c7f070401', decodeCalendarEntry)[0].recurrence.dayOfWeek).toBe(1);
});

test('rejects a day without its closing tag', () => {
    expect(() => decodeAll('0eb4080000009101', decodeDay)).toThrow(/closing tag/);
});

test.each([
    ['a week', STACK_WEEK, decodeDay],
    ['exceptions', BACPYPES_EXCEPTIONS, decodeException],
    ['a date list', BACPYPES_DATE_LIST, decodeCalendarEntry],
])('any corruption of %s gives a value or MALFORMED_MESSAGE', (_, hex, decodeElement) => {
    assertDecodesAnyBytes((reader) => reader.readList(decodeElement), hex);
});

describe('any valid encoding', () => {
    const joinAll = (...parts) =>
        fc
            .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
            .map((texts) => texts.join(''));
    const joinMany = (part, maxLength) => fc.array(part, { maxLength }).map((all) => all.join(''));
    const createOctets = (length) =>
        fc.uint8Array({ minLength: length, maxLength: length }).map(formatHex);
    const createField = (min, max) =>
        fc.oneof(fc.integer({ min, max }), fc.constant(0xff)).map((octet) => formatHex([octet]));

    const value = fc.oneof(
        fc.constantFrom('00', '10', '11', '447fc00001', '4480000000', '7403004869', '750304005a'),
        ...['21', '31', '91'].map((tag) => joinAll(tag, createOctets(1))),
        ...['22', '92'].map((tag) => joinAll(tag, createOctets(2))),
        joinAll('44', createOctets(4)),
        joinAll('5508', createOctets(8)),
    );
    const entry = joinAll(
        'b4',
        createField(0, 23),
        createField(0, 59),
        createField(0, 59),
        createField(0, 99),
        value,
    );
    const week = fc.array(joinAll('0e', joinMany(entry, 9), '0f'), { minLength: 7, maxLength: 7 });
    const date = joinAll(
        createField(0, 254),
        createField(1, 14),
        createField(1, 34),
        createField(1, 7),
    );
    const period = fc.oneof(
        joinAll('0e0c', date, '0f'),
        joinAll('0e1ea4', date, 'a4', date, '1f0f'),
        joinAll('0e2b', createField(1, 14), createField(1, 9), createField(1, 7), '0f'),
        joinAll('1c0180', createOctets(2)),
    );
    const priority = fc.constantFrom('3901', '3908', '3910', '3a0008');
    const exceptions = joinMany(joinAll(period, '2e', joinMany(entry, 8), '2f', priority), 25);

    test('of a week encodes back to the same bytes', () => {
        const property = fc.property(week, (days) => {
            expect(encodeAll(decodeAll(days.join(''), decodeDay), encodeDay)).toBe(days.join(''));
        });
        fc.assert(property, { seed: 1 });
    });

    test('of exceptions encodes back to the same bytes', () => {
        const property = fc.property(exceptions, (hex) => {
            expect(encodeAll(decodeAll(hex, decodeException), encodeException)).toBe(hex);
        });
        fc.assert(property, { seed: 2 });
    });

    test('of a week changes in no other byte when an entry is added to one day', () => {
        const property = fc.property(week, fc.nat(6), (days, editedDay) => {
            const decoded = decodeAll(days.join(''), decodeDay);
            decoded[editedDay].push({ time: '23:00', value: 72 });
            const expected = days.with(
                editedDay,
                days[editedDay].replace(/0f$/, 'b41700000044429000000f'),
            );
            expect(encodeAll(decoded, encodeDay)).toBe(expected.join(''));
        });
        fc.assert(property, { seed: 3 });
    });
});
