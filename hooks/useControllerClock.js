import { useMemo } from 'react';

import { useSessionStore } from './useStores.js';

function getPhoneOffsetMs() {
    return -new Date().getTimezoneOffset() * 60_000;
}

/**
 * Returns the controller's wall clock, and how far it is ahead of the phone's.
 * Until the controller reports a clock it is the phone's. The object changes when it does.
 * @returns {{getWallClockMs: () => number, driftMs: number}}
 */
export function useControllerClock() {
    const clockOffsetMs = useSessionStore((session) => session.clockOffsetMs);
    return useMemo(() => {
        const offsetMs = clockOffsetMs ?? getPhoneOffsetMs();
        return {
            getWallClockMs: () => Date.now() + offsetMs,
            driftMs: offsetMs - getPhoneOffsetMs(),
        };
    }, [clockOffsetMs]);
}
