import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, schematicColors } from '../../../constants/theme.js';

export const RING_VIEW_BOX = '-35 -35 70 70';

const RADIUS = 33;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The round case of a fan, pump or valve. An arc shows `level` (0 to 1); `children` cover it. */
export default function LevelRing({ width, height, level, color, children }) {
    return (
        <View>
            <Svg width={width} height={height} viewBox={RING_VIEW_BOX}>
                <Circle
                    r={RADIUS}
                    fill={colors.surface}
                    stroke={schematicColors.ductEdge}
                    strokeWidth={1.5}
                />
                {level > 0 && (
                    <Circle
                        r={RADIUS}
                        fill="none"
                        stroke={color}
                        strokeWidth={3}
                        strokeLinecap="round"
                        strokeDasharray={[CIRCUMFERENCE * level, CIRCUMFERENCE]}
                        transform="rotate(-90)"
                    />
                )}
            </Svg>
            <View style={StyleSheet.absoluteFill}>{children}</View>
        </View>
    );
}
