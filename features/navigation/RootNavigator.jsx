import { FunnelDisplay_400Regular } from '@expo-google-fonts/funnel-display/400Regular';
import { FunnelDisplay_500Medium } from '@expo-google-fonts/funnel-display/500Medium';
import { FunnelDisplay_600SemiBold } from '@expo-google-fonts/funnel-display/600SemiBold';
import { FunnelDisplay_700Bold } from '@expo-google-fonts/funnel-display/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ConfirmProvider from '../../components/ConfirmProvider';
import ToastProvider from '../../components/ToastProvider';
import { colors, fonts } from '../../constants/theme.js';
import { useControllersStore, useServices } from '../../hooks/useStores.js';
import AppStack from './AppStack';

const FONT_FILES = {
    [fonts.regular]: FunnelDisplay_400Regular,
    [fonts.medium]: FunnelDisplay_500Medium,
    [fonts.semibold]: FunnelDisplay_600SemiBold,
    [fonts.bold]: FunnelDisplay_700Bold,
    ...MaterialCommunityIcons.font,
};
const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.background },
};

/** Keeps the splash screen until fonts and saved data are loaded, then mounts the routes. */
export default function RootNavigator({ children }) {
    const { diagnostics } = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const isReady = useControllersStore((store) => store.isLoaded) && areFontsLoaded;
    // Segments are route file names, so they never contain a page id or another parameter value.
    const screenName = useSegments().join('/') || 'index';

    useEffect(() => diagnostics.setScreenName(screenName), [diagnostics, screenName]);

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    if (fontError) {
        throw fontError;
    }
    if (!isReady) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <ThemeProvider value={NAVIGATION_THEME}>
                <StatusBar style="light" />
                <ConfirmProvider>
                    <ToastProvider>
                        <AppStack>
                            <Stack.Screen name="index" />
                            <Stack.Screen name="system" options={{ gestureEnabled: false }} />
                            <Stack.Screen name="site" options={{ gestureEnabled: false }} />
                        </AppStack>
                        {children}
                    </ToastProvider>
                </ConfirmProvider>
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}
