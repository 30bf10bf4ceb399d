import { EventState, Transition } from '../../../constants/bacnetEvents.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { getUnitName } from '../../../constants/engineeringUnits.js';
import { isTransientFailure } from '../../bacnet/codec/deviceErrors.js';
import { getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { readPropertyReference } from '../../bacnet/codec/propertyReference.js';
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

/** Returns the property requests for one alarm, by the name of the result. */
function createRequests(summary) {
    const { ref } = summary;
    const textRequest = { ref, decode: readText, valueLength: TEXT_LENGTH_BYTES };
    const requests = {
        name: { ...textRequest, propertyId: PropertyId.OBJECT_NAME },
        description: { ...textRequest, propertyId: PropertyId.DESCRIPTION },
        messageText: {
            ...textRequest,
            propertyId: PropertyId.EVENT_MESSAGE_TEXTS,
            arrayIndex: getRaisingTransition(summary) + 1,
        },
    };
    if (getPointType(ref)?.type === 'analog') {
        requests.units = { ref, propertyId: PropertyId.UNITS };
    } else if (getObjectTypeName(ref) === 'event-enrollment') {
        requests.reference = {
            ref,
            propertyId: PropertyId.OBJECT_PROPERTY_REFERENCE,
            decode: readPropertyReference,
            valueLength: REFERENCE_LENGTH_BYTES,
        };
    }
    return requests;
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
    return getPointType(monitoredRef) ? monitoredRef : null;
}

function createDetails(summary, values, localDeviceRef) {
    const sourceName = values.name?.trim() || summary.ref;
    const subject = values.description?.trim() || sourceName;
    return {
        sourceName,
        message: values.messageText?.trim() || `${subject}: ${getStateText(summary)}`,
        units: typeof values.units === 'number' ? getUnitName(values.units) : null,
        pointRef: getPointRef(summary.ref, values.reference, localDeviceRef),
    };
}

/**
 * Reads the texts of each alarm in one batch. A property that the device refuses counts as absent.
 *
 * @returns {Promise<{details: {sourceName, message, units, pointRef}, isComplete: boolean}[]>}
 *     `isComplete` is false when the device was too busy to give a property.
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
        let isComplete = true;
        for (const name of Object.keys(requestsByAlarm[alarmIndex])) {
            values[name] = results[resultIndex].value;
            isComplete &&= !isTransientFailure(results[resultIndex].error);
            resultIndex += 1;
        }
        return { details: createDetails(summary, values, connection.deviceRef), isComplete };
    });
}
