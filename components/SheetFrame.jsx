import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../constants/theme.js';

const HANDLE_WIDTH_PT = 36;
const ANIMATION = { duration: motion.durationMs };

// A screen reader announces the library's own background and handle as sliders that do nothing.
function SheetBackground({ style }) {
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    return (
        <View style={styles.handle}>
            <View style={styles.handleBar} />
        </View>
    );
}

/**
 * A bottom sheet as tall as its SheetContent, over a scrim. Only the handle drags it. Without
 * `isDraggable`, `onClose` may decline to close.
 */
export default function SheetFrame({ isDraggable = true, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    // A field of the screen below keeps its keyboard open, which would cover the sheet's buttons.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);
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
                topInset={insets.top}
                onClose={onClose}
                containerStyle={{
                    marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2),
                }}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
            >
                <BottomSheetView>{children}</BottomSheetView>
            </BottomSheet>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    handle: { height: sizes.sheetHandleHeight, alignItems: 'center', justifyContent: 'center' },
    handleBar: {
        width: HANDLE_WIDTH_PT,
        height: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.strongBorder,
    },
});
