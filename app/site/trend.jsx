import { useLocalSearchParams } from 'expo-router';

import TrendScreen from '../../features/trends/TrendScreen';

export default function TrendRoute() {
    const { ref, pointRef } = useLocalSearchParams();
    return <TrendScreen logRef={ref} pointRef={pointRef} />;
}
