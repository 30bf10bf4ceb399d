import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Reading from '../../../components/Reading';
import StatusPill from '../../../components/StatusPill';
import { sizes, spacing, SPLIT_ROW_STYLE } from '../../../constants/theme.js';

/** A schedule's value now, its next change, and why it may not follow its week. */
export default function ScheduleStatus({ status, isStale }) {
    return (
        <View style={styles.status}>
            <View style={styles.row}>
                <View style={styles.value}>
                    {isStale && <Icon name="clock-outline" tone="muted" size={sizes.smallIcon} />}
                    <Reading
                        text={status.valueText}
                        unitSymbol={status.unitSymbol}
                        tone={isStale || !status.isInEffect ? 'muted' : 'primary'}
                        style={styles.shrinking}
                    />
                </View>
                <AppText variant="caption" tone="neutral" style={styles.shrinking}>
                    {status.nextChangeText}
                </AppText>
            </View>
            {status.notice && <StatusPill {...status.notice} style={styles.notice} />}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { gap: spacing.sm },
    row: { ...SPLIT_ROW_STYLE, columnGap: spacing.md },
    value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrinking: { flexShrink: 1 },
    notice: { alignSelf: 'flex-start' },
});
