import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Placeholder from '../../components/Placeholder';
import ProgressBar from '../../components/ProgressBar';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import SectionLabel from '../../components/SectionLabel';
import SessionScreen from '../../components/SessionScreen';
import VirtualList from '../../components/VirtualList';
import { spacing } from '../../constants/theme.js';
import { useIsConnected, useSessionStore } from '../../hooks/useStores.js';
import { formatCount } from '../../utils/numbers.js';
import OverrideCard from './OverrideCard';
import { useOverriddenPoints } from './useOverriddenPoints.js';
import { useRelease } from './useRelease';

function ListPlaceholder({ isScanning, error, rescan }) {
    if (isScanning || error) {
        return (
            <QueryPlaceholder
                subject="the points"
                error={isScanning ? null : error}
                onRetry={rescan}
            />
        );
    }
    return (
        <Placeholder
            icon="check-circle-outline"
            tone="normal"
            title="No overrides"
            message="No point is held at an operator or safety priority, and none is out of service."
        >
            <Button label="Check again" icon="refresh" variant="secondary" onPress={rescan} />
        </Placeholder>
    );
}

function ProblemsBanner({ problems, onDismiss }) {
    const lines = problems.map(
        ({ name, priority, reason }) => `${name} (priority ${priority}): ${reason}`,
    );
    return (
        <Banner
            tone="warning"
            title={`Check ${formatCount(problems.length, 'override')}`}
            message={lines.join('\n')}
        >
            <Button label="Dismiss" variant="secondary" isCompact onPress={onDismiss} />
        </Banner>
    );
}

export default function OverridesScreen() {
    const router = useRouter();
    const isConnected = useIsConnected();
    const controllerId = useSessionStore((session) => session.controllerId);
    const canRelease = useSessionStore((session) => session.canWrite && session.view !== null);
    const overrides = useOverriddenPoints();
    const { items, ownOverrides, isScanning, error } = overrides;
    const release = useRelease({ ownOverrides, onFinished: overrides.reloadListedPoints });

    function renderItem({ item, index }) {
        const isFirstOfSection = item.isOwn !== items[index - 1]?.isOwn;
        return (
            <View style={styles.stack}>
                {isFirstOfSection && (
                    <SectionLabel title={item.isOwn ? 'Made from this phone' : 'Made elsewhere'} />
                )}
                <OverrideCard
                    item={item}
                    isReleasing={release.isReleasing}
                    onRelease={canRelease ? release.releaseSlot : undefined}
                />
            </View>
        );
    }

    const activityButton = (
        <IconButton
            icon="history"
            label="Activity"
            onPress={() => router.push({ pathname: '/activity', params: { controllerId } })}
        />
    );
    const footer = canRelease && ownOverrides.length > 0 && (
        <Button
            label={`Release mine (${ownOverrides.length})`}
            icon="hand-back-right-off"
            isDisabled={!isConnected}
            isBusy={release.isReleasing}
            onPress={release.releaseOwn}
        />
    );
    const hasPartialList = Boolean(error) && items.length > 0 && isConnected;
    const notices = (
        <View style={styles.stack}>
            {isScanning && <ProgressBar label="Points checked" fraction={overrides.scanFraction} />}
            {hasPartialList && (
                <RefreshErrorBanner
                    title="This list may be incomplete"
                    error={error}
                    onRetry={overrides.rescan}
                />
            )}
            {release.problems.length > 0 && (
                <ProblemsBanner problems={release.problems} onDismiss={release.dismissProblems} />
            )}
        </View>
    );
    const hasNotices = isScanning || hasPartialList || release.problems.length > 0;

    return (
        <SessionScreen title="Overrides" actions={activityButton} footer={footer}>
            <VirtualList
                data={items}
                keyExtractor={({ point }) => point.ref}
                renderItem={renderItem}
                ListHeaderComponent={hasNotices ? notices : null}
                ListEmptyComponent={<ListPlaceholder {...overrides} />}
                isRefreshing={overrides.isRefreshing}
                onRefresh={overrides.rescan}
            />
        </SessionScreen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
});
