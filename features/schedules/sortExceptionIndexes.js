import { getPeriodKey } from '../../services/bacnet/codec/schedulePeriod.js';

const Group = { NEW: 0, UPCOMING: 1, RECURRING: 2, PAST: 3 };

/**
 * Returns the indexes of a draft's exceptions in the order of the list: those not saved yet, then
 * upcoming dates, recurring ones and past dates. The array keeps its order, which breaks ties.
 */
export function sortExceptionIndexes({ exceptions }, original, todayIsoDate) {
    const savedPeriodKeys = new Set(original.exceptions.map(getPeriodKey));

    function getGroup(exception) {
        if (!savedPeriodKeys.has(getPeriodKey(exception))) {
            return Group.NEW;
        }
        if (exception.end === null) {
            return Group.RECURRING;
        }
        return exception.end < todayIsoDate ? Group.PAST : Group.UPCOMING;
    }

    return exceptions
        .map((exception, index) => ({
            index,
            group: getGroup(exception),
            start: exception.start ?? '',
        }))
        .sort(
            (first, second) =>
                first.group - second.group ||
                (first.group === Group.NEW
                    ? second.index - first.index
                    : first.start.localeCompare(second.start)),
        )
        .map(({ index }) => index);
}
