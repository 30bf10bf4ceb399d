import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../../constants/errorCodes.js';
import { getBroadcastHost } from '../../utils/getBroadcastHost.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { PHONE_HOST } from '../simulator/createSimulatedClient.js';

const SUBNET_MASK = '255.255.255.0';

/** The phone's network. `setStatus({ connectionType, ipAddress, isPermissionDenied })` changes it. */
export function createFakeNetwork() {
    const status = createStore(() => ({
        connectionType: 'wifi',
        ipAddress: PHONE_HOST,
        isPermissionDenied: false,
    }));

    function requirePermission(call) {
        return async (...parameters) => {
            if (status.getState().isPermissionDenied) {
                throw new PlenumError(ErrorCode.NETWORK_PERMISSION_DENIED, 'Denied by the fake');
            }
            return call(...parameters);
        };
    }

    return {
        setStatus: status.setState,
        subscribe: status.subscribe,
        runWithMulticastLock: (task) => task(),
        readBroadcastHost: async () => getBroadcastHost(status.getState().ipAddress, SUBNET_MASK),

        async readStatus() {
            const { connectionType, ipAddress } = status.getState();
            return { connectionType, ipAddress: connectionType === 'none' ? null : ipAddress };
        },

        /** Returns `client` with the first sends of a session subject to the permission. */
        applyPermission: (client) => ({
            ...client,
            reach: requirePermission(client.reach),
            discover: requirePermission(client.discover),
        }),
    };
}
