import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { schematicColors } from '../../../constants/theme.js';
import { getMediumFill } from './symbolColors.js';

const EDGE_WIDTH = 1;
const FILLET_RATIO = 0.16;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** A vertical duct whose rounded ends open into the horizontal ducts that it overlaps. */
function BranchDuct({ element, width, height }) {
    const radius = Math.min(width, height) * FILLET_RATIO;
    const overlap = (2 * height) / element.h - EDGE_WIDTH / 2;
    const top = Math.min(overlap, radius);
    const bottom = height - top;
    const leftEdge = `0 ${top} q${radius} 0 ${radius} ${radius} V${bottom - radius} q0 ${radius} ${-radius} ${radius}`;
    const rightEdge = `${width} ${bottom} q${-radius} 0 ${-radius} ${-radius} V${top + radius} q0 ${-radius} ${radius} ${-radius}`;
    return (
        <Svg width={width} height={height}>
            <Path
                d={`M0 0 L${leftEdge} V${height} H${width} L${rightEdge} V0 Z`}
                fill={getMediumFill(element.tone)}
            />
            <Path
                d={`M${leftEdge} M${rightEdge}`}
                fill="none"
                stroke={schematicColors.ductEdge}
                strokeWidth={EDGE_WIDTH}
            />
        </Svg>
    );
}

/** A duct or a pipe. */
export default function DuctSymbol({ element, width, height }) {
    const { symbol, direction, tone, endTone } = element;
    const isVertical = direction ? ['up', 'down'].includes(direction) : height > width;
    if (isVertical && symbol === 'duct') {
        return <BranchDuct element={element} width={width} height={height} />;
    }
    return (
        <LinearGradient
            colors={[getMediumFill(tone), getMediumFill(endTone ?? tone)]}
            start={LEFT}
            end={RIGHT}
            style={[styles.duct, isVertical ? styles.vertical : styles.horizontal]}
        />
    );
}

const styles = StyleSheet.create({
    duct: { flex: 1, borderColor: schematicColors.ductEdge },
    horizontal: { borderTopWidth: EDGE_WIDTH, borderBottomWidth: EDGE_WIDTH },
    vertical: { borderLeftWidth: EDGE_WIDTH, borderRightWidth: EDGE_WIDTH },
});
