import fc from 'fast-check';

import { EventState } from '../../../constants/bacnetEvents.js';
import { formatHex, parseHex } from '../../../dev/hex.js';
import { assertDecodesAnyBytes } from '../../../e2e/protocol/assertDecodesAnyBytes.js';
import {
    decodeGetAlarmSummaryAck,
    decodeGetEventInformationAck,
    encodeAcknowledgeAlarm,
    encodeGetEventInformation,
} from './alarmServices.js';
import { readTimestamp } from './alarmTimestamp.js';
import { TagReader } from './TagReader.js';

// Service payloads recorded from bacnet-stack 1.9.
const UNACKED_REPLY =
    '0e0c0080000119032a05603e2ea47f010b01b4050818022f2ea4ffffffffb4ffffffff2f2ea4ffffffffb4ffffffff2f3f49005a05e06e21ff21ff21ff6f0f1900';
const ACKED_REPLY =
    '0e0c0080000119032a05e03e2ea47f010b01b4050818022f2ea4ffffffffb4ffffffff2f2ea4ffffffffb4ffffffff2f3f49005a05e06e21ff21ff21ff6f0f1900';
const EMPTY_REPLY = '0e0f1900';
const ACKNOWLEDGE_HIGH_LIMIT =
    '09011c0080000129033e2ea47f010b01b4050818022f3f4d0f00436865636b65642064616d7065725e2ea47f010b01b40c0000002f5f';
const ACKNOWLEDGE_NORMAL =
    '09011c0080000129003e2ea47f010b01b4050830022f3f4d0f00436865636b65642064616d7065725e2ea47f010b01b40c0000002f5f';

const SUMMARY_REPLY = 'c4000000029103820560';

const createReader = (hex) => new TagReader(parseHex(hex));

const REQUEST = {
    ref: 'analog-value:1',
    eventState: EventState.HIGH_LIMIT,
    timestampBytes: parseHex('2ea47f010b01b4050818022f'),
    source: 'Checked damper',
    acknowledgedWallClockMs: Date.UTC(2027, 0, 11, 12),
};

describe('GetEventInformation', () => {
    test.each([
        [null, ''],
        ['analog-value:1', '0c00800001'],
    ])('encodes the request for the page after %s', (lastReceivedRef, expectedHex) => {
        expect(formatHex(encodeGetEventInformation(lastReceivedRef))).toBe(expectedHex);
    });

    test.each([
        ['an unacknowledged', UNACKED_REPLY, [false, true, true]],
        ['an acknowledged', ACKED_REPLY, [true, true, true]],
    ])('decodes %s alarm', (_, hex, ackedTransitions) => {
        expect(decodeGetEventInformationAck(createReader(hex))).toMatchObject({
            hasMoreEvents: false,
            summaries: [
                {
                    ref: 'analog-value:1',
                    eventState: EventState.HIGH_LIMIT,
                    ackedTransitions,
                    timestamps: [
                        { wallClockMs: Date.UTC(2027, 0, 11, 5, 8, 24, 20) },
                        { wallClockMs: null },
                        { wallClockMs: null },
                    ],
                    priorities: [255, 255, 255],
                },
            ],
        });
    });

    test('decodes an empty list', () => {
        expect(decodeGetEventInformationAck(createReader(EMPTY_REPLY))).toEqual({
            summaries: [],
            hasMoreEvents: false,
        });
    });
});

test.each([
    ['a time', '0c08000000', { timeOfDayMs: 8 * 3_600_000 }],
    ['an unused time', '0cffffffff', {}],
    ['a sequence number', '1a0102', { sequenceNumber: 258 }],
    ['an unused sequence number', '1900', {}],
])('reads %s as a timestamp', (_, hex, expectedFields) => {
    expect(readTimestamp(createReader(hex))).toEqual({
        bytes: parseHex(hex),
        wallClockMs: null,
        timeOfDayMs: null,
        sequenceNumber: null,
        ...expectedFields,
    });
});

test('decodes a GetAlarmSummary reply', () => {
    expect(decodeGetAlarmSummaryAck(createReader(SUMMARY_REPLY))).toEqual([
        {
            ref: 'analog-input:2',
            eventState: EventState.HIGH_LIMIT,
            ackedTransitions: [false, true, true],
            timestamps: null,
            priorities: null,
        },
    ]);
});

describe('AcknowledgeAlarm', () => {
    test('encodes a to-offnormal transition', () => {
        expect(formatHex(encodeAcknowledgeAlarm(REQUEST, 1472))).toBe(ACKNOWLEDGE_HIGH_LIMIT);
    });

    test('encodes a to-normal transition', () => {
        const timestampBytes = parseHex('2ea47f010b01b4050830022f');
        const request = { ...REQUEST, eventState: EventState.NORMAL, timestampBytes };

        expect(formatHex(encodeAcknowledgeAlarm(request, 1472))).toBe(ACKNOWLEDGE_NORMAL);
    });

    test('fits any source into the limit as a prefix of whole characters', () => {
        const sources = fc.string({ unit: 'binary', maxLength: 100, size: 'max' });
        const property = fc.property(
            sources,
            fc.integer({ min: 46, max: 476 }),
            (source, limit) => {
                const payload = encodeAcknowledgeAlarm({ ...REQUEST, source }, limit);
                const reader = new TagReader(payload);
                while (!reader.hasContextTag(4)) {
                    reader.skipValue();
                }
                const sentCharacters = Array.from(reader.readCharacterString(4));

                expect(payload.length).toBeLessThanOrEqual(limit);
                expect(sentCharacters).toEqual(Array.from(source).slice(0, sentCharacters.length));
            },
        );
        fc.assert(property, { seed: 1 });
    });
});

test.each([
    ['GetEventInformation', decodeGetEventInformationAck, UNACKED_REPLY],
    ['GetAlarmSummary', decodeGetAlarmSummaryAck, SUMMARY_REPLY],
])('any corruption of a %s reply gives a value or MALFORMED_MESSAGE', (_, decode, hex) => {
    assertDecodesAnyBytes(decode, hex);
});
