import { useState } from 'react';

import { useConfirm } from '../../hooks/useConfirm.js';
import { useServices } from '../../hooks/useStores.js';
import { useShowError, useToast } from '../../hooks/useToast.js';
import { getSlotValue, isOwnSlot } from '../../services/session/commandRules.js';
import { formatCount } from '../../utils/numbers.js';
import { listOwnReleases } from './overrideRules.js';
import ReleasePreview from './ReleasePreview';
import { releaseSlots } from './releaseSlots.js';

/** Asks, releases, and keeps the `problems` of the last release until the next one. */
export function useRelease({ ownOverrides, onFinished }) {
    const { session, haptics } = useServices();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useShowError();
    const [isReleasing, setIsReleasing] = useState(false);
    const [problems, setProblems] = useState([]);

    async function confirmAndRelease(releases, dialog) {
        const content = <ReleasePreview releases={releases} />;
        if (!(await confirm({ ...dialog, content, confirmLabel: 'Release now' }))) {
            return;
        }
        const result = await releaseSlots(session, releases);
        setProblems(result.problems);
        const slotCount = result.releasedCount + result.problems.length;
        const slotCountText = formatCount(slotCount, 'override');
        if (result.problems.length > 0) {
            haptics.playError();
            const message = `Released ${result.releasedCount} of ${slotCountText}.`;
            showToast({ message, tone: 'warning' });
        } else {
            haptics.playSuccess();
            showToast({ message: `Released ${slotCountText}.` });
        }
    }

    /** The dialog says what each point returns to, so it shows a fresh read. */
    async function runRelease(refs, release) {
        setIsReleasing(true);
        try {
            await release(
                await session.runQuery((client, options) => client.readPointDetails(refs, options)),
            );
        } catch (error) {
            showError(error);
        }
        setIsReleasing(false);
        onFinished();
    }

    function releaseOwn() {
        const refs = [...new Set(ownOverrides.map(({ ref }) => ref))];
        return runRelease(refs, async (points) => {
            const releases = listOwnReleases(points, ownOverrides);
            if (releases.length === 0) {
                showToast({ message: 'None of your values was found.', tone: 'information' });
                return;
            }
            await confirmAndRelease(releases, { title: 'Release your overrides?' });
        });
    }

    function releaseSlot(ref, priority) {
        return runRelease([ref], async ([point]) => {
            if (!point.priorityArray) {
                showToast({
                    message: 'The controller did not give this point’s priorities. Try again.',
                    tone: 'alarm',
                });
                return;
            }
            if (getSlotValue(point, priority) === null) {
                showToast({ message: 'That override has already ended.', tone: 'information' });
                return;
            }
            await confirmAndRelease([{ point, priorities: [priority] }], {
                title: 'Release this override?',
                message: isOwnSlot(point, priority, ownOverrides)
                    ? undefined
                    : 'It was not made from this phone. Someone may be relying on it.',
            });
        });
    }

    return {
        isReleasing,
        problems,
        releaseOwn,
        releaseSlot,
        dismissProblems: () => setProblems([]),
    };
}
