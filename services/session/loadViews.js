import { DEVICE_FAILURE_CODES, ErrorCode } from '../../constants/errorCodes.js';
import { throwIfAborted } from '../../utils/abortSignals.js';
import { CREATED_SCREENS_DOCUMENT, VIEW_CACHE_DOCUMENT } from '../storage/documents.js';
import { runAttempts } from './runAttempts.js';

/** Answers that make the view file unusable. Silence is not among them: it fails the connection. */
const UNREADABLE_FILE_CODES = [
    ErrorCode.VIEW_FILE_INVALID,
    ...DEVICE_FAILURE_CODES,
    ErrorCode.MALFORMED_MESSAGE,
    ErrorCode.NOT_SUPPORTED,
    ErrorCode.LIMIT_EXCEEDED,
];

async function loadControllerView({ client, storage, controllerId, reportStorageError }, options) {
    const { onProgress, signal } = options;
    const cached = await storage
        .readDocument(VIEW_CACHE_DOCUMENT, controllerId)
        .catch(reportStorageError);
    const { status, checksum, view } = await runAttempts(
        () => client.loadViewFile(onProgress, { cachedChecksum: cached?.checksum, signal }),
        signal,
    );
    throwIfAborted(signal);

    if (status === 'loaded') {
        const entry = { checksum, loadedAt: Date.now(), view };
        storage
            .updateDocument(VIEW_CACHE_DOCUMENT, controllerId, () => entry)
            .catch(reportStorageError);
    }
    return status === 'unchanged' ? cached.view : (view ?? null);
}

/**
 * Loads the controller's view file through the cache, and the screens created on this phone.
 * @returns {Promise<{view: object|null, viewError: Error|null, createdScreens: object|null}>}
 */
export async function loadViews(dependencies, { hasViewFile, onProgress, signal }) {
    const { storage, controllerId, reportStorageError } = dependencies;
    let view = null;
    let viewError = null;
    try {
        view = hasViewFile ? await loadControllerView(dependencies, { onProgress, signal }) : null;
    } catch (error) {
        if (!UNREADABLE_FILE_CODES.includes(error.code)) {
            throw error;
        }
        viewError = error;
    }

    const createdScreens = await storage
        .readDocument(CREATED_SCREENS_DOCUMENT, controllerId)
        .catch(reportStorageError);
    return { view, viewError, createdScreens: createdScreens ?? null };
}
