import { useRouter } from 'expo-router';
import { useState } from 'react';

import Banner from '../../components/Banner';
import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import IconButton from '../../components/IconButton';
import ListDetail from '../../components/ListDetail';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollArea from '../../components/ScrollArea';
import SectionLabel from '../../components/SectionLabel';
import { useAlarmBadge } from '../../hooks/useAlarmBadge.js';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useController, useSessionStore } from '../../hooks/useStores.js';
import { describeError } from '../../utils/describeError.js';
import { formatInteger } from '../../utils/numbers.js';
import CreatedScreensEntry from './CreatedScreensEntry';
import { SYSTEM_PANELS } from './systemPanels.js';

export default function SystemMenuScreen() {
    const router = useRouter();
    const disconnect = useDisconnect();
    const isTablet = useIsTablet();
    const controller = useController();
    const alarmCount = useAlarmBadge();
    const viewError = useSessionStore((session) => session.viewError);
    const hasControllerView = useSessionStore((session) => session.viewSource === 'controller');
    const [selectedPanelId, setSelectedPanelId] = useState('deviceInfo');
    const { Panel } = SYSTEM_PANELS[selectedPanelId];

    function renderPanelRow(panelId) {
        const { route, icon, title, subtitle } = SYSTEM_PANELS[panelId];
        return (
            <ListRow
                icon={icon}
                title={title}
                subtitle={subtitle}
                isSelected={isTablet ? panelId === selectedPanelId : undefined}
                onPress={() => (isTablet ? setSelectedPanelId(panelId) : router.navigate(route))}
            />
        );
    }

    const header = (
        <ScreenHeader
            title={controller.name}
            subtitle={<ConnectionStatus />}
            backLabel="Disconnect"
            onBack={disconnect}
        >
            <IconButton
                icon="cog-outline"
                label="Settings"
                onPress={() => router.navigate('/settings')}
            />
        </ScreenHeader>
    );
    const menu = (
        <ScrollArea>
            {viewError && <Banner tone="warning" message={describeError(viewError)} />}
            {!hasControllerView && (
                <Banner message="Limited access: no custom screens in this controller." />
            )}
            <CreatedScreensEntry />
            <SectionLabel title="System screens" />
            <RowGroup>
                {renderPanelRow('deviceInfo')}
                {renderPanelRow('points')}
                <ListRow
                    icon="bell-outline"
                    tone={alarmCount ? 'alarm' : 'neutral'}
                    title="Alarms"
                    subtitle={
                        alarmCount
                            ? `${formatInteger(alarmCount)} to acknowledge`
                            : 'Review and acknowledge'
                    }
                    badgeCount={alarmCount}
                    onPress={() => router.navigate('/system/alarms')}
                />
                {renderPanelRow('network')}
            </RowGroup>
        </ScrollArea>
    );

    return (
        <Screen isWide header={header}>
            <ConnectionBanner />
            <ListDetail list={menu} detail={<Panel />} />
        </Screen>
    );
}
