import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { spacing } from '../../constants/theme.js';

export default function SettingCard({ title, note, noteTone = 'muted', children }) {
    return (
        <Card style={styles.card}>
            <AppText variant="bodyStrong">{title}</AppText>
            {children}
            <AppText variant="caption" tone={noteTone} aria-live="polite">
                {note}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
});
