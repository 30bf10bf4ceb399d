import { useEffect, useRef, useState } from 'react';

import { useControllerQuery } from '../../../hooks/useControllerQuery.js';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible.js';

/**
 * A useControllerQuery that also runs each time its screen becomes visible again, because
 * schedules change in the meantime. `isRefreshing` covers only `refresh()`, the user's own request.
 */
export function useScheduleQuery(load, dependencies) {
    const query = useControllerQuery(load, dependencies);
    const isVisible = useIsScreenVisible();
    const wasVisibleRef = useRef(true);
    const [isUserRequest, setIsUserRequest] = useState(false);
    const { reload } = query;

    if (isUserRequest && !query.isRefreshing) {
        setIsUserRequest(false);
    }

    useEffect(() => {
        if (isVisible && !wasVisibleRef.current) {
            reload();
        }
        wasVisibleRef.current = isVisible;
    }, [isVisible, reload]);

    function refresh() {
        setIsUserRequest(true);
        reload();
    }

    return { ...query, isRefreshing: isUserRequest, refresh };
}
