import { ErrorCode } from '../../constants/errorCodes.js';
import { createLinkedAbortController, throwIfAborted } from '../../utils/abortSignals.js';
import { throttleProgress } from '../../utils/throttleProgress.js';
import { createLogin } from './createLogin.js';
import { runHeartbeat, waitForReconnection } from './heartbeat.js';
import { assertControllerIdentity, getIdentityMismatch } from './identity.js';
import { loadViews } from './loadViews.js';
import { runAttempts } from './runAttempts.js';

const LOGIN_ERROR_CODES = [ErrorCode.LOGIN_REJECTED, ErrorCode.LOGIN_PROTOCOL_FAILED];

function getReachOptions({ deviceInstance, identity, routedAddress, bbmd }) {
    return {
        deviceInstance: deviceInstance ?? identity?.deviceInstance,
        routedAddress: routedAddress
            ? { ...routedAddress, macAddress: Uint8Array.from(routedAddress.macAddress) }
            : undefined,
        bbmd: bbmd ?? undefined,
    };
}

/**
 * Drives one session with `controller` from reaching to its end, and reports to `dispatch`.
 * One task runs at a time: starting another, suspending or closing aborts it.
 */
export function createConnectionDriver(dependencies, { controller, skipNetworkCheck }) {
    const { client, dispatch, localNetwork, stores, reportStorageError } = dependencies;
    const { recordConnection, rememberUsername, getRememberedUsername } =
        stores.controllers.getState();
    const login = createLogin({
        client,
        onRoleGranted: (role) => dispatch({ type: 'roleGranted', role }),
    });
    let task = new AbortController();
    let device = null;

    function recordResult(changes) {
        recordConnection(controller.id, changes).catch(reportStorageError);
    }

    function closeConnection() {
        task.abort();
        login.clearCredentials();
        client.closeConnection();
    }

    function failConnection(error) {
        closeConnection();
        recordResult({
            lastResult: LOGIN_ERROR_CODES.includes(error.code) ? 'authFailed' : 'unreachable',
        });
        dispatch({
            type: 'failed',
            error,
            identityMismatch: getIdentityMismatch(error, controller),
        });
    }

    function startTask(run) {
        task.abort();
        task = new AbortController();
        const { signal } = task;
        run(signal).catch((error) => {
            if (!signal.aborted) {
                failConnection(error);
            }
        });
    }

    async function reachDevice(signal) {
        if (!skipNetworkCheck) {
            await localNetwork.assertJoined();
        }
        const { host, port } = controller;
        const reachOptions = { ...getReachOptions(controller), signal };
        const reachedDevice = await runAttempts((attemptNumber) => {
            dispatch({ type: 'attemptStarted', attemptNumber });
            return localNetwork.runWithPermission(
                () => client.reach(host, port, reachOptions),
                signal,
            );
        }, signal);
        throwIfAborted(signal);
        assertControllerIdentity(controller, reachedDevice.identity);
        device = reachedDevice;
        recordResult({ identity: device.identity });
        dispatch({ type: 'reached', isLoginRequired: device.isLoginRequired });
    }

    /** Resolves with false when it has asked the user for a username and password. */
    async function authenticateOrPrompt(signal) {
        const username = login.getUsername();
        if (username === null) {
            const remembered = await getRememberedUsername(controller.id).catch(reportStorageError);
            throwIfAborted(signal);
            dispatch({ type: 'loginRequested', username: remembered ?? '', error: null });
            return false;
        }
        try {
            await runAttempts(() => login.authenticate(signal), signal);
        } catch (error) {
            if (signal.aborted || error.code !== ErrorCode.LOGIN_REJECTED) {
                throw error;
            }
            login.clearCredentials();
            recordResult({ lastResult: 'authFailed' });
            dispatch({ type: 'loginRequested', username, error });
            return false;
        }
        throwIfAborted(signal);
        rememberUsername(controller.id, username).catch(reportStorageError);
        return true;
    }

    async function establishConnection(signal) {
        if (device) {
            // Time has passed at the login prompt or in the background.
            const identity = await runAttempts(() => client.readIdentity({ signal }), signal);
            assertControllerIdentity({ ...controller, identity: device.identity }, identity);
        } else {
            await reachDevice(signal);
        }
        if (device.isLoginRequired && !(await authenticateOrPrompt(signal))) {
            return;
        }

        const onProgress = throttleProgress((fraction) =>
            dispatch({ type: 'viewProgressed', fraction }),
        );
        onProgress(0);
        const views = await loadViews(
            { ...dependencies, controllerId: controller.id },
            { hasViewFile: device.hasViewFile, onProgress, signal },
        );
        throwIfAborted(signal);
        recordResult({ lastConnectedAt: Date.now(), lastResult: views.view ? 'ok' : 'noViewFile' });
        dispatch({ type: 'viewLoaded', ...views });
        await waitForLoss(signal);
    }

    async function waitForLoss(parentSignal) {
        const monitor = createLinkedAbortController(parentSignal);
        const { signal } = monitor;
        try {
            await Promise.race([
                runHeartbeat({ client, identity: device.identity, signal }),
                login.runRenewals(signal),
            ]);
        } finally {
            monitor.abort();
        }
        throwIfAborted(parentSignal);
        dispatch({ type: 'connectionLost' });
        startTask(restoreConnection);
    }

    async function restoreConnection(signal) {
        const restoreLogin = () => login.restoreLogin(signal);
        await waitForReconnection({ client, identity: device.identity, restoreLogin, signal });
        throwIfAborted(signal);
        // The usual reason for an outage is a new program, in which a ref can be another point.
        client.clearPointCache();
        dispatch({ type: 'connectionRestored' });
        await waitForLoss(signal);
    }

    return {
        openConnection: () => startTask(establishConnection),
        closeConnection,

        submitLogin(credentials) {
            login.setCredentials(credentials);
            dispatch({ type: 'loginSubmitted' });
            startTask(establishConnection);
        },

        /** A controller that restarts between two heartbeats has dropped the login unnoticed. */
        renewLogin() {
            startTask(async (signal) => {
                await login.restoreLogin(signal);
                await waitForLoss(signal);
            });
        },

        suspendConnection() {
            task.abort();
            // First the client, or ending the subscriptions would send their cancellations.
            client.suspendConnection();
            dispatch({ type: 'connectionLost' });
        },

        resumeConnection() {
            const { state, loginPrompt } = stores.session.getState();
            startTask(async (signal) => {
                await client.resumeConnection();
                throwIfAborted(signal);
                if (state === 'reconnecting') {
                    await restoreConnection(signal);
                } else if (!loginPrompt) {
                    await establishConnection(signal);
                }
            });
        },
    };
}
