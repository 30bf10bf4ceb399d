import { releaseSlots } from './releaseSlots.js';

const RELEASES = ['a', 'b'].map((name) => ({ point: { name }, priorities: [8] }));

test('a slot whose value changed is skipped, and the next is released', async () => {
    const releasePoint = jest
        .fn()
        .mockRejectedValueOnce({ code: 'slotChanged' })
        .mockResolvedValue({ writeStatus: 'applied' });
    expect(await releaseSlots({ releasePoint }, RELEASES)).toEqual({
        releasedCount: 1,
        problems: [{ name: 'a', priority: 8, reason: 'Skipped, because its value has changed.' }],
    });
});

test('nothing more is sent after a release without an answer', async () => {
    const releasePoint = jest.fn().mockResolvedValue({ writeStatus: 'unknown' });
    const { releasedCount } = await releaseSlots({ releasePoint }, RELEASES);
    expect(releasedCount).toBe(0);
    expect(releasePoint).toHaveBeenCalledTimes(1);
});
