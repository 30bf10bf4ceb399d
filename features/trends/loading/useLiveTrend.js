import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { ErrorCode } from '../../../constants/errorCodes.js';
import { useControllerClock } from '../../../hooks/useControllerClock.js';
import { useRepeatedQuery } from '../../../hooks/useRepeatedQuery.js';
import { usePreferencesStore } from '../../../hooks/useStores.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { getPointTitle } from '../../../utils/pointStatus.js';
import { createRange } from '../trendRanges.js';

const MIN_DURATION_MS = 2 * millisecondsInMinute;
const MAX_DURATION_MS = millisecondsInHour;

function appendReading(previousRecords, point, nowMs) {
    const record = { t: nowMs, v: point.value, status: point.statusFlags[0] ?? 'ok' };
    const records = [
        ...previousRecords.filter(({ t }) => t >= nowMs - MAX_DURATION_MS && t <= nowMs),
        record,
    ];
    const range = createRange(nowMs, Math.max(MIN_DURATION_MS, nowMs - records[0].t));
    return { range, records, previousRecord: null, isComplete: false };
}

/**
 * Reads a point at the refresh interval. `data` is `{ log, trend }` in the shapes of a trend log,
 * and holds the readings of the last hour.
 */
export function useLiveTrend(pointRef) {
    const { getWallClockMs } = useControllerClock();
    const intervalMs = usePreferencesStore(({ refreshSec }) => refreshSec) * millisecondsInSecond;

    async function readPoint(client, { signal, data }) {
        const [point] = await client.readPoints([pointRef], { signal });
        if (point.errorCode === ErrorCode.POINT_NOT_FOUND) {
            throw new PlenumError(point.errorCode, `The controller has no point ${pointRef}`);
        }
        return {
            log: {
                title: getPointTitle(point),
                pointRef,
                point,
                intervalMs,
                isChangeOfValue: false,
            },
            trend: appendReading(data?.trend.records ?? [], point, getWallClockMs()),
        };
    }

    return useRepeatedQuery(readPoint, [pointRef], intervalMs);
}
