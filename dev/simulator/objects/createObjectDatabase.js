import { OBJECT_TYPE_NAMES } from '../../../constants/bacnetObjects.js';
import { ApplicationTag } from '../../../constants/bacnetProtocol.js';
import { getObjectTypeName } from '../../../services/bacnet/codec/objectRef.js';
import {
    DevicePropertyId,
    defineText,
    defineValue,
    markOptional,
    writeText,
} from './properties.js';

const { DESCRIPTION, OBJECT_IDENTIFIER, OBJECT_NAME, OBJECT_TYPE, PROPERTY_LIST } =
    DevicePropertyId;
const UNLISTED_PROPERTY_IDS = [OBJECT_IDENTIFIER, OBJECT_NAME, OBJECT_TYPE, PROPERTY_LIST];

function getObjectTypeNumber(ref) {
    const typeName = getObjectTypeName(ref);
    return OBJECT_TYPE_NAMES.includes(typeName)
        ? OBJECT_TYPE_NAMES.indexOf(typeName)
        : Number(typeName);
}

/** The objects of one device. An object is `{ ref, name, properties }`; `name` may be changed. */
export function createObjectDatabase(options) {
    const objects = new Map();
    let objectRefs = [];
    let databaseRevision = 0;

    function listPropertyIds(object) {
        return [...object.properties.keys()].filter(
            (id) => !options.absentPropertyIds.includes(id),
        );
    }

    function defineCommonProperties(object, description) {
        return {
            [OBJECT_IDENTIFIER]: defineValue(ApplicationTag.OBJECT_IDENTIFIER, object.ref),
            [OBJECT_NAME]: {
                encode: (writer) => writeText(writer, object.name, options.characterSet),
            },
            [OBJECT_TYPE]: defineValue(ApplicationTag.ENUMERATED, getObjectTypeNumber(object.ref)),
            [DESCRIPTION]:
                description === undefined
                    ? undefined
                    : markOptional(defineText(options, description)),
            [PROPERTY_LIST]: {
                getElements: () =>
                    listPropertyIds(object).filter((id) => !UNLISTED_PROPERTY_IDS.includes(id)),
                encodeElement: (writer, propertyId) => writer.writeEnumerated(propertyId),
            },
        };
    }

    function setProperty(ref, propertyId, property) {
        const { properties } = objects.get(ref);
        if (property === undefined) {
            properties.delete(propertyId);
        } else {
            properties.set(propertyId, property);
        }
    }

    /** `properties` maps property identifiers to a Property, or to undefined for an absent one. */
    function addObject(ref, { name, description, properties = {} }) {
        if (objects.has(ref)) {
            throw new Error(`Object ${ref} already exists`);
        }
        const object = { ref, name, properties: new Map() };
        objects.set(ref, object);
        objectRefs.push(ref);
        databaseRevision++;
        const allProperties = { ...defineCommonProperties(object, description), ...properties };
        for (const [propertyId, property] of Object.entries(allProperties)) {
            setProperty(ref, Number(propertyId), property);
        }
        return object;
    }

    function removeObject(ref) {
        objects.delete(ref);
        objectRefs = objectRefs.filter((objectRef) => objectRef !== ref);
        databaseRevision++;
    }

    return {
        addObject,
        removeObject,
        setProperty,
        listPropertyIds,
        getObject: (ref) => objects.get(ref),
        listObjectRefs: () => objectRefs,
        getDatabaseRevision: () => databaseRevision,
    };
}
