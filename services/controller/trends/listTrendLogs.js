import { WILDCARD_INSTANCE } from '../../../constants/bacnetObjects.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { MS_PER_HUNDREDTH } from '../../../utils/wallClock.js';
import { LoggingType } from '../../bacnet/codec/logRecord.js';
import { getObjectInstance, getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { readPropertyReference } from '../../bacnet/codec/propertyReference.js';
import { readNamedProperties } from '../device/readNamedProperties.js';
import { readText } from '../device/readText.js';
import { getPointType } from '../points/pointTypes.js';

const LOG_SOURCE_LENGTH_BYTES = 12;
const LOG_READS = {
    name: { propertyId: PropertyId.OBJECT_NAME, decode: readText },
    source: {
        propertyId: PropertyId.LOG_DEVICE_OBJECT_PROPERTY,
        decode: readPropertyReference,
        valueLength: LOG_SOURCE_LENGTH_BYTES,
    },
    logInterval: { propertyId: PropertyId.LOG_INTERVAL },
    loggingType: { propertyId: PropertyId.LOGGING_TYPE },
    enable: { propertyId: PropertyId.ENABLE },
};

/** Returns the type of point whose Present_Value `source` names, or null. */
function getSourcePointType(source) {
    if (source?.propertyId !== PropertyId.PRESENT_VALUE) {
        return null;
    }
    return getPointType(source.ref)?.type ?? null;
}

function isOwnPoint(source, deviceRef) {
    const isOwnDevice =
        source.deviceRef === null ||
        source.deviceRef === deviceRef ||
        getObjectInstance(source.deviceRef) === WILDCARD_INSTANCE;
    return isOwnDevice && getObjectInstance(source.ref) !== WILDCARD_INSTANCE;
}

function createLog(ref, results, deviceRef) {
    const source = results.source.value;
    const logInterval = results.logInterval.value;
    const loggingType = results.loggingType.value ?? null;
    const pointType = getSourcePointType(source);
    // Devices older than Logging_Type mark a change-of-value log with a Log_Interval of 0.
    const isChangeOfValue =
        loggingType === null ? logInterval === 0 : loggingType === LoggingType.COV;
    const isPolled = (loggingType ?? LoggingType.POLLED) === LoggingType.POLLED && logInterval > 0;
    return {
        ref,
        name: results.name.value ?? ref,
        pointRef: pointType !== null && isOwnPoint(source, deviceRef) ? source.ref : null,
        point: { name: null, type: pointType ?? 'analog', units: null, states: null },
        intervalMs: isPolled ? logInterval * MS_PER_HUNDREDTH : null,
        isChangeOfValue,
        isEnabled: results.enable.value !== false,
    };
}

function addPointDescription(log, point) {
    if (point === undefined || point.errorCode !== null) {
        return log;
    }
    const { name, type, units, states } = point;
    return { ...log, point: { name, type, units, states } };
}

/** Implements `listTrendLogs` (see createTrendCalls.js). */
export async function listTrendLogs(connection, readPoints, { signal }) {
    const objectRefs = await connection.listObjects({ signal });
    const logRefs = objectRefs.filter((ref) => getObjectTypeName(ref) === 'trend-log');
    const objects = logRefs.map((ref) => ({ ref, reads: LOG_READS }));
    const results = await readNamedProperties(connection, objects, { signal });
    const logs = logRefs.map((ref, index) => createLog(ref, results[index], connection.deviceRef));

    const pointRefs = new Set(logs.map((log) => log.pointRef).filter((ref) => ref !== null));
    const points = await readPoints([...pointRefs], { signal });
    const pointsByRef = new Map(points.map((point) => [point.ref, point]));
    return logs.map((log) => addPointDescription(log, pointsByRef.get(log.pointRef)));
}
