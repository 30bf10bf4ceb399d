import { Units } from './unitsAndStates.js';

export function defineSensor(instance, name, value, units) {
    return { ref: `analog-input:${instance}`, name, value, units };
}

/** A 0-100 % output that the controller's program holds at `value`. */
export function defineActuator(instance, name, value) {
    const ref = `analog-output:${instance}`;
    return { ref, name, value: 0, units: Units.PERCENT, min: 0, max: 100, slots: { 16: value } };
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
