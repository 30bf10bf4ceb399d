import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import VirtualList from '../../../components/VirtualList';
import { describeError } from '../../../utils/describeError.js';
import { useControllerMinute } from '../hooks/useControllerMinute.js';
import ScheduleCard from './ScheduleCard';

/** The result of listSchedules as cards. `getReading` comes from useScheduleValues. */
export default function ScheduleList({ query, getReading, selectedRef, onSelect }) {
    const nowWallClockMs = useControllerMinute();

    function renderSchedule({ item: schedule }) {
        const selectSchedule = () => onSelect(schedule.ref);
        if (schedule.error) {
            return (
                <Card>
                    <ListRow
                        icon="alert-circle-outline"
                        tone="alarm"
                        title={schedule.name}
                        subtitle={describeError(schedule.error)}
                        onPress={selectSchedule}
                    />
                </Card>
            );
        }
        return (
            <ScheduleCard
                schedule={schedule}
                reading={getReading(schedule)}
                nowWallClockMs={nowWallClockMs}
                isSelected={schedule.ref === selectedRef}
                onPress={selectSchedule}
            />
        );
    }

    return (
        <VirtualList
            data={query.data}
            keyExtractor={({ ref }) => ref}
            renderItem={renderSchedule}
            isRefreshing={query.isRefreshing}
            onRefresh={query.refresh}
        />
    );
}
