import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getViewSettings, isPointRenamed } from '../services/session/commandRules.js';
import { useServices, useSessionStore } from './useStores.js';

/** Returns what the active view says about a point: `{ min, max, isDifference, isRenamed }`. */
export function usePointSettings(ref) {
    const settings = useSessionStore(({ view }) => getViewSettings(view, ref));
    const isRenamed = useStore(useServices().stores.points, ({ pointsByRef }) =>
        isPointRenamed(pointsByRef[ref], settings),
    );
    return useMemo(() => ({ ...settings, isRenamed }), [settings, isRenamed]);
}
