import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useServices } from '../hooks/useStores.js';
import AppText from './AppText';
import Touchable from './Touchable';

const MAX_WIDTH_PT = 280;

/** A selectable pill. `role` is tab, radio or checkbox. */
export default function Chip({
    label,
    count,
    role = 'tab',
    isSelected,
    onPress,
    ...touchableProps
}) {
    const { haptics } = useServices();
    const hasCount = count !== undefined;
    const selectionState =
        role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

    function handlePress() {
        haptics.playSelection();
        onPress();
    }

    return (
        <Touchable
            role={role}
            label={hasCount ? `${label}, ${count}` : label}
            onPress={handlePress}
            style={[styles.chip, isSelected && styles.selectedChip]}
            {...selectionState}
            {...touchableProps}
        >
            <AppText
                variant="captionStrong"
                tone="neutral"
                numberOfLines={1}
                style={[styles.label, isSelected && styles.selectedText]}
            >
                {label}
            </AppText>
            {hasCount && (
                <AppText variant="caption" tone="neutral" style={isSelected && styles.selectedText}>
                    {count}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: MAX_WIDTH_PT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.tight,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.fill,
    },
    selectedChip: { backgroundColor: colors.text },
    label: { flexShrink: 1 },
    selectedText: { color: colors.textOnStatus },
});
