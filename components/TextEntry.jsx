import { StyleSheet, TextInput } from 'react-native';

import { colors, typography } from '../constants/theme.js';
import { getMaxFontScale } from './AppText';

/** A bare text input. `variant` is a key of `typography`. */
export default function TextEntry({ label, variant = 'input', style, ...inputProps }) {
    return (
        <TextInput
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            placeholderTextColor={colors.mutedText}
            selectionColor={colors.accentText}
            style={[typography[variant], styles.input, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { minWidth: 0, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
});
