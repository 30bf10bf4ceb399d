import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { radii, spacing, tones } from '../../constants/theme.js';
import { getAlarmTone, STATE_LABELS } from './alarmAppearance.js';

/** A dot and the alarm's state in words. */
export default function AlarmStatus({ alarm, style }) {
    const tone = getAlarmTone(alarm);
    return (
        <View style={[styles.status, style]}>
            <View style={[styles.dot, { backgroundColor: tones[tone] }]} />
            <AppText variant="captionStrong" tone={tone} style={styles.label}>
                {STATE_LABELS[alarm.state]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
    label: { flexShrink: 1 },
});
