export const FAHRENHEIT = 'degrees-fahrenheit';
export const INCHES_OF_WATER = 'inches-of-water';
export const PERCENT = 'percent';
export const CFM = 'cubic-feet-per-minute';
export const PSI = 'pounds-force-per-square-inch';
export const OFF_ON = ['Off', 'On'];
export const STOP_START = ['Stop', 'Start'];
export const STOPPED_RUNNING = ['Stopped', 'Running'];
export const DISABLED_ENABLED = ['Disabled', 'Enabled'];
export const NORMAL_ALARM = ['Normal', 'Alarm'];
export const OCCUPANCY_STATES = ['Unoccupied', 'Occupied'];

export function defineSensor(instance, name, value, units) {
    return { ref: `analog-input:${instance}`, name, value, units };
}

/** A 0-100 % output that the controller's program holds at `value`. */
export function defineActuator(instance, name, value) {
    const ref = `analog-output:${instance}`;
    return { ref, name, value: 0, units: PERCENT, min: 0, max: 100, slots: { 16: value } };
}

export function defineSetpoint(instance, name, value, units, [min, max]) {
    return { ref: `analog-value:${instance}`, name, value, units, min, max };
}

/** A start/stop output that the controller's program holds at `value`. */
export function defineCommand(instance, name, value, states) {
    return { ref: `binary-output:${instance}`, name, value: 0, states, slots: { 16: value } };
}

export function defineState(ref, name, value, states) {
    return { ref, name, value, states };
}

/** Adds each definition to `device` and returns the points under the same keys. */
export function addPoints(device, definitions) {
    return Object.fromEntries(
        Object.entries(definitions).map(([key, definition]) => [key, device.addPoint(definition)]),
    );
}
