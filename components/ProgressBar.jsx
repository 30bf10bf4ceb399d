import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii } from '../constants/theme.js';
import GradientFill from './GradientFill';

const HEIGHT_PT = 6;

/** `fraction` is between 0 and 1. */
export default function ProgressBar({ label, fraction }) {
    const percentage = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.bar, { width: `${percentage}%` }]}>
                <GradientFill colors={gradients.action} borderRadius={radii.pill} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        alignSelf: 'stretch',
        height: HEIGHT_PT,
        borderRadius: radii.pill,
        backgroundColor: colors.strongFill,
    },
    bar: { height: '100%' },
});
