import Svg, { G, Path } from 'react-native-svg';

import { schematicColors, tones } from '../../../constants/theme.js';
import { TEXT_TONES } from './symbolColors.js';

const ANGLES_DEGREES = { right: 0, down: 90, left: 180, up: 270 };
const THICKNESS = 14;
const ARROW_PITCH = 10.5;
const MAX_ARROW_COUNT = 3;

/** Arrows that show the direction of air or water. They are dim unless it is known to move. */
export default function FlowSymbol({ element, width, height, state }) {
    const angle = ANGLES_DEGREES[element.direction ?? 'right'];
    const isVertical = angle % 180 !== 0;
    const length = THICKNESS * (isVertical ? height / width : width / height);
    const arrowCount = Math.min(MAX_ARROW_COUNT, Math.max(1, Math.floor(length / ARROW_PITCH)));
    const [viewWidth, viewHeight] = isVertical ? [THICKNESS, length] : [length, THICKNESS];
    const isMoving = state.isActive || !(element.statusRef || element.pointRef);
    return (
        <Svg
            width={width}
            height={height}
            viewBox={`${-viewWidth / 2} ${-viewHeight / 2} ${viewWidth} ${viewHeight}`}
        >
            <G
                transform={`rotate(${angle})`}
                fill="none"
                stroke={
                    isMoving
                        ? tones[TEXT_TONES[element.tone] ?? 'neutral']
                        : schematicColors.ductEdge
                }
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                {Array.from({ length: arrowCount }, (_, index) => (
                    <Path
                        key={index}
                        d={`M${(index - (arrowCount - 1) / 2) * ARROW_PITCH - 2.5} -5 l5 5 l-5 5`}
                        opacity={(index + 1) / arrowCount}
                    />
                ))}
            </G>
        </Svg>
    );
}
