import { useServices } from '../hooks/useStores.js';
import { useShowError } from '../hooks/useToast.js';
import Banner from './Banner';
import Button from './Button';
import Placeholder from './Placeholder';

const IDENTITY_LABELS = { name: 'Name', deviceInstance: 'Device instance', vendorId: 'Vendor' };

function describeDifferences(expected, actual) {
    return Object.entries(IDENTITY_LABELS)
        .filter(([field]) => (expected[field] ?? actual[field]) !== actual[field])
        .map(([field, label]) => `${label}: was ${expected[field]}, now ${actual[field]}.`);
}

/** Lists what differs between the saved identity and that of the device at the address. */
export default function IdentityMismatch({ expected, actual, isFullScreen = false }) {
    const Notice = isFullScreen ? Placeholder : Banner;
    const { session } = useServices();
    const showError = useShowError();
    const lines = [
        ...describeDifferences(expected, actual),
        isFullScreen
            ? 'Changes are blocked until you accept it.'
            : 'Changes are blocked until you accept it, which discards unsaved edits.',
    ];
    return (
        <Notice
            tone="alarm"
            icon="swap-horizontal"
            title="Another controller answers at this address"
            message={lines.join('\n')}
        >
            <Button
                label="Use this controller"
                variant="secondary"
                isCompact={!isFullScreen}
                onPress={() => session.acceptIdentity().catch(showError)}
            />
        </Notice>
    );
}
