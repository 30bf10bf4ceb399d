import { PRIORITY_COUNT } from '../../../constants/bacnetObjects.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createMalformedError } from '../../bacnet/codec/createMalformedError.js';
import { hasDeviceReason, isRefusal } from '../../bacnet/codec/deviceErrors.js';
import { readText } from '../device/readText.js';

/** Sixteen NULLs, with room for three of them to be Reals. */
const PRIORITY_ARRAY_LENGTH = 28;
/** The value of a binary or multi-state point. */
const STATE_VALUE_LENGTH = 2;
/** Property errors of devices that give an array only by index. */
const WHOLE_ARRAY_REASONS = ['invalid-array-index', 'read-access-denied', 'value-too-long'];

/** Reads a Boolean or any numeric datatype as a number, and NULL as null. */
function readNumber(reader) {
    const value = reader.readAnyValue();
    if (typeof value === 'boolean') {
        return Number(value);
    }
    if (value !== null && typeof value !== 'number') {
        throw createMalformedError(`Expected a number or NULL, got ${typeof value}`);
    }
    return value;
}

const readStateText = (reader) => readText(reader) ?? '';

function defineArray(propertyId, decodeElement, valueLength) {
    return {
        propertyId,
        decodeElement,
        decode: (reader) => reader.readList(decodeElement),
        valueLength,
    };
}

/** How to read each field of a point. `valueLength` is given where it is not that of a Real. */
const FIELDS = {
    name: { propertyId: PropertyId.OBJECT_NAME, decode: readText },
    description: { propertyId: PropertyId.DESCRIPTION, decode: readText },
    value: { propertyId: PropertyId.PRESENT_VALUE, decode: readNumber },
    statusFlags: {
        propertyId: PropertyId.STATUS_FLAGS,
        decode: (reader) => reader.readBitString(),
        valueLength: 3,
    },
    units: { propertyId: PropertyId.UNITS, decode: readNumber, valueLength: 2 },
    min: { propertyId: PropertyId.MIN_PRES_VALUE, decode: readNumber },
    max: { propertyId: PropertyId.MAX_PRES_VALUE, decode: readNumber },
    inactiveText: { propertyId: PropertyId.INACTIVE_TEXT, decode: readText },
    activeText: { propertyId: PropertyId.ACTIVE_TEXT, decode: readText },
    stateCount: { propertyId: PropertyId.NUMBER_OF_STATES, decode: readNumber, valueLength: 2 },
    stateTexts: defineArray(PropertyId.STATE_TEXT, readStateText),
    commandPriority: {
        propertyId: PropertyId.CURRENT_COMMAND_PRIORITY,
        decode: readNumber,
        valueLength: 2,
    },
    priorityArray: defineArray(PropertyId.PRIORITY_ARRAY, readNumber, PRIORITY_ARRAY_LENGTH),
    relinquishDefault: { propertyId: PropertyId.RELINQUISH_DEFAULT, decode: readNumber },
};

/** Returns whether an array was refused as a whole, or came back shorter than it is. */
function isArrayIncomplete({ value, error }, expectedLength) {
    if (!error) {
        return value.length < expectedLength;
    }
    return (
        hasDeviceReason(error, ...WHOLE_ARRAY_REASONS) ||
        !['object', 'property'].includes(error.details.errorClass)
    );
}

async function completeArray(connection, record, fieldName, expectedLength, options) {
    const { ref, fields } = record;
    if (
        !fields[fieldName] ||
        fields.value?.error ||
        !isArrayIncomplete(fields[fieldName], expectedLength)
    ) {
        return;
    }
    const { propertyId, decodeElement } = FIELDS[fieldName];
    try {
        const value = await connection.readArray(ref, propertyId, { ...options, decodeElement });
        fields[fieldName] = { value };
    } catch (error) {
        if (!isRefusal(error) && error.code !== ErrorCode.LIMIT_EXCEEDED) {
            throw error;
        }
        fields[fieldName] = { error };
    }
}

function getValueLength(ref, fieldName) {
    const isStateValue = fieldName === 'value' && !ref.startsWith('analog-');
    return isStateValue ? STATE_VALUE_LENGTH : FIELDS[fieldName].valueLength;
}

/**
 * Reads the named fields of each point, in shared batches.
 *
 * @param {{ref: string, fieldNames: string[]}[]} requests Each names at least one field.
 * @param {{onRecords?: (records: object[]) => void}} options Also the options of readProperties.
 * @returns {Promise<{ref: string, readAt: number, fields: Object<string, {value}|{error}>}[]>}
 */
export async function readPointFields(connection, requests, { onRecords, ...options }) {
    const reads = requests.flatMap(({ ref, fieldNames }) =>
        fieldNames.map((fieldName) => {
            const { propertyId, decode } = FIELDS[fieldName];
            return { ref, propertyId, decode, valueLength: getValueLength(ref, fieldName) };
        }),
    );
    const records = [];
    let fields = {};
    let fieldIndex = 0;

    function collectResults(results) {
        const start = records.length;
        const readAt = Date.now();
        for (const result of results) {
            const { ref, fieldNames } = requests[records.length];
            fields[fieldNames[fieldIndex++]] = result;
            if (fieldIndex === fieldNames.length) {
                records.push({ ref, readAt, fields });
                fields = {};
                fieldIndex = 0;
            }
        }
        if (records.length > start) {
            onRecords?.(records.slice(start));
        }
    }

    await connection.readProperties(reads, { ...options, onResults: collectResults });
    for (const record of records.filter(
        (each) => each.fields.stateTexts || each.fields.priorityArray,
    )) {
        const stateCount = record.fields.stateCount?.value ?? 0;
        await completeArray(connection, record, 'stateTexts', stateCount, options);
        await completeArray(connection, record, 'priorityArray', PRIORITY_COUNT, {
            ...options,
            knownLength: PRIORITY_COUNT,
        });
    }
    return records;
}
