import { createContext, use } from 'react';

import AppText from '../../../components/AppText';
import { typography } from '../../../constants/theme.js';

const MIN_FONT_SIZE_PT = typography.micro.fontSize;
/** A frame has a fixed size. With larger system text, a page opens as a list. */
const MAX_FRAME_FONT_SCALE = 1.1;

/** The text scale of the enclosing frame, or null in a list, where text sizes itself. */
export const TextScaleContext = createContext(null);

/** Returns how many lines fit in a frame's `height`, or undefined (no limit) without one. */
export function countTextLines(height, variant) {
    return height && Math.max(1, Math.floor(height / typography[variant].lineHeight));
}

/** AppText that stays on one line and scales with its frame when it is in one. */
export default function PageText({ variant = 'body', style, ...textProps }) {
    const textScale = use(TextScaleContext);
    if (textScale === null) {
        return <AppText variant={variant} style={style} {...textProps} />;
    }
    const { fontSize, lineHeight } = typography[variant];
    const scale = Math.max(textScale, MIN_FONT_SIZE_PT / fontSize);
    return (
        <AppText
            variant={variant}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FRAME_FONT_SCALE}
            style={[{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }, style]}
            {...textProps}
        />
    );
}
