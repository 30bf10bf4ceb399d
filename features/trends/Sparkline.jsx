import Svg, { Path } from 'react-native-svg';

import { createSparklinePath } from './series/createChartGeometry.js';

const SIZE_PT = { width: 84, height: 30 };
const LINE_WIDTH_PT = 1.75;

export default function Sparkline({ chartData, color }) {
    const width = SIZE_PT.width + 2 * LINE_WIDTH_PT;
    const height = SIZE_PT.height + 2 * LINE_WIDTH_PT;
    return (
        <Svg
            width={width}
            height={height}
            viewBox={`${-LINE_WIDTH_PT} ${-LINE_WIDTH_PT} ${width} ${height}`}
        >
            <Path
                d={createSparklinePath(chartData, SIZE_PT)}
                fill="none"
                stroke={color}
                strokeWidth={LINE_WIDTH_PT}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
