import { useRouter } from 'expo-router';
import { useState } from 'react';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListDetail from '../../components/ListDetail';
import SessionScreen from '../../components/SessionScreen';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useSessionStore } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';
import ReviewList from './review/ReviewList';
import SectionContent from './review/SectionContent';
import { getDefaultSectionId, getSectionTitle } from './review/sections.js';
import { useReview } from './ReviewContext.js';
import ScanProgress from './ScanProgress';

export default function CreateScreensScreen() {
    const router = useRouter();
    const isTablet = useIsTablet();
    const hasSavedScreens = useSessionStore(({ createdScreens }) => createdScreens !== null);
    const { draft, isSaving, saveError, startReview, saveScreens } = useReview();
    const [chosenSectionId, setChosenSectionId] = useState(null);

    const title = hasSavedScreens ? 'Review screens' : 'Create screens';

    if (draft === null) {
        return (
            <SessionScreen title={title}>
                <ScanProgress onDone={startReview} onCancel={() => router.back()} />
            </SessionScreen>
        );
    }

    function openSection(sectionId) {
        if (isTablet) {
            setChosenSectionId(sectionId);
        } else {
            router.push({ pathname: '/create-screens/detail', params: { sectionId } });
        }
    }

    const hasChosenSection = getSectionTitle(draft, chosenSectionId) !== null;
    const sectionId = hasChosenSection ? chosenSectionId : getDefaultSectionId(draft);
    const saveButton = (
        <Button
            label="Save screens"
            icon="check"
            isCompact={isTablet}
            isBusy={isSaving}
            onPress={saveScreens}
        />
    );
    return (
        <SessionScreen
            title={title}
            isWide
            actions={isTablet && saveButton}
            footer={!isTablet && saveButton}
        >
            {saveError && (
                <Banner tone="alarm" title="Not saved" message={describeError(saveError)} />
            )}
            <ListDetail
                list={
                    <ReviewList
                        selectedSectionId={isTablet ? sectionId : null}
                        onOpenSection={openSection}
                    />
                }
                detail={<SectionContent key={sectionId} sectionId={sectionId} />}
            />
        </SessionScreen>
    );
}
