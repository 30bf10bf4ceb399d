import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../constants/theme.js';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `isPlain` drops the fill; `badgeCount` shows a count that `label` must state. */
export default function IconButton({
    icon,
    tone,
    size = sizes.touchTarget,
    isPlain = false,
    badgeCount,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            style={[styles.button, { width: size, height: size }, !isPlain && styles.filled, style]}
            {...touchableProps}
        >
            <Icon name={icon} tone={tone} />
            <CountBadge count={badgeCount} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    filled: { backgroundColor: colors.strongFill },
});
