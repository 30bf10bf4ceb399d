import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme.js';
import { usePoint } from '../hooks/usePoint.js';
import { usePreferencesStore } from '../hooks/useStores.js';
import { useValueFormat } from '../hooks/useValueFormat.js';
import { listPointStatuses } from '../utils/pointStatus.js';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import StatusLabel from './StatusLabel';

/** A listed point, with its live value once it has one. `isListedValueStale` applies until then. */
function PointRow({ listedPoint, isListedValueStale, onOpen }) {
    const livePoint = usePoint(listedPoint.ref);
    const isListedValueNewer =
        !livePoint || (livePoint.isStale && listedPoint.readAt > livePoint.readAt);
    const point = isListedValueNewer ? listedPoint : livePoint;
    const isStale = isListedValueNewer ? isListedValueStale : livePoint.isStale;
    const writePriority = usePreferencesStore((preferences) => preferences.writePriority);
    const valueText = useValueFormat(point).formatValue(point.value);
    const statuses = listPointStatuses(point, writePriority);
    const label = [
        listedPoint.name,
        valueText,
        isStale && 'stale',
        ...statuses.map((status) => status.label),
    ]
        .filter(Boolean)
        .join(', ');
    const interactionProps = onOpen
        ? { label, onPress: () => onOpen(point.ref, { label: listedPoint.name }) }
        : { accessible: true, 'aria-label': label };

    return (
        <Card radius={radii.smallCard} style={styles.row} {...interactionProps}>
            <View style={styles.names}>
                <AppText variant="bodyStrong" numberOfLines={3}>
                    {listedPoint.name}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {point.ref}
                </AppText>
                {statuses.map(({ id, ...status }) => (
                    <StatusLabel key={id} {...status} style={styles.status} />
                ))}
            </View>
            {isStale && <Icon name="clock-outline" tone="muted" size={sizes.smallIcon} />}
            <AppText
                variant="headline"
                tone={isStale || point.value === null ? 'muted' : 'primary'}
                style={styles.value}
            >
                {valueText}
            </AppText>
        </Card>
    );
}

export default memo(PointRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    names: { flex: 1 },
    status: { paddingTop: spacing.xs },
    value: { maxWidth: '45%', textAlign: 'right' },
});
