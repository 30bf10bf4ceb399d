import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useValueFormat } from '../../hooks/useValueFormat.js';
import { getSlotValue, getValueAfterRelease } from '../../services/session/commandRules.js';
import { getPointTitle } from '../../utils/pointStatus.js';

function describeOutcome(point, priorities, format) {
    const value = getValueAfterRelease(point, priorities);
    if (!priorities.includes(point.activePriority)) {
        return `Stays at ${format.formatExactValue(value)}`;
    }
    return `Returns to ${value === null ? 'its default' : format.formatExactValue(value)}`;
}

function ReleaseRow({ point, priorities }) {
    const format = useValueFormat(point);
    const heldValues = priorities.map(
        (priority) =>
            `${format.formatExactValue(getSlotValue(point, priority))} at priority ${priority}`,
    );
    return (
        <View accessible style={styles.row}>
            <AppText variant="bodyStrong">{getPointTitle(point)}</AppText>
            <AppText variant="caption" tone="neutral">
                {heldValues.join(', ')}
            </AppText>
            <AppText variant="captionStrong" tone="accent">
                {describeOutcome(point, priorities, format)}
            </AppText>
        </View>
    );
}

/** What each of `releases` (`{ point, priorities }`) holds, and the value that it returns to. */
export default function ReleasePreview({ releases }) {
    return (
        <View style={styles.list}>
            {releases.map((release) => (
                <ReleaseRow key={release.point.ref} {...release} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    row: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.fill },
});
