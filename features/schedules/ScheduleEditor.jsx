import { useState } from 'react';

import QueryPlaceholder from '../../components/QueryPlaceholder';
import ScrollArea from '../../components/ScrollArea';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../hooks/useStores.js';
import { getDayIndex } from '../../services/controller/schedules/scheduleModel.js';
import EditorSummary from './components/EditorSummary';
import ExceptionSection from './components/ExceptionSection';
import SaveBar from './components/SaveBar';
import WeekSection from './components/WeekSection';
import { useControllerMinute } from './hooks/useControllerMinute.js';
import { useScheduleDisplay } from './hooks/useScheduleDisplay.js';
import { describeBlockedSave } from './wording/describeProblem.js';

/** A part that the controller does not have is hidden. */
function listSections({ weekly, exceptions }) {
    return [
        weekly && { value: 'week', label: 'Week' },
        exceptions && { value: 'exceptions', label: `Exceptions (${exceptions.length})` },
    ].filter(Boolean);
}

function LoadedEditor({ editor, getReading, onSaveEnded }) {
    const { draft, problems } = editor;
    const { haptics } = useServices();
    const nowWallClockMs = useControllerMinute();
    const display = useScheduleDisplay(draft);
    const sections = listSections(draft);
    const [section, setSection] = useState(sections[0]?.value);
    const [selectedDay, setSelectedDay] = useState(getDayIndex(nowWallClockMs));
    const [expandedIndex, setExpandedIndex] = useState(null);
    const [blockedDraft, setBlockedDraft] = useState(null);
    // A section that mounts again starts at its top, where the failure is explained.
    const [failureCount, setFailureCount] = useState(0);

    async function runCommand(sendSchedule) {
        const result = await sendSchedule();
        if (result?.writeStatus !== 'applied') {
            setFailureCount((count) => count + 1);
        }
        onSaveEnded?.();
    }

    function showProblem({ day, exceptionIndex = null }) {
        haptics.playError();
        setBlockedDraft(draft);
        setSection(day === undefined ? 'exceptions' : 'week');
        setSelectedDay(day ?? selectedDay);
        setExpandedIndex(exceptionIndex);
    }

    const header = (
        <>
            <EditorSummary
                editor={editor}
                display={display}
                reading={getReading(editor.original)}
                nowWallClockMs={nowWallClockMs}
            />
            {sections.length > 1 && (
                <SegmentedControl
                    label="Part of the schedule"
                    options={sections}
                    value={section}
                    onChange={setSection}
                />
            )}
        </>
    );
    const sectionProps = { header, editor, display, nowWallClockMs };

    return (
        <>
            {section === 'week' && (
                <WeekSection
                    key={failureCount}
                    {...sectionProps}
                    selectedDay={selectedDay}
                    onSelectDay={setSelectedDay}
                />
            )}
            {section === 'exceptions' && (
                <ExceptionSection
                    key={failureCount}
                    {...sectionProps}
                    expandedIndex={expandedIndex}
                    onExpand={setExpandedIndex}
                />
            )}
            {section === undefined && <ScrollArea>{header}</ScrollArea>}
            {editor.hasChanges && (
                <SaveBar
                    editor={editor}
                    errorText={
                        blockedDraft === draft &&
                        describeBlockedSave(problems[0], draft, nowWallClockMs)
                    }
                    onSave={() =>
                        problems.length > 0 ? showProblem(problems[0]) : runCommand(editor.save)
                    }
                    onRestore={() => runCommand(editor.restore)}
                />
            )}
        </>
    );
}

/**
 * The editor of one schedule, for a phone's screen and a tablet's detail pane. `editor` comes
 * from useScheduleEditor, and `getReading` from useScheduleValues.
 */
export default function ScheduleEditor(props) {
    const { draft, query, revision } = props.editor;
    if (draft) {
        return <LoadedEditor key={`${draft.ref}:${revision}`} {...props} />;
    }
    return <QueryPlaceholder subject="the schedule" error={query.error} onRetry={query.reload} />;
}
