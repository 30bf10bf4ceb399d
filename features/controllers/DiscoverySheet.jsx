import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Placeholder from '../../components/Placeholder';
import Sheet from '../../components/Sheet';
import StatusPill from '../../components/StatusPill';
import TextField from '../../components/TextField';
import VirtualList from '../../components/VirtualList';
import { useNetworkStore } from '../../hooks/useStores.js';
import { formatControllerAddress, formatHostAndPort } from '../../utils/addresses.js';
import { describeError } from '../../utils/describeError.js';
import { formatCount } from '../../utils/numbers.js';
import { parseEndpoint } from './controllerForm.js';
import PermissionBanner from './PermissionBanner';
import { getDeviceKey, useDiscovery } from './useDiscovery.js';

function DeviceRow({ device, onSelect }) {
    const name = device.name ?? `Device ${device.deviceInstance}`;
    return (
        <ListRow
            icon={device.routedAddress ? 'router-network' : 'memory'}
            title={name}
            subtitle={`${formatControllerAddress(device)}\nDevice instance ${device.deviceInstance}`}
            trailing={
                device.hasDuplicateInstance ? (
                    <StatusPill icon="alert" tone="warning" label="Duplicate" />
                ) : undefined
            }
            onPress={() => onSelect({ ...device, name })}
        />
    );
}

function DiscoveryPlaceholder({ isDone, error, isPermissionDenied }) {
    if (!isDone) {
        return <Placeholder isLoading title="Looking for controllers…" />;
    }
    if (isPermissionDenied) {
        return <PermissionBanner />;
    }
    if (error) {
        return (
            <Placeholder
                icon="alert-circle-outline"
                tone="alarm"
                title="Search failed"
                message={describeError(error)}
            />
        );
    }
    return (
        <Placeholder
            icon="radar"
            title="No controllers answered"
            message="A search stays on this subnet. For another one, ask an address below, or enter a BBMD in the form."
        />
    );
}

/** Lists the devices that answer: on the local network, through `bbmd`, or at a typed address. */
export default function DiscoverySheet({ bbmd, onSelect, onClose }) {
    const [request, setRequest] = useState({ bbmd });
    const [addressText, setAddressText] = useState('');
    const [addressError, setAddressError] = useState();
    const { devices, error, isDone } = useDiscovery(request);
    const isPermissionDenied = useNetworkStore((network) => network.isPermissionDenied);
    const progress = isDone ? `${formatCount(devices.length, 'controller')} found` : 'Searching…';

    function searchAgain() {
        const { endpoint, error: parseError } = parseEndpoint(addressText);
        setAddressError(parseError);
        if (!parseError) {
            setRequest(endpoint ? { address: endpoint } : { bbmd });
        }
    }

    return (
        <Sheet
            icon="radar"
            title="Discover"
            subtitle={
                request.bbmd ? `${progress} · through ${formatHostAndPort(request.bbmd)}` : progress
            }
            isScrollable={false}
            onClose={onClose}
            footer={
                <>
                    <TextField
                        label="Ask one address (optional)"
                        placeholder="For a controller on another subnet"
                        value={addressText}
                        error={addressError}
                        onChangeText={setAddressText}
                        returnKeyType="search"
                        onSubmitEditing={searchAgain}
                    />
                    <Button
                        label="Search again"
                        icon="refresh"
                        variant="secondary"
                        isCompact
                        isDisabled={isPermissionDenied}
                        onPress={searchAgain}
                    />
                </>
            }
        >
            <VirtualList
                data={devices}
                keyExtractor={getDeviceKey}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    devices.some((device) => device.hasDuplicateInstance) ? (
                        <Banner
                            tone="warning"
                            title="Duplicate device instances"
                            message="Each controller needs its own. Check the address before you choose a marked one."
                        />
                    ) : null
                }
                ListEmptyComponent={
                    <DiscoveryPlaceholder
                        isDone={isDone}
                        error={error}
                        isPermissionDenied={isPermissionDenied}
                    />
                }
                renderItem={({ item }) => <DeviceRow device={item} onSelect={onSelect} />}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: { gap: 0 },
});
