import { PRIORITY_COUNT } from '../../../constants/bacnetObjects.js';
import { parseIsoDate, toIsoDate } from '../../../utils/wallClock.js';
import { getPeriodKey } from '../../bacnet/codec/schedulePeriod.js';
import { getExceptionKey, listChangedDays } from './compareSchedules.js';
import { MAX_ENTRIES_PER_DAY, MAX_EXCEPTIONS, normalizeEntryTime } from './scheduleModel.js';

export const ProblemType = Object.freeze({
    TIME_ORDER: 'timeOrder',
    INVALID_TIME: 'invalidTime',
    INVALID_VALUE: 'invalidValue',
    TOO_MANY_ENTRIES: 'tooManyEntries',
    NO_ENTRIES: 'noEntries',
    INVALID_DATE: 'invalidDate',
    DATE_ORDER: 'dateOrder',
    INVALID_PRIORITY: 'invalidPriority',
    TOO_MANY_EXCEPTIONS: 'tooManyExceptions',
});

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d\d)?)?$/;
/** A BACnet date stores the year minus 1900 in one octet, and 255 is the wildcard. */
const DATE_RANGE = { min: '1900-01-01', max: '2154-12-31' };

function isValidDate(isoDate) {
    const wallClockMs = parseIsoDate(isoDate);
    const isRealDate = !Number.isNaN(wallClockMs) && toIsoDate(wallClockMs) === isoDate;
    return isRealDate && isoDate >= DATE_RANGE.min && isoDate <= DATE_RANGE.max;
}

function isValidEntryValue(value, { datatype, valueFormat }) {
    if (value === null) {
        return true;
    }
    if (datatype === null || !Number.isFinite(value) || !Number.isFinite(Math.fround(value))) {
        return false;
    }
    const { min, max, isInteger } = valueFormat;
    // Limits arrive as float32, so 0.1 must compare equal to a limit of 0.10000000149.
    const round = datatype === 'real' ? Math.fround : Number;
    return (
        (!isInteger || Number.isInteger(value)) &&
        round(value) >= round(min ?? -Infinity) &&
        round(value) <= round(max ?? Infinity)
    );
}

function findEntryProblem(entry, previousEntry, original) {
    if (!TIME_PATTERN.test(entry.time)) {
        return ProblemType.INVALID_TIME;
    }
    if (previousEntry && normalizeEntryTime(entry.time) <= normalizeEntryTime(previousEntry.time)) {
        return ProblemType.TIME_ORDER;
    }
    return isValidEntryValue(entry.value, original) ? null : ProblemType.INVALID_VALUE;
}

function listEntryProblems(entries, originalEntryCount, original) {
    const problems = entries
        .map((entry, entryIndex) => ({
            type: findEntryProblem(entry, entries[entryIndex - 1], original),
            entryIndex,
        }))
        .filter(({ type }) => type !== null);
    const isOverLimit = entries.length > Math.max(MAX_ENTRIES_PER_DAY, originalEntryCount);
    return isOverLimit ? [...problems, { type: ProblemType.TOO_MANY_ENTRIES }] : problems;
}

function findExceptionProblem(exception, isNewPeriod) {
    const { start, end, priority, entries } = exception;
    if (isNewPeriod && !(isValidDate(start) && isValidDate(end))) {
        return ProblemType.INVALID_DATE;
    }
    if (start && end && start > end) {
        return ProblemType.DATE_ORDER;
    }
    if (!Number.isInteger(priority) || priority < 1 || priority > PRIORITY_COUNT) {
        return ProblemType.INVALID_PRIORITY;
    }
    return entries.length === 0 ? ProblemType.NO_ENTRIES : null;
}

function listExceptionProblems(schedule, original) {
    const originals = original.exceptions ?? [];
    const originalKeys = new Set(originals.map(getExceptionKey));
    const originalPeriodKeys = new Set(originals.map(getPeriodKey));
    // An exception has no identifier, so an edited one may be as long as any that was read.
    const originalEntryCount = Math.max(0, ...originals.map(({ entries }) => entries.length));
    const problems = schedule.exceptions.flatMap((exception, exceptionIndex) => {
        if (originalKeys.has(getExceptionKey(exception))) {
            return [];
        }
        const isNewPeriod = !originalPeriodKeys.has(getPeriodKey(exception));
        const type = findExceptionProblem(exception, isNewPeriod);
        const entryProblems = listEntryProblems(exception.entries, originalEntryCount, original);
        return [...(type ? [{ type }] : []), ...entryProblems].map((problem) => ({
            ...problem,
            exceptionIndex,
        }));
    });
    const isOverLimit = schedule.exceptions.length > Math.max(MAX_EXCEPTIONS, originals.length);
    return isOverLimit ? [...problems, { type: ProblemType.TOO_MANY_EXCEPTIONS }] : problems;
}

/**
 * Checks the days and exceptions that differ from `original`. What other tools wrote is exempt,
 * and the limits stop only additions.
 * @param {import('./scheduleModel.js').Schedule} schedule The edited schedule.
 * @param {import('./scheduleModel.js').Schedule} original The schedule as it was read.
 * @returns {{type: string, day?: number, exceptionIndex?: number, entryIndex?: number}[]}
 */
export function listScheduleProblems(schedule, original) {
    const dayProblems = listChangedDays(schedule, original).flatMap((day) => {
        const originalEntryCount = original.weekly[day].entries.length;
        const problems = listEntryProblems(
            schedule.weekly[day].entries,
            originalEntryCount,
            original,
        );
        return problems.map((problem) => ({ ...problem, day }));
    });
    return schedule.exceptions
        ? [...dayProblems, ...listExceptionProblems(schedule, original)]
        : dayProblems;
}
