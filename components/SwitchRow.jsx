import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme.js';
import ListRow from './ListRow';

const THUMB_INSET_PT = 3;
const THUMB_SIZE_PT = 24;

/** An on/off setting. The whole row is the target, because a bare switch is too small for a glove. */
export default function SwitchRow({ title, subtitle, isOn, isDisabled, onChange }) {
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            role="switch"
            label={title}
            accessibilityHint={subtitle}
            aria-checked={isOn}
            isDisabled={isDisabled}
            onPress={() => onChange(!isOn)}
            trailing={
                <View style={[styles.track, isOn && styles.onTrack]}>
                    <View style={styles.thumb} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    track: {
        width: THUMB_SIZE_PT * 2 + spacing.xs,
        padding: THUMB_INSET_PT,
        borderRadius: radii.pill,
        backgroundColor: colors.strongBorder,
    },
    onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
        width: THUMB_SIZE_PT,
        height: THUMB_SIZE_PT,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
});
