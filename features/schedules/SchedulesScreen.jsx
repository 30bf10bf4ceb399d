import { useRouter } from 'expo-router';
import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ClockDriftBanner from '../../components/ClockDriftBanner';
import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import ErrorPlaceholder from '../../components/ErrorPlaceholder';
import ListDetail from '../../components/ListDetail';
import Placeholder from '../../components/Placeholder';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import RefreshErrorBanner from './components/RefreshErrorBanner';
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
    if (query.error) {
        return (
            <ErrorPlaceholder
                title="Schedules could not be read"
                error={query.error}
                onRetry={query.reload}
            />
        );
    }
    return <Placeholder isLoading title="Reading schedules" />;
}

export default function SchedulesScreen() {
    const query = useScheduleQuery((client, { isUserRefresh, signal }) =>
        client.listSchedules({ isRefresh: isUserRefresh, signal }),
    );

    return (
        <Screen
            isWide
            header={<ScreenHeader eyebrow={<ConnectionStatus showsName />} title="Schedules" />}
        >
            <ConnectionBanner />
            {query.data?.length > 0 ? (
                <Schedules query={query} />
            ) : (
                <SchedulesPlaceholder query={query} />
            )}
        </Screen>
    );
}
