import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from './useStores.js';

/**
 * Follows one stored document of a controller.
 * @returns {{data: unknown, isLoading: boolean, error: Error|null, reload: () => void}}
 *     `data` is the definition's default until the document is read.
 */
export function useControllerDocument(definition, controllerId) {
    const { storage } = useServices();
    const [error, setError] = useState(null);
    const value = useSyncExternalStore(storage.subscribe, () =>
        storage.getLoadedDocument(definition, controllerId),
    );
    const isLoading = Boolean(controllerId) && value === undefined && !error;

    useEffect(() => {
        if (isLoading) {
            storage.readDocument(definition, controllerId).catch(setError);
        }
    }, [storage, definition, controllerId, isLoading]);

    return {
        data: value ?? definition.defaultValue,
        isLoading,
        error: value === undefined ? error : null,
        reload: () => setError(null),
    };
}
