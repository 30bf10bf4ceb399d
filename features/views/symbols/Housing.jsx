import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors, schematicColors, withAlpha } from '../../../constants/theme.js';

const CORNER_RATIO = 0.28;
const MAX_CORNER_RADIUS = 18;

/**
 * The rounded case of a symbol. `children` are SVG shapes in a view box of `viewWidth` by
 * `viewHeight`. `color` tints the case, and `isBright` strengthens the tint.
 */
export default function Housing({
    width,
    height,
    viewWidth,
    viewHeight,
    color,
    isBright,
    hasGlow = isBright,
    children,
}) {
    const borderRadius = Math.min(Math.min(width, height) * CORNER_RATIO, MAX_CORNER_RADIUS);
    const tint = color && {
        borderColor: withAlpha(color, isBright ? 1 : 0.45),
        backgroundColor: withAlpha(color, isBright ? 0.13 : 0.06),
    };
    const glow = color && hasGlow && { boxShadow: `0 0 16px ${withAlpha(color, 0.35)}` };
    return (
        <View style={[styles.housing, { borderRadius }, glow]}>
            <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }, tint]} />
            <View>
                <Svg
                    width={width}
                    height={height}
                    viewBox={`0 0 ${viewWidth} ${viewHeight}`}
                    fill="none"
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    {children}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    housing: { backgroundColor: colors.raisedSurface },
    outline: { borderWidth: 1, borderColor: schematicColors.symbolOutline },
});
