import { AppState } from 'react-native';

/** 'active', 'background', or on iOS 'inactive', while a system prompt covers the app. */
export const appState = {
    getState: () => AppState.currentState,

    subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};
