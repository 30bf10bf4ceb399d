import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import StatusLabel from '../../components/StatusLabel';
import Touchable from '../../components/Touchable';
import { AlarmState } from '../../constants/alarms.js';
import { sizes, spacing } from '../../constants/theme.js';
import { describeAlarm, getAlarmTone } from './alarmAppearance.js';
import { isAcknowledgeable } from './alarmListRules.js';
import AlarmStatus from './AlarmStatus';
import AlarmSummary from './AlarmSummary';

/** The state wraps onto two lines down to this width. Below it, the button takes its own line. */
const MIN_STATUS_WIDTH_PT = 140;

/** An alarm on a phone. `onOpenPoint` and `onAcknowledge` are null where they are not allowed. */
export default function AlarmRow({ alarm, isConnected, onOpenPoint, onAcknowledge }) {
    const { fontScale } = useWindowDimensions();
    const hasButton = onAcknowledge !== null && isAcknowledgeable(alarm);
    const summary = <AlarmSummary alarm={alarm} />;
    return (
        <Card tone={getAlarmTone(alarm) === 'alarm' ? 'alarm' : undefined} style={styles.card}>
            {onOpenPoint && alarm.pointRef ? (
                <Touchable
                    label={describeAlarm(alarm)}
                    accessibilityHint="Opens the source point"
                    onPress={() => onOpenPoint(alarm.pointRef)}
                    style={styles.summary}
                >
                    {summary}
                </Touchable>
            ) : (
                <View accessible aria-label={describeAlarm(alarm)} style={styles.summary}>
                    {summary}
                </View>
            )}
            <View style={styles.statusLine}>
                <AlarmStatus
                    alarm={alarm}
                    style={[
                        styles.status,
                        hasButton && { flexBasis: MIN_STATUS_WIDTH_PT * fontScale },
                    ]}
                />
                {hasButton && (
                    <Button
                        label="Acknowledge"
                        accessibilityLabel={`Acknowledge ${alarm.message}`}
                        variant="secondary"
                        isCompact
                        isDisabled={!isConnected}
                        onPress={() => onAcknowledge([alarm])}
                        style={styles.button}
                    />
                )}
                {alarm.state === AlarmState.ACTIVE_ACKED && alarm.ackNote !== null && (
                    <StatusLabel icon="check" tone="normal" label={`“${alarm.ackNote}”`} isPlain />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    summary: { padding: spacing.lg, paddingBottom: spacing.xs },
    statusLine: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    status: { flexGrow: 1 },
    button: { marginLeft: 'auto', paddingHorizontal: spacing.md },
});
