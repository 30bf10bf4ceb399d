import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import AppText from './AppText';
import IconDisc from './IconDisc';

/** A card's icon, title and subtitle. `children` follow them; other props go to the IconDisc. */
export default function CardHeading({
    title,
    subtitle,
    numberOfLines,
    style,
    children,
    ...discProps
}) {
    return (
        <View style={[styles.heading, style]}>
            <IconDisc {...discProps} />
            <View style={styles.titles}>
                <AppText variant="headline" numberOfLines={numberOfLines}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" tone="neutral" numberOfLines={numberOfLines}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
});
