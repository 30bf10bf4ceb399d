import { createDevice } from './createDevice.js';

const NAME_LENGTH = 20;

/** Repeats every 10 points: 6 analog, 3 binary and 1 multi-state. */
const POINT_TEMPLATES = [
    { typeName: 'analog-input', units: 'degrees-fahrenheit' },
    { typeName: 'analog-input', units: 'cubic-feet-per-minute' },
    { typeName: 'analog-input', units: 'inches-of-water' },
    { typeName: 'analog-output', units: 'percent' },
    { typeName: 'analog-value', units: 'degrees-fahrenheit' },
    { typeName: 'analog-value', units: 'percent' },
    { typeName: 'binary-input', states: ['Off', 'On'] },
    { typeName: 'binary-output', states: ['Stop', 'Start'] },
    { typeName: 'binary-value', states: ['Disabled', 'Enabled'] },
    { typeName: 'multi-state-value', states: ['Off', 'Heat', 'Cool'] },
];

function definePoint(instance) {
    const { typeName, units, states } = POINT_TEMPLATES[(instance - 1) % POINT_TEMPLATES.length];
    const firstState = typeName.startsWith('binary') ? 0 : 1;
    const stateOffset = Math.floor(instance / POINT_TEMPLATES.length);
    return {
        ref: `${typeName}:${instance}`,
        name: `Generated ${String(instance).padStart(NAME_LENGTH - 'Generated '.length, '0')}`,
        value: states ? firstState + (stateOffset % states.length) : instance + 0.5,
        units,
        states,
    };
}

/**
 * Creates a device with `pointCount` constant points that have 20-character names. Each analog
 * point has its own value, its instance + 0.5, so a value on the wrong point shows. Other
 * settings are those of createDevice.
 */
export function createGeneratedDevice({ pointCount, ...settings }) {
    const device = createDevice({ name: 'Generated device', ...settings });
    for (let instance = 1; instance <= pointCount; instance++) {
        device.addPoint(definePoint(instance));
    }
    return device;
}
