import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import CardHeading from '../../components/CardHeading';
import Icon from '../../components/Icon';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme.js';
import { useOpenPoint } from '../../hooks/useOpenPoint.js';
import { useIsConnected } from '../../hooks/useStores.js';
import { useValueFormat } from '../../hooks/useValueFormat.js';
import { formatTimeOfDay } from '../../utils/formatTime.js';
import { getPointIcon, getPointTitle } from '../../utils/pointStatus.js';
import { getPhoneWallClockMs } from '../../utils/wallClock.js';
import SlotRow from './SlotRow';

/** An item of `listOverriddenPoints`. Without `onRelease(ref, priority)` it is view only. */
export default function OverrideCard({ item, isReleasing, onRelease }) {
    const { point, slots, isOwn, isOutOfService } = item;
    const format = useValueFormat(point);
    const isConnected = useIsConnected();
    const openPoint = useOpenPoint();
    const name = getPointTitle(point);
    const readTime = point.readAt && `read ${formatTimeOfDay(getPhoneWallClockMs(point.readAt))}`;
    const reading = [format.formatValue(point.value), readTime].filter(Boolean).join(' · ');

    return (
        <Card tone={isOwn ? 'accent' : undefined} style={styles.card}>
            <Touchable label={`${name}, ${reading}`} onPress={() => openPoint(point.ref)}>
                <CardHeading
                    icon={getPointIcon(point)}
                    isHighlighted={isOwn}
                    title={name}
                    subtitle={reading}
                >
                    <Icon name="chevron-right" tone="muted" />
                </CardHeading>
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
    pill: { alignSelf: 'flex-start' },
});
