import { ErrorCode } from '../../constants/errorCodes.js';
import { PlenumError } from '../../utils/PlenumError.js';
import { isSameAddress } from '../storage/controllerSchema.js';
import { createConnectionDriver } from './createConnectionDriver.js';
import { isSessionConnected, transitionSession } from './sessionState.js';

/**
 * Owns the current session: applies its events to the session store, follows the app into the
 * background, and runs the workers. A worker is `{ onConnected(connection), onClosed() }`, both
 * optional. `connection` is `{ client, controllerId, signal }`; its signal aborts as soon as the
 * session stops being connected, and `onConnected` is called again after each reconnection.
 */
export function createLifecycle(dependencies) {
    const { platform, stores, reportError } = dependencies;
    const workers = [];
    let current = null;
    let connectedPeriod = null;

    function getConnection() {
        if (!connectedPeriod) {
            const { state } = stores.session.getState();
            throw new PlenumError(ErrorCode.NOT_CONNECTED, `The session state is ${state}`);
        }
        const { client, controller } = current;
        return { client, controllerId: controller.id, signal: connectedPeriod.signal };
    }

    function dispatchEvent(event) {
        const session = stores.session.getState();
        const nextSession = transitionSession(session, event);
        const hasConnected = isSessionConnected(nextSession) && !connectedPeriod;
        if (hasConnected) {
            connectedPeriod = new AbortController();
        } else if (!isSessionConnected(nextSession)) {
            connectedPeriod?.abort();
            connectedPeriod = null;
        }

        stores.session.setState(nextSession, true);
        if (hasConnected && connectedPeriod) {
            workers.forEach((worker) => worker.onConnected?.(getConnection()));
        }
        if (nextSession.error && nextSession.error !== session.error) {
            reportError(nextSession.error);
        }
    }

    function closeSession({ isReplaced }) {
        if (current) {
            connectedPeriod?.abort();
            current.driver.closeConnection();
            if (!isReplaced) {
                current.dispatch({ type: 'closed' });
            }
            current = null;
            workers.forEach((worker) => worker.onClosed?.());
        }
    }

    function setSuspended(isSuspended) {
        const hasFailed = stores.session.getState().state === 'failed';
        if (!current || hasFailed || current.isSuspended === isSuspended) {
            return;
        }
        current.isSuspended = isSuspended;
        if (isSuspended) {
            current.driver.suspendConnection();
        } else {
            current.driver.resumeConnection();
        }
    }

    function connect(controller, { skipNetworkCheck = false } = {}) {
        closeSession({ isReplaced: true });
        const sessionId = platform.createId();
        const dispatch = (event) => dispatchEvent({ ...event, sessionId });
        const client = platform.createControllerClient();
        const driver = createConnectionDriver(
            { ...dependencies, client, dispatch },
            { controller, skipNetworkCheck },
        );
        current = { controller, client, driver, dispatch, isSuspended: false };
        dispatch({
            type: 'started',
            controllerId: controller.id,
            isViewOnly: controller.isViewOnly,
            startedAt: Date.now(),
        });
        if (platform.appState.getState() === 'background') {
            setSuspended(true);
        } else {
            driver.openConnection();
        }
    }

    const disconnect = () => closeSession({ isReplaced: false });

    stores.controllers.subscribe(({ controllers }) => {
        if (!current) {
            return;
        }
        const saved = controllers.find(({ id }) => id === current.controller.id);
        const hasFailed = stores.session.getState().state === 'failed';
        if (!saved || (!hasFailed && !isSameAddress(saved, current.controller))) {
            disconnect();
        } else if (saved.isViewOnly !== stores.session.getState().isViewOnly) {
            current.dispatch({ type: 'viewOnlyChanged', isViewOnly: saved.isViewOnly });
        }
    });

    return {
        connect,
        disconnect,
        getConnection,
        setSuspended,
        addWorker: (worker) => workers.push(worker),

        /** Returns the current session's `dispatch`, which does nothing once it is replaced. */
        getDispatch: () => current.dispatch,

        renewLogin: () => current.driver.renewLogin(),

        submitLogin(credentials) {
            if (stores.session.getState().loginPrompt) {
                current.driver.submitLogin(credentials);
            }
        },
    };
}
