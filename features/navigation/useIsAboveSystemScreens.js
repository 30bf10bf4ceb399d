import { useNavigationState } from 'expo-router/react-navigation';

/** True when the calling root-stack screen was opened from System Screens. */
export function useIsAboveSystemScreens() {
    return useNavigationState((state) => state.routes.some((route) => route.name === 'system'));
}
