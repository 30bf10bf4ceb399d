import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme.js';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import TopLayer from './TopLayer';

/** The dialog behind useConfirm. `onAnswer` receives true for confirm and false for cancel. */
export default function ConfirmDialog({
    title,
    message,
    content,
    alternative,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    onAnswer,
}) {
    const insets = useSafeAreaInsets();
    useEffect(() => {
        Keyboard.dismiss();
    }, []);
    return (
        <TopLayer onRequestClose={() => onAnswer(false)}>
            <View
                style={[
                    styles.scrim,
                    { paddingVertical: Math.max(insets.top, insets.bottom) + spacing.xl },
                ]}
            >
                <View
                    role="alertdialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={() => onAnswer(false)}
                    style={styles.dialog}
                >
                    <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
                        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
                            {title}
                        </AppText>
                        {Boolean(message) && <AppText tone="neutral">{message}</AppText>}
                        {content}
                    </ScrollView>
                    {alternative && (
                        <Button
                            label={alternative.label}
                            variant="secondary"
                            onPress={() => {
                                onAnswer(false);
                                alternative.onPress();
                            }}
                        />
                    )}
                    <ButtonRow>
                        <Button
                            label={cancelLabel}
                            variant="secondary"
                            onPress={() => onAnswer(false)}
                        />
                        <Button
                            label={confirmLabel}
                            variant={isDestructive ? 'destructive' : 'primary'}
                            onPress={() => onAnswer(true)}
                        />
                    </ButtonRow>
                </View>
            </View>
        </TopLayer>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.gutter,
        backgroundColor: colors.scrim,
    },
    dialog: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        maxHeight: '100%',
        gap: spacing.md,
        padding: spacing.gutter,
        borderRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.strongBorder,
        backgroundColor: colors.raisedSurface,
        boxShadow: shadows.floating,
    },
    body: { flexGrow: 0 },
    bodyContent: { gap: spacing.sm, padding: spacing.xs },
});
