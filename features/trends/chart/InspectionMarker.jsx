import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import AppText from '../../../components/AppText';
import {
    colors,
    MAX_CONSTRAINED_FONT_SCALE,
    radii,
    shadows,
    spacing,
    withAlpha,
} from '../../../constants/theme.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';

const HALO_SIZE_PT = 28;
const DOT_SIZE_PT = 14;
const MAX_TOOLTIP_WIDTH_PT = 230;
const CURSOR_WIDTH_PT = 2;

/** Beside the cursor and above the dot where there is room, so that a finger does not cover it. */
function getTooltipPosition({ x, y, plotWidth }, tooltip) {
    const leftOfCursor = x - spacing.md - tooltip.width;
    const left = leftOfCursor >= 0 || x > plotWidth / 2 ? leftOfCursor : x + spacing.md;
    const topAbove = (y ?? 0) - tooltip.height - spacing.md;
    return {
        transform: [
            { translateX: Math.max(0, Math.min(left, plotWidth - tooltip.width)) },
            { translateY: topAbove >= 0 ? topAbove : (y ?? 0) + spacing.lg },
        ],
        opacity: tooltip.width > 0 ? 1 : 0,
    };
}

/** The cursor, dot and tooltip at (`x`, `y`) in the plot. In a gap `y` is null. */
export default function InspectionMarker({ x, y, plotWidth, plotHeight, description, color }) {
    const [tooltipSize, onTooltipLayout] = useLayoutSize();
    const textProps = { maxFontSizeMultiplier: MAX_CONSTRAINED_FONT_SCALE };
    return (
        <>
            <Svg
                width={CURSOR_WIDTH_PT}
                height={plotHeight}
                style={[styles.cursor, { left: x - CURSOR_WIDTH_PT / 2 }]}
            >
                <Line
                    x1="50%"
                    x2="50%"
                    y1={0}
                    y2={plotHeight}
                    stroke={colors.mutedText}
                    strokeDasharray="3 4"
                />
            </Svg>
            {y !== null && (
                <View
                    style={[
                        styles.halo,
                        { left: x, top: y, backgroundColor: withAlpha(color, 0.25) },
                    ]}
                >
                    <View style={[styles.dot, { borderColor: color }]} />
                </View>
            )}
            <View
                onLayout={onTooltipLayout}
                style={[styles.tooltip, getTooltipPosition({ x, y, plotWidth }, tooltipSize)]}
            >
                <AppText variant="caption" tone="neutral" {...textProps}>
                    {description.time}
                </AppText>
                <AppText variant="headline" {...textProps}>
                    {description.value}
                </AppText>
                {description.status && (
                    <AppText variant="captionStrong" tone="warning" {...textProps}>
                        {description.status}
                    </AppText>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    cursor: { position: 'absolute', top: 0 },
    halo: {
        position: 'absolute',
        width: HALO_SIZE_PT,
        height: HALO_SIZE_PT,
        marginLeft: -HALO_SIZE_PT / 2,
        marginTop: -HALO_SIZE_PT / 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    dot: {
        width: DOT_SIZE_PT,
        height: DOT_SIZE_PT,
        borderWidth: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
    tooltip: {
        position: 'absolute',
        left: 0,
        top: 0,
        maxWidth: MAX_TOOLTIP_WIDTH_PT,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.smallCard,
        borderWidth: 1,
        borderColor: colors.strongBorder,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
});
