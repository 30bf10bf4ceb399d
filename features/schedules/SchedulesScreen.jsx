import { useRouter } from 'expo-router';
import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import ListDetail from '../../components/ListDetail';
import Placeholder from '../../components/Placeholder';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import SessionScreen from '../../components/SessionScreen';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import ScheduleList from './components/ScheduleList';
import { useScheduleEditor } from './hooks/useScheduleEditor.js';
import { useScheduleQuery } from './hooks/useScheduleQuery.js';
import { useScheduleValues } from './hooks/useScheduleValues.js';
import ScheduleEditor from './ScheduleEditor';

function Schedules({ query }) {
    const router = useRouter();
    const isTablet = useIsTablet();
    const schedules = query.data;
    const [selectedRef, setSelectedRef] = useState(null);
    // The selection outlasts the tablet layout, so that a draft survives a narrowed window.
    if (isTablet && selectedRef === null) {
        setSelectedRef(schedules[0].ref);
    }
    const editor = useScheduleEditor(selectedRef);
    const getReading = useScheduleValues(schedules);

    async function selectSchedule(ref) {
        if (!isTablet) {
            router.push({ pathname: '/site/schedule', params: { ref } });
        } else if (ref !== selectedRef && !editor.isSaving && (await editor.confirmDiscard())) {
            editor.close();
            setSelectedRef(ref);
        }
    }

    return (
        <>
            {!isTablet && <ClockDriftBanner />}
            <RefreshErrorBanner error={query.error} />
            <ListDetail
                hasDraft={editor.hasChanges}
                list={
                    <ScheduleList
                        query={query}
                        getReading={getReading}
                        selectedRef={isTablet ? selectedRef : null}
                        onSelect={selectSchedule}
                    />
                }
                detail={
                    <>
                        <AppText variant="title" role="heading" numberOfLines={1}>
                            {editor.original?.name}
                        </AppText>
                        <ScheduleEditor
                            editor={editor}
                            getReading={getReading}
                            onSaveEnded={query.reload}
                        />
                    </>
                }
            />
        </>
    );
}

function SchedulesPlaceholder({ query }) {
    if (query.data) {
        return (
            <Placeholder
                icon="calendar-clock"
                title="No schedules"
                message="This controller has none. An integrator adds them with the controller’s own tool."
            >
                <Button
                    label="Check again"
                    icon="refresh"
                    variant="secondary"
                    isBusy={query.isRefreshing}
                    onPress={query.refresh}
                />
            </Placeholder>
        );
    }
    return <QueryPlaceholder subject="the schedules" error={query.error} onRetry={query.reload} />;
}

export default function SchedulesScreen() {
    const query = useScheduleQuery((client, { isUserRefresh, signal }) =>
        client.listSchedules({ isRefresh: isUserRefresh, signal }),
    );

    return (
        <SessionScreen title="Schedules" isTab isWide>
            {query.data?.length > 0 ? (
                <Schedules query={query} />
            ) : (
                <SchedulesPlaceholder query={query} />
            )}
        </SessionScreen>
    );
}
