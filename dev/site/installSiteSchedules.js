import { millisecondsInDay } from 'date-fns/constants';

import { toIsoDate } from '../../utils/wallClock.js';
import { addCalendar } from '../simulator/schedules/addCalendar.js';
import { addSchedule } from '../simulator/schedules/addSchedule.js';
import {
    buildException,
    buildWorkWeek,
    UNBOUNDED_PERIOD,
} from '../simulator/schedules/scheduleBuilders.js';

const UNOCCUPIED = 0;
const OCCUPIED = 1;
const FanMode = { AUTO: 1, ON: 2 };
const HOLIDAY_PRIORITY = 12;

function buildYearlyDate(month, day) {
    const recurrence = { type: 'date', year: null, month, day, dayOfWeek: null };
    return { ...UNBOUNDED_PERIOD, recurrence };
}

function buildYearlyWeekday(month, week, dayOfWeek) {
    return { ...UNBOUNDED_PERIOD, recurrence: { type: 'weekAndDay', month, week, dayOfWeek } };
}

function installAhuSchedules(device) {
    const getDateIn = (dayCount) =>
        toIsoDate(device.getWallClockMs() + dayCount * millisecondsInDay);
    const closedAllDay = { '00:00': UNOCCUPIED };
    const calendars = addCalendar(device, {
        ref: 'calendar:1',
        name: 'Company holidays',
        periods: [buildYearlyDate(1, 1), buildYearlyDate(7, 4), buildYearlyWeekday(9, 1, 1)],
    });
    addSchedule(device, {
        ref: 'schedule:1',
        name: 'Office hours',
        targetRefs: ['binary-value:1'],
        datatype: 'enumerated',
        defaultValue: UNOCCUPIED,
        weekly: buildWorkWeek(
            { '06:00': OCCUPIED, '18:00': UNOCCUPIED },
            { '08:00': OCCUPIED, '13:00': UNOCCUPIED },
        ),
        exceptions: [
            buildException(getDateIn(10), {
                ...closedAllDay,
                '06:00': OCCUPIED,
                '22:00': UNOCCUPIED,
            }),
            buildException({ start: getDateIn(32), end: getDateIn(35) }, closedAllDay),
            buildException(buildYearlyDate(12, 25), closedAllDay, 5),
            buildException(buildYearlyWeekday(11, 4, 4), closedAllDay, HOLIDAY_PRIORITY),
            buildException({ calendarRef: 'calendar:1' }, closedAllDay, HOLIDAY_PRIORITY),
        ],
        calendars,
    });
    addSchedule(device, {
        ref: 'schedule:2',
        name: 'Lobby comfort',
        targetRefs: ['analog-value:14'],
        defaultValue: 78,
        weekly: buildWorkWeek(
            { '05:30': 74, '08:00': 72, '16:00': 74, '20:00': null },
            { '08:00': 74, '15:00': null },
        ),
    });
    addSchedule(device, {
        ref: 'schedule:3',
        name: 'Morning purge',
        targetRefs: ['multi-state-value:2'],
        datatype: 'unsigned',
        defaultValue: FanMode.AUTO,
        weekly: buildWorkWeek({ '04:00': FanMode.ON, '06:00': FanMode.AUTO }),
    });
    addSchedule(device, {
        ref: 'schedule:4',
        name: 'Free cooling season',
        targetRefs: ['binary-value:2'],
        datatype: 'boolean',
        defaultValue: 0,
        weekly: buildWorkWeek({ '04:00': 1, '11:00': 0, '19:00': 1 }),
        effectivePeriod: { start: getDateIn(80), end: getDateIn(140) },
    });
}

/** Adds the sample schedules. Their dates are relative to today, so that none has expired. */
export function installSiteSchedules({ ahuPanel, chillerPlant }) {
    installAhuSchedules(ahuPanel);
    addSchedule(chillerPlant, {
        ref: 'schedule:1',
        name: 'Chilled water reset',
        targetRefs: ['analog-value:1'],
        defaultValue: 48,
        weekly: buildWorkWeek({ '05:00': 44, '19:00': null }),
        exceptions: null,
    });
}
