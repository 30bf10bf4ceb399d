import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Placeholder from '../../components/Placeholder';
import ProgressBar from '../../components/ProgressBar';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import { sizes, spacing } from '../../constants/theme.js';
import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { useController, useIsConnected } from '../../hooks/useStores.js';
import { formatInteger } from '../../utils/numbers.js';
import { scanController } from './scanController.js';

const STEP_NAMES = { points: 'Reading points', descriptions: 'Reading descriptions' };

function describeProgress({ step, loadedCount, totalCount }) {
    return totalCount > 0
        ? `${STEP_NAMES[step]} · ${formatInteger(loadedCount)} of ${formatInteger(totalCount)}`
        : 'Listing objects';
}

/** Scans the controller while mounted, and calls `onDone(scan)` if it has any points. */
export default function ScanProgress({ onDone, onCancel }) {
    const deviceName = useController()?.identity?.name ?? '';
    const isConnected = useIsConnected();
    const [progress, setProgress] = useState({ fraction: 0, totalCount: 0 });
    const { data, error, isLoading, isRefreshing, reload } = useControllerQuery(
        (client, { signal }) => scanController(client, { signal, onProgress: setProgress }),
    );

    useEffect(() => {
        if (data?.points.length > 0) {
            onDone({ ...data, deviceName });
        }
    }, [data, deviceName, onDone]);

    if (!isConnected) {
        return (
            <Placeholder
                icon="lan-pending"
                tone="warning"
                title="Waiting for the controller"
                message="The scan starts again once it is connected."
            />
        );
    }
    if (error) {
        return <QueryPlaceholder subject="the points" error={error} onRetry={reload} />;
    }
    if (data?.points.length === 0 && !isLoading && !isRefreshing) {
        return (
            <Placeholder
                icon="playlist-remove"
                title="No points to show"
                message="This controller has no inputs, outputs or values. If it is a router, add the devices behind it with Discover."
            >
                <Button label="Scan again" icon="refresh" variant="secondary" onPress={reload} />
            </Placeholder>
        );
    }
    return (
        <Placeholder
            icon="auto-fix"
            title="Looking for equipment"
            message="Plenum only reads. Nothing in the controller changes."
        >
            <View style={styles.progress}>
                <ProgressBar label="Scan progress" fraction={progress.fraction} />
                <AppText variant="caption" tone="neutral" isCentered>
                    {describeProgress(progress)}
                </AppText>
            </View>
            <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </Placeholder>
    );
}

const styles = StyleSheet.create({
    progress: { width: '100%', maxWidth: sizes.dialogWidth, gap: spacing.md },
});
