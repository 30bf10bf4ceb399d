import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '../../hooks/useConfirm.js';
import { useOwnOverrides } from '../../hooks/useOwnOverrides.js';
import { useController, useSessionStore } from '../../hooks/useStores.js';
import OverrideReminder from './OverrideReminder';

/** Asks before a navigation removes the session's first screen, which ends the session. */
export function useDisconnectGuard(isEnabled) {
    const navigation = useNavigation();
    const router = useRouter();
    const confirm = useConfirm();
    const controller = useController();
    const hasFailed = useSessionStore((session) => session.state === 'failed');
    const hasView = useSessionStore((session) => session.view !== null);
    const overrides = useOwnOverrides(controller?.id);
    const hasOverrides = overrides.length > 0;

    usePreventRemove(
        isEnabled && controller !== undefined && (hasOverrides || !hasFailed),
        async ({ data }) => {
            const isConfirmed = await confirm({
                title: `Disconnect from ${controller.name}?`,
                content: hasOverrides && <OverrideReminder overrides={overrides} />,
                alternative: hasOverrides &&
                    hasView && {
                        label: 'Review overrides',
                        onPress: () => router.navigate('/site/overrides'),
                    },
                confirmLabel: 'Disconnect',
                cancelLabel: 'Stay',
            });
            if (isConfirmed) {
                navigation.dispatch(data.action);
            }
        },
    );
}
