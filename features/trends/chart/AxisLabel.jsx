import AppText from '../../../components/AppText';

/** Axis labels have a fixed place, so they grow less than other text. */
export const MAX_AXIS_FONT_SCALE = 1.3;

export default function AxisLabel(textProps) {
    return (
        <AppText
            variant="micro"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            {...textProps}
        />
    );
}
