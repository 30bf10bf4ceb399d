import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { ErrorCode } from '../constants/errorCodes.js';
import { createLinkedAbortController } from '../utils/abortSignals.js';
import { PlenumError } from '../utils/PlenumError.js';
import { useIsConnected, useServices } from './useStores.js';

const NOT_CONNECTED_ERROR = new PlenumError(ErrorCode.NOT_CONNECTED, 'The query has not run');
const EMPTY_RESULT = { data: undefined, error: null, settledRequest: null };

/**
 * Runs `load(client, { signal, setData })` when `dependencies` change, which also clears the data,
 * and again on `reload()` and after a reconnection, which keep it. `setData` shows partial data.
 * @returns {{data, error, isLoading: boolean, isRefreshing: boolean, reload, replaceData}}
 *     `replaceData(data)` shows newer data and reloads, so that no earlier load can undo it.
 *     `isLoading` lasts until the first load ends; `isRefreshing` covers a `reload()`.
 */
export function useControllerQuery(load, dependencies = []) {
    const { session } = useServices();
    const isConnected = useIsConnected();
    const [request, setRequest] = useState({ dependencies });
    const [result, setResult] = useState(EMPTY_RESULT);
    const loadRef = useRef(load);

    if (!shallow(request.dependencies, dependencies)) {
        setRequest({ dependencies });
        setResult(EMPTY_RESULT);
    }

    useEffect(() => {
        loadRef.current = load;
    });

    useEffect(() => {
        if (!isConnected) {
            return undefined;
        }
        const effect = new AbortController();
        session
            .runQuery(async (client, connection) => {
                const { signal } = createLinkedAbortController(effect.signal, connection.signal);
                const updateResult = (getChanges) => {
                    if (!signal.aborted) {
                        setResult((previous) => ({ ...previous, ...getChanges(previous.data) }));
                    }
                };
                const setData = (update) =>
                    updateResult((data) => ({
                        data: typeof update === 'function' ? update(data) : update,
                    }));
                try {
                    const data = await loadRef.current(client, { signal, setData });
                    updateResult(() => ({ data, error: null, settledRequest: request }));
                } catch (error) {
                    updateResult(() => ({ error, settledRequest: request }));
                }
            })
            .catch((error) => setResult((previous) => ({ ...previous, error })));
        return () => effect.abort();
    }, [session, isConnected, request]);

    const reload = useCallback(() => setRequest((previous) => ({ ...previous })), []);
    const { data, settledRequest } = result;
    const isPending = isConnected && settledRequest !== request;
    const isLoading = isPending && (settledRequest === null || data === undefined);
    const missingDataError = !isConnected && data === undefined ? NOT_CONNECTED_ERROR : null;

    return {
        data,
        error: isPending ? null : (result.error ?? missingDataError),
        isLoading,
        isRefreshing: isPending && !isLoading,
        reload,
        replaceData(nextData) {
            setResult((previous) => ({ ...previous, data: nextData }));
            reload();
        },
    };
}
