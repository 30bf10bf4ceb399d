import { act, renderHook } from '@testing-library/react-native';

import { setUpSessionTests, startConnectedApp } from '../dev/sessionHarness.js';
import { ServicesContext } from './ServicesContext.js';
import { useControllerQuery } from './useControllerQuery.js';

setUpSessionTests();

/** Each load stays pending until the test resolves it. */
async function renderQuery() {
    const app = await startConnectedApp();
    const loads = [];
    const load = (client, { signal }) => new Promise((resolve) => loads.push({ signal, resolve }));
    const hook = renderHook((key) => useControllerQuery(load, [key]), {
        initialProps: 'first',
        wrapper: ({ children }) => <ServicesContext value={app}>{children}</ServicesContext>,
    });
    return {
        ...hook,
        loads,
        resolveLoad: (index, data) => act(async () => loads[index].resolve(data)),
        setAppState: (state) =>
            act(async () => {
                app.appState.setState(state);
                await app.advanceTime();
            }),
    };
}

test('never shows the data of earlier dependencies', async () => {
    const { result, rerender, resolveLoad, unmount } = await renderQuery();
    await resolveLoad(0, 'first data');
    act(() => result.current.reload());
    rerender('second');
    await resolveLoad(1, 'late first data');
    expect(result.current).toMatchObject({ data: undefined, isLoading: true });
    unmount();
});

test('keeps its data while disconnected, and loads again after a reconnection', async () => {
    const { result, resolveLoad, setAppState, unmount } = await renderQuery();
    await resolveLoad(0, 'before');
    await setAppState('background');
    expect(result.current).toMatchObject({ data: 'before', error: null });
    await setAppState('active');
    await resolveLoad(1, 'after');
    expect(result.current.data).toBe('after');
    unmount();
});

test('aborts its load on unmount', async () => {
    const { loads, unmount } = await renderQuery();
    unmount();
    expect(loads[0].signal.aborted).toBe(true);
});
