import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { sizes, tones } from '../constants/theme.js';

/** A decorative Material Community icon. The enclosing control carries the label. */
export default function Icon({
    name,
    size = sizes.icon,
    tone = 'primary',
    color = tones[tone],
    style,
}) {
    return (
        <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />
    );
}
