import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, withAlpha } from '../constants/theme.js';
import GradientFill from './GradientFill';
import Touchable from './Touchable';

/** A surface with a hairline border. `tone` tints it; with `onPress` and `label` it is a button. */
export default function Card({ tone, radius = radii.card, style, children, ...containerProps }) {
    const Container = containerProps.onPress ? Touchable : View;
    const tintColor = tone === 'accent' ? colors.accent : tones[tone];
    return (
        <Container
            style={[
                styles.card,
                { borderRadius: radius },
                tone && { borderColor: withAlpha(tones[tone], 0.4) },
                style,
            ]}
            {...containerProps}
        >
            {tone && (
                <GradientFill
                    colors={[
                        withAlpha(tintColor, tone === 'accent' ? 0.26 : 0.12),
                        withAlpha(tintColor, 0.03),
                    ]}
                    borderRadius={radius - 1}
                />
            )}
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    card: {
        padding: spacing.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
});
