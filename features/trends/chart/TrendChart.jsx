import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '../../../constants/theme.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { inspectSeries } from '../series/inspectSeries.js';
import ChartAxes from './ChartAxes';
import { describeInspection } from './chartLabels.js';
import ChartPlot from './ChartPlot';
import InspectionMarker from './InspectionMarker';
import { useChartLayout } from './useChartLayout.js';

const MIN_CHART_HEIGHT_PT = 200;
/** A drag inspects once it moves this far sideways. One that first moves vertically scrolls. */
const DRAG_THRESHOLD_PT = 10;
const SPIKE_TOLERANCE_PT = 3;
/** A screen reader's swipes cross the range in this many steps. */
const READER_STEP_COUNT = 24;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampToRange(wallClockMs, { startWallClockMs, endWallClockMs }) {
    return Math.max(startWallClockMs, Math.min(wallClockMs, endWallClockMs));
}

/** A drag or a tap moves the cursor. A tap on the cursor removes it. */
function createInspectionGesture(layout, setCursorMs) {
    const getWallClockMs = ({ x }) => layout.geometry.getWallClockMs(x - layout.plot.left);
    const moveCursor = (event) => setCursorMs(getWallClockMs(event));

    function toggleCursor(event) {
        const tappedMs = getWallClockMs(event);
        const radiusMs = (sizes.touchTarget / 2) * layout.geometry.msPerPt;
        setCursorMs((cursorMs) =>
            cursorMs !== null && Math.abs(cursorMs - tappedMs) < radiusMs ? null : tappedMs,
        );
    }

    const drag = Gesture.Pan()
        .withTestId('trend-chart-drag')
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onStart(moveCursor)
        .onUpdate(moveCursor);
    const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD_PT).onStart(toggleCursor);
    return Gesture.Race(
        ...[drag, tap].map((gesture) => gesture.runOnJS(true).enabled(layout !== null)),
    );
}

/** The end of the line: a change-of-value log holds its last value past its last record. */
function getLineEnd({ segments }) {
    const { samples, endMs } = segments[segments.length - 1];
    return { t: endMs, v: samples[samples.length - 1].v };
}

/** The chart of a trend with at least one sample. A tap, a drag or a screen reader inspects it. */
export default function TrendChart({ chartData, log, format, color }) {
    const { series, range } = chartData;
    const [size, onLayout] = useLayoutSize();
    const [cursorMs, setCursorMs] = useState(null);
    const layout = useChartLayout({ chartData, pointType: log.point.type, format, size });
    const lineEnd = useMemo(() => getLineEnd(series), [series]);
    const gesture = useMemo(() => createInspectionGesture(layout, setCursorMs), [layout]);

    const inspectedMs = clampToRange(cursorMs ?? range.endWallClockMs, range);
    const toleranceMs =
        cursorMs === null ? 0 : (layout?.geometry.msPerPt ?? 0) * SPIKE_TOLERANCE_PT;
    const inspection = inspectSeries(series, inspectedMs, toleranceMs);
    const description = describeInspection(inspection, {
        log,
        format,
        nowWallClockMs: range.endWallClockMs,
    });

    function stepCursor({ nativeEvent }) {
        const stepMs = (range.endWallClockMs - range.startWallClockMs) / READER_STEP_COUNT;
        setCursorMs(inspectedMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
    }

    function renderDrawing({ plot, geometry, valueLabels }) {
        const { sample } = inspection;
        const markerMs = sample && !log.isChangeOfValue ? sample.t : inspectedMs;
        const plotSize = { width: plot.width, height: plot.height };
        return (
            <View aria-hidden style={[styles.plot, plot]}>
                <ChartPlot geometry={geometry} lineEnd={lineEnd} color={color} {...plotSize} />
                <ChartAxes
                    geometry={geometry}
                    valueLabels={valueLabels}
                    valueAxisWidth={plot.left}
                    {...plotSize}
                />
                {cursorMs !== null && (
                    <InspectionMarker
                        x={geometry.getX(markerMs)}
                        y={sample ? geometry.getY(sample.v) : null}
                        plotWidth={plot.width}
                        plotHeight={plot.height}
                        description={description}
                        color={color}
                    />
                )}
            </View>
        );
    }

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                // iOS maps no trait to role="slider", so VoiceOver could not step the cursor.
                accessibilityRole="adjustable"
                aria-label={`Chart of ${log.title}`}
                aria-valuetext={[description.value, description.status, description.time]
                    .filter(Boolean)
                    .join(', ')}
                accessibilityActions={READER_ACTIONS}
                onAccessibilityAction={stepCursor}
                collapsable={false}
                onLayout={onLayout}
                style={styles.chart}
            >
                {layout && renderDrawing(layout)}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, minHeight: MIN_CHART_HEIGHT_PT },
    plot: { position: 'absolute', pointerEvents: 'none' },
});
