import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ClockDriftBanner from '../../../components/ClockDriftBanner';
import SectionLabel from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme.js';
import { useScheduleStatus } from '../hooks/useScheduleStatus.js';
import SaveFailureBanner from './SaveFailureBanner';
import ScheduleStatus from './ScheduleStatus';

/** The editor's notices, and what the controller is running now, which excludes the draft. */
export default function EditorSummary({ editor, display, reading, nowWallClockMs }) {
    const running = editor.failure?.held ?? editor.original;
    const status = useScheduleStatus(running, reading.value, display, nowWallClockMs);
    const { targetNames } = editor.original;
    return (
        <>
            <SaveFailureBanner editor={editor} display={display} nowWallClockMs={nowWallClockMs} />
            <ClockDriftBanner />
            {editor.canWrite && !editor.isEditable && (
                <Banner
                    icon="lock-outline"
                    message="Plenum cannot edit this schedule, because its values are not known to be numbers or states."
                />
            )}
            <Card style={styles.card}>
                <SectionLabel
                    title="Now"
                    note={targetNames.length > 0 ? `Sets ${targetNames.join(', ')}` : undefined}
                />
                <ScheduleStatus status={status} isStale={reading.isStale} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.md },
});
