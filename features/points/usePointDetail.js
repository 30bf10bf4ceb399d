import { useEffect, useState } from 'react';

import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { usePreferencesStore } from '../../hooks/useStores.js';

/**
 * Reads a PointDetail at the refresh interval. `showPoint(point)` displays a command's read-back,
 * and restarts the read, so that a reply requested before the command cannot replace it.
 */
export function usePointDetail(ref) {
    const refreshSec = usePreferencesStore((preferences) => preferences.refreshSec);
    const [readBack, setReadBack] = useState(null);
    const { data, error, isLoading, isRefreshing, reload } = useControllerQuery(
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

    function showPoint(point) {
        setReadBack(point);
        reload();
    }

    const point = readBack && readBack.readAt >= data?.readAt ? readBack : data;
    return { point, error, reload, showPoint };
}
