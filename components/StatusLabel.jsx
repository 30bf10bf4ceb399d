import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';

/** A status in words, after its `icon` or else a dot. With `isPlain`, only that mark has the `tone`. */
export default function StatusLabel({ icon, tone, label, isPlain = false, style, ...textProps }) {
    return (
        <View style={[styles.row, style]}>
            {icon ? (
                <Icon name={icon} tone={tone} size={sizes.smallIcon} />
            ) : (
                <View style={[styles.dot, { backgroundColor: tones[tone] }]} />
            )}
            <AppText
                variant={isPlain ? 'caption' : 'captionStrong'}
                tone={isPlain ? 'neutral' : tone}
                style={styles.label}
                {...textProps}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
    dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
    label: { flexShrink: 1 },
});
