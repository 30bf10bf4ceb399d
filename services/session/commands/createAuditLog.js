import { AUDIT_LOG_DOCUMENT } from '../../storage/documents.js';

/** Entries kept for each controller. A new entry beyond it removes the oldest. */
export const MAX_AUDIT_ENTRY_COUNT = 500;
const MAX_TEXT_LENGTH = 300;

function truncateText(text) {
    return text?.slice(0, MAX_TEXT_LENGTH) ?? null;
}

/** The per-controller record of commands. AUDIT_LOG_DOCUMENT gives the shape of an entry. */
export function createAuditLog({ storage, createId }) {
    return {
        /** Saves a new entry and resolves with its id. */
        async addEntry(controllerId, fields) {
            const { kind, targetRef, targetName, detail, note, status, change } = fields;
            const entry = {
                id: createId(),
                recordedAt: Date.now(),
                kind,
                targetRef: targetRef ?? null,
                targetName: truncateText(targetName),
                detail: truncateText(detail),
                note: truncateText(note),
                status,
                error: null,
                check: null,
                change: change ?? null,
            };
            await storage.updateDocument(AUDIT_LOG_DOCUMENT, controllerId, (entries) =>
                [entry, ...entries].slice(0, MAX_AUDIT_ENTRY_COUNT),
            );
            return entry.id;
        },

        /** Changes an entry. It saves nothing once the entry, or its controller, is deleted. */
        updateEntry(controllerId, entryId, changes) {
            return storage.updateDocument(AUDIT_LOG_DOCUMENT, controllerId, (entries) =>
                entries.some(({ id }) => id === entryId)
                    ? entries.map((entry) =>
                          entry.id === entryId ? { ...entry, ...changes } : entry,
                      )
                    : entries,
            );
        },

        /** Lists the writes and releases sent to the current device whose result is still open. */
        async listUncheckedEntries(controllerId) {
            const entries = await storage.readDocument(AUDIT_LOG_DOCUMENT, controllerId);
            const deviceChangeIndex = entries.findIndex(({ kind }) => kind === 'deviceChange');
            return entries
                .slice(0, deviceChangeIndex === -1 ? undefined : deviceChangeIndex)
                .filter(({ status, change, check }) => status === 'unknown' && change && !check);
        },
    };
}
