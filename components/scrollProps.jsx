import { RefreshControl, StyleSheet } from 'react-native';

import { colors, spacing } from '../constants/theme.js';

/** Props shared by ScrollArea and VirtualList. */
export function getScrollProps({ isRefreshing = false, onRefresh, style, contentContainerStyle }) {
    return {
        showsVerticalScrollIndicator: false,
        keyboardShouldPersistTaps: 'handled',
        style: [styles.scrollView, style],
        contentContainerStyle: [styles.content, contentContainerStyle],
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.accentText}
                colors={[colors.accentText]}
                progressBackgroundColor={colors.raisedSurface}
            />
        ),
    };
}

const styles = StyleSheet.create({
    scrollView: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
});
