import { useEffect } from 'react';

import { useControllerClock } from '../../../hooks/useControllerClock.js';
import { useRepeatedQuery } from '../../../hooks/useRepeatedQuery.js';
import { createRange, DEFAULT_DURATION_MS, UPDATE_INTERVAL_MS } from '../trendRanges.js';
import { readPreviews } from './readPreviews.js';

const NO_PREVIEWS = {};

/** Reads the last 24 hours of the logs in `visibleRefs`, and keeps what it read of the others. */
export function useTrendPreviews(visibleRefs) {
    const { getWallClockMs } = useControllerClock();
    const { data, error, reload } = useRepeatedQuery(
        (client, { signal, data: previews = NO_PREVIEWS, setData }) =>
            readPreviews(client, {
                refs: visibleRefs,
                range: createRange(getWallClockMs(), DEFAULT_DURATION_MS),
                previews,
                signal,
                onProgress: setData,
            }),
        [],
        UPDATE_INTERVAL_MS,
    );

    useEffect(reload, [reload, visibleRefs]);

    return { previewsByRef: data ?? NO_PREVIEWS, error, reload };
}
