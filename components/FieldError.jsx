import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText';
import Icon from './Icon';

/** The reason why the input above it is not valid. */
export default function FieldError({ message, style }) {
    useAnnouncement(message);
    return (
        <View accessible role="alert" style={[styles.row, style]}>
            <Icon name="alert-circle" tone="alarm" size={sizes.smallIcon} style={styles.icon} />
            <AppText variant="caption" tone="alarm" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    icon: { marginTop: 1 },
    message: { flexShrink: 1 },
});
