import Svg, { Path } from 'react-native-svg';

import { createSparklinePath } from './series/createChartGeometry.js';

const SIZE_PT = { width: 84, height: 30 };
const COMPACT_SIZE_PT = { width: 52, height: 26 };
const LINE_WIDTH_PT = 1.75;

export default function Sparkline({ chartData, color, isCompact }) {
    const size = isCompact ? COMPACT_SIZE_PT : SIZE_PT;
    const width = size.width + 2 * LINE_WIDTH_PT;
    const height = size.height + 2 * LINE_WIDTH_PT;
    return (
        <Svg
            width={width}
            height={height}
            viewBox={`${-LINE_WIDTH_PT} ${-LINE_WIDTH_PT} ${width} ${height}`}
        >
            <Path
                d={createSparklinePath(chartData, size)}
                fill="none"
                stroke={color}
                strokeWidth={LINE_WIDTH_PT}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
