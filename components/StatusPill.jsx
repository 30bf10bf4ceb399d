import { StyleSheet, View } from 'react-native';

import { getTintStyle, radii, sizes, spacing } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';

/** A read-only status: an icon and a word on a tint. */
export default function StatusPill({ icon, label, tone = 'neutral', style }) {
    return (
        <View style={[styles.pill, getTintStyle(tone), style]}>
            {icon && <Icon name={icon} tone={tone} size={sizes.smallIcon} />}
            <AppText variant="captionStrong" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm + spacing.xxs,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});
