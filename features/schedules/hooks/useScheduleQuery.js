import { useEffect, useRef } from 'react';

import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible.js';
import { useRepeatedQuery } from '../../../hooks/useRepeatedQuery.js';

/** Schedules change rarely, and only their present values are polled at the refresh interval. */
const REPEAT_INTERVAL_MS = 120_000;

/** A slow useRepeatedQuery that also runs whenever its screen returns, as after an edit. */
export function useScheduleQuery(load, dependencies = []) {
    const query = useRepeatedQuery(load, dependencies, REPEAT_INTERVAL_MS);
    const isVisible = useIsScreenVisible();
    const wasVisibleRef = useRef(true);
    const { reload } = query;

    useEffect(() => {
        if (isVisible && !wasVisibleRef.current) {
            reload();
        }
        wasVisibleRef.current = isVisible;
    }, [isVisible, reload]);

    return query;
}
