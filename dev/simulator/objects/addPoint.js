import { PRIORITY_COUNT } from '../../../constants/bacnetObjects.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { getObjectTypeName } from '../../../services/bacnet/codec/objectRef.js';
import { definePointProperties } from './definePointProperties.js';

const VALUE_TAGS = {
    analog: ApplicationTag.REAL,
    binary: ApplicationTag.ENUMERATED,
    multi: ApplicationTag.UNSIGNED,
};

function createPriorityArray(slots) {
    return Array.from({ length: PRIORITY_COUNT }, (_, index) => slots[index + 1] ?? null);
}

/**
 * Adds an analog, binary or multi-state object. Outputs and values are commandable unless
 * `isCommandable` is false; `value` is then the Relinquish_Default, and `slots` maps priorities
 * to values. An omitted `min`, `max`, `states` or `description` is an absent property.
 */
export function addPoint(device, definition) {
    const { ref, name, description, units, states, min, max, slots = {} } = definition;
    const typeName = getObjectTypeName(ref);
    const isInput = typeName.endsWith('-input');
    const { isCommandable = !isInput } = definition;
    let baseValue = definition.value;

    const point = Object.assign(device.addObject(ref, { name, description }), {
        units,
        states,
        min,
        max,
        isInput,
        valueTag: VALUE_TAGS[typeName.split('-')[0]],
        covIncrement: definition.covIncrement ?? 0.1,
        priorityArray: isCommandable ? createPriorityArray(slots) : null,
        statusFlags: {
            isInAlarm: false,
            isFault: false,
            isOverridden: false,
            isOutOfService: false,
        },
        eventState: 0,

        getValue: () => point.priorityArray?.find((slot) => slot !== null) ?? baseValue,
        getBaseValue: () => baseValue,

        /** Sets the reading, or the Relinquish_Default of a commandable point. */
        setValue(value) {
            baseValue = value;
        },

        /** Commands the point from inside the device. A null `value` empties the slot. */
        writeSlot(priority, value) {
            point.priorityArray[priority - 1] = value;
        },
    });

    for (const [propertyId, property] of Object.entries(definePointProperties(device, point))) {
        device.setProperty(ref, Number(propertyId), property);
    }
    return point;
}
