import { getPeriodKey } from '../../bacnet/codec/schedulePeriod.js';
import { normalizeEntryTime } from './scheduleModel.js';

/**
 * Comparisons by meaning. A controller may store an equivalent encoding of what it was sent (for
 * example, a date with its day of the week filled in), so `source` takes no part.
 */

/** A fraction compares as float32, so that 72.3 equals the Real that it is stored as. */
function getValueKey(value) {
    const isFraction = typeof value === 'number' && !Number.isInteger(value);
    return isFraction ? String(Math.fround(value)) : JSON.stringify(value);
}

function listEntryFields(entries) {
    return entries.map(({ time, value }) => [normalizeEntryTime(time), getValueKey(value)]);
}

/** Returns a string that is equal for equal exceptions. */
export function getExceptionKey(exception) {
    const { priority, entries } = exception;
    return JSON.stringify([getPeriodKey(exception), priority, listEntryFields(entries)]);
}

/** Returns true when two lists have the same times and values in the same order. */
function areEntriesEqual(first, second) {
    return JSON.stringify(listEntryFields(first)) === JSON.stringify(listEntryFields(second));
}

/** Returns the indexes (0 is Monday) of the days on which two schedules differ. */
export function listChangedDays(first, second) {
    return (first.weekly ?? [])
        .filter(({ day, entries }) => !areEntriesEqual(entries, second.weekly?.[day].entries ?? []))
        .map(({ day }) => day);
}

/** Returns true when two schedules have the same exceptions in the same order. */
export function areExceptionsEqual(first, second) {
    const listKeys = ({ exceptions }) => JSON.stringify(exceptions?.map(getExceptionKey));
    return listKeys(first) === listKeys(second);
}

/** Returns the exceptions of `schedule` that `other` does not have. */
export function listMissingExceptions(schedule, other) {
    const otherKeys = new Set(other.exceptions?.map(getExceptionKey));
    return (schedule.exceptions ?? []).filter((each) => !otherKeys.has(getExceptionKey(each)));
}

/** Returns true when the two properties that Plenum writes are equal. */
export function haveEqualEntries(first, second) {
    return listChangedDays(first, second).length === 0 && areExceptionsEqual(first, second);
}

/** Returns true when the properties that give the entries their meaning are equal. */
export function haveEqualSettings(first, second) {
    const listSettings = ({ defaultValue, effectivePeriod, targetRefs, weekly }) =>
        JSON.stringify([defaultValue, getPeriodKey(effectivePeriod), targetRefs, weekly === null]);
    return listSettings(first) === listSettings(second);
}
