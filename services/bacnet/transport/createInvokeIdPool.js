const INVOKE_ID_COUNT = 256;
const QUARANTINE_MS = 60_000;
/** Leaves enough IDs in rotation that a duplicated reply cannot meet its ID in use again. */
const MAX_QUARANTINED_COUNT = 160;

/**
 * Hands out the invoke ID that has been free for longest. An ID that may still be answered is
 * quarantined first, so that the late reply matches no later request.
 *
 * @param {number} firstInvokeId Random, because an earlier client may have used the same port.
 */
export function createInvokeIdPool(firstInvokeId) {
    const freeIds = Array.from(
        { length: INVOKE_ID_COUNT },
        (_, index) => (firstInvokeId + index) % INVOKE_ID_COUNT,
    );
    const quarantine = [];

    return {
        acquireId() {
            while (
                quarantine.length > MAX_QUARANTINED_COUNT ||
                quarantine[0]?.endsAt <= Date.now()
            ) {
                freeIds.push(quarantine.shift().invokeId);
            }
            return freeIds.shift();
        },

        isInUse: (invokeId) =>
            !freeIds.includes(invokeId) && !quarantine.some((entry) => entry.invokeId === invokeId),

        releaseId(invokeId, { isReplyPossible }) {
            if (isReplyPossible) {
                quarantine.push({ invokeId, endsAt: Date.now() + QUARANTINE_MS });
            } else {
                freeIds.push(invokeId);
            }
        },
    };
}
