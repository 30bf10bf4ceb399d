import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, typography } from '../constants/theme.js';
import { getMaxFontScale } from './AppText';

export const IsInSheetContext = createContext(false);

/** A bare text input. Inside a sheet it is the sheet's own, which lifts the sheet over the keyboard. */
export default function TextEntry({ label, variant = 'input', style, ...inputProps }) {
    const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
    return (
        <Input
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
