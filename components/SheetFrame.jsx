import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes } from '../constants/theme.js';

const ANIMATION = { duration: motion.durationMs };

/**
 * A bottom sheet as tall as its SheetContent, over a scrim. Only the handle drags it. Without
 * `isDraggable`, `onClose` may decline to close.
 */
export default function SheetFrame({ isDraggable = true, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    return (
        <GestureHandlerRootView style={styles.scrim}>
            <Pressable
                aria-hidden
                tabIndex={-1}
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
                <BottomSheetView>{children}</BottomSheetView>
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
});
