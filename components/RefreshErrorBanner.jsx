import { useIsConnected } from '../hooks/useStores.js';
import { describeError } from '../utils/describeError.js';
import Banner from './Banner';
import Button from './Button';

/** Says that the data on screen is old or incomplete. ConnectionBanner covers a lost connection. */
export default function RefreshErrorBanner({ title = 'Could not refresh', error, onRetry }) {
    const isConnected = useIsConnected();
    if (!error || !isConnected) {
        return null;
    }
    return (
        <Banner tone="warning" title={title} message={describeError(error)}>
            {onRetry && (
                <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
            )}
        </Banner>
    );
}
