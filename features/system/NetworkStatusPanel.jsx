import Banner from '../../components/Banner';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RowGroup from '../../components/RowGroup';
import ScrollArea from '../../components/ScrollArea';
import SectionLabel from '../../components/SectionLabel';
import { Fallback } from '../../constants/bacnetFallbacks.js';
import { useRepeatedQuery } from '../../hooks/useRepeatedQuery.js';
import { useNetworkStore } from '../../hooks/useStores.js';
import { formatHostAndPort, formatRoutedAddress } from '../../utils/addresses.js';
import { describeError } from '../../utils/describeError.js';
import { formatInteger } from '../../utils/numbers.js';

const STATUS_REFRESH_MS = 1000;
const FALLBACK_ROWS = {
    [Fallback.SINGLE_READS]: {
        title: 'Single reads',
        subtitle: 'The controller has no ReadPropertyMultiple.',
    },
    [Fallback.SMALLER_BATCHES]: {
        title: 'Smaller batches',
        subtitle: 'The controller could not answer a full one.',
    },
    [Fallback.ARRAYS_BY_INDEX]: {
        title: 'Arrays by index',
        subtitle: 'The controller could not send a whole array.',
    },
    [Fallback.ONE_IN_FLIGHT]: {
        title: 'One request at a time',
        subtitle: 'The controller drops requests while it is busy.',
    },
    [Fallback.POLLING_ONLY]: {
        title: 'Polling only',
        subtitle: 'The controller declined subscriptions.',
    },
};

export default function NetworkStatusPanel() {
    const ipAddress = useNetworkStore((network) => network.ipAddress);
    const {
        data: status,
        error,
        reload,
    } = useRepeatedQuery((client) => client.getNetworkStatus(), [], STATUS_REFRESH_MS);

    if (!status) {
        return <QueryPlaceholder subject="the network status" error={error} onRetry={reload} />;
    }
    return (
        <ScrollArea>
            {status.bbmdErrorCode && (
                <Banner tone="warning" message={describeError({ code: status.bbmdErrorCode })} />
            )}
            <SectionLabel title="Address" />
            <RowGroup>
                <DetailRow label="Controller" value={formatHostAndPort(status)} />
                <DetailRow
                    label="Routed address"
                    value={
                        status.routedAddress ? formatRoutedAddress(status.routedAddress) : 'None'
                    }
                />
                <DetailRow
                    label="BBMD"
                    value={status.bbmd ? formatHostAndPort(status.bbmd) : 'None'}
                />
                <DetailRow label="This device" value={ipAddress ?? 'Unknown'} />
            </RowGroup>
            <SectionLabel title="Traffic" note="Since connecting" />
            <RowGroup>
                <DetailRow
                    label="Round trip"
                    value={
                        status.roundTripMs === null
                            ? 'Not measured yet'
                            : `${formatInteger(Math.round(status.roundTripMs))} ms`
                    }
                />
                <DetailRow label="Requests" value={formatInteger(status.requestCount)} />
                <DetailRow
                    label="Retransmissions"
                    value={formatInteger(status.retransmissionCount)}
                />
                <DetailRow label="Unanswered" value={formatInteger(status.timeoutCount)} />
                <DetailRow
                    label="Unreadable messages"
                    value={formatInteger(status.malformedCount)}
                />
                <DetailRow label="Requests at once" value={`Up to ${status.maxInFlight}`} />
                <DetailRow
                    label="Largest message (APDU)"
                    value={`${formatInteger(status.maxApduLength)} bytes`}
                />
            </RowGroup>
            <SectionLabel title="Fallbacks in use" />
            <RowGroup>
                {status.fallbacks.length === 0 && (
                    <ListRow
                        icon="check"
                        tone="normal"
                        title="None"
                        subtitle="The controller handles every request as sent."
                    />
                )}
                {status.fallbacks.map((fallback) => (
                    <ListRow
                        key={fallback}
                        icon="call-split"
                        tone="information"
                        {...FALLBACK_ROWS[fallback]}
                    />
                ))}
            </RowGroup>
        </ScrollArea>
    );
}
