import { useStore } from 'zustand';

import { UNACKNOWLEDGED_STATES } from '../constants/alarms.js';
import { useServices } from './useStores.js';

function selectBadgeCount({ alarms, error }) {
    if (alarms === null || error !== null) {
        return null;
    }
    return alarms.filter((alarm) => UNACKNOWLEDGED_STATES.includes(alarm.state)).length;
}

/** Returns the number of unacknowledged alarms, or null when it is unknown or not supported. */
export function useAlarmBadge() {
    return useStore(useServices().stores.alarms, selectBadgeCount);
}
