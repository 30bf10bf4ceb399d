import DetailRow from '../../components/DetailRow';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RowGroup from '../../components/RowGroup';
import ScrollArea from '../../components/ScrollArea';
import SectionLabel from '../../components/SectionLabel';
import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { formatWallClock } from '../../utils/formatTime.js';

async function readDevice(client, { signal }) {
    const [info, wallClockMs] = await Promise.all([
        client.readDeviceInfo({ signal }),
        client.readClock({ signal }),
    ]);
    return { ...info, wallClockMs };
}

function listSections(device) {
    const clockText =
        device.wallClockMs === null
            ? null
            : formatWallClock(device.wallClockMs, { dateStyle: 'medium', timeStyle: 'short' });
    return {
        Identity: {
            Name: device.name,
            'Device instance': device.deviceInstance,
            Description: device.description,
            Location: device.location,
        },
        Product: {
            Vendor: device.vendorName,
            'Vendor identifier': device.vendorId,
            Model: device.modelName,
            Firmware: device.firmwareRevision,
            'Application version': device.applicationSoftwareVersion,
            'Protocol revision': device.protocolRevision,
        },
        State: {
            Status: device.systemStatus,
            Objects: device.objectCount,
            Clock: clockText,
        },
    };
}

export default function DeviceInfoPanel() {
    const { data, error, isRefreshing, reload } = useControllerQuery(readDevice);
    if (error || !data) {
        return <QueryPlaceholder subject="the device" error={error} onRetry={reload} />;
    }
    return (
        <ScrollArea isRefreshing={isRefreshing} onRefresh={reload}>
            {Object.entries(listSections(data)).flatMap(([title, valuesByLabel]) => [
                <SectionLabel key={title} title={title} />,
                <RowGroup key={`${title} rows`}>
                    {Object.entries(valuesByLabel).map(([label, value]) => {
                        const text = String(value ?? '');
                        return (
                            <DetailRow
                                key={label}
                                label={label}
                                value={text || 'Not reported'}
                                tone={text ? 'primary' : 'muted'}
                            />
                        );
                    })}
                </RowGroup>,
            ])}
        </ScrollArea>
    );
}
