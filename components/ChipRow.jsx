import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme.js';
import Chip from './Chip';

const PREVIOUS_CHIP_VISIBLE_WIDTH_PT = 120;

/**
 * One choice from `options` ({ value, label, count? }). It scrolls sideways under the screen's
 * gutter and keeps the selected chip in view.
 */
export default function ChipRow({ options, value, onChange }) {
    const scrollViewRef = useRef(null);
    const offsetsByValue = useRef(new Map());

    const scrollToSelection = useCallback(() => {
        const offset = offsetsByValue.current.get(value) ?? 0;
        scrollViewRef.current.scrollTo({ x: Math.max(0, offset - PREVIOUS_CHIP_VISIBLE_WIDTH_PT) });
    }, [value]);
    useEffect(scrollToSelection, [scrollToSelection]);

    function handleChipLayout(chipValue, event) {
        offsetsByValue.current.set(chipValue, event.nativeEvent.layout.x);
        if (chipValue === value) {
            scrollToSelection();
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            role="tablist"
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    label={option.label}
                    count={option.count}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    onLayout={(event) => handleChipLayout(option.value, event)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
