import { INITIAL_SESSION, transitionSession } from './sessionState.js';

const VIEW = { pages: [] };
const STARTED = { type: 'started', controllerId: 'a', isViewOnly: false, startedAt: 0 };
const LOADING = [
    STARTED,
    { type: 'reached', isLoginRequired: false },
    { type: 'viewProgressed', fraction: 0 },
];
const READY = [...LOADING, { type: 'viewLoaded', view: VIEW, createdScreens: null }];

function applyEvents(events) {
    return events.reduce(
        (session, event) => transitionSession(session, { sessionId: 1, ...event }),
        INITIAL_SESSION,
    );
}

test('drops an event from a replaced session', () => {
    const events = [...READY, { ...STARTED, sessionId: 2 }, { type: 'closed' }];
    expect(applyEvents(events).state).toBe('reaching');
});

test('ignores an event that the state does not accept', () => {
    const session = applyEvents([STARTED]);
    expect(transitionSession(session, { type: 'connectionRestored', sessionId: 1 })).toBe(session);
});

test('cannot write before the controller is reached', () => {
    expect(applyEvents([STARTED, { type: 'attemptStarted', attemptNumber: 2 }]).canWrite).toBe(
        false,
    );
});

test.each([
    [null, false],
    ['viewer', false],
    ['operator', true],
])('with a required login, the role %s gives canWrite %s', (role, canWrite) => {
    const reached = { type: 'reached', isLoginRequired: true };
    expect(applyEvents([STARTED, reached, { type: 'roleGranted', role }]).canWrite).toBe(canWrite);
});

test('created screens are the view of a fallback session, also after a reconnection', () => {
    const createdScreens = { view: VIEW, needsReview: false };
    const session = applyEvents([
        ...LOADING,
        { type: 'viewLoaded', view: null, createdScreens },
        { type: 'connectionLost' },
        { type: 'connectionRestored' },
    ]);
    expect(session).toMatchObject({ state: 'readyFallback', view: VIEW, viewSource: 'created' });
});

test('created screens that need review are not a view', () => {
    const createdScreens = { view: VIEW, needsReview: true };
    const loaded = { type: 'viewLoaded', view: null, createdScreens };
    expect(applyEvents([...LOADING, loaded]).view).toBeNull();
});

test.each([
    ['keeps the view of the same device', null, 'a', VIEW],
    ['drops the view of another controller', null, 'b', null],
    ['drops the view after an identity mismatch', {}, 'a', null],
])('connecting again %s', (_, identityMismatch, controllerId, expectedView) => {
    const failed = { type: 'failed', error: {}, identityMismatch };
    expect(applyEvents([...READY, failed, { ...STARTED, controllerId }]).view).toBe(expectedView);
});
