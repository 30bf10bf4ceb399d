import SystemPanelScreen from '../../features/system/SystemPanelScreen';

export default function DeviceInfoRoute() {
    return <SystemPanelScreen panelId="deviceInfo" />;
}
