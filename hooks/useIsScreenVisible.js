import { useIsFocused, useNavigationContainerRef, useRoute } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

const SHEET_ROUTE_NAME = 'point';

function isRouteVisible(state, routeKey) {
    if (!state) {
        return false;
    }
    const topIndex = state.index ?? state.routes.length - 1;
    const isSheetOnTop = state.routes[topIndex].name === SHEET_ROUTE_NAME;
    const route = state.routes[isSheetOnTop ? topIndex - 1 : topIndex];
    return route !== undefined && (route.key === routeKey || isRouteVisible(route.state, routeKey));
}

/** True while the calling screen is focused, or covered only by the Point Detail sheet. */
export function useIsScreenVisible() {
    const isFocused = useIsFocused();
    const { key } = useRoute();
    const container = useNavigationContainerRef();
    const subscribe = useCallback(
        (onChange) => container.addListener('state', onChange),
        [container],
    );
    const isVisible = useSyncExternalStore(
        subscribe,
        () => container.isReady() && isRouteVisible(container.getRootState(), key),
    );
    return isFocused || isVisible;
}
