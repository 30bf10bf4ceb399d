import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconDisc from '../../components/IconDisc';
import { MAX_CONSTRAINED_FONT_SCALE, sizes, spacing } from '../../constants/theme.js';
import {
    describeAlarmSource,
    formatAlarmTime,
    getAlarmIcon,
    getAlarmTone,
} from './alarmAppearance.js';

const MAX_MESSAGE_LINES = 4;

/** The icon, message, time, source and priority of an alarm. */
export default function AlarmSummary({ alarm, showsIcon = true }) {
    const time = formatAlarmTime(alarm);
    return (
        <View style={styles.summary}>
            {showsIcon && (
                <IconDisc
                    icon={getAlarmIcon(alarm)}
                    tone={getAlarmTone(alarm)}
                    size={sizes.rowDisc}
                />
            )}
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    <AppText
                        variant="bodyStrong"
                        numberOfLines={MAX_MESSAGE_LINES}
                        style={styles.text}
                    >
                        {alarm.message}
                    </AppText>
                    {time !== null && (
                        <AppText
                            variant="caption"
                            tone="muted"
                            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                        >
                            {time}
                        </AppText>
                    )}
                </View>
                <AppText variant="caption" tone="neutral">
                    {describeAlarmSource(alarm)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    text: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
