import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';

import { useControllerQuery } from '../../../hooks/useControllerQuery.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible.js';
import { useIsConnected, usePreferencesStore } from '../../../hooks/useStores.js';
import { STALE_AFTER_MS } from '../../../services/session/createPointCache.js';

const STALE_CHECK_INTERVAL_MS = 5000;

/**
 * Polls the Present_Value of `schedules` while the screen is visible.
 * @returns {(schedule: object) => {value: *, isStale: boolean}}
 */
export function useScheduleValues(schedules) {
    const isVisible = useIsScreenVisible();
    const isConnected = useIsConnected();
    const refreshSec = usePreferencesStore((preferences) => preferences.refreshSec);
    const nowMs = useCurrentTime(STALE_CHECK_INTERVAL_MS);
    const refs = schedules.map(({ ref }) => ref);
    const { data, isLoading, isRefreshing, reload } = useControllerQuery(
        async (client, { signal }) => {
            const values = await client.readScheduleValues(refs, { signal });
            return { values, readAt: Date.now() };
        },
        schedules,
    );
    const isIdle = !isLoading && !isRefreshing;

    useEffect(() => {
        if (!isVisible || !isConnected || !isIdle) {
            return undefined;
        }
        const timer = setTimeout(reload, refreshSec * millisecondsInSecond);
        return () => clearTimeout(timer);
    }, [isVisible, isConnected, isIdle, refreshSec, reload]);

    return (schedule) => ({
        value: data ? data.values[refs.indexOf(schedule.ref)] : schedule.presentValue,
        isStale: !isConnected || nowMs - data?.readAt > STALE_AFTER_MS,
    });
}
