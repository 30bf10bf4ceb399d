import Svg, { Path } from 'react-native-svg';

import { schematicColors, tones, withAlpha } from '../../../constants/theme.js';
import LevelRing, { RING_VIEW_BOX } from './LevelRing';
import { TEXT_TONES } from './symbolColors.js';

const VALVE_PATH = 'M-18 -7 V15 L18 -7 V15 Z M0 4 V-16 M-8 -16 H8';

export default function ValveSymbol({ element, width, height, state }) {
    const openColor = tones[TEXT_TONES[element.tone] ?? 'normal'];
    const color = state.isActive ? openColor : schematicColors.symbolOutline;
    return (
        <LevelRing width={width} height={height} level={state.level} color={color}>
            <Svg width={width} height={height} viewBox={RING_VIEW_BOX}>
                <Path
                    d={VALVE_PATH}
                    fill={withAlpha(color, 0.25)}
                    stroke={color}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </LevelRing>
    );
}
