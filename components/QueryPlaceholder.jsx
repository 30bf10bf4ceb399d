import { describeError } from '../utils/describeError.js';
import Button from './Button';
import Placeholder from './Placeholder';

/** The state of a read without data: its `error`, or else loading. `subject` is such as "the points". */
export default function QueryPlaceholder({ subject, error, onRetry }) {
    if (!error) {
        return <Placeholder isLoading title={`Reading ${subject}…`} />;
    }
    return (
        <Placeholder
            icon="alert-circle-outline"
            tone="alarm"
            title={`Could not read ${subject}`}
            message={describeError(error)}
        >
            <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
        </Placeholder>
    );
}
