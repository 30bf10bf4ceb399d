import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONSTRAINED_FONT_SCALE, sizes, spacing } from '../constants/theme.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import AppText from './AppText';
import IconButton from './IconButton';
import IconDisc from './IconDisc';

/**
 * The inside of a sheet, which always fits above the keyboard. `children` scroll between the
 * header and `footer`; without `isScrollable` they get the full height and bring their own list.
 */
export default function SheetContent({
    title,
    subtitle,
    icon,
    footer,
    isScrollable = true,
    onClose,
    children,
}) {
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const keyboardHeight = useKeyboardHeight();
    const maxHeight = height - insets.top - sizes.sheetHandleHeight - spacing.sm;
    // Padding lifts the sheet. BottomSheetTextInput would too, but it keeps the screen height from
    // when the sheet opened, so after a rotation it leaves the field under the keyboard.
    const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.md;

    return (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[{ maxHeight, paddingBottom }, !isScrollable && { height: maxHeight }]}
        >
            <View style={styles.header}>
                {icon && <IconDisc icon={icon} isHighlighted />}
                <View style={styles.titles}>
                    <AppText
                        variant="title"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" tone="neutral" numberOfLines={2}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {isScrollable ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.md,
    },
    titles: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
    fill: { flex: 1 },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
