import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import IconButton from '../../components/IconButton';
import Placeholder from '../../components/Placeholder';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import StorageErrorBanner from '../../components/StorageErrorBanner';
import VirtualList from '../../components/VirtualList';
import { sizes, spacing } from '../../constants/theme.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useControllersStore, useServices } from '../../hooks/useStores.js';
import ControllerCard from './ControllerCard';
import ControllerMenu from './ControllerMenu';
import DiscoverButton from './DiscoverButton';
import NetworkSummary from './NetworkSummary';
import PermissionBanner from './PermissionBanner';

const AGE_REFRESH_MS = 30_000;

export default function ControllerListScreen() {
    const router = useRouter();
    const { session } = useServices();
    const isTablet = useIsTablet();
    const nowMs = useCurrentTime(AGE_REFRESH_MS);
    const controllers = useControllersStore((store) => store.controllers);
    const [menuController, setMenuController] = useState(null);
    const latestConnectedAt = Math.max(
        ...controllers.map(({ lastConnectedAt }) => lastConnectedAt ?? 0),
    );
    const columnCount = isTablet ? 2 : 1;

    // Every way back to this screen ends the session: Cancel, Disconnect and the system's Back.
    useFocusEffect(useCallback(() => void session.disconnect(), [session]));

    function connectTo(controller) {
        session.connect(controller);
        router.navigate('/connect');
    }

    const header = (
        <ScreenHeader eyebrow="Plenum" title="Controllers" subtitle={<NetworkSummary />}>
            <IconButton
                icon="cog-outline"
                label="Settings"
                onPress={() => router.navigate('/settings')}
            />
        </ScreenHeader>
    );
    const footer = (
        <View style={styles.footer}>
            <ButtonRow>
                <DiscoverButton
                    onPress={() =>
                        router.navigate({
                            pathname: '/controller-form',
                            params: { discover: 'true' },
                        })
                    }
                />
                <Button
                    label="Add controller"
                    icon="plus"
                    onPress={() => router.navigate('/controller-form')}
                />
            </ButtonRow>
        </View>
    );

    return (
        <Screen isWide header={header} footer={footer}>
            <VirtualList
                key={columnCount}
                data={controllers}
                numColumns={columnCount}
                columnWrapperStyle={isTablet ? styles.row : undefined}
                ListHeaderComponentStyle={styles.notices}
                ListHeaderComponent={
                    <>
                        <StorageErrorBanner />
                        <PermissionBanner />
                        {controllers.length > 0 && (
                            <SectionLabel title="Saved" note="Tap to connect" />
                        )}
                    </>
                }
                ListEmptyComponent={
                    <Placeholder
                        icon="memory"
                        title="No controllers yet"
                        message="Discover the controllers on this network, or add one by its address."
                    />
                }
                renderItem={({ item: controller }) => (
                    <ControllerCard
                        controller={controller}
                        isMostRecent={controller.lastConnectedAt === latestConnectedAt}
                        nowMs={nowMs}
                        onConnect={() => connectTo(controller)}
                        onOpenMenu={() => setMenuController(controller)}
                        style={isTablet && styles.cell}
                    />
                )}
            />
            {menuController && (
                <ControllerMenu
                    controller={menuController}
                    onClose={() => setMenuController(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    notices: { gap: spacing.md },
    row: { marginHorizontal: -spacing.md / 2 },
    cell: { width: '50%', paddingHorizontal: spacing.md / 2 },
    footer: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center' },
});
