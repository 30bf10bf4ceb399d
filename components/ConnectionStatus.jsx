import { View } from 'react-native';

import { useController, useIsConnected, useSessionStore } from '../hooks/useStores.js';
import StatusLabel from './StatusLabel';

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
        <View accessible aria-label={showsName ? `${controller?.name}, ${label}` : label}>
            <StatusLabel
                tone={tone}
                label={text}
                isPlain
                numberOfLines={1}
                ellipsizeMode="middle"
            />
        </View>
    );
}
