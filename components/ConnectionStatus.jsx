import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/theme.js';
import { useController, useIsConnected, useSessionStore } from '../hooks/useStores.js';
import AppText from './AppText';

function getStatus({ isConnected, canWrite, state, hasIdentityMismatch }) {
    if (isConnected) {
        return { tone: 'normal', label: canWrite ? 'Connected · live' : 'Connected · view only' };
    }
    if (hasIdentityMismatch) {
        return { tone: 'alarm', label: 'Different controller' };
    }
    if (state === 'failed') {
        return { tone: 'alarm', label: 'Disconnected' };
    }
    return { tone: 'warning', label: 'Reconnecting…' };
}

/** A dot and the connection state in words, after the controller's name when `showsName`. */
export default function ConnectionStatus({ showsName = false }) {
    const controller = useController();
    const isConnected = useIsConnected();
    const state = useSessionStore((session) => session.state);
    const canWrite = useSessionStore((session) => session.canWrite);
    const hasIdentityMismatch = useSessionStore((session) => session.identityMismatch !== null);
    const { tone, label } = getStatus({ isConnected, canWrite, state, hasIdentityMismatch });

    let text = label;
    if (showsName) {
        const exception = isConnected ? 'View only' : label;
        text = isConnected && canWrite ? controller?.name : `${controller?.name} · ${exception}`;
    }
    return (
        <View
            accessible
            aria-label={showsName ? `${controller?.name}, ${label}` : label}
            style={styles.status}
        >
            <View style={[styles.dot, { backgroundColor: tones[tone] }]} />
            <AppText
                variant="caption"
                tone="neutral"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.label}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    dot: { width: 8, height: 8, borderRadius: radii.pill },
    label: { flexShrink: 1 },
});
