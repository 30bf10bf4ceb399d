import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsTablet } from '../../hooks/useIsTablet.js';

/** A stack without the navigation bar: every screen draws its own header. */
export default function AppStack({ children }) {
    const screenOptions = {
        headerShown: false,
        animation: useReducedMotion() ? 'none' : 'default',
        // On its side, a phone has no room for a field and its button above the keyboard.
        orientation: useIsTablet() ? 'default' : 'portrait_up',
        // From iOS 26, a drag to the right anywhere goes back, including one across a chart.
        fullScreenGestureEnabled: false,
    };
    return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
