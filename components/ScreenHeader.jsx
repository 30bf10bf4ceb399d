import { StyleSheet, View } from 'react-native';

import { MAX_CONSTRAINED_FONT_SCALE, spacing } from '../constants/theme.js';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * A large title under a small `eyebrow` line or, with `onBack`, a back button and a smaller title.
 * `subtitle` goes below the title; both are text or an element. `children` are the actions.
 */
export default function ScreenHeader({
    eyebrow,
    title,
    subtitle,
    onBack,
    backLabel = 'Back',
    children,
}) {
    return (
        <View style={styles.header}>
            {onBack && <IconButton icon="chevron-left" label={backLabel} onPress={onBack} />}
            <View style={styles.titles}>
                {typeof eyebrow === 'string' ? (
                    <AppText variant="captionStrong" tone="accent" numberOfLines={1}>
                        {eyebrow}
                    </AppText>
                ) : (
                    eyebrow
                )}
                <AppText
                    variant={onBack ? 'title' : 'largeTitle'}
                    role="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                >
                    {title}
                </AppText>
                {typeof subtitle === 'string' ? (
                    <AppText variant="caption" tone="neutral" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : (
                    subtitle
                )}
            </View>
            {Boolean(children) && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingBottom: spacing.md,
    },
    titles: { flex: 1 },
    actions: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
