import { router } from 'expo-router';

import ConnectionBanner from '../../components/ConnectionBanner';
import ConnectionStatus from '../../components/ConnectionStatus';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

/** The frame of the screen of one trend. */
export default function TrendFrame({ title = 'Trend', children }) {
    return (
        <Screen
            isWide
            header={
                <ScreenHeader
                    title={title}
                    subtitle={<ConnectionStatus showsName />}
                    onBack={() => router.back()}
                />
            }
        >
            <ConnectionBanner />
            {children}
        </Screen>
    );
}
