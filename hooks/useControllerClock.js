import { useMemo } from 'react';

import { getPhoneOffsetMs } from '../utils/wallClock.js';
import { useSessionStore } from './useStores.js';

/**
 * Returns the controller's wall clock, and how far it is ahead of the phone's.
 * Until the controller reports a clock it is the phone's. The object changes when it does.
 * @returns {{getWallClockMs: () => number, driftMs: number}}
 */
export function useControllerClock() {
    const clockOffsetMs = useSessionStore((session) => session.clockOffsetMs);
    return useMemo(() => {
        const phoneOffsetMs = getPhoneOffsetMs();
        const offsetMs = clockOffsetMs ?? phoneOffsetMs;
        return {
            getWallClockMs: () => Date.now() + offsetMs,
            driftMs: offsetMs - phoneOffsetMs,
        };
    }, [clockOffsetMs]);
}
