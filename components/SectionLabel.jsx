import { StyleSheet, View } from 'react-native';

import { spacing, SPLIT_ROW_STYLE } from '../constants/theme.js';
import AppText from './AppText';

/** A heading in capitals, with an optional `note` at the end of the line. */
export default function SectionLabel({ title, note, style }) {
    return (
        <View style={[styles.row, style]}>
            <AppText variant="section" tone="muted" role="heading" style={styles.title}>
                {title}
            </AppText>
            {Boolean(note) && (
                <AppText variant="caption" tone="muted">
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { ...SPLIT_ROW_STYLE, columnGap: spacing.md, paddingTop: spacing.sm },
    title: { flexShrink: 1 },
});
