export const MINUTE_MS = 60_000;
export const POLLED_LOG = {
    intervalMs: MINUTE_MS,
    isChangeOfValue: false,
    point: { type: 'analog' },
};
export const CHANGE_OF_VALUE_LOG = {
    intervalMs: null,
    isChangeOfValue: true,
    isEnabled: true,
    point: { type: 'binary' },
};

/** Test records from [minute, value] pairs. */
export function createRecords(...pairs) {
    return pairs.map(([minute, v]) => ({ t: minute * MINUTE_MS, v, status: 'ok' }));
}

/** A fully read test trend whose range runs from minute 0 to its last record. */
export function createTrend(...pairs) {
    const records = createRecords(...pairs);
    const range = { startWallClockMs: 0, endWallClockMs: records[records.length - 1].t };
    return { records, previousRecord: null, range, isComplete: true };
}
