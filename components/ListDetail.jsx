import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import { useIsTablet } from '../hooks/useIsTablet.js';

/** `list` alone on a phone, where a row opens a route; `list` beside `detail` on a tablet. */
export default function ListDetail({ list, detail }) {
    if (!useIsTablet()) {
        return list;
    }
    return (
        <View style={styles.panes}>
            <View style={styles.list}>{list}</View>
            <View style={styles.detail}>{detail}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
    list: { width: '34%', minWidth: 220, maxWidth: 360, gap: spacing.md },
    detail: { flex: 1, gap: spacing.md },
});
