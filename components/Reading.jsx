import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme.js';
import AppText from './AppText';

/** A value in a reading `variant` with its unit: raised beside a large one, else on the baseline. */
export default function Reading({ text, unitSymbol, variant = 'reading', tone, style }) {
    const isLarge = variant === 'largeReading' || variant === 'heroReading';
    return (
        <View style={[styles.reading, !isLarge && styles.baseline, style]}>
            <AppText
                variant={variant}
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.text}
            >
                {text}
            </AppText>
            {Boolean(unitSymbol) && (
                <AppText
                    variant={isLarge ? 'headline' : 'caption'}
                    tone="muted"
                    numberOfLines={1}
                    style={isLarge && styles.raised}
                >
                    {unitSymbol}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    reading: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
    baseline: { alignItems: 'baseline' },
    text: { flexShrink: 1 },
    raised: { paddingTop: spacing.xs },
});
