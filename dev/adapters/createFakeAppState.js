import { createStore } from 'zustand/vanilla';

/** `setState('background' | 'inactive' | 'active')` does what leaving or opening the app does. */
export function createFakeAppState() {
    const { getState, setState, subscribe } = createStore(() => 'active');
    return { getState, setState, subscribe };
}
