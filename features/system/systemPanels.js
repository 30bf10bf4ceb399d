import PointBrowser from '../../components/PointBrowser';
import DeviceInfoPanel from './DeviceInfoPanel';
import NetworkStatusPanel from './NetworkStatusPanel';

/** The read-only panels: a route each on a phone, and beside the menu on a tablet. */
export const SYSTEM_PANELS = {
    deviceInfo: {
        title: 'Device Info',
        subtitle: 'Vendor, model, firmware and clock',
        icon: 'memory',
        route: '/system/device-info',
        Panel: DeviceInfoPanel,
    },
    points: {
        title: 'Point List',
        subtitle: 'Every live value, read only',
        icon: 'format-list-bulleted',
        route: '/system/points',
        Panel: PointBrowser,
    },
    network: {
        title: 'Network Status',
        subtitle: 'Address, round trip and retries',
        icon: 'lan',
        route: '/system/network',
        Panel: NetworkStatusPanel,
    },
};
