import Banner from '../../../components/Banner';
import { useIsConnected } from '../../../hooks/useStores.js';
import { describeError } from '../../../utils/describeError.js';

/** Says that what is on screen is from an earlier read. ConnectionBanner covers a lost connection. */
export default function RefreshErrorBanner({ error }) {
    const isConnected = useIsConnected();
    if (!error || !isConnected) {
        return null;
    }
    return <Banner tone="warning" title="Could not refresh" message={describeError(error)} />;
}
