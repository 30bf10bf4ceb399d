import { useNavigation, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { useConfirm } from '../../hooks/useConfirm.js';
import { useServices } from '../../hooks/useStores.js';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges.js';
import { formatCount } from '../../utils/numbers.js';
import { createDraft, getAssignments } from './draft/createDraft.js';
import { buildView } from './pages/buildView.js';

function listOmissions({ undrawnUnitCount, omittedPointCount }) {
    return [
        undrawnUnitCount > 0 &&
            `${formatCount(undrawnUnitCount, 'unit')} at the end of the list will have tiles but no drawing.`,
        omittedPointCount > 0 &&
            `${formatCount(omittedPointCount, 'point')} will be on no screen. “Find a point” still reaches every point.`,
    ].filter(Boolean);
}

/**
 * Holds the draft from the end of the scan until it is saved or discarded.
 * `draft` is null until `startReview(scan)`; `editDraft(edit, ...arguments)` applies an edit.
 */
export function useReviewState() {
    const { session, stores } = useServices();
    const router = useRouter();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const [review, setReview] = useState(null);
    const [isSaving, setIsSaving] = useState(false);
    const [saveError, setSaveError] = useState(null);
    const { allowLeaving } = useUnsavedChanges(review?.hasChanges ?? false);

    const startReview = useCallback(
        (scan) => {
            const { createdScreens } = stores.session.getState();
            const draft = createDraft(scan, createdScreens);
            setReview({ scan, draft, hasSavedChoices: createdScreens !== null, hasChanges: false });
        },
        [stores],
    );

    function editDraft(edit, ...editArguments) {
        setReview((previous) => ({
            ...previous,
            draft: edit(previous.draft, ...editArguments),
            hasChanges: true,
        }));
    }

    async function startOver() {
        const isConfirmed = await confirm({
            title: 'Start over?',
            message:
                'Your roles, names and marks are replaced with a fresh match. Your saved screens stay until you save.',
            confirmLabel: 'Start over',
            isDestructive: true,
        });
        if (isConfirmed) {
            editDraft(() => createDraft(review.scan));
        }
    }

    function openScreens() {
        allowLeaving();
        if (navigation.getState().routes.some(({ name }) => name === 'site')) {
            navigation.goBack();
        } else {
            router.replace('/site/equipment');
        }
    }

    async function saveScreens() {
        setIsSaving(true);
        setSaveError(null);
        try {
            const { view, ...counts } = buildView(review.draft);
            const omissions = listOmissions(counts);
            const isConfirmed =
                omissions.length === 0 ||
                (await confirm({
                    title: 'This controller is too large to show in full',
                    message: omissions.join(' '),
                    confirmLabel: 'Save anyway',
                    cancelLabel: 'Keep editing',
                }));
            if (isConfirmed) {
                await session.saveCreatedScreens({
                    view,
                    assignments: getAssignments(review.draft),
                });
                openScreens();
            }
        } catch (error) {
            setSaveError(error);
        } finally {
            setIsSaving(false);
        }
    }

    const draft = review?.draft ?? null;
    const canStartOver = review !== null && (review.hasSavedChoices || review.hasChanges);
    return {
        draft,
        canStartOver,
        isSaving,
        saveError,
        startReview,
        editDraft,
        startOver,
        saveScreens,
    };
}
