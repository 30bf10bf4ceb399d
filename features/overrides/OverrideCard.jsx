import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconDisc from '../../components/IconDisc';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme.js';
import { useOpenPoint } from '../../hooks/useOpenPoint.js';
import { useIsConnected } from '../../hooks/useStores.js';
import { useValueFormat } from '../../hooks/useValueFormat.js';
import { formatTimeOfDay } from '../../utils/formatTime.js';
import { getPointIcon } from '../../utils/pointStatus.js';
import { getPhoneWallClockMs } from '../../utils/wallClock.js';
import SlotRow from './SlotRow';

/** An item of `listOverriddenPoints`. Without `onRelease(ref, priority)` it is view only. */
export default function OverrideCard({ item, isReleasing, onRelease }) {
    const { point, slots, isOwn, isOutOfService } = item;
    const format = useValueFormat(point);
    const isConnected = useIsConnected();
    const openPoint = useOpenPoint();
    const name = point.name ?? point.ref;
    const readTime = point.readAt && `read ${formatTimeOfDay(getPhoneWallClockMs(point.readAt))}`;
    const reading = [format.formatValue(point.value), readTime].filter(Boolean).join(' · ');

    return (
        <Card tone={isOwn ? 'accent' : undefined} style={styles.card}>
            <Touchable
                label={`${name}, ${reading}`}
                onPress={() => openPoint(point.ref)}
                style={styles.heading}
            >
                <IconDisc icon={getPointIcon(point)} isHighlighted={isOwn} />
                <View style={styles.titles}>
                    <AppText variant="headline">{name}</AppText>
                    <AppText variant="caption" tone={isConnected ? 'neutral' : 'muted'}>
                        {reading}
                    </AppText>
                </View>
                <Icon name="chevron-right" tone="muted" />
            </Touchable>
            {isOutOfService && (
                <StatusPill
                    icon="power-plug-off"
                    label="Out of service"
                    tone="warning"
                    style={styles.pill}
                />
            )}
            {slots.map((slot) => (
                <SlotRow
                    key={slot.priority}
                    slot={slot}
                    pointName={name}
                    valueText={format.formatExactValue(slot.value)}
                    isDisabled={!isConnected || isReleasing}
                    onRelease={onRelease && (() => onRelease(point.ref, slot.priority))}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    pill: { alignSelf: 'flex-start' },
});
