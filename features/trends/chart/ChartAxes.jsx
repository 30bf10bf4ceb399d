import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import AxisLabel from './AxisLabel';
import { formatTimeTick } from './chartLabels.js';

export const LABEL_HEIGHT_PT = 20;
const LABEL_WIDTH_PT = 80;
/** A label nearer than this to either end of the plot would leave the card. */
const EDGE_CLEARANCE_PT = 10;
const MIN_LABELLED_GAP_WIDTH_PT = 12;

function CenteredLabel({ x, top, children }) {
    return (
        <View style={[styles.label, styles.centered, { left: x - LABEL_WIDTH_PT / 2, top }]}>
            <AxisLabel>{children}</AxisLabel>
        </View>
    );
}

/** The labels around the plot: values, times, and "No data" above the widest gap. */
function ChartAxes({ geometry, valueLabels, valueAxisWidth, width, height }) {
    const widestGap = geometry.gaps.reduce(
        (widest, gap) => (gap.width > widest.width ? gap : widest),
        { width: 0 },
    );
    return (
        <>
            {geometry.valueTicks.map(({ value, y }, index) => (
                <View
                    key={value}
                    style={[
                        styles.label,
                        {
                            left: -valueAxisWidth,
                            top: y - LABEL_HEIGHT_PT / 2,
                            width: valueAxisWidth - spacing.xs,
                        },
                    ]}
                >
                    <AxisLabel>{valueLabels[index]}</AxisLabel>
                </View>
            ))}
            {geometry.timeTicks
                .filter(({ x }) => x <= width - EDGE_CLEARANCE_PT)
                .map(({ wallClockMs, x }) => (
                    <CenteredLabel key={wallClockMs} x={x} top={height + spacing.sm}>
                        {formatTimeTick(wallClockMs, geometry.timeTickStepMs)}
                    </CenteredLabel>
                ))}
            {widestGap.width >= MIN_LABELLED_GAP_WIDTH_PT && (
                <CenteredLabel
                    x={Math.min(widestGap.x + widestGap.width / 2, width - EDGE_CLEARANCE_PT)}
                    top={-LABEL_HEIGHT_PT}
                >
                    No data
                </CenteredLabel>
            )}
        </>
    );
}

export default memo(ChartAxes);

const styles = StyleSheet.create({
    label: { position: 'absolute', height: LABEL_HEIGHT_PT, justifyContent: 'center' },
    centered: { width: LABEL_WIDTH_PT, alignItems: 'center' },
});
