import { useControllersStore } from '../hooks/useStores.js';
import { describeError } from '../utils/describeError.js';
import Banner from './Banner';
import Button from './Button';

/** Reports saved data that could not be read or written in the background. */
export default function StorageErrorBanner() {
    const storageErrors = useControllersStore((store) => store.storageErrors);
    const dismissStorageErrors = useControllersStore((store) => store.dismissStorageErrors);
    if (storageErrors.length === 0) {
        return null;
    }
    const messages = new Set(storageErrors.map(describeError));
    return (
        <Banner tone="warning" title="Problem with saved data" message={[...messages].join('\n')}>
            <Button label="Dismiss" variant="secondary" isCompact onPress={dismissStorageErrors} />
        </Banner>
    );
}
