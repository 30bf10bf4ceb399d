import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import RefreshErrorBanner from '../../components/RefreshErrorBanner';
import ScrollArea from '../../components/ScrollArea';
import SessionScreen from '../../components/SessionScreen';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useOpenPoint } from '../../hooks/useOpenPoint.js';
import { useIsConnected, useServices, useSessionStore } from '../../hooks/useStores.js';
import AcknowledgeSheet from './AcknowledgeSheet';
import AlarmBrowser from './AlarmBrowser';
import {
    ALL_FILTER,
    filterAlarms,
    isAcknowledgeable,
    listFilterOptions,
} from './alarmListRules.js';
import AlarmsPlaceholder from './AlarmsPlaceholder';
import NoAlarmsPlaceholder from './NoAlarmsPlaceholder';

const MIN_WIDTH_WITH_BUTTON_ICON_PT = 385;

/** The Alarms tab. With `isSystemScreen` it has a back button, and nothing opens a point. */
export default function AlarmsScreen({ isSystemScreen = false }) {
    const { alarmMonitor, stores } = useServices();
    const openPoint = useOpenPoint();
    const isTablet = useIsTablet();
    const { width, fontScale } = useWindowDimensions();
    const isScreenVisible = useIsScreenVisible();
    const isConnected = useIsConnected();
    const canWrite = useSessionStore((session) => session.canWrite);
    const { alarms, error } = useStore(stores.alarms);
    const [selectedFilter, setSelectedFilter] = useState(ALL_FILTER);
    const [alarmsToAcknowledge, setAlarmsToAcknowledge] = useState(null);

    const hasAlarms = alarms?.length > 0;
    const filter = hasAlarms ? selectedFilter : ALL_FILTER;
    const visibleAlarms = useMemo(() => filterAlarms(alarms ?? [], filter), [alarms, filter]);
    const acknowledgeableAlarms = visibleAlarms.filter(isAcknowledgeable);

    useEffect(() => {
        if (isScreenVisible) {
            alarmMonitor.refreshAlarms();
        }
    }, [alarmMonitor, isScreenVisible]);

    // Beside a back button or large text, a phone's header has no room for the button.
    const isButtonInFooter = !isTablet && (isSystemScreen || fontScale > 1);
    const acknowledgeAllButton = canWrite && acknowledgeableAlarms.length > 0 && (
        <Button
            label="Acknowledge all visible"
            icon={
                isButtonInFooter || width >= MIN_WIDTH_WITH_BUTTON_ICON_PT ? 'check-all' : undefined
            }
            variant="secondary"
            isCompact
            isDisabled={!isConnected}
            onPress={() => setAlarmsToAcknowledge(acknowledgeableAlarms)}
        />
    );

    return (
        <SessionScreen
            title="Alarms"
            isTab={!isSystemScreen}
            isWide
            actions={!isButtonInFooter && acknowledgeAllButton}
            footer={isButtonInFooter && acknowledgeAllButton}
        >
            {alarms && <RefreshErrorBanner title="This list may be out of date" error={error} />}
            {hasAlarms && (
                <ChipRow
                    options={listFilterOptions(alarms)}
                    value={filter}
                    onChange={setSelectedFilter}
                />
            )}
            {visibleAlarms.length > 0 ? (
                <AlarmBrowser
                    key={filter}
                    alarms={visibleAlarms}
                    isConnected={isConnected}
                    onOpenPoint={isSystemScreen ? null : openPoint}
                    onAcknowledge={canWrite ? setAlarmsToAcknowledge : null}
                />
            ) : (
                <ScrollArea>
                    {alarms ? (
                        <NoAlarmsPlaceholder
                            filter={filter}
                            isCurrent={isConnected && !error}
                            onShowAll={() => setSelectedFilter(ALL_FILTER)}
                        />
                    ) : (
                        <AlarmsPlaceholder error={error} />
                    )}
                </ScrollArea>
            )}
            {alarmsToAcknowledge && (
                <AcknowledgeSheet
                    alarms={alarmsToAcknowledge}
                    onClose={() => setAlarmsToAcknowledge(null)}
                />
            )}
        </SessionScreen>
    );
}
