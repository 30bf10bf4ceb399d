import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { formatDuration } from '../../../utils/formatTime.js';
import PageText from './PageText';
import StatusIcons from './StatusIcons';

const NORMAL = { id: 'normal', label: 'Normal', icon: 'check', tone: 'normal' };

function ReadingAge({ readAt }) {
    return `Read ${formatDuration(useCurrentTime() - readAt)} ago`;
}

/** The most urgent status in words, after the icon of every status. */
export default function StatusLine({ display }) {
    const statuses = display.statuses.length > 0 ? display.statuses : [NORMAL];
    const [{ id, label, tone }, ...otherStatuses] = statuses;
    return (
        <View style={styles.line}>
            <StatusIcons statuses={[statuses[0]]} />
            <PageText variant="label" tone={tone} style={styles.label}>
                {id === 'stale' ? <ReadingAge readAt={display.point.readAt} /> : label}
            </PageText>
            <StatusIcons statuses={otherStatuses} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
});
