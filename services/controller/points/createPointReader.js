import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isTransientFailure } from '../../bacnet/codec/deviceErrors.js';
import {
    addDetail,
    applyReading,
    createPoint,
    toPriorityArray,
    toStatusFlags,
} from './pointModel.js';
import { getPointType } from './pointTypes.js';
import { readPointFields } from './readPointFields.js';

const READING_FIELDS = ['value', 'statusFlags'];
const CONFIGURATION_FIELDS = {
    analog: ['name', 'units', 'min', 'max'],
    binary: ['name', 'inactiveText', 'activeText'],
    multistate: ['name', 'stateCount', 'stateTexts'],
};
const COMMAND_FIELDS = ['priorityArray', 'relinquishDefault'];
const UNKNOWN_CONFIGURATION = { isComplete: false, detail: null, lacksCommandPriority: false };

function createMissingPoint(ref) {
    return { ...createPoint(ref, {}), errorCode: ErrorCode.POINT_NOT_FOUND };
}

/** Returns the error of a field that may exist but was not read. No command needs a description. */
function findTransientFailure({ fields: { description, ...fields } }) {
    return Object.values(fields).find(({ error }) => isTransientFailure(error))?.error;
}

function isHeld(statusFlags, priorityArray) {
    return (
        statusFlags.includes('out-of-service') ||
        Boolean(priorityArray?.some((slot) => slot !== null))
    );
}

/** A record with state texts is excluded, because they may still need a read by index. */
function isSelfContained({ fields }) {
    return Boolean(fields.name) && !fields.stateTexts;
}

function toPoint(record) {
    return applyReading(createPoint(record.ref, record.fields), record);
}

/** Returns an `onRecords` callback that reports `{ loadedCount, totalCount }`. */
function countRecords(totalCount, onProgress) {
    let loadedCount = 0;
    return (records) => {
        loadedCount += records.length;
        onProgress?.({ loadedCount, totalCount });
    };
}

/**
 * Reads the points of one connection. It caches each point's configuration, and which optional
 * properties it lacks, so that a refresh asks only for what changes.
 */
export function createPointReader(connection) {
    /** By ref: `{ point, detail, lacksCommandPriority, isComplete }`, as last read. */
    const cache = new Map();

    function storeRecord(record) {
        const { ref, fields } = record;
        const entry = cache.get(ref) ?? { ...UNKNOWN_CONFIGURATION };
        if (fields.name) {
            entry.point = createPoint(ref, fields);
            entry.isComplete = !findTransientFailure(record);
        }
        entry.point = applyReading(entry.point, record);
        if (entry.point.errorCode === ErrorCode.POINT_NOT_FOUND) {
            // Whatever is created under this ref later is another point.
            Object.assign(entry, UNKNOWN_CONFIGURATION);
        } else if (fields.commandPriority?.error) {
            entry.lacksCommandPriority = !isTransientFailure(fields.commandPriority.error);
        }
        cache.set(ref, entry);
        return entry;
    }

    function listRefreshFields(ref, { type, writable }) {
        const entry = cache.get(ref);
        if (entry?.point.errorCode === ErrorCode.POINT_NOT_FOUND) {
            return ['value'];
        }
        return [
            ...(entry?.isComplete ? [] : CONFIGURATION_FIELDS[type]),
            ...READING_FIELDS,
            ...(writable && !entry?.lacksCommandPriority ? ['commandPriority'] : []),
        ];
    }

    function listDetailFields(_, { type, writable }) {
        return [
            ...READING_FIELDS,
            ...(writable ? COMMAND_FIELDS : []),
            ...CONFIGURATION_FIELDS[type],
            'description',
        ];
    }

    /** Reads each point once, however often it is in `refs`. Other refs give no record. */
    function readRecords(refs, listFields, { onProgress, ...options } = {}) {
        const requests = [...new Set(refs)].flatMap((ref) => {
            const pointType = getPointType(ref);
            return pointType ? { ref, fieldNames: listFields(ref, pointType) } : [];
        });
        const onRecords = countRecords(requests.length, onProgress);
        return readPointFields(connection, requests, { onRecords, ...options });
    }

    async function readPoints(refs, { onNewPoints, ...options } = {}) {
        const records = await readRecords(refs, listRefreshFields, {
            ...options,
            onRecords: (batch) => onNewPoints?.(batch.filter(isSelfContained).map(toPoint)),
        });
        const points = new Map(records.map((record) => [record.ref, storeRecord(record).point]));
        const restoredRefs = records
            .filter(({ fields }) => !fields.statusFlags && !fields.value.error)
            .map(({ ref }) => ref);
        for (const record of await readRecords(restoredRefs, listRefreshFields, options)) {
            points.set(record.ref, storeRecord(record).point);
        }
        return refs.map((ref) => points.get(ref) ?? createMissingPoint(ref));
    }

    function storeDetail(record, fields) {
        const entry = storeRecord(record);
        const detail = addDetail(entry.point, fields);
        if (detail.errorCode === null && !findTransientFailure(record)) {
            entry.detail = detail;
        }
        return detail;
    }

    async function readPointDetails(refs, options) {
        const records = await readRecords(refs, listDetailFields, options);
        const details = new Map(
            records.map((record) => [record.ref, storeDetail(record, record.fields)]),
        );
        return refs.map((ref) => details.get(ref) ?? addDetail(createMissingPoint(ref), {}));
    }

    async function readPoint(ref, { signal } = {}) {
        const [record] = await readRecords([ref], listDetailFields, { signal, isUserAction: true });
        const detail = record && storeDetail(record, record.fields);
        if (!detail || detail.errorCode === ErrorCode.POINT_NOT_FOUND) {
            throw new PlenumError(ErrorCode.POINT_NOT_FOUND, `The device has no point ${ref}`);
        }
        // Limits or a priority array that were not read must not look absent.
        const failure = findTransientFailure(record);
        if (failure) {
            throw failure;
        }
        return detail;
    }

    async function listPointRefs(options) {
        return (await connection.listObjects(options)).filter(getPointType);
    }

    return {
        readPoints,
        readPointDetails,
        readPoint,

        clearCache() {
            cache.forEach((entry) => Object.assign(entry, UNKNOWN_CONFIGURATION));
        },

        /** Returns `{ point, detail }` as last read, or null while the configuration is unknown. */
        getCachedPoint: (ref) => (cache.get(ref)?.isComplete ? cache.get(ref) : null),

        /**
         * Reads what a command changes, in one request where the device allows it.
         *
         * @returns {Promise<{point: PointDetail, error: ?Error}>} `error` is set when the value, or
         *     a priority array that exists, could not be read.
         */
        async readCommandState(ref, options) {
            const { detail } = cache.get(ref);
            const fieldNames = [
                ...READING_FIELDS,
                ...(detail?.priorityArray === null ? [] : ['priorityArray']),
                ...(detail ? [] : ['relinquishDefault', 'description']),
            ];
            const [record] = await readPointFields(connection, [{ ref, fieldNames }], options);
            const { value, priorityArray } = record.fields;
            const point = storeDetail(record, {
                description: { value: detail?.description },
                relinquishDefault: { value: detail?.relinquishDefault },
                ...record.fields,
            });
            const isArrayExpected =
                Boolean(detail?.priorityArray) || isTransientFailure(priorityArray?.error);
            return { point, error: value.error ?? (isArrayExpected ? priorityArray.error : null) };
        },

        async listPoints({ onProgress, isRefresh, signal } = {}) {
            const refs = await listPointRefs({ isRefresh, signal });
            const points = [];
            const listFields = (_, { type }) => [
                'name',
                ...READING_FIELDS,
                ...(type === 'analog' ? ['units'] : []),
            ];
            await readRecords(refs, listFields, {
                signal,
                onRecords(records) {
                    const newPoints = records.map(toPoint);
                    newPoints.forEach((point) => points.push(point));
                    onProgress?.({
                        points: newPoints,
                        loadedCount: points.length,
                        totalCount: refs.length,
                    });
                },
            });
            return points;
        },

        async listHeldPoints({ onProgress, signal } = {}) {
            const listFields = (_, { writable }) =>
                writable ? ['statusFlags', 'priorityArray'] : ['statusFlags'];
            const records = await readRecords(await listPointRefs({ signal }), listFields, {
                onProgress,
                signal,
            });
            const heldRefs = records
                .filter(
                    (record) =>
                        findTransientFailure(record) ||
                        isHeld(
                            toStatusFlags(record.fields.statusFlags.value ?? []),
                            toPriorityArray(record.fields.priorityArray),
                        ),
                )
                .map(({ ref }) => ref);
            const details = await readPointDetails(heldRefs, { signal });
            return details.filter((point) => isHeld(point.statusFlags, point.priorityArray));
        },

        async readPointDescriptions(refs, options) {
            const records = await readRecords(refs, () => ['description'], options);
            const texts = new Map(
                records.map(({ ref, fields }) => [ref, fields.description.value]),
            );
            return refs.map((ref) => texts.get(ref) ?? '');
        },
    };
}
