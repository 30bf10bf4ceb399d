import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';

function parseDocument(definition, text) {
    try {
        const { schemaVersion, data } = JSON.parse(text);
        if (schemaVersion !== definition.schemaVersion) {
            throw new Error(`schemaVersion is ${schemaVersion}, not ${definition.schemaVersion}`);
        }
        return { isValid: true, value: definition.schema.parse(data) };
    } catch (cause) {
        return { isValid: false, cause };
    }
}

async function readCandidate(fileSystem, definition, path) {
    const text = await fileSystem.readText(path);
    return text === null ? null : parseDocument(definition, text);
}

/**
 * Reads the document at `path`, and completes a save that was interrupted during its move.
 * An invalid or newer document is renamed, so that no later save overwrites it.
 * @returns {Promise<{value: unknown, invalidError: PlenumError|null}>}
 */
export async function readDocumentFile(fileSystem, definition, path) {
    const saved = await readCandidate(fileSystem, definition, path);
    if (saved?.isValid) {
        return { value: saved.value, invalidError: null };
    }

    let invalidError = null;
    if (saved) {
        const quarantinePath = `${path}.invalid-${Date.now()}`;
        await fileSystem.moveFile(path, quarantinePath);
        invalidError = new PlenumError(
            ErrorCode.DOCUMENT_INVALID,
            `${path} failed validation and was moved to ${quarantinePath}`,
            { details: { documentName: definition.name }, cause: saved.cause },
        );
    }

    const temporary = await readCandidate(fileSystem, definition, `${path}.tmp`);
    if (!temporary?.isValid) {
        return { value: definition.defaultValue, invalidError };
    }
    await fileSystem.moveFile(`${path}.tmp`, path);
    return { value: temporary.value, invalidError };
}

/** Saves `value`. Neither step is atomic, but one complete copy exists at every moment. */
export async function writeDocumentFile(fileSystem, definition, path, value) {
    const text = JSON.stringify({ schemaVersion: definition.schemaVersion, data: value });
    await fileSystem.writeText(`${path}.tmp`, text);
    await fileSystem.moveFile(`${path}.tmp`, path);
}
