import { getPeriodKey } from '../../bacnet/codec/schedulePeriod.js';
import { getExceptionKey } from './compareSchedules.js';

/**
 * Returns a function that identifies an exception across a save: by its content when it is
 * unchanged, else by its period, so that an edited exception matches its earlier version.
 */
function createIdentifier(current, target) {
    const currentKeys = new Set(current.map(getExceptionKey));
    const unchangedKeys = new Set(
        target.map(getExceptionKey).filter((key) => currentKeys.has(key)),
    );
    return (exception) => {
        const key = getExceptionKey(exception);
        return unchangedKeys.has(key) ? key : getPeriodKey(exception);
    };
}

/**
 * Orders the element writes that turn one Exception_Schedule into another.
 *
 * The controller runs the array after every write, and a save can stop at any of them. So each
 * step keeps every retained exception in the array, and keeps their order, which breaks priority
 * ties. An exception that moves is copied before it is overwritten; a duplicate has no effect.
 *
 * The caller grows the array before these writes (new elements have no entries, so they have no
 * effect either), and shrinks it after them.
 *
 * @returns {number[]} Zero-based indexes into `target`.
 */
export function orderExceptionWrites(current, target) {
    const getId = createIdentifier(current, target);
    const targetIds = target.map(getId);
    const ids = Array.from({ length: Math.max(current.length, target.length) }, (_, index) =>
        index < current.length ? getId(current[index]) : null,
    );
    const retainedIds = new Set(targetIds.filter((id) => ids.includes(id)));
    const expectedOrder = [...retainedIds].join();

    function isSafeToWrite(writeIndex) {
        const nextIds = ids.map((id, index) => (index === writeIndex ? targetIds[index] : id));
        return [...new Set(nextIds)].filter((id) => retainedIds.has(id)).join() === expectedOrder;
    }

    const pendingIndexes = [...target.keys()].filter(
        (index) =>
            !current[index] || getExceptionKey(current[index]) !== getExceptionKey(target[index]),
    );
    const orderedIndexes = [];
    while (pendingIndexes.length > 0) {
        // No write is safe only when `target` reorders the exceptions, which the editor never does.
        const [index] = pendingIndexes.splice(
            Math.max(0, pendingIndexes.findIndex(isSafeToWrite)),
            1,
        );
        ids[index] = targetIds[index];
        orderedIndexes.push(index);
    }
    return orderedIndexes;
}
