import { createDiagnostics } from './diagnostics.js';

function createSubject({ isOn = true, sender = jest.fn(async () => {}) } = {}) {
    return { sender, ...createDiagnostics({ sender, appVersion: '1.2.3', isEnabled: () => isOn }) };
}

test('sends only the version, the screen name and the error code', async () => {
    const { send, setScreenName, sender } = createSubject();
    setScreenName('site/(tabs)/equipment/[pageId]');
    await send({ errorCode: 'timeout', host: '10.0.0.20', value: 72, message: 'Zone temp' });
    expect(sender.mock.calls).toEqual([
        [
            {
                appVersion: '1.2.3',
                screenName: 'site/(tabs)/equipment/[pageId]',
                errorCode: 'timeout',
            },
        ],
    ]);
});

test('drops a screen name or an error code that could carry other data', async () => {
    const { send, sender } = createSubject();
    await send({ screenName: 'connect?host=10.0.0.20', errorCode: 'No answer from AHU Panel' });
    expect(sender).toHaveBeenCalledWith({ appVersion: '1.2.3', screenName: null, errorCode: null });
});

test('sends nothing while off', async () => {
    const { send, sender } = createSubject({ isOn: false });
    await send({ errorCode: 'timeout' });
    expect(sender).not.toHaveBeenCalled();
});

test('sends nothing without an endpoint', async () => {
    expect(await createSubject({ sender: null }).send({ errorCode: 'timeout' })).toBe(false);
});

test('reports a failed delivery without rejecting', async () => {
    const sender = () => Promise.reject(new Error('Offline'));
    expect(await createSubject({ sender }).send({ errorCode: 'timeout' })).toBe(false);
});
