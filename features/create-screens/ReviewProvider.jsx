import { useController } from '../../hooks/useStores.js';
import { ReviewContext } from './ReviewContext.js';
import { useReviewState } from './useReviewState.js';

function DeviceReview({ children }) {
    return <ReviewContext value={useReviewState()}>{children}</ReviewContext>;
}

/** A draft describes one device, so accepting another at the same address starts a new scan. */
export default function ReviewProvider({ children }) {
    const { identity } = useController();
    return <DeviceReview key={JSON.stringify(identity)}>{children}</DeviceReview>;
}
