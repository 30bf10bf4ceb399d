import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';

import SessionScreen from '../../components/SessionScreen';
import SectionContent from './review/SectionContent';
import { getSectionTitle } from './review/sections.js';
import { useReview } from './ReviewContext.js';

/** One section of the review on a phone. A tablet shows it beside the list. */
export default function SectionScreen() {
    const router = useRouter();
    const { sectionId } = useLocalSearchParams();
    const { draft } = useReview();
    if (draft === null) {
        return <Redirect href="/create-screens" />;
    }
    return (
        <SessionScreen title={getSectionTitle(draft, sectionId)}>
            <SectionContent sectionId={sectionId} onRemoved={() => router.back()} />
        </SessionScreen>
    );
}
