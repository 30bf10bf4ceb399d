import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useStores.js';
import { formatControllerAddress } from '../../utils/addresses.js';

const NO_RESULT = { devices: [], error: null, isDone: false };

export function getDeviceKey(device) {
    return `${device.deviceInstance} ${formatControllerAddress(device)}`;
}

/**
 * Runs one discovery for each new `request` object ({ address, bbmd }).
 * @returns {{devices: object[], error: ?Error, isDone: boolean}} Devices appear as they answer.
 */
export function useDiscovery(request) {
    const { session } = useServices();
    const [result, setResult] = useState(NO_RESULT);

    useEffect(() => {
        const abortController = new AbortController();
        const { signal } = abortController;
        const devicesByAddress = new Map();

        function updateResult(changes) {
            if (!signal.aborted) {
                setResult({ ...NO_RESULT, request, ...changes });
            }
        }

        function addDevice(device) {
            devicesByAddress.set(getDeviceKey(device), device);
            updateResult({ devices: [...devicesByAddress.values()] });
        }

        session.discoverControllers({ ...request, onDevice: addDevice, signal }).then(
            (devices) => updateResult({ devices, isDone: true }),
            (error) => updateResult({ error, isDone: true }),
        );
        return () => abortController.abort();
    }, [session, request]);

    return result.request === request ? result : NO_RESULT;
}
