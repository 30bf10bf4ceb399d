import { useController, useIsConnected, useServices, useSessionStore } from '../hooks/useStores.js';
import { describeError } from '../utils/describeError.js';
import Banner from './Banner';
import Button from './Button';
import IdentityMismatch from './IdentityMismatch';

/** Says why nothing is live, and what to do. Every screen of a session shows it above its content. */
export default function ConnectionBanner() {
    const { session } = useServices();
    const controller = useController();
    const isConnected = useIsConnected();
    const state = useSessionStore((sessionState) => sessionState.state);
    const error = useSessionStore((sessionState) => sessionState.error);
    const identityMismatch = useSessionStore((sessionState) => sessionState.identityMismatch);

    if (isConnected) {
        return null;
    }
    if (identityMismatch) {
        return <IdentityMismatch {...identityMismatch} />;
    }
    if (state === 'failed') {
        return (
            <Banner
                tone="alarm"
                icon="lan-disconnect"
                title="Connection failed"
                message={describeError(error)}
            >
                <Button
                    label="Reconnect"
                    variant="secondary"
                    isCompact
                    onPress={() => session.connect(controller, { skipNetworkCheck: true })}
                />
            </Banner>
        );
    }
    return (
        <Banner
            tone="warning"
            icon="lan-pending"
            title="Reconnecting"
            message="Values are not live, and changes are blocked."
        />
    );
}
