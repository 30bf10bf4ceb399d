import {
    MAX_ENTRIES_PER_DAY,
    MAX_EXCEPTIONS,
} from '../../../services/controller/schedules/scheduleModel.js';
import { ProblemType } from '../../../services/controller/schedules/validateSchedule.js';
import { DAY_NAMES, describePeriod } from './describePeriod.js';
import { formatEntryTime } from './describeTimes.js';

export const ENTRY_LIMIT_TEXT = `A day takes up to ${MAX_ENTRIES_PER_DAY} entries.`;
export const EXCEPTION_LIMIT_TEXT = `A schedule takes up to ${MAX_EXCEPTIONS} exceptions.`;

const MESSAGES = {
    [ProblemType.TIME_ORDER]: 'Times must be in increasing order.',
    [ProblemType.INVALID_TIME]: 'This is not a time of day.',
    [ProblemType.INVALID_VALUE]: 'The point does not take this value.',
    [ProblemType.TOO_MANY_ENTRIES]: ENTRY_LIMIT_TEXT,
    [ProblemType.NO_ENTRIES]: 'Add an entry, or delete the exception.',
    [ProblemType.INVALID_DATE]: 'The date is not valid.',
    [ProblemType.DATE_ORDER]: 'The start must be on or before the end.',
    [ProblemType.INVALID_PRIORITY]: 'Its priority is not valid. Delete it and add it again.',
    [ProblemType.TOO_MANY_EXCEPTIONS]: EXCEPTION_LIMIT_TEXT,
};

/** Returns the message that goes beside the `entries` which have the problem. */
export function describeProblem({ type, entryIndex }, entries) {
    if (type !== ProblemType.TIME_ORDER) {
        return MESSAGES[type];
    }
    const [previousTime, time] = entries
        .slice(entryIndex - 1)
        .map((entry) => formatEntryTime(entry.time));
    return previousTime === time
        ? `Two entries are at ${time}. Change or delete one.`
        : `Out of order: ${time} is listed after ${previousTime}.`;
}

/** Returns why Save did nothing, with the day or exception to correct. */
export function describeBlockedSave({ type, day, exceptionIndex }, schedule, nowWallClockMs) {
    const exception = schedule.exceptions?.[exceptionIndex];
    const subject = exception
        ? describePeriod(exception, schedule.calendars, nowWallClockMs)
        : DAY_NAMES[day];
    return `${subject ? `${subject}: ` : ''}${MESSAGES[type]} Nothing was written.`;
}
