import ErrorPlaceholder from '../../components/ErrorPlaceholder';
import Placeholder from '../../components/Placeholder';

/** The loading or error state of a useTrendLogs query that has no data. */
export default function TrendLogsPlaceholder({ query }) {
    if (query.error) {
        return (
            <ErrorPlaceholder
                title="Trend logs could not be read"
                error={query.error}
                onRetry={query.reload}
            />
        );
    }
    return <Placeholder isLoading title="Finding trend logs" />;
}
