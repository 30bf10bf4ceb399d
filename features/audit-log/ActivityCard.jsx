import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHeading from '../../components/CardHeading';
import StatusPill from '../../components/StatusPill';
import { spacing, SPLIT_ROW_STYLE } from '../../constants/theme.js';
import { formatTimeOfDay } from '../../utils/formatTime.js';
import { getPhoneWallClockMs } from '../../utils/wallClock.js';
import { describeEntry } from './describeEntry.js';

export default function ActivityCard({ entry }) {
    const { icon, action, title, summary, status } = describeEntry(entry);
    const timeText = formatTimeOfDay(getPhoneWallClockMs(entry.recordedAt));

    return (
        <Card accessible style={styles.card}>
            <CardHeading
                icon={icon}
                tone={entry.kind === 'write' ? 'accent' : 'neutral'}
                title={title}
                subtitle={`${timeText} · ${action}`}
            />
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
    result: { ...SPLIT_ROW_STYLE, gap: spacing.sm },
    summary: { flexShrink: 1 },
});
