import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_CONSTRAINED_FONT_SCALE, spacing } from '../../../constants/theme.js';
import { createChartGeometry, listValueTicks } from '../series/createChartGeometry.js';
import { LABEL_HEIGHT_PT } from './ChartAxes';
import { formatValueTicks } from './chartLabels.js';

const CHARACTER_WIDTH_PT = 7;
const MAX_VALUE_AXIS_SHARE = 0.3;
const MIN_SPAN_DIGIT_STEPS = 10;

/** Ten steps of the last digit that a reading shows: 1 for "55.4". */
function getMinValueSpan({ maximum }, format) {
    const [, decimals = ''] = format.formatReading(maximum.v).split(/[.,]/);
    return MIN_SPAN_DIGIT_STEPS / 10 ** decimals.length;
}

/** The room that a label of formatTimeTick needs. */
function getTimeLabelWidthPt(stepMs) {
    if (stepMs >= millisecondsInDay) {
        return 32;
    }
    return stepMs >= millisecondsInHour ? 56 : 64;
}

/**
 * Fits the plot and its axes into `size`. Null until the chart has been laid out.
 * @returns {?{plot: {left, top, width, height}, geometry: object, valueLabels: string[]}}
 */
export function useChartLayout({ chartData, pointType, format, size }) {
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONSTRAINED_FONT_SCALE);
    return useMemo(() => {
        if (size.width === 0) {
            return null;
        }
        const height = size.height - 2 * LABEL_HEIGHT_PT - spacing.sm;
        const valueAxis = {
            pointType,
            toDisplayValue: format.toDisplay,
            minValueSpan: getMinValueSpan(chartData.summary, format),
            height,
        };
        const valueLabels = formatValueTicks(
            listValueTicks(chartData.summary, valueAxis),
            pointType,
            format,
        );
        const characterCount = Math.max(...valueLabels.map((label) => label.length));
        const left = Math.min(
            characterCount * CHARACTER_WIDTH_PT * fontScale + spacing.md,
            size.width * MAX_VALUE_AXIS_SHARE,
        );
        const plot = { left, top: LABEL_HEIGHT_PT, width: size.width - left - spacing.xs, height };
        const geometry = createChartGeometry(chartData, {
            ...valueAxis,
            width: plot.width,
            getMinTickSpacingPt: (stepMs) => getTimeLabelWidthPt(stepMs) * fontScale,
        });
        return { plot, geometry, valueLabels };
    }, [chartData, pointType, format, size, fontScale]);
}
