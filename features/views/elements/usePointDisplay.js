import { usePoint } from '../../../hooks/usePoint.js';
import { usePointSettings } from '../../../hooks/usePointSettings.js';
import { usePreferencesStore } from '../../../hooks/useStores.js';
import { useValueFormat } from '../../../hooks/useValueFormat.js';
import { describePoint } from './describePoint.js';

/** Returns describePoint's result for an element, and its `point`. Only that point renders it again. */
export function usePointDisplay(element) {
    const point = usePoint(element.pointRef);
    const format = useValueFormat(point);
    const { isRenamed } = usePointSettings(element.pointRef);
    const writePriority = usePreferencesStore((preferences) => preferences.writePriority);
    return { point, ...describePoint(element, point, { format, isRenamed, writePriority }) };
}
