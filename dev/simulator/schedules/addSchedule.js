import { STATUS_FLAG_NAMES } from '../../../constants/bacnetObjects.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { encodeScheduleValue } from '../../../services/bacnet/codec/schedule.js';
import { encodeDateRange } from '../../../services/bacnet/codec/schedulePeriod.js';
import { evaluateSchedule } from '../../../services/controller/schedules/evaluateSchedule.js';
import { defineValue, DevicePropertyId as Id } from '../objects/properties.js';
import { defineScheduleArrays } from './defineScheduleArrays.js';
import { buildWeek, UNBOUNDED_PERIOD } from './scheduleBuilders.js';

const { BIT_STRING, BOOLEAN, ENUMERATED, UNSIGNED } = ApplicationTag;
const NO_FAULT_DETECTED = 0;

const DEFAULT_DEFINITION = {
    /** A key of DATATYPE_TAGS. A write with any other datatype is refused. */
    datatype: 'real',
    defaultValue: null,
    /** Null, here or for `exceptions`, makes the property absent. */
    weekly: buildWeek(),
    exceptions: [],
    /** The results of addCalendar. */
    calendars: {},
    effectivePeriod: UNBOUNDED_PERIOD,
    targetRefs: [],
    priorityForWriting: 15,
    /** For one day or exception. A write beyond either limit is refused as value-out-of-range. */
    maxEntryCount: 40,
    maxExceptionCount: 64,
    /** Whether index 0 of Exception_Schedule is writable. */
    isResizableByIndex: true,
};

/**
 * Adds a Schedule object that commands the points in `targetRefs`.
 * @returns {object} Its live state, which is also `device.getObject(ref).schedule`. Assign
 *     `weekly` or `exceptions` to act as another tool.
 */
export function addSchedule(device, definition) {
    const schedule = { ...DEFAULT_DEFINITION, ...definition };
    const { datatype, defaultValue, targetRefs, priorityForWriting } = schedule;
    let presentValue = defaultValue;
    let commandedValue;

    /** Outside the effective period, the value stays as it is and nothing is commanded. */
    function runSchedule(wallClockMs) {
        const { isInEffect, value } = evaluateSchedule(schedule, wallClockMs);
        if (isInEffect && value !== commandedValue) {
            presentValue = value;
            commandedValue = value;
            targetRefs.forEach((ref) => device.getPoint(ref).writeSlot(priorityForWriting, value));
        }
    }

    function encodePresentValue(writer) {
        runSchedule(device.getWallClockMs());
        encodeScheduleValue(writer, presentValue, datatype);
    }

    function encodeReferences(writer) {
        targetRefs.forEach((ref) =>
            writer.writeObjectRef(ref, 0).writeEnumerated(Id.PRESENT_VALUE, 1),
        );
    }

    device.addObject(schedule.ref, {
        name: schedule.name,
        properties: {
            ...defineScheduleArrays(schedule),
            [Id.PRESENT_VALUE]: { encode: encodePresentValue },
            [Id.SCHEDULE_DEFAULT]: {
                encode: (writer) => encodeScheduleValue(writer, defaultValue, datatype),
            },
            [Id.EFFECTIVE_PERIOD]: {
                encode: (writer) => encodeDateRange(writer, schedule.effectivePeriod),
            },
            [Id.LIST_OF_OBJECT_PROPERTY_REFERENCES]: { encode: encodeReferences },
            [Id.PRIORITY_FOR_WRITING]: defineValue(UNSIGNED, priorityForWriting),
            [Id.STATUS_FLAGS]: defineValue(
                BIT_STRING,
                STATUS_FLAG_NAMES.map(() => false),
            ),
            [Id.RELIABILITY]: defineValue(ENUMERATED, NO_FAULT_DETECTED),
            [Id.OUT_OF_SERVICE]: defineValue(BOOLEAN, false),
        },
    });
    device.getObject(schedule.ref).schedule = schedule;
    device.addTickListener(({ wallClockMs }) => runSchedule(wallClockMs));
    runSchedule(device.getWallClockMs());
    return schedule;
}
