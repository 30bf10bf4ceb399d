import { StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme.js';

const SIZE_PT = 12;

/** The colour of a value in a DayBar. `color` is null for the inactive value. */
export default function ValueSwatch({ color }) {
    return (
        <View style={[styles.swatch, color && { backgroundColor: color, borderColor: color }]} />
    );
}

const styles = StyleSheet.create({
    swatch: {
        width: SIZE_PT,
        height: SIZE_PT,
        borderRadius: SIZE_PT / 3,
        borderWidth: 1,
        borderColor: colors.mutedText,
        backgroundColor: colors.fill,
    },
});
