import { Stack, useRouter } from 'expo-router';
import { useEffect } from 'react';

import RequireSession from '../../components/RequireSession';
import { useSessionStore } from '../../hooks/useStores.js';
import AppStack from './AppStack';
import { useDisconnectGuard } from './useDisconnectGuard';
import { useIsAboveSystemScreens } from './useIsAboveSystemScreens.js';

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' };

/** View Host and its screens. They can write, so a session without a view never shows them. */
export default function SiteNavigator() {
    const router = useRouter();
    const isViewMissing = useSessionStore(
        (session) => session.state === 'readyFallback' && session.view === null,
    );
    const isAboveSystemScreens = useIsAboveSystemScreens();
    useDisconnectGuard(!isAboveSystemScreens && !isViewMissing);

    useEffect(() => {
        if (isViewMissing) {
            router.dismissTo('/system');
        }
    }, [isViewMissing, router]);

    if (isViewMissing) {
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
