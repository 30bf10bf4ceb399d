import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/useStores.js';

/**
 * Acknowledges `alarms`, and on a later attempt only those that failed. `finishedCount` is null
 * between attempts. `stop` and unmounting cancel the alarms that have not been sent.
 */
export function useAcknowledgement(alarms) {
    const { alarmMonitor, haptics } = useServices();
    const [failures, setFailures] = useState([]);
    const [finishedCount, setFinishedCount] = useState(null);
    const attemptRef = useRef(null);

    useEffect(() => () => attemptRef.current?.abort(), []);

    const remainingAlarms = failures.length > 0 ? failures.map(({ alarm }) => alarm) : alarms;

    /** Resolves to whether every alarm is acknowledged. */
    async function acknowledge(note) {
        if (attemptRef.current) {
            return false;
        }
        attemptRef.current = new AbortController();
        setFinishedCount(0);
        const nextFailures = await alarmMonitor.acknowledgeAlarms(remainingAlarms, note, {
            signal: attemptRef.current.signal,
            onProgress: setFinishedCount,
        });
        attemptRef.current = null;
        setFailures(nextFailures);
        setFinishedCount(null);
        if (nextFailures.length > 0) {
            haptics.playError();
            return false;
        }
        haptics.playSuccess();
        return true;
    }

    return {
        remainingAlarms,
        failures,
        finishedCount,
        acknowledge,
        stop: () => attemptRef.current?.abort(),
    };
}
