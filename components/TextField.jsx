import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme.js';
import AppText from './AppText';
import FieldError from './FieldError';
import TextEntry from './TextEntry';

/** A labelled input, with its `hint` or its `error` below. Other props go to the input. */
export default function TextField({ label, hint, error, style, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.field, style]}>
            <AppText variant="captionStrong" tone="neutral" style={styles.inset}>
                {label}
            </AppText>
            <TextEntry
                label={label}
                accessibilityHint={error ?? hint}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    isFocused && styles.focused,
                    Boolean(error) && styles.invalid,
                ]}
                {...inputProps}
            />
            {Boolean(error) && <FieldError message={error} style={styles.inset} />}
            {!error && Boolean(hint) && (
                <AppText variant="caption" tone="muted" style={styles.inset}>
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    inset: { paddingHorizontal: spacing.xs },
    input: {
        minHeight: sizes.largeTouchTarget,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.fill,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.alarm },
});
