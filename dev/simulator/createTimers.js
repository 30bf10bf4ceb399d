/** Timeouts that can all be cancelled at once, when a device restarts or stops. */
export function createTimers() {
    const timers = new Set();

    function cancelTimer(timer) {
        clearTimeout(timer);
        timers.delete(timer);
    }

    return {
        cancelTimer,
        startTimer(callback, delayMs) {
            const timer = setTimeout(() => {
                timers.delete(timer);
                callback();
            }, delayMs);
            timers.add(timer);
            return timer;
        },
        cancelAllTimers() {
            timers.forEach(cancelTimer);
        },
    };
}
