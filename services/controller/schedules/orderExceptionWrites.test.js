import fc from 'fast-check';

import { buildException } from '../../../dev/simulator/schedules/scheduleBuilders.js';
import { orderExceptionWrites } from './orderExceptionWrites.js';

function buildYearException(index, value = 60) {
    return buildException(`${2030 + index}-01-01`, { '00:00': value });
}

/** Pairs of arrays that differ by deletions, insertions and edits at any index. */
const arrayPairs = fc
    .array(fc.constantFrom('keep', 'edit', 'delete', 'insert'), { maxLength: 12 })
    .map((actions) => ({
        current: actions.flatMap((action, index) =>
            action === 'insert' ? [] : [buildYearException(index)],
        ),
        target: actions.flatMap((action, index) =>
            action === 'delete' ? [] : [buildYearException(index, action === 'edit' ? 70 : 60)],
        ),
    }));

function listIntermediateArrays(current, target) {
    const array = [...current];
    return orderExceptionWrites(current, target).map((index) => {
        array[index] = target[index];
        return [...array];
    });
}

test('the writes produce the target', () => {
    const property = fc.property(arrayPairs, ({ current, target }) => {
        const lastArray = listIntermediateArrays(current, target).at(-1) ?? current;
        expect(lastArray.slice(0, target.length)).toEqual(target);
    });
    fc.assert(property, { seed: 1 });
});

test('every retained exception stays in the array, in order, after every write', () => {
    const property = fc.property(arrayPairs, ({ current, target }) => {
        const listDates = (array) => [...new Set(array.map((exception) => exception?.start))];
        const retainedDates = listDates(target).filter((date) => listDates(current).includes(date));
        for (const array of listIntermediateArrays(current, target)) {
            expect(listDates(array).filter((date) => retainedDates.includes(date))).toEqual(
                retainedDates,
            );
        }
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
});

test('appending an exception writes only the new element', () => {
    const target = [0, 1, 2].map((index) => buildYearException(index));
    expect(orderExceptionWrites(target.slice(0, 2), target)).toEqual([2]);
});
