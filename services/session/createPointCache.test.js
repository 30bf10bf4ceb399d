import { createStore } from 'zustand/vanilla';

import { createPointCache } from './createPointCache.js';

test('a read that started before a write does not replace the confirmed value', () => {
    const store = createStore(() => ({ pointsByRef: {} }));
    const cache = createPointCache(store);
    const point = { ref: 'analog-value:1', readAt: Date.now() };

    const revisionBeforeRead = cache.getRevision();
    cache.storePoints([{ ...point, value: 70 }]);
    cache.storePoints([{ ...point, value: 73 }], revisionBeforeRead);

    expect(store.getState().pointsByRef[point.ref].value).toBe(70);
    cache.clearPoints();
});

test('a reading becomes stale when the phone’s clock is set back', () => {
    jest.useFakeTimers();
    const store = createStore(() => ({ pointsByRef: {} }));
    createPointCache(store).storePoints([{ ref: 'analog-value:1', readAt: Date.now() }]);

    jest.setSystemTime(Date.now() - 3_600_000);
    jest.advanceTimersByTime(15_000);

    expect(store.getState().pointsByRef['analog-value:1'].isStale).toBe(true);
});
