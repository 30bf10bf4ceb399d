import { useEffect } from 'react';

import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { usePreferencesStore } from '../../hooks/useStores.js';

/**
 * Reads a PointDetail at the refresh interval. `showPoint(point)` displays a command's read-back,
 * if it has one, and reads the point again.
 */
export function usePointDetail(ref) {
    const refreshSec = usePreferencesStore((preferences) => preferences.refreshSec);
    const { data, error, isLoading, isRefreshing, reload, replaceData } = useControllerQuery(
        (client, { signal }) => client.readPoint(ref, { signal }),
        [ref],
    );
    const isReading = isLoading || isRefreshing;

    useEffect(() => {
        if (isReading || data === undefined) {
            return undefined;
        }
        const timer = setTimeout(reload, refreshSec * 1000);
        return () => clearTimeout(timer);
    }, [isReading, data, refreshSec, reload]);

    const showPoint = (point) => (point ? replaceData(point) : reload());
    return { point: data, error, reload, showPoint };
}
