import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import { describeError } from '../utils/describeError.js';
import { formatInteger } from '../utils/numbers.js';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import ProgressBar from './ProgressBar';

/** The progress of a scan from usePointScan, or a notice that it did not finish. */
export default function PointScanStatus({ scan }) {
    const { data, error, isLoading, isRefreshing } = scan;
    const progress = `${formatInteger(data.entries.length)} of ${formatInteger(data.totalCount)} points`;

    if (!data.isComplete && (isLoading || isRefreshing)) {
        return (
            <View style={styles.row}>
                <View style={styles.progress}>
                    <AppText variant="caption" tone="neutral">
                        Reading {progress}
                    </AppText>
                    <ProgressBar
                        label="Reading points"
                        fraction={data.entries.length / Math.max(1, data.totalCount)}
                    />
                </View>
                <Button label="Stop" variant="secondary" isCompact onPress={scan.stopScan} />
            </View>
        );
    }
    if (data.isComplete && !error) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            title={data.isComplete ? 'The list was not refreshed' : 'The list is not complete'}
            message={error ? describeError(error) : `Stopped after ${progress}.`}
        >
            <Button label="Read all points" variant="secondary" isCompact onPress={scan.reload} />
        </Banner>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    progress: { flex: 1, gap: spacing.xs },
});
