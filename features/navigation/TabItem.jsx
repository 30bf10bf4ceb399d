import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme.js';

const MAX_LABEL_FONT_SCALE = 1.1;

export default function TabItem({
    title,
    icon,
    role = 'tab',
    badgeCount,
    isSelected,
    onPress,
    style,
}) {
    const tone = isSelected ? 'accent' : 'neutral';
    return (
        <Touchable
            role={role}
            label={badgeCount ? `${title}, ${badgeCount} to acknowledge` : title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={onPress}
            style={[styles.item, style]}
        >
            <View>
                <Icon name={icon} tone={tone} size={sizes.largeIcon} />
                <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText
                variant="micro"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    item: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
    badge: { top: -spacing.tight, right: undefined, left: spacing.lg },
});
