import { StyleSheet, Text } from 'react-native';

import { tones, typography } from '../constants/theme.js';

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE_PT = 44;

/** Body text doubles with the system setting; text that is already large grows less. */
export function getMaxFontScale(variant) {
    const scale = MAX_SCALED_FONT_SIZE_PT / typography[variant].fontSize;
    return Math.min(MAX_FONT_SCALE, Math.max(1, scale));
}

/** The one text component. `variant` is a key of `typography`, `tone` a key of `tones`. */
export default function AppText({
    variant = 'body',
    tone = 'primary',
    isCentered,
    style,
    ...textProps
}) {
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[
                styles.text,
                typography[variant],
                { color: tones[tone] },
                isCentered && styles.centered,
                style,
                textProps.adjustsFontSizeToFit && styles.fitted,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    text: { fontVariant: ['tabular-nums'] },
    // iOS shrinks the font but not a fixed line height, so text in a frame that is a fraction of a
    // point too low never fits, and ends at 4 pt.
    fitted: { lineHeight: null, includeFontPadding: false },
    centered: { textAlign: 'center' },
});
