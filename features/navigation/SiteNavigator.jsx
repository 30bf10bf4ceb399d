import { Stack, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import RequireSession from '../../components/RequireSession';
import { useSessionStore } from '../../hooks/useStores.js';
import AppStack from './AppStack';
import { useDisconnectGuard } from './useDisconnectGuard';
import { useIsAboveSystemScreens } from './useIsAboveSystemScreens.js';

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' };

/**
 * View Host and its screens. They can write, so a session without a view never shows them, and
 * they close with their drafts when another device is accepted.
 */
export default function SiteNavigator() {
    const router = useRouter();
    const isViewMissing = useSessionStore(
        (session) => session.state === 'readyFallback' && session.view === null,
    );
    const firstSessionId = useSessionStore((session) => session.firstSessionId);
    const [mountedSessionId] = useState(firstSessionId);
    const isDeviceReplaced = firstSessionId !== null && firstSessionId !== mountedSessionId;
    const isClosing = isViewMissing || isDeviceReplaced;
    const isAboveSystemScreens = useIsAboveSystemScreens();
    const exitRoute = isViewMissing || isAboveSystemScreens ? '/system' : '/connect';
    useDisconnectGuard(!isAboveSystemScreens && !isClosing);

    useEffect(() => {
        if (isClosing) {
            router.dismissTo(exitRoute);
        }
    }, [isClosing, exitRoute, router]);

    if (isClosing) {
        return null;
    }
    return (
        <RequireSession>
            <AppStack>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="point" options={SHEET_OPTIONS} />
            </AppStack>
        </RequireSession>
    );
}
