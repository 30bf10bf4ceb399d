import { createStores } from '../stores/createStores.js';
import { createDevServices } from './createDevServices.js';

export const SITE_HOSTS = { ahu: '10.0.0.20', chiller: '10.0.0.31', boiler: '10.0.0.40' };
const START_TIME = new Date(2027, 0, 11, 9, 41);
const runningApps = [];

/**
 * Starts the app without its screens, under Jest's fake timers, with one saved controller at
 * `host`. `options` are those of createDevServices, and `fields` go into the saved controller.
 */
export async function startApp(host = SITE_HOSTS.ahu, { fields, ...options } = {}) {
    const controllers = [{ name: 'Panel', host, ...fields }];
    const services = createStores(createDevServices({ controllers, ...options }));
    const { stores, session, storage, fakeController, fileSystem, secureStore } = services;
    const getController = () => stores.controllers.getState().controllers[0];
    const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
    runningApps.push(services);
    await services.loadStoredData();

    return {
        ...services,
        advanceTime,
        getController,
        getDevice: () => fakeController.getDevice(host),
        getSession: stores.session.getState,
        getPoint: (ref) => stores.points.getState().pointsByRef[ref],
        readPoint: (ref) => session.runQuery((client) => client.readPoint(ref)),
        readDocument: (definition) => storage.readDocument(definition, getController().id),

        async connect(connectOptions) {
            session.connect(getController(), connectOptions);
            await advanceTime();
        },

        async submitLogin(credentials) {
            session.submitLogin(credentials);
            await advanceTime();
        },

        /** Ends this app, and starts another on the same storage and site. */
        restartApp() {
            services.dispose();
            return startApp(host, { fakeController, fileSystem, secureStore });
        },

        /** Returns a list that fills with every datagram from now on. */
        recordDatagrams() {
            const datagrams = [];
            fakeController.network.addFilter((datagram) => datagrams.push(datagram));
            return datagrams;
        },
    };
}

/** Starts the app and connects to the controller at `host`. */
export async function startConnectedApp(host, options) {
    const app = await startApp(host, options);
    await app.connect();
    return app;
}

/** Registers the Jest hooks that `startApp` needs. */
export function setUpSessionTests() {
    beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
    afterEach(() => {
        runningApps.splice(0).forEach((services) => {
            services.dispose();
            services.fakeController.stop();
        });
    });
}

/** Returns a view of one page with one value element, which `element` completes. */
export function createSingleValueView(element) {
    const bounds = { x: 0, y: 0, w: 100, h: 50 };
    const elements = [{ id: 'value', kind: 'value', ...bounds, ...element }];
    return { pages: [{ id: 'main', title: 'Main', elements }] };
}
