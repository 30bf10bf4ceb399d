import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import StatusPill from '../../components/StatusPill';
import { spacing } from '../../constants/theme.js';
import { formatTimeOfDay } from '../../utils/formatTime.js';
import { getPhoneWallClockMs } from '../../utils/wallClock.js';
import { describeEntry } from './describeEntry.js';

export default function ActivityCard({ entry }) {
    const { icon, action, title, summary, status } = describeEntry(entry);
    const timeText = formatTimeOfDay(getPhoneWallClockMs(entry.recordedAt));

    return (
        <Card accessible style={styles.card}>
            <View style={styles.heading}>
                <IconDisc icon={icon} tone={entry.kind === 'write' ? 'accent' : 'neutral'} />
                <View style={styles.titles}>
                    <AppText variant="headline">{title}</AppText>
                    <AppText variant="caption" tone="neutral">
                        {`${timeText} · ${action}`}
                    </AppText>
                </View>
            </View>
            <View style={styles.result}>
                <AppText variant={entry.change ? 'bodyStrong' : 'body'} style={styles.summary}>
                    {summary}
                </AppText>
                <StatusPill icon={status.icon} label={status.label} tone={status.tone} />
            </View>
            {Boolean(entry.note) && <AppText tone="neutral">{`“${entry.note}”`}</AppText>}
            {Boolean(status.explanation) && (
                <AppText variant="caption" tone="neutral">
                    {status.explanation}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    result: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    summary: { flexShrink: 1 },
});
