import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createStore, useStore } from 'zustand';

import { createDevServices } from '../../dev/createDevServices.js';
import { ServicesContext } from '../../hooks/ServicesContext.js';
import { createStores } from '../../stores/createStores.js';
import { AHU_PANEL } from './sampleControllers.js';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

const START_TIME = new Date(2027, 0, 11, 9, 41);
const RENDER_STEP_MS = 500;
const SETTLE_MS = 1000;
export const LOSS_DETECTION_MS = 15_000;

const servicesStore = createStore(() => ({ services: null }));

function ServicesWrapper({ children }) {
    const { services } = useStore(servicesStore);
    return services && <ServicesContext value={services}>{children}</ServicesContext>;
}

function stopApp() {
    const { services } = servicesStore.getState();
    act(() => servicesStore.setState({ services: null }));
    services?.dispose();
    return services;
}

async function startApp({ preferences, ...options }) {
    const services = createStores(createDevServices(options));
    await services.loadStoredData();
    if (preferences) {
        await services.stores.preferences.getState().updatePreferences(preferences);
    }
    act(() => servicesStore.setState({ services }));
    await advanceTime(RENDER_STEP_MS);
    return services;
}

afterEach(() => {
    stopApp()?.fakeController.stop();
    jest.clearAllTimers();
});

/** Advances the fake clock in steps, and lets React render after each. */
export async function advanceTime(durationMs = SETTLE_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_STEP_MS) {
        await act(() =>
            jest.advanceTimersByTimeAsync(Math.min(RENDER_STEP_MS, durationMs - elapsedMs)),
        );
    }
}

/**
 * Renders the real routes against the simulated site, on fake timers. Other `options` go to
 * createDevServices. Returns the services, with `fakeController` and `recorded`.
 */
export function renderApp({ initialUrl, window = PHONE_WINDOW, ...options } = {}) {
    Dimensions.set({ window, screen: window });
    // renderRouter installs a new fake clock, so the site and its timers must start after it.
    renderRouter('./app', { initialUrl, wrapper: ServicesWrapper });
    jest.setSystemTime(START_TIME);
    return startApp(options);
}

/** Closes the app and opens it again, with the same stored data and the same site. */
export function restartApp() {
    const { fakeController, fileSystem, secureStore } = stopApp();
    return startApp({ fakeController, fileSystem, secureStore });
}

/** Presses the topmost control with this accessible name, and waits one simulated second. */
export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await advanceTime();
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export function queryButton(name) {
    return screen.queryByRole('button', { name });
}

export function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openRoute(href) {
    act(() => router.push(href));
    await advanceTime();
}

export async function connectTo({ name }) {
    await pressControl(new RegExp(`^Connect to ${name}`));
    await advanceTime();
}

/**
 * renderApp with `controller` saved and connected, and `href` open if given. The result also has
 * the simulated `device`, and `prepare(result)` runs before connecting.
 */
export async function renderConnectedApp({
    controller = AHU_PANEL,
    prepare,
    href,
    ...options
} = {}) {
    const services = await renderApp({ controllers: [controller], ...options });
    const app = { ...services, device: services.fakeController.getDevice(controller.host) };
    await prepare?.(app);
    await connectTo(controller);
    if (href) {
        await openRoute(href);
    }
    return app;
}

/** Takes the site offline. By default it waits until the session has noticed. */
export async function loseConnection({ fakeController }, durationMs = LOSS_DETECTION_MS) {
    fakeController.setSwitches({ isOffline: true });
    await advanceTime(durationMs);
}
