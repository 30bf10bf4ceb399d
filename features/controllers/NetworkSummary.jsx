import { StyleSheet } from 'react-native';

import StatusLabel from '../../components/StatusLabel';
import { spacing } from '../../constants/theme.js';
import { useNetworkStore } from '../../hooks/useStores.js';

const NO_LOCAL_NETWORK = { icon: 'wifi-off', tone: 'warning', label: 'Not on a local network' };
const LOCAL_NETWORKS = {
    wifi: { icon: 'wifi', tone: 'normal', label: 'On Wi-Fi' },
    ethernet: { icon: 'ethernet', tone: 'normal', label: 'On Ethernet' },
};

export default function NetworkSummary() {
    const { connectionType, ipAddress } = useNetworkStore((network) => network);
    const { icon, tone, label } = LOCAL_NETWORKS[connectionType] ?? NO_LOCAL_NETWORK;
    const showsAddress = connectionType in LOCAL_NETWORKS && Boolean(ipAddress);
    return (
        <StatusLabel
            icon={icon}
            tone={tone}
            label={showsAddress ? `${label} · ${ipAddress}` : label}
            isPlain
            style={styles.summary}
        />
    );
}

const styles = StyleSheet.create({
    summary: { paddingTop: spacing.xs },
});
