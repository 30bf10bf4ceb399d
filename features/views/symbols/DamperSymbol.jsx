import { Line } from 'react-native-svg';

import { colors, schematicColors } from '../../../constants/theme.js';
import Housing from './Housing';

const THICKNESS = 22;
const END_MARGIN = 5;
const BLADE_PITCH = 12;
const BLADE_LENGTH = 10.5;
const MAX_BLADE_COUNT = 12;
const UNKNOWN_LEVEL = 0.5;

/** Blades that form one line when closed and turn parallel to the airflow when open. */
export default function DamperSymbol({ width, height, state }) {
    const isUpright = height >= width;
    const length = THICKNESS * (isUpright ? height / width : width / height);
    const bladeCount = Math.min(
        MAX_BLADE_COUNT,
        Math.max(1, Math.round((length - 2 * END_MARGIN) / BLADE_PITCH)),
    );
    const pitch = (length - 2 * END_MARGIN) / bladeCount;
    const angle = (isUpright ? 0 : 90) + 90 * (state.level ?? UNKNOWN_LEVEL);
    return (
        <Housing
            width={width}
            height={height}
            viewWidth={isUpright ? THICKNESS : length}
            viewHeight={isUpright ? length : THICKNESS}
        >
            {Array.from({ length: bladeCount }, (_, index) => {
                const offset = END_MARGIN + (index + 0.5) * pitch;
                const center = isUpright ? [THICKNESS / 2, offset] : [offset, THICKNESS / 2];
                return (
                    <Line
                        key={index}
                        y1={-BLADE_LENGTH / 2}
                        y2={BLADE_LENGTH / 2}
                        transform={`translate(${center.join(' ')}) rotate(${angle})`}
                        stroke={state.level === null ? schematicColors.symbolOutline : colors.text}
                    />
                );
            })}
        </Housing>
    );
}
