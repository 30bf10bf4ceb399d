import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { ErrorCode } from '../../constants/errorCodes.js';
import { useNetworkStore, useServices } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';

/** Explains why Discover is disabled after the local-network permission was denied. */
export default function PermissionBanner() {
    const { openSystemSettings } = useServices();
    const isPermissionDenied = useNetworkStore((network) => network.isPermissionDenied);
    if (!isPermissionDenied) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="shield-lock-outline"
            title="Local network access is off"
            message={describeError({ code: ErrorCode.NETWORK_PERMISSION_DENIED })}
        >
            <Button
                label="Open settings"
                variant="secondary"
                isCompact
                onPress={openSystemSettings}
            />
        </Banner>
    );
}
