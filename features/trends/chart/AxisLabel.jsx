import AppText from '../../../components/AppText';
import { MAX_CONSTRAINED_FONT_SCALE } from '../../../constants/theme.js';

export default function AxisLabel(textProps) {
    return (
        <AppText
            variant="micro"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            {...textProps}
        />
    );
}
