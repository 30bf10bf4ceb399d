import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { colors, radii, spacing } from '../../../constants/theme.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { formatShortTime } from '../wording/describeTimes.js';

const HEIGHT_PT = 30;
const MIN_INTERVAL_WIDTH_PT = 3;
const MARKER_WIDTH_PT = 4;
const CORNER_RADIUS_PT = 8;
const LABEL_CHARACTER_WIDTH_PT = 6.2;
const THIN_HEIGHT_PT = 10;

function toPercent(durationMs) {
    return `${(100 * durationMs) / millisecondsInDay}%`;
}

/** Returns the labels that an interval could carry, longest first. */
function listLabels({ startMs, endMs, value }, { point, format, formatValue }) {
    if (point.type === 'analog' && typeof value === 'number') {
        const reading = format.formatExactReading(value).replace(/[.,]0$/, '');
        return format.unitSymbol.startsWith('°')
            ? [`${reading}°`, reading]
            : [formatValue(value), reading];
    }
    if (point.type !== 'binary' || value === null) {
        return [formatValue(value)];
    }
    const isAllDay = endMs - startMs === millisecondsInDay;
    if (isAllDay || value === 0) {
        return isAllDay ? [formatValue(value)] : [];
    }
    return [`${formatShortTime(startMs)} – ${formatShortTime(endMs)}`, formatShortTime(startMs)];
}

/**
 * One day from midnight to midnight, as coloured periods. `markerMs` is the time of day to mark
 * as now. It is decorative: the enclosing control describes the day.
 */
export default function DayBar({ intervals, display, markerMs, isThin = false, style }) {
    const [{ width }, handleLayout] = useLayoutSize();

    function findLabel(interval) {
        const intervalWidth = (width * (interval.endMs - interval.startMs)) / millisecondsInDay;
        return listLabels(interval, display).find(
            (label) => label.length * LABEL_CHARACTER_WIDTH_PT + spacing.xs <= intervalWidth,
        );
    }

    return (
        <View
            aria-hidden
            onLayout={handleLayout}
            style={[styles.track, isThin && styles.thinTrack, style]}
        >
            {intervals.map((interval) => {
                const color = display.getColor(interval.value);
                const label = isThin ? undefined : findLabel(interval);
                const bounds = {
                    left: toPercent(interval.startMs),
                    width: toPercent(interval.endMs - interval.startMs),
                };
                return (
                    <View key={interval.startMs} style={[styles.interval, bounds]}>
                        <View style={[styles.fill, color && { backgroundColor: color }]}>
                            {label && (
                                <AppText
                                    variant="micro"
                                    tone="muted"
                                    numberOfLines={1}
                                    maxFontSizeMultiplier={1}
                                    style={color && styles.labelOnColor}
                                >
                                    {label}
                                </AppText>
                            )}
                        </View>
                    </View>
                );
            })}
            {markerMs !== undefined && (
                <View
                    style={[
                        styles.marker,
                        isThin && styles.thinMarker,
                        { left: toPercent(markerMs) },
                    ]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: HEIGHT_PT, borderRadius: CORNER_RADIUS_PT, backgroundColor: colors.fill },
    thinTrack: { height: THIN_HEIGHT_PT },
    interval: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        minWidth: MIN_INTERVAL_WIDTH_PT,
        paddingHorizontal: 0.5,
    },
    fill: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER_RADIUS_PT - spacing.xxs,
    },
    labelOnColor: { color: colors.textOnStatus },
    marker: {
        position: 'absolute',
        // It stops below the labels of a full-height bar.
        height: THIN_HEIGHT_PT + spacing.xs,
        bottom: -spacing.tight,
        width: MARKER_WIDTH_PT,
        marginLeft: -MARKER_WIDTH_PT / 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.surface,
        backgroundColor: colors.text,
    },
    thinMarker: { height: THIN_HEIGHT_PT + 2 * spacing.xs, bottom: -spacing.xs },
});
