import { StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme.js';

/** The colour of a value in a DayBar. `color` is null for the resting value. */
export default function ValueSwatch({ color }) {
    return (
        <View style={[styles.swatch, color && { backgroundColor: color, borderColor: color }]} />
    );
}

const styles = StyleSheet.create({
    swatch: {
        width: 12,
        height: 12,
        borderRadius: 4,
        borderWidth: 1,
        borderColor: colors.mutedText,
        backgroundColor: colors.fill,
    },
});
