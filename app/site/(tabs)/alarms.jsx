import AlarmsScreen from '../../../features/alarms/AlarmsScreen';

export default function AlarmsRoute() {
    return <AlarmsScreen />;
}
