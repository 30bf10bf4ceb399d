import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from './hooks/ServicesContext.js';
import { createStores } from './stores/createStores.js';

/** Starts the app on the adapters that an entry point hands in. */
export function registerApp(platform) {
    const services = createStores(platform);
    const routeContext = require.context('./app');
    preventAutoHideAsync();
    services.loadStoredData();

    registerRootComponent(function App() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={routeContext} />
            </ServicesContext>
        );
    });
}
