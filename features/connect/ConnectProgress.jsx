import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconDisc from '../../components/IconDisc';
import ProgressBar from '../../components/ProgressBar';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { listConnectSteps } from './connectSteps.js';

const DISC_SIZE_PT = 88;
const STATUS_WORDS = { done: 'done', active: 'in progress', pending: 'waiting' };

function Step({ title, detail, status }) {
    return (
        <View
            accessible
            aria-label={[title, STATUS_WORDS[status], detail].filter(Boolean).join(', ')}
            style={styles.step}
        >
            <View style={styles.marker}>
                {status === 'active' && <ActivityIndicator color={colors.accentText} aria-hidden />}
                {status === 'done' && (
                    <Icon name="check-circle" tone="normal" size={sizes.largeIcon} />
                )}
                {status === 'pending' && (
                    <Icon name="circle-outline" tone="muted" size={sizes.largeIcon} />
                )}
            </View>
            <View style={styles.stepText}>
                <AppText variant="bodyStrong" tone={status === 'pending' ? 'muted' : 'primary'}>
                    {title}
                </AppText>
                {detail !== null && (
                    <AppText variant="caption" tone="neutral">
                        {detail}
                    </AppText>
                )}
            </View>
        </View>
    );
}

export default function ConnectProgress({ session }) {
    const steps = listConnectSteps(session);
    const doneCount = steps.filter((step) => step.status === 'done').length;
    const activeFraction = session.state === 'loadingView' ? session.viewProgress : 0;
    return (
        <View style={styles.progress}>
            <View style={styles.hero}>
                <IconDisc icon="lan-connect" size={DISC_SIZE_PT} isHighlighted />
            </View>
            <Card style={styles.card}>
                <View aria-live="polite">
                    {steps.map((step) => (
                        <Step key={step.title} {...step} />
                    ))}
                </View>
                <ProgressBar
                    label="Connecting"
                    fraction={Math.min(1, (doneCount + activeFraction) / (steps.length - 1))}
                />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
    hero: { alignItems: 'center' },
    card: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
    step: {
        minHeight: sizes.largeTouchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    marker: { width: sizes.largeIcon, alignItems: 'center' },
    stepText: { flex: 1 },
});
