import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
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
        <Screen
            header={
                <ScreenHeader
                    title={getSectionTitle(draft, sectionId)}
                    subtitle={<ConnectionStatus showsName />}
                    onBack={() => router.back()}
                />
            }
        >
            <ConnectionBanner />
            <SectionContent sectionId={sectionId} onRemoved={() => router.back()} />
        </Screen>
    );
}
