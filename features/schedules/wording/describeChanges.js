import { getPeriodKey } from '../../../services/bacnet/codec/schedulePeriod.js';
import {
    areExceptionsEqual,
    getExceptionKey,
    listChangedDays,
    listMissingExceptions,
} from '../../../services/controller/schedules/compareSchedules.js';
import { formatCount } from '../../../utils/numbers.js';
import { DAY_NAMES, describePeriod } from './describePeriod.js';
import { formatEntryTime } from './describeTimes.js';

const REORDERED_TEXT =
    'It holds the exceptions in another order. At equal priority, the first wins.';

/** Names each changed day and each added, changed or deleted exception. */
function listChanges(original, edited, nowWallClockMs) {
    const added = listMissingExceptions(edited, original);
    const removed = listMissingExceptions(original, edited);
    const hasPeriodOf = (exceptions, exception) =>
        exceptions.some((other) => getPeriodKey(other) === getPeriodKey(exception));
    const getName = (exception) =>
        `exception ${describePeriod(exception, original.calendars, nowWallClockMs)}`;
    return [
        ...listChangedDays(original, edited).map((day) => ({
            name: DAY_NAMES[day],
            isIn: (schedule) => !listChangedDays(schedule, edited).includes(day),
        })),
        ...added.map((exception) => ({
            name: `${hasPeriodOf(removed, exception) ? 'changed' : 'new'} ${getName(exception)}`,
            isIn: (schedule) => hasException(schedule, exception),
        })),
        ...removed
            .filter((exception) => !hasPeriodOf(added, exception))
            .map((exception) => ({
                name: `deletion of ${getName(exception)}`,
                isIn: (schedule) => !hasException(schedule, exception),
            })),
    ];
}

function hasException({ exceptions }, exception) {
    return exceptions.some((other) => getExceptionKey(other) === getExceptionKey(exception));
}

function describeEntries(entries, formatValue) {
    const texts = entries.map(
        ({ time, value }) =>
            `${formatEntryTime(time)} ${value === null ? 'Default' : formatValue(value)}`,
    );
    return texts.join(', ') || 'no entries';
}

/** Describes what the controller holds that is in neither `original` nor `draft`. */
function listUnexpectedContent({ original, draft, held }, nowWallClockMs, formatValue) {
    const getName = (exception) => describePeriod(exception, held.calendars, nowWallClockMs);
    const known = { exceptions: [original, draft].flatMap(({ exceptions }) => exceptions ?? []) };
    const days = listChangedDays(held, original).filter((day) =>
        listChangedDays(held, draft).includes(day),
    );
    const unknownExceptions = listMissingExceptions(held, known);
    const emptyCount = unknownExceptions.filter(({ entries }) => entries.length === 0).length;
    const keys = (held.exceptions ?? [])
        .filter((each) => hasException(known, each))
        .map(getExceptionKey);
    const isIntermediateArray =
        !areExceptionsEqual(held, original) && !areExceptionsEqual(held, draft);
    const duplicateCount = isIntermediateArray ? keys.length - new Set(keys).size : 0;
    return [
        ...days.map(
            (day) =>
                `${DAY_NAMES[day]} holds ${describeEntries(held.weekly[day].entries, formatValue)}.`,
        ),
        ...unknownExceptions
            .filter(({ entries }) => entries.length > 0)
            .map(
                (each) =>
                    `Exception ${getName(each)} holds ${describeEntries(each.entries, formatValue)}.`,
            ),
        ...listMissingExceptions(original, held)
            .filter((exception) => hasException(draft, exception))
            .map((exception) => `Exception ${getName(exception)} is missing.`),
        emptyCount > 0 &&
            `It also holds ${formatCount(emptyCount, 'empty exception')}, with no effect.`,
        duplicateCount > 0 &&
            `It also holds ${formatCount(duplicateCount, 'duplicate exception')}, with no effect.`,
    ].filter(Boolean);
}

/** Returns the changes from `original` to `edited` as one line, for the audit log. */
export function describeChanges(original, edited, nowWallClockMs) {
    return listChanges(original, edited, nowWallClockMs)
        .map(({ name }) => name)
        .join('; ');
}

/**
 * Says exactly what the controller holds after a save that failed part-way.
 * @param {{original: object, draft: object, held: object}} schedules
 * @returns {string[]} One sentence a line.
 */
export function describeHeldSchedule(schedules, nowWallClockMs, formatValue) {
    const changes = listChanges(schedules.original, schedules.draft, nowWallClockMs);
    const listNames = (isSaved) =>
        changes
            .filter(({ isIn }) => isIn(schedules.held) === isSaved)
            .map(({ name }) => name)
            .join('; ');
    const differences = [
        listNames(false) && `Not saved: ${listNames(false)}.`,
        ...listUnexpectedContent(schedules, nowWallClockMs, formatValue),
    ].filter(Boolean);
    return [
        listNames(true) && `Saved: ${listNames(true)}.`,
        ...(differences.length > 0 ? differences : [REORDERED_TEXT]),
        'Everything else is as it was.',
    ].filter(Boolean);
}
