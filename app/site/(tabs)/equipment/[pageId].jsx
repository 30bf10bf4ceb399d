import { useLocalSearchParams } from 'expo-router';

import ViewHostScreen from '../../../../features/views/ViewHostScreen';

export default function LinkedPageRoute() {
    const { pageId, display } = useLocalSearchParams();
    return <ViewHostScreen linkedPageSlug={pageId} display={display} />;
}
