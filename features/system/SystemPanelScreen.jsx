import { useRouter } from 'expo-router';

import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { SYSTEM_PANELS } from './systemPanels.js';

export default function SystemPanelScreen({ panelId }) {
    const router = useRouter();
    const { title, Panel } = SYSTEM_PANELS[panelId];
    return (
        <Screen
            header={
                <ScreenHeader
                    title={title}
                    subtitle={<ConnectionStatus showsName />}
                    onBack={() => router.back()}
                />
            }
        >
            <ConnectionBanner />
            <Panel />
        </Screen>
    );
}
