import SystemPanelScreen from '../../features/system/SystemPanelScreen';

export default function NetworkRoute() {
    return <SystemPanelScreen panelId="network" />;
}
