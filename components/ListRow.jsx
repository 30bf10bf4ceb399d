import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme.js';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

/** A title and subtitle between an icon and `trailing`, which is a chevron on a pressable row. */
export default function ListRow({
    icon,
    tone,
    title,
    subtitle,
    badgeCount,
    trailing,
    isSelected,
    onPress,
    ...touchableProps
}) {
    const content = (
        <>
            {icon && (
                <View>
                    <IconDisc
                        icon={icon}
                        tone={tone}
                        size={sizes.rowDisc}
                        isHighlighted={isSelected}
                    />
                    <CountBadge count={badgeCount} />
                </View>
            )}
            <View style={styles.text}>
                <AppText variant="bodyStrong">{title}</AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" tone="neutral">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            label={subtitle ? `${title}, ${subtitle}` : title}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.row}
            {...touchableProps}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.largeTouchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
});
