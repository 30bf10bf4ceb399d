/**
 * Adds a `title` to each log. That is its point's name, which users know from the other screens,
 * unless the point has several logs or none is known.
 */
export function addLogTitles(logs) {
    const logCountByPointRef = new Map();
    for (const { pointRef } of logs) {
        logCountByPointRef.set(pointRef, (logCountByPointRef.get(pointRef) ?? 0) + 1);
    }
    return logs.map((log) => ({
        ...log,
        title: (logCountByPointRef.get(log.pointRef) === 1 && log.point.name) || log.name,
    }));
}

/** Returns the log of a point, preferring one that is recording. */
export function findPointLog(logs, pointRef) {
    const pointLogs = logs.filter((log) => log.pointRef === pointRef);
    return pointLogs.find((log) => log.isEnabled) ?? pointLogs[0];
}

/** Returns the newest record that has a value, even if it is older than the trend's range. */
export function findLatestSample({ records, previousRecord }) {
    return [previousRecord, ...records].findLast((record) => Number.isFinite(record?.v)) ?? null;
}

/** Returns the latest sample if the log is still recording, so that it can stand without a time. */
export function findCurrentSample(trend, series, log) {
    const lastRecord = trend.records[trend.records.length - 1] ?? trend.previousRecord;
    const isHeld = log.isChangeOfValue || trend.records.length > 0;
    const endsInGap = series.gaps.some(({ endMs }) => endMs === trend.range.endWallClockMs);
    return log.isEnabled && isHeld && !endsInGap && Number.isFinite(lastRecord?.v)
        ? lastRecord
        : null;
}
