import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from './useConfirm.js';

/**
 * Asks before the screen is removed (back, swipe or disconnect) while `hasChanges`.
 * `confirmDiscard()` asks the same question for a change within the screen, and resolves to true
 * when it may proceed. `allowLeaving()` lifts the guard for a navigation that follows a save.
 */
export function useUnsavedChanges(hasChanges, message = 'They have not been saved.') {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeavingAllowed = useRef(false);

    async function confirmDiscard() {
        if (!hasChanges) {
            return true;
        }
        return confirm({
            title: 'Discard your changes?',
            message,
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
    }

    function allowLeaving() {
        isLeavingAllowed.current = true;
    }

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isLeavingAllowed.current || (await confirmDiscard())) {
            // `source` defaults to this route, and an outer stack ignores a source that it lacks.
            navigation.dispatch({ source: undefined, ...data.action });
        }
    });

    return { confirmDiscard, allowLeaving };
}
