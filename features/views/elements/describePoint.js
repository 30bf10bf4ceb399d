import { listPointStatuses } from '../../../utils/pointStatus.js';
import { NO_READING_TEXT } from '../../../utils/valueFormat.js';

const PLACEHOLDER_TEXT = '–';
const LOADING = { id: 'loading', label: 'Reading…', icon: 'timer-sand', tone: 'muted' };
const STALE = { id: 'stale', label: 'Not live', icon: 'clock-outline', tone: 'muted' };
const RENAMED = { id: 'renamed', label: 'Renamed · review', icon: 'tag-remove', tone: 'warning' };
const NO_READING = {
    id: 'no-reading',
    label: NO_READING_TEXT,
    icon: 'minus-circle-outline',
    tone: 'warning',
};

function listStatuses(point, { isRenamed, writePriority }) {
    if (!point) {
        return [LOADING];
    }
    const statuses = listPointStatuses(point, writePriority);
    if (statuses[0]?.id === 'missing') {
        return statuses;
    }
    const hasValue = point.value !== null;
    return [
        ...(isRenamed ? [RENAMED] : []),
        ...(hasValue && point.isStale ? [STALE] : []),
        ...statuses,
        ...(hasValue ? [] : [NO_READING]),
    ];
}

/**
 * Derives everything that an element shows of its point.
 * @param {object|undefined} point undefined until the first read.
 * @returns {{label: string, ownName: ?string, text: string, unitSymbol: string, isLive: boolean,
 *   isStateText: boolean, statuses: {id, label, icon, tone}[], accessibilityLabel: string}} `ownName` is the point's
 *   Object_Name where the label differs from it. `statuses` is empty for a normal, live reading.
 */
export function describePoint(element, point, { format, isRenamed, writePriority }) {
    const name = point?.name || element.pointName;
    const label = element.text || name || element.pointRef;
    const ownName = name && name !== label ? name : null;
    const hasValue = Boolean(point) && point.value !== null;
    const statuses = listStatuses(point, { isRenamed, writePriority });
    const spokenParts = [
        label,
        element.pointName && ownName,
        hasValue && format.formatValue(point.value),
        ...statuses.map((status) => status.label),
    ];
    return {
        label,
        ownName,
        text: hasValue ? format.formatReading(point.value) : PLACEHOLDER_TEXT,
        unitSymbol: hasValue ? format.unitSymbol : '',
        isStateText: hasValue && point.type !== 'analog',
        isLive: hasValue && !point.isStale,
        statuses,
        accessibilityLabel: spokenParts.filter(Boolean).join(', '),
    };
}
