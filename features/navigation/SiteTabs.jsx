import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet.js';
import Sidebar from './Sidebar';
import TabBar from './TabBar';

export default function SiteTabs() {
    const isTablet = useIsTablet();
    const insets = useSafeAreaInsets();
    // The bar covers the inset on its own edge, so the screens must not add it again.
    const screenInsets = isTablet ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
    const Bar = isTablet ? Sidebar : TabBar;

    return (
        <Tabs
            screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
            screenLayout={({ children }) => (
                <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
            )}
            tabBar={(barProps) => <Bar {...barProps} />}
        >
            <Tabs.Screen name="equipment" />
        </Tabs>
    );
}
