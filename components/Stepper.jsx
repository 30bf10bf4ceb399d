import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme.js';
import { useServices } from '../hooks/useStores.js';
import IconButton from './IconButton';

/** `children` between round minus and plus buttons. `onStep` receives -1 or 1. */
export default function Stepper({
    label,
    canDecrease = true,
    canIncrease = true,
    onStep,
    children,
}) {
    const { haptics } = useServices();

    function handleStep(direction) {
        haptics.playStep();
        onStep(direction);
    }

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                label={`Decrease ${label}`}
                size={sizes.largeTouchTarget}
                isDisabled={!canDecrease}
                onPress={() => handleStep(-1)}
            />
            <View style={styles.value}>{children}</View>
            <IconButton
                icon="plus"
                label={`Increase ${label}`}
                size={sizes.largeTouchTarget}
                isDisabled={!canIncrease}
                onPress={() => handleStep(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    value: { flex: 1, alignItems: 'center' },
});
