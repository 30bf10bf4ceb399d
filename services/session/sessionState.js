export const INITIAL_SESSION = Object.freeze({
    sessionId: null,
    state: 'idle',
    controllerId: null,
    /** The first `sessionId` with this device. Connecting again keeps it. */
    firstSessionId: null,
    startedAt: null,
    attemptNumber: 1,
    isLoginRequired: false,
    loginPrompt: null,
    role: null,
    isViewOnly: false,
    canWrite: false,
    viewProgress: 0,
    view: null,
    viewSource: null,
    viewError: null,
    createdScreens: null,
    clockOffsetMs: null,
    identityMismatch: null,
    error: null,
});

/** A smaller change of the clock offset is network delay, and must not reload the screens. */
const CLOCK_TOLERANCE_MS = 5000;
const READY_STATES = ['ready', 'readyFallback'];
const ESTABLISHED_STATES = [...READY_STATES, 'reconnecting'];
const ACTIVE_STATES = ['reaching', 'authenticating', 'loadingView', ...ESTABLISHED_STATES];

function selectCreatedView(createdScreens) {
    return createdScreens && !createdScreens.needsReview
        ? { view: createdScreens.view, viewSource: 'created' }
        : { view: null, viewSource: null };
}

/** For each event type: the states that accept it, and the fields that it changes. */
const SESSION_TRANSITIONS = {
    attemptStarted: {
        from: ['reaching'],
        getChanges: ({ attemptNumber }) => ({ attemptNumber }),
    },
    reached: {
        from: ['reaching'],
        getChanges: ({ isLoginRequired }) => ({ state: 'authenticating', isLoginRequired }),
    },
    loginRequested: {
        from: ['authenticating'],
        getChanges: ({ username, error }) => ({ loginPrompt: { username, error } }),
    },
    loginSubmitted: {
        from: ['authenticating'],
        getChanges: () => ({ loginPrompt: null }),
    },
    roleGranted: {
        from: ACTIVE_STATES,
        getChanges: ({ role }) => ({ role }),
    },
    viewProgressed: {
        from: ['authenticating', 'loadingView'],
        getChanges: ({ fraction }) => ({ state: 'loadingView', viewProgress: fraction }),
    },
    viewLoaded: {
        from: ['loadingView'],
        getChanges: ({ view, viewError, createdScreens }) => ({
            viewError,
            createdScreens,
            ...(view
                ? { state: 'ready', view, viewSource: 'controller', viewProgress: 1 }
                : { state: 'readyFallback', ...selectCreatedView(createdScreens) }),
        }),
    },
    createdScreensSaved: {
        from: [...ESTABLISHED_STATES, 'failed'],
        getChanges: ({ createdScreens }, session) => ({
            createdScreens,
            ...(session.viewSource !== 'controller' && selectCreatedView(createdScreens)),
        }),
    },
    clockRead: {
        from: READY_STATES,
        getChanges: ({ clockOffsetMs }, session) =>
            Math.abs(clockOffsetMs - (session.clockOffsetMs ?? Infinity)) > CLOCK_TOLERANCE_MS
                ? { clockOffsetMs }
                : {},
    },
    viewOnlyChanged: {
        from: [...ACTIVE_STATES, 'failed'],
        getChanges: ({ isViewOnly }) => ({ isViewOnly }),
    },
    connectionLost: {
        from: READY_STATES,
        getChanges: () => ({ state: 'reconnecting' }),
    },
    connectionRestored: {
        from: ['reconnecting'],
        getChanges: (event, session) => ({
            state: session.viewSource === 'controller' ? 'ready' : 'readyFallback',
        }),
    },
    failed: {
        from: ACTIVE_STATES,
        getChanges: ({ error, identityMismatch }) => ({
            state: 'failed',
            loginPrompt: null,
            error,
            identityMismatch,
        }),
    },
};

function hasWriteAccess({ isViewOnly, isLoginRequired, role }) {
    return !isViewOnly && (!isLoginRequired || role === 'operator');
}

/**
 * The session's pure transition function. It returns `session` itself for an event from a replaced
 * session (another `sessionId`) and for an event that the current state does not accept.
 */
export function transitionSession(session, event) {
    if (event.type === 'started') {
        const { sessionId, controllerId, isViewOnly, startedAt } = event;
        // Screens stay mounted while the user connects again after a failure.
        const { firstSessionId, view, viewSource, createdScreens, clockOffsetMs } = session;
        const isSameDevice = controllerId === session.controllerId && !session.identityMismatch;
        return {
            ...INITIAL_SESSION,
            firstSessionId: isSameDevice ? firstSessionId : sessionId,
            ...(isSameDevice && { view, viewSource, createdScreens, clockOffsetMs }),
            state: 'reaching',
            sessionId,
            controllerId,
            isViewOnly,
            startedAt,
        };
    }
    if (event.sessionId !== session.sessionId) {
        return session;
    }
    if (event.type === 'closed') {
        return INITIAL_SESSION;
    }

    const { from, getChanges } = SESSION_TRANSITIONS[event.type];
    if (!from.includes(session.state)) {
        return session;
    }
    const nextSession = { ...session, ...getChanges(event, session) };
    const wasReached = session.state !== 'reaching' || event.type === 'reached';
    return { ...nextSession, canWrite: wasReached && hasWriteAccess(nextSession) };
}

/** Returns whether the known controller is answering, so that reads and commands can be sent. */
export function isSessionConnected(session) {
    return READY_STATES.includes(session.state);
}
