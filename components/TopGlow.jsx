import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, opacities, sizes } from '../constants/theme.js';

export default function TopGlow() {
    const gradientId = useId();
    return (
        <View style={styles.glow} aria-hidden>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient
                        id={gradientId}
                        cx="50"
                        cy="0"
                        r="100"
                        gradientUnits="userSpaceOnUse"
                    >
                        <Stop offset="0" stopColor={colors.glow} stopOpacity={opacities.glow} />
                        <Stop
                            offset="0.5"
                            stopColor={colors.glow}
                            stopOpacity={opacities.glow / 2}
                        />
                        <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width="100" height="100" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: sizes.glowHeight,
        pointerEvents: 'none',
    },
});
