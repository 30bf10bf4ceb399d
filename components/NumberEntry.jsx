import { Platform, StyleSheet, View } from 'react-native';

import { spacing, tones, typography } from '../constants/theme.js';
import AppText from './AppText';
import TextEntry from './TextEntry';

// The decimal pad of iOS has no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const DIGIT_WIDTH_RATIO = 0.62;
const MAX_LENGTH = 16;

function estimateWidth(text, fontSize) {
    const separatorCount = text.match(/[.,]/g)?.length ?? 0;
    return Math.max(2, text.length - separatorCount / 2) * fontSize * DIGIT_WIDTH_RATIO;
}

function getVariant(characterCount) {
    if (characterCount <= 5) {
        return 'heroReading';
    }
    return characterCount <= 7 ? 'largeReading' : 'reading';
}

/** A large reading that is typed into, with its unit. Parse `text` with parseDecimal. */
export default function NumberEntry({
    label,
    text,
    unitSymbol,
    isInvalid = false,
    isDisabled = false,
    onChangeText,
}) {
    const variant = getVariant(text.length + Math.max(0, unitSymbol.length - 3) / 2);
    const { fontSize } = typography[variant];
    return (
        <View style={styles.entry}>
            <TextEntry
                label={label}
                variant={variant}
                value={text}
                onChangeText={onChangeText}
                readOnly={isDisabled}
                aria-disabled={isDisabled}
                keyboardType={SIGNED_DECIMAL_KEYBOARD}
                returnKeyType="done"
                maxLength={MAX_LENGTH}
                maxFontSizeMultiplier={1}
                selectTextOnFocus
                style={[
                    styles.input,
                    { width: estimateWidth(text, fontSize) },
                    isInvalid && { color: tones.alarm },
                    isDisabled && { color: tones.muted },
                ]}
            />
            <AppText
                variant={unitSymbol.length > 3 ? 'caption' : 'title'}
                tone="muted"
                maxFontSizeMultiplier={1}
                style={styles.unit}
            >
                {unitSymbol}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { maxWidth: '100%', flexDirection: 'row', justifyContent: 'center' },
    input: {
        flexShrink: 1,
        height: typography.heroReading.lineHeight,
        padding: 0,
        textAlign: 'center',
    },
    unit: { maxWidth: '35%', paddingTop: spacing.sm },
});
