import SystemPanelScreen from '../../features/system/SystemPanelScreen';

export default function PointsRoute() {
    return <SystemPanelScreen panelId="points" />;
}
