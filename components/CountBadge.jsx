import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme.js';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

/** A count on the top right corner of its parent. The parent's label states the count. */
export default function CountBadge({ count, style }) {
    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, style]} aria-hidden>
            <AppText
                variant="micro"
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                style={styles.count}
            >
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -spacing.xs,
        right: -spacing.xs,
        minWidth: 20,
        height: 20,
        paddingHorizontal: spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.alarm,
    },
    count: { color: colors.textOnStatus },
});
