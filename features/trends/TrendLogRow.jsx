import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import ValueReading from '../../components/ValueReading';
import { colors, radii, spacing, typography, withAlpha } from '../../constants/theme.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useIsConnected } from '../../hooks/useStores.js';
import { prepareTrend } from './series/prepareTrend.js';
import Sparkline from './Sparkline';
import { findCurrentSample } from './trendLogs.js';
import { useLogFormat } from './useLogFormat.js';

function explainMissingValue(log, trend, error) {
    if (!trend) {
        return error ? 'Could not be read' : 'Reading…';
    }
    return log.isEnabled ? 'No recent records' : 'Logging is off';
}

/** A log with its latest value and its last 24 hours. `trend` is undefined until it is read. */
function TrendLogRow({ log, trend, error, isSelected, isCompact, onSelect }) {
    const isTablet = useIsTablet();
    const isConnected = useIsConnected();
    const format = useLogFormat(log);
    const chartData = useMemo(() => trend && prepareTrend(trend, log), [trend, log]);
    const sample = trend && findCurrentSample(trend, chartData.series, log);
    const note = sample ? null : explainMissingValue(log, trend, error);
    const isHighlighted = isConnected && (isSelected || !isTablet);

    return (
        <Touchable
            label={`${log.title}, ${note ?? format.formatValue(sample.v)}`}
            aria-selected={isSelected}
            onPress={() => onSelect(log.ref)}
            style={[styles.row, !isTablet && styles.card, isSelected && styles.selected]}
        >
            <View style={styles.text}>
                <AppText variant="caption" tone="neutral" numberOfLines={2}>
                    {log.title}
                </AppText>
                <View style={styles.value}>
                    {sample ? (
                        <ValueReading
                            value={sample.v}
                            format={format}
                            variant={log.point.type === 'analog' ? 'reading' : 'headline'}
                            tone={isConnected ? 'primary' : 'muted'}
                        />
                    ) : (
                        <AppText tone="muted">{note}</AppText>
                    )}
                </View>
            </View>
            {chartData?.summary && (
                <Sparkline
                    chartData={chartData}
                    isCompact={isCompact}
                    color={isHighlighted ? colors.cooling : colors.mutedText}
                />
            )}
            {!isTablet && <Icon name="chevron-right" tone="muted" />}
        </Touchable>
    );
}

export default memo(TrendLogRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.smallCard,
        borderWidth: 1,
        borderColor: colors.transparent,
    },
    card: {
        paddingLeft: spacing.lg,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: {
        borderColor: withAlpha(colors.accentText, 0.3),
        backgroundColor: colors.accentSurface,
    },
    text: { flex: 1 },
    value: { minHeight: typography.reading.lineHeight, justifyContent: 'center' },
});
