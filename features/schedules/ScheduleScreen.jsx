import { useRouter } from 'expo-router';

import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useScheduleEditor } from './hooks/useScheduleEditor.js';
import { useScheduleValues } from './hooks/useScheduleValues.js';
import ScheduleEditor from './ScheduleEditor';

export default function ScheduleScreen({ scheduleRef }) {
    const router = useRouter();
    const editor = useScheduleEditor(scheduleRef);
    const getReading = useScheduleValues(editor.original ? [editor.original] : []);
    return (
        <Screen
            header={
                <ScreenHeader
                    title={editor.original?.name ?? 'Schedule'}
                    subtitle={<ConnectionStatus showsName />}
                    onBack={() => router.back()}
                />
            }
        >
            <ConnectionBanner />
            <ScheduleEditor editor={editor} getReading={getReading} />
        </Screen>
    );
}
