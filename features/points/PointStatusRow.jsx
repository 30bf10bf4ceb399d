import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import StatusPill from '../../components/StatusPill';
import { spacing, SPLIT_ROW_STYLE } from '../../constants/theme.js';
import { listPointStatuses } from '../../utils/pointStatus.js';

export default function PointStatusRow({ point, writePriority, isStale }) {
    const router = useRouter();
    return (
        <View style={styles.row}>
            <View style={styles.pills}>
                {isStale && <StatusPill icon="clock-outline" tone="muted" label="Stale" />}
                {listPointStatuses(point, writePriority).map(({ id, icon, tone, label }) => (
                    <StatusPill
                        key={id}
                        icon={icon}
                        tone={tone}
                        label={id === 'override' ? 'Override' : label}
                    />
                ))}
                {!isStale && point.statusFlags.length === 0 && (
                    <StatusPill icon="check" tone="normal" label="No faults" />
                )}
            </View>
            <Button
                label="View trend"
                icon="chart-timeline-variant"
                variant="plain"
                isCompact
                onPress={() =>
                    router.replace({ pathname: '/site/trend', params: { pointRef: point.ref } })
                }
                style={styles.trendButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: SPLIT_ROW_STYLE,
    pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    trendButton: { paddingHorizontal: 0 },
});
