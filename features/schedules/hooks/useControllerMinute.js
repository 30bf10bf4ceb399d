import { millisecondsInMinute } from 'date-fns/constants';

import { useControllerClock } from '../../../hooks/useControllerClock.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

const CHECK_INTERVAL_MS = 5000;

/** Returns the controller's wall-clock time, rounded down to the minute, and follows it. */
export function useControllerMinute() {
    const clock = useControllerClock();
    useCurrentTime(CHECK_INTERVAL_MS);
    return Math.floor(clock.getWallClockMs() / millisecondsInMinute) * millisecondsInMinute;
}
