import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../constants/theme.js';
import AppText from './AppText';
import IconDisc from './IconDisc';

const DISC_SIZE_PT = 72;

/** The loading, empty or error state of a screen. `children` are the next actions. */
export default function Placeholder({
    isLoading = false,
    icon,
    tone = 'accent',
    title,
    message,
    children,
}) {
    return (
        <View style={styles.placeholder} aria-busy={isLoading}>
            {isLoading ? (
                <ActivityIndicator size="large" color={colors.accentText} aria-hidden />
            ) : (
                <IconDisc icon={icon} tone={tone} size={DISC_SIZE_PT} />
            )}
            <View style={styles.text} aria-live="polite">
                <AppText variant={isLoading ? 'headline' : 'title'} role="heading" isCentered>
                    {title}
                </AppText>
                {Boolean(message) && (
                    <AppText tone="neutral" isCentered>
                        {message}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    placeholder: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        padding: spacing.xl,
    },
    text: { maxWidth: sizes.dialogWidth, gap: spacing.sm },
});
