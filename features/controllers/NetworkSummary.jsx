import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { sizes, spacing } from '../../constants/theme.js';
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
        <View style={styles.summary}>
            <Icon name={icon} tone={tone} size={sizes.smallIcon} />
            <AppText variant="caption" tone="neutral" style={styles.label}>
                {showsAddress ? `${label} · ${ipAddress}` : label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingTop: spacing.xs,
    },
    label: { flexShrink: 1 },
});
