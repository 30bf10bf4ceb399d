import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import StatusPill from '../../components/StatusPill';
import { colors, sizes, spacing, SPLIT_ROW_STYLE } from '../../constants/theme.js';
import { getPriorityName } from '../../utils/priorities.js';

/** One occupied level of a point. Without `onRelease` it has no button. */
export default function SlotRow({ slot, pointName, valueText, isDisabled, onRelease }) {
    const { priority, isOwn, isInEffect, isReleasable } = slot;
    const origin = isOwn ? 'From this phone' : getPriorityName(priority);
    const caption = [origin, !isInEffect && 'Not in effect'].filter(Boolean).join(' · ');

    return (
        <View style={styles.row}>
            <View accessible style={styles.text}>
                <AppText variant="bodyStrong">{`${valueText} at priority ${priority}`}</AppText>
                {Boolean(caption) && (
                    <AppText variant="caption" tone={isOwn ? 'accent' : 'neutral'}>
                        {caption}
                    </AppText>
                )}
            </View>
            {!isReleasable && <StatusPill icon="lock-outline" label="Held by others" />}
            {isReleasable && onRelease && (
                <Button
                    label="Release"
                    accessibilityLabel={`Release ${pointName} at priority ${priority}`}
                    variant="secondary"
                    isCompact
                    isDisabled={isDisabled}
                    onPress={onRelease}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        ...SPLIT_ROW_STYLE,
        gap: spacing.sm,
        minHeight: sizes.touchTarget + spacing.md,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    text: { flexShrink: 1 },
});
