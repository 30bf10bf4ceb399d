import { createInvokeIdPool } from './createInvokeIdPool.js';

function cycleIds(pool, count, isReplyPossible) {
    return Array.from({ length: count }, () => {
        const invokeId = pool.acquireId();
        pool.releaseId(invokeId, { isReplyPossible });
        return invokeId;
    });
}

beforeEach(() => jest.useFakeTimers());

test('uses every ID before it repeats one', () => {
    expect(new Set(cycleIds(createInvokeIdPool(200), 256, false)).size).toBe(256);
});

test('withholds an ID that may still be answered', () => {
    const pool = createInvokeIdPool(0);
    const [quarantinedId] = cycleIds(pool, 1, true);

    jest.advanceTimersByTime(59_000);

    expect(cycleIds(pool, 1000, false)).not.toContain(quarantinedId);
});

test('uses a quarantined ID again after a minute', () => {
    const pool = createInvokeIdPool(0);
    const [quarantinedId] = cycleIds(pool, 1, true);

    jest.advanceTimersByTime(60_000);

    expect(cycleIds(pool, 256, false)).toContain(quarantinedId);
});

test('keeps IDs in rotation when every request is retransmitted', () => {
    const pool = createInvokeIdPool(0);
    cycleIds(pool, 1000, true);

    expect(new Set(cycleIds(pool, 90, false)).size).toBe(90);
});
