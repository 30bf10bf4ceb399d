import { useEffect } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useServices } from './useStores.js';

/** Keeps `refs` current for `usePoint` while the calling screen is visible. */
export function useLivePoints(refs) {
    const { session } = useServices();
    const isScreenVisible = useIsScreenVisible();
    const joinedRefs = refs.join(' ');

    useEffect(() => {
        if (isScreenVisible && joinedRefs) {
            return session.watchPoints(joinedRefs.split(' '));
        }
        return undefined;
    }, [session, isScreenVisible, joinedRefs]);
}
