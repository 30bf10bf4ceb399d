import { ActivityIndicator, StyleSheet } from 'react-native';

import {
    colors,
    getTintStyle,
    gradients,
    radii,
    shadows,
    sizes,
    spacing,
} from '../constants/theme.js';
import AppText from './AppText';
import GradientFill from './GradientFill';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
    primary: colors.textOnAccent,
    secondary: colors.text,
    destructive: colors.alarm,
    plain: colors.accentText,
};

/**
 * A pill button. `variant`: primary, secondary, destructive or plain. `isCompact` is 44 high in
 * place of 56. `accessibilityLabel` adds context where the same label appears in several rows.
 */
export default function Button({
    label,
    accessibilityLabel = label,
    icon,
    variant = 'primary',
    isCompact = false,
    isDisabled = false,
    isBusy = false,
    onPress,
    style,
}) {
    const color = LABEL_COLORS[variant];
    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.button, isCompact && styles.compact, styles[variant], style]}
        >
            {variant === 'primary' && (
                <GradientFill colors={gradients.action} borderRadius={radii.pill} />
            )}
            {isBusy && <ActivityIndicator color={color} aria-hidden />}
            {icon && !isBusy && (
                <Icon name={icon} color={color} size={isCompact ? sizes.compactIcon : sizes.icon} />
            )}
            <AppText
                variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                isCentered
                style={[styles.label, { color }]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.largeTouchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    primary: { boxShadow: shadows.accent },
    secondary: {
        backgroundColor: colors.strongFill,
        borderWidth: 1,
        borderColor: colors.strongBorder,
    },
    destructive: { ...getTintStyle('alarm'), borderWidth: 1 },
    plain: { paddingHorizontal: spacing.sm },
    label: { flexShrink: 1 },
});
