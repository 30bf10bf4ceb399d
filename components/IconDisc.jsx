import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, sizes, tones, withAlpha } from '../constants/theme.js';
import GradientFill from './GradientFill';
import Icon from './Icon';

/** An icon on a tinted circle, or on the action gradient when `isHighlighted`. */
export default function IconDisc({
    icon,
    tone = 'neutral',
    size = sizes.touchTarget,
    isHighlighted = false,
}) {
    return (
        <View
            style={[
                styles.disc,
                { width: size, height: size, backgroundColor: withAlpha(tones[tone], 0.14) },
            ]}
        >
            {isHighlighted && <GradientFill colors={gradients.action} borderRadius={radii.pill} />}
            <Icon
                name={icon}
                size={size / 2}
                color={isHighlighted ? colors.textOnAccent : tones[tone]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
