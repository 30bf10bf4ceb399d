import { describeError } from '../utils/describeError.js';
import Button from './Button';
import Placeholder from './Placeholder';

/** The state of a screen whose data could not be read. */
export default function ErrorPlaceholder({ title, error, onRetry }) {
    return (
        <Placeholder
            icon="alert-circle-outline"
            tone="alarm"
            title={title}
            message={describeError(error)}
        >
            <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
        </Placeholder>
    );
}
