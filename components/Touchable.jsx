import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../constants/theme.js';

/** The base of every control: a role, a label, and pressed and disabled feedback. */
export default function Touchable({
    label,
    role = 'button',
    isDisabled = false,
    style,
    ...pressableProps
}) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={isDisabled}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
