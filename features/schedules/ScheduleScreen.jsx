import SessionScreen from '../../components/SessionScreen';
import { useScheduleEditor } from './hooks/useScheduleEditor.js';
import { useScheduleValues } from './hooks/useScheduleValues.js';
import ScheduleEditor from './ScheduleEditor';

export default function ScheduleScreen({ scheduleRef }) {
    const editor = useScheduleEditor(scheduleRef);
    const getReading = useScheduleValues(editor.original ? [editor.original] : []);
    return (
        <SessionScreen title={editor.original?.name ?? 'Schedule'}>
            <ScheduleEditor editor={editor} getReading={getReading} />
        </SessionScreen>
    );
}
