import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import Button from '../../components/Button';
import IdentityMismatch from '../../components/IdentityMismatch';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollArea from '../../components/ScrollArea';
import { motion } from '../../constants/theme.js';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import { useController, useSessionStore } from '../../hooks/useStores.js';
import { formatControllerAddress } from '../../utils/addresses.js';
import ConnectFailure from './ConnectFailure';
import ConnectProgress from './ConnectProgress';

const ROUTES_BY_STATE = { ready: '/site/equipment', readyFallback: '/system' };

function ConnectContent({ controller, session }) {
    if (session.identityMismatch) {
        return <IdentityMismatch {...session.identityMismatch} isFullScreen />;
    }
    if (session.state === 'failed') {
        return <ConnectFailure controller={controller} error={session.error} />;
    }
    return <ConnectProgress session={session} />;
}

export default function ConnectScreen() {
    const router = useRouter();
    const disconnect = useDisconnect();
    const controller = useController();
    const session = useSessionStore((sessionState) => sessionState);
    const nextRoute = session.identityMismatch ? undefined : ROUTES_BY_STATE[session.state];

    useEffect(() => {
        if (nextRoute === undefined) {
            return undefined;
        }
        // A cached view is ready before this screen has slid in; let that transition end first.
        const timer = setTimeout(() => router.replace(nextRoute), motion.durationMs);
        return () => clearTimeout(timer);
    }, [nextRoute, router]);

    return (
        <Screen
            header={
                <ScreenHeader
                    eyebrow="Connect"
                    title={controller.name}
                    subtitle={formatControllerAddress(controller)}
                />
            }
            footer={<Button label="Cancel" variant="secondary" onPress={disconnect} />}
        >
            <ScrollArea>
                <ConnectContent controller={controller} session={session} />
            </ScrollArea>
        </Screen>
    );
}
