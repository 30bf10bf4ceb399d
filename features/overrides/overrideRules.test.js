import { listOverriddenPoints, mergeLatestPoints } from './overrideRules.js';

function createPoint(name, slots, statusFlags = []) {
    const priorityArray = Array.from({ length: 16 }, (_, index) => slots[index + 1] ?? null);
    return { ref: name, name, priorityArray, statusFlags, activePriority: null };
}

const listNames = (items) => items.map(({ point }) => point.name);

test('lists priorities 1-8, the configured priority and points out of service', () => {
    const points = [
        createPoint('configured', { 10: 1 }),
        createPoint('manual', { 8: 0 }),
        createPoint('out of service', {}, ['out-of-service']),
        createPoint('program', { 12: 1, 16: 1 }),
        createPoint('safety', { 1: 1 }),
    ];
    expect(listNames(listOverriddenPoints(points, 10, []))).toEqual([
        'configured',
        'manual',
        'out of service',
        'safety',
    ]);
});

test('lists our own override first, at any priority', () => {
    const points = [createPoint('a', { 8: 1 }), createPoint('b', { 14: 1 })];
    const ownOverrides = [{ ref: 'b', priority: 14, value: 1 }];
    expect(listNames(listOverriddenPoints(points, 8, ownOverrides))).toEqual(['b', 'a']);
});

test('a safety level that others hold is display only', () => {
    const [{ slots }] = listOverriddenPoints([createPoint('a', { 2: 0, 8: 1 })], 8, []);
    expect(slots).toMatchObject([
        { priority: 2, isReleasable: false },
        { priority: 8, isReleasable: true },
    ]);
});

test('the later reading of a point wins, from either list', () => {
    const [earlier, later] = [1, 2].map((readAt) => ({ ref: 'a', readAt }));
    expect(mergeLatestPoints([earlier], [later])).toEqual([later]);
    expect(mergeLatestPoints([later], [earlier])).toEqual([later]);
});
