import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme.js';
import AppText from './AppText';
import FieldError from './FieldError';
import NumberEntry from './NumberEntry';
import Stepper from './Stepper';
import ValueSlider from './ValueSlider';

const TICK_INDEXES = Array.from({ length: 31 }, (_, index) => index);
const TICKS_PER_MAJOR_TICK = 5;

/**
 * Steppers, typing and a slider for one analog value. The caller holds `text` and reads it with
 * `entry.parseText(text)`; `entry` comes from createValueEntry. `note` goes under the slider.
 */
export default function AnalogInput({
    label,
    text,
    entry,
    unitSymbol,
    note,
    isDisabled = false,
    onChangeText,
}) {
    const { displayValue, error } = entry.parseText(text);
    const hasRange = entry.min !== null && entry.max !== null && entry.max > entry.min;

    return (
        <View>
            <Stepper
                label={label.toLowerCase()}
                canDecrease={!isDisabled && displayValue !== entry.min}
                canIncrease={!isDisabled && displayValue !== entry.max}
                onStep={(direction) => onChangeText(entry.getSteppedText(text, direction))}
            >
                <NumberEntry
                    label={label}
                    text={text}
                    unitSymbol={unitSymbol}
                    isInvalid={Boolean(error)}
                    isDisabled={isDisabled}
                    onChangeText={onChangeText}
                />
            </Stepper>
            {Boolean(error) && !isDisabled && <FieldError message={error} style={styles.error} />}
            {hasRange ? (
                <>
                    <ValueSlider
                        label={`${label} slider`}
                        minimumValue={entry.min}
                        maximumValue={entry.max}
                        value={entry.clampText(text)}
                        isDisabled={isDisabled}
                        onValueChange={(value) =>
                            onChangeText(
                                entry.formatText(Math.round(value / entry.step) * entry.step),
                            )
                        }
                    />
                    <View style={styles.ticks}>
                        {TICK_INDEXES.map((index) => (
                            <View
                                key={index}
                                style={[
                                    styles.tick,
                                    index % TICKS_PER_MAJOR_TICK === 0 && styles.majorTick,
                                ]}
                            />
                        ))}
                    </View>
                    <View style={styles.scale}>
                        <AppText variant="caption" tone="muted">
                            {entry.formatLimit(entry.min)}
                        </AppText>
                        <AppText variant="caption" tone="accent" isCentered style={styles.note}>
                            {note}
                        </AppText>
                        <AppText variant="caption" tone="muted">
                            {entry.formatLimit(entry.max)}
                        </AppText>
                    </View>
                </>
            ) : (
                <AppText variant="caption" tone="muted" isCentered>
                    {entry.rangeText
                        ? `Takes a value ${entry.rangeText}.`
                        : 'The controller gives no range for this value.'}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    error: { justifyContent: 'center' },
    ticks: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginTop: -spacing.sm,
        marginBottom: spacing.xs,
        marginHorizontal: spacing.md,
        pointerEvents: 'none',
    },
    tick: { width: 1, height: spacing.xs, backgroundColor: colors.strongBorder },
    majorTick: { height: spacing.sm, backgroundColor: colors.mutedText },
    scale: { flexDirection: 'row', gap: spacing.sm },
    note: { flex: 1 },
});
