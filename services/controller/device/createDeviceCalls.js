import { SYSTEM_STATUS_NAMES } from '../../../constants/bacnetObjects.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { toWallClockMs } from '../../../utils/wallClock.js';
import { isRefusal } from '../../bacnet/codec/deviceErrors.js';
import { getObjectInstance, getObjectTypeName } from '../../bacnet/codec/objectRef.js';
import { readIdentity } from './identifyDevice.js';
import { readNamedProperties } from './readNamedProperties.js';
import { readText } from './readText.js';

const TEXT_LENGTH = 40;
const SUBORDINATE_LENGTH = 10;

const readUnsigned = (reader) => reader.readUnsigned();
const defineTextRead = (propertyId) => ({ propertyId, decode: readText, valueLength: TEXT_LENGTH });

function readSystemStatus(reader) {
    const status = reader.readEnumerated();
    return SYSTEM_STATUS_NAMES[status] ?? `status ${status}`;
}

const DEVICE_INFO_READS = {
    name: defineTextRead(PropertyId.OBJECT_NAME),
    vendorName: defineTextRead(PropertyId.VENDOR_NAME),
    vendorId: { propertyId: PropertyId.VENDOR_IDENTIFIER, decode: readUnsigned },
    modelName: defineTextRead(PropertyId.MODEL_NAME),
    firmwareRevision: defineTextRead(PropertyId.FIRMWARE_REVISION),
    applicationSoftwareVersion: defineTextRead(PropertyId.APPLICATION_SOFTWARE_VERSION),
    location: defineTextRead(PropertyId.LOCATION),
    description: defineTextRead(PropertyId.DESCRIPTION),
    protocolRevision: { propertyId: PropertyId.PROTOCOL_REVISION, decode: readUnsigned },
    systemStatus: { propertyId: PropertyId.SYSTEM_STATUS, decode: readSystemStatus },
    objectCount: { propertyId: PropertyId.OBJECT_LIST, arrayIndex: 0, decode: readUnsigned },
};

async function readDeviceInfo(connection, { signal } = {}) {
    const ref = connection.deviceRef;
    const objects = [{ ref, reads: DEVICE_INFO_READS }];
    const [results] = await readNamedProperties(connection, objects, { signal });
    const entries = Object.entries(results).map(([field, { value }]) => [field, value ?? null]);
    return { deviceInstance: getObjectInstance(ref), ...Object.fromEntries(entries) };
}

async function readClock(connection, { signal } = {}) {
    const ref = connection.deviceRef;
    const dateRead = {
        ref,
        propertyId: PropertyId.LOCAL_DATE,
        decode: (reader) => reader.readDate(),
    };
    const timeRead = {
        ref,
        propertyId: PropertyId.LOCAL_TIME,
        decode: (reader) => reader.readTime(),
    };
    const [date, time] = await connection.readProperties([dateRead, timeRead], { signal });
    return date.error || time.error ? null : toWallClockMs(date.value, time.value);
}

/** Reads an array that the object may lack or refuse; either gives no elements. */
async function readOptionalArray(connection, ref, propertyId, options) {
    try {
        return await connection.readArray(ref, propertyId, options);
    } catch (error) {
        if (!isRefusal(error)) {
            throw error;
        }
        return [];
    }
}

async function readStructuredView(connection, ref, signal) {
    const nameRead = { ref, propertyId: PropertyId.OBJECT_NAME, decode: readText };
    const [[name], subordinates, annotations] = await Promise.all([
        connection.readProperties([nameRead], { signal }),
        readOptionalArray(connection, ref, PropertyId.SUBORDINATE_LIST, {
            decodeElement: (reader) => ({
                deviceRef: reader.hasContextTag(0) ? reader.readObjectRef(0) : connection.deviceRef,
                ref: reader.readObjectRef(1),
            }),
            elementLength: SUBORDINATE_LENGTH,
            signal,
        }),
        readOptionalArray(connection, ref, PropertyId.SUBORDINATE_ANNOTATIONS, {
            decodeElement: readText,
            elementLength: TEXT_LENGTH,
            signal,
        }),
    ]);
    // A member in another device is left out, or its ref would name an unrelated local object.
    const members = subordinates
        .map((subordinate, index) => ({ ...subordinate, annotation: annotations[index] ?? '' }))
        .filter(({ deviceRef }) => deviceRef === connection.deviceRef);
    return {
        ref,
        name: name.value ?? ref,
        memberRefs: members.map((member) => member.ref),
        annotations: members.map((member) => member.annotation),
    };
}

async function listStructuredViews(connection, { signal } = {}) {
    const refs = await connection.listObjects({ signal });
    const views = [];
    for (const ref of refs.filter((each) => getObjectTypeName(each) === 'structured-view')) {
        views.push(await readStructuredView(connection, ref, signal));
    }
    return views;
}

/** The client's calls about the device as a whole. Each takes a trailing `{ signal }`. */
export function createDeviceCalls(getConnection) {
    return {
        /** @returns {Promise<{deviceInstance: number, vendorId: ?number, name: string}>} */
        readIdentity: async (options) => readIdentity(getConnection(), options),

        /** Resolves with `deviceInstance` and each field of DEVICE_INFO_READS; null when absent. */
        readDeviceInfo: async (options) => readDeviceInfo(getConnection(), options),

        /** Resolves with the controller's wall-clock time, or null when it has no valid one. */
        readClock: async (options) => readClock(getConnection(), options),

        /** Resolves with `{ ref, name, memberRefs, annotations }[]`; one annotation a member. */
        listStructuredViews: async (options) => listStructuredViews(getConnection(), options),
    };
}
