import { EventState, Transition } from '../../../constants/bacnetEvents.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { getUnitName } from '../../../constants/engineeringUnits.js';
import { getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { getRaisingTransition } from './eventRules.js';

const TEXT_LENGTH_BYTES = 40;
const REFERENCE_LENGTH_BYTES = 15;
const POINT_REF_PATTERN = /^(analog|binary|multi-state)-(input|output|value):/;
const STATE_TEXTS = {
    [EventState.HIGH_LIMIT]: 'above high limit',
    [EventState.LOW_LIMIT]: 'below low limit',
    [EventState.LIFE_SAFETY_ALARM]: 'life safety alarm',
};

/** Reads the object and the optional device of a BACnetDeviceObjectPropertyReference. */
function readReference(reader) {
    const ref = reader.readObjectRef(0);
    while (!reader.isAtEnd() && !reader.hasContextTag(3)) {
        reader.skipValue();
    }
    return { ref, deviceRef: reader.isAtEnd() ? null : reader.readObjectRef(3) };
}

/** Returns the property requests for one alarm, by the name of the result. */
function createRequests(summary) {
    const { ref } = summary;
    const typeName = getObjectTypeName(ref);
    const requests = {
        name: { ref, propertyId: PropertyId.OBJECT_NAME, valueLength: TEXT_LENGTH_BYTES },
        description: { ref, propertyId: PropertyId.DESCRIPTION, valueLength: TEXT_LENGTH_BYTES },
        messageText: {
            ref,
            propertyId: PropertyId.EVENT_MESSAGE_TEXTS,
            arrayIndex: getRaisingTransition(summary) + 1,
            valueLength: TEXT_LENGTH_BYTES,
        },
    };
    if (typeName.startsWith('analog-')) {
        requests.units = { ref, propertyId: PropertyId.UNITS };
    } else if (typeName === 'event-enrollment') {
        requests.reference = {
            ref,
            propertyId: PropertyId.OBJECT_PROPERTY_REFERENCE,
            decode: readReference,
            valueLength: REFERENCE_LENGTH_BYTES,
        };
    }
    return requests;
}

function trimText(value) {
    return typeof value === 'string' ? value.trim() : '';
}

function getStateText(summary) {
    if (getRaisingTransition(summary) === Transition.TO_FAULT) {
        return 'fault';
    }
    return STATE_TEXTS[summary.eventState] ?? 'alarm';
}

/** An Event Enrollment object monitors another object, which may be in another device. */
function getPointRef(ref, reference, localDeviceRef) {
    const isLocal = reference && (reference.deviceRef ?? localDeviceRef) === localDeviceRef;
    const monitoredRef = isLocal ? reference.ref : ref;
    return POINT_REF_PATTERN.test(monitoredRef) ? monitoredRef : null;
}

function createDetails(summary, values, localDeviceRef) {
    const sourceName = trimText(values.name) || summary.ref;
    const subject = trimText(values.description) || sourceName;
    return {
        sourceName,
        message: trimText(values.messageText) || `${subject}: ${getStateText(summary)}`,
        units: typeof values.units === 'number' ? getUnitName(values.units) : null,
        pointRef: getPointRef(summary.ref, values.reference, localDeviceRef),
    };
}

/**
 * Reads the texts of each alarm in one batch. A property that the device refuses counts as absent.
 *
 * @returns {Promise<{sourceName: string, message: string, units: ?string, pointRef: ?string}[]>}
 */
export async function readAlarmDetails(connection, summaries, options) {
    const requestsByAlarm = summaries.map(createRequests);
    const results = await connection.readProperties(
        requestsByAlarm.flatMap((requests) => Object.values(requests)),
        options,
    );
    let resultIndex = 0;
    return summaries.map((summary, alarmIndex) => {
        const values = {};
        for (const name of Object.keys(requestsByAlarm[alarmIndex])) {
            values[name] = results[resultIndex].value;
            resultIndex += 1;
        }
        return createDetails(summary, values, connection.deviceRef);
    });
}
