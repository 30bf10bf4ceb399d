const STEP_STATES = ['reaching', 'authenticating', 'loadingView', 'ready'];

function getViewDetail({ state, viewProgress, viewError }) {
    if (state !== 'readyFallback') {
        return `${Math.round(viewProgress * 100)}%`;
    }
    return viewError ? 'Could not be read' : 'None in this controller';
}

function getLoginDetail({ isLoginRequired, role }) {
    if (!isLoginRequired) {
        return 'No login required';
    }
    return role ? `Signed in as ${role}` : 'Login required';
}

/** Returns the four steps as `{ title, detail, status }`; status is done, active or pending. */
export function listConnectSteps(session) {
    const { state, attemptNumber } = session;
    const isReady = state === 'ready' || state === 'readyFallback';
    const activeIndex = isReady ? STEP_STATES.length : STEP_STATES.indexOf(state);
    const isRetrying = state === 'reaching' && attemptNumber > 1;
    const steps = [
        {
            title: 'Reaching controller',
            detail: isRetrying ? `No answer yet · attempt ${attemptNumber}` : null,
        },
        { title: 'Authenticating', detail: getLoginDetail(session) },
        { title: 'Loading view file', detail: getViewDetail(session) },
        { title: 'Ready', detail: null },
    ];
    return steps.map((step, index) => {
        if (index > activeIndex) {
            return { title: step.title, detail: null, status: 'pending' };
        }
        return { ...step, status: index < activeIndex ? 'done' : 'active' };
    });
}
