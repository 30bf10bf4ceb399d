import { OBJECT_TYPE_NAMES, WILDCARD_INSTANCE } from '../../../constants/bacnetObjects.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';

const INSTANCE_BIT_COUNT = 22;
const MAX_OBJECT_TYPE = 1023;
const REF_PATTERN = /^([a-z-]+|\d{1,4}):(0|[1-9]\d{0,6})$/;
const OBJECT_TYPES = new Map(OBJECT_TYPE_NAMES.map((name, objectType) => [name, objectType]));

/** Converts a 32-bit object identifier to 'analog-value:3', or '256:1' for a proprietary type. */
export function formatObjectRef(objectId) {
    const objectType = objectId >>> INSTANCE_BIT_COUNT;
    return `${OBJECT_TYPE_NAMES[objectType] ?? objectType}:${objectId & WILDCARD_INSTANCE}`;
}

function findObjectId(ref) {
    const match = REF_PATTERN.exec(ref);
    if (match === null) {
        return null;
    }
    const namedType = OBJECT_TYPES.get(match[1]);
    const objectType = namedType ?? Number(match[1]);
    const instance = Number(match[2]);
    // A standard type has one spelling, its name, so that equal objects have equal refs.
    const isKnownType =
        namedType !== undefined ||
        (objectType >= OBJECT_TYPE_NAMES.length && objectType <= MAX_OBJECT_TYPE);
    return isKnownType && instance <= WILDCARD_INSTANCE
        ? ((objectType << INSTANCE_BIT_COUNT) | instance) >>> 0
        : null;
}

/** Returns whether formatObjectRef can produce `ref`. */
export function isObjectRef(ref) {
    return typeof ref === 'string' && findObjectId(ref) !== null;
}

/** The inverse of formatObjectRef. Throws INVALID_ARGUMENT for any other text. */
export function parseObjectRef(ref) {
    const objectId = findObjectId(ref);
    if (objectId === null) {
        throw new PlenumError(ErrorCode.INVALID_ARGUMENT, `ref "${ref}" is not <type>:<instance>`);
    }
    return objectId;
}

/** Returns 'analog-value' for 'analog-value:3'. */
export function getObjectTypeName(ref) {
    return ref.slice(0, ref.indexOf(':'));
}

/** Returns 3 for 'analog-value:3'. */
export function getObjectInstance(ref) {
    return Number(ref.slice(ref.indexOf(':') + 1));
}
