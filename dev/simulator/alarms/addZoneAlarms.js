import { EventState } from '../../../constants/bacnetEvents.js';

const FIRST_INSTANCE = 1001;
const INTERVAL_MINUTES = 7;

/** Adds `count` zone sensors in unacknowledged alarm, newest first, and returns their refs. */
export function addZoneAlarms(device, count) {
    return Array.from({ length: count }, (_, index) => {
        const ref = `analog-input:${FIRST_INSTANCE + index}`;
        const zoneName = `Zone ${index + 1}`;
        device.addPoint({ ref, name: `${zoneName} temp`, value: 81, units: 'degrees-fahrenheit' });
        device.alarms.addAlarm({
            ref,
            message: `${zoneName} too warm`,
            history: [
                { eventState: EventState.HIGH_LIMIT, ageMinutes: (index + 1) * INTERVAL_MINUTES },
            ],
        });
        return ref;
    });
}
