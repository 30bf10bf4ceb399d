import Button from '../../components/Button';
import { useNetworkStore } from '../../hooks/useStores.js';

/** Disabled while the local-network permission is denied, which PermissionBanner explains. */
export default function DiscoverButton({ onPress }) {
    const isPermissionDenied = useNetworkStore((network) => network.isPermissionDenied);
    return (
        <Button
            label="Discover"
            icon="radar"
            variant="secondary"
            isDisabled={isPermissionDenied}
            onPress={onPress}
        />
    );
}
