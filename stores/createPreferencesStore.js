import { createStore } from 'zustand/vanilla';

import { PREFERENCES_DOCUMENT } from '../services/storage/documents.js';

/** The user's settings. An update takes effect once it is saved, and rejects when it cannot be. */
export function createPreferencesStore(storage) {
    return createStore((set) => ({
        ...PREFERENCES_DOCUMENT.defaultValue,

        async loadPreferences() {
            set(await storage.readDocument(PREFERENCES_DOCUMENT));
        },

        async updatePreferences(changes) {
            const applyChanges = (preferences) => ({ ...preferences, ...changes });
            set(await storage.updateDocument(PREFERENCES_DOCUMENT, null, applyChanges));
        },
    }));
}
