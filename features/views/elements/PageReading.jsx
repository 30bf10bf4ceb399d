import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import PageText from './PageText';

const UNIT_GAP_PT = 3;
const UNIT_VARIANTS = { largeReading: 'headline', reading: 'caption' };

/** A reading and its unit. It is grey unless live, and shrinks to fit so that no digit is cut off. */
export default function PageReading({
    display,
    variant,
    tone = 'primary',
    unitSymbol = display.unitSymbol,
}) {
    const isLarge = variant === 'largeReading';
    return (
        <View style={[styles.reading, !isLarge && styles.baseline]}>
            <PageText
                variant={variant}
                tone={display.isLive ? tone : 'muted'}
                adjustsFontSizeToFit
                style={styles.text}
            >
                {display.text}
            </PageText>
            {Boolean(unitSymbol) && (
                <PageText
                    variant={UNIT_VARIANTS[variant] ?? 'micro'}
                    tone="muted"
                    style={isLarge && styles.raised}
                >
                    {unitSymbol}
                </PageText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    reading: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', gap: UNIT_GAP_PT },
    baseline: { alignItems: 'baseline' },
    text: { flexShrink: 1 },
    raised: { paddingTop: spacing.tight },
});
