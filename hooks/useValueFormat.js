import { useMemo } from 'react';

import { createValueFormat } from '../utils/valueFormat.js';
import { usePointSettings } from './usePointSettings.js';
import { usePreferencesStore } from './useStores.js';

/**
 * Returns the ValueFormat of a point ({ ref, type, units, states }) for the user's temperature
 * units and the active view's temperature-difference mark. `point` may be undefined while it loads.
 */
export function useValueFormat(point) {
    const { ref, type, units, states } = point ?? {};
    const tempUnits = usePreferencesStore((preferences) => preferences.tempUnits);
    const { isDifference } = usePointSettings(ref);
    return useMemo(
        () => createValueFormat({ type, units, states }, { tempUnits, isDifference }),
        [type, units, states, tempUnits, isDifference],
    );
}
