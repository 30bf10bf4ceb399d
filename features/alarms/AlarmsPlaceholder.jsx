import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import { ErrorCode } from '../../constants/errorCodes.js';
import { useIsConnected, useServices } from '../../hooks/useStores.js';

/** Says why there is no list of alarms. None of these states means that there are no alarms. */
export default function AlarmsPlaceholder({ error }) {
    const { alarmMonitor } = useServices();
    const isConnected = useIsConnected();

    if (error?.code === ErrorCode.NOT_SUPPORTED) {
        return (
            <Placeholder
                icon="bell-off-outline"
                tone="neutral"
                title="Alarms not supported"
                message="This controller cannot list its alarms. Check the status of its points, or the building’s workstation."
            />
        );
    }
    if (!isConnected) {
        return (
            <Placeholder
                icon="lan-pending"
                tone="warning"
                title="Alarms not read yet"
                message="They will appear when the controller answers again."
            />
        );
    }
    return (
        <QueryPlaceholder subject="the alarms" error={error} onRetry={alarmMonitor.refreshAlarms} />
    );
}
