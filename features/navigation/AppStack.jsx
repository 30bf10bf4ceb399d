import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack without the navigation bar: every screen draws its own header. */
export default function AppStack({ children }) {
    const animation = useReducedMotion() ? 'none' : 'default';
    return <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>;
}
