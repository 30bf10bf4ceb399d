import { millisecondsInHour } from 'date-fns/constants';
import { EventState } from '../../../constants/bacnetEvents.js';
import {
    buildException,
    buildWeek,
    buildYearlyExceptions,
} from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { setLoginRequired } from '../../../dev/site/setLoginRequired.js';
import { TEST_LOGINS } from '../../../dev/site/testLogins.js';
import { END_OF_FRAME } from './decodeWithTshark.js';

/** The time on every clock during a capture. */
export const CAPTURE_TIME_MS = Date.UTC(2027, 0, 11, 8);

const CAPTURE_DATE = 'Date: January 11, 2027, (Day of Week = Monday)';
const EXCEPTION_SCHEDULE = 'Property Identifier: exception-schedule (38)';
const ALL_DAY_FIELDS = [
    'Time: 0:00:00.0 A.M. = 00:00:00.0',
    'Value: 60.000000 (Real)',
    'event priority: (Unsigned) 8',
];

function readLastHours(client) {
    return client.readTrend('trend-log:1', {
        startWallClockMs: CAPTURE_TIME_MS - 5 * millisecondsInHour,
        endWallClockMs: CAPTURE_TIME_MS,
    });
}

async function saveSchedule(client, changes) {
    const original = await client.readSchedule('schedule:1');
    await client.writeSchedule({ ...original, ...changes }, original);
}

/** Cases for schedules, trends, alarms and login, in the form of REQUEST_CASES. */
export const FEATURE_REQUEST_CASES = [
    {
        name: 'a weekly schedule',
        run: (client) =>
            saveSchedule(client, { weekly: buildWeek({}, { '06:30': 72, '18:00': null }) }),
        expected: [
            [
                'ObjectIdentifier: schedule, 1',
                'Property Identifier: weekly-schedule (123)',
                'Monday',
                'Tuesday',
                'Time: 6:30:00.0 A.M. = 06:30:00.0',
                'Value: 72.000000 (Real)',
                'Time: 6:00:00.0 P.M. = 18:00:00.0',
                'Value: NULL',
                ...['Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday', END_OF_FRAME],
            ],
        ],
    },
    {
        name: 'schedule exceptions',
        run: (client) =>
            saveSchedule(client, {
                exceptions: [
                    buildException('2027-03-04', { '09:00': 68 }),
                    buildException({ start: '2027-12-24', end: '2028-01-02' }, { '00:00': 60 }),
                ],
            }),
        expected: [
            [
                EXCEPTION_SCHEDULE,
                'Date: March 4, 2027, (Day of Week = Thursday)',
                'Time: 9:00:00.0 A.M. = 09:00:00.0',
                'Value: 68.000000 (Real)',
                'event priority: (Unsigned) 8',
                'Start Date: December 24, 2027, (Day of Week = Friday)',
                'End Date: January 2, 2028, (Day of Week = Sunday)',
                ...ALL_DAY_FIELDS,
                END_OF_FRAME,
            ],
        ],
    },
    {
        name: 'schedule exceptions by array index',
        options: { maxApduLength: 206 },
        scheduleDefinition: { exceptions: buildYearlyExceptions(12) },
        run: (client) => saveSchedule(client, { exceptions: buildYearlyExceptions(13) }),
        expected: [
            [
                EXCEPTION_SCHEDULE,
                'property Array Index (Unsigned) 0',
                'exception-schedule: (Unsigned) 13',
                END_OF_FRAME,
            ],
            [
                EXCEPTION_SCHEDULE,
                'property Array Index (Unsigned) 13',
                'Date: January 1, 2042, (Day of Week = Wednesday)',
                ...ALL_DAY_FIELDS,
            ],
        ],
    },
    {
        name: 'schedule exceptions in segments',
        options: { maxApduLength: 206, segmentation: 'both' },
        scheduleDefinition: { exceptions: buildYearlyExceptions(12), isResizableByIndex: false },
        run: (client) => saveSchedule(client, { exceptions: buildYearlyExceptions(13) }),
        expected: [
            ['Segmented Request: Segmented Request', 'More Segments: More Segments Follow'],
            ['Sequence Number: 1', 'Proposed Window Size: 1', 'Service Choice: writeProperty (15)'],
            [EXCEPTION_SCHEDULE, 'Date: January 1, 2030, (Day of Week = Tuesday)'],
            ['Date: January 1, 2042, (Day of Week = Wednesday)', ...ALL_DAY_FIELDS],
        ],
    },
    {
        name: 'ReadRange by position',
        rangeOptions: { readsOnlyByPosition: true },
        run: readLastHours,
        expected: [
            [
                'range byPosition',
                'reference Index: (Unsigned) 401',
                'reference Count: (Signed) 200',
            ],
        ],
    },
    {
        name: 'ReadRange by time and by sequence number',
        run: readLastHours,
        expected: [
            [
                'Service Choice: readRange (26)',
                'ObjectIdentifier: trend-log, 1',
                'Property Identifier: log-buffer (131)',
                'range byTime',
                'reference Date/Time:',
                CAPTURE_DATE,
                'Time: 2:59:59.99 A.M. = 02:59:59.99',
                'reference Count: (Signed) 1',
            ],
            [
                'range bySequenceNumber',
                'reference Index: (Unsigned) 600',
                'reference Count: (Signed) -200',
            ],
        ],
    },
    {
        name: 'GetEventInformation, paged',
        options: { maxApduLength: 128, segmentation: 'none' },
        run(client, device) {
            for (const ref of ['analog-value:3', 'binary-output:300', 'multi-state-value:70000']) {
                device.alarms.addAlarm({
                    ref,
                    history: [{ eventState: EventState.OFFNORMAL, ageMinutes: 1 }],
                });
            }
            return client.listAlarms();
        },
        expected: [
            ['Service Choice: getEventInformation (29)', END_OF_FRAME],
            [
                'Service Choice: getEventInformation (29)',
                'ObjectIdentifier: analog-input, 1',
                END_OF_FRAME,
            ],
        ],
    },
    {
        name: 'GetAlarmSummary',
        run(client, device) {
            device.alarms.setOptions({ hasEventInformation: false });
            return client.listAlarms();
        },
        expected: [['Service Choice: getAlarmSummary (3)', END_OF_FRAME]],
    },
    {
        name: 'AcknowledgeAlarm',
        async run(client) {
            const [alarm] = await client.listAlarms();
            await client.ack(alarm.id, 'Checked damper');
        },
        expected: [
            [
                'Service Choice: acknowledgeAlarm (0)',
                'acknowledging Process Id: (Unsigned) 1',
                'ObjectIdentifier: analog-input, 1',
                'event State Acknowledged:  high-limit (3)',
                'date time:',
                CAPTURE_DATE,
                'Time: 7:56:00.0 A.M. = 07:56:00.0',
                "acknowledgement Source: UTF-8 'Checked damper'",
            ],
            ['acknowledgement timestamp:', CAPTURE_DATE, 'Time: 8:00:00.0 A.M. = 08:00:00.0'],
        ],
    },
    {
        name: 'a login message',
        run(client, device) {
            setLoginRequired(device, true);
            return client.authenticate(
                TEST_LOGINS.operator.username,
                TEST_LOGINS.operator.password,
            );
        },
        expected: [
            [
                'Service Choice: writeProperty (15)',
                'ObjectIdentifier: characterstring-value, 4194300',
                'Property Identifier: present-value (85)',
            ],
        ],
    },
];
