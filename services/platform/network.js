import NetInfo from '@react-native-community/netinfo';
import {
    addNetworkStateListener,
    getIpAddressAsync,
    getNetworkStateAsync,
    NetworkStateType,
} from 'expo-network';
import { Platform } from 'react-native';

import { getBroadcastHost } from '../../utils/getBroadcastHost.js';
import { closeNativeSocket, openNativeSocket } from './nativeSocket.js';

const CONNECTION_TYPES = {
    [NetworkStateType.WIFI]: 'wifi',
    [NetworkStateType.ETHERNET]: 'ethernet',
    [NetworkStateType.NONE]: 'none',
};
/** What expo-network reports without an address, and on Android for a wired adapter. */
const UNKNOWN_IP_ADDRESS = '0.0.0.0';
/** Every host is already in this group, so joining it sends nothing. */
const ALL_HOSTS_GROUP = '224.0.0.1';

// NetInfo is here for the subnet mask alone. By default it also probes a server on the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
    /** Resolves with `{ connectionType: 'wifi'|'ethernet'|'other'|'none', ipAddress }`. */
    async readStatus() {
        const [{ type }, ipAddress] = await Promise.all([
            getNetworkStateAsync(),
            getIpAddressAsync(),
        ]);
        return {
            connectionType: CONNECTION_TYPES[type] ?? 'other',
            ipAddress: ipAddress === UNKNOWN_IP_ADDRESS ? null : ipAddress,
        };
    },

    /** Resolves with the broadcast address of the Ethernet or Wi-Fi subnet, or null. */
    async readBroadcastHost() {
        const { type } = await getNetworkStateAsync();
        // Wi-Fi is asked for by name, because without internet it is not Android's default network.
        const interfaceName = type === NetworkStateType.ETHERNET ? 'ethernet' : 'wifi';
        const { details } = await NetInfo.fetch(interfaceName);
        return getBroadcastHost(details?.ipAddress, details?.subnet);
    },

    subscribe(listener) {
        const subscription = addNetworkStateListener(listener);
        return () => subscription.remove();
    },

    /**
     * Runs `task` while broadcast replies can arrive. Android's Wi-Fi filters them unless a multicast
     * lock is held, and react-native-udp holds one from `addMembership` until that socket closes.
     */
    async runWithMulticastLock(task) {
        if (Platform.OS !== 'android') {
            return task();
        }
        const socket = await openNativeSocket(0);
        socket.addMembership(ALL_HOSTS_GROUP);
        try {
            return await task();
        } finally {
            await closeNativeSocket(socket);
        }
    },
};
