import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '../constants/logo.js';
import { colors, gradients, radii, shadows } from '../constants/theme.js';
import GradientFill from './GradientFill';

const LOGO_SIZE_RATIO = 0.54;

/** Plenum's mark on the brand gradient. */
export default function BrandDisc({ size }) {
    return (
        <View style={[styles.disc, { width: size, height: size }]} aria-hidden>
            <GradientFill colors={gradients.brand} borderRadius={radii.pill} />
            <View>
                <Svg
                    width={size * LOGO_SIZE_RATIO}
                    height={size * LOGO_SIZE_RATIO}
                    viewBox={LOGO_VIEW_BOX}
                >
                    <Path
                        d={LOGO_PATH}
                        fill="none"
                        stroke={colors.textOnAccent}
                        strokeWidth={LOGO_STROKE_WIDTH}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        boxShadow: shadows.accent,
    },
});
