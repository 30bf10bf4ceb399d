/** The priority at which a controller's own program commands its outputs. */
const PROGRAM_PRIORITY = 16;
const ACTUATOR_RATE = 0.3;

export function clampPercent(value) {
    return Math.min(100, Math.max(0, value));
}

/** A sine wave of amplitude 1 that starts at 0, for sensor noise and slow load changes. */
export function getWave(time, period) {
    return Math.sin((2 * Math.PI * time) / period);
}

/** Moves a sensor by the fraction `rate` of its distance to `target`: a first-order lag. */
export function moveSensor(point, target, rate) {
    const value = point.getValue();
    point.setValue(value + (target - value) * rate);
}

export function commandOutput(point, value) {
    point.writeSlot(PROGRAM_PRIORITY, value);
}

/** Moves the program's command of a 0-100 % output towards `targetPercent`. */
export function moveActuator(point, targetPercent) {
    const percent = point.priorityArray[PROGRAM_PRIORITY - 1] ?? point.getValue();
    const nextPercent = percent + (clampPercent(targetPercent) - percent) * ACTUATOR_RATE;
    commandOutput(point, Math.round(nextPercent * 10) / 10);
}

/** Moves a controller's outside air sensor (°F) with the weather that the whole site shares. */
export function moveOutsideTemp(point, tickCount) {
    moveSensor(point, 84.6 + 1.2 * getWave(tickCount, 1800), 0.1);
}
