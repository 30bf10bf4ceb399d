import { millisecondsInMinute } from 'date-fns/constants';

import { useControllerClock } from '../../../hooks/useControllerClock.js';
import { useRepeatedQuery } from '../../../hooks/useRepeatedQuery.js';
import { throttleProgress } from '../../../utils/throttleProgress.js';
import { createRange, UPDATE_INTERVAL_MS } from '../trendRanges.js';
import { readNewestRecords, readOlderRecords } from './readTrendPages.js';

/** Reads the last `durationMs` of a log, shows it page by page, and keeps it up to date. */
export function useTrend(ref, durationMs) {
    const { getWallClockMs, driftMs } = useControllerClock();

    async function loadTrend(client, { signal, data, setData }) {
        const source = { client, ref, signal };
        let trend = await readNewestRecords(
            source,
            data,
            createRange(getWallClockMs(), durationMs),
        );
        const showProgress = throttleProgress(setData);
        while (!trend.isComplete) {
            showProgress(trend);
            trend = await readOlderRecords(source, trend);
        }
        return trend;
    }

    const driftMinutes = Math.round(driftMs / millisecondsInMinute) || 0;
    return useRepeatedQuery(loadTrend, [ref, durationMs, driftMinutes], UPDATE_INTERVAL_MS);
}
