import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ClockDriftBanner from '../../../components/ClockDriftBanner';
import RefreshErrorBanner from '../../../components/RefreshErrorBanner';
import { spacing } from '../../../constants/theme.js';
import { useScheduleStatus } from '../hooks/useScheduleStatus.js';
import { describeTargets } from '../wording/describeTargets.js';
import SaveFailureBanner from './SaveFailureBanner';
import ScheduleStatus from './ScheduleStatus';

/** The editor's notices, and what the controller is running now, which excludes the draft. */
export default function EditorSummary({ editor, display, reading, nowWallClockMs }) {
    const running = editor.failure?.held ?? editor.original;
    const status = useScheduleStatus(running, reading.value, display, nowWallClockMs);
    const targetsText = describeTargets(editor.original);
    return (
        <>
            <SaveFailureBanner editor={editor} display={display} nowWallClockMs={nowWallClockMs} />
            <RefreshErrorBanner error={editor.query.error} />
            <ClockDriftBanner />
            {editor.canWrite && !editor.isEditable && (
                <Banner
                    icon="lock-outline"
                    message="Plenum cannot edit this schedule, because its values are not known to be numbers or states."
                />
            )}
            <Card style={styles.card}>
                <View style={styles.heading}>
                    <AppText variant="section" tone="muted" role="heading">
                        Now
                    </AppText>
                    {targetsText !== null && (
                        <AppText
                            variant="caption"
                            tone="muted"
                            numberOfLines={1}
                            style={styles.targets}
                        >
                            {targetsText}
                        </AppText>
                    )}
                </View>
                <ScheduleStatus status={status} isStale={reading.isStale} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    targets: { flex: 1, textAlign: 'right' },
});
