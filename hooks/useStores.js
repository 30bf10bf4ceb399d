import { useContext } from 'react';
import { useStore } from 'zustand';

import { isSessionConnected } from '../services/session/sessionState.js';
import { ServicesContext } from './ServicesContext.js';

export function useServices() {
    return useContext(ServicesContext);
}

export function useControllersStore(selector) {
    return useStore(useServices().stores.controllers, selector);
}

export function usePreferencesStore(selector) {
    return useStore(useServices().stores.preferences, selector);
}

export function useNetworkStore(selector) {
    return useStore(useServices().stores.network, selector);
}

export function useSessionStore(selector) {
    return useStore(useServices().stores.session, selector);
}

/** Returns whether the known controller is answering, so that commands can be sent. */
export function useIsConnected() {
    return useSessionStore(isSessionConnected);
}

/** Returns the session's saved controller, or undefined without a session. */
export function useController() {
    const controllerId = useSessionStore((session) => session.controllerId);
    return useControllersStore(({ controllers }) =>
        controllers.find(({ id }) => id === controllerId),
    );
}
