import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ConnectionBanner from '../../components/ConnectionBanner';
import SheetContent from '../../components/SheetContent';
import ValueReading from '../../components/ValueReading';
import { ErrorCode } from '../../constants/errorCodes.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { usePointSettings } from '../../hooks/usePointSettings.js';
import { useIsConnected, useSessionStore } from '../../hooks/useStores.js';
import { useValueFormat } from '../../hooks/useValueFormat.js';
import { isPointRenamed } from '../../services/session/commandRules.js';
import { isStaleAge } from '../../services/session/createPointCache.js';
import { describeError } from '../../utils/describeError.js';
import { formatDuration } from '../../utils/formatTime.js';
import { getPointIcon } from '../../utils/pointStatus.js';
import PointActions from './PointActions';
import PointEditor from './PointEditor';
import PointStatusRow from './PointStatusRow';
import PriorityTable from './PriorityTable';
import { usePointCommands } from './usePointCommands.js';
import { usePointDraft } from './usePointDraft.js';

function describeReadOnlyReason({ point, canWrite }) {
    if (!point.writable) {
        return 'This point is an input, so it is read only.';
    }
    return canWrite ? null : describeError({ code: ErrorCode.VIEW_ONLY });
}

/** The content of Point Detail once the point has been read. */
export default function PointPanel({ point, initialValue, onPointRead, onClose }) {
    const isConnected = useIsConnected();
    const canWrite = useSessionStore((session) => session.canWrite);
    const settings = usePointSettings(point.ref);
    const format = useValueFormat(point);
    const draft = usePointDraft({
        point,
        settings,
        format,
        initialValue: initialValue ?? point.value,
    });
    const commands = usePointCommands({ point, format, onPointRead });
    const ageMs = useCurrentTime() - point.readAt;
    const isStale = !isConnected || isStaleAge(ageMs);
    const isRenamed = isPointRenamed(point, settings);
    const readOnlyReason = describeReadOnlyReason({ point, canWrite });
    const isEditable = readOnlyReason === null && !isRenamed;
    const reading = point.writable
        ? format.formatSetting(point.value)
        : format.formatValue(point.value);

    function changeDraft(input) {
        draft.setInput(input);
        commands.clearOutcome();
    }

    return (
        <SheetContent
            icon={getPointIcon(point)}
            title={point.name}
            subtitle={
                point.value === null
                    ? reading
                    : `Now ${reading} · read ${formatDuration(ageMs)} ago`
            }
            onClose={onClose}
            footer={
                isEditable && (
                    <PointActions
                        point={point}
                        format={format}
                        value={draft.value}
                        commands={commands}
                        isDisabled={!isConnected}
                    />
                )
            }
        >
            <ConnectionBanner />
            <PointStatusRow
                point={point}
                writePriority={commands.writePriority}
                isStale={isStale}
            />
            {isRenamed && (
                <Banner
                    tone="warning"
                    title={`This was “${settings.pointName}”`}
                    message={describeError({ code: ErrorCode.POINT_RENAMED })}
                />
            )}
            {isEditable ? (
                <PointEditor
                    point={point}
                    format={format}
                    draft={draft}
                    isDisabled={!isConnected || commands.pendingKind !== null}
                    onChange={changeDraft}
                />
            ) : (
                <ValueReading
                    variant={
                        point.type === 'analog' && point.value !== null
                            ? 'heroReading'
                            : 'largeReading'
                    }
                    value={point.value}
                    format={format}
                    tone={isStale ? 'muted' : 'primary'}
                    style={styles.reading}
                />
            )}
            {readOnlyReason !== null && (
                <AppText variant="caption" tone="neutral" isCentered>
                    {readOnlyReason}
                    {point.writable && draft.entry?.rangeText
                        ? ` The point takes a value ${draft.entry.rangeText}.`
                        : ''}
                </AppText>
            )}
            {point.priorityArray && <PriorityTable point={point} format={format} />}
            <AppText variant="caption" tone="muted" isCentered selectable>
                {[point.ref, point.description].filter(Boolean).join(' · ')}
            </AppText>
        </SheetContent>
    );
}

const styles = StyleSheet.create({
    reading: { alignSelf: 'center' },
});
