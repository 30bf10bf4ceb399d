import { ErrorCode } from '../constants/errorCodes.js';
import { isOverridePriority } from './priorities.js';

const FLAG_STATUSES = [
    { id: 'fault', label: 'Fault', icon: 'alert', tone: 'warning' },
    { id: 'in-alarm', label: 'In alarm', icon: 'alert-circle', tone: 'alarm' },
    { id: 'out-of-service', label: 'Out of service', icon: 'power-plug-off', tone: 'warning' },
    {
        id: 'overridden',
        label: 'Overridden at the equipment',
        icon: 'toggle-switch',
        tone: 'accent',
    },
];

/** Returns a point's abnormal conditions, most urgent first, as `{ id, label, icon, tone }`. */
export function listPointStatuses(point, writePriority) {
    if (point.errorCode === ErrorCode.POINT_NOT_FOUND) {
        return [
            {
                id: 'missing',
                label: 'Point not found',
                icon: 'help-circle-outline',
                tone: 'warning',
            },
        ];
    }
    const statuses = FLAG_STATUSES.filter((status) => point.statusFlags.includes(status.id));
    if (isOverridePriority(point.activePriority, writePriority)) {
        const label = `Override · priority ${point.activePriority}`;
        statuses.push({ id: 'override', label, icon: 'hand-back-right', tone: 'accent' });
    }
    return statuses;
}

/** Returns the Material Community icon for what a point measures or commands. */
export function getPointIcon({ type, units, writable, value }) {
    if (type === 'binary') {
        return value === 0 ? 'toggle-switch-off-outline' : 'toggle-switch-outline';
    }
    if (type === 'multistate') {
        return 'format-list-bulleted';
    }
    if (writable) {
        return 'tune-variant';
    }
    if (units === 'percent-relative-humidity') {
        return 'water-outline';
    }
    return units?.startsWith('degrees') ? 'thermometer' : 'gauge';
}

/** Returns a point's name, or its ref when it has none. */
export function getPointTitle({ name, ref }) {
    return name || ref;
}
