import { useEffect, useRef } from 'react';

import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible.js';

/** Calls `reload` each time that the screen becomes visible again. */
export function useReloadOnReturn(reload) {
    const isVisible = useIsScreenVisible();
    const wasVisibleRef = useRef(true);
    useEffect(() => {
        if (isVisible && !wasVisibleRef.current) {
            reload();
        }
        wasVisibleRef.current = isVisible;
    }, [isVisible, reload]);
}
