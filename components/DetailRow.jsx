import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import AppText from './AppText';

/** A read-only label and value. */
export default function DetailRow({ label, value, tone }) {
    return (
        <View style={styles.row} accessible>
            <AppText tone="neutral">{label}</AppText>
            <AppText variant="bodyStrong" tone={tone} selectable style={styles.value}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.lg,
        paddingVertical: spacing.md,
    },
    value: { flexShrink: 1 },
});
