import { createStore } from 'zustand/vanilla';

import { controllerFieldsSchema, isSameAddress } from '../services/storage/controllerSchema.js';
import { DocumentScope } from '../services/storage/createStorage.js';
import { CONTROLLERS_DOCUMENT, VIEW_CACHE_DOCUMENT } from '../services/storage/documents.js';

const NEVER_CONNECTED = { lastConnectedAt: null, lastResult: null };

function getUsernameKey(controllerId) {
    return `username.${controllerId}`;
}

/** An edit keeps the identity, so another device at a new address is still noticed. */
function applyFields(controller, fields) {
    return { ...controller, ...fields, ...(!isSameAddress(controller, fields) && NEVER_CONNECTED) };
}

/** The saved controllers. An action that cannot be saved rejects and leaves the list unchanged. */
export function createControllersStore({ storage, secureStore, createId }) {
    return createStore((set, get) => {
        const findController = (id) => get().controllers.find((other) => other.id === id);

        async function updateControllers(getNextControllers) {
            const controllers = await storage.updateDocument(
                CONTROLLERS_DOCUMENT,
                null,
                getNextControllers,
            );
            set({ controllers });
        }

        function updateController(id, getNextController) {
            return updateControllers((controllers) =>
                controllers.map((other) => (other.id === id ? getNextController(other) : other)),
            );
        }

        return {
            controllers: [],
            isLoaded: false,
            storageErrors: [],

            async loadControllers() {
                set({ controllers: await storage.readDocument(CONTROLLERS_DOCUMENT) });
            },

            /** Adds a controller, or edits the one with `id`. Resolves with the saved controller. */
            async saveController(input, id) {
                const fields = controllerFieldsSchema.parse(input);
                if (!id) {
                    const added = { ...fields, ...NEVER_CONNECTED, id: createId(), identity: null };
                    await updateControllers((controllers) => [...controllers, added]);
                    return findController(added.id);
                }
                if (!fields.remembersUsername) {
                    await secureStore.deleteItem(getUsernameKey(id));
                }
                await updateController(id, (controller) => applyFields(controller, fields));
                return findController(id);
            },

            /** The list entry goes last, so that an interrupted deletion can be repeated. */
            async deleteController(id) {
                await secureStore.deleteItem(getUsernameKey(id));
                await storage.deleteScope(DocumentScope.CONTROLLER, id);
                await updateControllers((controllers) =>
                    controllers.filter((other) => other.id !== id),
                );
            },

            /** Saves what a connection found, such as `identity` and `lastResult`. */
            recordConnection: (id, changes) =>
                updateController(id, (controller) => ({ ...controller, ...changes })),

            getRememberedUsername: (id) => secureStore.getItem(getUsernameKey(id)),

            async rememberUsername(id, username) {
                if (findController(id)?.remembersUsername) {
                    await secureStore.setItem(getUsernameKey(id), username);
                }
            },

            async clearViewCache() {
                await Promise.all(
                    get().controllers.map(({ id }) =>
                        storage.deleteDocument(VIEW_CACHE_DOCUMENT, id),
                    ),
                );
            },

            addStorageError: (error) => set({ storageErrors: [...get().storageErrors, error] }),
            dismissStorageErrors: () => set({ storageErrors: [] }),
        };
    });
}
