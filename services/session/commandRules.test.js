import {
    getValueAfterRelease,
    getWritableRange,
    isOwnSlot,
    listReleasablePriorities,
} from './commandRules.js';

const REF = 'analog-value:1';

function createPoint(slots) {
    const priorityArray = Array.from({ length: 16 }, (_, index) => slots[index + 1] ?? null);
    return { ref: REF, priorityArray, relinquishDefault: 75 };
}

test('a view narrows the range and never widens it', () => {
    expect(getWritableRange({ min: 55, max: 85 }, { min: 60, max: 90 })).toEqual({
        min: 60,
        max: 85,
    });
});

test('a limit of 0 counts, and an unknown limit stays null', () => {
    const range = getWritableRange({ min: null, max: null }, { min: 0, max: null });
    expect(range).toEqual({ min: 0, max: null });
});

test.each([
    ['holds our value as float32', { 8: Math.fround(72.3) }, true],
    ['holds another value', { 8: 72 }, false],
    ['is empty', { 9: 72.3 }, false],
])('a slot that %s: isOwnSlot', (_, slots, isOwn) => {
    expect(isOwnSlot(createPoint(slots), 8, [{ ref: REF, priority: 8, value: 72.3 }])).toBe(isOwn);
});

test('only the configured level and our own levels are releasable', () => {
    const point = createPoint({ 2: 0, 8: 0, 10: 71, 12: 73 });
    const ownOverrides = [{ ref: REF, priority: 10, value: 71 }];
    expect(listReleasablePriorities(point, 8, ownOverrides)).toEqual([8, 10]);
});

test.each([
    [{ 8: 70, 12: 0 }, 8, 0],
    [{ 5: 60, 8: 70 }, 8, 60],
    [{ 8: 70, 10: 71 }, [8, 10], 75],
])('slots %j, after releasing %j, give %d', (slots, priorities, expectedValue) => {
    expect(getValueAfterRelease(createPoint(slots), priorities)).toBe(expectedValue);
});
