import { useRouter } from 'expo-router';

import Button from '../../components/Button';
import Placeholder from '../../components/Placeholder';
import { ErrorCode } from '../../constants/errorCodes.js';
import { useServices } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';
import AppText from '../../components/AppText';

/** Why the connection failed, and the next action for that cause. */
export default function ConnectFailure({ controller, error }) {
    const router = useRouter();
    const { session, openSystemSettings, operatingSystem } = useServices();
    const message = describeError(error);

    function connectAnyway() {
        session.connect(controller, { skipNetworkCheck: true });
    }

    if (error.code === ErrorCode.NO_LOCAL_NETWORK) {
        return (
            <Placeholder icon="wifi-off" tone="warning" title="No local network" message={message}>
                {operatingSystem === 'android' && (
                    <AppText variant="caption" tone="muted" isCentered>
                        If the building’s Wi-Fi has no internet, turn off mobile data.
                    </AppText>
                )}
                <Button
                    label="Try again"
                    icon="refresh"
                    onPress={() => session.connect(controller)}
                />
                <Button label="Try anyway" variant="plain" onPress={connectAnyway} />
            </Placeholder>
        );
    }
    if (error.code === ErrorCode.NETWORK_PERMISSION_DENIED) {
        return (
            <Placeholder
                icon="shield-lock-outline"
                tone="warning"
                title="Local network access is off"
                message={message}
            >
                <Button label="Open settings" icon="cog-outline" onPress={openSystemSettings} />
                <Button label="Try again" variant="plain" onPress={connectAnyway} />
            </Placeholder>
        );
    }
    return (
        <Placeholder icon="lan-disconnect" tone="alarm" title="Could not connect" message={message}>
            <Button label="Try again" icon="refresh" onPress={connectAnyway} />
            <Button
                label="Edit controller"
                variant="plain"
                onPress={() =>
                    router.replace({ pathname: '/controller-form', params: { id: controller.id } })
                }
            />
        </Placeholder>
    );
}
