import { Path } from 'react-native-svg';

import { colors, schematicColors } from '../../../constants/theme.js';
import Housing from './Housing';

const PLEATS_PATH = `M8 9 ${'l10 6.5 l-10 6.5 '.repeat(4)}`;

export default function FilterSymbol({ width, height, state }) {
    const color = state.isDirty ? colors.warning : undefined;
    const cleanColor =
        state.isActive === null ? schematicColors.symbolOutline : colors.secondaryText;
    return (
        <Housing
            width={width}
            height={height}
            viewWidth={26}
            viewHeight={70}
            color={color}
            isBright
            hasGlow={false}
        >
            <Path d={PLEATS_PATH} stroke={color ?? cleanColor} />
        </Housing>
    );
}
