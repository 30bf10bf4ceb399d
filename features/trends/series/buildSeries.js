/** A pause longer than this many logging intervals is a gap. One missed record is not. */
const GAP_INTERVAL_COUNT = 2.5;

/**
 * Whether records are missing before records[index]. Log_Interval may have been longer when older
 * records were made, so a pause must also be long compared with the pauses on either side.
 */
function isAfterPause(records, index, intervalMs) {
    const pauseMs = records[index].t - records[index - 1].t;
    if (intervalMs === null || pauseMs <= intervalMs * GAP_INTERVAL_COUNT) {
        return false;
    }
    const adjacentPausesMs = [index - 1, index + 1]
        .filter((otherIndex) => otherIndex > 0 && otherIndex < records.length)
        .map((otherIndex) => records[otherIndex].t - records[otherIndex - 1].t);
    return (
        adjacentPausesMs.length === 0 ||
        pauseMs > Math.min(...adjacentPausesMs) * GAP_INTERVAL_COUNT
    );
}

function splitIntoSegments(records, { intervalMs, isChangeOfValue, isEnabled }, range) {
    const segments = [];
    let segment = null;
    for (let index = 0; index < records.length; index++) {
        const record = records[index];
        if (segment !== null && record.v === null && isChangeOfValue) {
            segment.endMs = Math.max(segment.endMs, record.t);
        }
        if (record.v === null) {
            segment = null;
            continue;
        }
        if (
            segment === null ||
            record.t < segment.endMs ||
            isAfterPause(records, index, intervalMs)
        ) {
            segment = { samples: [], startMs: record.t, endMs: record.t };
            segments.push(segment);
        }
        segment.samples.push(record);
        segment.endMs = record.t;
    }
    if (segment !== null && isChangeOfValue && isEnabled) {
        segment.endMs = range.endWallClockMs;
    }
    return segments;
}

function findGaps(segments, { intervalMs }, range, isComplete) {
    const edgeToleranceMs = (intervalMs ?? 0) * GAP_INTERVAL_COUNT;
    const sortedSegments = [...segments].sort((first, second) => first.startMs - second.startMs);
    const gaps = [];
    const dataStartMs = sortedSegments[0].startMs;
    if (isComplete && dataStartMs - range.startWallClockMs > edgeToleranceMs) {
        gaps.push({ startMs: range.startWallClockMs, endMs: dataStartMs });
    }
    let coveredUntilMs = dataStartMs;
    for (const { startMs, endMs } of sortedSegments) {
        if (startMs > coveredUntilMs) {
            gaps.push({ startMs: coveredUntilMs, endMs: startMs });
        }
        coveredUntilMs = Math.max(coveredUntilMs, endMs);
    }
    if (range.endWallClockMs - coveredUntilMs > edgeToleranceMs) {
        gaps.push({ startMs: coveredUntilMs, endMs: range.endWallClockMs });
    }
    return gaps;
}

/** A change-of-value log records only changes, so the record before the range starts its line. */
function prependHeldValue({ records, previousRecord, range }, { isChangeOfValue }) {
    if (!isChangeOfValue || records.length === 0 || !previousRecord) {
        return records;
    }
    return [{ ...previousRecord, t: range.startWallClockMs, isHeldValue: true }, ...records];
}

/**
 * Splits a trend into unbroken segments and the gaps between them. A segment ends at a null value,
 * at a pause in a polled log, and where the controller's clock was set back. Timestamps ascend
 * within a segment; segments overlap in time only after the clock was set back.
 *
 * @param {{records: object[], previousRecord: ?object, range: object, isComplete: boolean}} trend
 *     Records in logging order. Until `isComplete`, the time before the first one is not a gap.
 * @param {{intervalMs: ?number, isChangeOfValue: boolean, isEnabled: boolean,
 *     point: {type: string}}} log
 * @returns {{segments: {samples: object[], startMs: number, endMs: number}[],
 *     gaps: {startMs: number, endMs: number}[], isStepped: boolean}} Times are wall-clock ms.
 */
export function buildSeries(trend, log) {
    const segments = splitIntoSegments(prependHeldValue(trend, log), log, trend.range);
    return {
        segments,
        gaps: segments.length === 0 ? [] : findGaps(segments, log, trend.range, trend.isComplete),
        isStepped: log.isChangeOfValue || log.point.type !== 'analog',
    };
}
