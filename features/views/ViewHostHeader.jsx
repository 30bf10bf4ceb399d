import { useRouter } from 'expo-router';
import { useState } from 'react';

import ConnectionStatus from '../../components/ConnectionStatus';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import ScreenHeader from '../../components/ScreenHeader';
import { useAlarmBadge } from '../../hooks/useAlarmBadge.js';
import { useDisconnect } from '../../hooks/useDisconnect.js';
import { useController, useSessionStore } from '../../hooks/useStores.js';

function AlarmButton() {
    const router = useRouter();
    const count = useAlarmBadge();
    return (
        <IconButton
            icon="bell-outline"
            label={count ? `Alarms, ${count} to acknowledge` : 'Alarms'}
            badgeCount={count}
            onPress={() => router.navigate('/site/alarms')}
        />
    );
}

/** `isLinkedPage` makes the back button pop a page. `displayItem` is the menu's list or drawing entry. */
export default function ViewHostHeader({ isLinkedPage, displayItem }) {
    const router = useRouter();
    const disconnect = useDisconnect();
    const controller = useController();
    const isCreatedView = useSessionStore((session) => session.viewSource === 'created');
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const menuItems = [
        { icon: 'magnify', title: 'Find a point', onPress: () => router.push('/site/find') },
        {
            icon: 'hand-back-right',
            title: 'Overrides',
            onPress: () => router.push('/site/overrides'),
        },
        {
            icon: 'history',
            title: 'Activity',
            onPress: () =>
                router.push({ pathname: '/activity', params: { controllerId: controller.id } }),
        },
        isCreatedView && {
            icon: 'pencil-ruler',
            title: 'Review screens',
            onPress: () => router.push('/create-screens'),
        },
        displayItem,
        {
            icon: 'information-outline',
            title: 'Device Info',
            onPress: () => router.push('/site/device-info'),
        },
        { icon: 'lan', title: 'Network Status', onPress: () => router.push('/site/network') },
        { icon: 'lan-disconnect', title: 'Disconnect', onPress: disconnect },
    ].filter(Boolean);

    const canGoBack = isLinkedPage || isCreatedView;
    return (
        <>
            <ScreenHeader
                title={controller?.name}
                subtitle={<ConnectionStatus />}
                backLabel={canGoBack ? 'Back' : 'Disconnect'}
                onBack={canGoBack ? () => router.back() : disconnect}
            >
                <AlarmButton />
                <IconButton
                    icon="dots-horizontal"
                    label="More"
                    onPress={() => setIsMenuOpen(true)}
                />
            </ScreenHeader>
            {isMenuOpen && (
                <MenuSheet
                    title={controller?.name}
                    items={menuItems}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </>
    );
}
