import AlarmsScreen from '../../features/alarms/AlarmsScreen';

export default function SystemAlarmsRoute() {
    return <AlarmsScreen isSystemScreen />;
}
