import { StyleSheet, View } from 'react-native';

import { colors, MAX_CONSTRAINED_FONT_SCALE, radii, spacing } from '../constants/theme.js';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;
const BADGE_HEIGHT_PT = 20;
const CHARACTER_WIDTH_PT = 7;

/** A count on the top right corner of its parent. The parent's label states the count. */
export default function CountBadge({ count, style }) {
    if (!count) {
        return null;
    }
    const label = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
    // An absolute child grows no wider than its parent, which may be a small icon.
    const minWidth = BADGE_HEIGHT_PT + (label.length - 1) * CHARACTER_WIDTH_PT;
    return (
        <View style={[styles.badge, { minWidth }, style]} aria-hidden>
            <AppText
                variant="micro"
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                numberOfLines={1}
                style={styles.count}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -spacing.xs,
        right: -spacing.xs,
        height: BADGE_HEIGHT_PT,
        paddingHorizontal: spacing.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.alarm,
    },
    count: { color: colors.textOnStatus },
});
