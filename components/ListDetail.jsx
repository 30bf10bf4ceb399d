import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import { useIsTablet } from '../hooks/useIsTablet.js';

const MIN_LIST_WIDTH_PT = 220;
const MAX_LIST_WIDTH_PT = 360;

/**
 * `list` beside `detail` on a tablet; `list` alone on a phone, where a row opens a route. When a
 * tablet's window narrows, a `detail` that `hasDraft` stays mounted, and takes the list's position.
 */
export default function ListDetail({ list, detail, hasDraft = false }) {
    const isTablet = useIsTablet();
    return (
        <View style={styles.panes}>
            {(isTablet || !hasDraft) && (
                <View style={isTablet ? styles.sideList : styles.mainPane}>{list}</View>
            )}
            {(isTablet || hasDraft) && <View style={styles.mainPane}>{detail}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
    sideList: {
        width: '38%',
        minWidth: MIN_LIST_WIDTH_PT,
        maxWidth: MAX_LIST_WIDTH_PT,
        gap: spacing.md,
    },
    mainPane: { flex: 1, gap: spacing.md },
});
