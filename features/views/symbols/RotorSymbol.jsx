import { useEffect } from 'react';
import Animated, {
    cancelAnimation,
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, schematicColors } from '../../../constants/theme.js';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible.js';
import LevelRing, { RING_VIEW_BOX } from './LevelRing';

const REVOLUTION_MS = 2400;
const ROTORS = {
    fan: {
        bladeCount: 7,
        bladePath: 'M0 -7 C-3 -13 -3 -20 2 -25 C7 -25 12 -23 15 -19.5 C8 -17 4 -13 2.5 -6.5 Z',
    },
    pump: {
        bladeCount: 5,
        bladePath: 'M-2 -7 C-3 -16 4 -23 14 -21 C16 -20 16 -18 14 -17.5 C7 -17 3 -13 3 -6.5 Z',
    },
};

/** Returns a style that turns while `isTurning`, unless the phone is set to reduce motion. */
function useRotationStyle(isTurning) {
    const angle = useSharedValue(0);
    useEffect(() => {
        if (!isTurning) {
            return undefined;
        }
        const revolution = withTiming(angle.get() + 360, {
            duration: REVOLUTION_MS,
            easing: Easing.linear,
        });
        angle.set(withRepeat(revolution, -1, false, undefined, ReduceMotion.System));
        return () => cancelAnimation(angle);
    }, [angle, isTurning]);
    return useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
}

/** A fan or a pump. The ring shows its speed, or is full while it runs at an unknown speed. */
export default function RotorSymbol({ element, width, height, state }) {
    const isScreenVisible = useIsScreenVisible();
    const rotationStyle = useRotationStyle(Boolean(state.isActive) && isScreenVisible);
    const { bladeCount, bladePath } = ROTORS[element.symbol];
    return (
        <LevelRing
            width={width}
            height={height}
            level={state.level ?? (state.isActive ? 1 : 0)}
            color={state.isActive ? colors.normal : schematicColors.symbolOutline}
        >
            <Animated.View style={rotationStyle}>
                <Svg width={width} height={height} viewBox={RING_VIEW_BOX}>
                    <G
                        fill={
                            state.isActive ? schematicColors.rotor : schematicColors.symbolOutline
                        }
                    >
                        {Array.from({ length: bladeCount }, (_, index) => (
                            <Path
                                key={index}
                                d={bladePath}
                                transform={`rotate(${(360 * index) / bladeCount})`}
                            />
                        ))}
                        <Circle r={4.5} />
                    </G>
                </Svg>
            </Animated.View>
        </LevelRing>
    );
}
