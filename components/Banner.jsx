import { StyleSheet, View } from 'react-native';

import { getTintStyle, radii, spacing } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText';
import Icon from './Icon';

const ICON_SIZE_PT = 20;
const DEFAULT_ICONS = {
    normal: 'check-circle-outline',
    warning: 'alert-outline',
    alarm: 'alert-circle-outline',
};

/** A notice in the flow of a screen. `children` are its actions: compact buttons. */
export default function Banner({
    tone = 'information',
    icon = DEFAULT_ICONS[tone] ?? 'information-outline',
    title,
    message,
    children,
    style,
}) {
    useAnnouncement([title, message].filter(Boolean).join('. '));
    return (
        <View style={[styles.banner, getTintStyle(tone), style]}>
            <Icon name={icon} tone={tone} size={ICON_SIZE_PT} />
            <View style={styles.content}>
                <View role="alert" accessible>
                    {Boolean(title) && (
                        <AppText variant="bodyStrong" tone={tone}>
                            {title}
                        </AppText>
                    )}
                    {Boolean(message) && <AppText variant="caption">{message}</AppText>}
                </View>
                {Boolean(children) && <View style={styles.actions}>{children}</View>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.smallCard,
        borderWidth: 1,
    },
    content: { flex: 1, gap: spacing.sm, justifyContent: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
