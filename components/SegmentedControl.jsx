import { StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useServices } from '../hooks/useStores.js';
import AppText from './AppText';
import Touchable from './Touchable';

const MAX_LABEL_FONT_SCALE = 1.5;

/**
 * One choice from two to four `options` ({ value, label }). SwitchSelector draws the track. The
 * labelled targets lie on top, because the library has no roles, cannot limit text scaling, and
 * keeps its own selection, which the swipe of a scrolling thumb would change.
 */
export default function SegmentedControl({ label, options, value, isDisabled = false, onChange }) {
    const { haptics } = useServices();
    const selectedIndex = options.findIndex((option) => option.value === value);

    function selectOption(option) {
        haptics.playSelection();
        onChange(option.value);
    }

    return (
        <View role="radiogroup" aria-label={label}>
            <View aria-hidden style={styles.drawing}>
                <SwitchSelector
                    key={selectedIndex}
                    options={options.map(({ value: optionValue }) => ({
                        value: optionValue,
                        label: '',
                    }))}
                    initial={selectedIndex}
                    disabled
                    disableValueChangeOnPress
                    height={sizes.touchTarget}
                    buttonMargin={spacing.xs}
                    borderRadius={radii.pill}
                    backgroundColor={colors.fill}
                    buttonColor={isDisabled ? colors.mutedText : colors.text}
                />
            </View>
            <View style={[StyleSheet.absoluteFill, styles.targets]}>
                {options.map((option) => (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={option.value === value}
                        isDisabled={isDisabled}
                        onPress={() => selectOption(option)}
                        style={styles.target}
                    >
                        <AppText
                            variant="captionStrong"
                            tone="neutral"
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                            style={option.value === value && styles.selectedLabel}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { pointerEvents: 'none' },
    targets: { flexDirection: 'row' },
    target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    selectedLabel: { color: colors.textOnStatus },
});
