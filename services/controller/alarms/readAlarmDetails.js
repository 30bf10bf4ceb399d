import { EventState, Transition } from '../../../constants/bacnetEvents.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { getUnitName } from '../../../constants/engineeringUnits.js';
import { isTransientFailure } from '../../bacnet/codec/deviceErrors.js';
import { getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { readPropertyReference } from '../../bacnet/codec/propertyReference.js';
import { readNamedProperties } from '../device/readNamedProperties.js';
import { readText } from '../device/readText.js';
import { getPointType } from '../points/pointTypes.js';
import { getRaisingTransition } from './eventRules.js';

const TEXT_LENGTH_BYTES = 40;
const REFERENCE_LENGTH_BYTES = 15;
const STATE_TEXTS = {
    [EventState.HIGH_LIMIT]: 'above high limit',
    [EventState.LOW_LIMIT]: 'below low limit',
    [EventState.LIFE_SAFETY_ALARM]: 'life safety alarm',
};

const TEXT_READ = { decode: readText, valueLength: TEXT_LENGTH_BYTES };

function createReads(summary) {
    const reads = {
        name: { ...TEXT_READ, propertyId: PropertyId.OBJECT_NAME },
        description: { ...TEXT_READ, propertyId: PropertyId.DESCRIPTION },
        messageText: {
            ...TEXT_READ,
            propertyId: PropertyId.EVENT_MESSAGE_TEXTS,
            arrayIndex: getRaisingTransition(summary) + 1,
        },
    };
    if (getPointType(summary.ref)?.type === 'analog') {
        reads.units = { propertyId: PropertyId.UNITS };
    } else if (getObjectTypeName(summary.ref) === 'event-enrollment') {
        reads.reference = {
            propertyId: PropertyId.OBJECT_PROPERTY_REFERENCE,
            decode: readPropertyReference,
            valueLength: REFERENCE_LENGTH_BYTES,
        };
    }
    return reads;
}

function describeEventState(summary) {
    if (getRaisingTransition(summary) === Transition.TO_FAULT) {
        return 'fault';
    }
    return STATE_TEXTS[summary.eventState] ?? 'alarm';
}

/** An Event Enrollment object monitors another object, which may be in another device. */
function getPointRef(ref, reference, localDeviceRef) {
    const isLocal = reference && (reference.deviceRef ?? localDeviceRef) === localDeviceRef;
    const monitoredRef = isLocal ? reference.ref : ref;
    return getPointType(monitoredRef) ? monitoredRef : null;
}

function createDetails(summary, results, localDeviceRef) {
    const { name, description, messageText, units, reference } = results;
    const sourceName = name.value?.trim() || summary.ref;
    const subject = description.value?.trim() || sourceName;
    return {
        sourceName,
        message: messageText.value?.trim() || `${subject}: ${describeEventState(summary)}`,
        units: typeof units?.value === 'number' ? getUnitName(units.value) : null,
        pointRef: getPointRef(summary.ref, reference?.value, localDeviceRef),
    };
}

/**
 * Reads the texts of each alarm in one batch. A property that the device refuses counts as absent.
 *
 * @returns {Promise<{details: {sourceName, message, units, pointRef}, isComplete: boolean}[]>}
 *     `isComplete` is false when the device was too busy to give a property.
 */
export async function readAlarmDetails(connection, summaries, options) {
    const objects = summaries.map((summary) => ({ ref: summary.ref, reads: createReads(summary) }));
    return (await readNamedProperties(connection, objects, options)).map((results, index) => ({
        details: createDetails(summaries[index], results, connection.deviceRef),
        isComplete: !Object.values(results).some(({ error }) => isTransientFailure(error)),
    }));
}
