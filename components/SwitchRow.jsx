import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme.js';
import ListRow from './ListRow';

const THUMB_SIZE = 24;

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
        width: THUMB_SIZE * 2 + 4,
        padding: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.strongBorder,
    },
    onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
});
