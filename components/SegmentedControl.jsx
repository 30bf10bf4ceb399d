import { StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { colors, radii, sizes, spacing, typography } from '../constants/theme.js';
import { useServices } from '../hooks/useStores.js';
import Touchable from './Touchable';

/**
 * One choice from two to four `options` ({ value, label }). SwitchSelector draws it; the targets
 * lie on top, because the library has no roles, keeps a selection of its own that can differ from
 * `value`, and changes it on a swipe, which a scrolling thumb would trigger.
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
                    options={options}
                    initial={selectedIndex}
                    disabled
                    disableValueChangeOnPress
                    height={sizes.touchTarget}
                    buttonMargin={spacing.xs}
                    borderRadius={radii.pill}
                    backgroundColor={colors.fill}
                    buttonColor={isDisabled ? colors.mutedText : colors.text}
                    textColor={colors.secondaryText}
                    selectedColor={colors.textOnStatus}
                    textStyle={typography.captionStrong}
                    selectedTextStyle={typography.captionStrong}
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
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { pointerEvents: 'none' },
    targets: { flexDirection: 'row' },
    target: { flex: 1 },
});
