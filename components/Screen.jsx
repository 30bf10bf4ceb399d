import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../constants/theme.js';
import { useIsTablet } from '../hooks/useIsTablet.js';
import TopGlow from './TopGlow';

/**
 * The frame of every screen: background, safe areas, gutter and keyboard avoidance. `header` and
 * `footer` stay in place; `children` is usually a ScrollArea or a VirtualList. On a tablet the
 * content is a centred column unless `isWide`.
 */
export default function Screen({ header, footer, isWide = false, children }) {
    const insets = useSafeAreaInsets();
    const isTablet = useIsTablet();
    const safeAreaPadding = {
        paddingTop: insets.top + (isTablet ? spacing.xl : spacing.md),
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + spacing.gutter,
        paddingRight: insets.right + spacing.gutter,
    };
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.screen}
        >
            {!isTablet && <TopGlow />}
            <View style={[styles.column, !isWide && styles.narrow, safeAreaPadding]}>
                {header}
                <View style={styles.body}>{children}</View>
                {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
    column: { flex: 1, width: '100%' },
    narrow: { maxWidth: sizes.readableWidth },
    body: { flex: 1, gap: spacing.md },
    footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
