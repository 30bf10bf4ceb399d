import { Circle, G, Line, Path } from 'react-native-svg';

import { colors, schematicColors, withAlpha } from '../../../constants/theme.js';
import Housing from './Housing';

const FLAME_PATH =
    'M1 -22 C3 -12 15 -7 15 6 A15 15 0 0 1 -15 6 C-15 0 -12 -4 -9 -7 C-8 -3 -6 -1 -4 -1 C-6 -9 -4 -16 1 -22 Z';
const SNOWFLAKE_ARM_PATH = 'M0 0 V-20 M-5 -16.5 L0 -11.5 L5 -16.5';
const SNOWFLAKE_ANGLES_DEGREES = [0, 60, 120, 180, 240, 300];
const BAR_LEFT = 18;
const BAR_WIDTH = 64;

/** A boiler or a chiller, with its load as a bar. */
export default function PlantSymbol({ element, width, height, state }) {
    const isBoiler = element.symbol === 'boiler';
    const activeColor = isBoiler ? colors.heating : colors.cooling;
    const color = state.isActive ? activeColor : schematicColors.symbolOutline;
    const barProps = { x1: BAR_LEFT, y1: 104, y2: 104, strokeWidth: 5 };
    return (
        <Housing
            width={width}
            height={height}
            viewWidth={100}
            viewHeight={124}
            color={state.isActive ? activeColor : undefined}
            isBright
        >
            <G transform="translate(50 50)" stroke={color}>
                <Circle r={33} fill={colors.surface} strokeWidth={1} strokeOpacity={0.5} />
                {isBoiler ? (
                    <Path d={FLAME_PATH} fill={withAlpha(color, 0.25)} />
                ) : (
                    SNOWFLAKE_ANGLES_DEGREES.map((angle) => (
                        <Path key={angle} d={SNOWFLAKE_ARM_PATH} transform={`rotate(${angle})`} />
                    ))
                )}
            </G>
            <Line {...barProps} x2={BAR_LEFT + BAR_WIDTH} stroke={colors.strongBorder} />
            {state.level > 0 && (
                <Line {...barProps} x2={BAR_LEFT + BAR_WIDTH * state.level} stroke={color} />
            )}
        </Housing>
    );
}
