import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConnectionBanner from '../../components/ConnectionBanner';
import ProgressBar from '../../components/ProgressBar';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../constants/alarms.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { spacing } from '../../constants/theme.js';
import { useIsConnected, useSessionStore } from '../../hooks/useStores.js';
import { useToast } from '../../hooks/useToast.js';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges.js';
import { formatCount, formatInteger } from '../../utils/numbers.js';
import { groupFailures } from './alarmAppearance.js';
import AlarmSummary from './AlarmSummary';
import { useAcknowledgement } from './useAcknowledgement.js';

const MAX_PREVIEW_COUNT = 3;

function AlarmPreview({ alarms }) {
    const hiddenCount = alarms.length - MAX_PREVIEW_COUNT;
    return (
        <RowGroup>
            {alarms.slice(0, MAX_PREVIEW_COUNT).map((alarm) => (
                <View key={alarm.id} accessible style={styles.previewRow}>
                    <AlarmSummary alarm={alarm} />
                </View>
            ))}
            {hiddenCount > 0 && (
                <AppText variant="caption" tone="neutral" isCentered style={styles.previewRow}>
                    and {formatInteger(hiddenCount)} more
                </AppText>
            )}
        </RowGroup>
    );
}

function FailureReport({ failures }) {
    return groupFailures(failures).map(({ reason, alarms }) => (
        <Banner
            key={reason}
            tone="alarm"
            title={reason}
            message={alarms.map((alarm) => `${alarm.message} (${alarm.sourceName})`).join('\n')}
        />
    ));
}

function getTitles(totalCount, failureCount) {
    if (totalCount === 1) {
        return { title: 'Acknowledge alarm', subtitle: 'Marks it as seen for everyone' };
    }
    if (failureCount === 0) {
        const title = `Acknowledge ${formatCount(totalCount, 'alarm')}`;
        return { title, subtitle: 'New alarms are not included' };
    }
    const acknowledgedCount = formatInteger(totalCount - failureCount);
    return {
        title: `${formatCount(failureCount, 'alarm')} left`,
        subtitle: `${acknowledgedCount} of ${formatInteger(totalCount)} acknowledged`,
    };
}

/** Confirms and sends the acknowledgement of a fixed set of `alarms`, and reports each failure. */
export default function AcknowledgeSheet({ alarms, onClose }) {
    const showToast = useToast();
    const isConnected = useIsConnected();
    const canWrite = useSessionStore((session) => session.canWrite);
    const { remainingAlarms, failures, finishedCount, acknowledge, stop } =
        useAcknowledgement(alarms);
    const [noteText, setNoteText] = useState('');

    const note = noteText.trim();
    const noteLength = Array.from(note).length;
    const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;
    const isBusy = finishedCount !== null;
    const hasFailures = failures.length > 0;
    const haveAllRecurred =
        hasFailures && failures.every(({ error }) => error?.code === ErrorCode.ALARM_CHANGED);
    const hasUnsentNote = note !== '' && remainingAlarms.length === alarms.length;
    const { confirmDiscard } = useUnsavedChanges(hasUnsentNote);

    async function handleSubmit() {
        if (await acknowledge(note || null)) {
            const subject = alarms.length === 1 ? 'Alarm' : formatCount(alarms.length, 'alarm');
            showToast({ message: `${subject} acknowledged` });
            onClose();
        }
    }

    async function handleClose() {
        if (isBusy) {
            stop();
        } else if (await confirmDiscard()) {
            onClose();
        }
    }

    function renderFooter() {
        if (isBusy && remainingAlarms.length > 1) {
            return (
                <>
                    <ProgressBar
                        label="Acknowledging alarms"
                        fraction={finishedCount / remainingAlarms.length}
                    />
                    <Button
                        label={`Stop (${formatInteger(finishedCount)} of ${formatInteger(remainingAlarms.length)})`}
                        accessibilityLabel="Stop"
                        variant="secondary"
                        onPress={stop}
                    />
                </>
            );
        }
        if (haveAllRecurred || !canWrite) {
            return <Button label="Back to alarms" variant="secondary" onPress={handleClose} />;
        }
        return (
            <Button
                label={
                    hasFailures ? 'Try again' : `Acknowledge ${formatCount(alarms.length, 'alarm')}`
                }
                icon={hasFailures ? 'refresh' : 'check'}
                isBusy={isBusy}
                isDisabled={!isConnected || isNoteTooLong}
                onPress={handleSubmit}
            />
        );
    }

    return (
        <Sheet
            icon="bell-check-outline"
            {...getTitles(alarms.length, failures.length)}
            footer={renderFooter()}
            isDraggable={!hasUnsentNote && !isBusy}
            onClose={handleClose}
        >
            <ConnectionBanner />
            {hasFailures ? <FailureReport failures={failures} /> : <AlarmPreview alarms={alarms} />}
            <TextField
                label="Note (optional)"
                placeholder="What you found or did"
                hint={`${noteLength} of ${MAX_NOTE_LENGTH} characters`}
                error={
                    isNoteTooLong
                        ? `Use ${MAX_NOTE_LENGTH} characters or fewer. This note has ${noteLength}.`
                        : undefined
                }
                value={noteText}
                editable={canWrite && !isBusy}
                autoCapitalize="sentences"
                autoCorrect
                returnKeyType="done"
                onChangeText={setNoteText}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    previewRow: { paddingVertical: spacing.md },
});
