import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../constants/theme.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import AppText from './AppText';
import IconButton from './IconButton';
import IconDisc from './IconDisc';
import { IsInSheetContext } from './TextEntry';

const HANDLE_HEIGHT = 24;
const ANIMATION = { duration: motion.durationMs };

/**
 * A bottom sheet as tall as its content, over a scrim. Only the handle drags it. `children`
 * scroll between the header and `footer`; without `isScrollable` they get the full height and
 * bring their own list. Without `isDraggable`, `onClose` may decline to close.
 */
export default function SheetFrame({
    title,
    subtitle,
    icon,
    footer,
    isScrollable = true,
    isDraggable = true,
    onClose,
    children,
}) {
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const keyboardHeight = useKeyboardHeight();
    const maxHeight = height - insets.top - keyboardHeight - HANDLE_HEIGHT - spacing.sm;
    const paddingBottom = (keyboardHeight > 0 ? 0 : insets.bottom) + spacing.md;

    return (
        <GestureHandlerRootView style={styles.scrim}>
            <Pressable
                aria-hidden
                focusable={false}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
            />
            <BottomSheet
                accessible={false}
                accessibilityLabel={null}
                accessibilityRole={null}
                animationConfigs={ANIMATION}
                enableContentPanningGesture={false}
                enablePanDownToClose={isDraggable}
                keyboardBlurBehavior="restore"
                topInset={insets.top}
                onClose={onClose}
                containerStyle={{
                    marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2),
                }}
                backgroundStyle={styles.background}
                handleIndicatorStyle={styles.handle}
            >
                <BottomSheetView>
                    <View
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        style={[
                            { maxHeight, paddingBottom },
                            !isScrollable && { height: maxHeight },
                        ]}
                    >
                        <View style={styles.header}>
                            {icon && <IconDisc icon={icon} isHighlighted />}
                            <View style={styles.titles}>
                                <AppText
                                    variant="title"
                                    role="heading"
                                    numberOfLines={2}
                                    maxFontSizeMultiplier={1.3}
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
                        <IsInSheetContext value={true}>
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
                        </IsInSheetContext>
                        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
                    </View>
                </BottomSheetView>
            </BottomSheet>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    background: {
        borderRadius: 0,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    handle: { width: 36, backgroundColor: colors.strongBorder },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.sm,
    },
    titles: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
    fill: { flex: 1 },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
