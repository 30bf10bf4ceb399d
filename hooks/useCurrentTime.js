import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the phone's epoch time in ms, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = millisecondsInSecond) {
    const [nowMs, setNowMs] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return nowMs;
}
