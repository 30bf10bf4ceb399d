import { Path } from 'react-native-svg';

import { colors, schematicColors } from '../../../constants/theme.js';
import Housing from './Housing';

const TUBE_PATH = `M7 10 H19 ${'a5 5 0 0 1 0 10 H12 a5 5 0 0 0 0 10 H19 '.repeat(2)} a5 5 0 0 1 0 10 H7`;

export default function CoilSymbol({ element, width, height, state }) {
    const coilColor = element.symbol === 'heating-coil' ? colors.heating : colors.cooling;
    const color = state.isActive === null ? undefined : coilColor;
    return (
        <Housing
            width={width}
            height={height}
            viewWidth={31}
            viewHeight={70}
            color={color}
            isBright={state.isActive}
        >
            <Path
                d={TUBE_PATH}
                stroke={color ?? schematicColors.symbolOutline}
                opacity={state.isActive === false ? 0.55 : 1}
            />
        </Housing>
    );
}
