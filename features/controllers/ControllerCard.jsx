import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeading from '../../components/CardHeading';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import StatusPill from '../../components/StatusPill';
import { sizes, spacing } from '../../constants/theme.js';
import { useOwnOverrides } from '../../hooks/useOwnOverrides.js';
import { formatControllerAddress } from '../../utils/addresses.js';
import { formatPastTime } from '../../utils/formatTime.js';
import { formatCount } from '../../utils/numbers.js';

const PILL_HEIGHT_PT = 28;
const RESULT_PILLS = {
    ok: { icon: 'check', tone: 'normal', label: 'OK' },
    noViewFile: { icon: 'information-outline', tone: 'information', label: 'No custom screens' },
    unreachable: { icon: 'lan-disconnect', tone: 'alarm', label: 'Not reachable' },
    authFailed: { icon: 'lock-outline', tone: 'warning', label: 'Login failed' },
};

export default function ControllerCard({
    controller,
    isMostRecent,
    nowMs,
    onConnect,
    onOpenMenu,
    style,
}) {
    const overrideCount = useOwnOverrides(controller.id).length;
    const address = formatControllerAddress(controller);
    const lastConnected = controller.lastConnectedAt
        ? `Connected ${formatPastTime(controller.lastConnectedAt, nowMs)}`
        : 'Never connected';
    const pills = [
        RESULT_PILLS[controller.lastResult],
        overrideCount > 0 && {
            icon: 'hand-back-right',
            tone: 'accent',
            label: formatCount(overrideCount, 'override'),
        },
        controller.isViewOnly && { icon: 'eye-outline', label: 'View only' },
    ].filter(Boolean);

    return (
        <View style={style}>
            <Card
                label={[
                    `Connect to ${controller.name}`,
                    address,
                    ...pills.map((pill) => pill.label),
                    lastConnected,
                ].join(', ')}
                tone={isMostRecent ? 'accent' : undefined}
                onPress={onConnect}
                style={styles.card}
            >
                <CardHeading
                    icon="memory"
                    isHighlighted={isMostRecent}
                    title={controller.name}
                    subtitle={address}
                    numberOfLines={2}
                    style={styles.heading}
                />
                <Divider />
                <View style={styles.statuses}>
                    {pills.map((pill) => (
                        <StatusPill key={pill.label} {...pill} />
                    ))}
                    <AppText
                        variant="caption"
                        tone="muted"
                        style={pills.length > 0 && styles.trailing}
                    >
                        {lastConnected}
                    </AppText>
                </View>
            </Card>
            <IconButton
                icon="dots-horizontal"
                label={`More for ${controller.name}`}
                tone="muted"
                isPlain
                onPress={onOpenMenu}
                style={styles.menuButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
    heading: { flexGrow: 1, paddingRight: sizes.touchTarget - spacing.sm },
    statuses: {
        minHeight: PILL_HEIGHT_PT,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
    },
    trailing: { marginLeft: 'auto' },
    menuButton: { position: 'absolute', top: spacing.lg, right: spacing.sm },
});
