import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useControllerQuery } from './useControllerQuery.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';

/**
 * A useControllerQuery that runs again `intervalMs` after each result while its screen is visible,
 * and at once when the screen returns after longer. `load` also receives `data`, the last result,
 * to build on, and `isUserRefresh`. That and `isRefreshing` cover only `refresh()`, so the repeats
 * show no spinner.
 */
export function useRepeatedQuery(load, dependencies, intervalMs) {
    const isScreenVisible = useIsScreenVisible();
    const [isUserRefresh, setIsUserRefresh] = useState(false);
    const dataRef = useRef(undefined);
    const settledAtRef = useRef(0);
    const query = useControllerQuery(
        (client, options) => load(client, { ...options, data: dataRef.current, isUserRefresh }),
        dependencies,
    );
    const { data, reload } = query;
    const isPending = query.isLoading || query.isRefreshing;

    if (isUserRefresh && !isPending) {
        setIsUserRefresh(false);
    }

    // A layout effect runs before the query's effect, so a new query never sees the last one's data.
    useLayoutEffect(() => {
        dataRef.current = data;
    }, [data]);

    useEffect(() => {
        settledAtRef.current = Date.now();
    }, [isPending]);

    useEffect(() => {
        if (isPending || !isScreenVisible) {
            return undefined;
        }
        const timer = setTimeout(reload, settledAtRef.current + intervalMs - Date.now());
        return () => clearTimeout(timer);
    }, [isPending, isScreenVisible, intervalMs, reload]);

    function refresh() {
        setIsUserRefresh(true);
        reload();
    }

    return { ...query, isRefreshing: isUserRefresh, refresh };
}
