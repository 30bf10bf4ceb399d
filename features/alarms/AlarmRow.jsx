import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { AlarmState } from '../../constants/alarms.js';
import { sizes, spacing } from '../../constants/theme.js';
import { describeAlarm, getAlarmTone } from './alarmAppearance.js';
import { isAcknowledgeable } from './alarmListRules.js';
import AlarmStatus from './AlarmStatus';
import AlarmSummary from './AlarmSummary';

/** An alarm on a phone. Without `onOpenPoint` it opens nothing; without `onAcknowledge` it has no button. */
export default function AlarmRow({ alarm, isConnected, onOpenPoint, onAcknowledge }) {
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
                <AlarmStatus alarm={alarm} />
                {onAcknowledge && isAcknowledgeable(alarm) && (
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
                    <View style={styles.note}>
                        <Icon name="check" tone="normal" size={sizes.smallIcon} />
                        <AppText variant="caption" tone="neutral" style={styles.noteText}>
                            “{alarm.ackNote}”
                        </AppText>
                    </View>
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
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    button: { marginLeft: 'auto' },
    note: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    noteText: { flexShrink: 1 },
});
