import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';

import { colors } from '../../../constants/theme.js';

/** The drawing extends past the plot by this much, so that a line or dot on its edge is whole. */
const OVERFLOW_PT = 6;
const LINE_WIDTH_PT = 2.25;
const DOT_RADIUS_PT = 4;
const HATCH_SIZE_PT = 8;
const HATCH_PATH = 'M-1,1L1,-1M0,8L8,0M7,9L9,7';
const AREA_OPACITY = 0.28;

/** The grid, the hatched gaps, the line and its fill. It does not draw again during an inspection. */
function ChartPlot({ geometry, width, height, lineEnd, color }) {
    const id = useId().replace(/\W/g, '');
    return (
        <Svg
            width={width + 2 * OVERFLOW_PT}
            height={height + 2 * OVERFLOW_PT}
            style={styles.drawing}
        >
            <Defs>
                <LinearGradient
                    id={`${id}area`}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={height}
                >
                    <Stop offset={0} stopColor={color} stopOpacity={AREA_OPACITY} />
                    <Stop offset={1} stopColor={color} stopOpacity={0} />
                </LinearGradient>
                <Pattern
                    id={`${id}hatch`}
                    patternUnits="userSpaceOnUse"
                    width={HATCH_SIZE_PT}
                    height={HATCH_SIZE_PT}
                >
                    <Path d={HATCH_PATH} stroke={colors.strongBorder} />
                </Pattern>
            </Defs>
            <G transform={`translate(${OVERFLOW_PT} ${OVERFLOW_PT})`}>
                <Path
                    d={geometry.valueTicks.map(({ y }) => `M0,${y}H${width}`).join('')}
                    stroke={colors.border}
                />
                <Path
                    d={geometry.gaps
                        .map((gap) => `M${gap.x},0h${gap.width}V${height}H${gap.x}Z`)
                        .join('')}
                    fill={`url(#${id}hatch)`}
                />
                <Path d={geometry.areaPath} fill={`url(#${id}area)`} />
                <Path
                    d={geometry.linePath}
                    fill="none"
                    stroke={color}
                    strokeWidth={LINE_WIDTH_PT}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle
                    cx={geometry.getX(lineEnd.t)}
                    cy={geometry.getY(lineEnd.v)}
                    r={DOT_RADIUS_PT}
                    fill={color}
                />
            </G>
        </Svg>
    );
}

export default memo(ChartPlot);

const styles = StyleSheet.create({
    drawing: { position: 'absolute', left: -OVERFLOW_PT, top: -OVERFLOW_PT },
});
