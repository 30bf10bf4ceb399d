import { millisecondsInMinute } from 'date-fns/constants';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { spacing } from '../../constants/theme.js';
import { useControllerClock } from '../../hooks/useControllerClock.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useServices } from '../../hooks/useStores.js';
import { formatDay } from '../../utils/formatTime.js';
import { groupAlarmsByDay } from './alarmListRules.js';
import AlarmRow from './AlarmRow';
import SelectableAlarmRow from './SelectableAlarmRow';

const MemoizedAlarmRow = memo(AlarmRow);
const MemoizedSelectableAlarmRow = memo(SelectableAlarmRow);

/** Alarms under day headings, by the controller's clock. `rowProps` go to each AlarmRow. */
export default function AlarmList({ alarms, notice, selectedRef, onSelect, ...rowProps }) {
    const { alarmMonitor } = useServices();
    const isTablet = useIsTablet();
    const clock = useControllerClock();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const items = useMemo(() => groupAlarmsByDay(alarms), [alarms]);
    // "Today" becomes "Yesterday" while the screen is open.
    useCurrentTime(millisecondsInMinute);

    async function handleRefresh() {
        setIsRefreshing(true);
        await alarmMonitor.refreshAlarms();
        setIsRefreshing(false);
    }

    function renderItem({ item: { alarm, dayWallClockMs } }) {
        if (!alarm) {
            const isDated = dayWallClockMs !== null;
            const title = isDated ? formatDay(dayWallClockMs, clock.getWallClockMs()) : 'No date';
            return <SectionLabel title={title} />;
        }
        if (isTablet) {
            return (
                <MemoizedSelectableAlarmRow
                    alarm={alarm}
                    isSelected={alarm.sourceRef === selectedRef}
                    onSelect={onSelect}
                />
            );
        }
        return <MemoizedAlarmRow alarm={alarm} {...rowProps} />;
    }

    return (
        <VirtualList
            data={items}
            renderItem={renderItem}
            ListHeaderComponent={notice}
            ListHeaderComponentStyle={styles.notice}
            isRefreshing={isRefreshing}
            onRefresh={handleRefresh}
        />
    );
}

const styles = StyleSheet.create({
    // The list's gap follows the header also when the notice renders nothing.
    notice: { marginBottom: -spacing.md },
});
