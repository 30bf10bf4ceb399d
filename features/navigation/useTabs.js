import { useAlarmBadge } from '../../hooks/useAlarmBadge.js';
import { useServices } from '../../hooks/useStores.js';

/** Returns the props of a TabItem for each tab, by route name. */
export function useTabs({ state, navigation }) {
    const { haptics } = useServices();
    const alarmCount = useAlarmBadge();

    function createTab(routeName, title, icon) {
        return {
            title,
            icon,
            isSelected: state.routes[state.index].name === routeName,
            onPress() {
                haptics.playSelection();
                navigation.navigate(routeName);
            },
        };
    }

    return {
        equipment: createTab('equipment', 'Equipment', 'fan'),
        schedules: createTab('schedules', 'Schedules', 'calendar-clock-outline'),
        trends: createTab('trends', 'Trends', 'chart-timeline-variant'),
        alarms: { ...createTab('alarms', 'Alarms', 'bell-outline'), badgeCount: alarmCount },
        settings: createTab('settings', 'Settings', 'cog-outline'),
    };
}
