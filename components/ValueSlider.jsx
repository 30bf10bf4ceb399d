import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../constants/theme.js';

const THUMB_SIZE_PT = 26;

/** A slider in the app's colours. Other props go to the library's Slider. */
export default function ValueSlider({ label, isDisabled = false, ...sliderProps }) {
    return (
        <Slider
            accessibilityLabel={label}
            aria-label={label}
            disabled={isDisabled}
            minimumTrackTintColor={isDisabled ? colors.mutedText : colors.accent}
            maximumTrackTintColor={colors.strongBorder}
            thumbTintColor={isDisabled ? colors.mutedText : colors.textOnAccent}
            thumbSize={THUMB_SIZE_PT}
            style={styles.slider}
            {...sliderProps}
        />
    );
}

const styles = StyleSheet.create({
    slider: { height: sizes.touchTarget },
});
