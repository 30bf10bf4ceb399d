import { createStore } from 'zustand/vanilla';

/**
 * The alarms of the connected controller, written by the alarm monitor.
 *
 * - `alarms`: newest first, or null before the first successful read.
 * - `error`: the PlenumError of the latest read, or null. Its code is NOT_SUPPORTED for a
 *   controller without alarm services.
 */
export function createAlarmsStore() {
    return createStore(() => ({ alarms: null, error: null }));
}
