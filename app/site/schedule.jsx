import { useLocalSearchParams } from 'expo-router';

import ScheduleScreen from '../../features/schedules/ScheduleScreen';

export default function ScheduleRoute() {
    const { ref } = useLocalSearchParams();
    return <ScheduleScreen scheduleRef={ref} />;
}
