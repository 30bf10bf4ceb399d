import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme.js';
import { ToastContext } from '../hooks/useToast.js';
import Banner from './Banner';

const TOAST_DURATION_MS = 4000;
// Clear of the tab bar and of a screen's footer buttons.
const TOAST_OFFSET = sizes.tabBarDisc + spacing.lg;

export default function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <View style={[styles.layer, { bottom: insets.bottom + TOAST_OFFSET }]}>
                    <View style={styles.toast}>
                        <Banner tone={toast.tone ?? 'normal'} message={toast.message} />
                    </View>
                </View>
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        left: spacing.gutter,
        right: spacing.gutter,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        borderRadius: radii.smallCard,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
});
