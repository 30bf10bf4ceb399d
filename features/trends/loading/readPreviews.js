import { DEVICE_FAILURE_CODES, ErrorCode } from '../../../constants/errorCodes.js';
import { readNewestRecords, readOlderRecords } from './readTrendPages.js';

/** A day of one-minute records is 1,440. A busier log shows only its newest part. */
const MAX_PREVIEW_RECORD_COUNT = 1600;
/** Scrolling back to a row does not read it again within this time. */
const PREVIEW_MAX_AGE_MS = 30_000;
/** Failures of one log. Any other failure is the connection's, and ends the whole read. */
const LOG_ERROR_CODES = [
    ...DEVICE_FAILURE_CODES,
    ErrorCode.MALFORMED_MESSAGE,
    ErrorCode.LIMIT_EXCEEDED,
];

function isOutdated(trend, range) {
    return (
        !trend || Math.abs(range.endWallClockMs - trend.range.endWallClockMs) > PREVIEW_MAX_AGE_MS
    );
}

function needsOlderRecords(trend) {
    return Boolean(trend?.nextPage) && trend.records.length < MAX_PREVIEW_RECORD_COUNT;
}

/**
 * Reads the rows of the log list: first the newest page of each, so that every value shows soon,
 * then the rest. One log is read at a time, which leaves the connection free for the chart.
 *
 * @returns {Promise<Object<string, {trend?: object, error?: Error}>>} Previews by ref.
 */
export async function readPreviews(client, { refs, range, previews, signal, onProgress }) {
    let previewsByRef = previews;

    async function updatePreview(ref, readRecords) {
        let preview;
        try {
            preview = {
                trend: await readRecords({ client, ref, signal }, previewsByRef[ref]?.trend, range),
            };
        } catch (error) {
            if (!LOG_ERROR_CODES.includes(error.code)) {
                throw error;
            }
            preview = { error };
        }
        previewsByRef = { ...previewsByRef, [ref]: preview };
        onProgress(previewsByRef);
    }

    for (const ref of refs) {
        if (isOutdated(previewsByRef[ref]?.trend, range)) {
            await updatePreview(ref, readNewestRecords);
        }
    }
    for (const ref of refs) {
        while (needsOlderRecords(previewsByRef[ref].trend)) {
            await updatePreview(ref, readOlderRecords);
        }
    }
    return previewsByRef;
}
