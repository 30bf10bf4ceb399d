import { millisecondsInSecond } from 'date-fns/constants';

import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useRepeatedQuery } from '../../../hooks/useRepeatedQuery.js';
import { useIsConnected, usePreferencesStore } from '../../../hooks/useStores.js';
import { isStaleAge } from '../../../services/session/createPointCache.js';

const STALE_CHECK_INTERVAL_MS = 5000;

/**
 * Polls the Present_Value of `schedules` while the screen is visible.
 * @returns {(schedule: object) => {value: *, isStale: boolean}}
 */
export function useScheduleValues(schedules) {
    const isConnected = useIsConnected();
    const refreshSec = usePreferencesStore((preferences) => preferences.refreshSec);
    const nowMs = useCurrentTime(STALE_CHECK_INTERVAL_MS);
    const refs = schedules.map(({ ref }) => ref);
    const { data, error } = useRepeatedQuery(
        async (client, { signal }) => ({
            values: await client.readScheduleValues(refs, { signal }),
            readAt: Date.now(),
        }),
        schedules,
        refreshSec * millisecondsInSecond,
    );
    const isOutdated = data ? isStaleAge(nowMs - data.readAt) : Boolean(error);

    return (schedule) => ({
        value: data ? data.values[refs.indexOf(schedule.ref)] : schedule.presentValue,
        isStale: !isConnected || isOutdated,
    });
}
