import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { readDocumentFile, writeDocumentFile } from './documentFile.js';

/** What a document belongs to, which decides when it is deleted. */
export const DocumentScope = Object.freeze({
    APP: 'app',
    /** Deleted with its saved controller. */
    CONTROLLER: 'controller',
    /** Also deleted when the user accepts another device in place of the known one. */
    DEVICE: 'device',
});

function getDirectory(scope, controllerId) {
    return {
        [DocumentScope.APP]: '',
        [DocumentScope.CONTROLLER]: `controllers/${controllerId}/`,
        [DocumentScope.DEVICE]: `controllers/${controllerId}/device/`,
    }[scope];
}

/** Returns the path of a document's file, relative to the app's document directory. */
export function getDocumentPath({ scope, name }, controllerId) {
    return `${getDirectory(scope, controllerId)}${name}.json`;
}

/**
 * Versioned, validated JSON documents. A document's definition is
 * `{ name, scope, schemaVersion, schema, defaultValue }`, with a zod schema. Operations run one at
 * a time, in call order, and reject with STORAGE_FAILED. APP documents take no `controllerId`.
 */
export function createStorage({ fileSystem, onInvalidDocument }) {
    const valuesByPath = new Map();
    const interruptedPaths = new Set();
    const listeners = new Set();
    let queueTail = Promise.resolve();

    function enqueueOperation(description, operation) {
        const result = queueTail.then(operation).catch((cause) => {
            throw new PlenumError(ErrorCode.STORAGE_FAILED, `Could not ${description}`, { cause });
        });
        queueTail = Promise.allSettled([result]);
        return result;
    }

    function publishValue(path, value) {
        valuesByPath.set(path, value);
        listeners.forEach((listener) => listener());
    }

    async function loadValue(definition, path) {
        if (!valuesByPath.has(path)) {
            const { value, invalidError } = await readDocumentFile(fileSystem, definition, path);
            if (invalidError) {
                onInvalidDocument(invalidError);
            }
            publishValue(path, value);
        }
        return valuesByPath.get(path);
    }

    async function saveValue(definition, path, value) {
        // After a failed move the temporary file can be the only copy: restore it before reusing it.
        if (interruptedPaths.has(path)) {
            await readDocumentFile(fileSystem, definition, path);
        }
        interruptedPaths.add(path);
        await writeDocumentFile(fileSystem, definition, path, value);
        interruptedPaths.delete(path);
        publishValue(path, value);
    }

    return {
        /** Resolves with the document's value, or its default when none was saved. */
        readDocument(definition, controllerId) {
            const path = getDocumentPath(definition, controllerId);
            return enqueueOperation(`read ${path}`, () => loadValue(definition, path));
        },

        /** Saves `getNextValue(currentValue)` and resolves with it. A failure changes nothing. */
        updateDocument(definition, controllerId, getNextValue) {
            const path = getDocumentPath(definition, controllerId);
            return enqueueOperation(`save ${path}`, async () => {
                const value = await loadValue(definition, path);
                const nextValue = getNextValue(value);
                if (nextValue !== value) {
                    await saveValue(definition, path, definition.schema.parse(nextValue));
                }
                return valuesByPath.get(path);
            });
        },

        /** Deletes one document without reading it. */
        deleteDocument(definition, controllerId) {
            const path = getDocumentPath(definition, controllerId);
            return enqueueOperation(`delete ${path}`, async () => {
                await fileSystem.deleteFile(`${path}.tmp`);
                await fileSystem.deleteFile(path);
                publishValue(path, definition.defaultValue);
            });
        },

        /** Deletes a controller's documents of `scope`. CONTROLLER includes DEVICE. */
        deleteScope(scope, controllerId) {
            const directory = getDirectory(scope, controllerId);
            return enqueueOperation(`delete ${directory}`, async () => {
                await fileSystem.deleteDirectory(directory);
                [...valuesByPath.keys()]
                    .filter((path) => path.startsWith(directory))
                    .forEach((path) => valuesByPath.delete(path));
                listeners.forEach((listener) => listener());
            });
        },

        /** Returns the value in memory, or undefined when the document has not been read. */
        getLoadedDocument(definition, controllerId) {
            return valuesByPath.get(getDocumentPath(definition, controllerId));
        },

        /** Calls `listener` after any document changes. Returns the unsubscribe function. */
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
